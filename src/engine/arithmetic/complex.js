const LARGEST_REPEATED_POWER = 1024;

export const isComplex = (value) => value?.im !== undefined;

function complexArithmetic(ar) {
  const of = (re, im = ar.zero) => ({ re, im });
  const [zero, one, two] = [of(ar.zero), of(ar.one), of(ar.two)];
  const halfPi = ar.div(ar.pi, ar.two);
  const isReal = (z) => ar.isZero(z.im);
  const isZero = (z) => ar.isZero(z.re) && isReal(z);

  const add = (a, b) => of(ar.add(a.re, b.re), ar.add(a.im, b.im));
  const sub = (a, b) => of(ar.sub(a.re, b.re), ar.sub(a.im, b.im));
  const neg = (z) => of(ar.neg(z.re), ar.neg(z.im));
  const timesI = (z) => of(ar.neg(z.im), z.re);
  const overI = (z) => of(z.im, ar.neg(z.re));
  const shrink = (z, by) => of(ar.div(z.re, by), ar.div(z.im, by));
  const mul = (a, b) =>
    of(ar.sub(ar.mul(a.re, b.re), ar.mul(a.im, b.im)), ar.add(ar.mul(a.re, b.im), ar.mul(a.im, b.re)));

  // Parts are scaled before they are squared, so that tiny and huge values survive.
  const scaleOf = (z) => ar.max(ar.abs(z.re), ar.abs(z.im));
  const squaredLength = (z) => ar.add(ar.mul(z.re, z.re), ar.mul(z.im, z.im));
  const modulus = (z) =>
    isReal(z) ? ar.abs(z.re) : ar.mul(scaleOf(z), ar.sqrt(squaredLength(shrink(z, scaleOf(z)))));

  function div(a, b) {
    if (isReal(b)) return shrink(a, b.re);
    const unit = shrink(b, scaleOf(b));
    return shrink(mul(a, of(unit.re, ar.neg(unit.im))), ar.mul(scaleOf(b), squaredLength(unit)));
  }

  function argument({ re, im }) {
    const upward = (angle) => (ar.sign(im) < 0 ? ar.neg(angle) : angle);
    if (ar.isZero(re)) return upward(halfPi);
    const angle = ar.atan(ar.div(im, re));
    return ar.sign(re) > 0 ? angle : ar.add(angle, upward(ar.pi));
  }

  function sqrt(z) {
    if (isZero(z)) return zero;
    const larger = ar.sqrt(ar.div(ar.add(modulus(z), ar.abs(z.re)), ar.two));
    const smaller = ar.div(ar.abs(z.im), ar.mul(ar.two, larger));
    const [re, im] = ar.sign(z.re) < 0 ? [smaller, larger] : [larger, smaller];
    return of(re, ar.sign(z.im) < 0 ? ar.neg(im) : im);
  }

  const exp = (z) => mul(of(ar.exp(z.re)), of(ar.cos(z.im), ar.sin(z.im)));
  const ln = (z) => of(ar.ln(modulus(z)), argument(z));

  function repeatedPower(z, count) {
    if (count === 0) return one;
    const half = repeatedPower(z, count >> 1);
    return count % 2 ? mul(mul(half, half), z) : mul(half, half);
  }

  function pow(base, exponent) {
    const count = ar.toNumber(exponent.re);
    if (isReal(exponent) && ar.isInteger(exponent.re) && Math.abs(count) <= LARGEST_REPEATED_POWER) {
      return count < 0 ? div(one, repeatedPower(base, -count)) : repeatedPower(base, count);
    }
    return isZero(base) && count > 0 ? zero : exp(mul(exponent, ln(base)));
  }

  const sin = ({ re, im }) => of(ar.mul(ar.sin(re), ar.cosh(im)), ar.mul(ar.cos(re), ar.sinh(im)));
  const cos = ({ re, im }) => of(ar.mul(ar.cos(re), ar.cosh(im)), ar.neg(ar.mul(ar.sin(re), ar.sinh(im))));
  const tan = (z) => div(sin(z), cos(z));
  const asinh = (z) => (ar.sign(z.re) < 0 ? neg(asinh(neg(z))) : ln(add(z, sqrt(add(mul(z, z), one)))));
  const atanh = (z) => div(sub(ln(add(one, z)), ln(sub(one, z))), two);
  const rotated = (compute) => (z) => overI(compute(timesI(z)));
  const asin = rotated(asinh);

  return {
    name: `complex ${ar.name}`,
    digits: ar.digits,
    zero,
    one,
    two,
    pi: of(ar.pi),
    e: of(ar.e),
    i: of(ar.zero, ar.one),

    of,
    from: (value) => of(ar.from(value)),
    toNumber: (z) => ar.toNumber(z.re),

    add,
    sub,
    mul,
    div,
    neg,
    pow,
    modulus,
    abs: (z) => of(modulus(z)),
    round: (z) => of(ar.round(z.re)),

    sqrt,
    cbrt: (z) => (isReal(z) ? of(ar.cbrt(z.re)) : exp(shrink(ln(z), ar.from(3)))),
    exp,
    ln,
    log10: (z) => shrink(ln(z), ar.ln(ar.from(10))),
    sin,
    cos,
    tan,
    asin,
    acos: (z) => sub(of(halfPi), asin(z)),
    atan: rotated(atanh),
    sinh: rotated(sin),
    cosh: (z) => cos(timesI(z)),
    tanh: rotated(tan),
    asinh,
    acosh: (z) => ln(add(z, mul(sqrt(add(z, one)), sqrt(sub(z, one))))),
    atanh,

    sign: (z) => (isReal(z) ? ar.sign(z.re) : NaN),
    isReal,
    isZero,
    isInteger: (z) => isReal(z) && ar.isInteger(z.re),
    isFinite: (z) => ar.isFinite(z.re) && ar.isFinite(z.im),
  };
}

const made = new Map();

/** Complex numbers `{ re, im }` over a real arithmetic, with principal values. They have no order. */
export function complexOver(ar) {
  if (!made.has(ar)) made.set(ar, complexArithmetic(ar));
  return made.get(ar);
}
