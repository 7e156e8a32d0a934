import { div, mul, sub } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { onAxis } from './plots.js';
import { rootPresenter } from './rootPresenter.js';
import { heightLine, xAt } from './steps.js';

export const secant = rootPresenter({
  startCount: 2,
  formulas: () => [equation('x_n', 'x_{n-1}-\\frac{f(x_{n-1})\\,(x_{n-1}-x_{n-2})}{f(x_{n-1})-f(x_{n-2})}')],
  groundwork: ({ earlier, earlierHeight, from, height }, sheet, n) => [
    ...(n === 2 ? [heightLine(0, earlier, earlierHeight, sheet)] : []),
    heightLine(n - 1, from, height, sheet),
  ],
  estimate({ earlier, earlierHeight, from, height }, n) {
    const [older, newer] = [operand(`f(x_{${n - 2}})`, earlierHeight), operand(`f(x_{${n - 1}})`, height)];
    return sub(
      xAt(n - 1, from),
      div(mul(newer, sub(xAt(n - 1, from), xAt(n - 2, earlier))), sub(newer, older)),
    );
  },
  startRows: ({ earlier, earlierHeight, from, height }) => [
    { x: earlier, fx: earlierHeight },
    { x: from, fx: height },
  ],
  columns: () => [
    ['x_n', ({ x }) => x],
    ['f(x_n)', ({ fx }) => fx],
  ],
  placesOf: ({ earlier, from }) => [earlier, from],
  stepsInOverview: 1,
  construction({ earlier, earlierHeight, from, height, x, fx }, n, legend) {
    const slope = (height - earlierHeight) / (from - earlier);
    return [
      {
        kind: 'curve',
        tone: 'accent',
        dash: 'dashed',
        legend,
        at: (place) => height + slope * (place - from),
      },
      ...onAxis([
        [earlier, earlierHeight, `x_{${n - 2}}`],
        [from, height, `x_{${n - 1}}`],
        [x, fx, `x_{${n}}`],
      ]),
    ];
  },
});
