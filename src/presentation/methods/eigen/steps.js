import { add, call, div, sub } from '../../../engine/expression/tree.js';
import { differenceOf, distanceOf, placeOfLargest } from '../../../engine/methods/vectors.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { againstTolerance, withVerdict } from '../iterative.js';
import {
  componentOf,
  indexed,
  iterateName,
  iterateOf,
  normTex,
  rowTree,
  vectorLine,
} from '../linear/notation.js';
import { wordedStep } from '../wordedStep.js';

const lambdaAt = (k) => `\\lambda^{(${k})}`;

// The start is step 0, so a step's index is also its iteration k.
function productLines({ values: { y } }, sheet, k) {
  const { run, problem, ar, worked } = sheet;
  const x = run.steps[k - 1].values.eigenvector;
  const termsOf = (row) => row.map((entry, j) => [entry, iterateOf(x, j, k - 1)]);
  return [
    equation('y', `Ax^{(${k - 1})}`),
    ...problem.A.map((row, i) =>
      worked(indexed('y', i), rowTree(ar.zero, termsOf(row), sheet), y[i], { formula: null }),
    ),
  ];
}

/** The lines that divide the vector `letter` by its first entry of largest size, to make x⁽ᵏ⁾. */
function scalingLines(letter, vector, scaled, k, { ar, worked }) {
  const place = placeOfLargest(vector, ar);
  const factor = operand('c', vector[place]);
  return [
    worked('c', componentOf(letter, vector, place), factor.value),
    ...scaled.map((value, i) =>
      worked(iterateName(i, k), div(componentOf(letter, vector, i), factor), value),
    ),
  ];
}

function moveLines({ eigenvalue, eigenvector: x, valueMove, vectorMove }, last, k, sheet) {
  const { ar, worked } = sheet;
  const previous = last.eigenvector;
  const hasFlipped = ar.gt(distanceOf(x, previous, ar), vectorMove);
  const i = placeOfLargest(differenceOf(x, hasFlipped ? previous.map(ar.neg) : previous, ar), ar);
  const valueChange = sub(operand(lambdaAt(k), eigenvalue), operand(lambdaAt(k - 1), last.eigenvalue));
  const vectorChange = (hasFlipped ? add : sub)(iterateOf(x, i, k), iterateOf(previous, i, k - 1));
  const vectorName = normTex(`x^{(${k})}${hasFlipped ? '+' : '-'}x^{(${k - 1})}`);
  return [
    againstTolerance(worked(null, call('abs', valueChange), valueMove), valueMove, sheet),
    againstTolerance(worked(vectorName, call('abs', vectorChange), vectorMove), vectorMove, sheet),
  ];
}

const estimate = {
  titleInLines: true,
  title: ({ values }, { tex }, k) => `$${lambdaAt(k)}=${tex(values.eigenvalue)}$`,
  lines(step, sheet, k) {
    const { y, eigenvalue, eigenvector } = step.values;
    const last = sheet.run.steps[k - 1].values;
    const place = placeOfLargest(last.eigenvector, sheet.ar);
    return [
      ...productLines(step, sheet, k),
      sheet.worked(lambdaAt(k), componentOf('y', y, place), eigenvalue, { isAnswer: true }),
      ...scalingLines('y', y, eigenvector, k, sheet),
      ...(k > 1 ? moveLines(step.values, last, k, sheet) : []),
    ];
  },
  sentence(step, sheet, k) {
    const place = placeOfLargest(sheet.run.steps[k - 1].values.eigenvector, sheet.ar) + 1;
    return withVerdict(
      sheet.say('eigen.step', { eigenvalue: step.values.eigenvalue }, { place }),
      step,
      sheet,
      k,
    );
  },
};

const start = wordedStep('eigen.start', ({ values: { eigenvector } }, sheet) => {
  const { problem, ar } = sheet;
  const isScaled = ar.isZero(distanceOf(problem.x0, eigenvector, ar));
  const scaling = isScaled ? [] : scalingLines('x', problem.x0, eigenvector, 0, sheet);
  return [...scaling, vectorLine('x^{(0)}', eigenvector, sheet)];
});

const vanished = {
  title: (_, { t }) => t('eigen.vanished.title'),
  lines: productLines,
  sentence: (_, { t }) => t('eigen.vanished.why'),
};

export const powerSteps = { start, estimate, vanished };
