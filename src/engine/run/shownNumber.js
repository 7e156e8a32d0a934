import { Decimal } from 'decimal.js';
import { arithmeticOf } from '../arithmetic/index.js';

const FIXED_EXPONENTS = { min: -3, max: 8 };
const NOISY_DIGITS = 2;
const LEAST_GUARD_DIGITS = 4;

const isModerate = ({ e }) => e >= FIXED_EXPONENTS.min && e <= FIXED_EXPONENTS.max;

/** Rounds at a decimal place, which may lie left of the point or beyond the first digit. */
function atPlace(value, place, mode = Decimal.ROUND_HALF_UP) {
  const significant = place + value.e + 1;
  return significant > 0 ? value.toSignificantDigits(significant, mode) : value.toDecimalPlaces(place, mode);
}

// The last digits are rounded off first, so that noise in them cannot flip a digit that is shown.
function cut(value, place, { rounding }, ar, isFixed) {
  const scale = isFixed ? Math.max(value.e + 1, 0) : value.e + 1;
  const guard = Math.max(ar.digits - NOISY_DIGITS - scale, place + LEAST_GUARD_DIGITS);
  if (rounding !== 'truncate') return atPlace(atPlace(value, guard), place);
  const lastSettled = ar.digits - value.e - (ar.name === 'double' ? 1 : 2);
  return atPlace(atPlace(value, Math.min(guard, Math.max(place, lastSettled))), place, Decimal.ROUND_DOWN);
}

function fixed(value, precision, ar) {
  const placesFor = ({ e }) => Math.min(precision.digits, ar.digits - 1 - e);
  const shown = cut(value, placesFor(value), precision, ar, true);
  return shown.isZero() || shown.e > FIXED_EXPONENTS.max ? null : shown.toFixed(placesFor(shown));
}

function scientific(value, precision, ar) {
  const decimals = Math.min(precision.digits, ar.digits - 1);
  return cut(value, decimals - value.e, precision, ar, false)
    .toExponential(decimals)
    .replace('+', '');
}

/** A finite number of the run's arithmetic as it is shown, in plain characters: "-1.414214", "6.007305e-6". */
export function shownNumber(number, precision) {
  const ar = arithmeticOf(precision.arithmetic);
  const value = new Decimal(ar.toText(number));
  if (value.isZero()) return value.abs().toFixed(Math.min(precision.digits, ar.digits));
  const settled =
    value.e === FIXED_EXPONENTS.min - 1 ? value.toDecimalPlaces(ar.digits - NOISY_DIGITS) : value;
  return (isModerate(settled) && fixed(value, precision, ar)) || scientific(value, precision, ar);
}

/** The decimal place of a shown number's last digit: 6 for "1.414214", 8 for "1.25e-6". */
export function lastPlaceOf(shown) {
  const [mantissa, exponent = 0] = shown.split('e');
  return (mantissa.split('.')[1]?.length ?? 0) - Number(exponent);
}

/** An estimate to two significant digits, as a decimal string: more would claim what is not known. */
export function roughly(number, ar) {
  const value = new Decimal(ar.toText(number)).toSignificantDigits(2);
  return isModerate(value) ? value.toFixed() : value.toExponential();
}

/** A bound to two significant digits that still holds as it is shown. */
export function roundedUp(number, ar) {
  const settled = new Decimal(ar.toText(number)).toSignificantDigits(ar.digits - NOISY_DIGITS);
  return ar.from(settled.toSignificantDigits(2, Decimal.ROUND_UP).toString());
}
