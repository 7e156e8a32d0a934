import { roughly } from '../../run/shownNumber.js';
import { march } from './march.js';
import { rk4 } from './rk4.js';

const LONG_RUN = 500;
const FEWEST_FINE_STEPS = 128;
const SMALL_SHARE = '0.001';
const LARGE_SHARE = '0.25';

// Doubling h costs half a run, where refining a long run would cost several.
function* byDoubling({ order, stepper }, problem, y, ar) {
  const { y: other, lost } = yield* march(stepper, { ...problem, h: ar.mul(problem.h, ar.two) }, ar);
  if (lost) return null;
  const error = ar.div(ar.abs(ar.sub(y, other)), ar.from(2 ** order - 1));
  const isSmall = ar.le(error, ar.mul(ar.abs(y), ar.from(SMALL_SHARE)));
  return isSmall ? { key: 'ode.check.doubled', values: { other, error }, facts: { order } } : null;
}

function* byRefining(problem, y, count, ar) {
  const parts = Math.max(2, Math.ceil(FEWEST_FINE_STEPS / count));
  const h = ar.div(ar.min(problem.h, ar.sub(problem.xEnd, problem.x0)), ar.from(parts));
  const { y: other, lost } = yield* march(rk4.stepper, { ...problem, h }, ar);
  return lost
    ? null
    : { key: 'ode.check.refined', values: { other, error: ar.abs(ar.sub(y, other)) }, facts: { parts } };
}

export function* checkOde(method, problem, { result: { y }, iterations }, { ar, warn }) {
  const estimate =
    (iterations > LONG_RUN && (yield* byDoubling(method, problem, y, ar))) ||
    (yield* byRefining(problem, y, iterations, ar));
  if (!estimate) {
    warn({ key: 'ode.mayNotReach', values: { xEnd: problem.xEnd } });
    return { check: [{ key: 'ode.check.none', isDoubt: true }] };
  }
  const { other, error } = estimate.values;
  const finding = { ...estimate, values: { other }, numerals: { error: roughly(error, ar) } };
  const isLarge = ar.gt(error, ar.mul(ar.abs(other), ar.from(LARGE_SHARE)));
  return {
    check: isLarge ? [finding, { key: 'ode.check.large', isDoubt: true }] : [finding],
    finalError: error,
  };
}
