import * as fc from 'fast-check';
import { SERIES, seriesEntry } from '../../../../dev/testing/analysisProblems.js';
import { expr } from '../../../../dev/testing/symbolic.js';
import { ONE, ZERO, derivative, symbol, valueAt } from '../core/index.js';
import { taylorCoefficients } from '../series/powerSeries.js';
import { seriesOperation } from './series.js';

const x = symbol('x');

test.each(SERIES)('%s with centre and order %s is %s', (text, options, expected) => {
  expect(seriesEntry(text, options).exact).toBe(expected);
});

test('the 29th derivative of tan at 0 is the tangent number', () => {
  expect(JSON.stringify(seriesEntry('tan(x)', '0 30').steps)).toContain('"23119184187809597841473536"');
});

test.each([
  'ln(x)',
  '1/x',
  'abs(x)',
  'x^(5/2)',
  'e^(1/x)',
  'atan(1/x)',
  'sqrt(x-1)',
  'sqrt(x-1)^2',
  'sqrt(1-cos(x))',
])('%s has no Taylor series at 0', (text) => {
  expect(seriesEntry(text, '0 2')).toMatchObject({ status: 'error', reason: { key: 'limits.noSeries' } });
});

test('each coefficient is a derivative over its factorial', () => {
  const outer = fc.constantFrom('sin(u)', 'e^(u)', 'atan(u)', 'sqrt(2+(u)^2)', '1/(3+u)', 'tanh(u)', 'x*(u)');
  const inner = fc.constantFrom('x^2', 'ln(x)', 'cos(x)', 'x^x', 'tan(x-1)');
  fc.assert(
    fc.property(outer, inner, (g, u) => {
      let f = expr(g.replace('u', u));
      taylorCoefficients(f, x, ONE, 3).forEach((c, k) => {
        expect(valueAt(c) * [1, 1, 2, 6][k]).toBeCloseTo(valueAt(f, { x: 1 }), 9);
        f = derivative(f, x);
      });
    }),
    { seed: 6, numRuns: 25 },
  );
});

test('the check stops a wrong last coefficient', () => {
  const problem = { f: expr('e^x'), x, center: ZERO, order: 2 };
  const passes = (last) =>
    seriesOperation.verify(problem, { value: expr(`1+x+${last}x^2`), coefficients: [ONE, ONE, expr(last)] });
  expect(['0.5', '0.51'].map(passes)).toEqual([true, false]);
});
