import { arithmeticOf, convert } from '../arithmetic/index.js';

const DECADES_PER_SAMPLE = 3;
const MIN_SAMPLE_COUNT = 4;
const MAX_SAMPLE_COUNT = 30;
const MIN_REDUCTION_FACTOR = '1.5';
// Differences tend to 0 if they are reduced by either factor; a slower decrease is inconclusive.
const CONVERGENT_REDUCTION = { perSample: 5, total: 1e5 };
// A logarithm, the slowest singularity, grows by the same increment with each sample.
const MIN_INCREMENT_RATIO = '0.9';
const GROWTH_SAMPLE_COUNT = 4;
const CONVERGENCE_TOLERANCE = '1e-70';
const SIDE_AGREEMENT_TOLERANCE = '1e-9';

/** Aitken's Δ²: the limit of `values` whose differences decrease geometrically. */
function extrapolateLimit(values, ar) {
  const [first, second, third] = values.slice(-3);
  const previousDifference = ar.sub(second, first);
  const difference = ar.sub(third, second);
  const limit = ar.sub(third, ar.div(ar.mul(difference, difference), ar.sub(difference, previousDifference)));
  return ar.le(ar.abs(limit), ar.abs(difference)) ? ar.zero : limit;
}

function* isGrowthUnbounded(evaluateSample, ar) {
  let magnitude = ar.abs(yield* evaluateSample(1));
  let increment = ar.zero;
  for (let index = 2; index <= GROWTH_SAMPLE_COUNT && ar.isFinite(magnitude); index++) {
    const nextMagnitude = ar.abs(yield* evaluateSample(index));
    const nextIncrement = ar.sub(nextMagnitude, magnitude);
    if (!ar.gt(nextIncrement, ar.mul(increment, ar.from(MIN_INCREMENT_RATIO)))) return false;
    magnitude = nextMagnitude;
    increment = nextIncrement;
  }
  return ar.sign(magnitude) > 0;
}

function* computeOneSidedLimit(evaluateSample, ar) {
  const values = [yield* evaluateSample(1), yield* evaluateSample(2)];
  const getDifference = (index) => ar.abs(ar.sub(values.at(index), values.at(index - 1)));
  const isReducedBy = (difference, reference, factor) =>
    ar.le(ar.mul(difference, ar.from(factor)), reference);
  if (values.every((value) => Number.isNaN(ar.sign(value)))) return { isOutsideDomain: true };
  while (values.length < MAX_SAMPLE_COUNT) {
    if (ar.le(getDifference(-1), ar.mul(ar.abs(values.at(-1)), ar.from(CONVERGENCE_TOLERANCE)))) {
      return ar.isFinite(values.at(-1)) ? { value: values.at(-1) } : { isUnbounded: true };
    }
    const nextValue = yield* evaluateSample(values.length + 1);
    if (!isReducedBy(ar.abs(ar.sub(nextValue, values.at(-1))), getDifference(-1), MIN_REDUCTION_FACTOR))
      break;
    values.push(nextValue);
  }
  const requiredReduction = Math.min(
    CONVERGENT_REDUCTION.perSample ** (values.length - 2),
    CONVERGENT_REDUCTION.total,
  );
  if (
    values.length >= MIN_SAMPLE_COUNT &&
    isReducedBy(getDifference(-1), getDifference(1), requiredReduction)
  )
    return { value: extrapolateLimit(values, ar) };
  return { isUnbounded: yield* isGrowthUnbounded(evaluateSample, ar) };
}

/**
 * Computes the limit of `f` at `x` at 96 digits, from those `sides` (−1, 1) where `f` is defined, sampling within
 * `maxRadius`. Returns `{ value }` for a finite limit, otherwise `{ isUnbounded }`.
 */
export function* computeLimit(f, x, ar, { sides = [-1, 1], maxRadius = ar.one } = {}) {
  const hp96 = arithmeticOf('hp96');
  const center = convert(x, ar, hp96);
  const radius = convert(ar.isZero(x) ? maxRadius : ar.min(ar.abs(x), maxRadius), ar, hp96);
  const limits = [];
  for (const side of sides) {
    const evaluateSample = (index) => {
      const offset = hp96.mul(radius, hp96.from(`${side}e-${index * DECADES_PER_SAMPLE}`));
      return f.over(hp96).evaluateAt(hp96.add(center, offset));
    };
    const limit = yield* computeOneSidedLimit(evaluateSample, hp96);
    if (!limit.isOutsideDomain) limits.push(limit);
  }
  if (limits.length === 0 || limits.some(({ value }) => !value))
    return { isUnbounded: limits.some((limit) => limit.isUnbounded) };
  const firstLimit = limits[0].value;
  const tolerance = hp96.from(SIDE_AGREEMENT_TOLERANCE);
  const maxDifference = hp96.mul(hp96.max(hp96.abs(firstLimit), tolerance), tolerance);
  const areSidesEqual = hp96.le(hp96.abs(hp96.sub(firstLimit, limits.at(-1).value)), maxDifference);
  return areSidesEqual ? { value: convert(firstLimit, hp96, ar) } : { isUnbounded: false };
}
