/** The constants and elementary functions for one decimal.js constructor. */
export function decimalFunctions(Value) {
  const Wide = Value.clone({ precision: Value.precision + 10, maxE: 9e15, minE: -9e15 });
  const widely = (compute) => (a, b) => new Value(compute(new Wide(a), b)).toSignificantDigits();
  const periodic = (compute) => widely((a) => (a.e > 400 ? NaN : compute(a)));
  // decimal.js sums its hyperbolic series term by term, which never ends for a large argument.
  const sinh = (a) => (a.e < 1 ? a.sinh() : a.exp().minus(a.neg().exp()).div(2));
  const cosh = (a) => a.exp().plus(a.neg().exp()).div(2);
  return {
    pi: Value.acos(-1),
    e: Value.exp(1),
    pow: (a, b) => a.pow(b),
    sqrt: (a) => a.sqrt(),
    cbrt: (a) => a.cbrt(),
    exp: widely((a) => a.exp()),
    ln: widely((a) => a.ln()),
    log10: widely((a) => a.log()),
    sin: periodic((a) => a.sin()),
    cos: periodic((a) => a.cos()),
    tan: periodic((a) => a.sin().div(a.cos())),
    asin: widely((a) => a.asin()),
    acos: widely((a) => a.acos()),
    atan: widely((a) => a.atan()),
    sinh: widely(sinh),
    cosh: widely(cosh),
    tanh: widely((a) => (a.abs().gt(1000) ? a.s : sinh(a).div(cosh(a)))),
    asinh: widely((a) => a.asinh()),
    acosh: widely((a) => a.acosh()),
    atanh: widely((a) => a.atanh()),
  };
}
