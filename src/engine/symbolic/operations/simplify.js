import { solved } from '../answers.js';
import { askAlgebrite } from '../core/algebrite.js';
import { agree, isCall, lengthOf, somePart } from '../core/index.js';
import { positiveLettersOf } from '../domain.js';
import { keepsValue, lostConditions } from '../simplify/equivalence.js';
import { simplifyWithSteps } from '../simplify/index.js';
import { workOut } from '../simplify/workOut.js';
import { step } from '../steps.js';

function lastResort(e) {
  const isBetter = (answer) => lengthOf(answer) + 2 < lengthOf(e) && agree(e, answer);
  const value = lengthOf(e) > 5 && somePart(e, isCall) && askAlgebrite('simplify', [e], isBetter);
  return value ? { value, steps: [step('algebra.library', e, value)] } : { value: e, steps: [] };
}

function solve({ typed }) {
  const first = workOut(typed, { bound: positiveLettersOf(typed) });
  const searched = simplifyWithSteps(first.value);
  const { value, steps: later } =
    searched.steps.length || first.steps.length ? searched : lastResort(first.value);
  const steps = [...first.steps, ...later];
  return solved(value, steps.length ? steps : [step('algebra.already-simple', null, value)], {
    remarks: lostConditions(typed, value),
  });
}

export const simplifyOperation = { solve, verify: keepsValue };
