import { double } from '../../arithmetic/double.js';
import { number } from '../../expression/tree.js';
import { range } from '../../lists.js';
import { concluded, declined, refused } from '../answers.js';
import {
  INF,
  MINUS_INF,
  UNDEFINED,
  factorialsIn,
  fromTree,
  isConstant,
  num,
  same,
  symbolsOf,
  valueAt,
  withinEffort,
} from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { zerosBetween } from '../equations/zeros.js';
import { written } from '../notation.js';
import { remark, withoutRepeats } from '../steps.js';
import { addsUp, partialSumsOf } from '../sums/check.js';
import { forwardParts, sumOf } from '../sums/index.js';
import { termCount } from '../sums/terms.js';
import { tidySum } from '../sums/tidy.js';
import { finalAnswer } from './finalAnswer.js';
import { dependsOnLetters, forGeneralLetters } from './letterRemarks.js';

const FIRST_TERMS = 6;
const MOST_ESTIMATED = 200_000;
const ESTIMATE_DIGITS = 10;
const SEARCH_EFFORT = 500_000;

/** An index within the bounds at which the typed term has no real value. */
function undefinedIndex(typed, { n, from, to }) {
  const [low, high] = [valueAt(from), isConstant(to) ? valueAt(to) : Infinity];
  if (Number.isNaN(low)) return null;
  const factorials = factorialsIn(fromTree(typed)).map(({ args }) => ({
    e: args[0],
  }));
  const edges = [...conditionsOf(typed), ...factorials].flatMap(
    ({ e }) => withinEffort(SEARCH_EFFORT, () => zerosBetween(e, n, low, high)) ?? [],
  );
  const suspects = [
    ...range(0, FIRST_TERMS).map((k) => low + k),
    ...edges.flatMap((e) => [0, 1].map((k) => Math.floor(valueAt(e)) + k)),
  ];
  return suspects
    .filter((k) => Number.isSafeInteger(k) && k >= low && k <= high)
    .map((k) => num(k))
    .find((k) => withinEffort(SEARCH_EFFORT, () => fromTree(typed, { [n.name]: k })) === UNDEFINED);
}

/** What can still be said of a sum for which no rule worked. */
function reasonFor(f, over) {
  if (symbolsOf(f).length > 1) return dependsOnLetters(f, over.n, over.from, over.to)[0];
  const total = termCount(over) <= MOST_ESTIMATED && partialSumsOf(double, f, over)(termCount(over));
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
  const value = tidySum(found.value, over);
  return finalAnswer(found, value, { remarks, parts: found.halves ?? [{ ...found, value }] });
}

const verify = ({ f, x: n, bounds: [from, to] }, { parts }) =>
  !parts || forwardParts(f, { n, from, to }).every((part, index) => addsUp(...part, parts[index]));

export const sumOperation = { solve, verify };
