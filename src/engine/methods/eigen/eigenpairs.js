// A pair is `{ eigenvalue, eigenvector }`, whose vector has 1 as its first entry of largest size.
import { solveSystem } from '../linear/solveSystem.js';
import { distanceOf, normOf, placeOfLargest } from '../vectors.js';

const MOST_ROUNDS = 12;

export const scaledAt = (place, x, ar) => x.map((entry) => ar.div(entry, x[place]));
export const scaledToOne = (x, ar) => scaledAt(placeOfLargest(x, ar), x, ar);

/** How far apart two pairs are: `valueMove`, `vectorMove` (up to sign), and the larger of them as `error`. */
export function gapBetween(one, other, ar) {
  const valueMove = ar.abs(ar.sub(one.eigenvalue, other.eigenvalue));
  const vectorMove = ar.min(
    distanceOf(one.eigenvector, other.eigenvector, ar),
    distanceOf(one.eigenvector, other.eigenvector.map(ar.neg), ar),
  );
  return { valueMove, vectorMove, error: ar.max(valueMove, vectorMove) };
}

// The shift stays a little off the eigenvalue, where the system would be singular.
function* inverseStep(A, { eigenvalue, eigenvector }, ar) {
  const size = ar.isZero(eigenvalue) ? normOf(A.flat(), ar) : eigenvalue;
  const shift = ar.add(eigenvalue, ar.mul(size, ar.cbrt(ar.epsilon)));
  const shifted = A.map((row, i) => row.map((entry, j) => (i === j ? ar.sub(entry, shift) : entry)));
  const y = yield* solveSystem({ A: shifted, b: eigenvector }, ar);
  if (!y?.every(ar.isFinite)) return null;
  const place = placeOfLargest(y, ar);
  return {
    eigenvalue: ar.add(shift, ar.div(eigenvector[place], y[place])),
    eigenvector: scaledAt(place, y, ar),
  };
}

/** The true pair beside an estimate, by inverse iteration. It `isSharp` if that settled, as it may not. */
export function* nearestPair(A, estimate, ar) {
  const settled = ar.sqrt(ar.epsilon);
  let pair = estimate;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const next = yield* inverseStep(A, pair, ar);
    if (!next) break;
    const { valueMove, vectorMove } = gapBetween(next, pair, ar);
    pair = next;
    if (ar.le(vectorMove, settled) && ar.le(valueMove, ar.mul(settled, ar.abs(pair.eigenvalue))))
      return { ...pair, isSharp: true };
  }
  return { ...pair, isSharp: false };
}
