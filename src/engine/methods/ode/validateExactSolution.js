// Validates the optional `exact` input by substituting it into the initial-value problem.
import { convert } from '../../arithmetic/index.js';
import { mapValues } from '../../lists.js';
import { isNoise } from '../../run/roundingNoise.js';
import { evenGrid } from '../evenGrid.js';
import { poleWithin } from '../integration/integrand.js';
import { normOf, sumOf } from '../vectors.js';
import { getDistance, scaleMagnitude } from './referenceRuns.js';

const INTERVAL_COUNT = 10;
// Rounded constants in `exact` or in the problem can explain a relative residual up to this.
const MAX_RELATIVE_RESIDUAL = '0.01';

/** Returns `{ x, y, slope, expectedSlope }` at equidistant nodes: `exact`, its derivative, and f(x, y). */
function* sampleExactSolution({ ar: fine, problem: { f, exact, x0, xEnd } }, ar) {
  const h = fine.div(fine.sub(xEnd, x0), fine.from(INTERVAL_COUNT));
  const getNode = evenGrid({ start: x0, h, count: INTERVAL_COUNT, end: xEnd }, fine);
  const samples = [];
  for (let index = 0; index <= INTERVAL_COUNT; index++) {
    const x = getNode(index);
    const y = exact.at(x);
    const sample = { x, y, slope: exact.derivative().at(x), expectedSlope: f.at(x, y) };
    samples.push(mapValues(sample, (value) => convert(value, fine, ar)));
    yield;
  }
  return samples;
}

/** Returns the largest finite |sample[key]| up to `index` + 1, which is non-zero even if the first sample is 0. */
function getLocalScale(samples, key, index, ar) {
  const values = samples.slice(0, index + 2).map((sample) => sample[key]);
  return normOf(values.filter(ar.isFinite), ar);
}

/**
 * Returns exp(∫ ∂f/∂y dx) over `samples`: the factor by which a perturbation of y at the first reaches the last.
 * `rates` holds ∂f/∂y at each sample.
 */
function getAmplification(samples, rates, ar) {
  const trapezoids = samples.slice(1).map(({ x }, index) => {
    const meanRate = ar.div(ar.add(rates[index], rates[index + 1]), ar.two);
    return ar.mul(meanRate, ar.sub(x, samples[index].x));
  });
  return ar.exp(sumOf(trapezoids.filter(ar.isFinite), ar));
}

/**
 * Lists the conditions that `exact` violates by more than rounding noise. Each has a `warning`, a `residual` with
 * its `scale`, and the `perturbation` of y that it amounts to at `sampleIndex`.
 */
function findViolations(samples, { x0, y0, xEnd }, ar) {
  const violations = [];
  const initialResidual = getDistance(samples[0].y, y0, ar);
  const initialScale = getLocalScale(samples, 'y', 0, ar);
  if (ar.isFinite(initialResidual) && !isNoise(initialResidual, initialScale, ar)) {
    violations.push({
      warning: { key: 'ode.given.wrongStart', values: { x: x0, y: samples[0].y, y0 } },
      residual: initialResidual,
      scale: initialScale,
      perturbation: initialResidual,
      sampleIndex: 0,
    });
  }

  const intervalLength = ar.sub(xEnd, x0);
  samples.forEach(({ x, slope, expectedSlope }, sampleIndex) => {
    const residual = getDistance(slope, expectedSlope, ar);
    const scale = getLocalScale(samples, 'slope', sampleIndex, ar);
    const perturbation = ar.mul(residual, intervalLength);
    const yScale = ar.max(getLocalScale(samples, 'y', sampleIndex, ar), ar.mul(scale, intervalLength));
    if (!ar.isFinite(residual) || isNoise(perturbation, yScale, ar)) return;
    const warning = { key: 'ode.given.wrongSlope', values: { x, slope, asked: expectedSlope } };
    violations.push({ warning, residual, scale, perturbation, sampleIndex });
  });
  return violations;
}

/**
 * Returns `{ warning }` if `problem.exact` is not a solution. Otherwise returns its value `y` at xEnd, and the
 * `uncertainty` that rounded constants leave in that value.
 */
export function* validateExactSolution(problem, { ar, finer }) {
  const samples = yield* sampleExactSolution(finer(), ar);
  const violations = findViolations(samples, problem, ar);
  const largeViolation = violations.find(({ residual, scale }) =>
    ar.gt(residual, scaleMagnitude(scale, MAX_RELATIVE_RESIDUAL, ar)),
  );
  if (largeViolation) return { warning: largeViolation.warning };

  const pole = yield* poleWithin({ f: problem.exact, a: problem.x0, b: problem.xEnd }, ar);
  if (pole !== null) return { warning: { key: 'ode.given.pole', values: { x: pole } } };

  const undefinedSample = samples.find(({ y }) => !ar.isFinite(y));
  if (undefinedSample) return { warning: { key: 'ode.given.undefinedAt', values: { x: undefinedSample.x } } };

  const { y } = samples.at(-1);
  if (violations.length === 0) return { y, uncertainty: ar.zero };

  const rates = samples.map((sample) => problem.f.derivative('y').at(sample.x, sample.y));
  let uncertainty = ar.zero;
  for (const { perturbation, sampleIndex } of violations) {
    const amplification = getAmplification(samples.slice(sampleIndex), rates.slice(sampleIndex), ar);
    uncertainty = ar.max(uncertainty, ar.mul(perturbation, amplification));
    yield;
  }
  return { y, uncertainty };
}
