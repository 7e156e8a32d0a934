// Equations with several logarithms or exponentials.
import {
  HYPERBOLIC,
  add,
  asPower,
  div,
  exp,
  expand,
  factorsOf,
  has,
  isCall,
  isExponential,
  isNumber,
  isPower,
  isSum,
  ln,
  mul,
  neg,
  pow,
  rewrite,
  same,
  signOf,
  somePart,
  splitCoefficient,
  sub,
  substitute,
  termsOf,
  varyingParts,
} from '../core/index.js';
import { written } from '../notation.js';
import {
  asOneLogarithm,
  logarithmicTerms,
  splitLogarithm,
  toExponentials,
  withPrimeBases,
} from '../simplify/index.js';
import { knownSignOf, rewritten } from './shapes.js';

function inDomain(e, x, change) {
  const known = knownSignOf(x, e);
  return change(substitute(e, x, known))?.map((side) => substitute(side, known, x));
}

const hasExponential = (e, x) => somePart(e, (part) => isExponential(part, x));

// e^(x·ln 2) is 2ˣ.
function exponentialOf(exponent) {
  const powerOf = (term) => {
    const logarithm = factorsOf(term).find((factor) => isCall(factor, 'ln'));
    return logarithm ? pow(logarithm.args[0], div(term, logarithm)) : exp(term);
  };
  return mul(...termsOf(exponent).map(powerOf));
}

function joinLogarithmsRule({ e, x }) {
  const logarithms = logarithmicTerms(e, x);
  const rest = sub(e, add(...logarithms));
  // With x outside the logarithms, undoing them helps only if exponentials are inside.
  if (has(rest, x) ? !hasExponential(add(...logarithms), x) : logarithms.length < 2) return null;
  const { unit, product } = asOneLogarithm(logarithms, x);
  if (!unit) return null;
  const sides = [product, exponentialOf(expand(div(neg(rest), unit)))];
  const after = [written.equation(mul(unit, ln(product)), neg(rest)), written.equation(...sides)];
  return { name: 'join-logarithms', branches: [sides], after };
}

function takeLogarithmsRule({ e, x }) {
  if (termsOf(e).length !== 2 || !hasExponential(e, x)) return null;
  if (
    e.args
      .flatMap(factorsOf)
      .some((factor) => has(factor, x) && isSum(asPower(factor)[0]) && isNumber(asPower(factor)[1]))
  )
    return null;
  const sides = inDomain(e, x, (sum) => {
    const [positive, negative] = [1, -1].map((sign) => termsOf(sum).find((term) => signOf(term) === sign));
    return positive && negative && [splitLogarithm(positive), splitLogarithm(neg(negative))];
  });
  return sides && { name: 'take-logarithms', branches: [sides] };
}

// 4ˣ = 2ˣ⁺³ needs no logarithms.
function equalExponentsRule({ left, right, x }) {
  if (![left, right].every((side) => isPower(side) && !has(side.args[0], x) && signOf(side.args[0]) === 1))
    return null;
  const [[a, unit], [b, other]] = [left, right].map(({ args }) => splitCoefficient(ln(args[0])));
  return (
    same(unit, other) && {
      name: 'equal-exponents',
      branches: [[mul(a, left.args[1]), mul(b, right.args[1])]],
      parts: { base: exp(unit) },
    }
  );
}

function splitLogarithmsRule({ e, x }) {
  const split = (part) => isCall(part, 'ln') && !isNumber(part.args[0]) && splitLogarithm(part.args[0]);
  return rewritten('split-logarithms', e, inDomain(e, x, (sum) => [rewrite(sum, split)])[0]);
}

const commonBaseRule = ({ e, x }) => hasExponential(e, x) && rewritten('prime-bases', e, withPrimeBases(e));

const hyperbolicRule = ({ e, x }) =>
  varyingParts(e, x, (part) => isCall(part, ...HYPERBOLIC)).length > 0 &&
  rewritten('to-exponentials', e, toExponentials(e));

export const JOINING_RULES = [joinLogarithmsRule, equalExponentsRule, takeLogarithmsRule];
export const SPLITTING_RULES = [splitLogarithmsRule, commonBaseRule, hyperbolicRule];
