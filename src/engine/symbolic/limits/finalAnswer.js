import { solved } from '../answers.js';
import {
  E,
  MINUS_ONE,
  coefficientOf,
  has,
  isNumber,
  isPower,
  mul,
  num,
  same,
  symbolsOf,
  termsOf,
} from '../core/index.js';
import { written } from '../notation.js';
import { together } from '../polynomials/index.js';
import { remark, step } from '../steps.js';
import { stepText, withoutRepeats } from './writing.js';

/** e⁻² rather than 1/e², and (a − b)/2 rather than a/2 − b/2. */
function textbookForm(value) {
  if (isPower(value) && value.args[0] === E && !same(value.args[1], MINUS_ONE))
    return written.pow(...value.args);
  const [{ d }, ...others] = termsOf(value).map(coefficientOf);
  const sharesDenominator =
    d > 1n && others.length > 0 && isNumber(together(value)[1]) && others.every((c) => c.d === d);
  return sharesDenominator ? written.div(mul(d, value), num(d)) : value;
}

/** The answer of a limit or a sum whose rules `found` another form of `value`. */
export function finalAnswer(found, value, more) {
  const shown = textbookForm(value);
  const tidying = same(value, found.value) ? [] : [step('limits.tidy', found.value, shown)];
  return solved(value, withoutRepeats([...found.steps, ...tidying], stepText), { shown, ...more });
}

const aboutLetters =
  (key) =>
  (f, ...bound) => {
    const letters = symbolsOf(f).filter((letter) => !bound.some((e) => has(e, letter)));
    return letters.length ? [remark(key, { letters })] : [];
  };

/** Remarks, if f holds letters other than those of `bound`: why there is no answer, and how far a verdict goes. */
export const dependsOnLetters = aboutLetters('limits.dependsOnLetters');
export const forGeneralLetters = aboutLetters('limits.generalLetters');
