import { div, number } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { trueErrorColumn } from '../exactValue.js';
import { diagonalTitle, entryName, extrapolationLines, tableauColumns } from '../tableau.js';
import { tableOf } from '../tables.js';
import { derivativePresenter, nodeLine, nodeName, quotientTree } from './derivativePresenter.js';
import { errorPlots, secantPlot } from './plots.js';

function lines({ values }, sheet, index) {
  const { problem, worked } = sheet;
  const [h, first] = [operand(`h_{${index + 1}}`, values.h), operand('h', problem.h)];
  return [
    worked(h.name, index === 0 ? first : div(first, number(2 ** index)), h.value),
    ...[1, -1].map((offset, at) =>
      nodeLine(nodeName(offset, h.name), values.nodes[1 - at], values.heights[1 - at], sheet),
    ),
    worked(entryName('D', index + 1, 1), quotientTree(values, h, sheet), values.row[0], {
      isAnswer: index === 0,
    }),
    ...extrapolationLines('D', index, sheet),
  ];
}

function plots(sheet) {
  const { run, t } = sheet;
  const levels = run.steps.map(({ values }) => ({ ...values, quotient: values.row[0] }));
  const marksFrom = (errorPoints) => [
    {
      kind: 'path',
      tone: 'blue',
      dash: 'dashed',
      shape: 'square',
      points: errorPoints(levels.map(({ h, row }) => [h, row[0]])),
      legend: '$D_{k,1}$',
    },
    {
      kind: 'path',
      tone: 'accent',
      shape: 'circle',
      points: errorPoints(levels.map(({ h, row }) => [h, row.at(-1)])),
      legend: '$D_{k,k}$',
    },
  ];
  return [
    secantPlot(levels, sheet),
    ...errorPlots(t('differentiation.richardson.caption'), marksFrom, sheet),
  ];
}

export const richardson = {
  ...derivativePresenter,
  formulas: () => [
    equation('D_{k,1}', '\\frac{f(x_0+h_k)-f(x_0-h_k)}{2h_k}'),
    equation('D_{k,j+1}', 'D_{k,j}+\\frac{D_{k,j}-D_{k-1,j}}{4^j-1}'),
  ],
  steps: {
    estimate: {
      titleInLines: true,
      title: diagonalTitle('D'),
      lines,
      sentence: ({ values: { h } }, { say }, index) =>
        say(`differentiation.richardson.${index ? 'later' : 'first'}`, { h }, { order: 2 * (index + 1) }),
    },
  },
  tables(sheet) {
    const columns = [
      ...tableauColumns('D', sheet),
      trueErrorColumn(({ values }) => values.row.at(-1), sheet),
    ];
    return [
      tableOf(
        sheet.t('differentiation.richardson.table'),
        sheet.run.steps,
        columns,
        sheet.run.steps.length - 1,
      ),
    ];
  },
  plots,
};
