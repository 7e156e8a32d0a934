import { Decimal } from 'decimal.js';
import * as fc from 'fast-check';
import { fuzzing } from '../../../dev/testing/fuzz.js';
import { double } from './double.js';
import { arithmeticOf } from './index.js';

// The range of powers of ten that each function's arguments are drawn from, beside the everyday ones.
const EXPONENTS = {
  sqrt: [-9000, 9000],
  cbrt: [-9000, 9000],
  exp: [-120, 3],
  ln: [-9000, 9000],
  log10: [-9000, 9000],
  sin: [-120, 120],
  cos: [-120, 120],
  tan: [-120, 120],
  asin: [-120, 0],
  acos: [-120, 0],
  atan: [-120, 400],
  sinh: [-120, 3],
  cosh: [-120, 3],
  tanh: [-120, 3],
  asinh: [-120, 120],
  acosh: [0, 120],
  atanh: [-120, 0],
};
const NAMES = Object.keys(EXPONENTS);

// decimal.js's own tan loses digits near a pole, and its hyperbolic series are slow for large arguments.
const sinh = (a) => (a.e < 0 ? a.sinh() : a.exp().minus(a.neg().exp()).div(2));
const cosh = (a) => a.exp().plus(a.neg().exp()).div(2);
const REFERENCES = {
  log10: (a) => a.log(),
  tan: (a) => a.sin().div(a.cos()),
  sinh,
  cosh,
  tanh: (a) => sinh(a).div(cosh(a)),
};

describe.each(['hp32', 'hp64', 'hp96'])('%s', (arithmetic) => {
  const ar = arithmeticOf(arithmetic);
  const Wide = Decimal.clone({ precision: 2 * ar.digits + 20 });
  const textOf = (name, ...texts) => ar.toText(ar[name](...texts.map(ar.from)));

  function expectLastDigit(name, ...values) {
    const [a, b] = values.map((value) => new Wide(value));
    const exact = REFERENCES[name]?.(a) ?? a[name](b);
    expect(ar.toText(ar[name](...values))).toBe(ar.toText(ar.from(exact.toString())));
  }

  const sized = (min, max) =>
    fc
      .tuple(
        fc.constantFrom('', '-'),
        fc.bigInt(1n, BigInt('9'.repeat(ar.digits))).map(String),
        fc.constantFrom(1, 3, ar.digits, ar.digits),
        fc.integer({ min, max }),
      )
      .map(([sign, digits, count, tens]) => ar.from(`${sign}0.${digits.slice(0, count)}e${tens + 1}`));
  const near = (centres) => fc.tuple(centres, sized(-ar.digits - 2, -1)).map(([at, by]) => ar.add(at, by));
  const everyday = sized(-2, 1);
  const nearOne = near(fc.constantFrom(ar.one, ar.neg(ar.one)));
  const nearRightAngles = near(fc.integer({ min: -40, max: 40 }).map((n) => ar.mul(ar.pi, ar.from(n / 2))));

  test.each(NAMES)('%s agrees with decimal.js to the last digit', (name) => {
    const values = fc.oneof(everyday, sized(...EXPONENTS[name]), nearOne, nearRightAngles);
    fc.assert(
      fc.property(values, (a) => expectLastDigit(name, a)),
      fuzzing(12),
    );
  });

  test.each(['div', 'pow'])('%s agrees with decimal.js to the last digit', (name) => {
    const whole = fc.integer({ min: -70, max: 70 }).map(ar.from);
    const pairs = fc.oneof(
      fc.tuple(fc.oneof(everyday, sized(-200, 200)), fc.oneof(everyday, whole, sized(-120, 0))),
      fc.tuple(nearOne, sized(0, ar.digits)).filter(([a, b]) => b.e + a.abs().minus(1).e < 4),
    );
    fc.assert(
      fc.property(pairs, (pair) => expectLastDigit(name, ...pair)),
      fuzzing(40),
    );
  });

  test('results within a hair of halfway round to the right side', () => {
    const hair = (count) => ar.from(`${count}e-${ar.digits}`);
    for (const count of [5, 15]) expectLastDigit('exp', hair(count));
    for (const count of [10, 30]) expectLastDigit('sqrt', ar.add(ar.one, hair(count)));
    for (let count = 25; count < 90; count++) expectLastDigit('pow', ar.from(1.5), ar.from(count));
  });

  test('zeros and poles that the digits just miss keep every digit', () => {
    expectLastDigit('sin', ar.pi);
    for (const name of ['cos', 'tan']) expectLastDigit(name, ar.div(ar.pi, ar.two));
    for (const name of ['ln', 'asin', 'acos', 'atanh']) expectLastDigit(name, ar.sub(ar.one, ar.epsilon));
    expectLastDigit('acosh', ar.add(ar.one, ar.epsilon));
  });

  test('π and e', () => {
    expect(ar.pi).toEqual(ar.from(Wide.acos(-1).toString()));
    expect(ar.e).toEqual(ar.from(Wide.exp(1).toString()));
    expect(ar.acos(ar.from(-1))).toEqual(ar.pi);
  });

  test.each([
    ['pow', ['4', '0.5'], '2'],
    ['pow', ['-2', '-3'], '-0.125'],
    ['pow', ['2', '60'], '1152921504606846976'],
    ['pow', ['10', '-400'], '1e-400'],
    ['pow', ['-1', '1e500'], '1'],
    ['pow', ['-1', '123456789012345678901'], '-1'],
    ['sqrt', ['1.44'], '1.2'],
    ['cbrt', ['-0.027'], '-0.3'],
    ['log10', ['1000'], '3'],
    ['log10', ['1e-9000'], '-9000'],
    ['ln', ['1'], '0'],
    ['acos', ['1'], '0'],
    ['div', ['3.75', '1.25'], '3'],
  ])('%s of %j is exactly %s', (name, texts, expected) => {
    expect(textOf(name, ...texts)).toBe(expected);
  });

  test.each([
    ['pow', ['9', '387420489'], /^Infinity/],
    ['pow', ['9', '1e30'], /^Infinity/],
    ['pow', ['9', '-1e30'], /^0$/],
    ['pow', ['0.5', '1e9000'], /^0$/],
    ['exp', ['99999'], /^Infinity/],
    ['exp', ['-1e9'], /^0$/],
    ['sinh', ['-1e9'], /^-Infinity/],
    ['tanh', ['1e9'], /^1$/],
    ['cos', ['1e-9000'], /^1$/],
    ['sin', ['1e400'], /^-0\.998538231983097722916159280/],
    ['sin', ['1e1000'], /^NaN/],
    ['abs', ['1e999999999'], /^Infinity/],
  ])('%s of %j answers, and leaves the next call right', (name, texts, expected) => {
    expect(textOf(name, ...texts)).toMatch(expected);
    expect(textOf('div', '1', '3')).toBe(`0.${'3'.repeat(ar.digits)}`);
  });

  const SPECIAL = [0, 1, -1, 2, -2, Infinity, -Infinity, NaN];
  const expectAsDouble = (name, ...values) =>
    expect([values, Number(textOf(name, ...values)).toPrecision(12)]).toEqual([
      values,
      double[name](...values).toPrecision(12),
    ]);

  test.each(NAMES)('%s treats the ends of its domain, NaN and the infinities as doubles do', (name) => {
    for (const a of SPECIAL) expectAsDouble(name, a);
  });

  test.each(['div', 'pow', 'max', 'min'])('%s treats zero, NaN and the infinities as doubles do', (name) => {
    for (const a of SPECIAL) for (const b of SPECIAL) expectAsDouble(name, a, b);
  });
});
