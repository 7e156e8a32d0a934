import { degreeOf } from '../../../engine/methods/data/polynomials.js';
import { isExpandedByHand } from '../../../engine/methods/interpolation/polynomial.js';
import { equation } from '../../lines.js';
import { curveThrough } from '../curveThrough.js';
import { coefficientItems, coefficientTable, dataPresenter } from '../data/dataPresenter.js';
import { plottedPoints } from '../data/plots.js';
import { answerTex, atAsked, eachItem, namesInPart, workedSeries } from '../data/steps.js';
import { polynomial, resultPolynomial } from '../data/terms.js';
import { wordedStep } from '../wordedStep.js';

const HIGHEST_LISTED_DEGREE = 10;
const DESCENDING = { descending: true };

export const expanded = (coefficients, sheet) => polynomial(coefficients, sheet, DESCENDING);

const degreeIn = ({ run, ar }) => degreeOf(run.result.coefficients, ar);

function summary(sheet) {
  const { run, t } = sheet;
  const degree = degreeIn(sheet);
  const heading = t('interpolation.polynomial');
  const coefficients = coefficientItems(run.result.coefficients.slice(0, degree + 1), sheet);
  if (degree <= HIGHEST_LISTED_DEGREE) return { heading, items: coefficients };
  return {
    heading,
    items: [{ label: t('interpolation.degree'), value: String(degree) }],
    copiedItems: coefficients,
  };
}

const expandedStep = wordedStep(
  'interpolation.expanded',
  (_, sheet) => [equation('P(x)', answerTex(resultPolynomial(sheet, DESCENDING), sheet))],
  (_, sheet) => {
    const { points } = sheet.problem;
    const [degree, most] = [degreeIn(sheet), points.length - 1];
    return { degree, most, context: degree < most ? 'lower' : isExpandedByHand(points) ? undefined : 'long' };
  },
);

const valueStep = ({ valueSum, valueFormula }) =>
  wordedStep(
    'interpolation.value',
    ({ values }, sheet) => [
      workedSeries(atAsked('P', sheet), valueSum(sheet), values.value, sheet, {
        formula: valueFormula(sheet),
        isAnswer: true,
      }),
    ],
    ({ values: { total, value } }, { problem, brief, tex }) => ({
      at: brief(problem.at),
      value: brief(value),
      context: tex(total) === tex(value) ? undefined : 'reordered',
    }),
  );

function marks(own, sheet, step) {
  const points = plottedPoints(sheet.problem.points, sheet);
  const part = step && own.partAt(step, points);
  return [
    { kind: 'curve', tone: 'blue', at: curveThrough(points, degreeIn(sheet)), legend: '$P(x)$' },
    ...(part
      ? [
          {
            kind: 'curve',
            tone: 'accent',
            dash: 'dashed',
            at: curveThrough(part.points, part.points.length - 1),
            legend: `$${part.name}$`,
          },
        ]
      : []),
  ];
}

/**
 * The write-up of an interpolating polynomial, from what is its own:
 * - `coefficientSum(k, sheet)` and `valueSum(sheet)`: the trees that give aₖ and the value.
 * - `partAt(step, plotted points)`: the `name` and `points` of the polynomial that a step builds, if any.
 */
export const polynomialPresenter = (own) =>
  dataPresenter({
    curveName: 'P',
    formulas: own.formulas,
    summary,
    summaryLines: (sheet) => [equation('P(x)', sheet.formulaTex(resultPolynomial(sheet, DESCENDING)))],
    steps: {
      ...own.steps,
      collect: wordedStep(
        'interpolation.collect',
        eachItem((a, k, sheet) => workedSeries(`a_{${k}}`, own.coefficientSum(k, sheet), a, sheet)),
        namesInPart('a'),
      ),
      expanded: expandedStep,
      value: valueStep(own),
    },
    tables: (sheet) => [own.table(sheet), coefficientTable(sheet)],
    followsStep: true,
    marks: (sheet, step) => marks(own, sheet, step),
  });
