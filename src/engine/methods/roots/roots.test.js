import * as fc from 'fast-check';
import { solve } from '../../../../dev/testing/solve.js';
import { ARITHMETICS } from '../../arithmetic/index.js';
import { rootFinders } from './index.js';

const estimatesOf = ({ steps }) => steps.map(({ values: { x } }) => Number(x.re ?? x));
const near = (values) => values.map((value) => expect.closeTo(value, 12));

describe.each(ARITHMETICS)('in %s', (arithmetic) => {
  const run = (id, inputs) => solve(id, inputs, { arithmetic }).run;

  test.each([
    ['bisection', { a: '1', b: '2' }, [3 / 2, 7 / 4, 13 / 8]],
    ['false-position', { a: '2', b: '1' }, [5 / 3, 19 / 11, 71 / 41]],
    ['fixed-point', { g: '(x+3)/(x+1)', x0: '1' }, [2, 5 / 3, 7 / 4]],
    ['newton', { x0: '1' }, [2, 7 / 4, 97 / 56]],
    ['secant', { x0: '1', x1: '2' }, [5 / 3, 19 / 11, 97 / 56]],
    ['modified-newton', { x0: '1' }, [3 / 2, 12 / 7, 168 / 97]],
  ])('%s takes its first steps towards √3 as on paper', (id, starts, expected) => {
    const found = run(id, { f: 'x^2-3', maxIter: '3', ...starts });
    expect(found).toMatchObject({ status: 'max_iterations', iterations: 3, warnings: [] });
    expect(estimatesOf(found)).toEqual(near(expected));
  });

  test('Müller finds the roots −1 ± 2i from real starts', () => {
    const { root, rootIm } = run('muller', { f: '(x^2+2x+5)(x-9)', x0: '-2', x1: '-1', x2: '0' }).result;
    expect([Number(root), Math.abs(rootIm)]).toEqual([expect.closeTo(-1, 9), expect.closeTo(2, 9)]);
  });

  test.each([
    ['bisection', { f: '1/x', a: '-1', b: '1' }, 'roots.pole'],
    ['bisection', { f: 'tan x', a: '4', b: '5', tol: '0.1' }, 'roots.pole'],
    ['false-position', { f: '1/(x-0.7)^3', a: '0', b: '1', stop: 'residual' }, 'roots.pole'],
    ['bisection', { f: 'x+sign(x-0.2)', a: '-1', b: '1' }, 'roots.jump'],
    ['bisection', { f: 'x sqrt(x^2-1)', a: '-2', b: '3' }, 'roots.undefinedAt'],
    ['newton', { f: 'sqrt(x)-1', x0: '9' }, 'roots.undefinedAt'],
    ['newton', { f: 'cos x', x0: '0' }, 'roots.obstacle.flat.title'],
    ['modified-newton', { f: 'e^x', x0: '1' }, 'roots.obstacle.zeroDenominator.title'],
    ['fixed-point', { g: '3x', x0: '1' }, 'run.runaway'],
  ])('%s on %j gives no answer, and says why', (id, inputs, key) => {
    expect(run(id, inputs)).toMatchObject({ result: null, reason: { key } });
  });

  test.each([
    ['newton', { f: 'e^-x', x0: '0', stop: 'residual' }],
    ['newton', { f: 'tan x', x0: 'pi/2', maxIter: '10' }],
    ['secant', { f: 'x e^-x', x0: '2', x1: '3', stop: 'relative', tol: '2%' }],
    ['secant', { f: 'e^(-x^2)', x0: '0.001', x1: '0.002' }],
    ['modified-newton', { f: 'tan x', x0: '1.4', tol: '0.01' }],
    ['fixed-point', { g: 'x+1e-9(x^2+1)', x0: '0' }],
    ['fixed-point', { g: 'x+1/x', x0: '1', tol: '0.1' }],
  ])('%s on %j does not call a small step a root', (id, inputs) => {
    expect(run(id, inputs).status).not.toBe('converged');
  });

  test('the wrong decimals of a double root are in doubt', () => {
    const { result, facts } = run('newton', { f: '(x-1)^2', x0: '2', tol: '1e-3' });
    expect([Number(result.root), facts.decimals]).toEqual([1 + 2 ** -10, 2]);
  });

  test('a double root is given its multiplicity and no decimals', () => {
    const { check } = run('modified-newton', { f: '(x^2-5)^2', x0: '3' });
    expect(check[0].key).toBe('roots.check.noSignChange');
    expect(check[1]).toMatchObject({ key: 'roots.check.multiplicity', facts: { count: 2 } });
  });
});

test('a zero that only rounding made gets a warning', () => {
  const { run } = solve('newton', { f: 'x^2-2x+1+1e-20-1+1', x0: '1' });
  expect(run.warnings).toMatchObject([
    { key: 'roots.blurred', offer: { precision: { arithmetic: 'hp32' } } },
  ]);
});

test('every root is near a true one, and holds the decimals that the check claims', () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((count) => count / 10);
  const methods = rootFinders.map(({ id }) => id).filter((id) => id !== 'muller');
  const problems = fc.record({
    id: fc.constantFrom(...methods),
    c: tenths(11, 99),
    start: tenths(1, 30),
    places: fc.integer({ min: 2, max: 9 }),
  });
  fc.assert(
    fc.property(problems, ({ id, c, start, places }) => {
      const inputs = {
        f: `e^x-${c}`,
        g: `x-(e^x-${c})/25`,
        a: '0',
        b: `${3 + start}`,
        x0: `${start}`,
        x1: `${start + 1}`,
      };
      const { run } = solve(id, { ...inputs, tol: `1e-${places}`, maxIter: '1000' });
      fc.pre(run.status === 'converged');
      const error = Math.abs(run.result.root - Math.log(c));
      expect(error).toBeLessThan(1000 * 10 ** -places);
      if (run.facts.decimals !== null) expect(error).toBeLessThan(10 ** -run.facts.decimals);
    }),
    { seed: 7, numRuns: 150 },
  );
});

test('a root beside the edge of the domain is not held back', () => {
  const { run } = solve('bisection', { f: 'sqrt(x)-0.001', a: '0', b: '1', tol: '1e-4' });
  expect(run).toMatchObject({ status: 'converged', iterations: Math.ceil(Math.log2(1e4)) });
});

test.each([
  ['false-position', { f: 'e^x-2', a: '-0.1', b: '2.9' }, Math.LN2],
  ['newton', { f: 'x^2-1e12', x0: '3.2', stop: 'relative' }, 1e6],
])('%s, stopped far from its root by a loose tolerance, says how far', (id, inputs, root) => {
  const { result, check } = solve(id, { ...inputs, tol: '0.1' }).run;
  expect(check[0]).toMatchObject({ key: 'roots.check.distant', isDoubt: true });
  expect(check[0].values.distance).toBeGreaterThan(Math.abs(root - result.root));
});

test.each([
  ['1e20(x^2-2)', '1e-6', ['run.tooFine']],
  ['1e-10(x^2-2)', '1e-20', []],
])('for %s, a residual of %s is judged on the scale of f', (f, tol, keys) => {
  const { warnings } = solve('newton', { f, x0: '1', tol, stop: 'residual' }).run;
  expect(warnings.map(({ key }) => key)).toEqual(keys);
});

test.each(['1e-200', '1e200'])('Müller is not thrown by a factor of %s', (factor) => {
  const { run } = solve('muller', { f: `${factor}(x^2-2)`, x0: '1', x1: '2', x2: '3' });
  expect(run.result.root).toBeCloseTo(Math.SQRT2, 12);
});

test('steps that have not settled are given no order', () => {
  const { run } = solve('secant', { f: 'x^2-9', x0: '1', x1: '0.5', tol: '0.1', stop: 'relative' });
  expect(run.check.map(({ key }) => key)).toEqual(['roots.check.someDecimals']);
});

test('landing within rounding of a double root gets no warning', () => {
  expect(solve('modified-newton', { f: 'x^2-2x+1', x0: '0.64' }).run.warnings).toEqual([]);
});

test('a double root that Müller reaches through complex numbers is real', () => {
  const { run } = solve('muller', { f: 'exp(x)-x-1', x0: '-1.61', x1: '-2.11', x2: '0.39', tol: '1e-12' });
  expect(run.result).toEqual({ root: expect.closeTo(0, 12) });
});

test.each([
  ['muller', { f: 'x^2-2', x0: '0.9', x1: '2', x2: '2.5', tol: '1e-25' }, Math.SQRT2],
  ['secant', { f: 'x^2-6*x+9', x0: '2.9', x1: '3.05', tol: '1e-8' }, 3],
])('%s does not fail where only rounding at the root stops it', (id, inputs, root) => {
  expect(solve(id, inputs).run).toMatchObject({
    status: 'converged',
    result: { root: expect.closeTo(root, 6) },
  });
});
