import { equation, matrixLine } from '../../lines.js';
import { gridsOf } from './abreast.js';

const line = (name, share) => ({ ...equation(name, '1'), name, share });
const matrix = (name, share) => matrixLine([], { name, share });
const laidOut = (...lines) =>
  gridsOf(lines).map(({ columns, cells }) => [
    columns,
    ...cells.map((cell) => cell.map(({ name }) => name).join()),
  ]);

test('short lines pair up, and a long one keeps its row', () => {
  expect(laidOut(line('f', 0.4), line('g', 0.3), line('x', 0.7), line('e', 0.3))).toEqual([[2, 'f', 'g']]);
});

test("a vector's components keep to themselves, in even rows", () => {
  const components = (count, share) => Array.from({ length: count }, (_, i) => line(`y_${i}`, share));
  expect(laidOut(line('c', 0.1), ...components(3, 0.3))).toEqual([[3, 'y_0', 'y_1', 'y_2']]);
  expect(laidOut(...components(4, 0.3))).toEqual([[2, 'y_0', 'y_1', 'y_2', 'y_3']]);
  expect(laidOut(...components(2, 0.3), line('y_2', 0.6))).toEqual([]);
});

test('a matrix stands beside its working or other matrices, if there is room', () => {
  expect(laidOut(line('m', 0.6), line('R', 0.2), matrix('A', 0.4))).toEqual([[2, 'm,R', 'A']]);
  expect(laidOut(line('m', 0.3), line('R', 0.2), matrix('A', 0.8))).toEqual([[2, 'm', 'R']]);
  expect(laidOut(matrix('L', 0.3), matrix('U', 0.3), matrix('P', 0.2))).toEqual([[3, 'L', 'U', 'P']]);
});
