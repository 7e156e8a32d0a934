import { derivativeOperation } from './derivative.js';
import { expandOperation } from './expand.js';
import { factorOperation } from './factor.js';
import { integralOperation } from './integral.js';
import { limitOperation } from './limit.js';
import { seriesOperation } from './series.js';
import { simplifyOperation } from './simplify.js';
import { solveOperation } from './solve.js';
import { sumOperation } from './sum.js';

/**
 * An operation is `{ solve(problem), verify(problem, answer), fallback?(problem) }`. `solve` gives one of the
 * answers in answers.js, or null when it finds no closed form.
 */
export const operations = {
  derivative: derivativeOperation,
  expand: expandOperation,
  factor: factorOperation,
  integral: integralOperation,
  limit: limitOperation,
  series: seriesOperation,
  simplify: simplifyOperation,
  solve: solveOperation,
  sum: sumOperation,
};
