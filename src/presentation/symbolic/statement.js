import { notationTex } from '../../engine/symbolic/notation.js';
import { operationById } from '../../engine/symbolic/problem.js';
import { equation } from '../lines.js';
import { problemTex } from './problemTex.js';
import { localTex, wordRemark } from './wording.js';

function inputsOf(problem, { t, decimalSep }) {
  const written = (tree) => `$${localTex(notationTex(tree), decimalSep)}$`;
  const input = (name, value) => ({ label: t(`symbolic.fields.${name}`), value });
  return operationById(problem.operation).fields.flatMap(({ key, type, label = key }) => {
    const value = problem[key];
    if (type === 'bounds')
      return value ? [input('from', written(value[0])), input('to', written(value[1]))] : [];
    if (type === 'choice') return input(label, t(`symbolic.sides.${value}`));
    return input(label, type === 'point' ? written(value) : `$${[value].flat().join(',\\ ')}$`);
  });
}

/** The `problem` part of an entry's worksheet. */
export function problemOf(problem, wording) {
  const tex = problemTex(problem, wording);
  const sides = problem.equations?.map((trees) =>
    trees.map((tree) => localTex(notationTex(tree), wording.decimalSep)),
  );
  const key = `symbolic.operations.${problem.operation}.statement`;
  return {
    brief: sides ? sides.map((pair) => `$${pair.join('=')}$`).join('; ') : `$${tex}$`,
    statement: wordRemark({ key, parts: { unknowns: problem.var } }, wording),
    lines: [sides?.length === 1 ? equation(...sides[0]) : equation(tex)],
    inputs: inputsOf(problem, wording),
    table: null,
  };
}
