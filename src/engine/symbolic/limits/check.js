// The numerical check of a limit: values taken ever nearer to the point must close in on it.
import { arithmeticOf } from '../../arithmetic/index.js';
import { distinct, isInfinite, same, symbolsOf, valueAt, valueIn } from '../core/index.js';

const DISTANCES = [3, 7, 20, 50, 140, 601, 1e4, 1e5, 1e6, 1e8, 1e11, 1e15, 1e30, 1e100, 1e300];
const LETTER_VALUES = [
  [1.3, 0.7, 2.1],
  [0.4, 1.9, 0.8],
  [-0.6, -1.7, 0.3],
];
const CLOSE = 1e-5;
const SHRINKING = 0.95;

/** Sets of values for the letters of `exprs` other than x. */
export function letterSamples(x, ...exprs) {
  const letters = distinct(exprs.flatMap(symbolsOf)).filter((letter) => !same(letter, x));
  const samples = LETTER_VALUES.map((values) =>
    Object.fromEntries(letters.map(({ name }, place) => [name, values[place % 3] + Math.floor(place / 3)])),
  );
  return letters.length ? samples : [{}];
}

function* gapsOf(ar, f, { x, point, direction }, value, letters) {
  const at = Object.fromEntries(Object.entries(letters).map(([name, size]) => [name, ar.from(size)]));
  const target = valueAt(value, letters);
  for (const distance of DISTANCES) {
    const t = ar.from(direction * distance);
    const near = isInfinite(point) ? t : ar.add(valueIn(ar, point, at), ar.div(ar.one, t));
    const found = ar.toNumber(valueIn(ar, f, { ...at, [x.name]: near }));
    if (isInfinite(value) && found)
      yield Math.sign(found) === Math.sign(target) ? 1 / Math.abs(found) : Infinity;
    else if (Number.isFinite(found)) yield Math.abs(found - target) / (Math.abs(target) || 1);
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

/** Whether the values of f along an approach bear out the limit `value`. */
export function approaches(f, approach, value) {
  const samples = letterSamples(approach.x, f, approach.point).filter(
    (letters) => !Number.isNaN(valueAt(value, letters)),
  );
  return samples
    .slice(0, 2)
    .some((letters) =>
      ['double', 'hp64'].some((name) => closesIn(gapsOf(arithmeticOf(name), f, approach, value, letters))),
    );
}
