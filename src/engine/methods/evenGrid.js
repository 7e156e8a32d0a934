import { isNoise } from '../run/roundingNoise.js';

/** Gives `nodeAt(i)`: start + i·h, which lands exactly on `end` at `count`, and on 0 without a speck. */
export function evenGrid({ start, h, count, end }, ar) {
  const { add, mul, from, zero } = ar;
  const nearZero = ar.round(ar.div(ar.neg(start), h));
  const zeroAt = isNoise(add(start, mul(nearZero, h)), start, ar) ? ar.toNumber(nearZero) : null;
  return (i) => (i === count ? end : i === zeroAt ? zero : add(start, mul(from(i), h)));
}
