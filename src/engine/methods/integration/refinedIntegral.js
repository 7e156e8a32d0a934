import { evaluateWithExtraPrecision } from '../../run/createFunction.js';
import { strideIn } from '../../run/tasks.js';
import { changeOfInterval, gaussPoints } from './gaussRules.js';
import { createSingularityTest } from './singularPoints.js';

// Uneven, so that no period of f can line up with the panels.
const FIRST_CUTS = [0, 0.113, 0.241, 0.359, 0.487, 0.619, 0.743, 0.877, 1];
const CANCELLING_SHARE = 0.05;

// Near a removable singularity, as in (1 − cos x)/x², cancellation makes f noisy, and subdivision would not converge.
function* createAccurateIntegrand(problem, ar) {
  const { f, a, b } = problem;
  const radius = CANCELLING_SHARE * ar.toNumber(ar.abs(ar.sub(b, a)));
  const isNearSingularity = yield* createSingularityTest(radius, problem, ar);
  return (x) => (isNearSingularity?.(x) ? evaluateWithExtraPrecision(f, x, ar) : f.at(x));
}

/**
 * Adaptive 5-point Gauss-Legendre quadrature, whose nodes lie on no Newton-Cotes grid. It bisects the panel with
 * the largest error until `hasConverged({ value, errorEstimate, l1Norm })`, at most `maxBisections` times.
 * `l1Norm` approximates ∫|f|. Returns those totals, or `{ undefinedX }`, an x where f is undefined.
 */
export function* integrateAdaptively(evaluateIntegrand, { a, b }, ar, { hasConverged, maxBisections }) {
  const { add, sub, mul, abs } = ar;
  const points = gaussPoints(5, ar);
  const stride = strideIn(ar);
  let evaluationCount = 0;
  let undefinedX = null;

  function* integrateInterval(start, end) {
    const { middle, half: halfWidth } = changeOfInterval(start, end, ar);
    let sum = ar.zero;
    for (const { t, weight } of points) {
      const x = add(middle, mul(halfWidth, t));
      sum = add(sum, mul(weight, evaluateIntegrand(x)));
      if (!ar.isFinite(sum)) undefinedX ??= x;
      if (++evaluationCount % stride === 0) yield;
    }
    return { start, middle, end, value: mul(halfWidth, sum) };
  }

  function* createPanel({ start, middle, end, value: coarseValue }) {
    const halves = [yield* integrateInterval(start, middle), yield* integrateInterval(middle, end)];
    const value = add(halves[0].value, halves[1].value);
    return { halves, value, errorEstimate: abs(sub(value, coarseValue)), l1Norm: abs(value) };
  }

  // Sorted by ascending error estimate.
  const panels = [];
  const totals = { value: ar.zero, errorEstimate: ar.zero, l1Norm: ar.zero };
  function* insertPanel(interval) {
    const panel = yield* createPanel(interval);
    const insertionIndex = panels.findIndex(({ errorEstimate }) => ar.gt(errorEstimate, panel.errorEstimate));
    panels.splice(insertionIndex < 0 ? panels.length : insertionIndex, 0, panel);
    for (const key in totals) totals[key] = add(totals[key], panel[key]);
  }

  const breakpoints = FIRST_CUTS.map((fraction) => add(a, mul(sub(b, a), ar.from(fraction))));
  for (let index = 1; index < breakpoints.length; index++)
    yield* insertPanel(yield* integrateInterval(breakpoints[index - 1], breakpoints[index]));
  for (
    let bisectionCount = 0;
    bisectionCount < maxBisections && undefinedX === null && !hasConverged(totals);
    bisectionCount++
  ) {
    const worstPanel = panels.pop();
    for (const key in totals) totals[key] = sub(totals[key], worstPanel[key]);
    for (const half of worstPanel.halves) yield* insertPanel(half);
  }
  return undefinedX === null ? { ...totals, errorEstimate: abs(totals.errorEstimate) } : { undefinedX };
}

/** The same for a problem's f, with more digits beside its holes. */
export function* refinedIntegral(problem, ar, limits) {
  return yield* integrateAdaptively(yield* createAccurateIntegrand(problem, ar), problem, ar, limits);
}
