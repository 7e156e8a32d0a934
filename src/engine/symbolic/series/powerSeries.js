// A power series is `{ start, at(k) }`: the coefficient of each power k ≥ start, found when first asked for.
// Every function follows from its derivative by a recurrence, so order n takes about n² products.
import { range, rangeThrough } from '../../lists.js';
import {
  ONE,
  TooLarge,
  UNDEFINED,
  ZERO,
  add,
  call,
  collectedSum,
  div,
  exp,
  has,
  isCall,
  isInteger,
  isNumber,
  isPower,
  isProduct,
  isSum,
  isZero,
  ln,
  mul,
  num,
  outerDerivative,
  pow,
  sub,
  valueAt,
} from '../core/index.js';
import { isTrigonometric, toSinesAndCosines } from '../simplify/index.js';

const MOST_LEADING_ZEROS = 64;

/** The function is not a series of whole powers at the point. */
class NotAnalytic extends Error {}

function lazy(start, coefficient) {
  const known = [];
  function at(k) {
    while (known.length <= k - start) known.push(coefficient(start + known.length, at));
    if (known[k - start] === UNDEFINED) throw new NotAnalytic();
    return known[k - start] ?? ZERO;
  }
  return { start, at };
}

const sumOver = (from, to, term) => collectedSum(rangeThrough(from, to).map(term));

const product = (a, b) =>
  lazy(a.start + b.start, (k) => sumOver(a.start, k - b.start, (j) => mul(a.at(j), b.at(k - j))));

function firstPower(u) {
  for (let k = u.start; k <= u.start + MOST_LEADING_ZEROS; k++) if (!isZero(u.at(k))) return k;
  throw new TooLarge();
}

function valueOf(u) {
  if (range(u.start, 0).some((k) => !isZero(u.at(k)))) throw new NotAnalytic();
  return u.at(0);
}

// From u·w′ = p·u′·w for w = uᵖ.
function power(u, p) {
  const first = firstPower(u);
  const shift = mul(first, p);
  const hasCorner = isInteger(shift) && isNumber(p) && p.d % 2n === 0n && shift.n % 2n !== 0n;
  if (!isInteger(shift) || hasCorner) throw new NotAnalytic();
  const [start, lead] = [valueAt(shift), u.at(first)];
  if (start < -MOST_LEADING_ZEROS) throw new TooLarge();
  return lazy(start, (k, at) => {
    const n = k - start;
    const term = (j) => mul(div(sub(mul(j, add(p, 1)), n), n), u.at(first + j), at(k - j), pow(lead, -1));
    return n ? sumOver(1, n, term) : pow(lead, p);
  });
}

// From w′ = f′(u)·u′. The series of f′(u) is asked for late, since it may lead back to w.
const composed = (value, u, slope) =>
  lazy(0, (k) => (k ? sumOver(1, k, (j) => mul(num(j, k), u.at(j), slope().at(k - j))) : value));

function signNear(u) {
  const first = firstPower(u);
  if (first % 2) throw new NotAnalytic();
  return call('sign', u.at(first));
}

function expansion(e, seriesOf) {
  if (isProduct(e)) return e.args.map(seriesOf).reduce(product);
  const [u, v] = e.args;
  if (isSum(e)) {
    const terms = e.args.map(seriesOf);
    return lazy(Math.min(...terms.map(({ start }) => start)), (k) =>
      collectedSum(terms.map(({ at }) => at(k))),
    );
  }
  const inner = seriesOf(u);
  if (isCall(e, 'abs', 'sign')) return seriesOf(mul(signNear(inner), e.name === 'abs' ? u : 1));
  if (isTrigonometric(e) && call(e.name, valueOf(inner)) === UNDEFINED) return seriesOf(toSinesAndCosines(e));
  if (isCall(e))
    return composed(call(e.name, valueOf(inner)), inner, () => regular(seriesOf(outerDerivative(e))));
  const exponent = seriesOf(mul(v, ln(u)));
  const value = seriesOf(v).start < 0 ? exp(valueOf(exponent)) : pow(valueOf(inner), seriesOf(v).at(0));
  return composed(value, regular(exponent), () => seriesOf(e));
}

const regular = (u) => valueOf(u) && u;

/** The Taylor coefficients of f about a centre, up to an order; null where f has no Taylor series. */
export function taylorCoefficients(f, x, center, order) {
  const known = new Map([[x.key, lazy(0, (k) => [center, ONE][k] ?? ZERO)]]);
  function build(e) {
    if (!has(e, x)) return lazy(0, (k) => (k ? ZERO : e));
    return isPower(e) && !has(e.args[1], x) ? power(seriesOf(e.args[0]), e.args[1]) : expansion(e, seriesOf);
  }
  function seriesOf(e) {
    if (!known.has(e.key)) known.set(e.key, build(e));
    return known.get(e.key);
  }
  try {
    const { at } = regular(seriesOf(f));
    return rangeThrough(0, order).map((k) => at(k));
  } catch (error) {
    if (error instanceof NotAnalytic) return null;
    throw error;
  }
}
