import * as fc from 'fast-check';
import { solve } from '../../../../dev/testing/solve.js';
import { ARITHMETICS } from '../../arithmetic/index.js';

const ORDERS = { euler: 1, heun: 2, 'taylor-2': 2, rk4: 4 };
const GROWTH = { f: 'y', x0: '0', y0: '1', h: '1', xEnd: '1' };

test.each([
  ['euler', 2],
  ['heun', 2.5],
  ['taylor-2', 2.5],
  ['rk4', 65 / 24],
])('one step of %s on y′ = y is a partial sum of e', (id, sum) => {
  expect(solve(id, GROWTH).run.result.y).toBeCloseTo(sum, 14);
});

test.each(Object.entries(ORDERS))(
  '%s shows the order %i, and its check finds the true error',
  (id, order) => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 20 }), (tenths) => {
        const rate = tenths / 10;
        const [coarse, fine] = ['1/32', '1/64'].map((h) => solve(id, { ...GROWTH, f: `${rate}y+x`, h }).run);
        const exact = (1 + 1 / rate ** 2) * Math.exp(rate) - 1 / rate - 1 / rate ** 2;
        const [larger, smaller] = [coarse, fine].map(({ result }) => Math.abs(result.y - exact));
        expect(Math.abs(Math.log2(larger / smaller) - order)).toBeLessThan(0.1);
        expect(fine.finalError / smaller).toBeGreaterThan(0.9);
        expect(fine.finalError / smaller).toBeLessThan(1.1);
      }),
      { seed: 3, numRuns: 10 },
    );
  },
);

describe.each(ARITHMETICS)('in %s', (arithmetic) => {
  const nodesOf = (inputs) =>
    solve('euler', { ...GROWTH, ...inputs }, { arithmetic }).run.steps.map(({ values }) => Number(values.x));

  test('rounding adds no step, and leaves no speck at 0', () => {
    const nodes = nodesOf({ x0: '-0.3', h: '0.1', xEnd: '0.6' });
    expect([nodes.length, nodes[2], nodes[8]]).toEqual([9, 0, 0.6]);
    expect(nodesOf({ h: 'pi/7', xEnd: 'pi' })).toHaveLength(7);
  });

  test('a last, shorter step lands on the end', () => {
    expect(nodesOf({ h: '0.75', xEnd: '2' })).toEqual([0.75, 1.5, 2]);
    expect(nodesOf({ h: '5' })).toEqual([1]);
  });
});

test('a long run is checked by doubling h', () => {
  const { run } = solve('euler', { ...GROWTH, h: '0.0001' });
  expect(run.finalError / (Math.E - 1.0001 ** 10000)).toBeCloseTo(1, 2);
});

// Each slope breaks at c, and comes with its integral over [0, 1].
describe.each([
  ['abs(x-c)', (c) => (c ** 2 + (1 - c) ** 2) / 2],
  ['x+abs(x-c)/(x-c)', (c) => 1.5 - 2 * c],
  ['sqrt(abs(x-c))', (c) => (c ** 1.5 + (1 - c) ** 1.5) / 1.5],
  ['x^c', (c) => 1 / (1 + c)],
])('on the rough slope %s', (slope, integral) => {
  test.each(['euler', 'heun', 'rk4'])('the check of %s does not understate the error', (id) => {
    const place = fc.integer({ min: 10, max: 90 }).map((hundredths) => hundredths / 101);
    const holds = (c, count) => {
      const { run } = solve(id, { ...GROWTH, f: slope.replace(/c/g, c), h: `1/${count}` });
      expect(Math.abs(run.result.y - 1 - integral(c))).toBeLessThan(1.5 * run.finalError);
    };
    fc.assert(fc.property(place, fc.constantFrom(50, 600, 2000), holds), { seed: 3, numRuns: 12 });
  });
});

test('the check counts the rounding of many steps', () => {
  const { run } = solve('rk4', { ...GROWTH, f: '1', h: '0.0001' });
  expect(run.finalError).toBeGreaterThan(Math.abs(run.result.y - 2));
  expect(run.finalError).toBeLessThan(1e-11);
});

describe.each(['double', 'hp64'])('a solution given as exact, in %s,', (arithmetic) => {
  const runWith = (inputs) => solve('heun', { ...GROWTH, h: '0.25', ...inputs }, { arithmetic }).run;

  test.each([
    [{ exact: 'e^x' }, Math.E],
    [{ f: 'cos x', y0: '0', h: 'pi/4', xEnd: 'pi', exact: 'sin x' }, 0],
    [{ x0: '1', y0: '2.718282', xEnd: '2', exact: 'e^x' }, Math.E ** 2],
    [{ f: 'sqrt(x)', y0: '0', exact: '2x^1.5/3' }, 2 / 3],
  ])('gives the true error of %j', (inputs, truth) => {
    const run = runWith(inputs);
    expect(run).toMatchObject({ warnings: [], check: [{ key: 'ode.check.exact' }] });
    expect(Number(run.finalError)).toBeCloseTo(Math.abs(run.result.y - truth), 13);
  });

  test.each([
    ['wrongStart', { exact: '2e^x' }],
    ['wrongSlope', { exact: '1+x+x^2/2' }],
    ['pole', { f: 'y^2', h: '0.4', xEnd: '1.2', exact: '1/(1-x)' }],
    ['undefinedAt', { f: '-x/y', h: '0.4', xEnd: '1.2', exact: 'sqrt(1-x^2)' }],
    ['rounded', { exact: '2.72^x' }],
    ['elsewhere', { f: '1', y0: '0', xEnd: '2', exact: 'atan(tan x)' }],
  ])('is doubted as %s', (fault, inputs) => {
    const { warnings, facts, check } = runWith(inputs);
    expect([warnings[0].key, facts.isExactInDoubt]).toEqual([`ode.given.${fault}`, true]);
    expect(check[0].key).not.toBe('ode.check.exact');
  });
});

test('stepping over the end of a solution gets a warning', () => {
  const { run } = solve('euler', { ...GROWTH, f: 'y^2', h: '0.5', xEnd: '1.5' });
  expect(run.warnings).toMatchObject([{ key: 'ode.mayNotReach' }]);
});

test('a slope that has no value inside a step is named', () => {
  const { run } = solve('rk4', { ...GROWTH, f: 'ln(y)-6' });
  expect(run).toMatchObject({
    status: 'diverged',
    reason: { values: { x: 0.5, y: -2 }, hint: { facts: { name: 'ln' } } },
  });
});

test.each(['1/(x-0.55)', 'tan x', '-x/y'])('y′ = %s, whose solution ends before 2, gets a warning', (f) => {
  const { run } = solve('rk4', { ...GROWTH, f, h: '0.25', xEnd: '2' });
  expect(run.warnings).toMatchObject([{ key: 'ode.mayNotReach' }]);
});

test('a stiff equation is not said to blow up', () => {
  const { run } = solve('euler', { ...GROWTH, f: '-1000y', h: '0.25', xEnd: '0.5' });
  expect(run).toMatchObject({ warnings: [], finalError: 249 ** 2 });
});

test('a solution that ends at 0 is not doubted for that', () => {
  const { run } = solve('rk4', { f: 'cos x', x0: '0', y0: '0', h: 'pi/10', xEnd: 'pi' });
  expect(run.check.filter(({ isDoubt }) => isDoubt)).toEqual([]);
});

test('a value that overflows is no answer', () => {
  expect(solve('euler', { ...GROWTH, y0: '1e308' }).run.status).toBe('diverged');
});

test('the least h that a refusal names is rounded up', () => {
  expect(solve('euler', { ...GROWTH, h: '1e-6', xEnd: '1/3' }).errors.h.values.least).toBe(3.4e-5);
});
