const NOISE_ULPS = 8;

/** Enough where the size already counts every term, and not just the largest. */
export const TIGHT_ULPS = 4;

/** How far rounding alone may move a value that was made of terms of this size. */
export const noiseOf = (size, ar, ulps = NOISE_ULPS) =>
  ar.mul(ar.abs(size), ar.mul(ar.epsilon, ar.from(ulps)));

/** Whether `value` is within `ulps` rounding errors of terms whose magnitude is `magnitude`. */
export const isNoise = (value, magnitude, ar, ulps = NOISE_ULPS) =>
  ar.isZero(value) ||
  (ar.isFinite(magnitude) && ar.isMagnitudeBelow(value, ar.mul(ar.epsilon, ar.from(ulps)), magnitude));

export const zeroIfNoise = (value, size, ar, ulps) => (isNoise(value, size, ar, ulps) ? ar.zero : value);
