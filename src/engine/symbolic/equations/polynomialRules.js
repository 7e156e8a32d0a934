import {
  ZERO,
  asPower,
  div,
  expand,
  has,
  isConstant,
  isOne,
  isSum,
  isZero,
  looksNegative,
  mul,
  neg,
  pow,
  same,
  signOf,
} from '../core/index.js';
import { factorWithSteps, writtenFactors } from '../factoring/factorWithSteps.js';
import { written } from '../notation.js';
import {
  cancel,
  coefficientsOf,
  countRealRoots,
  depress,
  discriminantOf,
  eitherRoot,
  isReal,
  linearIn,
  polynomialOf,
  rootsOfCoefficients,
  strideOf,
} from '../polynomials/index.js';
import { leading } from '../polynomials/rings.js';
import { simplify } from '../simplify/index.js';
import { step } from '../steps.js';
import { loneTerm, newUnknown } from './shapes.js';

const writtenPolynomial = (p, x) =>
  written.sum(
    ...p
      .map((c, power) => (isSum(c) && power ? written.product(c, pow(x, power)) : mul(c, pow(x, power))))
      .reverse(),
  );

function withoutUnknown([value = ZERO]) {
  const rest = simplify(value);
  if (signOf(rest) === 0) return { name: 'identity', isIdentity: true, after: [written.equation(0, 0)] };
  return signOf(rest) && { name: 'contradiction', after: [written.relation(rest, '\\ne', 0)] };
}

function linear([b, a], { left, right, x, shown }) {
  const root = simplify(div(neg(b), a));
  const found = { roots: [root], divisors: signOf(a) ? [] : [a] };
  if (same(left, x) && same(right, root)) return found;
  if (isOne(a)) return { ...found, name: 'move-terms', parts: { x } };
  const isCollected = !has(right, x) && same(left, mul(a, x));
  const collected = written.equation(writtenPolynomial([ZERO, a], x), neg(b));
  const steps = isCollected ? [] : [step('equations.move-terms', shown, collected, { x })];
  const scaling =
    a.n === 1n ? { name: 'multiply', parts: { by: div(1, a) } } : { name: 'divide', parts: { by: a } };
  return { ...found, ...scaling, steps, before: collected };
}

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

function irreducible(p, { x, isComplex }) {
  if (!isComplex && p.every(isConstant) && countRealRoots(p) === 0) return { name: 'no-real-roots' };
  const roots = rootsOfCoefficients(p);
  if (!roots) return null;
  const formula = formulaFor(p, x);
  if (!isComplex && formula.name === 'roots-on-circle') formula.name = 'take-root';
  return {
    ...formula,
    roots: roots.filter((root) => isComplex || isReal(root)),
    divisors: p.slice(-1).filter((a) => !signOf(a)),
  };
}

// (x − 1)² = 5 needs no multiplying out.
function squareOfLinear({ e, x }) {
  const { term, value } = loneTerm(e, x) ?? {};
  const [base, exponent] = term ? asPower(term) : [];
  if (exponent?.key !== '2' || !isSum(base) || !linearIn(base, x) || signOf(value) !== 1) return null;
  return {
    name: 'square-root',
    branches: [neg(eitherRoot(value)), eitherRoot(value)].map((root) => [base, root]),
  };
}

function byFactors(p, equation) {
  const { e, x, left, right, shown } = equation;
  const standard = isSum(e) ? expand(polynomialOf(p, x)) : e;
  const steps =
    isZero(right) && same(left, standard)
      ? []
      : [step('equations.standard-form', shown, written.equation(standard, 0))];
  const factoring = factorWithSteps(standard);
  const factors = factoring.factors.filter(([base]) => has(base, x));
  const isPureSquare = p.length === 3 && isZero(p[1]) && isSum(e);
  if (isPureSquare || (factors.length === 1 && factors[0][1] === 1)) {
    const solution = irreducible(p, equation);
    if (!solution?.before) return solution && { steps, ...(steps.length && { before: null }), ...solution };
    const isIsolated = same(left, solution.before.args[0]) && !has(right, x);
    return {
      ...solution,
      steps: isIsolated
        ? []
        : [step('equations.isolate', shown, solution.before, { term: solution.before.args[0] })],
    };
  }
  return {
    name: 'zero-product',
    steps: [...steps, ...factoring.steps],
    before: written.equation(writtenFactors(factoring), 0),
    branches: factors.map(([base]) => [base, ZERO]),
  };
}

export function polynomialRule(equation) {
  const p = coefficientsOf(equation.e, equation.x);
  if (!p) return null;
  if (p.length <= 2) return p.length === 2 ? linear(p, equation) : withoutUnknown(p);
  return (
    !equation.isLinearOnly &&
    (squareOfLinear(equation) ?? byFactors(looksNegative(leading(p)) ? p.map(neg) : p, equation))
  );
}
