// Values for the parameters of a problem, with which its answer is checked.
import { rangeThrough } from '../../lists.js';
import { has, lettersOf } from './expr.js';

const SIZES = [1.3, 0.4, -0.6, 2.1, 0.7, -1.7, 0.11, 3.2, -2.9, 4.9, 0.013, -4.2, 7.3, 10.6, 150];
const MOST_SAMPLES = 3;

/**
 * A few sets of values that pass `fits`, for the letters of `exprs` other than x. The letters of `wholes` take whole
 * values; the others are spread around `originOf(letter)`.
 */
export function letterSamples(x, exprs, fits, { wholes = [], originOf = () => 0 } = {}) {
  const letters = lettersOf(x, ...exprs);
  const valueOf = (letter, round, place) =>
    wholes.some((e) => has(e, letter))
      ? 2 + (((round + 3) * (place + 1)) % 11) + Math.floor(3 ** (round - 6))
      : originOf(letter) + SIZES[(round + 4 * place) % SIZES.length];
  return rangeThrough(0, letters.length ? SIZES.length - 1 : 0)
    .map((round) =>
      Object.fromEntries(letters.map((letter, place) => [letter.name, valueOf(letter, round, place)])),
    )
    .filter(fits)
    .slice(0, MOST_SAMPLES);
}

export const sampleIn = (ar, letters) =>
  Object.fromEntries(Object.entries(letters).map(([name, size]) => [name, ar.from(size)]));
