import { double } from './double.js';
import { arithmeticOf, ARITHMETICS, convert, finerThan, nextArithmetic } from './index.js';

describe.each(ARITHMETICS)('%s', (name) => {
  const ar = arithmeticOf(name);

  test('has the whole interface', () => {
    expect(Object.keys(ar).sort()).toEqual(Object.keys(double).sort());
  });

  test('epsilon is the gap after 1', () => {
    expect(ar.gt(ar.add(ar.one, ar.epsilon), ar.one)).toBe(true);
    expect(ar.eq(ar.add(ar.one, ar.div(ar.epsilon, ar.two)), ar.one)).toBe(true);
  });

  test('text holds a value in full', () => {
    const value = ar.div(ar.from('-1e-40'), ar.from(7));
    expect(ar.from(ar.toText(value))).toEqual(value);
    expect(convert(convert(value, ar, finerThan(ar)), finerThan(ar), ar)).toEqual(value);
  });

  const VALUES = [-Infinity, -3, -0.5, 0, 0.25, 3, 1e7, 10000000.5, Infinity, NaN];
  test.each(['lt', 'le', 'gt', 'ge', 'eq', 'sign', 'isZero', 'isFinite', 'isInteger'])(
    '%s follows IEEE 754',
    (question) => {
      for (const a of VALUES)
        for (const b of VALUES) expect(ar[question](ar.from(a), ar.from(b))).toBe(double[question](a, b));
    },
  );
});

test('decimals are read without passing through a double, and rounded to the arithmetic', () => {
  const ar = arithmeticOf('hp32');
  expect(ar.toText(ar.add(ar.from('0.1'), ar.from('0.2')))).toBe('0.3');
  expect(ar.toText(ar.from(`0.${'6'.repeat(50)}`))).toBe(`0.${'6'.repeat(31)}7`);
});

test('each arithmetic has a finer one, though students are offered none past 64 digits', () => {
  expect(ARITHMETICS.map(nextArithmetic)).toEqual(['hp32', 'hp64', undefined]);
  expect(ARITHMETICS.map((name) => finerThan(arithmeticOf(name)).digits)).toEqual([32, 64, 96]);
});

test.each(ARITHMETICS)('%s gives short numbers as doubles exactly, and long ones within rounding', (name) => {
  const ar = arithmeticOf(name);
  for (const value of [0, -0.1, 2.5e-7, 10000, 123456789012345, 1e-300, -1e300, Infinity, NaN])
    expect(ar.toNumber(ar.from(value))).toBe(value);
  for (const power of [-200, -8, 0, 7, 200])
    expect(ar.toNumber(ar.mul(ar.pi, ar.from(`1e${power}`))) / 10 ** power).toBeCloseTo(Math.PI, 14);
});
