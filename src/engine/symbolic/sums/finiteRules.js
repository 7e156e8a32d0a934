// Sums that only make sense with a last term.
import { range } from '../../lists.js';
import {
  MINUS_ONE,
  ZERO,
  add,
  call,
  div,
  has,
  isConstant,
  isZero,
  mul,
  pow,
  same,
  spend,
  sub,
  substitute,
  withinEffort,
} from '../core/index.js';
import { written } from '../notation.js';
import { splitRatio, summed, termCount } from './terms.js';

const FEW_TERMS = 5;
const MOST_WRITTEN = 10;
const MOST_ADDED = 100_001;
const LONGEST_RESULT = 600;
const ADDING_EFFORT = 2_000_000;

export function addedUp(f, over) {
  const { n, from, to } = over;
  const count = termCount(over);
  if (!(count <= MOST_ADDED)) return null;
  return withinEffort(ADDING_EFFORT, () => {
    const termAt = (k) => substitute(f, n, add(from, k));
    let value = ZERO;
    for (let k = 0; k < count; k++) {
      value = add(value, termAt(k));
      spend(value.key.length);
      if (value.key.length > LONGEST_RESULT) return null;
    }
    const shown =
      count > MOST_WRITTEN
        ? [...[0, 1, 2].map(termAt), written.dots, termAt(count - 1)]
        : range(0, count).map(termAt);
    return summed('add-terms', f, over, value, { forms: [written.sum(...shown)], parts: { n, from, to } });
  });
}

export function fewTerms(f, over) {
  if (termCount(over) < 1) return summed('empty', f, over, ZERO);
  return termCount(over) <= FEW_TERMS && addedUp(f, over);
}

/** Binomial coefficients times rⁿ, from 0 to their upper number. */
export function binomialTheorem(f, over) {
  const { n, from, to } = over;
  const [chosen, others] = [n, sub(to, n)].map((e) => call('factorial', e));
  if (!isZero(from) || !has(f, others)) return null;
  const { ratio, rest } = splitRatio(f, n);
  const c = div(mul(rest, chosen, others), call('factorial', to));
  if (has(c, n)) return null;
  const cancels = same(ratio, MINUS_ONE);
  return summed('binomial-theorem', f, over, cancels ? ZERO : mul(c, pow(add(1, ratio), to)), {
    parts: { ratio },
    conditions: cancels && !isConstant(to) ? [written.relation(to, '>', ZERO)] : [],
  });
}
