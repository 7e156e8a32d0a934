import * as fc from 'fast-check';
import { LIMITS, limitEntry } from '../../../../dev/testing/analysisProblems.js';
import { expr } from '../../../../dev/testing/symbolic.js';
import { approachOf } from '../asymptotics/index.js';
import { add, call, div, mul, num, pow, sub, symbol, valueAt } from '../core/index.js';
import { verifyLimit } from '../limits/check.js';
import { findLimit } from '../limits/index.js';
import { polynomialOf } from '../polynomials/index.js';

const SEEDED = { seed: 6, numRuns: 30 };
const x = symbol('x');
const small = fc.integer({ min: -5, max: 5 });
const nonZero = small.filter(Boolean);

test.each(LIMITS)('%s as x → %s is %s, by %s', (text, approach, expected, rule) => {
  const { exact, outcome, steps } = limitEntry(text, approach);
  expect(exact ?? outcome).toBe(expected);
  expect(steps.map((taken) => taken.rule)).toContain(`limits.${rule}`);
});

test.each([
  ['sqrt(x)', '0 left', 'error', 'outsideDomain'],
  ['asin(x)', 'inf', 'error', 'outsideDomain'],
  ['e^(-a x)', 'inf', 'no_closed_form', 'dependsOnLetters'],
  ['x^a', '0 right', 'no_closed_form', 'dependsOnLetters'],
  ['a/x^2', '0', 'no_closed_form', 'dependsOnLetters'],
])('%s as x → %s is not guessed', (text, approach, status, reason) => {
  expect(limitEntry(text, approach)).toMatchObject({ status, reason: { key: `limits.${reason}` } });
});

test.each([
  ['sin(x)/ln(x)', 'inf'],
  ['sin(1/x)/ln(x)', '0 right'],
])('%s as x → %s is 0, although it decays slowly and oscillates', (text, approach) => {
  expect(limitEntry(text, approach).exact).toBe('0');
});

test('the check rejects a limit for an oscillation that does not decay', () => {
  expect(verifyLimit(expr('sin(x)/100'), approachOf(x, expr('inf'), 'right'), num(0))).toBe(false);
});

test('a quotient of powers of x − a has the limit that their orders give', () => {
  const order = fc.integer({ min: 0, max: 3 });
  fc.assert(
    fc.property(small, nonZero, order, order, (a, c, above, below) => {
      const gap = sub(x, a);
      const [top, bottom] = [mul(add(c, gap), pow(gap, above)), add(pow(gap, below), pow(gap, below + 2))];
      const pole = (below - above) % 2 ? null : expr(c > 0 ? 'inf' : '-inf');
      const expected = above < below ? pole : num(above === below ? c : 0);
      expect(findLimit(div(top, bottom), x, num(a)).value?.key).toBe(expected?.key);
    }),
    SEEDED,
  );
});

test('a difference quotient tends to the slope', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('sin', 'exp', 'atan', 'cosh'),
      fc.array(small, { minLength: 2, maxLength: 3 }),
      (name, coefficients) => {
        const inner = (at) => coefficients.reduce((total, c, k) => total + c * at ** k, 0);
        const slope = (Math[name](inner(1e-6)) - Math[name](inner(-1e-6))) / 2e-6;
        const f = call(name, polynomialOf(coefficients, x));
        const { value } = findLimit(div(sub(f, call(name, coefficients[0])), x), x, num(0));
        expect(valueAt(value)).toBeCloseTo(slope, 4);
      },
    ),
    SEEDED,
  );
});

describe.each([
  ['sin(x)/x', '0', '1', '1.001'],
  ['1/ln(x)', 'inf', '0', '1/10'],
  ['sin(x)/ln(x)', 'inf', '0', '1/10'],
  ['ln(x)', '0', '-inf', 'inf'],
  ['1000^x/x!', 'inf', '0', '1'],
])('verifyLimit of %s at %s', (text, point, correctLimit, incorrectLimit) => {
  const approach = approachOf(x, expr(point), 'right');

  test(`accepts ${correctLimit}`, () => {
    expect(verifyLimit(expr(text), approach, expr(correctLimit))).toBe(true);
  });

  test(`rejects ${incorrectLimit}`, () => {
    expect(verifyLimit(expr(text), approach, expr(incorrectLimit))).toBe(false);
  });
});
