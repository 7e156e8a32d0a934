import { concluded, refused, solved } from '../answers.js';
import { agree, lettersOf } from '../core/index.js';
import { antiderivative } from '../integrals/antiderivative.js';
import { rombergInputs } from '../integrals/definite/fallback.js';
import { definiteIntegral } from '../integrals/definite/index.js';
import { leavesTheReals, rising } from '../integrals/definite/interval.js';
import { holdsForNumbers, withPositiveLetters } from '../integrals/definite/letters.js';
import { provisos } from '../integrals/provisos.js';
import { remark } from '../steps.js';

const lettersIn = ({ f, x, bounds }) => lettersOf(x, f, ...(bounds ?? []));

function checkedAnswer(problem) {
  const { f, x, bounds } = problem;
  const found = bounds ? definiteIntegral(f, x, bounds) : antiderivative(f, x);
  if (!found || (bounds && lettersIn(problem).length && !holdsForNumbers(problem, found))) return null;
  const { value, steps, diverges } = found;
  const remarks = provisos(problem, diverges ? null : value);
  return diverges ? concluded('diverges', steps, { value, remarks }) : solved(value, steps, { remarks });
}

function solve(problem) {
  const { bounds } = problem;
  if (lettersIn(problem).length) return checkedAnswer(problem) ?? checkedAnswer(withPositiveLetters(problem));
  if (bounds && leavesTheReals(problem, rising(bounds))) return refused(remark('integrals.notReal'));
  return checkedAnswer(problem);
}

// Each result is checked against f as it is found. What is left to check is that f is what was typed.
const verify = ({ typed, f }) => agree(typed, f);

function fallback(problem) {
  const { f, x, bounds } = problem;
  const inputs = bounds && !lettersIn(problem).length && rombergInputs(f, x, bounds);
  return inputs ? { methodId: 'romberg', inputs } : null;
}

export const integralOperation = { solve, verify, fallback };
