// Rules that find a perfect square in the integrand.
import {
  ONE,
  TRIGONOMETRIC,
  abs,
  add,
  asPower,
  cos,
  distinct,
  div,
  factorsOf,
  has,
  isCall,
  isInteger,
  isNumber,
  isPower,
  isRadical,
  isSum,
  mul,
  partsOf,
  pow,
  rewrite,
  same,
  sin,
  somePart,
  splitCoefficient,
  substitute,
} from '../core/index.js';
import { written } from '../notation.js';
import { factored, lowestTerms } from '../polynomials/index.js';
import { firstResult } from '../results.js';
import { isTrigonometric, withoutSquaresOf } from '../simplify/index.js';
import { rewriting } from './plans.js';
import { genericSign } from './shapes.js';

// 1 ± cos u and 1 ± sin u are squares in the half angle.
function asSquare(sum) {
  const [one, term] = sum.args;
  const [sign, wave] =
    isSum(sum) && sum.args.length === 2 && isNumber(one) ? splitCoefficient(div(term, one)) : [];
  if (!wave || !isCall(wave, 'sin', 'cos') || !same(abs(sign), ONE)) return null;
  const [sine, cosine] = [sin, cos].map((ratio) => ratio(div(wave.args[0], 2)));
  if (wave.name === 'sin') return mul(one, pow(add(cosine, mul(sign, sine)), 2));
  return mul(2, one, pow(sign.n > 0n ? cosine : sine, 2));
}

/** 1 ± cos u below the line, when it is the only wave. */
export function halfAngleBelow(f) {
  const below = factorsOf(f).find(
    (e) => isPower(e) && isInteger(e.args[1]) && e.args[1].n < 0n && asSquare(e.args[0]),
  );
  const [wave, other] = partsOf(f, isTrigonometric);
  if (!below || other || wave.name !== 'cos') return null;
  const [sum, square] = [below.args[0], asSquare(below.args[0])];
  const rest = substitute(f, sum, square);
  return !has(rest, wave) && { name: 'simplify-integrand', rest, work: [written.equation(sum, square)] };
}

// A root of c/Q is √c/√Q, once c and Q have the sign that makes both real.
function rootOfReciprocal([base, exponent], x) {
  const [top, bottom] = lowestTerms(base);
  const sign = !has(top, x) && genericSign(top);
  return sign && div(pow(mul(sign, top), exponent), pow(mul(sign, bottom), exponent));
}

function withoutSquares([base, exponent], x) {
  const forms = distinct(TRIGONOMETRIC.map((name) => withoutSquaresOf(name, base))).map(factored);
  const isBarred = (e) => isCall(asPower(e)[0], 'abs') && has(e, x);
  return [asSquare(base) ?? base, ...forms]
    .map((form) => pow(form, exponent))
    .find((root) => factorsOf(root).some(isBarred) || !somePart(root, (e) => isRadical(e, x)));
}

/** Takes perfect squares out of roots, which is how most arc lengths come out. */
export function perfectSquares(f, x) {
  const isRootOfSum = (part) => isRadical(part, x) && part.args[1].d === 2n && isSum(part.args[0]);
  const rest = rewrite(
    f,
    (part) => isRootOfSum(part) && firstResult([withoutSquares, rootOfReciprocal], part.args, x),
  );
  return rewriting('perfect-square', f, rest);
}
