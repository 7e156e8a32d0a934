import { attempt } from '../expression/inputError.js';
import { placeInPoints, placeInSystem } from './placing.js';

const rows = (text) => text.split('/').map((row) => row.split(','));
const system = { A: rows('1,2/3,4'), b: ['5', '6'], x0: ['0', '0'], tol: '1e-6' };

test('a matrix of another size takes its vectors along', () => {
  expect(placeInSystem('[9 8 7; 6 5 4; 3 2 1]', { values: system }).changes).toEqual({
    A: rows('9,8,7/6,5,4/3,2,1'),
    b: ['5', '6', ''],
    x0: ['0', '0', ''],
  });
});

test('one more column is the right-hand side, where there is one', () => {
  const text = '9 8 7\n6 5 4';
  expect(placeInSystem(text, { values: system }).changes).toMatchObject({
    A: rows('9,8/6,5'),
    b: ['7', '4'],
  });
  expect(attempt(() => placeInSystem(text, { values: { A: system.A } })).error.key).toBe('paste.extraColumn');
});

test('blanks that became zeros are reported, and a spacer before b is not one', () => {
  const kindOf = (text) => placeInSystem(text, { values: system }).kind;
  expect(['9,\n,5', '9,,,7\n6,5,,4', '9,8,,7\n6,5,,4'].map(kindOf)).toEqual([
    'matrixWithBlanks',
    'systemWithBlanks',
    'system',
  ]);
});

test('a column fills the vector that it is pasted into, if it fits', () => {
  const into = { values: system, cell: ['x0', '1'] };
  expect(placeInSystem('7\n8', into).changes).toEqual({ x0: ['7', '8'] });
  expect(attempt(() => placeInSystem('7\n8\n9', into)).error.facts).toEqual({ count: 3, expected: 2 });
});

test('a column pasted into the points keeps the other column', () => {
  const into = { values: { points: rows('1,2/3,4') }, cell: ['points', '0', '1'] };
  expect(placeInPoints('7\n8\n9', into).changes.points).toEqual(rows('1,7/3,8/,9'));
});
