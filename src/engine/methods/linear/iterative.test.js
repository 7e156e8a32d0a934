import * as fc from 'fast-check';
import { gapOf, gridOf, matrixOf, productOf, typed } from '../../../../dev/testing/matrices.js';
import { solve } from '../../../../dev/testing/solve.js';
import { transposed } from './matrices.js';

const METHODS = ['jacobi', 'gauss-seidel', 'sor'];
const SMALL = { A: gridOf('4 1; 2 5'), b: ['6', '12'] };

const estimatesOf = ({ steps }) => steps.filter((step) => step.kind === 'estimate');
const verdictsOf = (run) => estimatesOf(run).map((step) => step.facts.verdict);

const dominant = fc
  .integer({ min: 2, max: 10 })
  .chain((n) => matrixOf(n, n))
  .map((A) => A.map((row, i) => row.map((entry, j) => (i === j ? 18 * A.length : entry))));

test.each([
  ['jacobi', [1.5, 2.4, 0.9, 1.8]],
  ['gauss-seidel', [1.5, 1.8, 1.05, 1.98]],
  ['sor', [2.25, 2.25, 0.28125, 2.30625]],
])('%s takes the two first steps that one gets by hand', (id, wanted) => {
  const { run } = solve(id, { ...SMALL, omega: '1.5', maxIter: '2' });
  const found = estimatesOf(run).map((step) => step.values.x);
  expect(run.status).toBe('max_iterations');
  expect(gapOf(found, wanted)).toBeLessThan(1e-14);
});

describe.each(METHODS)('%s', (id) => {
  test('converges on a dominant matrix, with the decimals that it claims', () => {
    const converges = (A, stop) => {
      const x = A.map((_, i) => i - 2);
      const { run } = solve(id, { A: typed(A), b: typed(productOf(A, transposed([x]))).flat(), stop });
      expect(run).toMatchObject({ status: 'converged', warnings: [] });
      expect(verdictsOf(run)).not.toContain('far');
      x.forEach((value, i) =>
        expect(run.result.x[i]).toBeCloseTo(value, Math.max(4, run.facts.decimals[i] ?? 6)),
      );
    };
    const stops = fc.constantFrom('absolute', 'relative', 'residual');
    fc.assert(fc.property(dominant, stops, converges), { seed: 11, numRuns: 20 });
  });

  test('shows by elimination that a matrix is singular', () => {
    const { run } = solve(id, { A: gridOf('0.1 0.2 0.3; 0.4 0.5 0.6; 0.7 0.8 0.9') });
    expect(run).toMatchObject({ status: 'failed', iterations: 0, reason: { key: 'linear.singular' } });
    expect(run.steps.at(-1).kind).toBe('noPivot');
  });

  test('offers the dominant row order, which converges', () => {
    const { run } = solve(id, { A: gridOf('1 9 1; 1/2 1 9; 9 1 1'), b: ['11', '21/2', '11'] });
    expect(run.status).toBe('diverged');
    const again = solve(id, run.warnings[0].offer.inputs).run;
    expect(again.warnings).toEqual([]);
    expect(gapOf(again.result.x, [1, 1, 1])).toBeLessThan(1e-5);
  });

  test('clears a diagonal of zeros even when a sound row must move', () => {
    const A = gridOf('1 1 1; 1 1 0; 1 0 0');
    expect(solve(id, { A, b: ['3', '2', '1'] }).run.facts.order).toEqual([2, 1, 0]);
  });

  test('does not take the small steps on a nearly singular system for an answer', () => {
    const { run } = solve(id, { A: gridOf('1 1-1e-8; 1-1e-8 1'), b: ['1e-8', '-1e-8'] });
    expect(run.status).toBe('max_iterations');
    expect(new Set(verdictsOf(run))).toEqual(new Set(['far']));
  });
});

test('a tiny ω does not converge at its start', () => {
  expect(solve('sor', { ...SMALL, omega: '1e-9' }).run.status).toBe('max_iterations');
});

test('a slow run within 1,000 tolerances of the solution is not held back', () => {
  const { run } = solve('sor', { ...SMALL, omega: '1e-4', x0: ['1.0009', '2'] });
  expect(run).toMatchObject({ status: 'converged', iterations: 1 });
});

test('rounding does not make a tie dominant', () => {
  const { run } = solve('jacobi', { A: gridOf('0.8 0.1 0.7; 0 1 0; 0 0 1') });
  expect(run.warnings).toMatchObject([{ key: 'linear.notDominant', offer: null }]);
});
