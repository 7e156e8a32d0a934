import * as fc from 'fast-check';
import { expressions } from '../../../../dev/testing/randomExpressions.js';
import { entryOf, expr, parsed } from '../../../../dev/testing/symbolic.js';
import { UNDEFINED, agree, treeOf, valueAt } from '../core/index.js';
import { operations } from './index.js';

test.each([
  ['simplify', '(x^2 - 5x + 6)/(x^2 - 4)', '(x - 3)/(x + 2)', 'cancel'],
  ['simplify', '6x/(3y + 9)', '2*x/(y + 3)', 'cancel'],
  ['simplify', '(x^3 - 27)/(x^2 - 9)', '(x^2 + 3*x + 9)/(x + 3)', 'cancel'],
  ['simplify', '((x + h)^3 - x^3)/h', '3*x^2 + 3*h*x + h^2', 'cancel'],
  ['simplify', '(n + 2)!/n!', '(n + 1)*(n + 2)', 'factorials'],
  ['simplify', 'sqrt(x - 20000)^2', 'x - 20000', 'power-laws'],
  ['simplify', '(1/(x + h) - 1/x)/h', '-1/(x*(x + h))', 'common-denominator'],
  ['simplify', '(sqrt(3) + 1)/(sqrt(3) - 1)', '2 + sqrt(3)', 'rationalize'],
  ['simplify', 'sqrt(4x^2 - 4x + 1)', 'abs(2*x - 1)', 'extract-root'],
  ['simplify', 'ln(x^2 - 1) - ln(x + 1)', 'ln(x - 1)', 'join-logarithms'],
  ['simplify', '2^(n + 1) - 2^n', '2^n', 'common-base'],
  ['simplify', 'csc(x) - cos(x) cot(x)', 'sin(x)', 'pythagorean'],
  ['simplify', '(1 - cos(2x))/sin(2x)', 'tan(x)', 'multiple-angle'],
  ['simplify', '(n + 1)!/(n - 1)!', 'n*(n + 1)', 'factorials'],
  ['simplify', '(2 + sqrt(3))/(2 - sqrt(3))', '7 + 4*sqrt(3)', 'multiply-out'],
  ['simplify', 'sin(2 atan(x))', '2*x/(x^2 + 1)', 'multiple-angle'],
  ['simplify', 'sin(2 acos(3/5))', '24/25', 'multiple-angle'],
  ['simplify', '-1/(sin(x) - 1)', '1/(1 - sin(x))', 'change-signs'],
  ['simplify', 'sin(1/(x(1 + 1/x)))', 'sin(1/(x + 1))', 'common-denominator'],
  ['expand', 'ln(sqrt(x^2 + 1)/(x + 1)^3)', 'ln(x^2 + 1)/2 - 3*ln(x + 1)', 'split-logarithm'],
  ['expand', 'ln(3(x + 1))', 'ln(x + 1) + ln(3)', 'split-logarithm'],
  ['expand', 'log(100x)', 'ln(x)/ln(10) + 2', 'split-logarithm'],
  ['expand', 'ln((x + 1)^2 + 1)', 'ln(x^2 + 2*x + 2)', 'square-of-binomial'],
  ['expand', 'tan(x + pi/4)', '(tan(x) + 1)/(1 - tan(x))', 'angle-sum'],
  ['expand', '(2x - 1)^3', '8*x^3 - 12*x^2 + 6*x - 1', 'cube-of-binomial'],
  ['expand', '(x + 5)(x - 5)', 'x^2 - 25', 'sum-times-difference'],
  ['expand', 'ln(x^2 e^x)', 'x + 2*ln(abs(x))', 'split-logarithm'],
  ['expand', 'cos(x + y)', 'cos(x)*cos(y) - sin(x)*sin(y)', 'angle-sum'],
  ['factor', '3x + 6', '3*(x + 2)', 'common-factor'],
  ['factor', '2x^2 + 7x + 3', '(2*x + 1)*(x + 3)', 'split-middle-term'],
  ['factor', 'x^3 - 8y^3', '(x - 2*y)*(x^2 + 2*x*y + 4*y^2)', 'difference-of-cubes'],
  ['factor', 'x y + 2x - 3y - 6', '(x - 3)*(y + 2)', 'grouping'],
  ['factor', 'x^3 - 7x + 6', '(x - 2)*(x - 1)*(x + 3)', 'rational-root'],
  ['factor', '(4 - x^2)/(x^2 - 2x)', '-(x + 2)/x', 'cancel'],
  ['factor', '9^x - 4', '(3^x - 2)*(3^x + 2)', 'common-base'],
  ['factor', '-84', '-2^2*3*7', 'prime-factors'],
])('%s %s', (operation, text, exact, rule) => {
  const entry = entryOf(operation, text);
  expect(entry.exact).toBe(exact);
  expect(entry.steps.map((step) => step.rule)).toContain(`algebra.${rule}`);
});

test.each([
  ['(n + 2)!/n!', ['(n+2)!', '(n+2) (n+1) n!']],
  [
    'cos(3x) cos(x) + sin(3x) sin(x)',
    ['\\cos(3 x)\\cdot \\cos(x)', '\\frac{\\cos(2 x)}{2}+\\frac{\\cos(4 x)}{2}'],
  ],
  [
    '2/(2 - sqrt(3))',
    ['\\frac{1}{2-\\sqrt{3}}', '\\frac{2+\\sqrt{3}}{(2-\\sqrt{3}) (2+\\sqrt{3})}', '2+\\sqrt{3}'],
  ],
])('simplifying %s shows the identity that it uses', (text, expectedLine) => {
  expect(entryOf('simplify', text).steps[0].work).toContainEqual(expectedLine);
});

test('the binomial theorem writes no exponent of 1', () => {
  const [[, substituted]] = entryOf('expand', '(2a - 3b)^2').steps[0].after;
  expect(substituted).toBe('(2 a)^{2}+2\\cdot 2 a (-3 b)+(-3 b)^{2}');
});

test('a cancelled factor leaves its condition beside the answer', () => {
  expect(entryOf('simplify', '(x^2 - 1)/(x^2 + x)').remarks[0].parts.conditions).toEqual(['x\\ne -1']);
});

test.each(['simplify', 'expand', 'factor'])('each step of %s keeps the value', (operation) => {
  const property = fc.property(expressions(3, ['x', 'y']), (text) => {
    const typed = parsed(text);
    fc.pre(expr(text) !== UNDEFINED && agree(typed, typed));
    const options = { letters: ['x', 'y'], where: (at) => Number.isFinite(valueAt(typed, at)) };
    const { value, shown = value, steps } = operations[operation].solve({ typed });
    for (const { before, after } of [...steps, { before: typed, after: shown }]) {
      const [first, ...others] = (after.type === 'relation' ? after.args : [before ?? after, after]).map(
        treeOf,
      );
      expect(others.filter((form) => !agree(first, form, options))).toEqual([]);
    }
  });
  fc.assert(property, { seed: 3, numRuns: 150 });
});
