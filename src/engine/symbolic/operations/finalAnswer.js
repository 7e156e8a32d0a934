import { solved } from '../answers.js';
import { E, MINUS_ONE, asOneFraction, isNumber, isPower, same } from '../core/index.js';
import { written } from '../notation.js';
import { together } from '../polynomials/index.js';
import { step, stepText, withoutRepeats } from '../steps.js';

/** e⁻² rather than 1/e², and (a − b)/2 rather than a/2 − b/2. */
function textbookForm(value) {
  if (isPower(value) && value.args[0] === E && !same(value.args[1], MINUS_ONE))
    return written.pow(...value.args);
  return isNumber(together(value)[1]) ? asOneFraction(value) : value;
}

/** The answer of a limit or a sum whose rules `found` another form of `value`. */
export function finalAnswer(found, value, more) {
  const shown = textbookForm(value);
  const tidying = same(value, found.value) ? [] : [step('limits.tidy', found.value, shown)];
  return solved(value, withoutRepeats([...found.steps, ...tidying], stepText), { shown, ...more });
}
