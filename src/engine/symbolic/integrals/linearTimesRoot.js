import {
  abs,
  add,
  asPower,
  call,
  derivative,
  div,
  expand,
  factorsOf,
  ln,
  mul,
  neg,
  signOf,
  sqrt,
  sub,
  substitute,
} from '../core/index.js';
import { getContent } from '../core/rational.js';
import { linearIn } from '../polynomials/index.js';
import { quadraticIn } from './shapes.js';

const findBase = (f, exponentKey) =>
  factorsOf(f)
    .map(asPower)
    .find(([, exponent]) => exponent.key === exponentKey)?.[0];

/**
 * The table formula for ∫ dx/((x − p)·√Q), where Q is quadratic and p is neither its root nor its vertex.
 * A trigonometric substitution gives nested radicals in that case.
 */
export function integrateOverLinearTimesRoot(f, x) {
  const linear = findBase(f, '-1');
  const quadratic = findBase(f, '-1/2');
  if (f.args.length !== 2 || !linear || !quadratic || !quadraticIn(quadratic, x)) return null;
  const [slope, intercept] = linearIn(linear, x) ?? [];
  if (!slope) return null;
  const p = div(neg(intercept), slope);
  // Q = a·(x − p)² + b·(x − p) + c.
  const b = substitute(derivative(quadratic, x), x, p);
  const c = substitute(quadratic, x, p);
  if (!signOf(c) || !signOf(b)) return null;
  const terms = [expand(add(mul(2, c), mul(b, sub(x, p)))), mul(2, sqrt(abs(c)), sqrt(quadratic))];
  const content = getContent(...terms);
  const [numerator, root] = terms.map((term) => div(term, content));
  const antiderivative =
    signOf(c) > 0 ? neg(ln(abs(div(add(numerator, root), linear)))) : call('atan', div(numerator, root));
  return { name: 'table', known: div(antiderivative, mul(slope, sqrt(abs(c)))) };
}
