// Which digits of a number can be trusted.
import { Decimal } from 'decimal.js';

/** The power of ten of a number's first digit. */
export const exponentOf = (number, ar) => (ar.isZero(number) ? -Infinity : new Decimal(number).e);

/** The last decimal place at which an error is under half a unit. It is negative left of the point. */
export const placeHeldBy = (error, ar) => -exponentOf(ar.mul(ar.two, error), ar) - 1;

export function roundToDecimals(value, decimalCount, ar) {
  const unit = ar.from(`1e${-decimalCount}`);
  return ar.mul(ar.round(ar.div(value, unit)), unit);
}

/** An estimate without the digits that its `doubt` leaves open. */
export function knownPart(number, doubt, ar) {
  if (ar.isZero(doubt) || !ar.isFinite(doubt)) return number;
  const unit = `1e${exponentOf(doubt, ar) + 1}`;
  return ar.from(new Decimal(number).toNearest(unit).toString());
}
