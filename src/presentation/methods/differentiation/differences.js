import { listOf } from '../../../engine/lists.js';
import { OFFSETS, quotientOf } from '../../../engine/methods/differentiation/quotient.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { trueErrorColumn } from '../exactValue.js';
import { tableOf } from '../tables.js';
import { derivativePresenter, nodeLine, nodeName, quotientTree } from './derivativePresenter.js';
import { errorPlots, secantPlot } from './plots.js';

const STEP_SIZES_PLOTTED = 28;

const steps = {
  node: {
    titleInLines: true,
    title: ({ values: { x, fx } }, { brief, tex }) => `$f(${brief(x)})=${tex(fx)}$`,
    lines: ({ values: { x, fx }, facts }, sheet) => [nodeLine(nodeName(facts.offset), x, fx, sheet)],
    sentence: ({ values: { x }, facts }, { say }) =>
      say(`differentiation.node.${['behind', 'centre', 'ahead'][facts.offset + 1]}`, { x }),
  },
  quotient: {
    titleInLines: true,
    title: ({ values }, { tex }) => `$f'(x_0)\\approx ${tex(values.quotient)}$`,
    lines({ values }, sheet) {
      const tree = quotientTree(values, operand('h', sheet.problem.h), sheet);
      return [sheet.estimated("f'(x_0)", tree, values.quotient)];
    },
    sentence: ({ values: { nodes, quotient } }, { say }) =>
      say('differentiation.quotient', { left: nodes[0], right: nodes[1], quotient }),
  },
};

function tables(sheet) {
  const { run, t, cell } = sheet;
  const estimateIn = (_, index) => (index === 1 ? run.result.value : null);
  const columns = [
    [t('differentiation.nodeColumn'), ({ facts }) => `$${nodeName(facts.offset)}$`],
    ['$x$', ({ values }) => cell(values.x)],
    ['$f(x)$', ({ values }) => cell(values.fx)],
    [t('differentiation.quotientColumn'), (step, index) => cell(estimateIn(step, index))],
    trueErrorColumn(estimateIn, sheet),
  ];
  return [tableOf(t('differentiation.nodes'), run.steps.slice(0, 2), columns)];
}

function plots(sheet) {
  const { run, problem, ar, t } = sheet;
  const widest = Math.max(Math.log10(ar.toNumber(problem.h)), -0.5);
  const stepSizeAt = (index) => ar.from(10 ** (widest - (index * (ar.digits - 1)) / STEP_SIZES_PLOTTED));
  const estimateWith = (h) => [h, quotientOf({ ...problem, h }, OFFSETS[run.methodId], ar).quotient];
  const sweep = () => listOf(STEP_SIZES_PLOTTED, (index) => estimateWith(stepSizeAt(index)));
  const marksFrom = (errorPoints) => [
    { kind: 'path', tone: 'accent', points: errorPoints(sweep()) },
    {
      kind: 'points',
      tone: 'green',
      shape: 'diamond',
      points: errorPoints([[problem.h, run.result.value]]),
      legend: t('differentiation.yourStep'),
    },
  ];
  return [
    secantPlot([run.steps.at(-1).values], sheet),
    ...errorPlots(t('differentiation.errorCaption'), marksFrom, sheet),
  ];
}

export const twoPoint = (formula) => ({
  ...derivativePresenter,
  formulas: () => [equation("f'(x_0)", `\\approx ${formula}`)],
  steps,
  tables,
  plots,
});
