import { texOf } from './core/index.js';
import { written } from './notation.js';

/**
 * One use of a rule, named "area.rule-name". `before` and `after` are Exprs or notation, shown as before = after.
 * Either may instead be null, a relation or a list of relations, each shown on a line of its own. `parts` fill the
 * sentence, and `work` lists side calculations that come first.
 */
export const step = (rule, before, after, parts = {}, work = []) => ({ rule, before, after, parts, work });

/** Something said beside an answer, or in place of one. `key` is a locale key. */
export const remark = (key, parts = {}) => ({ key, parts });

/** A step shown as a chain a = b = c. Forms that are missing, or would be printed alike, are left out. */
export const stepThrough = (rule, forms, parts, work) =>
  step(rule, null, written.chain(forms.filter(Boolean)), parts, work);

function serializeLine(shown) {
  if (shown.type !== 'relation') return [texOf(shown)];
  if (shown.isChain) return withoutRepeats(shown.args).map(texOf);
  return shown.args.map((side, index) => (index && shown.sign !== '=' ? `${shown.sign} ` : '') + texOf(side));
}

function storedSide(shown) {
  if (shown === null) return null;
  return Array.isArray(shown) || shown.type === 'relation' ? [shown].flat().map(serializeLine) : texOf(shown);
}

const storedParts = (parts) =>
  Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [
      name,
      typeof part === 'number' ? part : [part].flat().map(texOf),
    ]),
  );

// What is stored holds TeX with decimal points and no words, so it can be shown in any language.
export const storedStep = ({ rule, before, after, parts, work }) => ({
  rule,
  before: storedSide(before),
  after: storedSide(after),
  parts: storedParts(parts),
  work: work.map(serializeLine),
});

export const storedRemark = ({ key, parts }) => ({ key, parts: storedParts(parts) });

/** An answer with earlier steps put before its own. */
export const precededBy = (steps, answer) => answer && { ...answer, steps: [...steps, ...answer.steps] };

/** The items that are written differently. */
export const withoutRepeats = (items, write = texOf) => [
  ...new Map(items.map((item) => [write(item), item])).values(),
];

export const stepText = (taken) => JSON.stringify(storedStep(taken));

/** A function that has only a name, in TeX, at an argument. */
export const applied = (name, argument) => written.tex(`${name}\\!\\left(${texOf(argument)}\\right)`);
