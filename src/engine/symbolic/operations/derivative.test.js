import * as fc from 'fast-check';
import { expressions } from '../../../../dev/testing/randomExpressions.js';
import { entryOf, expr, parsed } from '../../../../dev/testing/symbolic.js';
import { arithmeticOf } from '../../arithmetic/index.js';
import { FUNCTIONS } from '../../expression/functions.js';
import { UNDEFINED, valueAt, valueIn } from '../core/index.js';

const ar = arithmeticOf('hp64');

function expectSlopesOfSecants(text) {
  const { exact } = entryOf('derivative', text, { var: 'x' });
  for (const x of [-2.3, -0.35, 0.45, 1.7]) {
    const [before, after] = ['-1e-20', '1e-20'].map((h) =>
      valueIn(ar, parsed(text), { x: ar.add(ar.from(x), ar.from(h)) }),
    );
    const secant = ar.toNumber(ar.sub(after, before)) / 2e-20;
    if (Number.isFinite(secant))
      expect(Math.abs(valueAt(parsed(exact), { x }) - secant)).toBeLessThan(1e-8 * (1 + Math.abs(secant)));
  }
}

test('the product rule comes first, and the answer reads as in a textbook', () => {
  const { exact, steps } = entryOf('derivative', 'x^3·sin(x)');
  expect(exact).toBe('3*x^2*sin(x) + x^3*cos(x)');
  expect(steps.map(({ rule }) => rule.split('.')[1])).toEqual([
    'product-rule',
    'power-rule',
    'table-rule',
    'assemble',
  ]);
});

test.each([
  ['(x + 1)/(x - 1)', '1', '-2/(x - 1)^2'],
  ['ln(x + sqrt(x^2 + 1))', '1', '1/sqrt(x^2 + 1)'],
  ['x^x', '1', 'x^x*(ln(x) + 1)'],
  ['x abs(x)', '1', '2*abs(x)'],
  ['x^3 + 3x^2 + 3x', '1', '3*x^2 + 6*x + 3'],
  ['x/(x^2 - 1)', '2', '(2*x^3 + 6*x)/(x^2 - 1)^3'],
  ['x/(x^3 + 1)^2', '1', '(1 - 5*x^3)/(x^3 + 1)^3'],
  ['x^20', '20', '2432902008176640000'],
  ['sin(2x)', '19', '-524288*cos(2*x)'],
])('the derivative of %s of order %s is tidy', (text, order, exact) => {
  expect(entryOf('derivative', text, { order }).exact).toBe(exact);
});

test.each(Object.keys(FUNCTIONS).filter((name) => name !== 'factorial'))('%s has its derivative', (name) => {
  expectSlopesOfSecants(`${name}(2x)`);
});

test('the derivative of a random function is the slope of its secants', () => {
  const defined = expressions(3).filter((text) => expr(text) !== UNDEFINED);
  fc.assert(fc.property(defined, expectSlopesOfSecants), { seed: 4, numRuns: 120 });
});
