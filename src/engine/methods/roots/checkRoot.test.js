import { solve } from '../../../../dev/testing/solve.js';

test('does not confirm a truncated last digit that differs from that of the root', () => {
  // The estimate truncates to 1.4141 and rounds to 1.4142; √2 = 1.41421…
  const inputs = { f: 'x^2-2', x0: '0.9', tol: '0.01', stop: 'relative' };
  const { run } = solve('modified-newton', inputs, { displayDigits: 4, rounding: 'truncate' });
  expect(Math.trunc(run.result.root * 1e4)).toBe(14141);
  expect(run.facts.decimals).toBe(3);
});

test('does not confirm integer digits that a loose tolerance leaves wrong', () => {
  const { run } = solve('secant', { f: 'x^2-1e10', x0: '2.5', x1: '0.9', tol: '0.01', stop: 'relative' });
  const error = Math.abs(run.result.root - 1e5);
  expect(error).toBeGreaterThan(1);
  expect(error).toBeLessThan(10 ** -run.facts.decimals);
});

test('confirms no significant digit of a rounding residue next to a multiple root at 0', () => {
  const { run } = solve('bisection', { f: 'x-sin(x)', a: '-0.4', b: '1.2' });
  expect(run.result.root).not.toBe(0);
  expect(run.facts.decimals).toBe(16);
});

test.each([
  ['secant', { f: 'sqrt(x^2+1)-x', x0: '0.3', x1: '10' }],
  ['muller', { f: 'tanh(x)-1', x0: '-0.4', x1: '-2', x2: '1.9' }],
])('%s fails where cancellation makes the rootless f of %j exactly 0', (methodId, inputs) => {
  const { run } = solve(methodId, inputs);
  expect(run).toMatchObject({ status: 'failed', result: null, reason: { key: 'roots.vanished' } });
});

test('replaces the verdict of the last step when it rejects the estimate', () => {
  const { run } = solve('secant', { f: 'sqrt(x^2+1)-x', x0: '0.3', x1: '10' });
  expect(run.steps.at(-1).facts.verdict).toBe('vanished');
});

test.each([
  ['modified-newton', { f: 'x*ln(x)', x0: '0.1' }, 0],
  ['newton', { f: '(1-cos(x))/x', x0: '0.9', tol: '0.001' }, 0],
  ['newton', { f: '(1-cos(x))/x', x0: '0.9', tol: '1e-15' }, 0],
  ['bisection', { f: '(x^2-3x+2.25)/(x-1.5)', a: '0.2', b: '3' }, 1.5],
  ['fixed-point', { g: '(x^2-4)/(2x-4)', x0: '3' }, 2],
])('%s fails at the removable discontinuity of %j', (methodId, inputs, expectedPoint) => {
  const { run } = solve(methodId, inputs);
  expect(run).toMatchObject({
    status: 'failed',
    result: null,
    reason: { key: 'roots.removableDiscontinuity', values: { x: expect.closeTo(expectedPoint, 12) } },
  });
});

test('does not warn of an imprecise root when it rejects the estimate', () => {
  const { run } = solve('newton', { f: '(1-cos(x))/x', x0: '0.9', tol: '1e-15' });
  expect(run.warnings).toEqual([]);
});

test.each([
  ['ln(x)+16', Math.exp(-16)],
  ['x*(ln(x)+16)', Math.exp(-16)],
])('converges to the root of %s that is within the tolerance of an undefined point', (f, expectedRoot) => {
  const { run } = solve('newton', { f, x0: '1.2e-7', tol: '1e-6' });
  expect(run).toMatchObject({ status: 'converged', result: { root: expect.closeTo(expectedRoot, 8) } });
});

test('converges with a warning where cancellation makes f exactly 0 near a triple root', () => {
  const { run } = solve('bisection', { f: 'x^3-3x^2+3x-1', a: '0.3', b: '4', tol: '1e-12' });
  expect(run).toMatchObject({ status: 'converged', warnings: [{ key: 'roots.blurred' }] });
});

test('does not converge at a positive minimum of g(x) − x', () => {
  const { run } = solve('fixed-point', { g: 'x+(sin(x)+1.01)/3', x0: '0.9', tol: '0.01', stop: 'relative' });
  expect(run.status).toBe('max_iterations');
});
