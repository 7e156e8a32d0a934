import * as fc from 'fast-check';
import { gapOf, gridOf, inDoubles, matrixOf, productOf, typed } from '../../../../dev/testing/matrices.js';
import { solve } from '../../../../dev/testing/solve.js';
import { ARITHMETICS } from '../../arithmetic/index.js';
import { finish } from '../../run/tasks.js';
import { transposed } from '../linear/matrices.js';
import { spectrumOf } from './spectrum.js';

const SEEDED = { seed: 3, numRuns: 20 };

const squares = fc.integer({ min: 2, max: 10 }).chain((n) => matrixOf(n, n));
const power = (A, inputs, settings) => solve('power-method', { A: gridOf(A), ...inputs }, settings).run;

test('λ is read where x has its 1, even when another entry of Ax is larger', () => {
  const { result } = power('1 2; 4 3', { x0: ['5', '0'], maxIter: '1' });
  expect(result).toEqual({ eigenvalue: 1, eigenvector: [0.25, 1] });
});

test.each(ARITHMETICS)('finds a negative dominant eigenvalue, in %s', (arithmetic) => {
  const run = power('-4 2; 1 -3', { x0: ['1', '0'] }, { arithmetic });
  const { eigenvalue, eigenvector } = inDoubles(run.result);
  expect(run).toMatchObject({ status: 'converged', warnings: [], facts: { isDominant: true } });
  [eigenvalue, ...eigenvector].forEach((value, i) =>
    expect(value).toBeCloseTo([-5, 1, -0.5][i], Math.max(5, run.facts.decimals[i] ?? 6)),
  );
});

test('a positive matrix has a dominant eigenvalue with a positive vector, as Perron says', () => {
  const finds = (signed) => {
    const A = signed.map((row) => row.map((entry) => entry + 15));
    const { result, facts } = solve('power-method', { A: typed(A) }).run;
    const stretched = result.eigenvector.map((entry) => result.eigenvalue * entry);
    expect(facts.isDominant).toBe(true);
    expect(Math.min(...result.eigenvector)).toBeGreaterThan(0);
    expect(gapOf(productOf(A, transposed([result.eigenvector])), stretched)).toBeLessThan(1e-4);
  };
  fc.assert(fc.property(squares, finds), SEEDED);
});

test('a smaller eigenvalue is not called dominant, and the start that is offered finds the right one', () => {
  const run = power('5 -3; -3 5');
  expect(run).toMatchObject({ result: { eigenvalue: 2 }, facts: { isDominant: false } });
  expect(run.warnings).toMatchObject([{ key: 'eigen.smaller', numerals: { radius: '8' } }]);
  expect(power('5 -3; -3 5', run.warnings[0].offer.inputs).result.eigenvalue).toBeCloseTo(8, 5);
});

test.each([
  ['opposite', '0 2; 2 0'],
  ['complex', '1 -2; 2 1'],
  ['the cube roots of 1', '0 1 0; 0 0 1; 1 0 0'],
  ['opposite, and one of them double', '6 0 7 2; -2 -3 -6 -2; -9 0 -10 -2; 18 0 18 3'],
])('says that none is dominant when the largest are %s', (_, A) => {
  expect(power(A)).toMatchObject({ facts: { isDominant: false }, warnings: [{ key: 'eigen.tied' }] });
});

test.each(['3 0 0; 0 3 0; 0 0 1', '2e-30 1e-30; 1e-30 3e-30', '1 1e10; 1e-10 2'])(
  'neither repeats nor scale hide the dominant eigenvalue of %s',
  (A) => expect(power(A)).toMatchObject({ status: 'converged', warnings: [], facts: { isDominant: true } }),
);

test.each(['1 0; 0 0.9999999', '1 1e-7; -1e-7 1'])(
  'small steps far from an eigenvector of %s are no answer',
  (A) => {
    expect(power(A).status).toBe('max_iterations');
  },
);

test('a zero product fails, and a zero start is refused', () => {
  expect(power('0 1; 0 0')).toMatchObject({ status: 'failed', iterations: 1, result: null });
  expect(solve('power-method', { A: gridOf('1 2; 3 4'), x0: ['', '0'] }).errors).toHaveProperty('x0');
});

test('the spectrum sums to the trace of A, and its squares to that of A²', () => {
  const sum = (terms) => terms.reduce((total, term) => total + term);
  const trace = (A) => sum(A.map((row, i) => row[i]));
  const agrees = (A) => {
    const spectrum = finish(spectrumOf(A));
    expect(sum(spectrum.map(({ re }) => re))).toBeCloseTo(trace(A), 9);
    expect(sum(spectrum.map(({ re, im }) => re * re - im * im))).toBeCloseTo(trace(productOf(A, A)), 8);
  };
  fc.assert(fc.property(squares, agrees), SEEDED);
});

test('confirms no digit when inverse iteration finds no reference eigenpair', () => {
  // The matrix is defective: its only eigenvalue is −1, and the error decreases like 1/k.
  const { status, result, facts } = power('-2 -1; 1 0', { tol: '0.01' });
  expect(Math.abs(result.eigenvalue + 1)).toBeGreaterThan(0.05);
  expect([status, facts.decimals]).toEqual(['converged', [-1, -1, -1]]);
});
