import { differentiate } from '../../expression/differentiate.js';
import * as tree from '../../expression/tree.js';
import { askAlgebrite } from '../core/algebrite.js';
import {
  abs,
  agree,
  agreeAt,
  has,
  isCall,
  isPositiveSymbol,
  ln,
  rewrite,
  same,
  symbolsOf,
  treeOf,
} from '../core/index.js';
import { written } from '../notation.js';
import { step } from '../steps.js';
import { integrateByRules } from './search.js';
import { tidy } from './tidy.js';

const FURTHER_POINTS = [0.053, 0.47, 1.13, 2.21, 3.73, 6.11, 12.3].flatMap((size) => [size, -size]);

/** Whether F is real, and has the derivative f, wherever f is real. */
function isAntiderivative(F, f, x) {
  const whole = treeOf(F);
  // F − F is 0 where F is real, and has no value elsewhere.
  const slope = tree.add(differentiate(whole, x.name), tree.sub(whole, whole));
  const letters = symbolsOf(f).filter((letter) => !same(letter, x));
  const positives = letters.filter(isPositiveSymbol).map(({ name }) => name);
  return (
    agree(f, slope, { positives }) &&
    (letters.length > 0 || FURTHER_POINTS.every((point) => agreeAt(f, slope, { [x.name]: point }) !== false))
  );
}

function fromLibrary(f, x) {
  const withBars = (F) => rewrite(F, (part) => isCall(part, 'ln') && !has(f, part) && ln(abs(part.args[0])));
  const found = askAlgebrite('integral', [f, x], (F) => isAntiderivative(withBars(F), f, x));
  const value = found && tidy(withBars(found), f, x);
  return value && { value, steps: [step('integrals.library', written.derivative(value, x), f)] };
}

/** `{ value, steps }` of an antiderivative of f, or null. */
export function antiderivative(f, x) {
  const found = integrateByRules(f, x);
  if (!found) return fromLibrary(f, x);
  const value = tidy(found.value, f, x);
  if (!isAntiderivative(value, f, x)) return null;
  const closing = same(value, found.value) ? [] : [step('integrals.tidy', written.integral(f, x), value)];
  return { value, steps: [...found.steps, ...closing] };
}
