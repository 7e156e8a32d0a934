import * as fc from 'fast-check';
import { SUMS, sumEntry } from '../../../../dev/testing/analysisProblems.js';
import { expr } from '../../../../dev/testing/symbolic.js';
import { INF, ONE, symbol, valueAt } from '../core/index.js';
import { addsUp } from '../sums/check.js';

test.each(SUMS)('the sum of %s over %s is %s, by %s', (text, bounds, expected, rule) => {
  const { exact, outcome, reason, steps } = sumEntry(text, bounds);
  expect(exact ?? outcome ?? reason.key.replace('sums.', '')).toBe(expected);
  expect(steps.map((taken) => taken.rule)).toContain(`sums.${rule}`);
});

test.each([
  ['(x-7)^n', '0 inf', '\\lvert x-7\\rvert < 1'],
  ['r^n', '0 m', 'r\\ne 1'],
  ['x^n/(2n)!', '0 inf', 'x\\ge 0'],
  ['n! x^n', '0 inf', 'x\\ne 0'],
])('the sum of %s over %s states its condition', (text, bounds, condition) => {
  expect(sumEntry(text, bounds).remarks).toEqual([
    { key: 'sums.holdsFor', parts: { conditions: [condition] } },
  ]);
});

test.each([
  ['1/n', '0 inf', '0'],
  ['1/(n-50)^2', '1 inf', '50'],
  ['1/(2^n-n^4)', '2 inf', '16'],
  ['tan(pi n/100)', '1 inf', '50'],
  ['1/(9-n)!', '0 inf', '10'],
  ['sqrt(100-n)', '1 200', '101'],
])('%s over %s is refused for its term at %s', (text, bounds, index) => {
  expect(sumEntry(text, bounds)).toMatchObject({ status: 'error', reason: { parts: { index: [index] } } });
});

test.each([
  ['cos(n)/2^n', '0 inf', '(4 - 2*cos(1))/(5 - 4*cos(1))'],
  ['(-1)^n n', '1 m', '(m/2 + 1/4)*(-1)^m - 1/4'],
  ['(-1)^(n-1) n', '1 m-1', '(m/2 - 1/4)*(-1)^m + 1/4'],
])('the sum of %s over %s is simplified to %s', (text, bounds, expected) => {
  expect(sumEntry(text, bounds).exact).toBe(expected);
});

test('the ratio test shows the simplified ratio before its limit', () => {
  const [[, simplified]] = sumEntry('n!/10^n', '1 inf').steps[0].after;
  expect(simplified).toContain('\\frac{n+1}{10}');
});

test('a long sum with no short form is given as a decimal', () => {
  expect(sumEntry('1/n', '1 100000').reason.parts.total).toEqual(['12.09014613']);
});

test.each([1, 2, 7, 20])('the sum of n^%i from -3 to 40 equals its terms added as BigInts', (degree) => {
  let expected = 0n;
  for (let n = -3n; n <= 40n; n++) expected += n ** BigInt(degree);
  expect(sumEntry(`n^${degree}`, '-3 40').exact).toBe(String(expected));
});

test('a formula for the sum up to m agrees with adding the terms', () => {
  const small = fc.integer({ min: 1, max: 4 });
  const shape = fc.constantFrom('(n+A)^B', 'n^A*(-1/B)^n', '1/((n+A)(n+A+B))', 'A^n+B*n', 'ln((n+A)/(n+B))');
  fc.assert(
    fc.property(shape, small, small, small, (text, a, b, from) => {
      const term = text.replace(/A/g, a).replace(/B/g, b);
      let total = 0;
      for (let n = from; n <= 31; n++) total += valueAt(expr(term), { n });
      const found = valueAt(expr(sumEntry(term, `${from} m`).exact), { m: 31 });
      expect(Math.abs(found - total)).toBeLessThan(1e-9 * (1 + Math.abs(total)));
    }),
    { seed: 6, numRuns: 30 },
  );
});

test.each([
  ['1/n^2', 'pi^2/6', '1.6449'],
  ['sin(n)/n', '(pi-1)/2', '1.0708'],
])('the check of %s passes %s and stops %s', (text, ...values) => {
  const over = { n: symbol('n'), from: ONE, to: INF };
  expect(values.map((value) => addsUp(expr(text), over, { value: expr(value) }))).toEqual([true, false]);
});
