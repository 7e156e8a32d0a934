// Gaussian elimination on rows `[…coefficients, right side]`.
import { concluded } from '../answers.js';
import { ZERO, add, has, isConstant, isSum, mul, neg, signOf, sub, substitute } from '../core/index.js';
import { written } from '../notation.js';
import { EXPRESSIONS, coefficientsOf } from '../polynomials/index.js';
import { simplify } from '../simplify/index.js';
import { remark, step, stepThrough } from '../steps.js';
import { assumptionsOf, solutionSet, writtenSystem } from './solutionSet.js';

const { isZero, quotient } = EXPRESSIONS;

/** The row of e = 0, or null when `e` is not linear in the unknowns. */
export function rowOf(e, unknowns) {
  const lists = unknowns.map((x) => coefficientsOf(e, x));
  const isLinear = lists.every((p) => p?.length <= 2 && !unknowns.some((x) => has(p[1] ?? ZERO, x)));
  return isLinear
    ? [...lists.map((p) => p[1] ?? ZERO), neg(unknowns.reduce((rest, x) => substitute(rest, x, 0), e))]
    : null;
}

const writtenSide = (row, values) =>
  written.sum(
    ...values.map((value, column) =>
      isSum(row[column]) ? written.product(row[column], value) : mul(row[column], value),
    ),
  );

// A pivot of ±1 brings no fractions, and a number brings no assumption.
const awkwardness = (e) => (isZero(e) ? 3 : ['1', '-1'].includes(e.key) ? 0 : 2 - isConstant(e));

function eliminate(rows, unknowns) {
  const show = () => writtenSystem(rows.map((row) => [writtenSide(row, unknowns), row[unknowns.length]]));
  const [steps, pivots] = [[], []];
  unknowns.forEach((x, column) => {
    const [done, rest] = [rows.slice(0, pivots.length), rows.slice(pivots.length)];
    const [pivot] = [...rest].sort((a, b) => awkwardness(a[column]) - awkwardness(b[column]));
    if (!pivot || isZero(pivot[column])) return;
    const others = rest.filter((row) => row !== pivot);
    const reduced = (row) =>
      row.map((entry, place) =>
        EXPRESSIONS.add(entry, neg(mul(quotient(row[column], pivot[column]), pivot[place]))),
      );
    rows = [...done, pivot, ...others.map(reduced)];
    pivots.push(column);
    const using = written.equation(writtenSide(pivot, unknowns), pivot[unknowns.length]);
    if (others.some((row) => !isZero(row[column])))
      steps.push(step('equations.eliminate', null, show(), { x, using }));
  });
  return { echelon: rows, pivots, steps };
}

export function solveLinearSystem(rows, unknowns, opening) {
  const { echelon, pivots, steps } = eliminate(rows, unknowns);
  steps.unshift(...opening);
  const remarks = assumptionsOf(pivots.map((column, place) => echelon[place][column]));
  const clash = echelon
    .slice(pivots.length)
    .map((row) => row[unknowns.length])
    .find((value) => !isZero(value));
  if (clash) {
    steps.push(step('equations.inconsistent', null, written.relation(0, '\\ne', clash)));
    return signOf(clash) ? solutionSet([], steps, { remarks }) : null;
  }
  const values = [...unknowns];
  for (let place = pivots.length - 1; place >= 0; place--) {
    const [row, column] = [echelon[place], pivots[place]];
    const solvedWith = (known) =>
      quotient(
        sub(
          row[unknowns.length],
          add(...known.map((value, other) => (other > column ? mul(row[other], value) : ZERO))),
        ),
        row[column],
      );
    values[column] = simplify(solvedWith(values));
    const name = place === pivots.length - 1 ? 'last-unknown' : 'back-substitute';
    steps.push(
      stepThrough(`equations.${name}`, [unknowns[column], solvedWith(unknowns), values[column]], {
        x: unknowns[column],
      }),
    );
  }
  const solutions = [pivots.map((column) => ({ unknown: unknowns[column], value: values[column] }))];
  const free = unknowns.filter((_, column) => !pivots.includes(column));
  if (!free.length) return solutionSet(solutions, steps, { remarks });
  if (!pivots.length) steps.push(step('equations.identity', null, written.equation(0, 0)));
  return concluded('infinitely_many', steps, {
    solutions: pivots.length ? solutions : [],
    remarks: [remark('equations.free', { free }), ...remarks],
  });
}
