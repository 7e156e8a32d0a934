// Tests the formula that a student gave as the exact solution, by putting it into the problem.
import { convert } from '../../arithmetic/index.js';
import { mapValues } from '../../lists.js';
import { isNoise } from '../../run/roundingNoise.js';
import { evenGrid } from '../evenGrid.js';
import { poleWithin } from '../integration/integrand.js';
import { gapOf, shareOf } from './estimateError.js';

const INTERVALS = 10;
const ROUNDED_SHARE = '0.01';

/** The formula's value `y` and `slope` along the run, and the slope that the equation has `asked` for there. */
function* samplesOf({ ar: fine, problem: { f, exact, x0, xEnd } }, ar) {
  const h = fine.div(fine.sub(xEnd, x0), fine.from(INTERVALS));
  const nodeAt = evenGrid({ start: x0, h, count: INTERVALS, end: xEnd }, fine);
  const samples = [];
  for (let i = 0; i <= INTERVALS; i++) {
    const x = nodeAt(i);
    const y = exact.at(x);
    const sample = { x, y, slope: exact.derivative().at(x), asked: f.at(x, y) };
    samples.push(mapValues(sample, (value) => convert(value, fine, ar)));
    yield;
  }
  return samples;
}

/** Each condition, with how far its miss could `drift` y, and whether that is more than rounded constants explain. */
function missesOf(samples, { x0, y0, xEnd }, ar) {
  // Sizes reach one sample ahead, so that a start at 0 has one.
  const sizeOf = (key, index) =>
    samples
      .slice(0, index + 2)
      .reduce((size, { [key]: value }) => (ar.isFinite(value) ? ar.max(size, ar.abs(value)) : size), ar.zero);
  function miss(fault, gap, size, reach, height) {
    const drift = ar.mul(gap, reach);
    if (!ar.isFinite(gap) || isNoise(drift, ar.max(height, ar.mul(size, reach)), ar)) return [];
    return { fault, drift, isGross: ar.gt(gap, shareOf(size, ROUNDED_SHARE, ar)) };
  }
  const [{ y }] = samples;
  const wrongStart = { key: 'ode.given.wrongStart', values: { x: x0, y, y0 } };
  return [
    miss(wrongStart, gapOf(y, y0, ar), sizeOf('y', 0), ar.one, ar.zero),
    ...samples.map(({ x, slope, asked }, index) => {
      const wrongSlope = { key: 'ode.given.wrongSlope', values: { x, slope, asked } };
      return miss(
        wrongSlope,
        gapOf(slope, asked, ar),
        sizeOf('slope', index),
        ar.sub(xEnd, x0),
        sizeOf('y', index),
      );
    }),
  ].flat();
}

/** Gives the `fault` of a formula that is no solution; else its last `y`, and the `drift` that its rounded constants allow. */
export function* judgeGiven(problem, { ar, finer }) {
  const pole = yield* poleWithin({ f: problem.exact, a: problem.x0, b: problem.xEnd }, ar);
  const samples = yield* samplesOf(finer(), ar);
  const misses = missesOf(samples, problem, ar);
  const hole = samples.find(({ y }) => !ar.isFinite(y));
  const fault =
    misses.find(({ isGross }) => isGross)?.fault ??
    (pole === null ? null : { key: 'ode.given.pole', values: { x: pole } }) ??
    (hole && { key: 'ode.given.undefinedAt', values: { x: hole.x } });
  if (fault) return { fault };
  return { y: samples.at(-1).y, drift: misses.reduce((most, { drift }) => ar.max(most, drift), ar.zero) };
}
