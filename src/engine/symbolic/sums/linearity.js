import { vanishes } from '../asymptotics/index.js';
import {
  ZERO,
  add,
  div,
  inTermOrder,
  isCall,
  isInteger,
  mul,
  multiplyOut,
  substitute,
  termsOf,
} from '../core/index.js';
import { wavesOf } from '../limits/waveRules.js';
import { written } from '../notation.js';
import { linearIn } from '../polynomials/index.js';
import { toExponentials } from '../simplify/index.js';
import { precededBy, step } from '../steps.js';
import { alongIndex, isRationalFunction, sigma, summed, withPlainSigns } from './terms.js';

export const MOST_PIECES = 12;

/** The sum of f from the answers for its parts. */
export function addedTogether(f, answers, over) {
  const [values, tails] = ['value', 'tail'].map((key) => answers.map((answer) => answer[key]));
  const total = summed('add-up', f, over, add(...values), {
    forms: [written.sum(...values)],
    conditions: answers.flatMap(({ conditions = [] }) => conditions),
    tail: tails.every(Boolean) && add(...tails),
  });
  return precededBy(
    answers.flatMap(({ steps }) => steps),
    total,
  );
}

/** The sum of f from those of `pieces` that add up to it. */
export function sumOfPieces(name, f, pieces, over) {
  if (pieces.length < 2 || pieces.length > MOST_PIECES) return null;
  const answers = pieces.map((piece) => over.solve(piece, over));
  if (!answers.every((answer) => answer?.value)) return null;
  const split = step(
    `sums.${name}`,
    sigma(f, over),
    written.sum(...pieces.map((piece) => sigma(piece, over))),
  );
  return precededBy([split], addedTogether(f, answers, over));
}

export const linearity = (f, over) =>
  sumOfPieces('linearity', f, inTermOrder(termsOf(multiplyOut(toExponentials(f)))), over);

/** Terms whose signs repeat, taken two at a time so that fewer signs are left. */
export function inPairs(f, over) {
  const { n, from } = over;
  const at = alongIndex(n);
  if (!isInteger(from) || !wavesOf(f, at).length || !vanishes(f, at)) return null;
  const pair = [0, 1].map((k) => withPlainSigns(substitute(f, n, add(mul(2, n), from, k)), n));
  const [g, paired] = [add(...pair), { ...over, from: ZERO }];
  if (wavesOf(g, at).some((wave) => isCall(wave) || !linearIn(wave.args[1], n))) return null;
  return precededBy(
    [step('sums.in-pairs', sigma(f, over), sigma(written.sum(...pair), paired))],
    over.solve(g, paired),
  );
}

/** Pairs lead to a closed form only when the term is a rational function apart from its sign. */
export const rationalInPairs = (f, over) =>
  isRationalFunction(div(f, mul(...wavesOf(f, alongIndex(over.n))))) && inPairs(f, over);
