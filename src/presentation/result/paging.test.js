import { indicesOf, pageAt, pageCountOf, pageHolding } from './paging.js';

test.each([
  [0, 1],
  [100, 1],
  [101, 1],
  [150, 2],
  [10_000, 100],
  [10_001, 100],
])('%i items make %i pages that hold each once', (count, pageCount) => {
  expect(pageCountOf(count)).toBe(pageCount);
  const pages = Array.from({ length: pageCount }, (_, number) => pageAt(number, count));
  expect(pages.flatMap(indicesOf)).toEqual([...Array(count).keys()]);
});

test('an item is found on its page', () => {
  expect(pageHolding(99, 250)).toEqual({ number: 0, start: 0, end: 100 });
  expect(pageHolding(100, 250)).toEqual({ number: 1, start: 100, end: 200 });
  expect(pageHolding(200, 201)).toEqual({ number: 1, start: 100, end: 201 });
});
