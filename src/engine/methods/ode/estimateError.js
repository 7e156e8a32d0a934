import { noiseOf } from '../../run/roundingNoise.js';
import { march } from './march.js';
import { rk4 } from './rk4.js';

const LONG_RUN = 500;
// Twice h, and two steps whose nodes fall between those of h.
const RATIOS = [2, 2 * Math.E, 3 * Math.PI];
const FINE_STEPS = { min: 40, max: 3000 };
const FEWEST_PARTS = 4;
export const SMALL_SHARE = '0.001';
const AGREEING_SHARE = '0.1';

export const shareOf = (value, share, ar) => ar.mul(ar.abs(value), ar.from(share));
export const gapOf = (one, other, ar) => ar.abs(ar.sub(one, other));

/** A run with another step: its last `y`, if it gets there, and the largest `size` on the way. */
function* runAt(h, stepper, problem, ar) {
  let size = ar.abs(problem.y0);
  const visit = (values) => (size = ar.max(size, ar.abs(values.y)));
  const { y } = yield* march(stepper, { ...problem, h }, ar, { visit, isCheck: true });
  return { y, size };
}

/** What the rounding of `count` steps adds up to. No other run shows an error smaller than this. */
const roundingOf = (size, count, ar) => noiseOf(size, ar, 1 + count / 4);

// Longer steps cost less than the run, where refining a long run would cost several. They tell the error only
// where the method shows its order, which a rough slope prevents, so all of them must tell the same.
function* byDoubling({ order, stepper }, problem, { result: { y }, iterations: count }, ar) {
  const ratios = RATIOS.map((ratio) => ar.from(ratio));
  const runs = [];
  for (const ratio of ratios) runs.push(yield* runAt(ar.mul(problem.h, ratio), stepper, problem, ar));
  if (runs.some((run) => run.y === undefined)) return null;
  const [first, ...others] = ratios.map((ratio, index) =>
    ar.div(ar.sub(runs[index].y, y), ar.sub(ar.pow(ratio, ar.from(order)), ar.one)),
  );
  const [{ y: other, size }] = runs;
  const [error, rounding] = [ar.abs(first), roundingOf(y, count, ar)];
  const slack = ar.add(shareOf(error, AGREEING_SHARE, ar), ar.div(rounding, ar.from(2 ** (order - 1))));
  const showsOrder = others.every((estimate) => ar.le(gapOf(first, estimate, ar), slack));
  if (!showsOrder || ar.gt(error, shareOf(size, SMALL_SHARE, ar))) return null;
  return ar.gt(error, rounding)
    ? { key: 'ode.check.doubled', other, error, size, facts: { order } }
    : { key: 'ode.check.rounding', other, error: ar.add(error, rounding), size };
}

// One finer run proves nothing: it may be unstable too, or step over a pole. Two in a row must agree. A rough
// slope costs them their order, so the whole gap between them stays in doubt, and that doubt at best halves.
function* byRefining(problem, { result: { y }, iterations: count }, ar) {
  const h = ar.min(problem.h, ar.sub(problem.xEnd, problem.x0));
  const fineRun = (parts) => runAt(ar.div(h, ar.from(parts)), rk4.stepper, problem, ar);
  let parts = Math.ceil(FINE_STEPS.min / count);
  let coarser = (yield* fineRun(parts)).y;
  let doubt = ar.zero;
  let bound;
  do {
    parts *= 2;
    const { y: other, size } = yield* fineRun(parts);
    const gap = coarser === undefined || other === undefined ? null : gapOf(other, coarser, ar);
    [coarser, bound] = [other, null];
    if (gap === null || ar.gt(gap, shareOf(size, SMALL_SHARE, ar))) continue;
    const [error, rounding] = [gapOf(y, other, ar), roundingOf(size, parts * count, ar)];
    const estimate = { key: 'ode.check.refined', other, error, size, facts: { parts } };
    const blur = ar.max(gap, roundingOf(other, parts * count, ar));
    if (ar.le(blur, shareOf(error, AGREEING_SHARE, ar))) return estimate;
    doubt = ar.max(ar.max(gap, rounding), ar.div(doubt, ar.two));
    bound = { ...estimate, key: 'ode.check.bounded', error: ar.add(error, doubt) };
    if (ar.le(gap, rounding)) break;
  } while (parts < FEWEST_PARTS || 2 * parts * count <= FINE_STEPS.max);
  return bound;
}

/** The error of a run's last y, from other runs: `{ key, facts, other, error, size }`, or null if they cannot tell. */
export function* estimateError(method, problem, run, ar) {
  const doubled = run.iterations > LONG_RUN && (yield* byDoubling(method, problem, run, ar));
  return doubled || (yield* byRefining(problem, run, ar));
}
