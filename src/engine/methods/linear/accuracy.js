import { convert } from '../../arithmetic/index.js';
import { exponentOf, placeHeldBy } from '../../run/digits.js';
import { lastPlaceOf, shownNumber } from '../../run/shownNumber.js';
import { normOf } from '../vectors.js';

const roundsAlike = ({ shown, truth }, place, ar) => {
  const rounded = (value) => ar.round(ar.mul(value, ar.from(`1e${place}`)));
  return ar.eq(rounded(ar.from(shown)), rounded(truth));
};

/** The last place, up to `most`, at which each shown number rounds as its true value does. */
function placeAgreed(pairs, most, ar) {
  let place = most;
  while (!pairs.every((pair) => roundsAlike(pair, place, ar))) place--;
  return place;
}

function compare(value, truth, fine, precision) {
  const shown = shownNumber(value, precision);
  const pair = { shown, truth, error: fine.sub(value, truth), decimals: null, digits: Infinity };
  if (shown === shownNumber(truth, precision)) return pair;
  const held = placeHeldBy(pair.error, fine);
  const decimals = placeAgreed([pair], Math.min(held, lastPlaceOf(shown) - 1), fine);
  // The least error can tip a last digit that lies on the edge. That is no loss of accuracy.
  if (held >= lastPlaceOf(shown)) return { ...pair, decimals };
  return { ...pair, decimals, digits: Math.max(0, decimals + exponentOf(value, fine) + 1) };
}

function verdictOn(doubtful, error, fine, { ar, precision }) {
  if (!doubtful.length) return { key: 'linear.check.allDigits' };
  const most = Math.min(placeHeldBy(error, fine), precision.digits, ...doubtful.map((one) => one.decimals));
  const count = placeAgreed(doubtful, most, fine);
  const values = { error: convert(error, fine, ar) };
  return count > 0
    ? { key: 'linear.check.someDecimals', values, facts: { count } }
    : { key: 'linear.check.noDecimals', values, isDoubt: true };
}

/**
 * Holds a run's numbers against their true values in the arithmetic `fine`. Gives the largest `error`, the
 * `decimals` that hold in each (null where all do), the fewest significant `digits` that hold in a doubtful one,
 * and the `verdict` for the closing check.
 */
export function* accuracyOf(numbers, truths, { ar, fine, precision }) {
  const each = [];
  for (const [i, value] of numbers.entries()) {
    each.push(compare(convert(value, ar, fine), truths[i], fine, precision));
    yield;
  }
  const all = (key) => each.map((one) => one[key]);
  const error = normOf(all('error'), fine);
  const doubtful = each.filter((one) => one.decimals !== null);
  return {
    error: convert(error, fine, ar),
    decimals: all('decimals'),
    digits: Math.min(...all('digits')),
    verdict: verdictOn(doubtful, error, fine, { ar, precision }),
  };
}
