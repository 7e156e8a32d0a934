import { ARITHMETICS, arithmeticOf } from '../arithmetic/index.js';
import { evaluate } from './compile.js';
import { attempt } from './inputError.js';
import { parseEquation, parseExpression } from './parse.js';
import { toText } from './toText.js';

const { E, PI, sin, cos, tan, sqrt, exp } = Math;
const x = 0.7;
const IN_X = { variables: ['x'] };

function valueOf(text, options, name = 'double') {
  const ar = arithmeticOf(name);
  const tree = parseExpression(text, { ...IN_X, ...options });
  return ar.toNumber(evaluate(tree, { ar, at: { x: ar.from(x) }, ...options }));
}
const errorOf = (text, options) => attempt(() => parseExpression(text, { ...IN_X, ...options })).error;

const READINGS = {
  products: {
    '2x': 2 * x,
    '3sin(x)': 3 * sin(x),
    'x(x+1)': x * (x + 1),
    '(x+1)(x-1)': x * x - 1,
    'xe^x': x * exp(x),
    '2pi x': 2 * PI * x,
    xsinx: x * sin(x),
    'x 2^x': x * 2 ** x,
    '(x+1)3^x': (x + 1) * 3 ** x,
    'x^2 2^x': x * x * 2 ** x,
  },
  powers: { '-x^2': -0.49, '2^3^2': 512, '2^-x': 2 ** -x, 'x**2': 0.49, 'x²': 0.49, 'x⁻¹': 1 / x },
  'left to right': { '1/2x': x / 2, 'e^2x': E * E * x },
  'bare arguments': {
    'sin x': sin(x),
    'sin 2x': sin(2 * x),
    'sin x^2': sin(x * x),
    'sin x cos x': sin(2 * x) / 2,
  },
  'powers of functions': { 'sin^2(x)': sin(x) ** 2, 'sin(x)^2': sin(x) ** 2, 'sin^-1(x)': Math.asin(x) },
  numbers: { '1e-8': 1e-8, '2.5E3': 2500, '.5': 0.5, '5.': 5 },
  'the constant e': { '2e': 2 * E, '2e^x': 2 * exp(x), '2e-x': 2 * E - x },
  signs: { '5−1–2': 2, '2×3·4÷8': 3, '√x': sqrt(x), π: PI, '|x-|-2||': 1.3, '2[1+{2}]': 6 },
  'spaces and letter case': { '\t2\u00a0*\u2009x\n': 2 * x, 'SIN(X)+Pi': sin(x) + PI },
  functions: {
    'asin(1)+arcsin(1)': PI,
    'asinh(3/4)': Math.LN2,
    'sec x': 1 / cos(x),
    'csc x': 1 / sin(x),
    'cot x': 1 / tan(x),
    'acot(-1)': 0.75 * PI,
    'cbrt(-27)': -3,
  },
  Spanish: { 'sen x': sin(x), 'tg x': tan(x), 'arcsen 1': PI / 2, 'arctg 1': PI / 4, 'senh(ln 2)': 0.75 },
  logarithms: { 'log(100)': 2, 'log10(x)': Math.log10(x), 'log2(8)': 3, 'log(81, 3)': 4 },
  'real roots': { '(-8)^(1/3)': -2, '(-8)^(2/3)': 4, '(-32)^(-3/5)': -1 / 8, '(-x)^(2/3)': Math.cbrt(0.49) },
};

describe.each(Object.entries(READINGS))('%s', (_, readings) => {
  test.each(Object.entries(readings))('%j is %d', (text, expected) => {
    for (const name of ARITHMETICS) expect(valueOf(text, {}, name) / expected).toBeCloseTo(1, 14);
  });
});

test('degree mode takes and gives degrees', () => {
  expect(valueOf('sec(60) + atan(1)', { angleUnit: 'deg' })).toBeCloseTo(47, 12);
});

test('a comma is a decimal point only with the comma setting, and a dot always is', () => {
  expect(valueOf('1,5 + 2.5 + log(8; 2)', { decimalSep: ',' })).toBeCloseTo(7, 14);
  expect(errorOf('1,5')).toEqual({ key: 'input.strayComma', position: 1, hint: { key: 'input.commaHint' } });
});

test.each([
  ['1/2x', 'input.reading.quotient'],
  ['e^2x', 'input.reading.power'],
  ['(1/2)x', undefined],
  ['e^(2x)', undefined],
])('%s has the hint %s', (text, key) => {
  expect(parseEquation(text, IN_X).hint?.key).toBe(key);
});

test.each([
  ['f(x) = x^2-2', ['x'], ['x^2 - 2']],
  ['cos x = x', ['x'], ['cos(x)', 'x']],
  ['x = cos x', ['x'], ['x', 'cos(x)']],
  ["y' = x+y", ['x', 'y'], ['x + y']],
])('the sides of %s', (text, variables, sides) => {
  const { left, right } = parseEquation(text, { variables });
  expect([left, right].filter(Boolean).map(toText)).toEqual(sides);
});

test.each([
  ['', 'empty', 0],
  ['x2', 'missingOperator', 1],
  ['2 3', 'missingOperator', 2],
  ['2 3^x', 'missingOperator', 2],
  ['1.2.3', 'strayPoint', 3],
  ['x+', 'missingAfter', 2],
  ['*x', 'missingBefore', 0],
  ['sin()', 'emptyBrackets', 4],
  ['2(x+1', 'unclosedBracket', 1],
  ['x+1)', 'unopenedBracket', 3],
  ['(x]', 'mismatchedBracket', 2],
  ['x=1', 'misplaced', 1],
  ['1+floor(x)', 'unknownSymbol', 2],
  ['x+😀', 'unknownSymbol', 2],
  ['ln^-1(x)', 'noInverse', 0],
])('%j is refused as %s, with the caret at %d', (text, reason, position) => {
  expect(errorOf(text)).toMatchObject({ key: `input.${reason}`, position });
});

test('an unknown letter gets a hint to use x', () => {
  expect(errorOf('2t')).toMatchObject({
    position: 1,
    facts: { name: 't' },
    hint: { key: 'input.allowedVariables.1' },
  });
});

test('2,000 characters are read, and one more is refused', () => {
  expect(valueOf('+x'.repeat(1000))).toBeCloseTo(700, 9);
  expect(errorOf(`${'+x'.repeat(1000)} `).key).toBe('input.tooLong');
});

test.each([
  ['(', ')'],
  ['abs(', ')'],
  ['abs ', ''],
  ['-', ''],
])('100 levels of %j are read, and one more is refused', (opener, closer) => {
  const nested = (levels) => `${opener.repeat(levels)}x${closer.repeat(levels)}`;
  expect(valueOf(nested(100))).toBe(x);
  expect(errorOf(nested(101)).key).toBe('input.tooDeep');
});
