import { directMethod } from './directMethod.js';
import { columnOf } from './matrices.js';
import { pivotInOrder } from './pivoting.js';
import { rowOperations } from './rowOperations.js';

export const gaussJordan = directMethod({
  id: 'gauss-jordan',
  *solve(system, work) {
    const { rows, pivot, normalize, eliminate } = rowOperations(system, work);
    const n = rows.length;
    for (let k = 0; k < n; k++) {
      if (!pivot(k, pivotInOrder)) return null;
      normalize(k);
      for (let i = 0; i < n; i++) {
        if (i !== k) eliminate(i, k);
        yield;
      }
    }
    const x = columnOf(rows, n);
    work.record('readOff', { x });
    return { x };
  },
});
