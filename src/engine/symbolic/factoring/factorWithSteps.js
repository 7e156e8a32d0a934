import {
  ONE,
  asPower,
  factorsOf,
  inFactorOrder,
  isInteger,
  isNumber,
  isSum,
  mul,
  neg,
  pow,
} from '../core/index.js';
import { written } from '../notation.js';
import { stepThrough } from '../steps.js';
import { splitOnce } from './patterns.js';

/** `{ coefficient, factors: [[base, count]], steps }`, with every base irreducible over the rationals. */
export function factorWithSteps(e) {
  const steps = [];
  const found = new Map();
  let coefficient = ONE;

  function keep(base, count) {
    const isMirrored = found.has(neg(base).key);
    const kept = isMirrored ? neg(base) : base;
    if (isMirrored) coefficient = mul(coefficient, pow(-1, count));
    found.set(kept.key, [kept, (found.get(kept.key)?.[1] ?? 0) + count]);
  }

  // Exponentials can lead a piece back to a sum on its own `path`, since e⁻ˣ·eˣ is 1.
  function split(factor, repeats, path = []) {
    const [base, exponent] = asPower(factor);
    if (isNumber(factor)) coefficient = mul(coefficient, pow(factor, repeats));
    else if (!isInteger(exponent) || exponent.n < 0n) keep(factor, repeats);
    else {
      const count = repeats * Number(exponent.n);
      const { name, pieces, parts, through } =
        (isSum(base) && !path.includes(base.key) && splitOnce(base)) || {};
      if (name)
        steps.push(stepThrough(`algebra.${name}`, [base, through, written.product(...pieces)], parts));
      else keep(base, count);
      pieces?.flatMap(factorsOf).forEach((piece) => split(piece, count, [...path, base.key]));
    }
  }

  factorsOf(e).forEach((factor) => split(factor, 1));
  return { coefficient, factors: [...found.values()], steps };
}

/** The product as notation, since an Expr would multiply 2·(x + 1) out again. */
export const writtenFactors = ({ coefficient, factors }) =>
  written.product(coefficient, ...inFactorOrder(factors.map((power) => pow(...power))));
