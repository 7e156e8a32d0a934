import { gridOf } from '../../../../dev/testing/matrices.js';
import { faultyLinesIn, formulasIn, stepsIn, textsIn } from '../../../../dev/testing/readWorksheet.js';
import { solve } from '../../../../dev/testing/solve.js';
import { worksheetOf } from '../../worksheet.js';
import { linearPresenters } from './index.js';
import { indexed } from './notation.js';

const sheetFor = (id, A, b, more) =>
  worksheetOf(solve(id, { A: gridOf(A), b: b?.split(' '), maxIter: '3', ...more }).run, {
    language: 'en',
    decimalSep: '.',
  });
const plainRows = ({ rows }) => rows.map((row) => row.map((cell) => cell.plain).join(' ')).join('; ');

test('a row operation shows its multiplier, the marked matrix and the working of each new entry', () => {
  const [multiplier, operation, ...entries] = sheetFor('gauss', '4 1; -1 5', '6 8').steps.at(1).lines;
  const matrix = entries.pop();
  expect(multiplier.sides).toEqual(['m_{21}', '\\frac{a_{21}}{a_{11}}', '\\frac{-1}{4}', '-0.25']);
  expect(operation.sides.join('')).toBe('R_{2}\\leftarrow R_{2}+0.25\\,R_{1}');
  expect(matrix).toMatchObject({ divider: 2, markedRows: [1], boxed: [0, 0] });
  expect(plainRows(matrix)).toBe('4 1 6; 0 5.25 9.5');
  expect(entries.map(({ sides }) => sides.join('='))).toEqual([
    'a_{22}=5-(-0.25)\\cdot 1=5.25',
    'b_{2}=8-(-0.25)\\cdot 6=9.5',
  ]);
});

test('a late swap carries the finished part of L along, and shows P', () => {
  const { lines } = stepsIn(sheetFor('lu-doolittle', '1 1 1; 2 2 5; 4 6 8', '1 2 3')).find(({ title }) =>
    title.includes('PA=LU'),
  );
  expect(Object.fromEntries(lines.map((line) => [line.name, plainRows(line)]))).toEqual({
    L: '1 0 0; 4 1 0; 2 0 1',
    U: '1 1 1; 0 2 4; 0 0 3',
    P: '1 0 0; 0 0 1; 0 1 0',
    Pb: '1; 3; 2',
  });
});

test('Gauss-Seidel marks the fresh value, and Jacobi has none', () => {
  const freshIn = (id) =>
    formulasIn(sheetFor(id, '4 1; 2 5', '6 12').steps.at(2))
      .join()
      .match(/fresh{.*?}/g);
  expect(freshIn('gauss-seidel')).toEqual(['fresh{1.5}']);
  expect(freshIn('jacobi')).toBeNull();
});

test('a comma parts subscripts once one has two digits', () => {
  expect([indexed('a', 0, 8), indexed('a', 0, 9)]).toEqual(['a_{19}', 'a_{1,10}']);
});

test.each([...Object.keys(linearPresenters), 'power-method'])('%s writes up awkward systems', (id) => {
  const systems = [
    ['1e-200 0; 0 1', '1e200 1'],
    ['1e-300 0; 0 1/(0.1+0.2-0.3)', '0 1'],
    ['2 0 0; 0 1 0; 0 0 3', undefined],
    ...(id === 'cholesky'
      ? []
      : [
          ['0 0; 0 0', '1 1'],
          ['0 0 0; 0 1 2; 0 2 1', '1 1 1'],
          ['0 1 1; -2 0 1; 1 1 0', '1 2 3'],
          ['1e308 1e308; -1e308 1e308', '1 1'],
        ]),
  ];
  for (const [A, b] of systems) {
    const worksheet = sheetFor(id, A, b);
    expect(textsIn(worksheet).join()).not.toMatch(/NaN|undefined|Infinity|(linear|eigen)\.\w/);
    expect(faultyLinesIn(worksheet, { digits: 6 })).toEqual([]);
  }
});
