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
 * Tells a small number from a zero that rounding has blurred, whatever the scale of the rows and columns.
 * Each number of a direct method is the entry (i, j) of [A | b] once some columns are cleared, and so the last
 * pivot of a block of the typed system, whose rounding error can be bounded.
 */
export function noiseFilter({ A, b }, ar) {
  const { abs, mul, lt } = ar;
  const deep = ar.from(DEEP_CANCELLATION);
  const typed = augmented(A, b);

  function blockBehind(cleared, i, j) {
    const last = i < cleared ? unitRow(i, A.length + 1, ar) : typed[i];
    return [...typed.slice(0, cleared), last].map((row) => [...row.slice(0, cleared), row[j]]);
  }

  /** `value`, or 0 if it is only noise. `term` is the largest of the terms that made it. */
  function clean(value, term, cleared, i, j) {
    if (!lt(abs(value), mul(abs(term), deep))) return value;
    if (isNoise(value, term, ar, TIGHT_ULPS)) return ar.zero;
    return zeroIfNoise(value, sizeBehindLastPivot(blockBehind(cleared, i, j), ar), ar, TIGHT_ULPS);
  }

  return {
    clean,
    /** `first` less the sum of `terms`, cleaned. */
    remainder: (first, terms, cleared, i, j) =>
      clean(ar.sub(first, sumOf(terms, ar)), normOf(terms, ar), cleared, i, j),
    swapRows: (i, k) => swap(typed, i, k),
  };
}
