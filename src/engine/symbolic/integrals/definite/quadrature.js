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

/** `{ value, bulk }` between two doubles, where bulk is about ∫|f|; nothing when it does not settle. */
export function estimate(integrand, x, [a, b]) {
  const f = createFunction(treeOf(integrand), { ar: double, variables: [x.name] });
  const isEnough = ({ doubt, bulk }) => doubt <= AIM * bulk;
  const settled = (task) => [finish(task)].find(({ doubt, bulk }) => doubt <= TOLERANCE * bulk);
  // f is known to be real, so NaN is only ∞/∞ far out in a tail. More digits are slow, and come second.
  const heightAt = (point) => f.at(point) || 0;
  return (
    settled(integrateAdaptively(heightAt, { a, b }, double, { isEnough, mostSplits: MOST_SPLITS.plain })) ??
    settled(refinedIntegral({ f, a, b }, double, { isEnough, mostSplits: MOST_SPLITS.careful }))
  );
}

/** A double that has not suffered from cancellation, as 9496 − 3493e would. */
export const preciseValue = (e) => arithmeticOf('hp64').toNumber(valueIn(arithmeticOf('hp64'), e));

export const bearsOut = (found, value, tolerance = TOLERANCE) =>
  Boolean(found) && Math.abs(found.value - value) <= tolerance * found.bulk + 1e-60;
