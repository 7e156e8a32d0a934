// Integrals that hold letters other than the variable.
import {
  UNDEFINED,
  agree,
  isPositiveSymbol,
  lettersOf,
  num,
  positiveSymbol,
  substitute,
  treeOf,
} from '../../core/index.js';
import { definiteIntegral } from './index.js';
import { leavesTheReals, piecesOf, rising } from './interval.js';

const TRIAL_VALUES = [
  [num(3, 2), num(5, 2), num(2)],
  [num(7), num(1, 2), num(4)],
  [num(1, 3), num(-2), num(3, 4)],
  [num(-5, 2), num(-1, 2), num(-3)],
  [num(-2), num(5), num(1, 2)],
];

/** The problem with `valueOf(letter, place)` for each letter. `put` does the same to any Expr. */
function withLetters(problem, valueOf) {
  const { f, x, bounds } = problem;
  const letters = lettersOf(x, f, ...(bounds ?? []));
  const put = (e) =>
    letters.reduce((rest, letter, place) => substitute(rest, letter, valueOf(letter, place)), e);
  return { ...problem, f: put(f), bounds: bounds?.map(put), put };
}

export const withPositiveLetters = (problem) =>
  withLetters({ ...problem, isPositive: true }, ({ name }) => positiveSymbol(name));

/** Whether the result is the same when numbers come first; null when they make the problem meaningless. */
function holdsWith(values, problem, result) {
  const { f, x, bounds, put } = withLetters(problem, (letter, place) => {
    const { n, d } = values[place % values.length];
    return num(n < 0n && isPositiveSymbol(letter) ? -n : n, d + BigInt(Math.floor(place / values.length)));
  });
  if ([f, ...bounds].includes(UNDEFINED)) return null;

  if (leavesTheReals({ f, typed: treeOf(f), x }, rising(bounds))) return null;
  const found = definiteIntegral(f, x, bounds);
  if (!found) return null;
  if (result.diverges) return Boolean(found.diverges);
  if (!found.diverges) return put(result.value) === UNDEFINED ? null : agree(found.value, put(result.value));
  // A pole between the bounds is what the remark beside the answer rules out.
  return problem.isPositive && piecesOf(f, x, rising(bounds)).length > 1 ? null : false;
}

export function holdsForNumbers(problem, result) {
  const verdicts = TRIAL_VALUES.map((values) => holdsWith(values, problem, result));
  return verdicts.includes(true) && !verdicts.includes(false);
}
