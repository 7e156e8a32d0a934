import { add, div, mul, number, sub } from '../../../engine/expression/tree.js';
import { gaussRule } from '../../../engine/methods/integration/gaussRules.js';
import { recordedValues } from '../../../engine/run/recorded.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { added } from '../trees.js';
import { heightLine, INTEGRAL, integralPresenter, withLimitNote } from './integralPresenter.js';
import { nodeTable } from './nodeTable.js';
import { panelPlot, pointOf } from './plots.js';

const nodesOf = ({ run }) => recordedValues('node', run.steps);
const middleOf = ({ run }) => operand('m', run.steps[0].values.middle);
const halfOf = ({ run }) => operand('r', run.steps[0].values.half);

function nodeLines({ values }, sheet, i) {
  const { worked, problem } = sheet;
  const exact = gaussRule(problem.n)[i - 1];
  return [
    worked(`t_${i}`, exact.t, values.t, { formula: null }),
    worked(`w_${i}`, exact.weight, values.weight, { formula: null }),
    worked(`x_${i}`, add(middleOf(sheet), mul(halfOf(sheet), operand(`t_${i}`, values.t))), values.x),
    heightLine(`x_${i}`, values, sheet),
  ];
}

function totalLine({ values }, sheet) {
  const terms = nodesOf(sheet).map(({ weight, fx }) => mul(operand('w', weight), operand('f', fx)));
  const formula = `r\\sum_{i=1}^{${terms.length}}w_i\\,f(x_i)`;
  return sheet.estimated('I', mul(halfOf(sheet), added(terms)), values.value, formula);
}

const steps = {
  interval: {
    title: (_, { t }) => t('integration.gauss-legendre.changeOfInterval'),
    lines({ values }, { problem, worked }) {
      const [a, b] = [operand('a', problem.a), operand('b', problem.b)];
      return [
        worked('m', div(add(a, b), number(2)), values.middle),
        worked('r', div(sub(b, a), number(2)), values.half),
      ];
    },
    sentence: ({ values }, { say }) => say('integration.gauss-legendre.interval', values),
  },
  node: {
    titleInLines: true,
    title: ({ values }, { tex }, i) => `$f(x_${i})=${tex(values.fx)}$`,
    lines: nodeLines,
    sentence: ({ values }, sheet) =>
      withLimitNote(
        sheet.say('integration.gauss-legendre.node', values, { n: sheet.problem.n }),
        [values],
        sheet,
      ),
  },
  total: {
    titleInLines: true,
    title: ({ values }, { tex }) => `$I\\approx ${tex(values.value)}$`,
    lines: (step, sheet) => [totalLine(step, sheet)],
    sentence: ({ values }, { problem, say }) =>
      say('integration.gauss-legendre.total', values, { degree: 2 * problem.n - 1 }),
  },
};

// Each term is a rectangle: as high as f at its node, and as wide as its share of the interval.
function partsAt(selected, sheet) {
  const { problem, ar } = sheet;
  const points = nodesOf(sheet).map((node) => pointOf(node, sheet));
  let edge = ar.toNumber(problem.a);
  const panels = nodesOf(sheet).map(({ weight }, index) => {
    const start = edge;
    edge += ar.toNumber(ar.mul(weight, halfOf(sheet).value));
    return { from: Math.min(start, edge), to: Math.max(start, edge), at: () => points[index][1] };
  });
  return { panels, points, marked: points.filter((_, index) => index + 1 === selected) };
}

export const gaussLegendre = {
  ...integralPresenter,
  formulas: () => [
    equation(INTEGRAL, '\\approx r\\sum_{i=1}^{n}w_i\\,f(x_i)'),
    equation('x_i', 'm+r\\,t_i'),
    equation('m', '\\frac{a+b}{2}'),
    equation('r', '\\frac{b-a}{2}'),
  ],
  steps,
  tables(sheet) {
    const { ar, cell } = sheet;
    const listed = Object.entries({ t: 't_i', weight: 'w_i', x: 'x_i', fx: 'f(x_i)' }).map(([key, tex]) => [
      tex,
      (node) => cell(node[key]),
    ]);
    const share = ['r\\,w_i\\,f(x_i)', ({ term }) => cell(ar.mul(halfOf(sheet).value, term))];
    return [nodeTable(nodesOf(sheet), 1, [...listed, share], sheet)];
  },
  plots: (sheet) => [panelPlot((selected) => partsAt(selected, sheet), sheet)],
};
