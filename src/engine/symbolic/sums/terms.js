// The shape of a sum's term, and how a rule for sums words its answer.
// A rule is `(f, over) => answer`, where `over` is `{ n, from, to, solve }`. An answer is `{ value, steps }`, and may
// hold the `conditions` on its letters and a `tail` T with f(n) = T(n) − T(n + 1). Without a value it says whether
// the series `converges`.
import { approachOf } from '../asymptotics/index.js';
import {
  INF,
  MINUS_ONE,
  ONE,
  PI,
  UNDEFINED,
  abs,
  add,
  asPower,
  call,
  div,
  factorsOf,
  has,
  isCall,
  isInteger,
  isNonPositive,
  isPower,
  mul,
  pow,
  rewrite,
  same,
  signOf,
  somePart,
  sub,
  substitute,
  valueAt,
} from '../core/index.js';
import { written } from '../notation.js';
import { linearIn } from '../polynomials/index.js';
import { stepThrough } from '../steps.js';

export const sigma = (f, { n, from, to }) => written.sigma(f, n, [from, to]);
export const shifted = (f, n, count) => substitute(f, n, add(n, count));
export const isEndless = ({ to }) => same(to, INF);
/** The number of terms, for given values of the letters; NaN when it depends on others. */
export const termCount = (over, letters) =>
  isEndless(over) ? Infinity : valueAt(sub(over.to, over.from), letters) + 1;
export const alongIndex = (n) => ({ ...approachOf(n, INF, 'both'), isWhole: true });

export const summed = (name, f, over, value, { forms = [], parts, work, ...more } = {}) =>
  value !== UNDEFINED && {
    value,
    steps: [stepThrough(`sums.${name}`, [sigma(f, over), ...forms, value], parts, work)],
    ...more,
  };

/** f as `rest`·`ratio`ⁿ. */
export function splitRatio(f, n) {
  const pairs = factorsOf(f).map((factor) => {
    const [base, exponent] = asPower(factor);
    const line = !has(base, n) && linearIn(exponent, n);
    return line ? line.map((count) => pow(base, count)) : [ONE, factor];
  });
  const [ratio, rest] = [0, 1].map((side) => mul(...pairs.map((pair) => pair[side])));
  return { ratio, rest };
}

/** The conditions under which |r| < 1: none when it surely is, and null when it surely is not. */
export function belowOne(r) {
  const room = sub(1, abs(r));
  if (isNonPositive(room)) return null;
  return signOf(room) === 1 ? [] : [written.relation(abs(r), '<', ONE)];
}

/** At whole n, cos(πn + c) is (−1)ⁿ·cos c, and (−1)²ⁿ is 1. */
export const withPlainSigns = (f, n) =>
  rewrite(f, (e) => {
    const isSign = isPower(e) && same(e.args[0], MINUS_ONE);
    const [slope, start] = ((isSign || isCall(e, 'sin', 'cos')) && linearIn(e.args[Number(isSign)], n)) || [];
    const turns = slope && div(slope, isSign ? 1 : PI);
    if (!turns || !isInteger(turns) || (isSign && turns.n % 2n !== 0n)) return null;
    return mul(pow(turns.n % 2n ? -1 : 1, n), isSign ? pow(-1, start) : call(e.name, start));
  });

export const isRationalFunction = (f) =>
  !somePart(f, (e) => isCall(e) || (isPower(e) && !isInteger(e.args[1])));
