import { convert } from '../../arithmetic/index.js';
import { lastPlaceOf, shownNumber } from '../../run/shownNumber.js';
import { normOf } from './matrices.js';

const exponentOf = (value, ar) => Math.floor(ar.toNumber(ar.log10(ar.abs(value))));

/** The last decimal place at which an error is under half a unit. It is negative left of the point. */
const placeHeldBy = (error, ar) => -exponentOf(ar.mul(ar.two, error), ar) - 1;

function compare(value, truth, fine, precision) {
  const shown = shownNumber(value, precision);
  const error = fine.sub(value, truth);
  const isRight = shown === shownNumber(truth, precision);
  const decimals = isRight ? Infinity : placeHeldBy(error, fine);
  if (decimals >= lastPlaceOf(shown)) return { error, isRight, decimals: null, digits: Infinity };
  return { error, isRight, decimals, digits: Math.max(0, decimals + exponentOf(value, fine) + 1) };
}

/**
 * Holds a run's numbers against their true values in the arithmetic `fine`. Gives the largest `error`, the
 * `decimals` that hold in each (null where all do), the fewest significant `digits` that hold in a doubtful one,
 * and the `verdict` for the closing check.
 */
export function accuracyOf(numbers, truths, { ar, fine, precision }) {
  const each = numbers.map((value, i) => compare(convert(value, ar, fine), truths[i], fine, precision));
  const all = (key) => each.map((one) => one[key]);
  const largest = normOf(all('error'), fine);
  const error = convert(largest, fine, ar);
  const count = Math.min(placeHeldBy(largest, fine), precision.digits);
  const verdict = all('isRight').every(Boolean)
    ? { key: 'linear.check.allDigits' }
    : {
        key: count > 0 ? 'linear.check.someDecimals' : 'linear.check.noDecimals',
        values: { error },
        facts: { count },
        isDoubt: count <= 0,
      };
  return { error, decimals: all('decimals'), digits: Math.min(...all('digits')), verdict };
}
