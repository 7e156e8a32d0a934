import { isComplex } from '../../arithmetic/complex.js';
import { convert } from '../../arithmetic/index.js';
import { noiseOf } from '../../run/roundingNoise.js';
import { toleratedDistance, TRUSTED_TOLERANCES } from '../../run/stopTest.js';
import { CLEAR_SHRINKING, computeNewtonStep, finerSite, hasRootWithin, showsRootFinely } from './rootSite.js';

const NOISY_SHARE = '0.01';

/** The tolerance as a distance that the arithmetic can resolve, and the reach within which a root is trusted. */
export function distancesAt({ x, size, ar }, problem) {
  const tolerance = ar.max(toleratedDistance(problem, size(x), ar), noiseOf(size(x), ar));
  return { tolerance, reach: ar.mul(tolerance, ar.from(TRUSTED_TOLERANCES)) };
}

// The common case, which costs one evaluation of f′: both the residual and the next step have dropped sharply.
function* isConvergingFast(site, { fx, move }, previousResidual, tolerance) {
  const { ar, size: getMagnitude } = site;
  const residual = isComplex(site.x) ? fx : (fx.re ?? fx);
  if (move === null || previousResidual === null) return false;
  const isMuchSmaller = (value, reference) => ar.le(ar.mul(value, ar.from(CLEAR_SHRINKING)), reference);
  return (
    isMuchSmaller(getMagnitude(residual), previousResidual) &&
    isMuchSmaller(getMagnitude(yield* computeNewtonStep(site, site.x, residual)), ar.min(move, tolerance))
  );
}

/**
 * A small error alone is no answer. Says why an estimate that passed the stop test is held back: its steps are
 * "growing", or it is "far" from any root. Gives null when it stands.
 */
export function* stallAt(site, problem, { values, previousResidual, nextMove, bracketWidth }) {
  const { tolerance, reach } = distancesAt(site, problem);
  if (yield* isConvergingFast(site, values, previousResidual, tolerance)) return null;
  const next = values.move === null ? null : nextMove();
  const isGrowing = next !== null && site.ar.gt(next, values.move);
  const within = isGrowing ? tolerance : reach;
  if (bracketWidth && site.ar.le(bracketWidth, within)) return null;
  if (yield* hasRootWithin(site, within, tolerance)) return null;
  if (yield* showsRootFinely(site, within, tolerance)) return null;
  return isGrowing ? 'growing' : 'far';
}

/** Whether a root is so near that the value of f is rounding noise, which no further step can improve on. */
export function* isResolved(site, problem) {
  const { ar } = site;
  const [height, truth] = [site, finerSite(site)].map((at) => convert(at.size(at.f.at(at.x)), at.ar, ar));
  const { tolerance, reach } = distancesAt(site, problem);
  const isNoise = ar.gt(ar.abs(ar.sub(height, truth)), ar.mul(height, ar.from(NOISY_SHARE)));
  return isNoise && (yield* showsRootFinely(site, reach, tolerance));
}
