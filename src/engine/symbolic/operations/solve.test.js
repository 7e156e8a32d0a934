import * as fc from 'fast-check';
import { expressions } from '../../../../dev/testing/randomExpressions.js';
import { entryOf, expr, parsed } from '../../../../dev/testing/symbolic.js';
import { UNDEFINED, symbol, textOf, valueAt } from '../core/index.js';
import { zerosBetween } from '../equations/zeros.js';

const solve = (text, options) => entryOf('solve', text, options);
const solutionsOf = (text, options) =>
  solve(text, options).solutions.map((parts) => parts.map(({ exact }) => exact).join(', '));

test.each([
  ['x/3 - 1 = x/4', ['12']],
  ['x^2 = x + 1', ['(1 - sqrt(5))/2', '(1 + sqrt(5))/2']],
  ['x^3 + 27 = 0', ['-3', '3/2 - 3*sqrt(3)*i/2', '3/2 + 3*sqrt(3)*i/2']],
  ['x^4 = 16', ['-2', '2', '-2*i', '2*i']],
  ['x/(x - 3) + 1 = 3/(x - 3)', []],
  ['(x^3 + x)/x = 0', []],
  ['sqrt(x + 7) = x + 1', ['2']],
  ['x^(2/3) = x^(1/3) + 2', ['-1', '8']],
  ['abs(x^2 - 4) = 3x', ['1', '4']],
  ['9^x = 27^(x - 1)', ['3']],
  ['4^x + 8 = 3*2^(x + 1)', ['1', '2']],
  ['log(x, 2) + log(x - 2, 2) = 3', ['4']],
  ['log(9 - 2^x, 2) = 3 - x', ['0', '3']],
  ['ln(x)^2 = ln(x^3)', ['1', 'e^3']],
  ['2cos(x)^2 = 1', ['pi/4 + pi*k/2']],
  ['sin(x) + cos(x) = 1', ['2*pi*k', 'pi/2 + 2*pi*k']],
  ['tan(3x) = tan(x)', ['pi*k']],
  ['0.1cos(x) + 0.2cos(2x) = 0.3', ['2*pi*k']],
  ['(x^2 - 2x + 1)/(x - 1) = 0', []],
  ['atan(x) = 2', []],
  ['sqrt(-x^2) = 0', ['0']],
  ['2^x = x + 1', ['0', '1']],
  ['2x + 3y = 1, x - y = 3', ['2, -1']],
  ['x + y = 1; 2x + 2y = 3', []],
  ['y = x^2; x = y^2', ['0, 0', '1, 1']],
  ['x y = x; x^2 + y^2 = 2', ['-1, 1', '0, -sqrt(2)', '0, sqrt(2)', '1, 1']],
])('%s', (text, solutions) => {
  expect(solutionsOf(text)).toEqual(solutions);
});

test('a formula is solved for one letter, and says what it divided by', () => {
  const entry = solve('A = b h/2', { var: 'h' });
  expect(entry.solutions[0][0].exact).toBe('2*A/b');
  expect(entry.remarks).toEqual([{ key: 'equations.assuming', parts: { conditions: ['b\\ne 0'] } }]);
});

test('infinitely many solutions are described', () => {
  expect(solve('abs(x - 1) + abs(x + 1) = 2').remarks[0].parts.intervals).toEqual(['-1\\le x\\le 1']);
  expect(solve('x/x = 1').remarks[0].parts.intervals).toEqual(['x< 0', 'x> 0']);
  expect(solve('x + 2y = 1; 3x + 6y = 3')).toMatchObject({
    outcome: 'infinitely_many',
    solutions: [[{ name: 'x', exact: '1 - 2*y' }]],
  });
});

test('an equation with only some exact roots is declined, and Newton starts beside a root', () => {
  expect(solve('2^t = t^2')).toMatchObject({
    status: 'no_closed_form',
    fallback: { methodId: 'newton', inputs: { f: '2^x - x^2', x0: '-0.767' } },
  });
  expect(solve('x^6 + x^2 + x + 5 = 0').status).toBe('no_closed_form');
});

test("Newton's method is offered the equation with its holes", () => {
  expect(solve('t (cos(t) - t)/t = 0').fallback.inputs.f).toBe('x*(cos(x) - x)/x');
});

test.each(['sin(pi x)/(x + 5)', 'sin(x)/(x - 20pi)', 'sin(x)/cos(x/40)', 'sin(x) sqrt((x - 100)(110 - x))'])(
  'the zeros of %s are not a whole family, and are not given as one',
  (text) => {
    expect(solve(text).status).toBe('no_closed_form');
  },
);

test('a system with a whole line of solutions is not said to have none', () => {
  expect(solve('x = 0; y/(y - 2x) = 1').status).toBe('no_closed_form');
});

test('a root that was planted is never lost', () => {
  const property = fc.property(expressions(3), fc.constantFrom(0, 1, -1, 2, -2, 0.5), (f, root) => {
    const value = f.replace(/(?<![a-z])x/g, `(${root})`);
    const { outcome, solutions } = solve(`${f} = ${value}`, { var: f === value ? '' : 'x' });
    if (!solutions || expr(value) === UNDEFINED) return;
    const isRoot = ([{ exact }]) => {
      const [first, second] = [0, 1].map((k) => valueAt(parsed(exact), { k }));
      const k = first === second ? 0 : Math.round((root - first) / (second - first));
      return Math.abs(first + k * (second - first) - root) < 1e-6;
    };
    expect([outcome, solutions.some(isRoot)]).toEqual(['value', true]);
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});

test('a polynomial has all its roots: they add up as its coefficients say', () => {
  const coefficients = fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 1, maxLength: 3 });
  const property = fc.property(coefficients, (middle) => {
    // Eisenstein's criterion makes it irreducible, so no root is repeated.
    const all = [1, ...middle.map((c) => 2 * c), 6];
    const { solutions } = solve(all.map((c, place) => `(${c})x^${all.length - 1 - place}`).join('+'));
    expect(solutions).toHaveLength(all.length - 1);
    expect(solutions.reduce((total, [{ decimal }]) => total + Number(decimal), 0)).toBeCloseTo(-all[1], 9);
  });
  fc.assert(property, { seed: 6, numRuns: 30 });
});

test('the zeros in an interval include the members of families and the ends', () => {
  const zeros = (text, ...ends) => zerosBetween(expr(text), symbol('x'), ...ends)?.map(textOf);
  expect(zeros('(x - 1) sin(2x)', 0, Math.PI)).toEqual(['0', '1', 'pi/2', 'pi']);
  expect(zeros('cos(x)', 0, Infinity)).toBeUndefined();
});

test('the quadratic formula is applied to integer coefficients', () => {
  const { steps } = entryOf('solve', '-4.9t^2 + 20t + 1.5 = 0');
  expect(steps.slice(-2)).toMatchObject([
    { rule: 'equations.multiply', parts: { by: ['10'] } },
    { rule: 'equations.quadratic-formula', parts: { a: ['49'], b: ['-200'], c: ['-15'] } },
  ]);
});

test('a root has no minus sign that its denominator can absorb', () => {
  expect(entryOf('solve', 'ln(x + 1) - ln(x) = 2').solutions).toMatchObject([[{ exact: '1/(e^2 - 1)' }]]);
});
