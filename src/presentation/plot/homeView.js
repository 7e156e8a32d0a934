import { listOf } from '../../engine/lists.js';
import { getVisibleRange } from './marks.js';
import { isDrawable } from './view.js';

const SAMPLES = 160;
const MARGIN = 0.08;
const FARTHEST = 1e299;
// Off the round values of x, where poles tend to be.
const PHASE = Math.SQRT1_2;
// A true peak rises a little when it is searched for closely, and a pole by far more than this.
const POLE_GROWTH = 1000;

export const heightOn = (axis) => (axis.log ? Math.log10 : (y) => y);

function climb(at, start, reach, [from, to]) {
  let best = { x: start, y: at(start) };
  for (let step = reach / 2; step > reach * 1e-10; step /= 2) {
    for (const x of [best.x - step, best.x + step]) {
      const y = x >= from && x <= to ? at(x) : NaN;
      if (y > best.y) best = { x, y };
    }
  }
  return best.y;
}

/** How high a picture must reach to show a curve: its maximum, or where it is well on its way to a pole. */
function topOf(at, [from, to]) {
  const spacing = (to - from) / SAMPLES;
  const samples = [from, to, ...listOf(SAMPLES, (i) => from + (i + PHASE) * spacing)]
    .map((x) => ({ x, y: at(x) }))
    .filter(({ y }) => Number.isFinite(y))
    .sort((a, b) => b.y - a.y);
  if (samples.length === 0) return NaN;
  const quantile = (share) => samples[Math.floor(share * samples.length)].y;
  const rise = climb(at, samples[0].x, spacing, [from, to]) - quantile(0.5);
  const isPole = rise > POLE_GROWTH * (quantile(0.02) - quantile(0.5));
  return isPole ? quantile(0.1) + (quantile(0.1) - quantile(0.9)) / 2 : samples[0].y;
}

function getYValues(mark, [left, right], scaleY) {
  const getVisibleYValues = (points) =>
    points.filter(([x]) => x >= left && x <= right).map(([, y]) => scaleY(y));
  switch (mark.kind) {
    case 'curve': {
      const range = getVisibleRange(mark, [left, right]);
      if (!range) return [];
      return [topOf((x) => scaleY(mark.at(x)), range), -topOf((x) => -scaleY(mark.at(x)), range)];
    }
    case 'path':
    case 'points':
      return getVisibleYValues(mark.points);
    case 'segments':
      return getVisibleYValues(mark.segments.flat());
    case 'level':
      return [scaleY(mark.y)];
    case 'panels': {
      const stride = Math.ceil(mark.panels.length / SAMPLES);
      const sampledPanels = mark.panels.filter((_, i) => i % stride === 0);
      return [0, ...sampledPanels.flatMap(({ from, to, at }) => [at(from), at((from + to) / 2), at(to)])];
    }
    default:
      return [];
  }
}

function fittedRange({ y, marks }, xRange) {
  let [low, high] = y.includeZero && !y.log ? [0, 0] : [Infinity, -Infinity];
  for (const mark of marks) {
    for (const value of getYValues(mark, xRange, heightOn(y))) {
      if (!Number.isFinite(value)) continue;
      low = Math.min(low, value);
      high = Math.max(high, value);
    }
  }
  const margin = MARGIN * high - MARGIN * low;
  return [low - margin, high + margin];
}

function drawable(range) {
  if (!range.every(Number.isFinite)) return [-1, 1];
  const [low, high] = range.map((end) => Math.max(-FARTHEST, Math.min(FARTHEST, end))).sort((a, b) => a - b);
  if (isDrawable([low, high])) return [low, high];
  const reach = Math.abs(low) / 2;
  return isDrawable([0, reach]) ? [low - reach, high + reach] : [-1, 1];
}

/** The view that a scene opens with. */
export function homeView(scene) {
  const x = drawable(scene.x.domain);
  return { x, y: drawable(scene.y.domain?.map(heightOn(scene.y)) ?? fittedRange(scene, x)) };
}
