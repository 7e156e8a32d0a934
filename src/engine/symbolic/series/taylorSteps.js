import {
  UNDEFINED,
  ZERO,
  coefficientOf,
  derivative,
  expand,
  isOne,
  isZero,
  lengthOf,
  mul,
  neg,
  pow,
  somePart,
  sub,
  substitute,
  withinEffort,
  writtenAt,
} from '../core/index.js';
import { factorial } from '../core/integers.js';
import { written } from '../notation.js';
import { factored, fractionOf, isPolynomial, together } from '../polynomials/index.js';
import { isTrigonometric, shortest, simplify } from '../simplify/index.js';
import { applied, step } from '../steps.js';
import { taylorCoefficients } from './powerSeries.js';

// A longer derivative teaches nothing, so its value is read from the series instead.
const LONGEST_DERIVATIVE = 60;
const DERIVATIVE_EFFORT = 200_000;

/** The terms c·(x − a)ᵏ as they are written, with x − a kept in its brackets. */
const writtenTerms = (coefficients, problem) =>
  coefficients.map((c, k) => {
    if (!k || isZero(c)) return c;
    const isNegative = coefficientOf(c).n < 0n;
    const [top, bottom] = fractionOf(isNegative ? neg(c) : c);
    const above = written.product(top, aboutCenter(pow(problem.x, k), problem));
    const size = isOne(bottom) ? above : written.div(above, bottom);
    return isNegative ? written.neg(size) : size;
  });
const aboutCenter = (e, { x, center }) => writtenAt(e, x, written.sum(x, neg(center)));

/** The polynomial in rising powers. */
export function writtenPolynomial(coefficients, problem) {
  const [constant, linear, ...others] = writtenTerms([...coefficients, ZERO], problem);
  const isBare = !isZero(coefficients[0]) && isOne(coefficients[1] ?? ZERO);
  return written.sum(
    ...(isBare ? [{ type: 'add', args: [constant, linear] }] : [constant, linear]),
    ...others,
  );
}

const derivativeAt = (order, point) => applied(order > 3 ? `f^{(${order})}` : `f${"'".repeat(order)}`, point);

function nextDerivative(f, x) {
  const slope = withinEffort(DERIVATIVE_EFFORT, () => {
    const raw = derivative(f, x);
    return shortest(raw, expand(raw), factored(raw));
  });
  if (!slope || lengthOf(slope) > LONGEST_DERIVATIVE) return null;
  return somePart(together(slope)[1], isTrigonometric) ? simplify(slope) : slope;
}

function termStep(c, order, term, slope, problem) {
  const { x, center } = problem;
  const value = mul(c, factorial(BigInt(order)));
  const evaluated = written.equation(derivativeAt(order, center), value);
  if (!order) return step('limits.taylor-value', null, evaluated);
  const work = slope ? [written.equation(derivativeAt(order, x), slope)] : [];
  if (isZero(c)) return step('limits.taylor-no-term', null, evaluated, { order }, work);
  const power = aboutCenter(pow(x, order), problem);
  const formula = written.mul(written.div(value, written.call('factorial', order)), power);
  const rule = slope ? 'limits.taylor-term' : 'limits.taylor-series-term';
  return step(rule, formula, term, { order }, [...work, evaluated]);
}

/** The series of a numerator and a denominator that both vanish at the centre. */
function divisionSteps(problem) {
  const { f, x, center, order } = problem;
  const sides = together(f);
  const shift = taylorCoefficients(sides[1], x, center, 12)?.findIndex((c) => !isZero(c));
  const lists = shift > 0 && sides.map((side) => taylorCoefficients(side, x, center, order + shift));
  if (!lists || !lists.every(Boolean)) return [];
  const work = sides.flatMap((side, index) =>
    isPolynomial(side, x)
      ? []
      : written.equation(side, written.sum(...writtenTerms(lists[index], problem), written.dots)),
  );
  return work.length
    ? [step('limits.divide-series', null, work, { common: pow(sub(x, center), shift) })]
    : [];
}

/** Taylor's formula, each derivative at the centre with its term, and the polynomial. */
export function taylorSteps(coefficients, polynomial, problem) {
  const { f, x, center, order } = problem;
  const terms = writtenTerms(coefficients, problem);
  const isRemovable = substitute(f, x, center) === UNDEFINED;
  const steps = [step('limits.taylor-formula', derivativeAt(0, x), f, { center, order })];
  if (isRemovable) {
    const limit = step('limits.removable-point', written.limit(f, x, center), coefficients[0], { x, center });
    steps.push(limit, ...divisionSteps(problem));
  }
  let slope = isRemovable ? null : f;
  for (let k = Number(isRemovable); k <= order && !(slope && isZero(slope)); k++) {
    if (k && slope) slope = nextDerivative(slope, x);
    if (slope && substitute(slope, x, center) === UNDEFINED) slope = null;
    if (slope || !isZero(coefficients[k])) steps.push(termStep(coefficients[k], k, terms[k], slope, problem));
  }
  return [
    ...steps,
    step('limits.taylor-polynomial', written.tex(`P_{${order}}(${x.name})`), polynomial, { order }),
  ];
}
