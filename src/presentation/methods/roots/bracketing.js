import { add, div, mul, number, sub } from '../../../engine/expression/tree.js';
import { keepsRight } from '../../../engine/methods/roots/bracketing.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { onAxis } from './plots.js';
import { rootPresenter } from './rootPresenter.js';

const keptPart = (values, ar) => (keepsRight(values, ar) ? [values.x, values.b] : [values.a, values.x]);
const intervalTex = (ends, { brief, comma }) => `[${ends.map(brief).join(`${comma}\\allowbreak `)}]`;

function groundwork({ a, b, fa, fb }, { problem: { f }, evaluated }, n) {
  const atEnd = (name, x, height) => evaluated('f', f, { x: operand(name, x) }, height);
  return n === 1 ? [atEnd('a', a, fa), atEnd('b', b, fb)] : [];
}

function outcome(values, sheet, n) {
  const [relation, end] = keepsRight(values, sheet.ar) ? ['>', 'a'] : ['<', 'b'];
  return [equation(`f(a)\\,f(x_{${n}})${relation}0\\;\\Rightarrow\\;${end}\\leftarrow x_{${n}}`)];
}

function event({ values, facts }, sheet) {
  const { run, ar, t, brief } = sheet;
  const cut = t(`roots.${run.methodId}.step`, { x: brief(values.x) });
  if (facts.verdict === 'falseCrossing' || !ar.sign(values.fx)) return cut;
  const kept = intervalTex(keptPart(values, ar), sheet);
  return t(keepsRight(values, ar) ? 'roots.keepsRight' : 'roots.keepsLeft', { cut, kept });
}

const bracketing = ({ formula, estimate, chord }) =>
  rootPresenter({
    formulas: () => [equation('x_n', formula)],
    groundwork,
    estimate: ({ a, b, fa, fb }) =>
      estimate(operand('a', a), operand('b', b), operand('f(a)', fa), operand('f(b)', fb)),
    showsNewHeight: true,
    outcome: (values, sheet, n) => (sheet.ar.isZero(values.fx) ? [] : outcome(values, sheet, n)),
    event,
    startRows: () => [],
    columns: () => [
      ['a', ({ a }) => a],
      ['b', ({ b }) => b],
      ['x_n', ({ x }) => x],
      ['f(a)', ({ fa }) => fa],
      ['f(b)', ({ fb }) => fb],
      ['f(x_n)', ({ fx }) => fx],
    ],
    placesOf: ({ a, b }) => [a, b],
    stepsInOverview: 1,
    construction: ({ a, b, fa, fb, x, fx }, n, legend) => [
      { kind: 'band', tone: 'accent', from: a, to: b, legend: chord ? undefined : legend },
      ...(chord
        ? [
            {
              kind: 'segments',
              tone: 'accent',
              dash: 'dashed',
              segments: [
                [
                  [a, fa],
                  [b, fb],
                ],
              ],
              legend,
            },
          ]
        : []),
      ...onAxis([
        [a, fa, 'a'],
        [b, fb, 'b'],
        [x, fx, `x_{${n}}`],
      ]),
    ],
  });

export const bisection = bracketing({
  formula: '\\frac{a+b}{2}',
  estimate: (a, b) => div(add(a, b), number(2)),
});

export const falsePosition = bracketing({
  formula: '\\frac{a\\,f(b)-b\\,f(a)}{f(b)-f(a)}',
  estimate: (a, b, fa, fb) => div(sub(mul(a, fb), mul(b, fa)), sub(fb, fa)),
  chord: true,
});
