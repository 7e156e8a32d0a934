import { sizeOf, substitute } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { LARGEST_WRITTEN_OUT } from '../../worked.js';
import { rootPresenter } from './rootPresenter.js';
import { xAt } from './steps.js';

export const fixedPoint = rootPresenter({
  formulas: () => [equation('x_n', 'g(x_{n-1})')],
  problem({ problem: { g }, t, formulaTex }) {
    const tex = formulaTex(g.tree);
    return { brief: `$x=${tex}$`, statement: t('roots.statement'), lines: [equation('x', 'g(x)', tex)] };
  },
  groundwork: () => [],
  formula: (n) => `g(x_{${n - 1}})`,
  estimate: ({ from, x }, n, { problem: { g } }) =>
    sizeOf(g.tree) > LARGEST_WRITTEN_OUT ? xAt(n, x) : substitute(g.tree, { x: xAt(n - 1, from) }),
  startRows: ({ from, x }) => [{ x: from, gx: x }],
  columns: ({ problem, ar }) => [
    ['x_n', ({ x }) => x],
    ['g(x_n)', ({ gx }) => gx],
    ...(problem.stop === 'residual'
      ? [['\\lvert g(x_n)-x_n\\rvert', ({ x, gx }) => ar.abs(ar.sub(gx, x))]]
      : []),
  ],
  placesOf: ({ from }) => [from],
  stepsInOverview: 4,
  construction: ({ from, x }, n, legend) => [
    {
      kind: 'path',
      tone: 'accent',
      dash: 'dashed',
      points: [
        [from, from],
        [from, x],
        [x, x],
      ],
      legend,
    },
    {
      kind: 'points',
      tone: 'accent',
      shape: 'ring',
      points: [
        [from, from],
        [x, x],
      ],
      labels: [legend ? `$x_{${n - 1}}$` : null, `$x_{${n}}$`],
    },
  ],
});
