import { div } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { changeIn, splinePresenter } from './splinePresenter.js';

export const linearSpline = splinePresenter({
  formulas: () => [
    equation('S_i(x)', 'a_i+b_i(x-x_i)'),
    equation('a_i', 'y_i'),
    equation('b_i', '\\frac{y_{i+1}-y_i}{x_{i+1}-x_i}'),
  ],
  pieceKey: 'interpolation.linear-spline.piece',
  coefficientLines: ([, b], i, sheet) => [
    sheet.worked(`b_{${i}}`, div(changeIn('y', i, sheet), changeIn('x', i, sheet)), b),
  ],
});
