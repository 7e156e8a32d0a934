import { range } from '../../engine/lists.js';

const PAGE_SIZE = 100;
// 100 iterations come with a few rows or steps more, which do not deserve a page of their own.
const OVERRUN = 5;

export const pageCountOf = (count) => Math.max(1, Math.ceil((count - OVERRUN) / PAGE_SIZE));

/** Page `number`, from 0, of `count` items: it holds those from `start` up to, but without, `end`. */
export function pageAt(number, count) {
  const isLast = number === pageCountOf(count) - 1;
  return { number, start: number * PAGE_SIZE, end: isLast ? count : (number + 1) * PAGE_SIZE };
}

export const pageHolding = (index, count) =>
  pageAt(Math.min(Math.floor(index / PAGE_SIZE), pageCountOf(count) - 1), count);

export const indicesOf = ({ start, end }) => range(start, end);
