import {
  ONE,
  ZERO,
  asPower,
  bothSigns,
  div,
  expand,
  has,
  isNumber,
  isOne,
  isSum,
  isZero,
  looksNegative,
  mul,
  neg,
  num,
  same,
  signOf,
} from '../core/index.js';
import { commonMeasure } from '../core/rational.js';
import { factorWithSteps, writtenFactors } from '../factoring/factorWithSteps.js';
import { written } from '../notation.js';
import { coefficientsOf, eitherRoot, linearIn, polynomialOf, strideOf } from '../polynomials/index.js';
import { leading } from '../polynomials/rings.js';
import { simplify } from '../simplify/index.js';
import { step } from '../steps.js';
import { byFormula, writtenPolynomial } from './rootFormulas.js';
import { loneTerm } from './shapes.js';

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
  return { ...found, ...scaling, steps, before: isCollected ? shown : collected };
}

// (x − 1)² = 5 needs no multiplying out.
function squareOfLinear({ e, x }) {
  const { term, value } = loneTerm(e, x) ?? {};
  const [base, exponent] = term ? asPower(term) : [];
  if (exponent?.key !== '2' || !isSum(base) || !linearIn(base, x) || signOf(value) !== 1) return null;
  return {
    name: 'square-root',
    branches: bothSigns(eitherRoot(value)).map((root) => [base, root]),
  };
}

// xⁿ = c. A cube or a fourth power reads better factored, if it can be.
function purePower(p, equation) {
  const { left, right, x, shown } = equation;
  const solution = byFormula(p, equation);
  if (!solution?.before) return solution;
  const [term] = solution.before.args;
  const isIsolated = same(left, term) && !has(right, x);
  return {
    ...solution,
    steps: isIsolated ? [] : [step('equations.isolate', shown, solution.before, { term })],
  };
}

/** Applies a root formula to integer coefficients, which keeps nested fractions out of its steps. */
function solveWithClearedDenominators(p, equation, previousSteps) {
  const { x } = equation;
  const multiplier = p.every(isNumber) ? num(commonMeasure(p).d) : ONE;
  const scaled = p.map((coefficient) => mul(multiplier, coefficient));
  const solution = byFormula(scaled, equation);
  if (!solution || isOne(multiplier)) return solution;
  const originalEquation = written.equation(writtenPolynomial(p, x), 0);
  const scaledEquation = written.equation(writtenPolynomial(scaled, x), 0);
  const scalingStep = step('equations.multiply', originalEquation, scaledEquation, { by: multiplier });
  return { before: scaledEquation, ...solution, steps: [...previousSteps, scalingStep] };
}

function factorAndSolve(p, equation) {
  const { e, x, left, right, shown } = equation;
  const degree = p.length - 1;
  const isPure = isSum(e) && !isZero(p[0]) && strideOf(p) === degree;
  if (isPure && degree !== 3 && degree !== 4) return purePower(p, equation);
  const standard = isSum(e) ? expand(polynomialOf(p, x)) : e;
  const isStandard = isZero(right) && same(left, standard);
  const steps = isStandard ? [] : [step('equations.standard-form', shown, written.equation(standard, 0))];
  const factoring = factorWithSteps(standard);
  const factors = factoring.factors.filter(([base]) => has(base, x));
  if (factors.length > 1 || factors[0][1] > 1) {
    const before = written.equation(writtenFactors(factoring), 0);
    const branches = factors.map(([base]) => [base, ZERO]);
    return {
      name: 'zero-product',
      steps: [...steps, ...factoring.steps],
      before,
      branches,
      divisors: [leading(p)],
    };
  }
  const solution = isPure ? purePower(p, equation) : solveWithClearedDenominators(p, equation, steps);
  return solution && { steps, ...solution };
}

const upright = (p) => (looksNegative(leading(p)) ? p.map(neg) : p);

export function polynomialRule(equation) {
  const p = coefficientsOf(equation.e, equation.x);
  if (!p) return null;
  if (p.length <= 2)
    return p.length === 2
      ? linear(has(equation.right, equation.x) ? upright(p) : p, equation)
      : withoutUnknown(p);
  return !equation.isInSystem && (squareOfLinear(equation) ?? factorAndSolve(upright(p), equation));
}
