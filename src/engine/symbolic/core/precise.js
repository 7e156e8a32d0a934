// The value of a constant, with as many digits as its cancellations call for.
import { createDecimalArithmetic } from '../../arithmetic/decimal.js';
import { convert } from '../../arithmetic/index.js';
import { isCall, isNumber, isPower } from './expr.js';
import { valueAt, valueIn } from './numeric.js';

const DIGITS = [64, 256, 2048];
const SPARE_DIGITS = 16;
const MOST_DRIFT = 1e-6;

const arithmetics = {};
const withDigits = (digits) => (arithmetics[digits] ??= createDecimalArithmetic(digits));

const tensOf = (e) => Math.abs(Math.log10(Math.abs(valueAt(e)))) || 0;

function ownReach(e) {
  if (isNumber(e)) return e.key.length;
  if (isPower(e)) return tensOf(e.args[0]) * Math.abs(valueAt(e.args[1]));
  return isCall(e, 'sinh', 'cosh', 'tanh', 'coth', 'sech', 'csch') ? Math.abs(valueAt(e.args[0])) / 2 : 0;
}

/** How many powers of ten lie between 1 and the largest or smallest part. */
const reachOf = (e) => Math.max(ownReach(e), ...e.args.map(reachOf));

/**
 * `{ ar, value }` of a real constant, right to some 40 digits, or null when even the most digits cancel away.
 * A value that changes with the precision, although there are digits to spare, is rounding error around 0.
 */
export function preciseValueOf(e) {
  for (const digits of DIGITS) {
    const [coarse, ar] = [digits, 1.5 * digits].map(withDigits);
    const value = valueIn(ar, e);
    const ratio = ar.toNumber(ar.div(convert(valueIn(coarse, e), coarse, ar), value));
    if (Math.abs(ratio - 1) < MOST_DRIFT) return { ar, value };
    const hasEnoughDigits = 3 * reachOf(e) + SPARE_DIGITS <= digits;
    if (hasEnoughDigits && ar.isFinite(value)) return { ar, value: ar.zero };
    if (hasEnoughDigits || (!ar.isFinite(value) && reachOf(e) > DIGITS.at(-1))) return { ar, value };
  }
  return null;
}
