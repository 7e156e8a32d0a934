import { productOf } from '../../../engine/methods/vectors.js';
import { recordedItems } from '../../../engine/run/recorded.js';
import { operand } from '../../worked.js';
import { pointColumns, withTotals } from '../data/dataPresenter.js';
import { judgedCell } from '../data/doubts.js';
import { eachItem, workedSeries } from '../data/steps.js';
import { sumOver } from '../data/terms.js';
import { tableOf } from '../tables.js';
import { raised, times } from '../trees.js';
import { wordedStep } from '../wordedStep.js';

const powerName = (k) => ['', 'x_i'][k] ?? `x_i^{${k}}`;
const momentName = (k) => `${powerName(k)}y_i`;

export const fromOne = (_, position) => position + 1;

/** The sums as operands: `powerSums[k]` is Σxᵏ, which is n for k = 0, and `moments[k]` is Σxᵏy. */
export const sumsOf = ({ run, problem, ar }) => ({
  powerSums: [
    operand('n', ar.from(problem.points.length)),
    ...recordedItems('powerSums', run.steps).map((sum, k) => operand(`\\sum ${powerName(k + 1)}`, sum)),
  ],
  moments: recordedItems('moments', run.steps).map((sum, k) => operand(`\\sum ${momentName(k)}`, sum)),
});

/** The rows of the normal equations, each with its right side last. */
export function normalRows(sheet) {
  const { powerSums, moments } = sumsOf(sheet);
  return moments.map((moment, i) =>
    [...powerSums.slice(i, i + moments.length), moment].map(({ value }) => value),
  );
}

const sumStep = (kind, nameOf, termOf) =>
  wordedStep(
    `regression.${kind}`,
    eachItem((sum, k, sheet) => {
      const tree = sumOver(sheet.problem.points, sheet, ({ x, y }) =>
        termOf(k, operand('x', x), operand('y', y)),
      );
      return workedSeries(`\\sum ${nameOf(k)}`, tree, sum, sheet);
    }),
    ({ values, facts }, { problem, comma }) => ({
      names: values.items.map((_, offset) => `\\sum ${nameOf(facts.from + offset)}`).join(comma),
      size: problem.points.length,
    }),
  );

export const sumSteps = {
  powerSums: sumStep(
    'powerSums',
    (k) => powerName(k + 1),
    (k, x) => raised(x, k + 1),
  ),
  moments: sumStep('moments', momentName, (k, x, y) => times(raised(x, k), y)),
};

export function sumTable(sheet) {
  const { problem, ar, t, cell } = sheet;
  const { powerSums, moments } = sumsOf(sheet);
  const power = (x, k) => productOf(Array(k).fill(x), ar);
  const table = tableOf(t('regression.sumTable'), problem.points, [
    ...pointColumns(sheet, fromOne),
    ...powerSums.map((_, k) => k > 1 && [`$${powerName(k)}$`, ({ x }) => cell(power(x, k))]),
    ...moments.map((_, k) => k > 0 && [`$${momentName(k)}$`, ({ x, y }) => cell(ar.mul(power(x, k), y))]),
  ]);
  const totals = [powerSums[1], moments[0], ...powerSums.slice(2), ...moments.slice(1)];
  return withTotals(
    table,
    totals.map(({ value }) => judgedCell(value, sheet)),
  );
}
