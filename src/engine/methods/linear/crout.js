import { luMethod } from './luMethod.js';

export const crout = luMethod('lu-crout', ({ pivot, below, beside }, { one, div }) => ({
  lower: [pivot, ...below],
  upper: [one, ...beside.map((entry) => div(entry, pivot))],
}));
