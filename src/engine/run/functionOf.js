import { convert, finerThan } from '../arithmetic/index.js';
import { compile } from '../expression/compile.js';
import { differentiate } from '../expression/differentiate.js';
import { undefinedCause } from './undefinedCause.js';

/** A tree as methods use it. `setting` is `{ ar, variables, angleUnit }`. Its relatives are made on demand. */
export function functionOf(tree, setting) {
  const derivatives = {};
  const twins = {};
  return {
    tree,
    hint: null,
    at: compile(tree, setting),
    derivative: (name = 'x') =>
      (derivatives[name] ??= functionOf(differentiate(tree, name, setting), setting)),
    /** The same function in another arithmetic. */
    over: (ar) => (twins[ar.name] ??= functionOf(tree, { ...setting, ar })),
    /** Another function of the same variables. */
    withTree: (other) => functionOf(other, setting),
    whyUndefined(...point) {
      const at = Object.fromEntries(setting.variables.map((name, index) => [name, point[index]]));
      return undefinedCause(tree, { ...setting, at });
    },
  };
}

/** f(x) as a number of `ar`, but worked out with more digits, so that what cancels inside f costs none. */
export function finelyAt(f, x, ar) {
  const fine = finerThan(ar);
  return convert(f.over(fine).at(convert(x, ar, fine)), fine, ar);
}
