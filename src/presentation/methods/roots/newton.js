import { div, mul, sub } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { squared } from '../trees.js';
import { onAxis } from './plots.js';
import { rootPresenter } from './rootPresenter.js';
import { xAt } from './steps.js';

const QUANTITIES = [
  { name: 'f', key: 'height', of: (f) => f },
  { name: "f'", key: 'slope', of: (f) => f.derivative() },
  { name: "f''", key: 'bend', of: (f) => f.derivative().derivative() },
];

/** `correction(f, f′, f″)` is the tree that is taken from xₙ₋₁, and `order` its highest derivative. */
function newtonLike({ formula, order, correction, guide }) {
  const used = QUANTITIES.slice(0, order + 1);
  return rootPresenter({
    formulas: () => [equation('x_n', `x_{n-1}-${formula}`)],
    workings: ({ problem, defined }) =>
      used.slice(1).map(({ name, of }) => defined(`${name}(x)`, of(problem.f))),
    groundwork: (values, { problem, evaluated }, n) =>
      used
        .filter(({ key }) => key in values)
        .map(({ name, key, of }) =>
          evaluated(name, of(problem.f), { x: xAt(n - 1, values.from) }, values[key]),
        ),
    estimate: (values, n) =>
      sub(
        xAt(n - 1, values.from),
        correction(...used.map(({ name, key }) => operand(`${name}(x_{${n - 1}})`, values[key]))),
      ),
    startRows: ({ from, height }) => [{ x: from, fx: height }],
    columns: () => [
      ['x_n', ({ x }) => x],
      ['f(x_n)', ({ fx }) => fx],
      ...used.slice(1).map(({ name, key }) => [`${name}(x_n)`, ({ leaving }) => leaving[key]]),
    ],
    placesOf: ({ from }) => [from],
    construction: (values, n, legend) => [
      { kind: 'curve', tone: 'accent', dash: 'dashed', legend, ...guide(values) },
      ...onAxis(
        [
          [values.from, values.height, `x_{${n - 1}}`],
          [values.x, values.fx, `x_{${n}}`],
        ].slice(legend ? 0 : 1),
      ),
    ],
  });
}

const spanOf = ({ from, x }) =>
  Number.isFinite(x) ? { from: Math.min(from, x), to: Math.max(from, x) } : {};

export const newton = newtonLike({
  formula: "\\frac{f(x_{n-1})}{f'(x_{n-1})}",
  order: 1,
  correction: div,
  guide: (values) => ({ ...spanOf(values), at: (x) => values.height + values.slope * (x - values.from) }),
});

export const modifiedNewton = newtonLike({
  formula: "\\frac{f(x_{n-1})\\,f'(x_{n-1})}{f'(x_{n-1})^2-f(x_{n-1})\\,f''(x_{n-1})}",
  order: 2,
  correction: (height, slope, bend) => div(mul(height, slope), sub(squared(slope), mul(height, bend))),
  // The step lands on the root of the power c·(x − r)ᵐ that shares f's height, slope and bend.
  guide({ from, height, slope, x: root }) {
    const power = ((from - root) * slope) / height;
    return { ...spanOf({ from, x: root }), at: (x) => height * ((x - root) / (from - root)) ** power };
  },
});
