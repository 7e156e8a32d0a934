import { approachOf } from '../../asymptotics/index.js';
import { isPositiveSymbol, letterSamples, lettersOf } from '../../core/index.js';
import { verifyLimit } from '../../limits/check.js';
import { findLimit } from '../../limits/index.js';

/** The side from which each bound is approached. */
export const SIDES = ['right', 'left'];

/** The limit of `e` at one of the bounds, once numbers have borne it out. */
export function limitAtEnd(e, x, bounds, index) {
  const found = findLimit(e, x, bounds[index], SIDES[index]);
  const positives = lettersOf(x, e, bounds[index]).filter(isPositiveSymbol);
  const fits = (at) => positives.every(({ name }) => at[name] > 0);
  const samples = letterSamples(x, [e, bounds[index]], fits);
  const approach = approachOf(x, bounds[index], SIDES[index]);
  return !found?.value || verifyLimit(e, approach, found.value, samples) ? found : null;
}
