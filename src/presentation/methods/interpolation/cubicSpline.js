import { add, div, mul, number, sub, variable } from '../../../engine/expression/tree.js';
import { recordedItems } from '../../../engine/run/recorded.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { eachItem, namesBetween, namesInPart } from '../data/steps.js';
import { combination } from '../data/terms.js';
import { numbersLine } from '../linear/notation.js';
import { subscripted } from '../trees.js';
import { wordedStep } from '../wordedStep.js';
import { changeIn, splinePresenter } from './splinePresenter.js';

const [TWO, THREE] = [number(2), number(3)];

const step = (name, lines, details) => wordedStep(`interpolation.cubic-spline.${name}`, lines, details);
const lastKnot = ({ problem }) => problem.points.length - 1;
const chord = (letter, i, { run }) => subscripted(letter, i, recordedItems('chords', run.steps)[i][letter]);

// The first equation is not changed by the sweep, so its entries take no prime.
const swept = (letter, i, row) => operand(`${letter}${i > 1 ? "'" : ''}_{${i}}`, row[letter]);

const chordLines = ({ h, m }, i, sheet) => [
  sheet.worked(`h_{${i}}`, changeIn('x', i, sheet), h),
  sheet.worked(`m_{${i}}`, div(changeIn('y', i, sheet), subscripted('h', i, h)), m),
];

function equationLines({ below, u, above, v }, before, sheet) {
  const { worked, formulaTex, brief } = sheet;
  const i = before + 1;
  const left = combination([below, u, above], (k) => [variable(`c_{${before + k}}`)], sheet);
  return [
    worked(`u_{${i}}`, mul(TWO, add(subscripted('h', before, below), subscripted('h', i, above))), u),
    worked(`v_{${i}}`, mul(THREE, sub(chord('m', i, sheet), chord('m', before, sheet))), v),
    equation(formulaTex(left), brief(v)),
  ];
}

function systemLines(_, sheet) {
  const { run, ar } = sheet;
  const equations = recordedItems('equations', run.steps);
  const rows = equations.map(({ below, u, above, v }, row) => [
    ...equations.map((__, column) => [below, u, above][column - row + 1] ?? ar.zero),
    v,
  ]);
  return [numbersLine({ rows, divider: equations.length }, sheet)];
}

function sweepLines(row, index, { run, worked }) {
  const i = index + 2;
  const equations = recordedItems('equations', run.steps);
  const given = equations[i - 1];
  const last = recordedItems('sweep', run.steps)[index - 1] ?? equations[0];
  const [h, w] = [subscripted('h', i - 1, given.below), subscripted('w', i, row.factor)];
  return [
    worked(w.name, div(h, swept('u', i - 1, last)), row.factor),
    worked(`u'_{${i}}`, sub(subscripted('u', i, given.u), mul(w, h)), row.u),
    worked(`v'_{${i}}`, sub(subscripted('v', i, given.v), mul(w, swept('v', i - 1, last))), row.v),
  ];
}

const cAt = (i, { run, ar }) => subscripted('c', i, run.result.pieces[i]?.[2] ?? ar.zero);

function backLine(row, index, sheet) {
  const i = lastKnot(sheet) - 1 - index;
  const known = mul(subscripted('h', i, row.above), cAt(i + 1, sheet));
  const tree = div(sub(swept('v', i, row), known), swept('u', i, row));
  return sheet.worked(`c_{${i}}`, tree, cAt(i, sheet).value, { isAnswer: true });
}

function coefficientLines([, b, , d], i, sheet) {
  const [h, m, c, next] = [chord('h', i, sheet), chord('m', i, sheet), cAt(i, sheet), cAt(i + 1, sheet)];
  return [
    sheet.worked(`b_{${i}}`, sub(m, div(mul(h, add(mul(TWO, c), next)), THREE)), b),
    sheet.worked(`d_{${i}}`, div(sub(next, c), mul(THREE, h)), d),
  ];
}

export const cubicSpline = splinePresenter({
  formulas: () => [
    equation('S_i(x)', 'a_i+b_i(x-x_i)+c_i(x-x_i)^2+d_i(x-x_i)^3'),
    equation('h_i', 'x_{i+1}-x_i'),
    equation('m_i', '\\frac{y_{i+1}-y_i}{h_i}'),
    equation('h_{i-1}c_{i-1}+2(h_{i-1}+h_i)c_i+h_ic_{i+1}', '3(m_i-m_{i-1})'),
    equation('c_0', 'c_n', '0'),
  ],
  steps: {
    chords: step('chords', eachItem(chordLines), namesInPart('m')),
    ends: step('ends', (_, sheet) =>
      [0, lastKnot(sheet)].map((i) => equation(`c_{${i}}`, `\\frac{S''(x_{${i}})}{2}`, '\\answer{0}')),
    ),
    equations: step('equations', eachItem(equationLines), namesInPart('x', 1)),
    system: step('system', systemLines, (_, sheet) => ({
      names: namesBetween('c', 1, lastKnot(sheet) - 1, sheet),
    })),
    sweep: step('sweep', eachItem(sweepLines), namesInPart('c', 1)),
    back: step('back', eachItem(backLine), (part, sheet) =>
      namesInPart('c', lastKnot(sheet) - 1, -1)(part, sheet),
    ),
  },
  pieceKey: 'interpolation.cubic-spline.piece',
  coefficientLines,
});
