// How the text of each type of option becomes its value.
import { double } from '../arithmetic/double.js';
import { evaluate } from '../expression/compile.js';
import { InputError } from '../expression/inputError.js';
import { parseExpression } from '../expression/parse.js';
import { someNode, variablesOf } from '../expression/tree.js';

const USUAL_LETTERS = 'xyztnk';

export function reject(reason, facts) {
  throw new InputError({ key: `symbolic.input.${reason}`, facts });
}

export const isInfinity = (node) => node.type === 'constant' && node.name === 'inf';

const withoutSign = (tree) => (tree.type === 'neg' ? tree.args[0] : tree);

const valueOf = (tree) => evaluate(tree, { ar: double });

function likeliestLetters({ letters = [] }, count) {
  const place = (name) => `${USUAL_LETTERS}${name}`.indexOf(name);
  return [...letters].sort((a, b) => place(a) - place(b)).slice(0, count);
}

function readLetters(text, { letters = [] }) {
  if (/[^a-df-z ]/i.test(text)) reject('notALetter');
  const typed = text.match(/[a-z]/gi) ?? [];
  return [...new Set(typed.map((name) => (letters.includes(name) ? name : name.toLowerCase())))];
}

function readPoint(text, { finite, whole }, problem, syntax) {
  const tree = parseExpression(text, syntax);
  const size = withoutSign(tree);
  if (someNode(tree, isInfinity) && (finite || !isInfinity(size)))
    reject(finite ? 'finite' : 'infinityAlone');
  if (variablesOf(tree).includes(problem.var)) reject('holdsVariable', { name: problem.var });
  if (whole && !isInfinity(size) && !variablesOf(tree).length && !Number.isInteger(valueOf(tree)))
    reject('wholeBounds');
  if (!isInfinity(size) && !variablesOf(tree).length && !Number.isFinite(valueOf(tree))) reject('notReal');
  return tree;
}

export const READERS = {
  point: readPoint,
  letter(text, field, problem) {
    const names = readLetters(text, problem);
    if (names.length > 1) reject('notALetter');
    return (
      names[0] ??
      (problem.letters?.includes(field.default) ? null : likeliestLetters(problem, 1)[0]) ??
      field.default
    );
  },
  letters(text, field, problem) {
    const names = readLetters(text, problem);
    const absent = problem.letters && names.find((name) => !problem.letters.includes(name));
    if (absent && problem.letters.length) reject('absentUnknown', { name: absent });
    if (names.length) return names;
    return problem.letters?.length ? likeliestLetters(problem, problem.equations.length) : ['x'];
  },
  int(text, { min, max }) {
    const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
    return value >= min && value <= max ? value : reject('order', { min, max });
  },
  choice: (text, { options }) => (options.includes(text) ? text : reject('choice')),
  bounds(texts, field, ...context) {
    const filled = texts.filter((text) => text.trim());
    if (!filled.length && field.optional) return null;
    if (filled.length !== 2) reject(field.optional ? 'bothOrNoBounds' : 'bothBounds');
    return texts.map((text) => readPoint(text, field, ...context));
  },
};
