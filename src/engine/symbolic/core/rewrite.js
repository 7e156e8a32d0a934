import { foldTree } from '../../expression/tree.js';
import { add, div, mul, neg, pow, sub } from './build.js';
import { call, ln } from './call.js';
import { TooLarge } from './effort.js';
import {
  E,
  I,
  INF,
  ONE,
  PI,
  exprOf,
  factorsOf,
  has,
  isCall,
  isInteger,
  isPower,
  isProduct,
  isSum,
  num,
  same,
  symbol,
  termsOf,
} from './expr.js';
import { memoize } from './memoize.js';
import { parseDecimal } from './rational.js';

const MOST_TERMS = 1000;
const CONSTANTS = { pi: PI, e: E, i: I, inf: INF };
const OPERATORS = { add, sub, mul, div, pow, neg };
const BUILDERS = { sum: add, product: mul, power: pow };

/** The Expr of a parsed tree. `bound` gives Exprs for some of its variables. */
export const fromTree = (tree, bound = {}) =>
  foldTree(tree, ({ type, name, text }, args) => {
    if (type === 'number') return parseDecimal(text);
    if (type === 'constant') return CONSTANTS[name];
    if (type === 'variable') return bound[name] ?? symbol(name);
    if (type !== 'call') return OPERATORS[type](...args);
    return name === 'log' ? div(ln(args[0]), ln(args[1])) : call(name, args[0]);
  });

/** `e` rebuilt with `change` applied to each of its args. */
export function mapArgs(e, change) {
  const args = e.args.map((arg) => change(arg));
  if (args.every((arg, index) => arg === e.args[index])) return e;
  return e.kind === 'call' ? call(e.name, args[0]) : BUILDERS[e.kind](...args);
}

/** Applies `rule` to every part, from the leaves up. Where it gives nothing the part stays. */
export function rewrite(e, rule) {
  const rebuilt = mapArgs(e, (arg) => rewrite(arg, rule));
  return rule(rebuilt) || rebuilt;
}

/** `e` with `value` in place of each occurrence of `part`, which is a symbol or any whole part. */
export const substitute = (e, part, value) =>
  same(e, part) ? exprOf(value) : mapArgs(e, (arg) => substitute(arg, part, value));

/** `[the factors free of x, the others]`, each as one product. */
export const splitConstant = (e, x) =>
  [false, true].map((varies) => mul(...factorsOf(e).filter((factor) => has(factor, x) === varies)));

const isPowerOfSum = (e) => isPower(e) && isSum(e.args[0]) && isInteger(e.args[1]) && e.args[1].n > 1n;

function limited(sum) {
  if (sum.args.length > MOST_TERMS) throw new TooLarge();
  return sum;
}

// Roots can multiply into a new sum, so each product is looked at again.
function distribute(a, b) {
  return limited(add(...termsOf(a).map((u) => add(...termsOf(b).map((v) => multiplyOut(mul(u, v)))))));
}

function binomialExpansion({ args: [first, ...others] }, count) {
  if (count > MOST_TERMS) throw new TooLarge();
  const rest = add(...others);
  const terms = [];
  let [ways, restPower] = [1n, ONE];
  for (let k = 0n; k <= count; k++) {
    if (k > 0n) [ways, restPower] = [(ways * (count - k + 1n)) / k, distribute(restPower, rest)];
    terms.push(...termsOf(distribute(multiplyOut(mul(num(ways), pow(first, count - k))), restPower)));
    if (terms.length > MOST_TERMS) terms.splice(0, terms.length, ...termsOf(limited(add(...terms))));
  }
  return add(...terms);
}

/** Multiplies out the outermost product or power of `e`, and nothing inside its brackets. */
export function multiplyOut(e) {
  if (isPowerOfSum(e)) return binomialExpansion(e.args[0], e.args[1].n);
  const hasBrackets = isProduct(e) && e.args.some((factor) => isSum(factor) || isPowerOfSum(factor));
  return hasBrackets ? e.args.map(multiplyOut).reduce(distribute) : e;
}

/** Multiplies out every product and whole positive power of sums. */
export const expand = memoize((e) => multiplyOut(mapArgs(e, expand)));

/** f where each u inside |u| or sign(u) has the sign `signOf(u)`; those for which that gives nothing stay. */
export const withSigns = (f, signOf) =>
  rewrite(f, (part) => {
    const sign = isCall(part, 'abs', 'sign') && signOf(part.args[0]);
    return sign && mul(sign, part.name === 'abs' ? part.args[0] : 1);
  });
