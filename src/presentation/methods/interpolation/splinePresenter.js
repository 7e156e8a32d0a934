import { sub } from '../../../engine/expression/tree.js';
import { arithmeticOf } from '../../../engine/arithmetic/index.js';
import { knotsOf, splineAt } from '../../../engine/methods/interpolation/spline.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { dataPresenter } from '../data/dataPresenter.js';
import { judgedCell } from '../data/doubts.js';
import { answerTex, atAsked } from '../data/steps.js';
import { abridged, ELLIPSIS, factorOf, polynomial, polynomialAt } from '../data/terms.js';
import { tableOf } from '../tables.js';
import { wordedStep } from '../wordedStep.js';

const LETTERS = ['a', 'b', 'c', 'd'];

// Every step's title names two knots, so each problem's points are sorted just once.
const sortedKnots = new WeakMap();

function knotsIn({ problem: { points }, ar }) {
  if (!sortedKnots.has(points)) sortedKnots.set(points, knotsOf(points, ar));
  return sortedKnots.get(points);
}

const pieceTree = (i, sheet) =>
  polynomial(sheet.run.result.pieces[i], sheet, { base: factorOf(knotsIn(sheet)[i].x, sheet) });

function pieceDetails({ facts: { i } }, sheet) {
  const ends = knotsIn(sheet).slice(i, i + 2);
  return { name: `S_{${i}}`, interval: `[${ends.map(({ x }) => sheet.brief(x)).join(sheet.comma)}]` };
}

function sortLines(_, sheet) {
  const { brief, comma } = sheet;
  const line = ({ x, y }, i) => equation(`(x_{${i}}${comma}y_{${i}})`, `(${brief(x)}${comma}${brief(y)})`);
  return abridged(knotsIn(sheet), line).map((each) => (each === ELLIPSIS ? equation('\\vdots') : each));
}

function valueLines({ facts: { i } }, sheet) {
  const { run, problem, worked } = sheet;
  const offset = sub(operand('x', problem.at), operand('x_i', knotsIn(sheet)[i].x));
  const tree = polynomialAt(run.result.pieces[i], offset, sheet);
  return [
    worked(atAsked('S', sheet), tree, run.result.value, {
      formula: atAsked(`S_{${i}}`, sheet),
      isAnswer: true,
    }),
  ];
}

function valueDetails(step, sheet) {
  const { run, problem, brief } = sheet;
  const isOutside = run.warnings.some(({ key }) => key === 'data.outside');
  return { ...pieceDetails(step, sheet), at: brief(problem.at), context: isOutside ? 'outside' : undefined };
}

/** The piece that gave the value, or the only piece. */
function summaryLines(sheet) {
  const { steps, result } = sheet.run;
  const { kind, facts } = steps[steps.length - 1];
  if (kind !== 'value' && result.pieces.length > 1) return [];
  return [equation(`S_{${facts.i}}(x)`, sheet.formulaTex(pieceTree(facts.i, sheet)))];
}

function table(sheet) {
  const { run, t, cell } = sheet;
  const { pieces } = run.result;
  const knots = knotsIn(sheet);
  const columns = [
    ['$i$', (_, i) => String(i)],
    ['$x_i$', (_, i) => cell(knots[i].x)],
    ['$x_{i+1}$', (_, i) => cell(knots[i + 1].x)],
    ...pieces[0].map((_, k) => [`$${LETTERS[k]}_i$`, (piece) => judgedCell(piece[k], sheet)]),
  ];
  return tableOf(
    t('interpolation.spline.table'),
    pieces,
    columns,
    run.steps.find(({ kind }) => kind === 'value')?.facts.i,
  );
}

function marks(sheet, step) {
  const { run, ar } = sheet;
  const knots = knotsIn(sheet).map(({ x }) => ({ x: ar.toNumber(x) }));
  const pieces = run.result.pieces.map((piece) => piece.map(ar.toNumber));
  const at = (x) => splineAt(x, { knots, pieces }, arithmeticOf('double'));
  const i = step?.facts?.i;
  return [
    ...(i === undefined
      ? []
      : [{ kind: 'band', tone: 'accent', from: knots[i].x, to: knots[i + 1].x, legend: `$S_{${i}}$` }]),
    { kind: 'curve', tone: 'blue', at, legend: '$S(x)$' },
  ];
}

/** The write-up of a spline. `coefficientLines(piece, i, sheet)` derives one piece, worded under `pieceKey`. */
export const splinePresenter = ({ formulas, steps, pieceKey, coefficientLines }) =>
  dataPresenter({
    curveName: 'S',
    formulas,
    numbering(sheet) {
      const knots = knotsIn(sheet);
      return (point) => knots.indexOf(point);
    },
    summary: ({ run, t }) => ({
      heading: t('interpolation.spline.pieces'),
      items: [{ label: null, value: String(run.result.pieces.length) }],
    }),
    summaryLines,
    steps: {
      ...steps,
      sort: wordedStep('interpolation.spline.sort', sortLines),
      piece: wordedStep(
        pieceKey,
        ({ facts: { i } }, sheet) => {
          const piece = sheet.run.result.pieces[i];
          return [
            equation(`a_{${i}}`, `y_{${i}}`, sheet.brief(piece[0])),
            ...coefficientLines(piece, i, sheet),
            equation(`S_{${i}}(x)`, answerTex(pieceTree(i, sheet), sheet)),
          ];
        },
        pieceDetails,
      ),
      value: wordedStep('interpolation.spline.value', valueLines, valueDetails),
    },
    tables: (sheet) => [table(sheet)],
    followsStep: true,
    marks,
  });

/** The tree of a coordinate's change across interval i, such as y₂ − y₁. */
export function changeIn(coordinate, i, sheet) {
  const knots = knotsIn(sheet);
  return sub(...[i + 1, i].map((j) => operand(`${coordinate}_{${j}}`, knots[j][coordinate])));
}
