import { ARITHMETICS, arithmeticOf } from '../arithmetic/index.js';
import { readConstant } from './fields.js';
import { lastPlaceOf, roughly, shownNumber } from './shownNumber.js';

function shown(text, arithmetic, digits, rounding = 'round') {
  return shownNumber(readConstant(text, { ar: arithmeticOf(arithmetic) }), { arithmetic, digits, rounding });
}

describe.each(ARITHMETICS)('in %s', (arithmetic) => {
  test.each([
    ['sqrt(3)', 6, '1.732051'],
    ['1.005', 2, '1.01'],
    ['-2.345', 2, '-2.35'],
    ['-1e-40*0', 3, '0.000'],
    ['0.004', 2, '4.00e-3'],
    ['0.005', 2, '0.01'],
    ['0.000999', 3, '9.990e-4'],
    ['1.001-1', 4, '0.0010'],
    ['9.99999e-7', 3, '1.000e-6'],
    ['999999999', 2, '999999999.00'],
    ['999999999.999', 2, '1.00e9'],
  ])('%s rounds at %i decimals to %s', (text, digits, expected) => {
    expect(shown(text, arithmetic, digits)).toBe(expected);
  });

  test.each([
    ['2/3', 4, '0.6666'],
    ['-2/3', 12, '-0.666666666666'],
    ['100-99.9', 6, '0.100000'],
    ['7*(1/7)', 13, '1.0000000000000'],
    ['0.99999999', 6, '0.999999'],
    ['3e-7*(1/3)', 3, '1.000e-7'],
  ])('%s truncates at %i decimals to %s', (text, digits, expected) => {
    expect(shown(text, arithmetic, digits, 'truncate')).toBe(expected);
  });
});

test('a number has no more significant digits than its arithmetic', () => {
  expect(shown('1000/3', 'double', 30)).toBe(`333.${'3'.repeat(12)}`);
  expect(shown('1000/3', 'hp32', 30)).toBe(`333.${'3'.repeat(29)}`);
  expect(shown('1e-5/3', 'double', 30)).toBe(`3.${'3'.repeat(14)}e-6`);
  expect(shown('3*(1/3)', 'hp32', 30, 'truncate')).toBe(`1.${'0'.repeat(30)}`);
});

test('the last place counts the exponent', () => {
  expect(['1.25', '1.25e-6', '1.25e9'].map(lastPlaceOf)).toEqual([2, 8, -7]);
});

test('an estimate keeps two digits', () => {
  expect([0.020403, 4.6587e-6, 1234].map((value) => roughly(value, arithmeticOf('double')))).toEqual([
    '0.02',
    '4.7e-6',
    '1200',
  ]);
});
