import { ARITHMETICS, arithmeticOf } from '../arithmetic/index.js';
import { compile, evaluate } from './compile.js';
import { parseExpression } from './parse.js';

const variables = ['x', 'y'];
const compiled = (text, ar) => compile(parseExpression(text, { variables }), { ar, variables });

describe.each(ARITHMETICS)('in %s', (name) => {
  const ar = arithmeticOf(name);
  const [x, y] = [ar.from(4), ar.from(-2)];
  const withSpy = (operation) => ({ ...ar, [operation]: jest.fn(ar[operation]) });

  const OPERANDS = Object.entries({ 2: 2, x: 4, y: -2, '(x+x)': 8 });
  test.each([
    ['+', (a, b) => a + b],
    ['-', (a, b) => a - b],
    ['*', (a, b) => a * b],
    ['/', (a, b) => a / b],
    ['^', (a, b) => a ** b],
  ])('%s takes constants, variables and parts on either side', (sign, operate) => {
    for (const [left, a] of OPERANDS)
      for (const [right, b] of OPERANDS)
        expect(ar.toNumber(compiled(left + sign + right, ar)(x, y))).toBe(operate(a, b));
  });

  test.each([
    ['8^(1/3)', '2'],
    ['1000^(1/3)', '10'],
    ['4^0.5', '2'],
    ['log(1000)', '3'],
    ['9^9^9', 'Infinity'],
    ['sinh(1e9)', 'Infinity'],
    ['1e999999999', 'Infinity'],
    ['sqrt(-1)^0', 'NaN'],
    ['(-4)^0.5', 'NaN'],
  ])('%s is exactly %s', (text, expected) => {
    expect(ar.toText(evaluate(parseExpression(text), { ar }))).toBe(expected);
  });

  test('a term in x alone is computed once for each x', () => {
    const spied = withSpy('exp');
    const f = compiled('y e^(2x - 8)', spied);
    expect([f(x, y), f(x, ar.one), f(ar.from(4), ar.two)].map(ar.toNumber)).toEqual([-2, 1, 2]);
    expect(spied.exp).toHaveBeenCalledTimes(1);
    expect(ar.toNumber(f(ar.from(4.5), ar.two))).toBeCloseTo(2 * Math.E, 14);
  });

  test('equal subexpressions are computed once for each point', () => {
    const spied = withSpy('sqrt');
    const f = compiled('sqrt(x y + 12) + 1/sqrt(x y + 12)', spied);
    expect([f(x, y), f(x, ar.one), f(ar.from(-11), ar.one)].map(ar.toNumber)).toEqual([2.5, 4.25, 2]);
    expect(spied.sqrt).toHaveBeenCalledTimes(3);
  });

  test('parts that differ only in their order stay apart', () => {
    expect(ar.toNumber(compiled('(x - y)/(y - x) + x/y + y/x', ar)(x, y))).toBe(-3.5);
  });

  test('further variables take their values from `at`', () => {
    const tree = parseExpression('a x + b', { symbolic: true });
    expect(ar.toNumber(compile(tree, { ar, variables: ['x'], at: { a: y, b: ar.one } })(x))).toBe(-7);
  });
});
