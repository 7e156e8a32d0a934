// Infinite series that are well-known ones, shifted, scaled or added together.
import { range, rangeThrough } from '../../lists.js';
import {
  UNDEFINED,
  add,
  asPower,
  call,
  div,
  expand,
  factorsOf,
  has,
  isCall,
  isInteger,
  isNumber,
  isOne,
  mul,
  neg,
  num,
  pow,
  same,
  splitConstant,
  sub,
  substitute,
  valueAt,
} from '../core/index.js';
import { floor } from '../core/rational.js';
import { written } from '../notation.js';
import { cancel, coefficientsOf, isPolynomial, linearIn, polynomials } from '../polynomials/index.js';
import { precededBy, step } from '../steps.js';
import { sumOfPieces } from './linearity.js';
import {
  overFactorials,
  overOddNumbers,
  overSquaresPlus,
  overWholeNumbers,
  wavesOverPowers,
} from './table.js';
import { shifted, sigma, splitRatio, summed } from './terms.js';

export const LONGEST_HEAD = 100;
const HIGHEST_POWER = 30;
const MOST_MISSING_FACTORS = 4;

/** The entry of the table whose term at n + shift is a constant multiple of f, as `[entry, shift]`. */
function lookUp(f, n) {
  const { ratio, rest } = splitRatio(f, n);
  const wave = factorsOf(rest).find((e) => has(e, n) && isCall(e, 'sin', 'cos'));
  const [base, exponent] = asPower(div(splitConstant(rest, n)[1], wave ?? 1));
  const p = -valueAt(exponent);
  if (wave) return [same(base, n) && wavesOverPowers(ratio, wave, p, n), 0];
  const isFactorial = isCall(base, 'factorial');
  const [b, a, square] = coefficientsOf(isFactorial ? base.args[0] : base, n) ?? [];
  if (!a || !isInteger(exponent) || p < 1 || p > HIGHEST_POWER) return [];
  if (square) {
    const half = div(a, mul(2, square));
    const gap = expand(sub(div(base, square), pow(add(n, half), 2)));
    return [p === 1 && isInteger(half) && !has(gap, n) && overSquaresPlus(ratio, gap, n), half];
  }
  const offset = div(b, a);
  if (!(offset.d <= 2n) || !isNumber(offset)) return [];
  const shift = num(floor(offset));
  if (!isFactorial) return [(isInteger(offset) ? overWholeNumbers : overOddNumbers)(ratio, p, n), shift];
  return [
    p === 1 && ['1', '2'].includes(a.key) && overFactorials(ratio, valueAt(a), Number(!isInteger(offset)), n),
    shift,
  ];
}

export function knownSeries(f, over) {
  const { n, from } = over;
  const [entry, shift] = lookUp(f, n);
  const first = entry && valueAt(add(from, shift));
  if (!entry || !(Math.abs(first) <= LONGEST_HEAD)) return null;
  const { name, term, start, value, conditions } = entry;
  const termAt = (k) => substitute(term, n, k);
  const c = cancel(substitute(div(f, shifted(term, n, shift)), n, from));
  const head = [...range(first, start).map(termAt), ...range(start, first).map((k) => neg(termAt(k)))];
  const isAsListed = isOne(c) && !head.length;
  const listed = summed(name, term, { ...over, from: num(start) }, value, { conditions });
  if (isAsListed && same(from, num(start))) return summed(name, f, over, value, { conditions });
  const forms = [written.product(c, written.sum(value, ...head))];
  return precededBy(
    listed.steps,
    summed('match-known', f, over, mul(c, add(value, ...head)), { forms, conditions }),
  );
}

/** A polynomial over m! is a sum of constants over m!, (m − 1)!, (m − 2)!, … */
function overLowerFactorials(f, n) {
  const below = factorsOf(f).find((e) => has(e, n) && isCall(div(1, e), 'factorial'));
  if (!below || !linearIn(below.args[0].args[0], n)) return [];
  const powers = mul(...factorsOf(f).filter((e) => has(asPower(e)[1], n)));
  let [m, top] = [below.args[0].args[0], div(f, mul(below, powers))];
  for (let count = 0; !isPolynomial(top, n) && count < MOST_MISSING_FACTORS; count++) {
    m = add(m, 1);
    top = cancel(mul(top, m));
  }
  const pieces = [];
  for (let left = coefficientsOf(top, n); left?.length; m = sub(m, 1)) {
    const [quotient, [c]] = polynomials.divide(left, coefficientsOf(m, n));
    if (c) pieces.push(div(mul(c, powers), call('factorial', m)));
    left = quotient;
  }
  return pieces;
}

export function loweredFactorials(f, over) {
  const { n, from } = over;
  const pieces = isNumber(from) ? overLowerFactorials(f, n) : [];
  if (!pieces.length || same(pieces[0], f)) return null;
  const count = rangeThrough(0, HIGHEST_POWER).find(
    (k) => substitute(add(...pieces), n, add(from, k)) !== UNDEFINED,
  );
  if (count === undefined) return null;
  const later = { ...over, from: add(from, count) };
  const rest =
    pieces.length > 1
      ? sumOfPieces('lower-factorials', f, pieces, later)
      : precededBy(
          [step('sums.lower-factorials', sigma(f, later), sigma(pieces[0], later))],
          knownSeries(pieces[0], later),
        );
  if (!rest || !count) return rest;
  const parts = [...range(0, count).map((k) => substitute(f, n, add(from, k))), rest.value];
  return precededBy(
    rest.steps,
    summed('first-terms', f, over, add(...parts), { forms: [written.sum(...parts)] }),
  );
}
