import { add, call, div, mul, number, sub } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { squared } from '../trees.js';
import { onAxis } from './plots.js';
import { rootPresenter } from './rootPresenter.js';
import { heightLine, xAt } from './steps.js';

const START_COUNT = 3;

function parabolaLines({ nodes, heights, slopes, a, b, c, radical }, { worked, brief }, n) {
  const x = nodes.map((node, index) => xAt(n - START_COUNT + index, node));
  const f = heights.map((height, index) => operand(`f(${x[index].name})`, height));
  const delta = slopes.map((slope, index) => operand(`\\delta_{${index + 1}}`, slope));
  const discriminant = sub(squared(operand('b', b)), mul(mul(number(4), operand('a', a)), operand('c', c)));
  return [
    ...delta.map(({ name, value }, i) => worked(name, div(sub(f[i + 1], f[i]), sub(x[i + 1], x[i])), value)),
    worked('a', div(sub(delta[1], delta[0]), sub(x[2], x[0])), a),
    worked('b', add(delta[1], mul(operand('a', a), sub(x[2], x[1]))), b),
    equation('c', f[2].name, brief(c)),
    worked('D', call('sqrt', discriminant), radical),
  ];
}

export const muller = rootPresenter({
  startCount: START_COUNT,
  formulas: () => [
    equation('P(x)', 'a\\,(x-x_{n-1})^2+b\\,(x-x_{n-1})+c'),
    equation('x_n', 'x_{n-1}-\\frac{2c}{b\\pm D}'),
    equation('D', '\\sqrt{b^2-4ac}'),
  ],
  groundwork(values, sheet, n) {
    const heightAt = (index) =>
      heightLine(n - START_COUNT + index, values.nodes[index], values.heights[index], sheet);
    return [
      ...(n === START_COUNT ? [0, 1, 2] : [2]).map(heightAt),
      ...('a' in values ? parabolaLines(values, sheet, n) : []),
    ];
  },
  estimate({ from, b, c, radical, side }, n, { ar }) {
    const denominator = (ar.sign(side) > 0 ? add : sub)(operand('b', b), operand('D', radical));
    return sub(xAt(n - 1, from), div(mul(number(2), operand('c', c)), denominator));
  },
  startRows: ({ nodes, heights }) => nodes.map((x, index) => ({ x, fx: heights[index] })),
  columns: () => [
    ['x_n', ({ x }) => x],
    ['f(x_n)', ({ fx }) => fx],
    ...['a', 'b', 'c'].map((key) => [key, (row) => row[key]]),
  ],
  placesOf: ({ nodes = [] }) => nodes,
  stepsInOverview: 1,
  construction: ({ nodes, heights, a, b, c, from, x, fx }, n, legend) => [
    {
      kind: 'curve',
      tone: 'accent',
      dash: 'dashed',
      legend,
      at: (place) => (a * (place - from) + b) * (place - from) + c,
    },
    ...onAxis(
      [...nodes, x].map((node, index) => [node, heights[index] ?? fx, `x_{${n - START_COUNT + index}}`]),
    ),
  ],
});
