// Tests solutions in the equations as they were typed.
import { complexOver } from '../../arithmetic/complex.js';
import { double } from '../../arithmetic/double.js';
import { arithmeticOf } from '../../arithmetic/index.js';
import { compile } from '../../expression/compile.js';
import * as tree from '../../expression/tree.js';
import { UNDEFINED, agreeSomewhere, fromTree, isConstant, signOf, sub, valueIn } from '../core/index.js';

const SCAN = Array.from({ length: 601 }, (_, index) => Math.sinh((index - 300.37) / 40));

/** Whether real values, by name, satisfy the equation. With other letters left, it is enough that they can. */
export function satisfies(typedSides, values) {
  const [left, right] = typedSides.map((side) => fromTree(side, values));
  const gap = sub(left, right);
  if (gap === UNDEFINED || isConstant(gap)) return signOf(gap) === 0;
  return agreeSomewhere(left, right);
}

/** Whether a root, which may be complex or hold letters, makes the sides of a polynomial equation equal. */
export function isComplexRoot(typedSides, x, root, letters) {
  const real = arithmeticOf('hp64');
  const ar = complexOver(real);
  const at = Object.fromEntries(letters.map((name, place) => [name, ar.from(1.37 + 0.59 * place)]));
  const value = valueIn(ar, root, at);
  const gapAt = (point) => ar.modulus(valueIn(ar, tree.sub(...typedSides), { ...at, [x.name]: point }));
  const beside = ar.add(ar.mul(value, ar.from(1.001)), ar.from(0.001));
  return real.le(gapAt(value), real.mul(real.from('1e-15'), gapAt(beside)));
}

function bisect(f, low, high) {
  for (let count = 0; count < 50; count++) {
    const middle = (low + high) / 2;
    if (f(low) * f(middle) <= 0) high = middle;
    else low = middle;
  }
  return high;
}

/** `{ crossings, nearest }`: where the sides are seen to cross, and where they come closest, as doubles. */
export function scanForRoots(typedSides, x) {
  const f = compile(tree.sub(...typedSides), { ar: double, variables: [x.name] });
  const values = SCAN.map((point) => f(point));
  const crossings = [];
  let nearest = -1;
  values.forEach((value, index) => {
    if (Math.abs(value) < Math.abs(values[nearest] ?? Infinity)) nearest = index;
    if (!(value * values[index + 1] < 0)) return;
    const point = bisect(f, SCAN[index], SCAN[index + 1]);
    // The sign also changes at a pole or a jump.
    if (Math.abs(f(point)) < 1e-4 * Math.min(Math.abs(value), Math.abs(values[index + 1])))
      crossings.push(point);
  });
  return { crossings, nearest: SCAN[nearest] };
}

export function satisfiesAll(equations, solution) {
  const values = Object.fromEntries(solution.map(({ unknown, value }) => [unknown.name, value]));
  return equations.every((sides) => satisfies(sides, values));
}
