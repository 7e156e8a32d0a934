const NOISE_ULPS = 8;

/** How far rounding alone may move a value that was made of terms of this size. */
export const noiseOf = (size, ar, ulps = NOISE_ULPS) =>
  ar.mul(ar.abs(size), ar.mul(ar.epsilon, ar.from(ulps)));

/** The value, or 0 where it is only what rounding left of terms of this size. */
export const zeroIfNoise = (value, size, ar, ulps) =>
  ar.lt(ar.abs(value), noiseOf(size, ar, ulps)) ? ar.zero : value;
