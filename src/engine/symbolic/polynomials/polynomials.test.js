import * as fc from 'fast-check';
import { expr } from '../../../../dev/testing/symbolic.js';
import { add, agree, expand, isConstant, mul, pow, symbol, textOf, valueAt } from '../core/index.js';
import { cancel, coefficientsOf, countRealRoots, factorList, partialFractions, realRoots } from './index.js';

const [x, y] = ['x', 'y'].map(symbol);

const term = (highestInY) =>
  fc
    .tuple(fc.integer({ min: -6, max: 6 }), fc.nat(3), fc.nat(highestInY))
    .map(([c, m, n]) => mul(c, pow(x, m), pow(y, n)));
const polynomial = (highestInY) =>
  fc
    .array(term(highestInY), { minLength: 2, maxLength: 4 })
    .map((terms) => add(...terms))
    .filter((p) => !isConstant(p));

test.each([0, 1])(
  'factors expand to the input, and are at least as many as it was made from (%#)',
  (highestInY) => {
    const property = fc.property(
      fc.array(polynomial(highestInY), { minLength: 1, maxLength: 3 - highestInY }),
      (made) => {
        const product = expand(mul(...made));
        const { coefficient, factors } = factorList(product);
        expect(expand(mul(coefficient, ...factors.map((power) => pow(...power)))).key).toBe(product.key);
        expect(factors.reduce((total, [, count]) => total + count, 0)).toBeGreaterThanOrEqual(made.length);
      },
    );
    fc.assert(property, { seed: 11, numRuns: 60 });
  },
);

test.each([
  ['x^100 - 1', 9],
  ['x^105 - 1', 8],
  ['x^128 + 1', 1],
])('%s has a factor for each order of its roots', (text, count) => {
  const bases = factorList(expr(text)).factors.map(([base]) => base);
  expect([bases.length, textOf(expand(mul(...bases)))]).toEqual([count, text]);
});

test('cancelling works in any kernels', () => {
  expect(textOf(cancel(expr('(e^(2x) - 1)/(e^x + 1)')))).toBe('e^x - 1');
  expect(textOf(cancel(expr('(x - y)/(sqrt(x) - sqrt(y))')))).toBe('sqrt(x) + sqrt(y)');
  expect(textOf(cancel(expr('1/(a - b) + 1/(b - a)')))).toBe('0');
});

test.each([
  ['(5x - 3)/(x^2 - 2x - 3)', 2],
  ['(x^5 + 2)/((x - 1)^2 (x^2 + 1))', 3],
  ['1/(x (x^2 + 1)^2)', 3],
  ['1/(2x^2 - 2a^2)', 2],
])('the partial fractions of %s add up to it', (text, count) => {
  const { whole, fractions } = partialFractions(expr(text), x);
  expect(fractions).toHaveLength(count);
  expect(agree(expr(text), add(whole, ...fractions.map(({ value }) => value)))).toBe(true);
});

test.each([
  ['x^3 - 2x - 5', 1],
  ['x^3 - 3x + 1', 3],
  ['x^4 - 10x^2 + 1', 4],
  ['x^4 + 4x - 1', 2],
  ['x^7 - 3', 1],
  ['x^6 + x + 1', 0],
])('%s has %i real roots, all found', (text, count) => {
  const roots = realRoots(expr(text), x);
  expect(countRealRoots(coefficientsOf(expr(text), x))).toBe(count);
  expect(roots).toHaveLength(count);
  for (const root of roots) expect(valueAt(expr(text), { x: valueAt(root) })).toBeCloseTo(0, 9);
});

test('roots that cannot be written are not left out silently', () => {
  expect(realRoots(expr('(x - 1)(x^5 - x - 1)'), x)).toBe(null);
});
