import { concluded, declined, refused, solved } from '../answers.js';
import { tendencyOf } from '../asymptotics/index.js';
import { isInfinite, same, symbolsOf } from '../core/index.js';
import { approaches } from '../limits/check.js';
import { isSameLimit, limitOf, realApproaches } from '../limits/index.js';
import { simplify } from '../simplify/index.js';
import { remark, step } from '../steps.js';

function solve({ f, x, point, side }) {
  const found = limitOf(f, x, point, side);
  if (!found) {
    if (!realApproaches(f, x, point, side).length)
      return refused(remark('limits.outsideDomain', { x, point }));
    const letters = symbolsOf(f).filter((letter) => !same(letter, x));
    return letters.length ? declined({ reason: remark('limits.dependsOnLetters', { letters }) }) : null;
  }
  if (!found.value) return concluded('does_not_exist', found.steps);
  const value = isInfinite(found.value) ? found.value : simplify(found.value);
  return solved(
    value,
    same(value, found.value) ? found.steps : [...found.steps, step('limits.tidy', found.value, value)],
  );
}

function verify({ f, x, point, side }, { value }) {
  const sides = realApproaches(f, x, point, side).map((approach) => [approach, tendencyOf(f, approach)]);
  if (!value) return sides.every(([approach, limit]) => !limit || approaches(f, approach, limit));
  return sides.every(
    ([approach, limit]) => isSameLimit(value, limit ?? value) && approaches(f, approach, value),
  );
}

export const limitOperation = { solve, verify };
