import { solved } from '../answers.js';
import { askAlgebrite } from '../core/algebrite.js';
import { agree, div, lengthOf, same, substitute, symbolsOf, withinEffort } from '../core/index.js';
import { positiveLettersOf } from '../domain.js';
import { buildWithSteps } from '../simplify/buildWithSteps.js';
import { keepsValue, lostConditions } from '../simplify/equivalence.js';
import { cancelFactors } from '../simplify/fractionRules.js';
import { simplifyWithSteps } from '../simplify/index.js';
import { precededBy, step, stepThrough } from '../steps.js';

const CANCELLING_EFFORT = 200_000;
const MOST_GROWTH = 5;

/** Whether halving one of the variables of `e` leaves its sampled values unchanged. */
const hasRedundantVariable = (e) => symbolsOf(e).some((x) => agree(e, substitute(e, x, div(x, 2))));

// Algebrite can take longer than the worker's timeout on an expression that is already simple. It is called only
// when sampling shows that a shorter form exists.
function simplifyWithAlgebrite(e) {
  const isShorterEquivalent = (answer) => lengthOf(answer) + 2 < lengthOf(e) && agree(e, answer);
  const value = hasRedundantVariable(e) && askAlgebrite('simplify', [e], isShorterEquivalent);
  return value
    ? { value, steps: [step('algebra.library', e, value)] }
    : { value: e, steps: [step('algebra.already-simple', null, e)] };
}

/** A common factor is cancelled even if the result is longer, as that of (x³ − 27)/(x² − 9) is. */
function inLowestTerms({ value, steps }) {
  const { result, through, parts } = withinEffort(CANCELLING_EFFORT, () => cancelFactors(value)) ?? {};
  if (!result || lengthOf(result) > MOST_GROWTH * lengthOf(value)) return { value, steps };
  const rest = simplifyWithSteps(result);
  if (same(rest.value, value)) return { value, steps };
  return precededBy([...steps, stepThrough('algebra.cancel', [value, ...through, result], parts)], rest);
}

function solve({ typed }) {
  const first = buildWithSteps(typed, { bound: positiveLettersOf(typed) });
  const found = precededBy(first.steps, inLowestTerms(simplifyWithSteps(first.value)));
  const { value, steps } = found.steps.length ? found : simplifyWithAlgebrite(first.value);
  return solved(value, steps, { remarks: lostConditions(typed, value) });
}

export const simplifyOperation = { solve, verify: keepsValue };
