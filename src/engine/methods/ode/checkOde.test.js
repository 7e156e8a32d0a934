import { solve } from '../../../../dev/testing/solve.js';
import { DEFAULT_SETTINGS, precisionOf } from '../../../constants/settings.js';
import { ARITHMETICS } from '../../arithmetic/index.js';
import { checkRun, solveProblem } from '../../run/runMethod.js';
import { finish } from '../../run/tasks.js';
import { methodById } from '../catalog.js';

const EXPONENTIAL_GROWTH = { f: 'y', x0: '0', y0: '1', h: '0.1', xEnd: '1' };

describe.each(ARITHMETICS)('when f aliases on the grids of h/4 and h/8, in %s', (arithmetic) => {
  const inputs = { f: 'sin(100x)', x0: '0', y0: '0', h: '1', xEnd: '10' };

  test('estimates the true error', () => {
    const { run } = solve('rk4', inputs, { arithmetic });
    const expectedError = Math.abs(run.result.y - (1 - Math.cos(1000)) / 100);
    expect(run.finalError / expectedError).toBeCloseTo(1, 1);
  });

  test('accepts the exact solution', () => {
    const { run } = solve('rk4', { ...inputs, exact: '(1-cos(100x))/100' }, { arithmetic });
    expect(run.warnings).toEqual([]);
  });
});

test('resolves the error of a solution that decays far below its initial rounding error', () => {
  const { run } = solve('rk4', { f: '-y', x0: '0', y0: '1', h: '0.1', xEnd: '40' });
  expect(run.finalError / Math.abs(run.result.y - Math.exp(-40))).toBeCloseTo(1, 1);
});

describe('a rounded y0', () => {
  test('invalidates the true error when the equation amplifies the difference', () => {
    // e − 2.718 grows to 2.3 at x = 10, where the error of RK4 is 0.15.
    const { run } = solve('rk4', { f: 'y', x0: '1', y0: '2.718', h: '0.1', xEnd: '10', exact: 'e^x' });
    expect(run.warnings).toMatchObject([{ key: 'ode.given.rounded' }]);
  });

  test('is accepted when the equation damps the difference', () => {
    // 1/e − 0.3679 decays to 2.5e-9 at x = 10, where the error of Euler is 1.7e-5.
    const { run } = solve('euler', { f: '-y', x0: '1', y0: '0.3679', h: '0.1', xEnd: '10', exact: 'e^-x' });
    expect(run.warnings).toEqual([]);
  });
});

describe('at 64 digits', () => {
  const settings = { ...DEFAULT_SETTINGS, arithmetic: 'hp64' };

  /** Counts the 64-digit evaluations of f in the closing check. */
  function countCheckEvaluations(methodId, inputs) {
    const method = methodById(methodId);
    const solved = finish(solveProblem(method, inputs, { ...settings, precision: precisionOf(settings) }));
    const evaluateSpy = jest.spyOn(solved.problem.f, 'at');
    finish(checkRun(method, solved));
    return evaluateSpy.mock.calls.length;
  }

  test.each([
    ['an error that double resolves', EXPONENTIAL_GROWTH],
    ['a solution that decays to 1e-18', { ...EXPONENTIAL_GROWTH, f: '-y', xEnd: '40' }],
  ])('checks %s in double alone', (_, inputs) => {
    expect(countCheckEvaluations('euler', inputs)).toBe(0);
  });

  test('checks an error below the resolution of double with fewer evaluations than the run', () => {
    const runEvaluationCount = 4 * 400;
    expect(countCheckEvaluations('rk4', { ...EXPONENTIAL_GROWTH, h: '1/400' })).toBeLessThan(
      runEvaluationCount,
    );
  });

  test('estimates an error below the resolution of double', () => {
    // The leading term of the global error of RK4 on y′ = y is x·eˣ·h⁴/120.
    const { run } = solve('rk4', { ...EXPONENTIAL_GROWTH, h: '1e-5', xEnd: '1e-4' }, settings);
    expect(run.finalError / ((1e-4 * 1e-20) / 120)).toBeCloseTo(1, 1);
  });

  test('estimates the error when double cannot represent y0', () => {
    const { run } = solve('euler', { ...EXPONENTIAL_GROWTH, f: 'y-1', y0: '1+1e-20' }, settings);
    expect(run.finalError / (1e-20 * (Math.E - 1.1 ** 10))).toBeCloseTo(1, 2);
  });

  test('estimates the error when f overflows in double between the nodes', () => {
    // y(1) = 2 − ln(2)/1000, and Euler gives 1.75.
    const inputs = { ...EXPONENTIAL_GROWTH, f: 'e^(1000x)/(1+e^(1000x))', h: '0.5' };
    expect(Number(solve('euler', inputs, settings).run.finalError)).toBeCloseTo(0.25 - Math.LN2 / 1000, 2);
  });

  test('estimates the error when f cancels in double', () => {
    const { run } = solve('euler', { ...EXPONENTIAL_GROWTH, f: '(y+1e15)-1e15' }, settings);
    expect(Number(run.finalError)).toBeCloseTo(Math.E - 1.1 ** 10, 6);
  });
});
