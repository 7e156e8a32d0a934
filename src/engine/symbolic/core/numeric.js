import { double } from '../../arithmetic/double.js';
import { compile, evaluate } from '../../expression/compile.js';
import { functionIn } from '../../expression/functions.js';
import { variablesOf } from '../../expression/tree.js';
import { E } from './expr.js';

function powerValue(ar, [base, exponent], [baseValue, exponentValue]) {
  if (base === E) return ar.exp(exponentValue);
  if (exponent.d === 2n) return ar.pow(ar.sqrt(baseValue), ar.from(String(exponent.n)));
  const isOddRoot = exponent.d > 1n && exponent.d % 2n === 1n;
  if (!isOddRoot || !(ar.sign(baseValue) < 0)) return ar.pow(baseValue, exponentValue);
  const size = ar.pow(ar.neg(baseValue), exponentValue);
  return exponent.n % 2n === 0n ? size : ar.neg(size);
}

/** The value in an arithmetic of an Expr or a parsed tree. `at` maps names to numbers of that arithmetic. */
export function valueIn(ar, e, at = {}) {
  if (e.type) return evaluate(e, { ar, at });
  const values = e.args.map((arg) => valueIn(ar, arg, at));
  switch (e.kind) {
    case 'number':
      return e.d === 1n ? ar.from(e.key) : ar.div(ar.from(String(e.n)), ar.from(String(e.d)));
    case 'constant':
      return ar[e.name] ?? ar.from(e.name === 'inf' ? Infinity : NaN);
    case 'symbol':
      return at[e.name] ?? ar.from(NaN);
    case 'sum':
      return values.reduce((total, value) => ar.add(total, value));
    case 'product':
      return values.reduce((total, value) => ar.mul(total, value));
    case 'power':
      return powerValue(ar, e.args, values);
    default:
      return functionIn(ar, e.name)(values[0]);
  }
}

/** The value as a double; NaN where it is not real. */
export const valueAt = (e, at) => valueIn(double, e, at);

/** Sorts constants into rising order. */
export const byValue = (a, b) => valueAt(a) - valueAt(b);

/** `valueAt` for many points: a tree in one or two letters is compiled only once. */
export function samplerOf(e) {
  const variables = e.type && variablesOf(e);
  if (!variables || variables.length > 2) return (at) => valueAt(e, at);
  const f = compile(e, { ar: double, variables });
  return (at) => f(at[variables[0]], at[variables[1]]);
}
