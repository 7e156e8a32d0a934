// The numerical check of a limit: values taken ever nearer to the point must close in on it.
import { double } from '../../arithmetic/double.js';
import { arithmeticOf } from '../../arithmetic/index.js';
import { stirling } from '../asymptotics/expand.js';
import {
  INF,
  abs,
  add,
  isCall,
  isInfinite,
  isPower,
  isProduct,
  ln,
  mul,
  treeOf,
  valueAt,
  valueIn,
} from '../core/index.js';
import { written } from '../notation.js';
import { letterSamples, pointIn } from './samples.js';

const DISTANCES = [3, 7, 20, 50, 140, 601, 1e4, 1e5, 1e6, 1e8, 1e11, 1e15, 1e30, 1e100, 1e300];
const CLOSE = 1e-5;
const SHRINKING = 0.95;

function* gapsOf(ar, f, value, { x, point, direction }, letters) {
  const at = pointIn(ar, letters);
  const target = valueAt(value, letters);
  for (const distance of DISTANCES) {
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

/** Whether the values of f along an approach bear out the limit `value`. */
export function approaches(f, approach, value, fits = () => true) {
  const isReal = (letters) => fits(letters) && !gapsOf(double, f, value, approach, letters).next().done;
  const samples = letterSamples(
    approach.x,
    [f, approach.point],
    (letters) => isReal(letters) || !Object.keys(letters).length,
  );
  const bySize = () => [
    treeOf(written.call('exp', logarithmOfSize(f))),
    isInfinite(value) ? INF : abs(value),
  ];
  const bearsOut = (letters) =>
    ['double', 'hp64'].some((name) =>
      [() => [f, value], bySize].some((pair) =>
        closesIn(gapsOf(arithmeticOf(name), ...pair(), approach, letters)),
      ),
    );
  return samples.length > 0 && samples.every(bearsOut);
}
