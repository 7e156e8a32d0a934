import { div } from '../../../engine/expression/tree.js';
import { range } from '../../../engine/lists.js';
import { augmented } from '../../../engine/methods/linear/matrices.js';
import { componentOf, indexed, lessProducts } from './notation.js';
import { foundBy } from './system.js';

const UNKNOWNS = { forward: 'y', back: 'x' };

/**
 * The step that finds one unknown of a triangular system, going "forward" or "back". `systemOf(sheet)` gives
 * that system: its `rows` and `right` side, and the operands `entry(i, j)` and `constant(i)`.
 */
export const substitutionStep = (direction, systemOf) => ({
  titleInLines: true,
  title: ({ values, facts }, { tex }) => `$${indexed(UNKNOWNS[direction], facts.row)}=${tex(values.value)}$`,
  lines({ values, facts: { row: i } }, sheet) {
    const { run, ar, worked } = sheet;
    const { rows, entry, constant } = systemOf(sheet);
    const found = foundBy(direction, run);
    const known = direction === 'forward' ? range(0, i) : range(i + 1, rows.length);
    const pairs = known.map((j) => [entry(i, j), componentOf(UNKNOWNS[direction], found, j)]);
    const rest = lessProducts(constant(i), pairs, ar);
    const tree = ar.eq(rows[i][i], ar.one) ? rest : div(rest, entry(i, i));
    return [worked(indexed(UNKNOWNS[direction], i), tree, values.value, { isAnswer: true })];
  },
  sentence({ facts: { row } }, { problem, t }) {
    const isFirst = row === (direction === 'forward' ? 0 : problem.A.length - 1);
    const unknown = indexed(UNKNOWNS[direction], row);
    return t(`linear.step.${direction}.${isFirst ? 'first' : 'next'}`, { row: row + 1, unknown });
  },
  matrix({ facts: { row } }, sheet) {
    const { rows, right } = systemOf(sheet);
    return { rows: augmented(rows, right), divider: rows.length, markedRows: [row], boxed: [row, row] };
  },
});
