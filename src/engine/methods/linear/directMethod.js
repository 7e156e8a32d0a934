import { completed } from '../../run/outcomes.js';
import { matrix, vector } from '../../run/params.js';
import { checkDirect } from './checkSolution.js';
import { endAsSingular, endInOverflow } from './endings.js';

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
    if (!result) return yield* endAsSingular(system, work);
    return result.x.every(work.ar.isFinite) ? completed(result) : endInOverflow(work.ar);
  },
  check: checkDirect,
});
