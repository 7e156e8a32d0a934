import { div, mul, number, sub } from '../../../engine/expression/tree.js';
import { OFFSETS } from '../../../engine/methods/differentiation/quotient.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { trueErrorStats } from '../exactValue.js';

export const nodeName = (offset, step = 'h') =>
  offset === 0 ? 'x_0' : `x_0${offset < 0 ? '-' : '+'}${step}`;

/** f(x₀ + h) = f(1.9) = ln 1.9 = 0.641854 */
export function nodeLine(name, x, fx, { problem, evaluated, brief }) {
  const { sides } = evaluated('f', problem.f, { x: operand(brief(x), x) }, fx);
  return equation(`f(${name})`, ...sides);
}

export function quotientTree({ heights }, h, { run }) {
  const offsets = OFFSETS[run.methodId];
  const [left, right] = offsets.map((offset, index) =>
    operand(`f(${nodeName(offset, h.name)})`, heights[index]),
  );
  return div(sub(right, left), offsets.includes(0) ? h : mul(number(2), h));
}

/** The true derivative that the closing check found, if there is one. */
export const trueSlopeOf = ({ run }) => run.check[0].values?.exact;

/** What the write-ups of all four formulas share. */
export const derivativePresenter = {
  problem({ problem: { f, x0 }, say, brief, formulaTex, defined }) {
    const statement = say('differentiation.statement', { x0 });
    return { brief: `$${formulaTex(f.tree)}$, $x_0=${brief(x0)}$`, statement, lines: [defined('f(x)', f)] };
  },
  workings: ({ problem, defined }) => [defined("f'(x)", problem.f.derivative())],
  answer({ run, problem, t, cell, brief }) {
    const hasDerivative = trueSlopeOf({ run }) !== undefined;
    return {
      heading: t(hasDerivative ? 'differentiation.answer' : 'differentiation.onlyAQuotient'),
      items: [{ label: hasDerivative ? `$f'(${brief(problem.x0)})$` : null, value: cell(run.result.value) }],
      lines: [],
    };
  },
  stats: (sheet) => trueErrorStats(sheet.run.result.value, sheet),
};
