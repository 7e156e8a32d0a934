// The numerical check of a sum: its terms are added up.
import { double } from '../../arithmetic/double.js';
import { arithmeticOf } from '../../arithmetic/index.js';
import { compile } from '../../expression/compile.js';
import { rangeThrough } from '../../lists.js';
import {
  ZERO,
  add,
  has,
  isCall,
  isConstant,
  letterSamples,
  rewrite,
  sampleIn,
  signOf,
  treeOf,
  valueAt,
  valueIn,
} from '../core/index.js';
import { verifyLimit } from '../limits/check.js';
import { isPolynomial, realRoots } from '../polynomials/index.js';
import { alongIndex, isEndless, termCount } from './terms.js';

const FINE = arithmeticOf('hp64');
const LARGEST_RATIO = 0.9;
const TERMS_BEFORE_TAIL = 24;
const FIRST_CHECKPOINT = 12;
const DOUBLINGS = { double: 11, hp32: 5 };
const MOST_FINE_TERMS = 2000;
const TOLERANCE = { estimated: 1e-7, added: 1e-25 };
const BELL_REACH = 1000;
const NEGLIGIBLE = 1e-17;

/** The limit of a sequence whose error is a sum of geometric ones, by repeating Aitken's process. */
function extrapolations(values) {
  const last = values[values.length - 1];
  if (values.length < 3) return [last];
  const next = values
    .slice(2)
    .map((c, k) => c - (c - values[k + 1]) ** 2 / (c - 2 * values[k + 1] + values[k]));
  return [last, ...extrapolations(next)];
}

/** Returns a function from `count` to the sum of the first `count` terms. Counts must not decrease. */
export function createAccumulator(ar, f, { n, from }, parameters = {}) {
  const at = sampleIn(ar, parameters);
  const evaluateTerm = compile(treeOf(f), { ar, variables: [n.name], at });
  const firstIndex = valueIn(ar, from, at);
  let total = ar.zero;
  let addedCount = 0;
  return (count) => {
    for (; addedCount < count; addedCount++)
      total = ar.add(total, evaluateTerm(ar.add(firstIndex, ar.from(addedCount))));
    return total;
  };
}

/** Whether the partial sums at doubling counts extrapolate to a value that passes `isRight`. */
function extrapolates(ar, f, over, letters, isRight) {
  const upTo = createAccumulator(ar, f, over, letters);
  const sums = [];
  for (let round = 0; round <= DOUBLINGS[ar.name]; round++) {
    const sum = ar.toNumber(upTo(FIRST_CHECKPOINT * 2 ** round));
    if (!Number.isFinite(sum) || Math.abs(sum - sums[round - 1]) <= NEGLIGIBLE * Math.abs(sum)) break;
    sums.push(sum);
    if (extrapolations(sums).some(isRight)) return true;
  }
  return false;
}

/** A bell-shaped average of partial sums, which settles those that swing about their limit. */
function fadedSum(f, over, letters) {
  const upTo = createAccumulator(double, f, over, letters);
  const weights = rangeThrough(-BELL_REACH, BELL_REACH).map((k) => Math.exp(-(((5 * k) / BELL_REACH) ** 2)));
  return weights.reduce((total, weight, k) => total + weight * upTo(k), 0) / weights.reduce((a, b) => a + b);
}

/** The first terms one by one, and the rest of a long sum by its tail. */
function finiteEstimate(ar, f, over, tail, letters) {
  const count = termCount(over, letters);
  const added = tail ? Math.min(count, TERMS_BEFORE_TAIL) : count;
  const at = sampleIn(ar, letters);
  const tailAt = (index) => valueIn(ar, tail, { ...at, [over.n.name]: valueIn(ar, index, at) });
  const head = createAccumulator(ar, f, over, letters)(added);
  if (added === count) return head;
  return ar.sub(
    ar.add(head, tailAt(add(over.from, added))),
    isEndless(over) ? ar.zero : tailAt(add(over.to, 1)),
  );
}

const fineValue = (e, letters) => valueIn(FINE, e, sampleIn(FINE, letters));

function matches(f, over, { value, tail }, letters) {
  const exact = fineValue(value, letters);
  const scale = FINE.max(FINE.abs(exact), FINE.from(signOf(value) ? 0 : TOLERANCE.estimated));
  const isNear = (found, tolerance) =>
    FINE.le(FINE.abs(FINE.sub(found, exact)), FINE.mul(FINE.from(tolerance), scale));
  const isEstimate = (found) => isNear(FINE.from(found), TOLERANCE.estimated);
  if (tail || termCount(over, letters) <= MOST_FINE_TERMS)
    return isNear(finiteEstimate(FINE, f, over, tail, letters), TOLERANCE.added);
  if (!isEndless(over)) return isEstimate(finiteEstimate(double, f, over, tail, letters));
  return (
    extrapolates(double, f, over, letters, isEstimate) ||
    isEstimate(fadedSum(f, over, letters)) ||
    extrapolates(arithmeticOf('hp32'), f, over, letters, isEstimate)
  );
}

/** Whether the terms of f add up to the answer's value, for values of the letters that meet its conditions. */
export function addsUp(f, over, answer) {
  const { n, from, to } = over;
  const { value, tail, conditions = [] } = answer;
  const fits = (letters) =>
    FINE.isFinite(fineValue(value, letters)) &&
    (termCount(over, letters) > 0 || termCount(over) <= 0) &&
    conditions.every(({ sign, args }) => sign !== '<' || valueAt(args[0], letters) < LARGEST_RATIO);
  // A power series in x − 7 is sampled around 7.
  const ratio = conditions[0] && rewrite(conditions[0].args[0], (e) => isCall(e, 'abs') && e.args[0]);
  const originOf = (letter) =>
    valueAt(
      (ratio &&
        has(ratio, letter) &&
        isPolynomial(ratio, letter) &&
        realRoots(ratio, letter)?.find(isConstant)) ||
        ZERO,
    );
  const samples = letterSamples(n, [f, from, to], fits, { wholes: [from, to], originOf });
  const tailVanishes = !tail || !isEndless(over) || verifyLimit(tail, alongIndex(n), ZERO, samples);
  return samples.length > 0 && tailVanishes && samples.every((letters) => matches(f, over, answer, letters));
}
