// Tables of points for the tests of interpolation and regression.
import * as fc from 'fast-check';

export const SEEDED = { seed: 1795, numRuns: 30 };

export const typed = (points) => points.map((point) => point.map(String));

/** Points of a function at `count` whole numbers from `first` on. */
export const pointsOn = (f, count, first = 0) =>
  Array.from({ length: count }, (_, i) => [first + i, f(first + i)]);

export const heightOf = (coefficients, x) => coefficients.reduce((sum, a, k) => sum + a * x ** k, 0);

const tenths = fc.integer({ min: -50, max: 50 }).map((count) => count / 10);

/** Points with distinct x, in no order. */
export const somePoints = (minLength) =>
  fc.uniqueArray(fc.tuple(tenths, tenths), { minLength, maxLength: 7, selector: ([x]) => x });
