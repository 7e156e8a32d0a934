import { add, div, mul, number } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { added, squared } from '../trees.js';
import { odePresenter } from './odePresenter.js';

const over = (tree, count) => div(tree, number(count));
const twice = (tree) => mul(number(2), tree);

const euler = odePresenter({
  formulas: ({ comma }) => [equation('y_{i+1}', `y_i+h\\,f(x_i${comma}y_i)`)],
  columns: ({ comma }) => ({ slope: `f(x_i${comma}y_i)` }),
  work({ x, y, h, values }, { problem: { f }, comma, evaluated }) {
    const slope = operand(`f(${x.name}${comma}${y.name})`, values.slope);
    return { lines: [evaluated('f', f, { x, y }, values.slope)], next: add(y, mul(h, slope)) };
  },
});

const heun = odePresenter({
  formulas: ({ comma }) => [
    equation('k_1', `f(x_i${comma}y_i)`),
    equation('y^{*}_{i+1}', 'y_i+h\\,k_1'),
    equation('k_2', `f(x_{i+1}${comma}y^{*}_{i+1})`),
    equation('y_{i+1}', 'y_i+\\frac{h}{2}(k_1+k_2)'),
  ],
  columns: () => ({ k1: 'k_1', predictor: 'y^{*}_{i+1}', k2: 'k_2' }),
  work({ x, y, h, xNext, n, values, slopeLine }, { worked }) {
    const [k1, k2] = [operand('k_1', values.k1), operand('k_2', values.k2)];
    const predictor = operand(`y^{*}_{${n}}`, values.predictor);
    return {
      lines: [
        slopeLine(k1, x, y),
        worked(predictor.name, add(y, mul(h, k1)), predictor.value),
        slopeLine(k2, xNext, predictor),
      ],
      next: add(y, mul(over(h, 2), add(k1, k2))),
    };
  },
});

const rk4 = odePresenter({
  formulas: ({ comma }) => [
    equation('k_1', `f(x_i${comma}y_i)`),
    equation('k_2', `f(x_i+\\tfrac{h}{2}${comma}y_i+\\tfrac{h}{2}k_1)`),
    equation('k_3', `f(x_i+\\tfrac{h}{2}${comma}y_i+\\tfrac{h}{2}k_2)`),
    equation('k_4', `f(x_i+h${comma}y_i+h\\,k_3)`),
    equation('y_{i+1}', 'y_i+\\frac{h}{6}(k_1+2k_2+2k_3+k_4)'),
  ],
  columns: () => ({ k1: 'k_1', k2: 'k_2', k3: 'k_3', k4: 'k_4' }),
  work({ x, y, h, values, slopeLine }) {
    const [k1, k2, k3, k4] = [1, 2, 3, 4].map((index) => operand(`k_${index}`, values[`k${index}`]));
    const ahead = (slope, reach, along) => slopeLine(slope, add(x, reach), add(y, mul(reach, along)));
    return {
      lines: [slopeLine(k1, x, y), ahead(k2, over(h, 2), k1), ahead(k3, over(h, 2), k2), ahead(k4, h, k3)],
      next: add(y, mul(over(h, 6), added([k1, twice(k2), twice(k3), k4]))),
    };
  },
});

const taylor2 = odePresenter({
  formulas: () => [
    equation("y''", 'f_x+f_y\\,f'),
    equation('y_{i+1}', "y_i+h\\,y'_i+\\frac{h^2}{2}\\,y''_i"),
  ],
  workings: ({ problem: { f }, defined }) =>
    ['x', 'y'].map((name) => defined(`f_${name}`, f.derivative(name))),
  columns: () => ({ slope: "y'_i", bend: "y''_i" }),
  work({ x, y, h, n, values, slopeLine }, { problem: { f }, worked, evaluated }) {
    const [slope, bend] = [operand(`y'_{${n - 1}}`, values.slope), operand(`y''_{${n - 1}}`, values.bend)];
    const total = add(operand('f_x', values.fx), mul(operand('f_y', values.fy), slope));
    return {
      lines: [
        slopeLine(slope, x, y),
        evaluated('f_x', f.derivative('x'), { x, y }, values.fx),
        evaluated('f_y', f.derivative('y'), { x, y }, values.fy),
        worked(bend.name, total, bend.value),
      ],
      next: add(add(y, mul(h, slope)), mul(over(squared(h), 2), bend)),
    };
  },
});

export const odePresenters = { euler, heun, rk4, 'taylor-2': taylor2 };
