import { createSquareOperation } from './closures.js';
import { functionIn } from './functions.js';
import { smallFractionOf } from './smallFraction.js';
import { foldTree, isEulersNumber } from './tree.js';

export const NEEDS_X = 1;
export const NEEDS_Y = 2;

// A part is one distinct subexpression. `needs` has a bit for each variable in it; with none, its `value` is
// known. The operations whose left operand it is form a chain, from its `lastUser` through their `sibling`.
const leaf = (value, needs = 0) => ({ value, needs, cost: 0, uses: 0, lastUser: null });

/** The part for an operation on one or two parts. Asked for twice, it is the same part. */
function apply(name, operate, left, right) {
  const sibling = left.lastUser;
  for (let user = sibling; user; user = user.sibling)
    if (user.name === name && user.right === right) return user;
  const needs = right ? left.needs | right.needs : left.needs;
  const value = needs ? null : operate(left.value, right?.value);
  const cost = needs && 1 + left.cost + (right ? right.cost : 0);
  left.uses++;
  if (right) right.uses++;
  return (left.lastUser = {
    value,
    needs,
    cost,
    uses: 0,
    lastUser: null,
    sibling,
    name,
    operate,
    left,
    right,
  });
}

/** A power whose exponent has an odd denominator is real for a negative base too. */
const realPower = (ar, keepsSign) => (base, exponent) => {
  if (!(ar.sign(base) < 0)) return ar.pow(base, exponent);
  const size = ar.pow(ar.neg(base), exponent);
  return keepsSign ? ar.neg(size) : size;
};

function planPower(ar, node, base, exponent) {
  if (isEulersNumber(node.args[0])) return apply('exp', ar.exp, exponent);
  const { top: numerator, bottom: denominator } = smallFractionOf(node.args[1]) ?? {};
  if (numerator === 2 && denominator === 1) return apply('square', createSquareOperation(ar), base);
  if (numerator === 1 && denominator === 2) return apply('sqrt', ar.sqrt, base);
  // No arithmetic represents 1/3 exactly, so only cbrt makes 1000^(1/3) exactly 10.
  if (numerator === 1 && denominator === 3) return apply('cbrt', ar.cbrt, base);
  const isOddRoot = denominator > 1 && denominator % 2 === 1;
  return apply('pow', isOddRoot ? realPower(ar, numerator % 2 !== 0) : ar.pow, base, exponent);
}

function branchOf(ar, node, left, right) {
  const { type, name } = node;
  if (type === 'pow') return planPower(ar, node, left, right);
  return type === 'call'
    ? apply(name, functionIn(ar, name), left, right)
    : apply(type, ar[type], left, right);
}

/**
 * The tree as parts, in which equal subexpressions are one and constants are worked out. Gives the `whole`,
 * and as `steps` the operations that are left to do, each after its operands.
 */
export function planOf(tree, ar, variables, at) {
  const steps = [];
  const leaves = new Map();
  function leafOf({ type, name, text }) {
    if (type === 'number') return leaf(ar.from(text));
    if (type === 'constant') return leaf(ar[name] ?? ar.from(name === 'inf' ? Infinity : NaN));
    if (name === variables[0]) return leaf(null, NEEDS_X);
    return name === variables[1] ? leaf(null, NEEDS_Y) : leaf(at[name]);
  }
  const whole = foldTree(tree, (node, parts) => {
    if (node.args) {
      const part = branchOf(ar, node, parts[0], parts[1]);
      if (part.needs && !part.uses) steps.push(part);
      return part;
    }
    const key = node.type === 'constant' ? `#${node.name}` : (node.text ?? node.name);
    let part = leaves.get(key);
    if (!part) leaves.set(key, (part = leafOf(node)));
    return part;
  });
  return { whole, steps };
}
