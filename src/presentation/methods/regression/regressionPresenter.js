import { degreeOf } from '../../../engine/methods/data/polynomials.js';
import { recordedItems, recordedValues } from '../../../engine/run/recorded.js';
import { equation } from '../../lines.js';
import { curveThrough } from '../curveThrough.js';
import { coefficientItems, coefficientTable, dataPresenter, pointColumns } from '../data/dataPresenter.js';
import { judgedCell } from '../data/doubts.js';
import { xAxisOver } from '../data/plots.js';
import { answerTex, atAsked } from '../data/steps.js';
import { resultPolynomial } from '../data/terms.js';
import { tableOf } from '../tables.js';
import { wordedStep } from '../wordedStep.js';
import { fitAt, qualitySteps } from './quality.js';
import { fromOne, sumSteps, sumTable } from './sums.js';

const FIT = '\\hat{y}';

const fittedPoints = ({ run, problem }) =>
  recordedItems('residuals', run.steps).map((row, i) => ({ ...problem.points[i], ...row }));

/** One of `y`, `fit` and `residual` against x, in doubles. */
const plotted = (key, sheet) =>
  fittedPoints(sheet).map((point) => [point.x, point[key]].map(sheet.ar.toNumber));

function stats(sheet) {
  const { run, t, cell } = sheet;
  const [{ standardError }] = recordedValues('quality', run.steps);
  return [
    { label: 'R²', value: judgedCell(run.result.r2, sheet) },
    { label: t('regression.standardError'), value: cell(standardError) },
  ];
}

const valueStep = wordedStep(
  'regression.value',
  (_, sheet) => [
    sheet.worked(atAsked(FIT, sheet), fitAt(sheet.problem.at, sheet), sheet.run.result.value, {
      formula: null,
      isAnswer: true,
    }),
  ],
  (_, { run, problem, brief }) => ({ at: brief(problem.at), value: brief(run.result.value) }),
);

const residualTable = (sheet) =>
  tableOf(sheet.t('regression.residualTable'), fittedPoints(sheet), [
    ...pointColumns(sheet, fromOne),
    [`$${FIT}_i$`, ({ fit }) => judgedCell(fit, sheet)],
    [`$e_i=y_i-${FIT}_i$`, ({ residual }) => sheet.cell(residual)],
  ]);

function marks(sheet) {
  const { run, ar, t } = sheet;
  const fits = plotted('fit', sheet);
  const segments = plotted('y', sheet).map((point, i) => [point, fits[i]]);
  const at = curveThrough(fits, degreeOf(run.result.coefficients, ar));
  return [
    { kind: 'curve', tone: 'blue', at, legend: t('regression.plot.fit') },
    { kind: 'segments', tone: 'red', dash: 'dotted', segments, legend: t('regression.plot.residual') },
  ];
}

function residualScene(sheet) {
  const points = plotted('residual', sheet);
  return {
    x: xAxisOver(points),
    y: { label: sheet.t('regression.plot.residual'), includeZero: true },
    marks: [
      { kind: 'level', tone: 'blue', y: 0 },
      {
        kind: 'segments',
        tone: 'red',
        dash: 'dotted',
        segments: points.map((point) => [[point[0], 0], point]),
      },
      { kind: 'points', tone: 'accent', shape: 'circle', points },
    ],
  };
}

/** The write-up of a least-squares fit. Its own `steps` set out the normal equations and solve them. */
export const regressionPresenter = ({ formulas, steps }) =>
  dataPresenter({
    curveName: FIT,
    formulas,
    numbering: () => fromOne,
    summary: (sheet) => ({
      heading: sheet.t('regression.heading'),
      items: coefficientItems(sheet.run.result.coefficients, sheet),
    }),
    summaryLines: (sheet) => [equation(FIT, sheet.formulaTex(resultPolynomial(sheet)))],
    stats,
    steps: {
      ...sumSteps,
      ...steps,
      fit: wordedStep('regression.fit', (_, sheet) => [
        equation(FIT, answerTex(resultPolynomial(sheet), sheet)),
      ]),
      ...qualitySteps,
      value: valueStep,
    },
    tables: (sheet) => [residualTable(sheet), sumTable(sheet), coefficientTable(sheet)],
    followsStep: false,
    marks,
    furtherPlots: (sheet) => [
      {
        id: 'residuals',
        title: sheet.t('regression.plot.residuals'),
        caption: sheet.t('regression.plot.residualCaption'),
        followsStep: false,
        sceneAt: () => residualScene(sheet),
      },
    ],
  });
