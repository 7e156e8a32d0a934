import * as fc from 'fast-check';
import { solve } from '../../../../dev/testing/solve.js';
import { ARITHMETICS } from '../../arithmetic/index.js';

const RULES = [
  ['trapezoid', '3', 1],
  ['simpson-13', '4', 3],
  ['simpson-38', '6', 3],
  ...[2, 3, 4, 5].map((n) => ['gauss-legendre', String(n), 2 * n - 1]),
];

test.each(RULES)('%s with n = %s is exact to degree %i, at 64 digits, and no further', (id, n, degree) => {
  const errorOn = (power, a, b) => {
    const { run } = solve(
      id,
      { f: `${power + 1}x^${power}`, a: `${a}`, b: `${b}`, n },
      { arithmetic: 'hp64' },
    );
    return Math.abs(run.result.value.minus(b ** (power + 1) - a ** (power + 1)));
  };
  const end = fc.integer({ min: -3, max: 3 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: degree }), end, end, (power, a, b) => errorOn(power, a, b) < 1e-56),
    { seed: 5, numRuns: 12 },
  );
  expect(errorOn(degree + 1, 0, 2)).toBeGreaterThan(1e-3);
});

describe.each(ARITHMETICS)('in %s', (arithmetic) => {
  const run = (id, inputs) => solve(id, inputs, { arithmetic }).run;

  test("Romberg's third row is Boole's rule", () => {
    const { steps } = run('romberg', { f: '6x^5', a: '0', b: '2' });
    expect(steps.slice(0, 3).map(({ values }) => Number(values.row.at(-1)))).toEqual([192, 72, 64]);
  });

  test('Romberg is not fooled at a loose tolerance either', () => {
    const { result } = run('romberg', { f: 'cos(8x)^2', a: '0', b: 'pi/2', tol: '0.01' });
    expect(Number(result.value)).toBeCloseTo(Math.PI / 4, 2);
  });

  test('Romberg is not fooled by nodes that all miss a peak', () => {
    expect(Number(run('romberg', { f: 'e^(-x^2)', a: '-30', b: '50' }).result.value)).toBeCloseTo(
      Math.sqrt(Math.PI),
      5,
    );
  });

  test.each([
    ['x ln x', '0', '1', 0, 0],
    ['x^x', '0', '1', 0, 1],
    ['(x-sin x)/x^3', '-1', '2', 1, 1 / 6],
    ['(x^2-0.49)/(x-0.7)', '0.1', '1', 2, 1.4],
    ['sin(x)/(x-pi)', '0', '3pi/2', 2, -1],
    ['sqrt(2-x^2)', '0', 'sqrt(2)', 3, 0],
    ['sin x', '0', 'pi', 3, 0],
  ])('%s on [%s, %s] has at node %i the value %d', (f, a, b, node, limit) => {
    const { steps, warnings } = run('simpson-38', { f, a, b, n: '3' });
    expect(Number(steps[node + 1].values.fx)).toBeCloseTo(limit, limit ? 13 : 15);
    expect(warnings).toEqual([]);
  });

  test.each([
    ['ln x', '0', '1', 'integration.infiniteAt'],
    ['sec x', '0', 'pi', 'integration.infiniteAt'],
    ['1/(x-0.3)', '0.1', '0.5', 'integration.infiniteAt'],
    ['abs(x)/x', '-1', '1', 'integration.undefinedAt'],
    ['sqrt x', '-1', '1', 'integration.undefinedAt'],
  ])('%s on [%s, %s] gives no answer', (f, a, b, key) => {
    for (const id of ['trapezoid', 'romberg'])
      expect(run(id, { f, a, b, n: '2' })).toMatchObject({ result: null, reason: { key } });
  });

  test.each([
    'tan x',
    '1/(x^2-2)',
    '1/(1-sin x)',
    '(x^2-2.2x+1.21)^-1',
    'ln(abs(x-1.3))',
    'sqrt(abs(x-1.5)-0.1)',
  ])('the sum for %s on [0, 3] is not called its integral', (f) =>
    expect(run('simpson-38', { f, a: '0', b: '3', n: '3' })).toMatchObject({
      facts: { isOnlyASum: true },
      warnings: [{}],
    }),
  );

  test.each(['1/((x-1.3)^2+1e-4)', 'sin(x-1.3)/(x-1.3)', 'sign(x-1.3)'])('%s has no pole', (f) => {
    expect(run('simpson-38', { f, a: '0', b: '3', n: '3' }).warnings).toEqual([]);
  });

  test('an integral that cancels is 0', () => {
    expect(Number(run('simpson-13', { f: 'sin x', a: '0', b: '2pi', n: '10' }).result.value)).toBe(0);
  });
});

test.each([
  ['trapezoid', 'sqrt x', 2 / 3],
  ['simpson-13', 'e^x', Math.E - 1],
  ['gauss-legendre', '1/(1+x)', Math.LN2],
])('the check of %s on %s finds the true error', (id, f, exact) => {
  const { result, finalError } = solve(id, { f, a: '0', b: '1', n: '4' }).run;
  expect(finalError / Math.abs(result.value - exact)).toBeCloseTo(1, 2);
});

test.each([
  ['simpson-13', '7', { first: 6, second: 8 }],
  ['simpson-38', '1', { first: 3 }],
  ['simpson-38', '10000', { first: 9999 }],
])('%s refuses n = %s with the nearest that it takes', (id, n, facts) => {
  expect(solve(id, { f: 'x', a: '0', b: '1', n }).errors.n.hint.facts).toEqual(facts);
});

test.each([
  ['1/sqrt(x)', '1e-10', '1'],
  ['ln x', '1e-15', '1'],
  ['1/x', '1', '1e15'],
  ['1/(1-x)^2', '0', '0.99999999'],
])('%s on [%s, %s] stops short of its pole', (f, a, b) => {
  expect(solve('trapezoid', { f, a, b, n: '4' }).run).toMatchObject({ status: 'exact', warnings: [] });
});

test('a pole is found under a large constant', () => {
  const { run } = solve('trapezoid', { f: '1e9+1/(x-1.3)', a: '0', b: '3', n: '4' });
  expect(run.warnings).toMatchObject([{ key: 'integration.poleBetween' }]);
});

test.each(['x^0.2 ln x', '1/ln(x)^2'])('%s, which vanishes slowly, is 0 at 0', (f) => {
  expect(solve('trapezoid', { f, a: '0', b: '0.5', n: '2' }).run.steps[1].values.fx).toBeCloseTo(0, 15);
});

test('the check is not misled by cancellation beside a hole', () => {
  const sineIntegralAtOne = 0.946083070367183;
  const { check } = solve(
    'gauss-legendre',
    { f: '(1-cos x)/x^2', a: '0', b: '1', n: '5' },
    { displayDigits: 12 },
  ).run;
  expect(check[0].values.refined).toBeCloseTo(sineIntegralAtOne + Math.cos(1) - 1, 12);
});

test('the check shows only those digits of the refined integral that hold', () => {
  const settings = { arithmetic: 'hp32', displayDigits: 30 };
  const { refined } = solve('trapezoid', { f: 'sqrt x', a: '0', b: '1', n: '4' }, settings).run.check[0]
    .values;
  expect(Math.abs(refined - 2 / 3)).toBeLessThan(10 ** -refined.decimalPlaces());
});
