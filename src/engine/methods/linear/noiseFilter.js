import { range } from '../../lists.js';
import { isNoise, TIGHT_ULPS, zeroIfNoise } from '../../run/roundingNoise.js';
import { normOf, sumOf } from '../vectors.js';
import { augmented, swap, unitRow } from './matrices.js';

// A difference that keeps more than this share of its terms is taken as it is.
const DEEP_CANCELLATION = '1e-3';

function factorInPlace(block, { sub, mul, div }) {
  for (let k = 0; k < block.length - 1; k++) {
    for (const row of block.slice(k + 1)) {
      row[k] = div(row[k], block[k][k]);
      for (let j = k + 1; j < block.length; j++) row[j] = sub(row[j], mul(row[k], block[k][j]));
    }
  }
}

// The last pivot of B = LU is wᵀBv, for the w and v that clear its last row and column. Elimination is exact
// for a matrix within ε|L||U| of B, so rounding moves that pivot by up to ε·|w|ᵀ|L||U||v|.
function sizeBehindLastPivot(block, ar) {
  factorInPlace(block, ar);
  const [w, v] = [block.map(() => ar.one), block.map(() => ar.one)];
  const bulkOf = (terms) => sumOf([sumOf(terms, ar), ...terms].map(ar.abs), ar);
  let size = ar.zero;
  for (let k = block.length - 2; k >= 0; k--) {
    const later = range(k + 1, block.length);
    const below = later.map((i) => ar.mul(w[i], block[i][k]));
    const beside = later.map((j) => ar.mul(block[k][j], v[j]));
    w[k] = ar.neg(sumOf(below, ar));
    v[k] = ar.neg(ar.div(sumOf(beside, ar), block[k][k]));
    size = ar.add(size, ar.mul(bulkOf(below), bulkOf(beside)));
  }
  return size;
}

/**
 * Distinguishes a small value from a zero with rounding error, independently of row and column scaling.
 * Each value in a direct method is entry (i, j) of [A | b] after `eliminatedCount` columns are eliminated. It is
 * therefore the last pivot of a submatrix of the input, whose rounding error can be bounded.
 */
export function createNoiseFilter({ A, b }, ar) {
  const { isMagnitudeBelow } = ar;
  const cancellationRatio = ar.from(DEEP_CANCELLATION);
  const inputRows = augmented(A, b);

  function getSubmatrix(eliminatedCount, i, j) {
    const lastRow = i < eliminatedCount ? unitRow(i, A.length + 1, ar) : inputRows[i];
    return [...inputRows.slice(0, eliminatedCount), lastRow].map((row) => [
      ...row.slice(0, eliminatedCount),
      row[j],
    ]);
  }

  /** Returns `value`, or 0 if it is rounding noise. `largestTerm` is the largest term of the sum that produced it. */
  function removeNoise(value, largestTerm, eliminatedCount, i, j) {
    if (!isMagnitudeBelow(value, cancellationRatio, largestTerm)) return value;
    if (isNoise(value, largestTerm, ar, TIGHT_ULPS)) return ar.zero;
    return zeroIfNoise(value, sizeBehindLastPivot(getSubmatrix(eliminatedCount, i, j), ar), ar, TIGHT_ULPS);
  }

  return {
    removeNoise,
    /** `minuend` − Σ`terms`, or 0 if that is rounding noise. */
    subtractTerms: (minuend, terms, eliminatedCount, i, j) =>
      removeNoise(ar.sub(minuend, sumOf(terms, ar)), normOf(terms, ar), eliminatedCount, i, j),
    swapRows: (i, k) => swap(inputRows, i, k),
  };
}
