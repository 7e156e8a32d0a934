import { parseExpression } from '../engine/expression/parse.js';
import { div, sub } from '../engine/expression/tree.js';
import { lineWriters, operand } from './worked.js';

const precision = { digits: 2, arithmetic: 'double', rounding: 'round', angleUnit: 'rad' };
const { worked, evaluated } = lineWriters({ precision, decimalSep: '.' });
const difference = (a, b) => sub(operand('a', a), operand('b', b));

test('a line shows the formula, its numbers and its outcome', () => {
  expect(worked('d', difference(2, -0.5), 2.5, { isAnswer: true }).sides).toEqual([
    'd',
    'a-b',
    '2-(-0.5)',
    '\\answer{2.50}',
  ]);
});

test('operands that cancel show the decimals that the outcome needs', () => {
  const { sides } = worked('d', difference(Math.PI, 3.1415), Math.PI - 3.1415);
  expect(sides.slice(2)).toEqual(['3.14159265-3.1415', '9.27{\\,\\times\\,}10^{-5}']);
});

test('an outcome that rounding made is not called equal', () => {
  expect(worked('d', difference(0.3, 0.3), 5e-17).sides.at(-1)).toMatch(/^\\approx/);
});

test('a line ends where its values do', () => {
  expect(worked('q', div(operand('a', 1), operand('b', 0)), Infinity).sides.at(-1)).toBe('\\frac{1}{0}');
  expect(worked('d', difference(NaN, 1), NaN).sides).toEqual(['d', 'a-b']);
});

test('a long function is not written out again', () => {
  const tree = parseExpression(Array(30).fill('x').join('+'), { variables: ['x'] });
  expect(evaluated('f', { tree }, { x: operand('x_0', 2) }, 60).sides).toEqual(['f(x_0)', 'f(2)', '60']);
});
