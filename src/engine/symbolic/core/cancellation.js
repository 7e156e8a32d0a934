// Sums that are 0 in disguise, such as sin²x + cos²x − 1.
import { add, sub } from './build.js';
import { ZERO, isConstant, isSum, isZero, symbolsOf } from './expr.js';
import { valueAt } from './numeric.js';
import { multiplyOut } from './rewrite.js';
import { signOf } from './sign.js';
import { agree } from './verify.js';

function isAlwaysZero(sum) {
  const at = Object.fromEntries(symbolsOf(sum).map(({ name }, place) => [name, 0.61 + place / 7]));
  return (
    !(Math.abs(valueAt(sum, at)) > 1e-6 * Math.abs(valueAt(sum.args[0], at))) &&
    agree(sum.args[0], sub(sum.args[0], sum))
  );
}

/** The sum, multiplied out, and exactly 0 when its terms cancel in any way. */
export function collectedSum(terms) {
  const total = add(...terms.map(multiplyOut));
  const vanishes = isSum(total) && (isConstant(total) ? signOf(total) === 0 : isAlwaysZero(total));
  return vanishes ? ZERO : total;
}

export const cancelsToZero = (e) => isSum(e) && isZero(collectedSum(e.args));
