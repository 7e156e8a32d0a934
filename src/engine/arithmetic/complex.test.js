import { complexOver } from './complex.js';
import { ARITHMETICS, arithmeticOf } from './index.js';

// Principal values at −1.5 + 0.5i, from mpmath.
const PRINCIPAL_VALUES = [
  ['sqrt', 0.2014185071986, 1.241196767254],
  ['cbrt', 0.6871484672961, 0.9407634092534],
  ['exp', 0.1958151375781, 0.106974297208],
  ['ln', 0.4581453659371, 2.819842099193],
  ['log10', 0.198970004336, 1.224641863518],
  ['sin', -1.124801247058, 0.0368608237128],
  ['cos', 0.07976510530654, 0.5197899547729],
  ['tan', -0.2551492218137, 2.124799127743],
  ['asin', -1.171157259458, 1.069311043158],
  ['acos', 2.741953586253, -1.069311043158],
  ['atan', -1.017221967898, 0.1469466662255],
  ['sinh', -1.868618519183, 1.127805246806],
  ['cosh', 2.064433656761, -1.020830949598],
  ['tanh', -0.9443729864226, 0.07932445480396],
  ['asinh', -1.226456871251, 0.2734872901416],
  ['acosh', 1.069311043158, 2.741953586253],
  ['atanh', -0.6412373393654, 1.276795025021],
];

describe.each(ARITHMETICS)('complex numbers over %s', (name) => {
  const ar = arithmeticOf(name);
  const complex = complexOver(ar);
  const of = (re, im = 0) => complex.of(ar.from(re), ar.from(im));

  function expectParts(z, re, im) {
    expect(ar.toNumber(z.re)).toBeCloseTo(re, 11);
    expect(ar.toNumber(z.im)).toBeCloseTo(im, 11);
  }

  test('the four operations', () => {
    expectParts(complex.add(of(1, 2), of(3, -4)), 4, -2);
    expectParts(complex.sub(of(1, 2), of(3, -4)), -2, 6);
    expectParts(complex.mul(of(1, 2), of(3, -4)), 11, 2);
    expectParts(complex.div(of(1, 2), of(3, -4)), -0.2, 0.4);
  });

  test.each(PRINCIPAL_VALUES)(
    '%s has its principal value on both sides of the real axis',
    (operation, re, im) => {
      expectParts(complex[operation](of(-1.5, 0.5)), re, im);
      expectParts(complex[operation](of(-1.5, -0.5)), re, -im);
    },
  );

  test('negative numbers have roots and logarithms', () => {
    expectParts(complex.sqrt(of(-4)), 0, 2);
    expectParts(complex.cbrt(of(-8)), -2, 0);
    expectParts(complex.ln(of(-1)), 0, Math.PI);
  });

  test('powers', () => {
    expectParts(complex.pow(of(1, 1), of(10)), 0, 32);
    expectParts(complex.pow(of(1, 1), of(-2)), 0, -0.5);
    expectParts(complex.pow(complex.i, complex.i), Math.exp(-Math.PI / 2), 0);
    expectParts(complex.pow(complex.zero, of(0.5)), 0, 0);
  });

  test('huge and tiny values survive', () => {
    expectParts(complex.div(of(3e200, 4e200), of(0, 1e200)), 4, -3);
    expect(ar.toNumber(complex.modulus(of(3e-200, 4e-200))) * 1e200).toBeCloseTo(5, 13);
  });

  test('results have the digits of the arithmetic', () => {
    const z = of(-1.5, 0.5);
    const miss = complex.modulus(complex.sub(complex.exp(complex.ln(z)), z));
    expect(ar.toNumber(miss)).toBeLessThan(10 * ar.toNumber(ar.epsilon));
  });
});
