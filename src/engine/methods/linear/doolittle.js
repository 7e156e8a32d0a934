import { luMethod } from './luMethod.js';

export const doolittle = luMethod('lu-doolittle', ({ pivot, below, beside }, { one, div }) => ({
  upper: [pivot, ...beside],
  lower: [one, ...below.map((entry) => div(entry, pivot))],
}));
