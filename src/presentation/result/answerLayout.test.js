import { answerLayout } from './answerLayout.js';

const itemsOf = (count, decimals) =>
  Array(count).fill({ value: { mantissa: `−1.${'5'.repeat(decimals)}`, exponent: null } });

test.each([
  [3, 3, 326, 3],
  [3, 6, 256, 2],
  [4, 6, 326, 2],
  [10, 6, 326, 2],
  [10, 30, 326, 1],
])('%i numbers of %i decimals in %i points stand %i to a row', (count, decimals, width, columns) => {
  expect(answerLayout(itemsOf(count, decimals), width).columns).toBe(columns);
});

test('one number stays large on a small phone, also at 30 decimals', () => {
  expect(answerLayout(itemsOf(1, 6), 256).fontSize).toBe(36);
  expect(answerLayout(itemsOf(1, 30), 256).fontSize).toBeGreaterThan(18);
});
