import { range } from '../../../engine/lists.js';
import { swapFinished } from '../../../engine/methods/linear/luMethod.js';
import { identity, inOrder, swap, transposed } from '../../../engine/methods/linear/matrices.js';
import { entryOf } from './notation.js';

export const isCholesky = ({ method }) => method.id === 'cholesky';
export const upperName = (sheet) => (isCholesky(sheet) ? 'L^{T}' : 'U');

/** The factors after the first `count` steps, with null for what is not known yet, and their entries as operands. */
export function factorsAfter(count, sheet) {
  const { run, problem, ar } = sheet;
  const order = range(0, problem.A.length);
  const L = order.map((i) => order.map((j) => (j > i ? ar.zero : null)));
  const U = transposed(L);
  for (const { kind, values, facts } of run.steps.slice(0, count)) {
    const k = facts?.stage;
    if (kind === 'lower') values.entries.forEach((entry, i) => (L[k + i][k] = entry));
    if (kind === 'upper') values.entries.forEach((entry, j) => (U[k][k + j] = entry));
    if (kind !== 'swap') continue;
    swap(order, facts.row, facts.column);
    swapFinished(L, facts.row, facts.column);
  }
  const unit = { 'lu-doolittle': L, 'lu-crout': U }[run.methodId];
  unit?.forEach((row, i) => (row[i] = ar.one));
  const A = inOrder(problem.A, order);
  return {
    A,
    L,
    U: isCholesky(sheet) ? transposed(L) : U,
    P: order.some((row, i) => row !== i) ? inOrder(identity(order.length, ar), order) : null,
    unit,
    order,
    a: (i, j) => entryOf('a', A, i, j),
    l: (i, j) => entryOf('l', L, i, j),
    u: (i, j) => (isCholesky(sheet) ? entryOf('l', L, j, i) : entryOf('u', U, i, j)),
  };
}

export const finalFactors = (sheet) => factorsAfter(sheet.run.steps.length, sheet);

/** L, U and any P, each as `{ name, rows }`. */
export function namedFactors(sheet) {
  const { L, U, P } = finalFactors(sheet);
  const all = Object.entries({ L, [upperName(sheet)]: U, P });
  return all.filter(([, rows]) => rows).map(([name, rows]) => ({ name, rows }));
}
