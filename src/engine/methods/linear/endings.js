import { diverged, failed, morePrecision } from '../../run/outcomes.js';
import { finerSystem } from './finerSystem.js';
import { solveSystem } from './solveSystem.js';

export const SINGULAR = { key: 'linear.singular', hint: { key: 'linear.noSingleSolution' } };

/** The end of a run whose matrix is singular. More digits are offered only where they would help. */
export function* endAsSingular(system, work, details) {
  const { fine, ...finer } = finerSystem(system, work);
  if (!(yield* solveSystem(finer, fine))) return failed(SINGULAR, details);
  const hint = { key: 'linear.singularByRounding', facts: { digits: work.ar.digits } };
  return failed({ ...SINGULAR, hint, offer: morePrecision(work.ar) }, details);
}

export const endInOverflow = (ar, details) =>
  diverged({ key: 'linear.overflow', offer: morePrecision(ar) }, details);
