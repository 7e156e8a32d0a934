import { completed } from '../../run/outcomes.js';
import { differentiator } from './differentiator.js';
import { OFFSETS, quotientOf } from './quotient.js';

const twoPoint = (id) =>
  differentiator({
    id,
    *solve(problem, { ar, record }) {
      const { nodes, heights, quotient } = quotientOf(problem, OFFSETS[id], ar);
      nodes.forEach((x, index) => record('node', { x, fx: heights[index] }, { offset: OFFSETS[id][index] }));
      record('quotient', { nodes, heights, quotient });
      yield;
      return completed({ value: quotient });
    },
  });

export const forwardDifference = twoPoint('forward-difference');
export const backwardDifference = twoPoint('backward-difference');
export const centralDifference = twoPoint('central-difference');
