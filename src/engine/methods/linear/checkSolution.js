import { failed, morePrecision } from '../../run/outcomes.js';
import { reachOf } from '../../run/stopTest.js';
import { normOf } from '../vectors.js';
import { accuracyOf } from './accuracy.js';
import { endInOverflow, SINGULAR } from './endings.js';
import { finerSystem } from './finerSystem.js';
import { residualOf } from './matrices.js';
import { solveSystem } from './solveSystem.js';

const doubtAbout = (digits, ar) => ({
  key: digits > 0 ? 'linear.fewDigitsHold' : 'linear.noDigitHolds',
  facts: { count: digits },
  offer: morePrecision(ar),
});

/** Solves the system again with more digits. `isRounding(error)` says whether rounding is to blame for an error. */
function* checkSolution(system, { result: { x }, precision, finalError }, work, isRounding) {
  const { ar } = work;
  const { fine, ...finer } = finerSystem(system, work);
  const truth = yield* solveSystem(finer, fine);
  // Rounding can hide a zero pivot behind columns that are themselves nearly dependent.
  if (!truth) return failed(SINGULAR, { result: null });
  if (!truth.every(fine.isFinite)) return endInOverflow(ar, { result: null });
  const { error, decimals, digits, verdict } = yield* accuracyOf(x, truth, { ar, fine, precision });
  const isSpoiled = Number.isFinite(digits) && isRounding(error);
  if (isSpoiled) work.warn(doubtAbout(digits, ar));
  const residual = normOf(residualOf(system, x, ar), ar);
  return {
    check: [{ key: 'linear.check.residual', values: { residual }, isDoubt: isSpoiled }, verdict],
    finalError: finalError ?? residual,
    facts: { decimals },
  };
}

export const checkDirect = (system, run, work) => checkSolution(system, run, work, () => true);

export function checkIterative(problem, run, work) {
  const reach = reachOf(problem, normOf(run.result.x, work.ar), work.ar);
  return checkSolution(problem, run, work, (error) => run.status === 'converged' && work.ar.gt(error, reach));
}
