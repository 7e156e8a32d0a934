import { placeOfLargest } from '../../../engine/methods/vectors.js';
import { equation } from '../../lines.js';
import { errorPlot, iterationAxis } from '../iterative.js';
import { indexed, openingTex, tupleTex, typedLine } from '../linear/notation.js';
import { componentItems } from '../linear/system.js';
import { tableOf } from '../tables.js';
import { powerSteps } from './steps.js';

function problem(sheet) {
  const { A } = sheet.run.inputs;
  return {
    brief: sheet.t('eigen.brief', { size: A.length, row: openingTex(A[0], sheet) }),
    statement: sheet.t('eigen.statement'),
    lines: [typedLine(A, { name: 'A' }, sheet), equation('x', tupleTex(sheet.problem.x0, sheet))],
  };
}

function answer(sheet) {
  const { status, result, facts } = sheet.run;
  const [decimals, ...vectorDecimals] = facts.decimals;
  const found = facts.isDominant ? 'eigen.dominantPair' : 'eigen.pair';
  return {
    heading: sheet.t(status === 'converged' ? found : 'run.lastEstimate'),
    items: [
      { label: '$\\lambda$', value: sheet.cell(result.eigenvalue, { decimals }) },
      ...componentItems(result.eigenvector, vectorDecimals, sheet),
    ],
    lines: [],
  };
}

function iterationTable({ run, problem: { x0 }, ar, t, cell }) {
  const rows = run.steps.slice(0, run.iterations + 1).map((step) => step.values);
  const columns = [
    ['$k$', (_, k) => String(k)],
    ['$\\lambda$', ({ eigenvalue }) => cell(eigenvalue)],
    ...x0.map((_, i) => [`$${indexed('x', i)}$`, ({ eigenvector }) => cell(eigenvector[i])]),
    [t('eigen.scaleFactor'), ({ y }) => cell(y?.[placeOfLargest(y, ar)])],
    [t('run.errorPlot.title'), ({ error }) => cell(error)],
  ];
  return tableOf(t('run.iterationTable'), rows, columns, run.status === 'converged' ? run.iterations : null);
}

function eigenvaluePlot({ run, ar, t }) {
  const pointAt = (k) =>
    run.steps[k]?.kind === 'estimate' ? [[k, ar.toNumber(run.steps[k].values.eigenvalue)]] : [];
  return {
    id: 'eigenvalue',
    title: t('eigen.plot.title'),
    caption: t('eigen.plot.caption'),
    followsStep: true,
    sceneAt: (selected) => ({
      x: iterationAxis(run, 'k'),
      y: { label: '$\\lambda$' },
      marks: [
        { kind: 'path', tone: 'accent', shape: 'circle', points: run.steps.flatMap((_, k) => pointAt(k)) },
        {
          kind: 'points',
          tone: 'green',
          shape: 'diamond',
          points: run.status === 'converged' ? pointAt(run.iterations) : [],
        },
        { kind: 'points', tone: 'blue', shape: 'ring', points: pointAt(selected) },
      ],
    }),
  };
}

export const powerMethod = {
  formulas: () => [
    equation('y', 'Ax^{(k-1)}'),
    equation('\\lambda^{(k)}', 'y_p\\quad(x_p^{(k-1)}=1)'),
    equation('c', 'y_q\\quad(\\lvert y_q\\rvert=\\lVert y\\rVert_\\infty)'),
    equation('x^{(k)}', '\\frac{y}{c}'),
  ],
  problem,
  answer,
  steps: powerSteps,
  tables: (sheet) => [iterationTable(sheet)],
  plots: (sheet) =>
    sheet.run.iterations
      ? [eigenvaluePlot(sheet), errorPlot((k) => [k, sheet.run.steps[k].values.error], sheet, 'k')]
      : [],
};
