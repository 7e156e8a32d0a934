import { figureOf, numberWriters, operandText } from './numbers.js';

const precision = { digits: 6, arithmetic: 'double', rounding: 'round', angleUnit: 'rad' };
const wording = { precision, decimalSep: '.' };

test('a figure has the local separator and real minus signs', () => {
  expect(figureOf(-6.007305e-6, { precision, decimalSep: ',' })).toEqual({
    mantissa: '−6,007305',
    exponent: '−6',
    doubtful: 0,
    plain: '-6,007305e-6',
  });
});

test.each([
  [Math.SQRT2, 6, ''],
  [Math.SQRT2, 4, '14'],
  [Math.SQRT2, 0, '414214'],
  [-1.25e-6, 7, '50000'],
  [-1.25e-6, 3, '1.250000'],
])('of %d with %i sure decimals, "%s" is doubtful', (value, decimals, tail) => {
  const { mantissa, doubtful } = figureOf(value, wording, decimals);
  expect(mantissa.slice(mantissa.length - doubtful)).toBe(tail);
});

test.each([
  [100, '100'],
  [0.1 + 0.2, '0.3'],
  [2e-8, '2e-8'],
  [1.5000001, '1.500000'],
])('the operand %d is written %s', (value, text) => {
  expect(operandText(value, precision)).toBe(text);
});

test('a complex number loses a part that is only noise', () => {
  const values = [
    { re: 1, im: -2 },
    { re: 1e-17, im: 2 },
    { re: 3, im: 1e-17 },
  ];
  expect(values.map(numberWriters(wording).brief)).toEqual(['1-2\\,i', '2\\,i', '3']);
});

test('a cell shows infinity, and nothing for what has no value', () => {
  const { cell } = numberWriters(wording);
  expect([cell(-Infinity), cell(NaN), cell(null)]).toEqual(['$-\\infty $', null, null]);
});
