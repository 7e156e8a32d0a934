import { morePrecision } from './outcomes.js';

/** An estimate larger than this has diverged. */
export const RUNAWAY = '1e12';

/** An estimate within this many tolerances of the truth is never held back. */
export const TRUSTED_TOLERANCES = 1000;

export const relativeError = (move, size, ar) => (ar.isZero(size) ? move : ar.div(move, size));

/** The error that `stop` names. `move` is null for a first estimate, which then has only a residual. */
export function errorUnder(stop, { move, size, residual }, ar) {
  if (stop === 'residual') return residual;
  return stop === 'relative' && move !== null ? relativeError(move, size, ar) : move;
}

/** The tolerance as a distance from an estimate of this size. */
export const toleratedDistance = ({ tol, stop }, size, ar) =>
  stop === 'relative' && !ar.isZero(size) ? ar.mul(tol, size) : tol;

/** How far from the truth an estimate of this size may be, and still end a run. */
export function reachOf(problem, size, ar) {
  const tolerance = ar.max(toleratedDistance(problem, size, ar), ar.mul(ar.epsilon, size));
  return ar.mul(tolerance, ar.from(TRUSTED_TOLERANCES));
}

export function warnIfTooFine(problem, size, { ar, warn }) {
  if (ar.ge(toleratedDistance(problem, size, ar), ar.mul(ar.epsilon, size))) return;
  warn({
    key: 'run.tooFine',
    values: { tol: problem.tol },
    facts: { digits: ar.digits },
    offer: morePrecision(ar),
  });
}
