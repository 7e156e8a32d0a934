import { listOf } from '../../lists.js';
import { completed } from '../../run/outcomes.js';
import { integer } from '../../run/params.js';
import { extrapolatedRow } from '../extrapolation.js';
import { differentiator } from './differentiator.js';
import { OFFSETS, quotientOf } from './quotient.js';

const halvings = ({ h, levels }, ar) => listOf(levels, (level) => ar.div(h, ar.from(2 ** level)));

export const richardson = differentiator({
  id: 'richardson',
  further: [integer('levels', { min: 2, max: 10, default: '3' })],
  stepSizes: halvings,
  *solve(problem, { ar, record }) {
    let row = [];
    for (const h of halvings(problem, ar)) {
      const { nodes, heights, quotient } = quotientOf({ ...problem, h }, OFFSETS.richardson, ar);
      row = extrapolatedRow(quotient, row, ar);
      record('estimate', { h, nodes, heights, row });
      yield;
    }
    return completed({ value: row.at(-1) });
  },
});
