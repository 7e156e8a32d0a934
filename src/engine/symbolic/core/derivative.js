import { FUNCTIONS } from '../../expression/functions.js';
import { variable } from '../../expression/tree.js';
import { add, div, mul, pow, sub } from './build.js';
import { ln } from './call.js';
import { ONE, UNDEFINED, ZERO, has } from './expr.js';
import { fromTree } from './rewrite.js';

/** f′(u) of a call f(u), from the shared table. That of |u| is u/|u|, which is rightly undefined at a corner. */
export function outerDerivative(e) {
  const [u] = e.args;
  if (e.name === 'abs') return div(u, e);
  const slope = FUNCTIONS[e.name].derivative;
  return slope ? fromTree(slope(variable('u')), { u }) : UNDEFINED;
}

/** The derivative, without steps. */
export function derivative(e, x) {
  if (!has(e, x)) return e === UNDEFINED ? e : ZERO;
  const slopes = e.args.map((arg) => derivative(arg, x));
  switch (e.kind) {
    case 'symbol':
      return ONE;
    case 'sum':
      return add(...slopes);
    case 'product':
      return add(
        ...slopes.map((slope, index) => mul(slope, ...e.args.filter((_, other) => other !== index))),
      );
    case 'power': {
      const [u, v] = e.args;
      if (!has(v, x)) return mul(v, pow(u, sub(v, 1)), slopes[0]);
      return mul(e, add(mul(slopes[1], ln(u)), div(mul(v, slopes[0]), u)));
    }
    default:
      return mul(outerDerivative(e), slopes[0]);
  }
}
