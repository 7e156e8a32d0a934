import { add, div, mul, number, sub } from '../../../engine/expression/tree.js';
import { listOf, range } from '../../../engine/lists.js';
import { NEWTON_COTES, weightAt } from '../../../engine/methods/integration/newtonCotes.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { once } from '../scenes.js';
import { added } from '../trees.js';
import {
  formatAbridgedSum,
  heightLine,
  INTEGRAL,
  integralPresenter,
  withLimitNote,
} from './integralPresenter.js';
import { nodeTable } from './nodeTable.js';
import { panelPlot, panelThrough, pointOf } from './plots.js';

const MOST_TERMS_WRITTEN = 12;

const ruleOf = ({ run }) => NEWTON_COTES[run.methodId];
const widthOf = ({ run }) => operand('h', run.steps[0].values.h);
const weightOf = (i, sheet) => weightAt(i, sheet.problem.n, ruleOf(sheet).pattern);
const scaled = (count, tree) => (count === 1 ? tree : mul(number(count), tree));
const factorOf = (sheet) =>
  div(scaled(ruleOf(sheet).factor[0], widthOf(sheet)), number(ruleOf(sheet).factor[1]));

// The nodes follow the first step, and a run that diverged ends among them.
const nodesOf = ({ run, problem }) => ({
  length: run.steps.at(-1).kind === 'total' ? problem.n + 1 : run.steps.length - 1,
  at: (i) => run.steps[i + 1].values,
});

function indicesWeighing(weight, sheet) {
  const { n } = sheet.problem;
  const { pattern } = ruleOf(sheet);
  return range(0, n + 1).filter((i) => weightAt(i, n, pattern) === weight);
}

function buildSumLine({ values, facts }, sheet) {
  const { worked, formulaTex, filledTex, brief } = sheet;
  const name = `S_${facts.weight}`;
  const indices = indicesWeighing(facts.weight, sheet);
  const createTerm = (index) => operand(`f(x_{${index}})`, nodesOf(sheet).at(index).fx);
  if (indices.length <= MOST_TERMS_WRITTEN) return worked(name, added(indices.map(createTerm)), values.sum);
  const terms = [indices[0], indices[1], indices.at(-1)].map(createTerm);
  return equation(
    name,
    formatAbridgedSum(terms, formulaTex),
    formatAbridgedSum(terms, filledTex),
    brief(values.sum),
  );
}

function totalLine({ values }, sheet) {
  const sums = sheet.run.steps.slice(sheet.problem.n + 2, -1);
  const weighted = sums.map(({ values: { sum }, facts: { weight } }) =>
    scaled(weight, operand(`S_${weight}`, sum)),
  );
  return sheet.estimated('I', mul(factorOf(sheet), added(weighted)), values.value);
}

const steps = {
  width: {
    titleInLines: true,
    title: ({ values }, { brief }) => `$h=${brief(values.h)}$`,
    lines: ({ values }, { problem: { a, b, n }, ar, worked }) => [
      worked('h', div(sub(operand('b', b), operand('a', a)), operand('n', ar.from(n))), values.h),
    ],
    sentence: ({ values }, { problem, ar, say }) =>
      say(ar.sign(values.h) < 0 ? 'integration.backwards' : 'integration.width', values, {
        count: problem.n,
      }),
  },
  node: {
    titleInLines: true,
    title: ({ values }, { tex }, index) => `$f(x_{${index - 1}})=${tex(values.fx)}$`,
    lines: ({ values }, sheet, index) => [
      sheet.worked(
        `x_{${index - 1}}`,
        index === 1
          ? operand('a', values.x)
          : add(operand('a', sheet.problem.a), scaled(index - 1, widthOf(sheet))),
        values.x,
      ),
      heightLine(`x_{${index - 1}}`, values, sheet),
    ],
    sentence: ({ values }, sheet, index) =>
      withLimitNote(
        sheet.say(
          [`integration.${sheet.run.methodId}.node.${weightOf(index - 1, sheet)}`, 'integration.endNode'],
          { x: values.x },
        ),
        [values],
        sheet,
      ),
  },
  sum: {
    titleInLines: true,
    title: ({ values, facts }, { tex }) => `$S_${facts.weight}=${tex(values.sum)}$`,
    lines: (step, sheet) => [buildSumLine(step, sheet)],
    sentence: ({ facts: { weight } }, sheet) =>
      sheet.t('integration.sum', { weight, count: indicesWeighing(weight, sheet).length }),
  },
  total: {
    titleInLines: true,
    title: ({ values }, { tex }) => `$I\\approx ${tex(values.value)}$`,
    lines: (step, sheet) => [totalLine(step, sheet)],
    sentence: ({ values }, { run, say }) => say(`integration.${run.methodId}.total`, values),
  },
};

function tables(sheet) {
  const { ar, cell, formulaTex, valueOf } = sheet;
  const factor = valueOf(factorOf(sheet));
  const columns = [
    ['x_i', ({ x }) => cell(x)],
    ['f(x_i)', ({ fx }) => cell(fx)],
    ['w_i', (_, i) => String(weightOf(i, sheet))],
    ['w_i\\,f(x_i)', ({ fx }, i) => cell(ar.mul(ar.from(weightOf(i, sheet)), fx))],
    [
      `${formulaTex(factorOf(sheet))}\\cdot w_i\\,f(x_i)`,
      ({ fx }, i) => cell(ar.mul(ar.mul(factor, ar.from(weightOf(i, sheet))), fx)),
    ],
  ];
  return [nodeTable(nodesOf(sheet), 0, columns, sheet)];
}

function plots(sheet) {
  const [nodes, span] = [nodesOf(sheet), ruleOf(sheet).pattern.length];
  const shapes = once(() => {
    const points = listOf(nodes.length, (i) => pointOf(nodes.at(i), sheet));
    const panelAt = (index) => panelThrough(points.slice(index * span, (index + 1) * span + 1));
    return { points, panels: listOf(Math.floor((points.length - 1) / span), panelAt) };
  });
  function partsAt(selected) {
    const { points, panels } = shapes();
    const { kind, facts } = sheet.run.steps[selected] ?? {};
    const used =
      kind === 'sum' ? indicesWeighing(facts.weight, sheet) : kind === 'node' ? [selected - 1] : [];
    return { panels, points, marked: used.map((i) => points[i]) };
  }
  return [panelPlot(partsAt, sheet)];
}

export const newtonCotes = (formula) => ({
  ...integralPresenter,
  formulas: () => [equation(INTEGRAL, `\\approx ${formula}`)],
  steps,
  tables,
  plots,
});
