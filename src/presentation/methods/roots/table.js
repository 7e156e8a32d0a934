import { complexOver, isComplex } from '../../../engine/arithmetic/complex.js';
import { recordedValues } from '../../../engine/run/recorded.js';
import { trueErrorColumn } from '../exactValue.js';
import { percentCell } from '../iterative.js';
import { tableOf } from '../tables.js';

/** A row for each start value and estimate. `leaving` holds the values of the step that sets out from it. */
function rowsOf({ startRows }, { steps }) {
  const starts = startRows(steps[0].values).map((row) => ({ ...row, move: null }));
  const estimates = recordedValues('estimate', steps);
  const rows = [...starts, ...estimates];
  return {
    length: rows.length,
    at: (index) => ({
      ...rows[index],
      n: starts.length ? index : index + 1,
      leaving: steps[index - starts.length + 1]?.values ?? {},
    }),
  };
}

export function rootTable(finder, sheet) {
  const { run, ar, t, cell } = sheet;
  const sizeOf = (x) => (isComplex(x) ? complexOver(ar).modulus(x) : ar.abs(x));
  const realOf = (x) => (!isComplex(x) ? x : ar.isZero(x.im) ? x.re : null);
  const rows = rowsOf(finder, run);
  const columns = [
    ['$n$', ({ n }) => String(n)],
    ...finder.columns(sheet).map(([tex, valueOf]) => [`$${tex}$`, (row) => cell(valueOf(row))]),
    ['$\\lvert x_n-x_{n-1}\\rvert$', ({ move }) => cell(move)],
    [t('run.relativeColumn'), ({ move, x }) => percentCell(move, sizeOf(x), sheet)],
    trueErrorColumn(({ x }) => realOf(x), sheet),
  ];
  return tableOf(t('run.iterationTable'), rows, columns, run.status === 'converged' ? rows.length - 1 : null);
}
