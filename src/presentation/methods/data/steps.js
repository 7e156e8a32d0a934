import { replaceVariables, signedNumber, someNode } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { operandText } from '../../numbers.js';
import { ELLIPSIS } from './terms.js';

/** A run of names in TeX, such as "a₀, a₁" or "c₄, …, c₁". */
export function namesBetween(letter, first, last, { comma }) {
  const name = (index) => `${letter}_{${index}}`;
  const middle = { 1: [], 2: [name((first + last) / 2)] }[Math.abs(last - first)] ?? ['\\dots '];
  return first === last ? name(first) : [name(first), ...middle, name(last)].join(comma);
}

/** The `names` of what a step holds, when it is one part of a list that is numbered from `start` by `stride`. */
export const namesInPart =
  (letter, start = 0, stride = 1) =>
  ({ values: { items }, facts: { from } }, sheet) => ({
    names: namesBetween(letter, start + stride * from, start + stride * (from + items.length - 1), sheet),
  });

/** The lines of such a step, from `linesOf(item, its index in the whole list, sheet)`. */
export const eachItem =
  (linesOf) =>
  ({ values, facts }, sheet) =>
    values.items.flatMap((item, offset) => linesOf(item, facts.from + offset, sheet, facts));

/** A worked line whose tree may be abridged. */
export function workedSeries(name, tree, outcome, sheet, { formula = null, isAnswer = false } = {}) {
  const { run, worked, formulaTex, brief, tex } = sheet;
  if (!someNode(tree, (node) => node === ELLIPSIS)) return worked(name, tree, outcome, { formula, isAnswer });
  const filled = replaceVariables(tree, (node) =>
    node === ELLIPSIS ? node : signedNumber(operandText(node.value, run.precision)),
  );
  const closing = isAnswer ? `\\answer{${tex(outcome)}}` : brief(outcome);
  return equation(...[name, formula].filter(Boolean), formulaTex(filled), closing);
}

export const answerTex = (tree, { formulaTex }) => `\\answer{${formulaTex(tree)}}`;

/** A function's name applied to the x that was asked for, such as P(1.5). */
export const atAsked = (name, { problem, brief }) => `${name}(${brief(problem.at)})`;
