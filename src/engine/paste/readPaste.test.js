import * as fc from 'fast-check';
import { locales } from '../../../content/locales/index.js';
import { fuzzing } from '../../../dev/testing/fuzz.js';
import { attempt } from '../expression/inputError.js';
import { parseExpression } from '../expression/parse.js';
import { readPaste } from './readPaste.js';

const read = (text, into = 'points', decimalSep = '.') => readPaste(text, { into, decimalSep });
const refusal = (...request) => attempt(() => read(...request)).error;
const flat = (...request) => read(...request).rows.join(' ');

describe('the same three points', () => {
  test.each([
    ['tabs', '1.5\t2.25\n2\t-4\n3\t1250.5'],
    ['commas and Windows line ends', '\ufeff1.5,2.25\r\n2,-4\r\n3,1250.5\r\n'],
    ['old Mac line ends', '1.5;2.25\r2;-4\r3;1250.5'],
    ['aligned by spaces and tabs', '  1.5   2.25\n  2\t-4\n  3   1250.5  '],
    ['a space after each comma', 'x, y\n1.5, 2.25\n2, −4\n3, 1250.5'],
    ['decimal commas between semicolons', 'sep=;\nx;y\n1,5;2,25\n2;-4\n3;1.250,5'],
    ['decimal commas between spaces', '1,5 2,25\n2 -4\n3 1250,5'],
    ['decimal commas in quotes', '"1,5","2,25"\n"2","-4"\n"3","1\u00a0250,5"'],
    ['thousands commas', '1.5,2.25\n2,-4\n3,"1,250.5"'],
    ['a title, units and empty rows', 'Lab 2, part 3\n\nt,v\ns,m/s\n1.5,2.25\n,\n2,-4\n \n3,1250.5\n,\n'],
    ['a title that ends in a number', 'Table 1\n1.5 2.25\n2 -4\n3 1250.5'],
    ['empty columns', '\t1.5\t\t2.25\t\n\t2\t\t-4\t\n\t3\t\t1250.5\t'],
    ['y before x', 'Y,X\n2.25,1.5\n-4,2\n1250.5,3'],
    ['further columns', 'i,x,f(x),note\n0,1.5,2.25,ok\n1,2,-4,\n2,3,1250.5,late'],
    ['named points', 'A\t1.5\t2.25\nB\t2\t-4\nC\t3\t1250.5'],
    ['two long rows', '1.5 2 3\n2.25 -4 1250.5'],
    ['two labelled rows', 'y\t2.25\t-4\t1250.5\nx\t1.5\t2\t3'],
    ['two vectors', 'x = [1.5, 2, 3];\ny = [2.25, -4, 1250.5];'],
    ['pairs', '(1.5, 2.25), (2, -4), (3, 1250.5)'],
    ['pairs with decimal commas', '{(1,5; 2,25), (2; -4), (3; 1250,5)}'],
    ['one line', '1.5 2.25; 2 -4; 3 1250.5'],
    ['Markdown', '```\n| x | y |\n|---|--:|\n| 1.5 | 2.25 |\n| 2 | -4 |\n| 3 | 1250.5 |\n```'],
  ])('%s', (_, text) => {
    expect(flat(text, 'points', '.')).toBe('1.5,2.25 2,-4 3,1250.5');
    expect(flat(text, 'points', ',')).toBe('1.5,2.25 2,-4 3,1250.5');
  });
});

test.each([
  '[4 -1; 1/2 sqrt(3)]',
  'A = [4, -1;\n     1/2, sqrt(3)];',
  '[[4,-1],[1/2,sqrt(3)]]',
  'np.array([[4, -1],\n  [1/2, sqrt(3)]])',
  '{{4, -1}, {1/2, sqrt(3)}}',
  '4 -1;\n1/2 sqrt(3);',
  '\\begin{pmatrix}\n4 & -1 \\\\\n1/2 & sqrt(3)\n\\end{pmatrix}',
  '$\\begin{bmatrix} 4 & -1 \\\\ 1/2 & sqrt(3) \\end{bmatrix}$',
  '\\hline 4 & -1 \\\\ \\hline\n1/2 & sqrt(3) \\\\ \\hline',
])('reads the matrix %j', (text) => expect(flat(text, 'matrix')).toBe('4,-1 1/2,sqrt(3)'));

test('a matrix may bring its right-hand side', () => {
  expect(flat('4 -1 | 2\n1 3 | 5', 'matrix')).toBe('4,-1,2 1,3,5');
  expect(flat('4\t-1\t=\t2\n1\t3\t=\t5', 'matrix')).toBe('4,-1,2 1,3,5');
  expect(flat('1 200 | 2\n1 300 | 5', 'matrix')).toBe('1,200,2 1,300,5');
});

test.each([
  '\t1.5\t\r\n2\t\t\r\n\t\t-3\r\n',
  ';1,5;\n2;;\n;;-3',
  ',1.5,\n2,,\n,,-3',
  '\tu\tv\tw\nR1\t\t1.5\t\nR2\t2\t\t\nR3\t\t\t-3',
  '|   | 1.5 |   |\n| 2 |   |   |\n|   |   | -3 |',
  '\\begin{pmatrix} & 1.5 & \\\\ 2 & & \\\\ & & -3 \\end{pmatrix}',
])('reads the blanks of %j as zeros', (text) => expect(flat(text, 'matrix')).toBe('0,1.5,0 2,0,0 0,0,-3'));

test.each([
  ['4\t-1\n-1\t4\t-1\n\t-1\t4', 'ragged'],
  ['1\t\t2\n\t\t\n3\t4\t5', 'blankLine'],
  ['4,,,1\n1,,4,2\n1,,,3', 'blankLine'],
  [',0,1\n0,4,-1\n1,1,3', 'numbered'],
])('does not guess at the blanks of %j', (text, reason) => {
  expect(refusal(text, 'matrix').key).toBe(`paste.${reason}`);
});

test.each(['b\n6\n-8\n9.5', '6\t-8\t9.5', '[6; -8; 9.5]'])('reads the column %j', (text) => {
  expect(flat(text, 'column')).toBe('6 -8 9.5');
});

test('tells what it skipped', () => {
  expect(read('Lab 2\nx,y,note\n1,2,ok\n3,4,ok').skipped).toEqual(['Lab 2', 'x y note', 'note']);
});

test.each([
  ['1,234\t5\n2,345\t6', ',', '1.234,5 2.345,6'],
  ['1,234\t5\n2,5\t6', '.', '1.234,5 2.5,6'],
  ['1,234\t5.5\n2,345\t6', '.', '1234,5.5 2345,6'],
  ['1.234\t5\n2.345\t6', ',', '1.234,5 2.345,6'],
  ['1.234\t5\n2.345,5\t6', '.', '1234,5 2345.5,6'],
])('settles the doubtful cells of %j under "%s"', (text, decimalSep, expected) => {
  expect(flat(text, 'points', decimalSep)).toBe(expected);
});

test.each([
  ['1,234\t5\n2,345\t6', 'ambiguous', { row: 1, text: '1,234' }],
  ['1,5;2\n3;1.250', 'ambiguous', { row: 2, text: '1.250' }],
  ['x y\n\n1 2\n3\n5 6', 'ragged', { row: 4, count: 1, expected: 2 }],
  ['7\n1\t2\n5\t6', 'ragged', { row: 1 }],
  ['1,2\n,4\n5,6', 'emptyCell', { row: 2, column: 1 }],
  ['x,y\nn/a,2\n3,4\n5,6', 'notANumber', { row: 2, text: 'n/a' }],
  ['x y\nabc 2\n3 4\n5 6', 'notANumber', { row: 2, text: 'abc' }],
  ['NaN 2\n3 4\n5 6', 'notANumber', { row: 1, text: 'NaN' }],
  ['1,2\n3,(4)\n5,6', 'notANumber', { row: 2, text: '(4)' }],
  ['1,2\n3,1/0\n5,6', 'notANumber', { row: 2 }],
  ['2024-01-05\t2\n2024-01-06\t3', 'notANumber', { row: 1 }],
  ['1,2\n3,4\nTotal,6', 'notANumber', { row: 3 }],
  ['1 2 3\n4 5 6\n7 8 9', 'notPairs', { row: 1, count: 3 }],
  ['1 2\n'.repeat(51), 'pointCount', { count: 51 }],
  ['1'.repeat(100_001), 'tooLong', { limit: 100_000 }],
])('refusal %#', (text, reason, facts) => {
  expect(refusal(text)).toMatchObject({ key: `paste.${reason}`, facts });
});

test('refuses what is no table, too much of one, or the wrong shape', () => {
  expect(['', '('.repeat(100_000), 'x,y\n'].map((text) => refusal(text).key)).toEqual(
    Array(3).fill('paste.noNumbers'),
  );
  expect(refusal('1 2\n'.repeat(20_000)).key).toBe('paste.tooMuch');
  expect(refusal('1 2\n3 4\n5 6', 'matrix')).toMatchObject({ facts: { height: 3, width: 2 } });
});

describe('fuzz', () => {
  const seeded = fuzzing(500);

  test('any text gives rows of readable cells, or a worded refusal', () => {
    const piece = fc.constantFrom(
      ...'0123456789,,..;;\t\t\n\n  -[](){}"|&=e/x\\\r',
      '1,234',
      'pi',
      '\n1 2',
      '\n3;4',
    );
    const text = fc.oneof(fc.string({ unit: piece, maxLength: 40 }), fc.string({ unit: 'binary' }));
    const request = [text, fc.constantFrom('points', 'matrix', 'column'), fc.constantFrom('.', ',')];
    const holds = (...given) => {
      const { value, error } = attempt(() => read(...given));
      if (error) return Object.keys(locales.en.paste).some((key) => `paste.${key}`.startsWith(error.key));
      const width = value.rows[0].length;
      return value.rows.every((row) => row.length === width && row.every((cell) => parseExpression(cell)));
    };
    fc.assert(fc.property(...request, holds), seeded);
  });

  test('a written table reads back as the same points', () => {
    const number = fc.integer({ min: -999_999, max: 999_999 }).map((hundredths) => String(hundredths / 100));
    const table = fc.array(fc.tuple(number, number), { minLength: 2, maxLength: 6 });
    const style = fc.constantFrom('\t.', '\t,', ';.', ';,', ' .', ' ,', ',.');
    const readsBack = (rows, [delimiter, mark], header) => {
      const lines = rows.map((row) => row.map((cell) => cell.replace('.', mark)).join(delimiter));
      expect(read([header.join(delimiter), ...lines].join('\n')).rows).toEqual(rows);
    };
    fc.assert(fc.property(table, style, fc.constantFrom([], ['x', 'y'], ['Run 2']), readsBack), seeded);
  });
});
