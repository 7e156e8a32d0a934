import { failed, morePrecision } from '../../run/outcomes.js';
import { solveSystem } from './solveSystem.js';

export const SINGULAR = { key: 'linear.singular', hint: { key: 'linear.noSingleSolution' } };

/** The end of a run whose matrix is singular. More digits are offered only where they would help. */
export function* endAsSingular(work, details) {
  const { ar, problem } = work.finer();
  if (!(yield* solveSystem(problem, ar))) return failed(SINGULAR, details);
  const hint = { key: 'linear.singularByRounding', facts: { digits: work.ar.digits } };
  return failed({ ...SINGULAR, hint, offer: morePrecision(work.ar) }, details);
}
