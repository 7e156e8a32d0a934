import { augmented, columnOf, swap } from './matrices.js';
import { createNoiseFilter } from './noiseFilter.js';

/** The augmented matrix and the three operations on its rows. A step keeps only the row that it changed. */
export function rowOperations(system, { ar, record }) {
  const { sub, mul, div, isZero } = ar;
  const rows = augmented(system.A, system.b);
  const filter = createNoiseFilter(system, ar);
  const { removeNoise } = filter;

  /** Brings the row that `choose` picks to place k. False when the column has no pivot. */
  function pivot(k, choose) {
    const row = choose(columnOf(rows, k), k, ar);
    if (isZero(rows[row][k])) {
      record('noPivot', {}, { column: k });
      return false;
    }
    swap(rows, row, k);
    filter.swapRows(row, k);
    if (k < rows.length - 1) record('pivot', { pivot: rows[k][k] }, { row, column: k });
    return true;
  }

  function normalize(k) {
    const divisor = rows[k][k];
    if (ar.eq(divisor, ar.one)) return;
    rows[k] = rows[k].map((entry) => div(entry, divisor));
    record('normalize', { divisor, entries: rows[k] }, { row: k, column: k });
  }

  function eliminate(i, k) {
    if (isZero(rows[i][k])) return;
    const pivotRow = rows[k];
    const entries = rows[i].slice();
    const multiplier = div(entries[k], pivotRow[k]);
    entries[k] = ar.zero;
    for (let j = k + 1; j < entries.length; j++) {
      const taken = mul(multiplier, pivotRow[j]);
      entries[j] = removeNoise(sub(entries[j], taken), taken, k + 1, i, j);
    }
    rows[i] = entries;
    record('eliminate', { multiplier, entries }, { row: i, column: k });
  }

  return { rows, filter, pivot, normalize, eliminate };
}
