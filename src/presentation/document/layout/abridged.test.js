import { matrixLine, textLine } from '../../lines.js';
import { abridged } from './abridged.js';

const say = (key, { first, last }) => `${key} ${first} ${last}`;
const rows = [['a'], ['b'], ['c'], ['d']];

test('a row cleared above its pivot keeps its place and its mark', () => {
  expect(abridged(matrixLine(rows, { markedRows: [1], boxed: [3, 0] }), say)).toEqual([
    textLine('onlyRows 2 4'),
    matrixLine([['b'], ['d']], { markedRows: [0], boxed: [1, 0] }),
  ]);
});

test('a swap keeps the whole matrix', () => {
  const swapped = matrixLine(rows, { markedRows: [0, 2], boxed: [0, 0] });
  expect(abridged(swapped, say)).toEqual([swapped]);
});
