// Series of rational functions, by their partial fractions.
import { range } from '../../lists.js';
import {
  PI,
  ZERO,
  add,
  call,
  cos,
  div,
  expand,
  isOne,
  isZero,
  mul,
  neg,
  num,
  pow,
  sin,
  sub,
  substitute,
  valueAt,
} from '../core/index.js';
import { written } from '../notation.js';
import { linearIn, partialFractions } from '../polynomials/index.js';
import { splitLogarithm } from '../simplify/index.js';
import { applied } from '../steps.js';
import { LONGEST_HEAD } from './knownRules.js';
import { sumOfPieces } from './linearity.js';
import { sigma, splitRatio, summed } from './terms.js';

// The denominators whose angles have exact sines and cosines.
const EXACT_PARTS = [1n, 2n, 3n, 4n, 6n];

export function fractionByFraction(f, over) {
  const { ratio, rest } = splitRatio(f, over.n);
  const split = partialFractions(rest, over.n);
  if (!split) return null;
  const groups = new Map(isZero(split.whole) ? [] : [[0, split.whole]]);
  for (const { count, value } of split.fractions) {
    // Odd powers have a sum only together.
    const id = isOne(ratio) && count % 2 ? count : value.key;
    groups.set(id, add(groups.get(id) ?? 0, value));
  }
  return sumOfPieces(
    'partial-fractions',
    f,
    [...groups.values()].map((e) => mul(e, pow(ratio, over.n))),
    over,
  );
}

/** ψ(q) + γ for a rational q, by Gauss's theorem. */
function digamma(q) {
  if (q.n > q.d) return add(digamma(sub(q, 1)), div(1, sub(q, 1)));
  if (q.n < 0n) return sub(digamma(add(q, 1)), div(1, q));
  if (isOne(q)) return ZERO;
  const waves = range(1, Number(q.d)).map((k) =>
    mul(cos(mul(2 * k, PI, q)), splitLogarithm(sin(mul(PI, num(k, q.d))))),
  );
  return add(neg(splitLogarithm(num(2n * q.d))), mul(num(-1, 2), PI, call('cot', mul(PI, q))), ...waves);
}

/** Fractions c/(n + q) whose constants add up to 0, but which do not telescope. */
export function harmonicFractions(f, over) {
  const { whole, fractions } = partialFractions(f, over.n) ?? {};
  if (!whole || !isZero(whole) || fractions.some(({ base, count }) => count > 1 || !linearIn(base, over.n)))
    return null;
  const pairs = fractions.map(({ top, base }) =>
    [top, substitute(base, over.n, over.from)].map((e) => div(e, linearIn(base, over.n)[0])),
  );
  const isExact = ([, q]) => EXACT_PARTS.includes(q.d) && Math.abs(valueAt(q)) < LONGEST_HEAD;
  if (!pairs.every(isExact) || !isZero(add(...pairs.map(([c]) => c)))) return null;
  const psi = (q) => applied('\\psi', q);
  return summed('digamma', f, over, expand(add(...pairs.map(([c, q]) => mul(-1, c, digamma(q))))), {
    forms: [
      sigma(written.sum(...fractions.map(({ value }) => value)), over),
      written.sum(...pairs.map(([c, q]) => written.product(neg(c), psi(q)))),
    ],
    work: pairs.map(([, q]) =>
      written.equation(psi(q), written.sum(digamma(q), written.neg(written.tex('\\gamma')))),
    ),
  });
}
