import { trueErrorColumn } from '../exactValue.js';
import { tableOf } from '../tables.js';

/** A row for each node, and a last one for the integral. Each column is `[tex, (node, index) => cell]`. */
export function nodeTable(nodes, firstIndex, columns, sheet) {
  const { run, t, cell } = sheet;
  const rows = {
    length: nodes.length + (run.result ? 1 : 0),
    at: (index) => (index < nodes.length ? nodes.at(index) : null),
  };
  const closing = (column) => (column === columns.length - 1 ? cell(run.result.value) : '');
  return tableOf(
    t('integration.nodes'),
    rows,
    [
      ['$i$', (node, index) => (node ? String(index + firstIndex) : '$I$')],
      ...columns.map(([tex, cellOf], column) => [
        `$${tex}$`,
        (node, index) => (node ? cellOf(node, index) : closing(column)),
      ]),
      trueErrorColumn((node) => (node ? null : run.result.value), sheet),
    ],
    run.result && nodes.length,
  );
}
