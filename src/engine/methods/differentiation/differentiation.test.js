import { solve } from '../../../../dev/testing/solve.js';
import { ARITHMETICS } from '../../arithmetic/index.js';

const warningsOf = (id, inputs, settings) => solve(id, inputs, settings).run.warnings.map(({ key }) => key);

describe.each(ARITHMETICS)('in %s', (arithmetic) => {
  test.each([
    ['forward-difference', 19, 7],
    ['backward-difference', 7, 5],
    ['central-difference', 13, 1],
    ['richardson', 12, 0],
  ])('%s of x³ at 2 with h = 1 is %i, which is off by %i', (id, value, error) => {
    const { result, finalError } = solve(id, { f: 'x^3', x0: '2', h: '1', levels: '2' }, { arithmetic }).run;
    expect([Number(result.value), Number(finalError)]).toEqual([value, error]);
  });

  test.each(['abs(x)', '1/x', 'cbrt(x)', 'sign(x)'])('%s has no derivative at 0', (f) => {
    expect(warningsOf('central-difference', { f, x0: '0', h: '0.1' }, { arithmetic })).toEqual([
      'differentiation.noDerivative',
    ]);
  });

  test.each([
    ['sin x', 'pi/2'],
    ['cos x', '0'],
    ['5', '1'],
    ['sin(x)/x', '0'],
    ['x abs(x)', '0'],
    ['sin(2000x)', '1'],
    ['ln x', '1'],
  ])('%s at %s gets no warning', (f, x0) =>
    expect(warningsOf('central-difference', { f, x0, h: '0.001' }, { arithmetic })).toEqual([]),
  );
});

test.each([
  ['double', '1e-12'],
  ['hp32', '1e-29'],
  ['hp64', '1e-200'],
])('in %s, h = %s is too small', (arithmetic, h) => {
  expect(warningsOf('forward-difference', { f: 'ln x', x0: '3', h }, { arithmetic })).toEqual([
    'differentiation.tinyStep',
  ]);
});

test.each(['sin(1e7x)', 'sqrt(x-0.9999)', '1/(x-1.0000001)'])(
  '%s turns quickly, but has a derivative at 1',
  (f) => {
    expect(warningsOf('central-difference', { f, x0: '1', h: '1e-9' }, { arithmetic: 'hp32' })).toEqual([]);
  },
);

test('rounding inside f counts too', () => {
  expect(warningsOf('central-difference', { f: '(1-cos x)/x^2', x0: '0.001', h: '1e-8' })).toEqual([
    'differentiation.tinyStep',
  ]);
});

test.each([
  ['x + sign(x - sin x)', '0'],
  ['x + sqrt(sin(x)^2)', 'pi'],
  ['x + sqrt(1 + cos x)', 'pi'],
  ['atan(tan x)', 'pi/2'],
  ['tan x', 'pi/2'],
  ['1/(x^2 - 2)', 'sqrt(2)'],
])('%s has no derivative at %s, although rounding hides the singularity', (f, x0) => {
  expect(warningsOf('central-difference', { f, x0, h: '0.1' })).toEqual(['differentiation.noDerivative']);
});
