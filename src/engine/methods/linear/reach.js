import { toleratedDistance, TRUSTED_TOLERANCES } from '../../run/stopTest.js';

/** How far from the truth an estimate of this size may be, and still end a run. */
export function reachOf(problem, size, ar) {
  const tolerance = ar.max(toleratedDistance(problem, size, ar), ar.mul(ar.epsilon, size));
  return ar.mul(tolerance, ar.from(TRUSTED_TOLERANCES));
}
