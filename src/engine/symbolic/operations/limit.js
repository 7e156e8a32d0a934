import { concluded, declined, refused } from '../answers.js';
import { tendencyOf } from '../asymptotics/index.js';
import { isInfinite } from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { verifyLimit } from '../limits/check.js';
import { isSameLimit, findLimit, realApproaches } from '../limits/index.js';
import { buildWithSteps } from '../simplify/buildWithSteps.js';
import { simplify } from '../simplify/index.js';
import { precededBy, remark, step } from '../steps.js';
import { finalAnswer } from './finalAnswer.js';
import { dependsOnLetters, forGeneralLetters } from './letterRemarks.js';

function solve({ f, typed, x, point, side }) {
  const approaches = realApproaches(f, x, point, side, conditionsOf(typed));
  const limit = findLimit(f, x, point, side, approaches);
  if (!limit)
    return approaches.length
      ? declined({ reason: dependsOnLetters(f, x)[0] })
      : refused(remark('limits.outsideDomain', { x, point }));
  const answer = precededBy(
    buildWithSteps(typed).steps.length ? [step('limits.rewrite-first', typed, f)] : [],
    limit,
  );
  if (!limit.value)
    return concluded('does_not_exist', answer.steps, { approaches, remarks: forGeneralLetters(f, x, point) });
  return finalAnswer(answer, isInfinite(limit.value) ? limit.value : simplify(limit.value), { approaches });
}

// The rules' answer must match both the expansion and the numbers. Where the sides differ, each is checked.
const verify = ({ f }, { value, approaches }) =>
  approaches.every((approach) => {
    const limit = tendencyOf(f, approach) ?? value;
    return !limit || (isSameLimit(limit, value ?? limit) && verifyLimit(f, approach, limit));
  });

export const limitOperation = { solve, verify };
