import { add, call, div, mul, number, sub } from '../../../engine/expression/tree.js';
import { range } from '../../../engine/lists.js';
import { augmented, inOrder, residualOf } from '../../../engine/methods/linear/matrices.js';
import { differenceOf, placeOfLargest } from '../../../engine/methods/vectors.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { againstTolerance, withVerdict } from '../iterative.js';
import { added } from '../trees.js';
import { wordedStep } from '../wordedStep.js';
import { entryOf, iterateName, iterateOf, normTex, numbersLine, rowTree, tupleTex } from './notation.js';

// A larger system's formulas are written in the first iteration only, and then just their numbers.
const LARGEST_RESTATED = 3;

const arranged = ({ problem: { A, b }, run: { facts } }) => ({
  A: inOrder(A, facts.order),
  b: inOrder(b, facts.order),
});
const othersThan = (i, { length }) => range(0, length).filter((j) => j !== i);

/** The iteration that a step holds: 0 or less for the steps that prepare the first. */
export const iterationAt = (index, { steps, iterations }) => index + 1 - (steps.length - iterations);

/** The tree of bᵢ less the terms of row i in `columns`, whose unknowns are `unknownAt(j)`. */
function rowRemainder(i, columns, unknownAt, sheet) {
  const { A, b } = arranged(sheet);
  const terms = columns.map((j) => [sheet.ar.neg(A[i][j]), unknownAt(j)]);
  return rowTree(b[i], terms, sheet);
}

/** The tree that gives component i of `x`, at the iteration named `k`, from the estimate named `before`. */
function componentTree(i, { x, k, previous, before }, sheet) {
  const { method, problem, ar, brief } = sheet;
  const unknownAt = (j) =>
    j < i && method.id !== 'jacobi' ? iterateOf(x, j, k, true) : iterateOf(previous, j, before);
  const rest = rowRemainder(i, othersThan(i, x), unknownAt, sheet);
  const diagonal = arranged(sheet).A[i][i];
  const solved = ar.eq(diagonal, ar.one) ? rest : div(rest, operand(brief(diagonal), diagonal));
  if (!problem.omega) return solved;
  const omega = operand('\\omega ', problem.omega);
  return add(mul(sub(number(1), omega), unknownAt(i)), mul(omega, solved));
}

function moveLine({ x, move, error }, previous, k, { problem, ar, worked }) {
  const [i, largest] = [differenceOf(x, previous, ar), x].map((vector) => placeOfLargest(vector, ar));
  const name = normTex(`x^{(${k})}-x^{(${k - 1})}`);
  const change = call('abs', sub(iterateOf(x, i, k), iterateOf(previous, i, k - 1)));
  if (problem.stop !== 'relative' || ar.isZero(x[largest])) return worked(name, change, move);
  const share = div(change, call('abs', iterateOf(x, largest, k)));
  return worked(`\\frac{${name}}{${normTex(`x^{(${k})}`)}}`, share, error);
}

function residualLine({ x, residual }, k, sheet) {
  const i = placeOfLargest(residualOf(arranged(sheet), x, sheet.ar), sheet.ar);
  const tree = rowRemainder(i, range(0, x.length), (j) => iterateOf(x, j, k), sheet);
  return sheet.worked(normTex(`b-Ax^{(${k})}`), call('abs', tree), residual, { formula: null });
}

const estimate = {
  title: (_, { run, t }, index) => t('linear.step.iteration', { k: iterationAt(index, run) }),
  lines({ values, facts }, sheet, index) {
    const { run, problem, worked } = sheet;
    const k = iterationAt(index, run);
    const previous = k === 1 ? problem.x0 : run.steps[index - 1].values.x;
    const sweep = { x: values.x, k, previous, before: k - 1 };
    const formula = k > 1 && previous.length > LARGEST_RESTATED ? null : undefined;
    const components = values.x.map((value, i) =>
      worked(iterateName(i, k), componentTree(i, sweep, sheet), value, { formula, isAnswer: true }),
    );
    if (facts.verdict === 'runaway') return components;
    const measures = [residualLine(values, k, sheet), moveLine(values, previous, k, sheet)];
    const [other, tested] = problem.stop === 'residual' ? measures.reverse() : measures;
    return [...components, other, againstTolerance(tested, values.error, sheet)];
  },
  sentence: (step, sheet, index) =>
    withVerdict(sheet.t(`linear.${sheet.method.id}.step`), step, sheet, index),
};

const dominance = {
  title: (_, { t }) => t('linear.step.dominance.title'),
  lines({ values, facts }, sheet) {
    const { A } = arranged(sheet);
    return A.map((row, i) => {
      const sizes = othersThan(i, row).map((j) => call('abs', entryOf('a', A, i, j)));
      const diagonal = sheet.formulaTex(call('abs', entryOf('a', A, i, i)));
      const comparison = `${facts.holds[i] ? '<' : '\\ge '}${diagonal}=${sheet.brief(sheet.ar.abs(row[i]))}`;
      return equation(...sheet.worked(null, added(sizes), values.sums[i]).sides, comparison);
    });
  },
  sentence: ({ facts: { holds } }, { t }) =>
    t(`linear.step.dominance.${holds.includes(false) ? 'fails' : 'holds'}`, {
      row: holds.indexOf(false) + 1,
    }),
};

const rearrange = wordedStep('linear.step.rearrange', (_, sheet) => {
  const { x0 } = sheet.problem;
  const sweep = { x: x0, k: 'k', previous: x0, before: 'k-1' };
  return [
    ...x0.map((_, i) => equation(iterateName(i, 'k'), sheet.formulaTex(componentTree(i, sweep, sheet)))),
    equation('x^{(0)}', tupleTex(x0, sheet)),
  ];
});

const reorder = wordedStep('linear.step.reorder', (_, sheet) => {
  const { A, b } = arranged(sheet);
  const markedRows = range(0, A.length).filter((i) => sheet.run.facts.order[i] !== i);
  return [numbersLine({ rows: augmented(A, b), divider: A.length, markedRows }, sheet)];
});

export const sweepSteps = { reorder, dominance, rearrange, estimate };
