import { expr } from '../../../../dev/testing/symbolic.js';
import { clearCaches, memoize } from './memoize.js';

test('equal Exprs share one cache entry', () => {
  const compute = jest.fn(({ kind }) => kind);
  const getKind = memoize(compute);
  expect(['x + 1', '1 + x', '2x'].map((text) => getKind(expr(text)))).toEqual(['sum', 'sum', 'product']);
  expect(compute).toHaveBeenCalledTimes(2);
});

test('clearCaches discards cached results', () => {
  const compute = jest.fn(({ kind }) => kind);
  const getKind = memoize(compute);
  getKind(expr('x + 1'));
  clearCaches();
  getKind(expr('x + 1'));
  expect(compute).toHaveBeenCalledTimes(2);
});
