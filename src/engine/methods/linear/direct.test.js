import * as fc from 'fast-check';
import { gapOf, gridOf, inDoubles, matrixOf, productOf, typed } from '../../../../dev/testing/matrices.js';
import { solve } from '../../../../dev/testing/solve.js';
import { ARITHMETICS } from '../../arithmetic/index.js';
import { range } from '../../lists.js';
import { transposed } from './matrices.js';

const GENERAL = ['gauss', 'gauss-jordan', 'lu-doolittle', 'lu-crout'];
const SEEDED = { seed: 7, numRuns: 25 };

const sizes = fc.integer({ min: 2, max: 10 });
const scales = fc.array(fc.integer({ min: -20, max: 20 }), { minLength: 20, maxLength: 20 });
const scaled = (A, powers) =>
  A.map((row, i) => row.map((entry, j) => `${entry}e${powers[i] + powers[10 + j]}`));
const expectClose = (found, wanted) => expect(gapOf(found, wanted)).toBeLessThan(1e-8);
const ones = (A) => A.map(() => '1');
const hilbert = range(0, 10).map((i) => range(1, 11).map((j) => `1/${i + j}`));

// Odd entries on one diagonal and even ones elsewhere make the determinant odd, and so never 0.
const regular = sizes
  .chain((n) => matrixOf(n, n))
  .map((A) => A.map((row, i) => row.map((entry, j) => 2 * entry + (i + j === A.length - 1 ? 1 : 0))));
const deficient = sizes
  .chain((n) => fc.integer({ min: 1, max: n - 1 }).chain((r) => fc.tuple(matrixOf(n, r), matrixOf(r, n))))
  .map(([tall, wide]) => productOf(tall, wide));

describe.each(GENERAL)('%s', (id) => {
  test('finds the solution that made b, and its zeros exactly', () => {
    const finds = (A) => {
      const x = A.map((_, i) => (i % 3) - 1);
      const { run } = solve(id, { A: typed(A), b: typed(productOf(A, transposed([x]))).flat() });
      expectClose(run.result.x, x);
      expect(run.result.x.map((value) => value === 0)).toEqual(x.map((value) => value === 0));
    };
    fc.assert(fc.property(regular, finds), SEEDED);
  });

  test.each(ARITHMETICS)('finds a matrix of lower rank singular at any scale, in %s', (arithmetic) => {
    const refuses = (A, powers) => {
      const { run } = solve(id, { A: scaled(A, powers), b: ones(A) }, { arithmetic });
      expect(run).toMatchObject({ status: 'failed', result: null, reason: { key: 'linear.singular' } });
      expect([run.steps.at(-1).kind, run.reason.offer]).toEqual(['noPivot', undefined]);
    };
    fc.assert(fc.property(deficient, scales, refuses), { ...SEEDED, numRuns: 10 });
  });

  test('does not take a badly scaled matrix for a singular one', () => {
    const solves = (A, powers) => solve(id, { A: scaled(A, powers), b: ones(A) }).run.status === 'exact';
    fc.assert(fc.property(regular, scales, solves), SEEDED);
  });

  test('swaps away a negligible pivot', () => {
    expectClose(solve(id, { A: gridOf('1e-30 2; 3 1'), b: ['4', '5'] }).run.result.x, [1, 2]);
  });

  test('offers more digits when only rounding makes the matrix singular', () => {
    const { run } = solve(id, { A: gridOf('1 1; 1 1+1e-20'), b: ['1', '2'] });
    expect(run.reason).toMatchObject({
      key: 'linear.singular',
      offer: { precision: { arithmetic: 'hp32' } },
    });
  });

  test('gives no answer after an overflow', () => {
    const { run } = solve(id, { A: gridOf('1e-200 0; 0 1'), b: ['1e200', '1'] });
    expect(run).toMatchObject({ status: 'diverged', result: null });
  });
});

test.each([
  ['lu-doolittle', 'L'],
  ['lu-crout', 'U'],
])('%s gives triangular factors with PA = LU, and ones on the diagonal of %s', (id, unit) => {
  const factors = (A, arithmetic) => {
    const result = inDoubles(solve(id, { A: typed(A), b: ones(A) }, { arithmetic }).run.result);
    const { L, U, P } = result;
    const reordered = P.map((i) => A[i]);
    expectClose(productOf(L, U), reordered);
    expect(result[unit].every((row, i) => row[i] === 1)).toBe(true);
    for (const lower of [L, transposed(U)])
      expect(lower.flatMap((row, i) => row.slice(i + 1)).some(Boolean)).toBe(false);
  };
  fc.assert(fc.property(regular, fc.constantFrom(...ARITHMETICS), factors), SEEDED);
});

test('only Gaussian elimination swaps for a pivot that is merely smaller', () => {
  const system = { A: gridOf('0.001 1; 1 1'), b: ['1', '2'] };
  expect(solve('gauss', system).run.steps[0].facts.row).toBe(1);
  expect(solve('gauss-jordan', system).run.steps[0].facts.row).toBe(0);
  expect(solve('lu-crout', system).run.result.P).toEqual([0, 1]);
});

describe('cholesky', () => {
  test('gives LLᵀ = A', () => {
    const factors = (B) => {
      const A = productOf(B, transposed(B));
      const { L } = solve('cholesky', { A: typed(A), b: ones(A) }).run.result;
      expectClose(productOf(L, transposed(L)), A);
    };
    fc.assert(fc.property(regular, factors), SEEDED);
  });

  test.each([
    ['4 1 0; 1 5 2; 0 3 6', { key: 'linear.notSymmetric', facts: { row: 2, column: 3 } }],
    ['1 3 0; 3 4 0; 0 0 1', { key: 'linear.notDefinite', facts: { size: 2 }, values: { minor: -5 } }],
    ['0.1 0.3; 0.3 0.9', { key: 'linear.notDefinite', hint: { key: 'linear.zeroDeterminant' } }],
  ])('refuses %s, and names the cause', (A, error) => {
    expect(solve('cholesky', { A: gridOf(A) }).errors.A).toMatchObject(error);
  });

  test('takes entries that differ only by rounding as symmetric', () => {
    expect(solve('cholesky', { A: gridOf('1 0.1+0.2; 0.3 1') }).run.status).toBe('exact');
  });
});

describe('the closing check', () => {
  test('vouches only for the digits that hold in Hilbert 10', () => {
    // The row sums of the inverse of Hilbert 10.
    const truth = [-10, 990, -23760, 240240, -1261260, 3783780, -6726720, 7001280, -3938220, 923780];
    const { result, facts, warnings } = solve('gauss', { A: hilbert, b: ones(hilbert) }).run;
    truth.forEach((value, i) => expect(result.x[i]).toBeCloseTo(value, facts.decimals[i]));
    expect(warnings).toMatchObject([
      { key: 'linear.fewDigitsHold', offer: { precision: { arithmetic: 'hp32' } } },
    ]);
    expect(solve('gauss', { A: hilbert, b: ones(hilbert) }, { arithmetic: 'hp32' }).run.warnings).toEqual([]);
  });

  test('is not fooled by a row so large that it misleads partial pivoting at any precision', () => {
    const { run } = solve('gauss', { A: gridOf('2 1e99; 1 1'), b: ['1e99', '2'] });
    expect(run.warnings).toMatchObject([{ key: 'linear.noDigitHolds' }]);
  });
});
