import { concluded, declined, refused } from '../answers.js';
import { tendencyOf } from '../asymptotics/index.js';
import { isInfinite } from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { approaches } from '../limits/check.js';
import { isSameLimit, limitOf, realApproaches } from '../limits/index.js';
import { simplify } from '../simplify/index.js';
import { workOut } from '../simplify/workOut.js';
import { precededBy, remark, step } from '../steps.js';
import { finalAnswer } from './finalAnswer.js';
import { dependsOnLetters, forGeneralLetters } from './letterRemarks.js';

const sidesOf = ({ f, typed, x, point, side }) => realApproaches(f, x, point, side, conditionsOf(typed));

function solve(problem) {
  const { f, typed, x, point, side } = problem;
  const found = limitOf(f, x, point, side, conditionsOf(typed));
  if (!found)
    return sidesOf(problem).length
      ? declined({ reason: dependsOnLetters(f, x)[0] })
      : refused(remark('limits.outsideDomain', { x, point }));
  const answer = precededBy(
    workOut(typed).steps.length ? [step('limits.rewrite-first', typed, f)] : [],
    found,
  );
  if (!found.value)
    return concluded('does_not_exist', answer.steps, { remarks: forGeneralLetters(f, x, point) });
  return finalAnswer(answer, isInfinite(found.value) ? found.value : simplify(found.value));
}

// The rules' answer must match both the expansion and the numbers. Where the sides differ, each is checked.
const verify = (problem, { value }) =>
  sidesOf(problem).every((approach) => {
    const limit = tendencyOf(problem.f, approach) ?? value;
    return !limit || (isSameLimit(limit, value ?? limit) && approaches(problem.f, approach, limit));
  });

export const limitOperation = { solve, verify };
