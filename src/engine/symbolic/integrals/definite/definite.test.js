import { entryOf, expr } from '../../../../../dev/testing/symbolic.js';
import { DEFAULT_SETTINGS, precisionOf } from '../../../../constants/settings.js';
import { romberg } from '../../../methods/integration/romberg.js';
import { runMethod } from '../../../run/runMethod.js';
import { finish } from '../../../run/tasks.js';
import { agree } from '../../core/index.js';

const integralOf = (text, ...bounds) => entryOf('integral', text, { var: 'x', bounds });

test.each([
  ['x^4(1-x)^4/(1+x^2)', '0', '1', '22/7-pi', 'fundamental-theorem'],
  ['1/x^2', '1e-13', '1', '1e13-1', 'fundamental-theorem'],
  ['1/(x-1)^2', '0', '1-1e-20', '1e20-1', 'fundamental-theorem'],
  ['1/x', '-1', '-3', 'ln(3)', 'swap-bounds'],
  ['sqrt(x^2-1)/x', '-2', '-1', 'pi/3-sqrt(3)', 'fundamental-theorem'],
  ['abs(x^2-4)', '-3', '3', '46/3', 'split-at-corners'],
  ['sqrt(2-2cos(x))', '0', '2pi', '8', 'perfect-square'],
  ['1/(2+cos(x))', '0', '2pi', '2pi/sqrt(3)', 'split-at-jumps'],
  ['x^(-2/3)', '-1', '8', '9', 'split-at-gaps'],
  ['1/(x ln(x)^2)', 'e', 'inf', '1', 'converges'],
  ['e^(-x)', '0', '1000', '1-e^(-1000)', 'fundamental-theorem'],
  ['sin(x^3)', '-1', '1', '0', 'odd'],
  ['x sin(x)/(1+cos(x)^2)', '0', 'pi', 'pi^2/4', 'reflection'],
  ['e^(-x^2/2)', '-inf', 'inf', 'sqrt(2pi)', 'gaussian'],
  ['sqrt(x)e^(-x)', '0', 'inf', 'sqrt(pi)/2', 'gamma'],
  ['sin(3x)/x', '-inf', 'inf', 'pi', 'dirichlet'],
  ['cos(x)/(1+x^2)', '-inf', 'inf', 'pi/e', 'laplace'],
  ['ln(x)/(1-x)', '0', '1', '-pi^2/6', 'zeta'],
  ['pi(r^2-x^2)', '-r', 'r', '4pi r^3/3', 'fundamental-theorem'],
])('∫ %s from %s to %s is %s', (integrand, from, to, expected, rule) => {
  const { exact, steps } = integralOf(integrand, from, to);
  expect(agree(expr(expected), expr(exact))).toBe(true);
  expect(steps.map((one) => one.rule)).toContain(`integrals.${rule}`);
});

test.each([
  ['1/x^2', '-1', '1', 'inf'],
  ['1/x', '1', '0', '-inf'],
  ['1/x^3', '-1', '1', null],
  ['x/(1+x^2)', '-inf', 'inf', null],
  ['sin(x)', '0', 'inf', null],
  ['tan(x)', '0', 'inf', null],
  ['e^x/x', '0', '1', 'inf'],
  ['cos(x)/x', '-1', '1', null],
])('∫ %s from %s to %s diverges, with no principal value', (integrand, from, to, exact) => {
  expect(integralOf(integrand, from, to)).toMatchObject({
    outcome: 'diverges',
    exact,
    decimal: null,
    fallback: null,
  });
});

test.each([
  ['a pole with no exact place', '(1+sin(x))/(x-cos(x))^2', '0', '1'],
  ['a divergence that no rule proves', 'sin(x)^2/x', '1', 'inf'],
  ['two tails that would cancel', 'x sin(ln(1+x^2))/sqrt(1+x^4)', '-inf', 'inf'],
  ['a letter beyond the jumps of the antiderivative', '1/(2+cos(x))', '0', 't'],
])('%s gets neither a value nor a fallback', (_, ...problem) => {
  expect(integralOf(...problem)).toMatchObject({ status: 'no_closed_form', fallback: null });
});

test('a letter that must be positive is said to be', () => {
  const { exact, remarks } = integralOf('e^(-s x)sin(x)', '0', 'inf');
  expect([exact, remarks[0].parts.conditions]).toEqual(['1/(s^2 + 1)', ['s> 0']]);
});

test.each(['ln(x)', 'sqrt(x)^2', 'sqrt(x^2-0.000001)'])('%s is refused on [−1, 1]', (integrand) => {
  expect(integralOf(integrand, '-1', '1')).toMatchObject({
    status: 'error',
    reason: { key: 'integrals.notReal' },
  });
});

// The values are mpmath's.
test.each([
  ['e^(x^2)', '0', '1', 1.46265174590718],
  ['e^(-x^3)', '0', 'inf', 0.892979511569249],
  ['e^(-x^4)', '-inf', 'inf', 1.81280495411095],
  ['e^(-x^2)', 'inf', '5', -1.36253826662319e-12],
  ['1/sqrt(1+x^3)', '0', 'inf', 2.80436421065091],
  ['1/sqrt(1-x^4)', '0', '1', 1.31102877714606],
  ['ln(x)cos(x)', '0', '1', -0.946083070367183],
])('Romberg is offered for ∫ %s from %s to %s, and converges', (integrand, from, to, expected) => {
  const { methodId, inputs } = integralOf(integrand, from, to).fallback;
  const context = { precision: precisionOf(DEFAULT_SETTINGS), decimalSep: '.' };
  const { run } = finish(runMethod(romberg, { maxIter: '100', ...inputs }, context));
  expect([methodId, run.status]).toEqual(['romberg', 'converged']);
  expect(run.result.value / expected).toBeCloseTo(1, 7);
});
