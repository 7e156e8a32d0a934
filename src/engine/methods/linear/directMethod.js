import { completed, diverged, morePrecision } from '../../run/outcomes.js';
import { matrix, vector } from '../../run/params.js';
import { checkDirect } from './checkSolution.js';
import { endAsSingular } from './singular.js';

/** Makes a MethodDef of `*solve(system, work)`, which gives the result, or null for a singular matrix. */
export const directMethod = ({ id, validate, solve }) => ({
  id,
  category: 'linear',
  inputKind: 'matrix',
  params: [matrix('A'), vector('b')],
  minPoints: null,
  validate,
  *solve(system, work) {
    const result = yield* solve(system, work);
    if (!result) return yield* endAsSingular(work);
    if (result.x.every(work.ar.isFinite)) return completed(result);
    return diverged({ key: 'linear.overflow', offer: morePrecision(work.ar) });
  },
  check: checkDirect,
});
