import { zeroIfNoise } from '../../run/roundingNoise.js';

/** The two nodes of each formula, in steps of h from x0. */
export const OFFSETS = {
  'forward-difference': [0, 1],
  'backward-difference': [-1, 0],
  'central-difference': [-1, 1],
  richardson: [-1, 1],
};

/** The slope of the secant between two nodes, with the nodes and their heights. */
export function quotientOf({ f, x0, h }, offsets, ar) {
  const nodes = offsets.map((offset) => ar.add(x0, ar.mul(ar.from(offset), h)));
  const heights = nodes.map((x) => f.at(x));
  const rise = zeroIfNoise(ar.sub(heights[1], heights[0]), heights[0], ar, 1);
  return { nodes, heights, quotient: ar.div(rise, ar.mul(ar.from(offsets[1] - offsets[0]), h)) };
}
