// A compiled expression is a nest of closures of (x, y). Hermes inlines nothing, so each call saved counts.
import { double } from '../arithmetic/double.js';

export const first = (x) => x;
export const second = (x, y) => y;

// The shapes of an operation are named by its operands: c is a constant, f and g are closures, x is x itself.
const shapesOf = (operate) => ({
  cx: (c) => (x) => operate(c, x),
  xc: (_, c) => (x) => operate(x, c),
  cf: (c, g) => (x, y) => operate(c, g(x, y)),
  fc: (f, c) => (x, y) => operate(f(x, y), c),
  ff: (f, g) => (x, y) => operate(f(x, y), g(x, y)),
});

const INLINED_DOUBLE_OPERATIONS = new Map()
  .set(double.add, {
    cx: (c) => (x) => c + x,
    xc: (_, c) => (x) => x + c,
    cf: (c, g) => (x, y) => c + g(x, y),
    fc: (f, c) => (x, y) => f(x, y) + c,
    ff: (f, g) => (x, y) => f(x, y) + g(x, y),
  })
  .set(double.sub, {
    cx: (c) => (x) => c - x,
    xc: (_, c) => (x) => x - c,
    cf: (c, g) => (x, y) => c - g(x, y),
    fc: (f, c) => (x, y) => f(x, y) - c,
    ff: (f, g) => (x, y) => f(x, y) - g(x, y),
  })
  .set(double.mul, {
    cx: (c) => (x) => c * x,
    xc: (_, c) => (x) => x * c,
    cf: (c, g) => (x, y) => c * g(x, y),
    fc: (f, c) => (x, y) => f(x, y) * c,
    ff: (f, g) => (x, y) => f(x, y) * g(x, y),
  })
  .set(double.div, {
    cx: (c) => (x) => c / x,
    xc: (_, c) => (x) => x / c,
    cf: (c, g) => (x, y) => c / g(x, y),
    fc: (f, c) => (x, y) => f(x, y) / c,
    ff: (f, g) => (x, y) => f(x, y) / g(x, y),
  })
  .set(double.pow, {
    ...shapesOf(double.pow),
    // double.pow differs from the ** operator only for the exponent 0.
    xc: (_, c) => (c === 0 ? (x) => double.pow(x, c) : (x) => x ** c),
  });

export const createSquareOperation = ({ mul }) => (mul === double.mul ? (a) => a * a : (a) => mul(a, a));

export function createUnaryClosure(operate, operand) {
  if (operand === first) return operate;
  return operate === double.neg ? (x, y) => -operand(x, y) : (x, y) => operate(operand(x, y));
}

/** Each operand is a closure or a constant, and at least one is a closure. */
export function binary(operate, left, right) {
  const shapes = INLINED_DOUBLE_OPERATIONS.get(operate) ?? shapesOf(operate);
  if (typeof left !== 'function') return (right === first ? shapes.cx : shapes.cf)(left, right);
  if (typeof right !== 'function') return (left === first ? shapes.xc : shapes.fc)(left, right);
  return shapes.ff(left, right);
}

/** Gives its last result again for the very same x and y. */
export function remembering(f) {
  let lastX, lastY, last;
  return (x, y) => {
    if (Object.is(x, lastX) && Object.is(y, lastY)) return last;
    last = f(x, y);
    lastX = x;
    lastY = y;
    return last;
  };
}

/** For a closure of x alone: gives its last result again for an equal x. */
export function rememberingAtX(f, isEqual) {
  let lastX, last;
  return (x) => {
    if (x === lastX || (isEqual && lastX && isEqual(x, lastX))) return last;
    last = f(x);
    lastX = x;
    return last;
  };
}
