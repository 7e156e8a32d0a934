// Bits kept beyond the places asked for, in which the rounding errors of a whole computation stay.
const SPARE_BITS = 40;
// A double's estimate of a result is right to this many bits, which a short series then completes.
const ESTIMATE_BITS = 48;
const EXP_HALVINGS = 10;

// Some versions of Hermes get Number(whole) wrong from 2⁶³ up, so it is given 60 bits at a time.
const LOW_BITS = (1n << 60n) - 1n;
const nearestDouble = (whole) =>
  whole > LOW_BITS ? nearestDouble(whole >> 60n) * 2 ** 60 + Number(whole & LOW_BITS) : Number(whole);

/** Mathematics on BigInts that stand for multiples of a small power of two, good to `places` decimals. */
export function fixedPoint(places) {
  const bits = Math.ceil(places * Math.log2(10)) + SPARE_BITS;
  const point = BigInt(bits);
  const one = 1n << point;
  const half = one >> 1n;

  const mul = (a, b) => (a * b) >> point;
  const div = (a, b) => (a << point) / b;
  const round = (a) => (a + half) >> point;

  // Doubles end at 2¹⁰²⁴, so estimates see only the leading bits of a very long fraction.
  const unseenBits = BigInt(Math.max(0, bits - 512));
  const seenOne = nearestDouble(one >> unseenBits);
  const toNumber = (size) => nearestDouble(size >> unseenBits) / seenOne;
  const fromNumber = (value) => BigInt(Math.round(value * seenOne)) << unseenBits;

  /** The series 1 + c₁t + c₂t² + …, for |t| up to `reach`. `ratio(n)` is cₙ / cₙ₋₁ as [top, bottom]. */
  function series(reach, ratio) {
    const coefficients = [one];
    for (let n = 1, termBits = bits; termBits > 0; n++) {
      const [top, bottom] = ratio(n);
      coefficients.push((coefficients[n - 1] * BigInt(top)) / BigInt(bottom));
      termBits += Math.log2((reach * Math.abs(top)) / bottom);
    }
    return (t) => {
      let sum = coefficients[coefficients.length - 1];
      for (let n = coefficients.length - 2; n >= 0; n--) sum = coefficients[n] + ((sum * t) >> point);
      return sum;
    };
  }

  // These are eᵗ and ln(1 + t)/t, then cos(x), sin(x)/x and atan(x)/x in t = x².
  const expSeries = series(1.2 / 2 ** EXP_HALVINGS, (n) => [1, n]);
  const lnSeries = series(2 ** -ESTIMATE_BITS, (n) => [-n, n + 1]);
  const cosSeries = series(0.62, (n) => [-1, 2 * n * (2 * n - 1)]);
  const sinSeries = series(0.62, (n) => [-1, 2 * n * (2 * n + 1)]);
  const atanSeries = series(4 ** -ESTIMATE_BITS, (n) => [1 - 2 * n, 2 * n + 1]);

  /** For |x| up to 1.2. */
  function exp(x) {
    let power = expSeries(x >> BigInt(EXP_HALVINGS));
    for (let count = 0; count < EXP_HALVINGS; count++) power = (power * power) >> point;
    return power;
  }

  function lnNearOne(x) {
    const estimate = fromNumber(Math.log(toNumber(x)));
    const miss = mul(x, exp(-estimate)) - one;
    return estimate + mul(miss, lnSeries(miss));
  }
  const ln2 = lnNearOne(2n * one);

  function ln(x) {
    const twos = BigInt(Math.round(Math.log2(toNumber(x))));
    return lnNearOne(x >> twos) + twos * ln2;
  }

  /** sin(rest + quarters·π/2), for |rest| up to π/4. */
  function sine(rest, quarters) {
    const square = mul(rest, rest);
    const size = quarters & 1 ? cosSeries(square) : mul(rest, sinSeries(square));
    return quarters & 2 ? -size : size;
  }

  /** For |y| up to x. The point is turned back by the estimate, which leaves a tiny angle. */
  function shallowAngle(y, x) {
    const estimate = fromNumber(Math.atan2(toNumber(y), toNumber(x)));
    const sin = sine(estimate, 0);
    const cos = sine(estimate, 1);
    const miss = div(mul(y, cos) - mul(x, sin), mul(x, cos) + mul(y, sin));
    return estimate + mul(miss, atanSeries(mul(miss, miss)));
  }
  const halfPi = 2n * shallowAngle(one, one);
  const quartersPerRadian = div(one, halfPi);

  /** The angle of the point (x, y), in the first quadrant. */
  const angle = (y, x) => (y > x ? halfPi - shallowAngle(x, y) : shallowAngle(y, x));

  function sineAhead(x, quartersAhead) {
    const quarters = round(mul(x, quartersPerRadian));
    return sine(x - quarters * halfPi, Number(quarters & 3n) + quartersAhead);
  }

  /** Newton's method finds the reciprocal of a root without dividing, which is slow on Hermes. */
  function rootOf(degree, lowerPower) {
    const share = one / BigInt(degree);
    return (x) => {
      let reciprocal = fromNumber(toNumber(x) ** (-1 / degree));
      for (let rightBits = ESTIMATE_BITS; rightBits < bits; rightBits *= 2) {
        const miss = one - mul(mul(x, lowerPower(reciprocal)), reciprocal);
        reciprocal += mul(reciprocal, mul(miss, share));
      }
      return mul(x, lowerPower(reciprocal));
    };
  }
  const sqrt = rootOf(2, (a) => a);
  const cbrt = rootOf(3, (a) => mul(a, a));

  function wholePower(x, count) {
    if (count === 1) return x;
    const even = wholePower(mul(x, x), count >> 1);
    return count & 1 ? mul(even, x) : even;
  }

  const ln10 = ln(10n * one);
  return {
    point,
    one,
    halfPi,
    ln10,
    log10e: div(one, ln10),
    mul,
    div,
    round,
    sqrt,
    cbrt,
    wholePower,
    exp,
    ln,
    sin: (x) => sineAhead(x, 0),
    cos: (x) => sineAhead(x, 1),
    angle,
  };
}
