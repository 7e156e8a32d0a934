import * as fc from 'fast-check';
import { entryOf, expr, parsed } from '../../../../dev/testing/symbolic.js';
import { derivative, symbol, textOf, valueAt } from '../core/index.js';

const integralOf = (text) => entryOf('integral', text, { var: 'x' });
const rulesOf = ({ steps }) => steps.map(({ rule }) => rule.replace('integrals.', ''));

test.each([
  ['3x^2-4x+1', 'linearity', 'x^3-2x^2+x'],
  ['1/(3x-2)', 'linear-argument', 'ln(abs(3x-2))/3'],
  ['2^x*3^x', 'exponential', '6^x/ln(6)'],
  ['1/(4x^2+9)', 'arctangent', 'atan(2x/3)/6'],
  ['x^2sqrt(x^3+1)', 'substitution', '2(x^3+1)^(3/2)/9'],
  ['x(x-1)^100', 'substitution', '(x-1)^102/102+(x-1)^101/101'],
  ['1/(x sqrt(x-1))', 'rationalize', '2atan(sqrt(x-1))'],
  ['e^sqrt(x)', 'rationalize', '2e^sqrt(x)*(sqrt(x)-1)'],
  ['x^2ln(x)', 'by-parts', 'x^3ln(x)/3-x^3/9'],
  ['x^3e^x', 'repeated-parts', '(x^3-3x^2+6x-6)e^x'],
  ['e^(2x)sin(3x)', 'cyclic-parts', 'e^(2x)(2sin(3x)-3cos(3x))/13'],
  ['(2x^2+1)e^(x^2)', 'cancelling-parts', 'x e^(x^2)'],
  ['x^2/(x^2+1)', 'long-division', 'x-atan(x)'],
  ['(x^2+1)/(x(x-1)^3)', 'partial-fractions', 'ln(abs(x-1))-ln(abs(x))-1/(x-1)^2'],
  ['(x^2+1)/(x^4+1)', 'partial-fractions', 'atan(sqrt(2)x-1)/sqrt(2)+atan(sqrt(2)x+1)/sqrt(2)'],
  ['x/(x^2+2x+5)', 'complete-square', 'ln(x^2+2x+5)/2-atan((x+1)/2)/2'],
  ['8/(x^2+4)^2', 'lower-power', 'x/(x^2+4)+atan(x/2)/2'],
  ['sin(x)^3', 'save-factor', 'cos(x)^3/3-cos(x)'],
  ['sin(x)^2cos(x)^2', 'half-angle', 'x/8-sin(4x)/32'],
  ['tanh(x)^2', 'pythagorean', 'x-tanh(x)'],
  ['csc(x)^3', 'reduction', 'ln(abs(csc(x)-cot(x)))/2-csc(x)cot(x)/2'],
  ['sin(3x)sin(x)', 'product-to-sum', 'sin(2x)/4-sin(4x)/8'],
  ['1/(1+sin(x))', 'conjugate', 'tan(x)-sec(x)'],
  ['1/(1+tan(x))', 'linear-quotient', 'x/2+ln(abs(sin(x)+cos(x)))/2'],
  ['1/(1+sin(x)+cos(x))', 'weierstrass', 'ln(abs(1+tan(x/2)))'],
  ['sqrt(9-x^2)/x^2', 'sin-substitution', '-sqrt(9-x^2)/x-asin(x/3)'],
  ['sqrt(x^2+1)', 'tan-substitution', 'x sqrt(x^2+1)/2+ln(x+sqrt(x^2+1))/2'],
  ['1/(x^2sqrt(x^2-9))', 'sec-substitution', 'sqrt(x^2-9)/(9x)'],
  ['1/(x sqrt(x^2+4x+1))', 'table', '-ln(abs((2x+1+sqrt(x^2+4x+1))/x))'],
  ['1/(x sqrt(x^2+2x-1))', 'table', 'atan((x-1)/sqrt(x^2+2x-1))'],
  ['e^(-abs(x))', 'join-cases', 'sign(x)(1-e^(-abs(x)))'],
  ['1/sqrt(a^2-x^2)', 'arcsine', 'asin(x/abs(a))'],
])('∫ %s dx comes by %s', (integrand, rule, expected) => {
  const entry = integralOf(integrand);
  expect(entry.exact).toBe(textOf(expr(expected)));
  expect(rulesOf(entry)).toContain(rule);
});

test.each([
  ['x^n', { key: 'integrals.validFor', parts: { conditions: ['n+1\\ne 0'] } }],
  ['1/(x^2+a)', { key: 'integrals.validFor', parts: { conditions: ['a> 0'] } }],
  ['1/(2+cos(x))', { key: 'integrals.onEachInterval', parts: {} }],
])('∫ %s dx says what it takes for granted', (integrand, remark) => {
  expect(integralOf(integrand).remarks).toEqual([remark]);
});

test.each(['e^(x^2)', 'x^x', 'x tan(x)', 'sqrt(1+x^3)', '1/(x^100+1)', 'x!'])(
  '∫ %s dx is declined',
  (integrand) => {
    expect(integralOf(integrand)).toMatchObject({ status: 'no_closed_form', fallback: null });
  },
);

test('the integral of a random derivative differentiates back, or is declined', () => {
  const inner = fc.constantFrom('x', '2x', 'x-3', '1-x', 'x^2', 'x^2+1', '1/x', 'sin(x)', 'e^x', 'ln(x)');
  const outer = fc.constantFrom('', '1/', 'sin', 'cos', 'tan', 'exp', 'ln', 'sqrt', 'atan', 'asin', 'sinh');
  const part = fc.tuple(outer, inner).map(([f, u]) => `(${f}(${u}))`);
  const whole = fc.tuple(part, fc.constantFrom('+', '*', '/'), part).map((pieces) => pieces.join(''));
  const [runs, h] = [40, 1e-6];
  let answered = 0;
  const property = fc.property(whole, (text) => {
    const slope = derivative(expr(text), symbol('x'));
    const { status, exact } = integralOf(textOf(slope));
    expect(['ok', 'no_closed_form']).toContain(status);
    if (status !== 'ok') return;
    answered++;
    for (const x of [-1.7, -0.6, 0.3, 0.8, 1.4, 3.3].filter((point) =>
      Number.isFinite(valueAt(slope, { x: point })),
    )) {
      const [before, after] = [x - h, x + h].map((point) => valueAt(parsed(exact), { x: point }));
      const expected = valueAt(slope, { x });
      expect(Math.abs((after - before) / (2 * h) - expected)).toBeLessThan(1e-5 * (1 + Math.abs(expected)));
    }
  });
  fc.assert(property, { seed: 6, numRuns: runs });
  expect(answered).toBeGreaterThan(0.7 * runs);
});
