// Definite integrals by numbers: to check an exact value, and to offer Romberg's method when there is none.
import { double } from '../../../arithmetic/double.js';
import { arithmeticOf } from '../../../arithmetic/index.js';
import { integrateAdaptively, refinedIntegral } from '../../../methods/integration/refinedIntegral.js';
import { createFunction } from '../../../run/createFunction.js';
import { finish } from '../../../run/tasks.js';
import { treeOf, valueIn } from '../../core/index.js';

const AIM = 1e-11;
const TOLERANCE = 1e-7;
const MOST_SPLITS = { plain: 1500, careful: 20 };

/** `{ value, l1Norm }` between two doubles, where l1Norm is about ∫|f|; nothing when it does not settle. */
export function estimate(integrand, x, [a, b]) {
  const f = createFunction(treeOf(integrand), { ar: double, variables: [x.name] });
  const hasConverged = ({ errorEstimate, l1Norm }) => errorEstimate <= AIM * l1Norm;
  const settled = (task) =>
    [finish(task)].find(({ errorEstimate, l1Norm }) => errorEstimate <= TOLERANCE * l1Norm);
  // f is known to be real, so NaN is only ∞/∞ far out in a tail. More digits are slow, and come second.
  const heightAt = (point) => f.at(point) || 0;
  return (
    settled(
      integrateAdaptively(heightAt, { a, b }, double, { hasConverged, maxBisections: MOST_SPLITS.plain }),
    ) ?? settled(refinedIntegral({ f, a, b }, double, { hasConverged, maxBisections: MOST_SPLITS.careful }))
  );
}

/** A double that has not suffered from cancellation, as 9496 − 3493e would. */
export const preciseValue = (e) => arithmeticOf('hp64').toNumber(valueIn(arithmeticOf('hp64'), e));

export const bearsOut = (found, value, tolerance = TOLERANCE) =>
  Boolean(found) && Math.abs(found.value - value) <= tolerance * found.l1Norm + 1e-60;
