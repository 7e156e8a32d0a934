import { noiseOf } from '../../run/roundingNoise.js';
import { RUNAWAY } from '../../run/stopTest.js';
import { strideIn } from '../../run/tasks.js';
import { evenGrid } from '../evenGrid.js';

/** How many steps of h reach xEnd, and `lastH` when the last of them must be shorter. */
export function stepPlan({ x0, xEnd, h }, ar) {
  const ratio = ar.div(ar.sub(xEnd, x0), h);
  const nearest = ar.round(ratio);
  const noise = noiseOf(ar.div(ar.add(ar.abs(x0), ar.abs(xEnd)), h), ar);
  if (!ar.isZero(nearest) && ar.le(ar.abs(ar.sub(ratio, nearest)), noise))
    return { count: ar.toNumber(nearest) };
  const whole = ar.lt(ratio, nearest) ? ar.sub(nearest, ar.one) : nearest;
  return { count: ar.toNumber(whole) + 1, lastH: ar.sub(xEnd, ar.add(x0, ar.mul(whole, h))) };
}

/**
 * Steps from x0 to xEnd, showing each step's values to `visit`. Gives `{ count, y }`; or, if y leaves all
 * bounds, `{ count, lost }` with the place from which that step set out.
 */
export function* march(stepper, problem, ar, { visit, isCheck = false }) {
  const { x0, y0, h, xEnd } = problem;
  const { le, abs, isFinite } = ar;
  const { count, lastH } = stepPlan(problem, ar);
  const nodeAt = evenGrid({ start: x0, h, count, end: xEnd }, ar);
  const stride = strideIn(ar);
  const bound = ar.mul(ar.from(RUNAWAY), ar.max(ar.one, abs(y0)));
  let step = stepper(problem, ar);
  let x = x0;
  let y = y0;
  for (let i = 1; i <= count; i++) {
    if (i === count && lastH) step = stepper({ ...problem, h: lastH }, ar);
    const xNext = nodeAt(i);
    const values = step(x, y, xNext);
    visit?.(values);
    if (!isFinite(values.y) || !le(abs(values.y), bound))
      return { count: i, lost: { x, y, xNext, bound, reached: values.y } };
    x = xNext;
    y = values.y;
    if (i % stride === 0) yield isCheck ? undefined : { done: i, total: count };
  }
  return { count, y };
}
