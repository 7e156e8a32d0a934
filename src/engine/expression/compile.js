import { inDegrees } from '../arithmetic/degrees.js';
import { binary, createUnaryClosure, first, remembering, rememberingAtX, second } from './closures.js';
import { NEEDS_X, NEEDS_Y, planOf } from './plan.js';

// In double, fewer operations than this are done again sooner than looked up.
const WORTH_REMEMBERING = 3;
// Closures for more operations than this could nest deeper than the call stack.
const MOST_NESTED = 500;
// The slowest operation, a complex power at 96 digits, takes about 2 ms on Hermes.
const OPERATIONS_PER_YIELD = 8;

/**
 * A part's closure, or its value if it is constant. It remembers its result where several parts use it, or
 * where it has only x and is used beside y, since steppers ask for f(x, y) at one x several times.
 */
function link(part, userNeeds, ar) {
  const { needs, operate } = part;
  if (!needs) return part.value;
  if (!operate) return needs === NEEDS_X ? first : second;
  if (part.run) return part.run;
  const left = link(part.left, needs, ar);
  let run = part.right
    ? binary(operate, left, link(part.right, needs, ar))
    : createUnaryClosure(operate, left);
  const isDouble = typeof ar.one === 'number';
  if (!isDouble || part.cost >= WORTH_REMEMBERING) {
    if (needs === NEEDS_X && userNeeds !== NEEDS_X) run = rememberingAtX(run, isDouble ? null : ar.eq);
    else if (part.uses > 1) run = remembering(run);
  }
  return (part.run = run);
}

function getPartValue(part, x, y) {
  const isVariable = part.needs && !part.operate;
  if (!isVariable) return part.value;
  return part.needs === NEEDS_X ? x : y;
}

const createInterpreter = (steps, root) => (x, y) => {
  for (const step of steps)
    step.value = step.operate(getPartValue(step.left, x, y), step.right && getPartValue(step.right, x, y));
  return root.value;
};

/** Turns a tree into a function of at most two `variables`. Any others take their values from `at`. */
export function compile(tree, { ar, variables = [], at, angleUnit }) {
  const { whole, steps } = planOf(tree, angleUnit === 'deg' ? inDegrees(ar) : ar, variables, at);
  if (!whole.needs) return () => whole.value;
  if (steps.length > MOST_NESTED) return createInterpreter(steps, whole);
  return link(whole, variables.length > 1 ? NEEDS_X | NEEDS_Y : NEEDS_X, ar);
}

/** Compiles a tree of one variable to a function that returns a task, which yields between operations. */
export function compileTask(tree, { ar, variables, angleUnit }) {
  const { whole: root, steps } = planOf(tree, angleUnit === 'deg' ? inDegrees(ar) : ar, variables);
  return function* (x) {
    // Intermediate results belong to the task, so that tasks of one function can be interleaved.
    const results = new Map();
    const getValue = (part) => results.get(part) ?? getPartValue(part, x);
    for (let index = 0; index < steps.length; index++) {
      if (index % OPERATIONS_PER_YIELD === 0) yield;
      const { operate, left, right } = steps[index];
      results.set(steps[index], operate(getValue(left), right && getValue(right)));
    }
    return getValue(root);
  };
}

export const evaluate = (tree, { ar, at, angleUnit }) =>
  tree.type === 'number' ? ar.from(tree.text) : compile(tree, { ar, at, angleUnit })();
