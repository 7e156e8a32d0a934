import { double } from '../../arithmetic/double.js';
import { number } from '../../expression/tree.js';
import { concluded, declined, refused } from '../answers.js';
import { INF, MINUS_INF, same, symbolsOf } from '../core/index.js';
import { written } from '../notation.js';
import { remark, withoutRepeats } from '../steps.js';
import { addsUp, createAccumulator } from '../sums/check.js';
import { forwardParts, sumOf } from '../sums/index.js';
import { termCount } from '../sums/terms.js';
import { simplifySum } from '../sums/tidy.js';
import { undefinedIndex } from '../sums/undefinedIndex.js';
import { finalAnswer } from './finalAnswer.js';
import { dependsOnLetters, forGeneralLetters } from './letterRemarks.js';

const MOST_ESTIMATED = 200_000;
const ESTIMATE_DIGITS = 10;

/** What can still be said of a sum for which no rule worked. */
function reasonFor(f, over) {
  if (symbolsOf(f).length > 1) return dependsOnLetters(f, over.n, over.from, over.to)[0];
  const total = termCount(over) <= MOST_ESTIMATED && createAccumulator(double, f, over)(termCount(over));
  if (!Number.isFinite(total)) return total ? remark('symbolic.reasons.tooLarge') : null;
  const size = number(String(Number(Math.abs(total).toPrecision(ESTIMATE_DIGITS))));
  return remark('sums.onlyDecimal', { total: total < 0 ? written.neg(size) : size });
}

function solve({ f, typed, x: n, bounds: [from, to] }) {
  const over = { n, from, to };
  if (same(from, INF) || same(to, MINUS_INF)) return refused(remark('sums.backwards'));
  const index = undefinedIndex(typed, over);
  if (index) return refused(remark('sums.undefinedTerm', { n, index }));
  const found = sumOf(f, over);
  if (!found) return declined({ reason: reasonFor(f, over) });
  const { steps, converges } = found;
  const conditions = withoutRepeats(found.conditions ?? []);
  const remarks = conditions.length ? [remark('sums.holdsFor', { conditions })] : [];
  if (converges)
    return declined({
      steps,
      reason: remark(conditions.length ? 'sums.convergesFor' : 'sums.convergesOnly', { conditions }),
    });
  if (!found.value)
    return concluded('diverges', steps, { remarks: conditions.length ? remarks : forGeneralLetters(f, n) });
  const value = simplifySum(found.value, over);
  return finalAnswer(found, value, { remarks, parts: found.halves ?? [{ ...found, value }] });
}

const verify = ({ f, x: n, bounds: [from, to] }, { parts }) =>
  !parts || forwardParts(f, { n, from, to }).every((part, index) => addsUp(...part, parts[index]));

export const sumOperation = { solve, verify };
