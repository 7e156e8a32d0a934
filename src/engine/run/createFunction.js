import { double } from '../arithmetic/double.js';
import { convert, finerThan } from '../arithmetic/index.js';
import { remembering } from '../expression/closures.js';
import { compile, compileTask } from '../expression/compile.js';
import { differentiate } from '../expression/differentiate.js';
import { undefinedCause } from './undefinedCause.js';

/**
 * Wraps a tree in the interface that methods use. `setting` is `{ ar, variables, angleUnit }`.
 * Derivatives and conversions to other arithmetics are created on first use and cached.
 */
export function createFunction(tree, setting) {
  const compiled = compile(tree, setting);
  const isDouble = setting.ar === double;
  const derivatives = {};
  const conversions = {};
  let createTask = null;
  const f = {
    tree,
    hint: null,
    // Validation, the guards and the first step all evaluate the starting point, which is costly in decimals.
    at: isDouble ? compiled : remembering(compiled),
    /** `at(x)` as a task. In high precision, one evaluation of a long expression can exceed a frame. */
    *evaluateAt(x) {
      if (isDouble) return compiled(x);
      yield;
      createTask ??= compileTask(tree, setting);
      return yield* createTask(x);
    },
    derivative: (name = 'x') =>
      (derivatives[name] ??= createFunction(differentiate(tree, name, setting), setting)),
    /** The same function in the arithmetic `ar`. */
    over: (ar) =>
      ar === setting.ar ? f : (conversions[ar.name] ??= createFunction(tree, { ...setting, ar })),
    /** Another function of the same variables. */
    withTree: (otherTree) => createFunction(otherTree, setting),
    whyUndefined(...point) {
      const at = Object.fromEntries(setting.variables.map((name, index) => [name, point[index]]));
      return undefinedCause(tree, { ...setting, at });
    },
  };
  return f;
}

/** Evaluates f(x) in the next finer arithmetic and rounds it to `ar`, which avoids cancellation inside `f`. */
export function evaluateWithExtraPrecision(f, x, ar) {
  const finerArithmetic = finerThan(ar);
  return convert(f.over(finerArithmetic).at(convert(x, ar, finerArithmetic)), finerArithmetic, ar);
}
