import { call, div } from '../../../engine/expression/tree.js';
import { range } from '../../../engine/lists.js';
import { inOrder } from '../../../engine/methods/linear/matrices.js';
import { equation } from '../../lines.js';
import { squared } from '../trees.js';
import { factorsAfter, finalFactors, isCholesky, namedFactors, upperName } from './factors.js';
import { componentOf, indexed, lessProducts, numbersLine, vectorLine } from './notation.js';
import { counted, rowSteps, swapTex } from './rowSteps.js';
import { substitutionStep } from './substitutionSteps.js';
import { foundBy } from './system.js';

/** The tree of aᵢⱼ less what the stages before k have accounted for. */
function remainder(i, j, k, { a, l, u }, sheet) {
  const pairs = range(0, k).map((s) => [l(i, s), u(s, j)]);
  return lessProducts(a(i, j), pairs, sheet.ar, isCholesky(sheet) && i === j ? squared : undefined);
}

/** The step that finds column k of L or row k of U. `placeAt(k, other)` is one of the entries that it finds. */
function stageStep(kind, name, placeAt) {
  function matrix({ facts: { stage: k } }, sheet, index) {
    return { name, rows: factorsAfter(index + 1, sheet)[name], boxed: [k, k] };
  }
  function lines(step, sheet, index) {
    const k = step.facts.stage;
    const factors = factorsAfter(index + 1, sheet);
    const isUnit = factors.unit === factors[name];
    const pivot = (name === 'L' ? factors.u : factors.l)(k, k);
    function entryLine([i, j]) {
      const rest = remainder(i, j, k, factors, sheet);
      const divided = i === j ? call('sqrt', rest) : div(rest, pivot);
      const tree = isUnit || isCholesky(sheet) ? divided : rest;
      return sheet.worked(indexed(name.toLowerCase(), i, j), tree, factors[name][i][j]);
    }
    const places = range(isUnit ? k + 1 : k, factors.A.length).map((other) => placeAt(k, other));
    return [...places.map(entryLine), numbersLine(matrix(step, sheet, index), sheet)];
  }
  return {
    matrix,
    lines,
    title: ({ facts }, { t }) => t(`linear.step.${kind}`, { stage: facts.stage + 1 }),
    sentence: ({ facts: { stage } }, { method, problem, t }) => {
      const when = stage === 0 ? 'first' : stage === problem.A.length - 1 ? 'last' : 'next';
      return t(
        [when, 'next'].map((key) => `linear.${method.id}.${kind}.${key}`),
        { stage: stage + 1 },
      );
    },
  };
}

function candidateLines({ values, facts: { column: k } }, sheet, index) {
  const factors = factorsAfter(index, sheet);
  return range(k, factors.A.length).map((i) =>
    sheet.worked(null, remainder(i, k, k, factors, sheet), values.candidates[i]),
  );
}

function reordered({ facts: { row, column } }, sheet, index) {
  const { A, P } = factorsAfter(index + 1, sheet);
  return { name: P ? 'PA' : 'A', rows: A, markedRows: [column, row ?? column] };
}

const swapStep = {
  matrix: reordered,
  title: ({ facts }, { t }) => t('linear.step.swap.title', counted(facts)),
  lines(step, sheet, index) {
    const swapped = reordered(step, sheet, index);
    const lower = { ...swapped, name: 'L', rows: factorsAfter(index + 1, sheet).L };
    return [
      ...candidateLines(step, sheet, index),
      equation(swapTex(step.facts)),
      ...[swapped, ...(step.facts.column ? [lower] : [])].map((shown) => numbersLine(shown, sheet)),
    ];
  },
  sentence({ values: { candidates }, facts }, { ar, say, t }) {
    const [passed, pivot] = [candidates[facts.column], candidates[facts.row]];
    const why = ar.isZero(passed) ? 'zero' : 'negligible';
    return `${say(`linear.step.pivot.${why}`, { passed, pivot }, counted(facts))} ${t('linear.step.swap.after')}`;
  },
};

const factorsStep = {
  matrix: (_, sheet) => ({ rows: finalFactors(sheet).U }),
  title: (_, sheet) =>
    sheet.t('linear.step.factors.title', {
      left: finalFactors(sheet).P ? 'PA' : 'A',
      upper: upperName(sheet),
    }),
  lines(_, sheet) {
    const { P, order } = finalFactors(sheet);
    const matrices = namedFactors(sheet).map((factor) => numbersLine(factor, sheet));
    return P ? [...matrices, vectorLine('Pb', inOrder(sheet.problem.b, order), sheet)] : matrices;
  },
  sentence: (_, sheet) =>
    sheet.t('linear.step.factors.sentence', {
      right: finalFactors(sheet).P ? 'Pb' : 'b',
      upper: upperName(sheet),
    }),
};

export const factorSteps = {
  lower: stageStep('lower', 'L', (k, i) => [i, k]),
  upper: stageStep('upper', 'U', (k, j) => [k, j]),
  swap: swapStep,
  noPivot: { ...rowSteps.noPivot, matrix: reordered, lines: candidateLines },
  factors: factorsStep,
  forward: substitutionStep('forward', (sheet) => {
    const { L, l, order } = finalFactors(sheet);
    const { b } = sheet.problem;
    return { rows: L, right: inOrder(b, order), entry: l, constant: (i) => componentOf('b', b, order[i]) };
  }),
  back: substitutionStep('back', (sheet) => {
    const { U, u } = finalFactors(sheet);
    const y = foundBy('forward', sheet.run);
    return { rows: U, right: y, entry: u, constant: (i) => componentOf('y', y, i) };
  }),
};
