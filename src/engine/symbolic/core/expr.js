// An Expr is an immutable expression in canonical form: two are the same when their `key`s are.
// Its `kind` is number (`n`/`d`), constant, symbol, sum, product, power or call.
import { spend } from './effort.js';
import { gcd } from './integers.js';

const NO_ARGS = [];
const node = (kind, key, args = NO_ARGS, name = null, n = null, d = null) => ({
  kind,
  key,
  args,
  name,
  n,
  d,
});

/** An exact rational, from whole numbers or BigInts. */
export function num(top, bottom = 1n) {
  let n = BigInt(top);
  let d = BigInt(bottom);
  if (d === 0n) return UNDEFINED;
  if (d !== 1n) {
    const divisor = d < 0n ? -gcd(n, d) : gcd(n, d);
    n /= divisor;
    d /= divisor;
  }
  return node('number', d === 1n ? `${n}` : `${n}/${d}`, NO_ARGS, null, n, d);
}

export const symbol = (name) => node('symbol', name, NO_ARGS, name);
/** A symbol that is known to be positive, so that sqrt(t²) is t. */
export const positiveSymbol = (name) => node('symbol', `${name}⁺`, NO_ARGS, name);
export const isPositiveSymbol = (e) => e.kind === 'symbol' && e.key !== e.name;

/** Joins args that are canonical already. Rules build with add, mul, pow and call instead. */
export function compound(kind, args, name = null) {
  let key = `${name ?? { sum: '+', product: '*', power: '^' }[kind]}(${args[0].key}`;
  for (let index = 1; index < args.length; index++) key += `,${args[index].key}`;
  spend(10 + (key.length >> 3));
  return node(kind, `${key})`, args, name);
}

const constant = (name) => node('constant', `#${name}`, NO_ARGS, name);
export const [PI, E, I, INF] = ['pi', 'e', 'i', 'inf'].map(constant);
/** What 1/0, ln(0) and sqrt(−1) give. Anything built from it is UNDEFINED too. */
export const UNDEFINED = constant('undefined');
export const [ZERO, ONE, TWO, MINUS_ONE, HALF] = [num(0), num(1), num(2), num(-1), num(1, 2)];
export const MINUS_INF = compound('product', [MINUS_ONE, INF]);

const SMALL_NUMBERS = [MINUS_ONE, ZERO, ONE, TWO];
export const exprOf = (value) =>
  typeof value === 'object' ? value : (SMALL_NUMBERS[Number(value) + 1] ?? num(value));

export const same = (a, b) => a.key === b.key;
export const isNumber = (e) => e.kind === 'number';
export const isInteger = (e) => e.d === 1n;
export const isZero = (e) => e.n === 0n;
export const isOne = (e) => e.key === '1';
export const isSum = (e) => e.kind === 'sum';
export const isProduct = (e) => e.kind === 'product';
export const isPower = (e) => e.kind === 'power';
export const isCall = (e, ...names) => e.kind === 'call' && (!names.length || names.includes(e.name));
export const isInfinite = (e) => same(e, INF) || same(e, MINUS_INF);

export const termsOf = (e) => (isSum(e) ? e.args : [e]);
export const factorsOf = (e) => (isProduct(e) ? e.args : [e]);
/** `[base, exponent]` of anything. */
export const asPower = (e) => (isPower(e) ? e.args : [e, ONE]);

export function coefficientOf(e) {
  const first = isProduct(e) ? e.args[0] : e;
  return isNumber(first) ? first : ONE;
}

/** `[rational coefficient, the rest]` of anything. */
export function splitCoefficient(e) {
  if (isNumber(e)) return [e, ONE];
  if (!isProduct(e) || !isNumber(e.args[0])) return [ONE, e];
  return [e.args[0], e.args.length === 2 ? e.args[1] : compound('product', e.args.slice(1))];
}

export const somePart = (e, test) => test(e) || e.args.some((arg) => somePart(arg, test));
export const has = (e, part) => somePart(e, ({ key }) => key === part.key);
export const isConstant = (e) => !somePart(e, ({ kind }) => kind === 'symbol');
export const distinct = (list) => [...new Map(list.map((e) => [e.key, e])).values()];

/** The distinct parts that pass `test`, inner ones first. */
export function partsOf(e, test) {
  const found = [];
  (function visit(part) {
    part.args.forEach(visit);
    if (test(part)) found.push(part);
  })(e);
  return distinct(found);
}

export const symbolsOf = (e) => partsOf(e, ({ kind }) => kind === 'symbol');

/** The symbols other than x. */
export const lettersOf = (x, ...exprs) =>
  distinct(exprs.flatMap(symbolsOf)).filter((letter) => !same(letter, x));

/** A symbol that none of `taken` holds, named by the first free letter of `preferred`. */
export function freshSymbol(preferred, ...taken) {
  const names = taken.flatMap(symbolsOf).map(({ name }) => name);
  return symbol([...preferred, ...'uvwtszpqrmUVWTSZ'].find((name) => !names.includes(name)));
}
