import { attempt } from '../expression/inputError.js';
import { parseEquation, parseExpression } from '../expression/parse.js';
import { number, someNode, variablesOf } from '../expression/tree.js';
import { READERS, isInfinity, reject } from './optionReaders.js';

const MOST_EQUATIONS = 6;

const letter = (name, label) => ({ key: 'var', type: 'letter', label, default: name });
const order = (min, max, usual) => ({ key: 'order', type: 'int', min, max, default: usual });

/** Each operation's option fields, in the order of the screen. Every value is text; bounds are two texts. */
export const OPERATIONS = [
  { id: 'derivative', fields: [letter('x'), order(1, 20, '1')] },
  {
    id: 'integral',
    fields: [letter('x'), { key: 'bounds', type: 'bounds', optional: true, default: ['', ''] }],
  },
  {
    id: 'limit',
    fields: [
      letter('x'),
      { key: 'point', type: 'point', default: '0' },
      { key: 'side', type: 'choice', options: ['both', 'left', 'right'], default: 'both' },
    ],
  },
  {
    id: 'series',
    fields: [letter('x'), { key: 'center', type: 'point', finite: true, default: '0' }, order(0, 30, '4')],
  },
  {
    id: 'sum',
    fields: [letter('n', 'index'), { key: 'bounds', type: 'bounds', whole: true, default: ['1', '∞'] }],
  },
  { id: 'solve', fields: [{ key: 'var', type: 'letters', label: 'unknowns', default: '' }] },
  { id: 'simplify', fields: [] },
  { id: 'expand', fields: [] },
  { id: 'factor', fields: [] },
];

export const operationById = (id) => OPERATIONS.find((operation) => operation.id === id);

export const defaultOptions = (id) =>
  Object.fromEntries(operationById(id).fields.map((field) => [field.key, field.default]));

/** The operation's own options and no others. A missing letter is left to be read from the expression. */
export function optionsOf({ operation, options = {} }) {
  const given = { ...options, var: options.vars?.join(' ') ?? options.var?.replace(/[\s,;]+/g, ' ') ?? '' };
  return Object.fromEntries(
    operationById(operation).fields.map((field) => [field.key, given[field.key] ?? field.default]),
  );
}

/** Each equation of a system, with the text before it blanked so that error positions stay true. */
function splitSystem(text, decimalSep) {
  const pieces = [];
  let [depth, start] = [0, 0];
  for (let index = 0; index <= text.length; index++) {
    const sign = text[index];
    depth += Number('([{'.includes(sign)) - Number(')]}'.includes(sign));
    const isComma =
      sign === ',' && (decimalSep === '.' ? text.includes('=', index) : text[index + 1] === ' ');
    if (sign !== undefined && (depth > 0 || !(isComma || sign === ';' || sign === '\n'))) continue;
    pieces.push(text.slice(start, index).padStart(index));
    start = index + 1;
  }
  const filled = pieces.filter((piece) => piece.trim());
  return filled.length ? filled : [text];
}

function readExpression(operation, text, syntax) {
  if (operation !== 'solve') {
    const typed = parseExpression(text, syntax);
    return { typed, trees: [typed], hint: attempt(() => parseEquation(text, syntax)).value?.hint ?? null };
  }
  const read = splitSystem(text, syntax.decimalSep).map((piece) => parseEquation(piece, syntax));
  if (read.length > MOST_EQUATIONS) reject('tooManyEquations', { limit: MOST_EQUATIONS });
  const equations = read.map(({ left, right }) => [left, right ?? number(0)]);
  return { equations, trees: equations.flat(), hint: read.find(({ hint }) => hint)?.hint ?? null };
}

/**
 * Reads `{ operation, expression, options }` into `{ problem, errors }`. `errors` is null or Notices by field, the
 * expression's under "expression". `problem` holds what could be read: `typed` (a tree) or `equations` (pairs of
 * trees), their `letters`, a `hint` about a doubtful reading, and each option under its key.
 */
export function readSymbolicProblem(request, { decimalSep = '.' } = {}) {
  const { operation, expression } = request;
  const problem = { operation };
  if (!operationById(operation)) return { problem, errors: { operation: { key: 'symbolic.input.choice' } } };
  const syntax = { symbolic: true, decimalSep };
  const errors = {};
  const read = (key, reader) => {
    const { value, error } = attempt(reader);
    if (error) errors[key] = error;
    else Object.assign(problem, value);
  };
  read('expression', () => {
    const { trees, ...parsed } = readExpression(operation, expression, syntax);
    if (trees.some((tree) => someNode(tree, isInfinity))) reject('infinityInExpression');
    return { ...parsed, letters: [...new Set(trees.flatMap(variablesOf))].sort() };
  });
  const options = optionsOf(request);
  for (const field of operationById(operation).fields)
    read(field.key, () => ({ [field.key]: READERS[field.type](options[field.key], field, problem, syntax) }));
  return { problem, errors: Object.keys(errors).length ? errors : null };
}
