import { Decimal } from 'decimal.js';
import { arithmeticOf } from '../arithmetic/index.js';
import { numeralOf, roundedAt, truncatedAt, withDecimals } from './numeral.js';

const FIXED_EXPONENTS = { min: -3, max: 8 };
const NOISY_DIGITS = 2;
const LEAST_GUARD_DIGITS = 4;

const isModerate = ({ e }) => e >= FIXED_EXPONENTS.min && e <= FIXED_EXPONENTS.max;

// The last digits are rounded off first, so that noise in them cannot flip a digit that is shown.
function cut(size, place, { rounding }, ar, isFixed) {
  const scale = isFixed ? Math.max(size.e + 1, 0) : size.e + 1;
  const guard = Math.max(ar.digits - NOISY_DIGITS - scale, place + LEAST_GUARD_DIGITS);
  if (rounding !== 'truncate') return roundedAt(roundedAt(size, guard), place);
  const lastSettled = ar.digits - size.e - (ar.name === 'double' ? 1 : 2);
  return truncatedAt(roundedAt(size, Math.min(guard, Math.max(place, lastSettled))), place);
}

function fixed(size, precision, ar) {
  const placesFor = ({ e }) => Math.min(precision.digits, ar.digits - 1 - e);
  const shown = cut(size, placesFor(size), precision, ar, true);
  return !shown.digits || shown.e > FIXED_EXPONENTS.max ? null : withDecimals(shown, placesFor(shown));
}

function scientific(size, precision, ar) {
  const decimals = Math.min(precision.digits, ar.digits - 1);
  const { digits, e } = cut(size, decimals - size.e, precision, ar, false);
  return `${withDecimals({ digits, e: 0 }, decimals)}e${e}`;
}

/** A finite number of the run's arithmetic as it is shown, in plain characters: "-1.414214", "6.007305e-6". */
export function shownNumber(number, precision) {
  const ar = arithmeticOf(precision.arithmetic);
  const text = ar.toText(number);
  const size = numeralOf(text);
  if (!size.digits) return withDecimals(size, Math.min(precision.digits, ar.digits));
  const settled = size.e === FIXED_EXPONENTS.min - 1 ? roundedAt(size, ar.digits - NOISY_DIGITS) : size;
  const shown = (isModerate(settled) && fixed(size, precision, ar)) || scientific(size, precision, ar);
  return text[0] === '-' ? `-${shown}` : shown;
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
