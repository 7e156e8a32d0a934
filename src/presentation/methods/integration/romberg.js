import { add, call, div, mul, number, sub } from '../../../engine/expression/tree.js';
import { listOf } from '../../../engine/lists.js';
import { evenGrid } from '../../../engine/methods/evenGrid.js';
import { createSampler } from '../../../engine/methods/integration/integrand.js';
import { finish } from '../../../engine/run/tasks.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { trueErrorColumn } from '../exactValue.js';
import { againstTolerance, errorPlot, withVerdict } from '../iterative.js';
import { diagonalTitle, entryName, extrapolationLines, tableauColumns } from '../tableau.js';
import { tableOf } from '../tables.js';
import { added } from '../trees.js';
import { formatAbridgedSum, heightLine, integralPresenter, withLimitNote } from './integralPresenter.js';
import { panelPlot, panelThrough, pointOf } from './plots.js';

// More trapezoids than this cannot be told from the curve.
const MOST_DRAWN = 256;
const TWO = number(2);

/** The line for Sₖ in a row whose nodes the run does not store: its first two terms and its last. */
function buildAbridgedSumLine({ h, sum }, k, { problem, ar, brief, formulaTex, filledTex }) {
  const termCount = 2 ** (k - 2);
  const getAbscissa = evenGrid({ start: problem.a, h, count: 2 * termCount, end: problem.b }, ar);
  const sampleNode = finish(createSampler(problem, ar));
  const abscissas = [1, 2, termCount].map((index) => getAbscissa(2 * index - 1));
  const nodes = abscissas.map((x) => sampleNode(x));
  const terms = abscissas.map((x, index) => operand(`f(${brief(x)})`, nodes[index]?.fx));
  // At a singular point the node is null: the engine summed the limit of f, which is not stored.
  const hasAllValues = !nodes.includes(null);
  return equation(
    `S_{${k}}`,
    `\\sum_{i=1}^{${termCount}}f(a+(2i-1)h_{${k}})`,
    formatAbridgedSum(terms, formulaTex),
    ...(hasAllValues ? [formatAbridgedSum(terms, filledTex)] : []),
    brief(sum),
  );
}

function buildSumLines(values, k, sheet) {
  const { nodes, sum } = values;
  const { worked, brief } = sheet;
  if (!nodes.length) return [buildAbridgedSumLine(values, k, sheet)];
  const terms = nodes.map(({ x, fx }) => operand(`f(${brief(x)})`, fx));
  return [
    ...nodes.map((node) => heightLine(brief(node.x), node, sheet)),
    worked(`S_{${k}}`, added(terms), sum),
  ];
}

function lines({ values }, sheet, index) {
  const { run, problem, worked } = sheet;
  const k = index + 1;
  const entry = (row, column) =>
    operand(entryName('R', row, column), run.steps[row - 1].values.row[column - 1]);
  const [h, sum] = [operand(`h_{${k}}`, values.h), operand(`S_{${k}}`, values.sum)];
  const length = sub(operand('b', problem.b), operand('a', problem.a));
  const trapezoid = k === 1 ? mul(div(h, TWO), sum) : add(div(entry(k - 1, 1), TWO), mul(h, sum));
  const opening = [
    worked(h.name, k === 1 ? length : div(length, number(2 ** index)), h.value),
    ...buildSumLines(values, k, sheet),
    worked(entryName('R', k, 1), trapezoid, values.row[0], { isAnswer: k === 1 }),
  ];
  if (k === 1) return opening;
  const change = worked(null, call('abs', sub(entry(k, k), entry(index, index))), values.error);
  return [
    ...opening,
    ...extrapolationLines('R', index, sheet),
    againstTolerance(change, values.error, sheet),
  ];
}

function sentence(step, sheet, index) {
  const { row, nodes } = step.values;
  const event = sheet.say(
    `integration.romberg.${index ? 'later' : 'first'}`,
    { trapezoid: row[0], best: row.at(-1) },
    { panels: 2 ** index },
  );
  return withLimitNote(withVerdict(event, step, sheet, index), nodes, sheet);
}

function partsAt(selected, sheet) {
  const { run, problem, ar, plotted } = sheet;
  const [f, a, b] = [plotted(problem.f), ar.toNumber(problem.a), ar.toNumber(problem.b)];
  const count = Math.min(2 ** (selected ?? Math.min(Math.max(run.steps.length - 1, 0), 2)), MOST_DRAWN);
  const listed = new Map(run.steps.flatMap(({ values }) => values.nodes.map((node) => pointOf(node, sheet))));
  const points = listOf(count + 1, (i) => a + ((b - a) * i) / count).map((x) => [x, listed.get(x) ?? f(x)]);
  return {
    panels: points.slice(1).map((point, i) => panelThrough([points[i], point])),
    points,
    marked: selected === null ? [] : points.filter((_, i) => i % 2 === 1 || selected === 0),
  };
}

export const romberg = {
  ...integralPresenter,
  formulas: () => [
    equation('h_k', '\\frac{b-a}{2^{k-1}}'),
    equation('S_k', '\\sum_{i=1}^{2^{k-2}}f(a+(2i-1)h_k)'),
    equation('R_{k,1}', '\\frac{R_{k-1,1}}{2}+h_kS_k'),
    equation('R_{k,j+1}', 'R_{k,j}+\\frac{R_{k,j}-R_{k-1,j}}{4^j-1}'),
  ],
  steps: { estimate: { titleInLines: true, title: diagonalTitle('R'), lines, sentence } },
  tables(sheet) {
    const { run, t, cell } = sheet;
    const columns = [
      ...tableauColumns('R', sheet),
      ['$\\lvert R_{k,k}-R_{k-1,k-1}\\rvert$', ({ values }) => cell(values.error)],
      trueErrorColumn(({ values }) => values.row.at(-1), sheet),
    ];
    const answerRow = run.status === 'converged' ? run.steps.length - 1 : null;
    return run.steps.length ? [tableOf(t('integration.romberg.table'), run.steps, columns, answerRow)] : [];
  },
  plots: (sheet) => [
    panelPlot((selected) => partsAt(selected, sheet), sheet),
    ...(sheet.run.iterations > 2
      ? [errorPlot((index) => [index + 1, sheet.run.steps[index].values.error], sheet, 'k')]
      : []),
  ],
};
