import { inDegrees } from '../arithmetic/degrees.js';
import { functionIn } from './functions.js';
import { smallFractionOf } from './smallFraction.js';
import { foldTree, isEulersNumber } from './tree.js';

// A compiled part is either `{ value }`, known already, or `{ run }`, a closure of the variables.
const known = (value) => ({ value, run: null });
const varying = (run) => ({ value: null, run });

const FIRST = varying((x) => x);
const SECOND = varying((x, y) => y);

// A part that a derivative uses more than once remembers its last result from the second use on.
function closureOf(part) {
  const { run } = part;
  if (!part.isUsed) {
    part.isUsed = part !== FIRST && part !== SECOND;
    return run;
  }
  let lastX, lastY, last;
  return (part.remembering ??= (x, y) => {
    if (x !== lastX || y !== lastY) {
      last = run(x, y);
      lastX = x;
      lastY = y;
    }
    return last;
  });
}

function unary(operate, operand) {
  if (!operand.run) return known(operate(operand.value));
  if (operand === FIRST) return varying((x) => operate(x));
  const run = closureOf(operand);
  return varying((x, y) => operate(run(x, y)));
}

function binary(operate, left, right) {
  const leftValue = left.value;
  const rightValue = right.value;
  if (!right.run && !left.run) return known(operate(leftValue, rightValue));
  const runLeft = left.run && closureOf(left);
  const runRight = right.run && closureOf(right);
  if (!runLeft) return varying((x, y) => operate(leftValue, runRight(x, y)));
  if (!runRight) return varying((x, y) => operate(runLeft(x, y), rightValue));
  return varying((x, y) => operate(runLeft(x, y), runRight(x, y)));
}

/** A power whose exponent has an odd denominator is real for a negative base too. */
const realPower = (ar, keepsSign) => (base, exponent) => {
  if (!(ar.sign(base) < 0)) return ar.pow(base, exponent);
  const size = ar.pow(ar.neg(base), exponent);
  return keepsSign ? ar.neg(size) : size;
};

function power(ar, node, base, exponent) {
  if (isEulersNumber(node.args[0])) return unary(ar.exp, exponent);
  const fraction = smallFractionOf(node.args[1]);
  if (fraction?.top === 2 && fraction.bottom === 1) return unary((a) => ar.mul(a, a), base);
  const isOddRoot = fraction && fraction.bottom > 1 && fraction.bottom % 2 === 1;
  return binary(isOddRoot ? realPower(ar, fraction.top % 2 !== 0) : ar.pow, base, exponent);
}

const constantIn = (ar, name) => ar[name] ?? ar.from(name === 'inf' ? Infinity : NaN);

/** Turns a tree into a function of at most two `variables`. Any others take their values from `at`. */
export function compile(tree, { ar: inRadians, variables = [], at, angleUnit }) {
  const ar = angleUnit === 'deg' ? inDegrees(inRadians) : inRadians;
  const { value, run } = foldTree(tree, (node, parts) => {
    switch (node.type) {
      case 'number':
        return known(ar.from(node.text));
      case 'constant':
        return known(constantIn(ar, node.name));
      case 'variable':
        if (node.name === variables[0]) return FIRST;
        return node.name === variables[1] ? SECOND : known(at[node.name]);
      case 'pow':
        return power(ar, node, parts[0], parts[1]);
      default: {
        const operate = node.type === 'call' ? functionIn(ar, node.name) : ar[node.type];
        return parts.length === 1 ? unary(operate, parts[0]) : binary(operate, parts[0], parts[1]);
      }
    }
  });
  return run ?? (() => value);
}

export const evaluate = (tree, { ar, at, angleUnit }) => compile(tree, { ar, at, angleUnit })();
