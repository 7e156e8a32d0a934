import { range } from '../../lists.js';
import { netOf, placeOfLargest, sumOf } from '../vectors.js';
import { inOrder } from './matrices.js';

const sumOfOthers = (row, i, ar) => sumOf(row.filter((_, j) => j !== i).map(ar.abs), ar);
const dominates = (row, i, ar) => ar.sign(netOf([ar.abs(row[i]), ar.neg(sumOfOthers(row, i, ar))], ar)) > 0;

// Only its largest entry can dominate a row, so there is one order to try.
function dominantOrder(A, ar) {
  const places = A.map((row) => placeOfLargest(row, ar));
  const order = A.map((_, i) => places.indexOf(i));
  return order.every((row, i) => row >= 0 && dominates(A[row], i, ar)) ? order : null;
}

// Each place with a zero takes another row, whose own place is then filled likewise. A regular matrix allows it.
function orderWithoutZeros(A, ar) {
  const order = A.map((row, i) => (ar.isZero(row[i]) ? null : i));
  function fill(place, tried) {
    const isTaken = (row) => order.includes(row);
    const bySize = (one, other) => ar.sign(ar.sub(ar.abs(A[other][place]), ar.abs(A[one][place])));
    const rows = range(0, A.length).filter((row) => !ar.isZero(A[row][place]));
    for (const row of rows.sort((one, other) => isTaken(one) - isTaken(other) || bySize(one, other))) {
      if (tried.has(row)) continue;
      tried.add(row);
      if (isTaken(row) && !fill(order.indexOf(row), tried)) continue;
      order[place] = row;
      return true;
    }
    return false;
  }
  for (const place of range(0, A.length)) if (order[place] === null) fill(place, new Set());
  return order;
}

const offerOf = (order, { A, b }) => ({
  key: 'linear.useOrder',
  facts: { order: order.map((row) => row + 1).join(', ') },
  inputs: { A: inOrder(A, order), b: b && inOrder(b, order) },
});

/** Clears the diagonal of zeros and tests it for strict dominance. Gives the order in which the rows are used. */
export function arrangeRows(A, { ar, inputs, record, warn }) {
  const best = dominantOrder(A, ar);
  const hasZero = A.some((row, i) => ar.isZero(row[i]));
  const order = hasZero ? (best ?? orderWithoutZeros(A, ar)) : range(0, A.length);
  if (hasZero) record('reorder', {});

  const rows = inOrder(A, order);
  const holds = rows.map((row, i) => dominates(row, i, ar));
  record('dominance', { sums: rows.map((row, i) => sumOfOthers(row, i, ar)) }, { holds });
  if (holds.includes(false)) {
    warn({
      key: 'linear.notDominant',
      hint: { key: best ? 'linear.otherOrder' : 'linear.noOrder' },
      offer: best && offerOf(best, inputs),
    });
  }
  return order;
}
