// The numerical check of a limit: values taken ever nearer to the point must close in on it.
import { double } from '../../arithmetic/double.js';
import { arithmeticOf } from '../../arithmetic/index.js';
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

const DISTANCES = [3, 7, 20, 50, 140, 601, 1e4, 1e5, 1e6, 1e8, 1e11, 1e15, 1e30, 1e100, 1e300];
const CLOSE = 1e-5;
const SHRINKING = 0.95;

function* gapsOf(ar, f, value, { x, point, direction }, letters) {
  const at = sampleIn(ar, letters);
  const target = valueAt(value, letters);
  for (const distance of DISTANCES) {
    // Any nearer, and x could not be told from the point.
    if (!isInfinite(point) && !isZero(point) && distance > 10 ** (ar.digits - 3)) return;
    const t = ar.from(direction * distance);
    const near = isInfinite(point) ? t : ar.add(valueIn(ar, point, at), ar.div(ar.one, t));
    const found = ar.toNumber(valueIn(ar, f, { ...at, [x.name]: near }));
    if (isInfinite(value) && found)
      yield Math.sign(found) === Math.sign(target) ? 1 / Math.abs(found) : Infinity;
    else if (Number.isFinite(found - target)) yield Math.abs(found - target) / (Math.abs(target) || 1);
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

/** Whether the values of f along an approach bear out the limit `value`. Values for its letters may be `given`. */
export function approaches(f, approach, value, given) {
  const isReal = (letters) =>
    !Object.keys(letters).length || !gapsOf(double, f, value, approach, letters).next().done;
  const samples = given ?? letterSamples(approach.x, [f, approach.point], isReal);
  const forms = [f, treeOf(written.mul(signPart(f), written.call('exp', logarithmOfSize(f))))];
  const bearsOut = (letters) =>
    [double, arithmeticOf('hp64')].some((ar) =>
      forms.some((form) => closesIn(gapsOf(ar, form, value, approach, letters))),
    );
  return samples.length > 0 && samples.every(bearsOut);
}
