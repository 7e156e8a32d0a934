import { inDegrees } from '../arithmetic/degrees.js';
import { binary, first, remembering, rememberingAtX, second, unary } from './closures.js';
import { functionIn } from './functions.js';
import { smallFractionOf } from './smallFraction.js';
import { foldTree, isEulersNumber } from './tree.js';

const NEEDS_X = 1;
const NEEDS_Y = 2;
// In double, fewer operations than this are done again sooner than looked up.
const WORTH_REMEMBERING = 3;

/**
 * One distinct subexpression. `needs` has a bit for each variable in it, and `cost` counts its operations.
 * `compiled` is its value if it needs none, and else its closure, once linked.
 */
const partOf = (compiled, needs = 0, name, operate, left, right) => ({
  compiled,
  needs,
  name,
  operate,
  left,
  right,
  cost: needs && operate ? 1 + left.cost + (right ? right.cost : 0) : 0,
  users: [],
});

/** The part for an operation on one or two parts. Asked for twice, it is the same part. */
function apply(name, operate, left, right) {
  const needs = left.needs | (right ? right.needs : 0);
  const { users } = left;
  for (let index = 0; index < users.length; index++) {
    const user = users[index];
    if (user.name === name && user.right === right && user.left === left) return user;
  }
  const value = needs ? null : operate(left.compiled, right?.compiled);
  const part = partOf(value, needs, name, operate, left, right);
  users.push(part);
  right?.users.push(part);
  return part;
}

/** A power whose exponent has an odd denominator is real for a negative base too. */
const realPower = (ar, keepsSign) => (base, exponent) => {
  if (!(ar.sign(base) < 0)) return ar.pow(base, exponent);
  const size = ar.pow(ar.neg(base), exponent);
  return keepsSign ? ar.neg(size) : size;
};

function power(ar, node, base, exponent) {
  if (isEulersNumber(node.args[0])) return apply('exp', ar.exp, exponent);
  const { top, bottom } = smallFractionOf(node.args[1]) ?? {};
  if (top === 2 && bottom === 1) return apply('square', (a) => ar.mul(a, a), base);
  // No arithmetic holds 1/3, so only a true root makes 1000^(1/3) exactly 10.
  const root = top === 1 && ((bottom === 2 && 'sqrt') || (bottom === 3 && 'cbrt'));
  if (root) return apply(root, ar[root], base);
  const isOddRoot = bottom > 1 && bottom % 2 === 1;
  return apply('pow', isOddRoot ? realPower(ar, top % 2 !== 0) : ar.pow, base, exponent);
}

/** The tree as parts, in which equal subexpressions are one and constants are worked out. */
function planOf(tree, ar, variables, at) {
  const leaves = new Map();
  function leafOf({ type, name, text }) {
    if (type === 'number') return partOf(ar.from(text));
    if (type === 'constant') return partOf(ar[name] ?? ar.from(name === 'inf' ? Infinity : NaN));
    if (name === variables[0]) return partOf(first, NEEDS_X);
    return name === variables[1] ? partOf(second, NEEDS_Y) : partOf(at[name]);
  }
  return foldTree(tree, (node, parts) => {
    const { type, name } = node;
    if (type === 'pow') return power(ar, node, parts[0], parts[1]);
    if (type === 'call') return apply(name, functionIn(ar, name), parts[0], parts[1]);
    if (node.args) return apply(type, ar[type], parts[0], parts[1]);
    const key = node.text ?? type + name;
    let leaf = leaves.get(key);
    if (!leaf) leaves.set(key, (leaf = leafOf(node)));
    return leaf;
  });
}

/**
 * Gives a part its closure. It remembers its result where several parts use it, or where it has only x and is
 * used beside y, since steppers ask for f(x, y) at one x several times.
 */
function link(part, userNeeds, leastCost, isEqual) {
  if (part.compiled !== null) return part.compiled;
  const { needs, operate } = part;
  const left = link(part.left, needs, leastCost, isEqual);
  let run = part.right
    ? binary(operate, left, link(part.right, needs, leastCost, isEqual))
    : unary(operate, left);
  if (part.cost >= leastCost) {
    if (needs === NEEDS_X && userNeeds !== NEEDS_X) run = rememberingAtX(run, isEqual);
    else if (part.users.length > 1) run = remembering(run);
  }
  return (part.compiled = run);
}

/** Turns a tree into a function of at most two `variables`. Any others take their values from `at`. */
export function compile(tree, { ar, variables = [], at, angleUnit }) {
  const plan = planOf(tree, angleUnit === 'deg' ? inDegrees(ar) : ar, variables, at);
  if (!plan.needs) return () => plan.compiled;
  const given = variables.length > 1 ? NEEDS_X | NEEDS_Y : NEEDS_X;
  return typeof ar.one === 'number' ? link(plan, given, WORTH_REMEMBERING) : link(plan, given, 1, ar.eq);
}

export const evaluate = (tree, { ar, at, angleUnit }) =>
  tree.type === 'number' ? ar.from(tree.text) : compile(tree, { ar, at, angleUnit })();
