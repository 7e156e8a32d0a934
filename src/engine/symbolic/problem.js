import { double } from '../arithmetic/double.js';
import { evaluate } from '../expression/compile.js';
import { InputError, attempt } from '../expression/inputError.js';
import { parseEquation, parseExpression } from '../expression/parse.js';
import { number, someNode, variablesOf } from '../expression/tree.js';

const MOST_EQUATIONS = 6;
const USUAL_LETTERS = 'xyztnk';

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

function reject(reason, facts) {
  throw new InputError({ key: `symbolic.input.${reason}`, facts });
}

const isInfinity = (node) => node.type === 'constant' && node.name === 'inf';
const withoutSign = (tree) => (tree.type === 'neg' ? tree.args[0] : tree);
const valueOf = (tree) => evaluate(tree, { ar: double });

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

function likeliestLetters({ letters = [] }, count) {
  const place = (name) => `${USUAL_LETTERS}${name}`.indexOf(name);
  return [...letters].sort((a, b) => place(a) - place(b)).slice(0, count);
}

function readLetters(text, { letters = [] }) {
  if (/[^a-df-z ]/i.test(text)) reject('notALetter');
  const typed = text.match(/[a-z]/gi) ?? [];
  return [...new Set(typed.map((name) => (letters.includes(name) ? name : name.toLowerCase())))];
}

function readPoint(text, { finite, whole }, problem, syntax) {
  const tree = parseExpression(text, syntax);
  const size = withoutSign(tree);
  if (someNode(tree, isInfinity) && (finite || !isInfinity(size)))
    reject(finite ? 'finite' : 'infinityAlone');
  if (variablesOf(tree).includes(problem.var)) reject('holdsVariable', { name: problem.var });
  if (whole && !isInfinity(size) && !variablesOf(tree).length && !Number.isInteger(valueOf(tree)))
    reject('wholeBounds');
  if (!isInfinity(size) && !variablesOf(tree).length && !Number.isFinite(valueOf(tree))) reject('notReal');
  return tree;
}

const READERS = {
  point: readPoint,
  letter(text, field, problem) {
    const names = readLetters(text, problem);
    if (names.length > 1) reject('notALetter');
    return (
      names[0] ??
      (problem.letters?.includes(field.default) ? null : likeliestLetters(problem, 1)[0]) ??
      field.default
    );
  },
  letters(text, field, problem) {
    const names = readLetters(text, problem);
    const absent = problem.letters && names.find((name) => !problem.letters.includes(name));
    if (absent && problem.letters.length) reject('absentUnknown', { name: absent });
    if (names.length) return names;
    return problem.letters?.length ? likeliestLetters(problem, problem.equations.length) : ['x'];
  },
  int(text, { min, max }) {
    const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
    return value >= min && value <= max ? value : reject('order', { min, max });
  },
  choice: (text, { options }) => (options.includes(text) ? text : reject('choice')),
  bounds(texts, field, ...context) {
    const filled = texts.filter((text) => text.trim());
    if (!filled.length && field.optional) return null;
    if (filled.length !== 2) reject(field.optional ? 'bothOrNoBounds' : 'bothBounds');
    return texts.map((text) => readPoint(text, field, ...context));
  },
};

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
