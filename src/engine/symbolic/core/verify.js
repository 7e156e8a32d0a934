import { arithmeticOf, convert } from '../../arithmetic/index.js';
import { differentiate } from '../../expression/differentiate.js';
import { variablesOf } from '../../expression/tree.js';
import { listOf } from '../../lists.js';
import { symbolsOf } from './expr.js';
import { memoize } from './memoize.js';
import { samplerOf, valueIn } from './numeric.js';
import { treeOf } from './print.js';

const SAMPLES = [0.37, 0.61, 1.43, 1.79, 2.63, 3.21, 0.83, 0.19, 4.57, 5.39, 7.91, 8.47];
const WHOLE_SAMPLES = [1, 2, 3, 4, 5, 6, 7, 9, 12];
// For a narrow or distant domain: from 0.01 to 10⁴ in small steps, and on to 10¹⁶ in large ones.
const SEARCH = [
  ...listOf(800, (index) => 0.0101 * 1.0175 ** index),
  ...listOf(40, (index) => 20_001.7 * 2 ** index),
];
const ENOUGH_POINTS = 4;

const namesOf = (e) => (e.type ? variablesOf(e) : symbolsOf(e).map(({ name }) => name));

const getSampler = memoize(samplerOf);

function preciseValues(expressions, at, arithmetic) {
  const ar = arithmeticOf(arithmetic);
  const point = Object.fromEntries(Object.entries(at).map(([name, value]) => [name, ar.from(value)]));
  return expressions.map((e) => convert(valueIn(ar, e, point), ar, arithmeticOf('hp64')));
}

function isClose(a, b) {
  const ar = arithmeticOf('hp64');
  return ar.le(ar.abs(ar.sub(a, b)), ar.add(ar.mul(ar.abs(a), ar.from('1e-20')), ar.from('1e-30')));
}

/** Whether two values match at a point of doubles; null where the first is not real, or rounding hides the answer. */
export function agreeAt(reference, candidate, at) {
  const [expected, found] = [reference, candidate].map((e) => getSampler(e)(at));
  if (Number.isFinite(expected) && Math.abs(expected - found) < 1e-11 * Math.abs(expected)) return true;
  if (Number.isNaN(expected) && Object.keys(at).length) return null;
  const [a, b] = preciseValues([reference, candidate], at, 'hp64');
  if (!arithmeticOf('hp64').isFinite(a)) return null;
  if (isClose(a, b) || !arithmeticOf('hp64').isFinite(b)) return isClose(a, b);
  const finer = preciseValues([reference, candidate], at, 'hp96');
  return isClose(a, finer[0]) && isClose(b, finer[1]) ? false : null;
}

/** Whether the two match, at each sampled point where the first is real. */
function* verdicts(
  reference,
  candidate,
  { integers = [], positives = [], letters = [], where = () => true } = {},
) {
  const names = [...new Set([...letters, ...namesOf(reference), ...namesOf(candidate)])].sort();
  if (!names.length) return yield agreeAt(reference, candidate, {}) === true;
  // Each letter takes its sign from another bit of the round's number, so that all patterns of signs come up.
  function sample(sizes, round, place) {
    const index = round + place * (2 + 5 * round);
    if (integers.includes(names[place])) return WHOLE_SAMPLES[index % WHOLE_SAMPLES.length];
    const isNegative = (round >> (place % 4)) % 2 === 1 && !positives.includes(names[place]);
    return (isNegative ? -1 : 1) * sizes[index % sizes.length] * (1 + place / 16);
  }
  let count = 0;
  for (const samples of [SAMPLES, SEARCH]) {
    for (let round = 0; round < samples.length && (samples === SAMPLES || count < ENOUGH_POINTS); round++) {
      const at = Object.fromEntries(names.map((name, place) => [name, sample(samples, round, place)]));
      const verdict = where(at) ? agreeAt(reference, candidate, at) : null;
      if (verdict === null) continue;
      count++;
      yield verdict;
    }
  }
}

/**
 * Whether `candidate` has the value of `reference` wherever that is real, judged on both sides of 0 in every
 * letter. Each is an Expr or a parsed tree. `integers` and `positives` name letters that take only such values,
 * and `where(point)` keeps only some points, which also hold any further `letters`.
 * With no point to judge by, the answer is false.
 */
export function agree(reference, candidate, options) {
  let isJudged = false;
  for (const verdict of verdicts(reference, candidate, options)) {
    if (!verdict) return false;
    isJudged = true;
  }
  return isJudged;
}

export function agreeSomewhere(a, b, options) {
  for (const verdict of verdicts(a, b, options)) if (verdict) return true;
  return false;
}

/** Whether `slope` is the derivative of f wherever f is real, by the numerical side's own differentiation. */
export function isDerivative(f, slope, x) {
  const where = (at) => !Number.isNaN(getSampler(f)(at));
  return agree(differentiate(treeOf(f), x.name), slope, { letters: namesOf(f), where });
}
