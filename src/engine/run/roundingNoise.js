const NOISE_ULPS = 8;

/** Enough where the size already counts every term, and not just the largest. */
export const TIGHT_ULPS = 4;

/** How far rounding alone may move a value that was made of terms of this size. */
export const noiseOf = (size, ar, ulps = NOISE_ULPS) =>
  ar.mul(ar.abs(size), ar.mul(ar.epsilon, ar.from(ulps)));

/** Whether a value is no more than what rounding leaves of terms of this size. */
export const isNoise = (value, size, ar, ulps) =>
  ar.isZero(value) || (ar.isFinite(size) && ar.lt(ar.abs(value), noiseOf(size, ar, ulps)));

export const zeroIfNoise = (value, size, ar, ulps) => (isNoise(value, size, ar, ulps) ? ar.zero : value);
