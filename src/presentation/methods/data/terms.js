// The trees of the sums, products and polynomials that the steps write out.
import { add, mul, neg, number, sub, variable } from '../../../engine/expression/tree.js';
import { coordinatesOf } from '../../../engine/methods/data/points.js';
import { normOf } from '../../../engine/methods/vectors.js';
import { lastPlaceOf, shownNumber } from '../../../engine/run/shownNumber.js';
import { operandText } from '../../numbers.js';
import { added, raised, subscripted, times } from '../trees.js';
import { decimalsOf } from './doubts.js';

const MOST_TERMS = 12;
const TYPED_EXTRA_DECIMALS = 6;

const X = variable('x');
export const ELLIPSIS = variable('\\cdots ');

/** A tree for each item. A long list keeps its first two and its last, around an ellipsis. */
export function abridged(items, treeOf, most = MOST_TERMS) {
  if (items.length <= most) return items.map(treeOf);
  const at = (index) => treeOf(items[index], index);
  return [at(0), at(1), ELLIPSIS, at(items.length - 1)];
}

/** A term without the minus sign of the operand that opens it, or null if it has none. */
function withoutMinus(term, ar) {
  if (term.type !== 'mul')
    return term.value && ar.sign(term.value) < 0 ? { ...term, value: ar.neg(term.value) } : null;
  const opening = withoutMinus(term.args[0], ar);
  return opening && mul(opening, term.args[1]);
}

/** A sum of terms with operands, in which a negative term is subtracted. */
export const sumOver = (items, { ar }, termOf) =>
  abridged(items, termOf).reduce((left, term) => {
    const size = withoutMinus(term, ar);
    return size ? sub(left, size) : add(left, term);
  });

/** x − node, with the node as it was typed and its sign folded in. */
export function factorOf(node, { ar, run: { precision } }) {
  if (ar.isZero(node)) return X;
  const size = ar.abs(node);
  const typed = operandText(size, precision, TYPED_EXTRA_DECIMALS);
  const text = ar.eq(ar.from(typed), size) ? typed : operandText(size, precision);
  return (ar.sign(node) < 0 ? add : sub)(X, number(text));
}

/** A coefficient's size, to at least `wanted` decimals. A formula cannot dim, so it leaves doubtful ones out. */
function sizeText(coefficient, wanted, sheet) {
  const { precision } = sheet.run;
  const size = sheet.ar.abs(coefficient);
  const usual = lastPlaceOf(shownNumber(size, precision));
  const decimals = decimalsOf(coefficient, sheet) ?? Math.max(usual, wanted ?? usual);
  return operandText(size, precision, Math.max(decimals - usual, -precision.digits));
}

const nonZeroIn = (coefficients, { ar }) =>
  [...coefficients.keys()].filter((k) => !ar.isZero(coefficients[k]));

/** Σ cₖ·(factors of k) as it is written by hand: no zero terms, no coefficient 1, and no "+ −". */
export function combination(coefficients, factorsOf, sheet, { descending, decimalsFor } = {}) {
  const { ar } = sheet;
  const kept = nonZeroIn(coefficients, sheet);
  const terms = abridged(descending ? kept.reverse() : kept, (k) => {
    const [size, factors] = [
      sizeText(coefficients[k], decimalsFor?.(k), sheet),
      factorsOf(k).filter(Boolean),
    ];
    const term = times(size === '1' && factors.length > 0 ? null : number(size), ...factors);
    return ar.sign(coefficients[k]) < 0 ? neg(term) : term;
  });
  return added(terms);
}

export const polynomial = (coefficients, sheet, { base = X, ...options } = {}) =>
  combination(coefficients, (k) => [raised(base, k)], sheet, options);

/** The run's polynomial, with the extra decimals that it needs, when x is large, to follow the points as printed. */
export function resultPolynomial(sheet, options) {
  const { run, problem, ar } = sheet;
  const { xs, ys } = coordinatesOf(problem.points);
  const [reach, height] = [xs, ys].map((values) => ar.toNumber(ar.log10(normOf(values, ar))));
  const decimalsFor = (k) => Math.ceil(k * reach - height + run.precision.digits / 2);
  return polynomial(run.result.coefficients, sheet, { ...options, decimalsFor });
}

/** A polynomial with operands, for a line that puts numbers into it. */
export function polynomialAt(coefficients, base, sheet) {
  const kept = nonZeroIn(coefficients, sheet);
  return sumOver(kept.length > 0 ? kept : [0], sheet, (k) =>
    times(subscripted('a', k, coefficients[k]), raised(base, k)),
  );
}
