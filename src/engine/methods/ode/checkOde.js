import { roughly } from '../../run/shownNumber.js';
import { march } from './march.js';
import { rk4 } from './rk4.js';

const LONG_RUN = 500;
const FINE_STEPS = { min: 40, max: 3000 };
const SMALL_SHARE = '0.001';
const LARGE_SHARE = '0.25';

const shareOf = (value, share, ar) => ar.mul(ar.abs(value), ar.from(share));

// Doubling h costs half a run, where refining a long run would cost several.
function* byDoubling({ order, stepper }, problem, y, ar) {
  const { y: other, lost } = yield* march(stepper, { ...problem, h: ar.mul(problem.h, ar.two) }, ar, {
    isCheck: true,
  });
  if (lost) return null;
  const error = ar.div(ar.abs(ar.sub(y, other)), ar.from(2 ** order - 1));
  const isSmall = ar.le(error, shareOf(y, SMALL_SHARE, ar));
  return isSmall ? { key: 'ode.check.doubled', other, error, size: y, facts: { order } } : null;
}

/** Runge-Kutta 4 with each step cut into `parts`: its last `y`, if it gets there, and the largest `size` on the way. */
function* fineRun(problem, parts, ar) {
  const h = ar.div(ar.min(problem.h, ar.sub(problem.xEnd, problem.x0)), ar.from(parts));
  let size = ar.abs(problem.y0);
  const visit = (values) => (size = ar.max(size, ar.abs(values.y)));
  const { y } = yield* march(rk4.stepper, { ...problem, h }, ar, { visit, isCheck: true });
  return { y, size };
}

// One finer run proves nothing: it may be unstable too, or step over a pole. Two in a row must agree.
function* byRefining(problem, y, count, ar) {
  let parts = Math.ceil(FINE_STEPS.min / count);
  let coarser = (yield* fineRun(problem, parts, ar)).y;
  do {
    parts *= 2;
    const { y: other, size } = yield* fineRun(problem, parts, ar);
    const gap = coarser === undefined || other === undefined ? null : ar.abs(ar.sub(other, coarser));
    if (gap !== null && ar.le(gap, shareOf(size, SMALL_SHARE, ar))) {
      const [error, doubt] = [ar.abs(ar.sub(y, other)), ar.div(gap, ar.from(2 ** rk4.order - 1))];
      const isSharp = ar.lt(doubt, shareOf(error, LARGE_SHARE, ar));
      const key = isSharp ? 'ode.check.refined' : 'ode.check.bounded';
      return { key, other, error: isSharp ? error : ar.add(error, doubt), size, facts: { parts } };
    }
    coarser = other;
  } while (2 * parts * count <= FINE_STEPS.max);
  return null;
}

export function* checkOde(method, problem, { result: { y }, iterations }, { ar, warn }) {
  const estimate =
    (iterations > LONG_RUN && (yield* byDoubling(method, problem, y, ar))) ||
    (yield* byRefining(problem, y, iterations, ar));
  if (!estimate) {
    warn({ key: 'ode.mayNotReach', values: { xEnd: problem.xEnd } });
    return { check: [{ key: 'ode.check.none', isDoubt: true }] };
  }
  const { key, facts, other, error, size } = estimate;
  const finding = { key, facts, values: { other }, numerals: { error: roughly(error, ar) } };
  // A solution that merely ends at 0 is measured by its size on the way.
  const scale = ar.max(ar.abs(other), shareOf(size, SMALL_SHARE, ar));
  const isLarge = ar.gt(error, shareOf(scale, LARGE_SHARE, ar));
  return {
    check: isLarge ? [finding, { key: 'ode.check.large', isDoubt: true }] : [finding],
    finalError: error,
  };
}
