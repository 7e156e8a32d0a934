// The numerical check of a limit: values taken ever nearer to the point must close in on it.
import { double } from '../../arithmetic/double.js';
import { arithmeticOf } from '../../arithmetic/index.js';
import { rangeThrough } from '../../lists.js';
import { stirling } from '../asymptotics/expand.js';
import {
  abs,
  add,
  call,
  isCall,
  isInfinite,
  isPower,
  isProduct,
  isZero,
  letterSamples,
  ln,
  mul,
  pow,
  sampleIn,
  treeOf,
  valueAt,
  valueIn,
} from '../core/index.js';
import { written } from '../notation.js';
import { wavesOf } from './waveRules.js';

const DISTANCES = [3, 7, 20, 50, 140, 601, 1e4, 1e5, 1e6, 1e8, 1e11, 1e15, 1e30, 1e100, 1e300];
const CLOSE = 1e-5;
const SHRINKING = 0.95;
// The error of an oscillating function is taken as its maximum over these multiples of each distance.
const ENVELOPE_MULTIPLES = rangeThrough(1, 12);

/** Yields the relative error of f against the limit `value` at each distance where f has a value. */
function* generateErrors(ar, f, value, { x, point, direction }, parameters, multiples = [1]) {
  const at = sampleIn(ar, parameters);
  const expected = valueAt(value, parameters);
  function getError(distance) {
    const t = ar.from(direction * distance);
    const sample = isInfinite(point) ? t : ar.add(valueIn(ar, point, at), ar.div(ar.one, t));
    const actual = ar.toNumber(valueIn(ar, f, { ...at, [x.name]: sample }));
    if (isInfinite(value) && actual)
      return Math.sign(actual) === Math.sign(expected) ? 1 / Math.abs(actual) : Infinity;
    return Number.isFinite(actual - expected) ? Math.abs(actual - expected) / (Math.abs(expected) || 1) : NaN;
  }
  for (const distance of DISTANCES) {
    // Beyond this `distance`, the sample would round to `point`.
    if (!isInfinite(point) && !isZero(point) && distance > 10 ** (ar.digits - 3)) return;
    const error = Math.max(...multiples.map((multiple) => getError(multiple * distance)));
    if (!Number.isNaN(error)) yield error;
  }
}

// A slow limit, such as that of 1/ln x, never comes close, but its gaps keep shrinking to the end.
function closesIn(gaps) {
  const seen = [];
  for (const gap of gaps) {
    if (gap < CLOSE && seen[0] < 100 * CLOSE) return true;
    seen.unshift(gap);
  }
  return seen[0] < SHRINKING * seen[1] && seen[1] < SHRINKING * seen[2];
}

/** ln|e|, in a form that does not overflow where powers and factorials do. */
function logarithmOfSize(e) {
  if (isProduct(e)) return add(...e.args.map(logarithmOfSize));
  if (isPower(e)) return mul(e.args[1], logarithmOfSize(e.args[0]));
  return isCall(e, 'factorial') ? logarithmOfSize(stirling(e.args[0])) : ln(abs(e));
}

function signPart(e) {
  if (isProduct(e)) return mul(...e.args.map(signPart));
  if (isPower(e)) return pow(signPart(e.args[0]), e.args[1]);
  return call('sign', e);
}

/** Whether samples of f along an approach converge to `value`. `givenSamples` may fix the values of its parameters. */
export function verifyLimit(f, approach, value, givenSamples) {
  const isReal = (parameters) =>
    !Object.keys(parameters).length || !generateErrors(double, f, value, approach, parameters).next().done;
  const samples = givenSamples ?? letterSamples(approach.x, [f, approach.point], isReal);
  const forms = [f, treeOf(written.mul(signPart(f), written.call('exp', logarithmOfSize(f))))];
  const hasVanishingError = (parameters) =>
    [double, arithmeticOf('hp64')].some((ar) =>
      forms.some((form) => closesIn(generateErrors(ar, form, value, approach, parameters))),
    );
  // The error of sin(x)/ln(x) decays too slowly to become small, and only its envelope is monotonic.
  const hasVanishingEnvelope = (parameters) =>
    wavesOf(f, approach).length > 0 &&
    closesIn(generateErrors(double, f, value, approach, parameters, ENVELOPE_MULTIPLES));
  return (
    samples.length > 0 &&
    samples.every((parameters) => hasVanishingError(parameters) || hasVanishingEnvelope(parameters))
  );
}
