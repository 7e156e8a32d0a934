// Polynomials that do not factor, and the formula that solves each.
import { div, isConstant, isSum, isZero, mul, neg, pow, signOf } from '../core/index.js';
import { written } from '../notation.js';
import {
  cancel,
  countRealRoots,
  depress,
  discriminantOf,
  isReal,
  rootsOfCoefficients,
  strideOf,
} from '../polynomials/index.js';
import { newUnknown } from './shapes.js';

const MOST_ROOTS = 60;

export const writtenPolynomial = (p, x) =>
  written.sum(
    ...p
      .map((c, power) => (isSum(c) && power ? written.product(c, pow(x, power)) : mul(c, pow(x, power))))
      .reverse(),
  );

function quadraticFormula(p, x) {
  const [c, b, a] = p;
  const discriminant = discriminantOf(p);
  const work = [
    written.equation(written.tex('b^2-4ac'), discriminant),
    written.equation(
      x,
      written.div(written.plusMinus(neg(b), written.call('sqrt', discriminant)), mul(2, a)),
    ),
  ];
  return {
    name: signOf(discriminant) === -1 ? 'complex-quadratic' : 'quadratic-formula',
    parts: { a, b, c },
    work,
    before: null,
  };
}

/** The formula by which rootsOfCoefficients solves this polynomial. */
function formulaFor(p, x) {
  const stride = strideOf(p);
  const degree = p.length - 1;
  const t = newUnknown(x, ...p);
  if (stride === degree) {
    const before = written.equation(pow(x, degree), cancel(div(neg(p[0]), p[degree])));
    return { name: degree === 2 ? 'square-root' : 'roots-on-circle', parts: { n: degree }, before };
  }
  if (degree === 2) return quadraticFormula(p, x);
  if (stride > 1) {
    const reduced = p.filter((_, power) => power % stride === 0);
    const work = [
      written.equation(writtenPolynomial(reduced, t), 0),
      ...rootsOfCoefficients(reduced).map((root) => written.equation(t, root)),
    ];
    return { name: 'in-a-power', parts: { t, power: pow(x, stride) }, work, before: null };
  }
  const { shift, depressed } = depress(p);
  const work = [
    written.equation(x, written.sum(t, shift)),
    written.equation(writtenPolynomial(depressed, t), 0),
  ];
  const name = degree === 4 ? 'quartic' : countRealRoots(p) === 3 ? 'cubic-by-cosines' : 'cardano';
  return { name, parts: { p: depressed[1], q: depressed[0] }, ...(!isZero(shift) && { work, before: null }) };
}

export function byFormula(p, { x, isComplex }) {
  if (p.length > MOST_ROOTS + 1) return null;
  const realCount = p.every(isConstant) ? countRealRoots(p) : null;
  if (!isComplex && realCount === 0) return { name: 'no-real-roots' };
  const roots = rootsOfCoefficients(p);
  if (!roots || roots.filter(isReal).length < realCount) return null;
  const formula = formulaFor(p, x);
  if (!isComplex && formula.name === 'roots-on-circle') formula.name = 'take-root';
  return {
    ...formula,
    roots: roots.filter((root) => isComplex || isReal(root)),
    divisors: p.slice(-1).filter((a) => !signOf(a)),
  };
}
