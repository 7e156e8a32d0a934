import { concluded } from '../answers.js';
import { ZERO } from '../core/index.js';
import { nonZeroFactors } from '../domain.js';
import { written } from '../notation.js';
import { hasDifferentTokens } from '../simplify/buildWithSteps.js';
import { remark, step } from '../steps.js';

/** Each solution is a list of `{ unknown, value, shown? }`. */
export const solutionSet = (solutions, steps, more) =>
  concluded(solutions.length ? 'value' : 'no_solution', steps, { solutions, ...more });

export function writtenSystem(equations) {
  const rows = equations.map((sides) => written.equation(...sides));
  return rows.length > 1 ? [written.system(rows)] : rows;
}

/** The step from the typed equations to their canonical sides, if those look different. */
export function openingSteps(typed, equations) {
  const isChanged = typed.flat().some((side, place) => hasDifferentTokens(side, equations.flat()[place]));
  return isChanged ? [step('equations.simplify-sides', writtenSystem(typed), writtenSystem(equations))] : [];
}

/** Says which expressions in other letters were divided by. */
export function assumptionsOf(divisors) {
  const conditions = nonZeroFactors(divisors).map((factor) => written.relation(factor, '\\ne', ZERO));
  return conditions.length ? [remark('equations.assuming', { conditions })] : [];
}
