// Limits of functions with a part that swings for ever, as sin x and (−1)ⁿ do at ∞.
import { rangeThrough } from '../../lists.js';
import { single } from '../asymptotics/expansions.js';
import { blowsUp, expansionOf, knownGrowth, tendencyOf, vanishes } from '../asymptotics/index.js';
import {
  MINUS_ONE,
  TRIGONOMETRIC,
  ZERO,
  boundsOf,
  cos,
  distinct,
  factorsOf,
  has,
  isCall,
  isInfinite,
  isPower,
  isZero,
  mul,
  neg,
  partsOf,
  pow,
  rewrite,
  same,
  signOf,
  somePart,
  substitute,
  symbol,
  valueAt,
} from '../core/index.js';
import { written } from '../notation.js';
import { linearIn } from '../polynomials/index.js';
import { simplify } from '../simplify/index.js';
import { precededBy, step } from '../steps.js';
import { formOf } from './forms.js';
import { continued, lim, settled, tendsTo } from './writing.js';

const SWING = 1e-6;

const isAlternation = (e, x) => isPower(e) && has(e.args[1], x) && signOf(e.args[0]) === -1;
/** Whether f has values only at whole x. */
export const isSequence = (f, x) =>
  somePart(f, (e) => isAlternation(e, x) || (isCall(e, 'factorial') && has(e, x)));

export const wavesOf = (f, at) =>
  partsOf(f, (e) => isAlternation(e, at.x) || (isCall(e, ...TRIGONOMETRIC) && blowsUp(e.args[0], at)));

/** f as `[the factors that have no limit, the others]`, with (−2)ⁿ parted into (−1)ⁿ and 2ⁿ. */
function splitSwinging(f, at) {
  const factors = factorsOf(f).flatMap((e) =>
    isAlternation(e, at.x) ? [MINUS_ONE, neg(e.args[0])].map((base) => pow(base, e.args[1])) : e,
  );
  return [false, true].map((settles) =>
    mul(...factors.filter((e) => Boolean(tendencyOf(e, at)) === settles)),
  );
}

/** A bounded factor times one that vanishes, or a factor clear of 0 times one that blows up. */
export function squeeze(f, at) {
  const [bounded, rest] = splitSwinging(f, at);
  const asWave = rewrite(
    bounded,
    (e) => isAlternation(e, at.x) && same(e.args[0], MINUS_ONE) && cos(e.args[1]),
  );
  const most = Math.ceil(Math.max(...boundsOf(asWave).map(Math.abs)));
  if (!has(bounded, at.x) || !Number.isSafeInteger(most)) return null;
  const value = vanishes(rest, at) ? ZERO : blowsUp(f, at) && tendencyOf(f, at);
  const earlier = value && (formOf(rest, at) ? at.solve(rest, at)?.steps : []);
  if (!earlier) return null;
  const bound = isZero(value) ? [written.relation(written.call('abs', bounded), '\\le', most)] : [];
  const shown = { parts: { bounded, rest }, work: [...bound, tendsTo(rest, tendencyOf(rest, at))] };
  return precededBy(earlier, settled(isZero(value) ? 'squeeze' : 'clear-of-zero', f, at, value, shown));
}

/** Waves that an identity removes, as in sin²x + cos²x. */
export const withoutWaves = (f, at) =>
  wavesOf(f, at).length > 1 && !tendencyOf(f, at) && continued('rewrite-first', f, at, simplify(f));

/** The least and greatest of many values of `e`, over several orders of magnitude or at whole numbers. */
function spreadOf(e, { x, point, direction }, isWhole) {
  const values = rangeThrough(1, 200)
    .map((k) => (isWhole ? k : 1.07 ** k))
    .map((t) => valueAt(e, { [x.name]: isInfinite(point) ? direction * t : valueAt(point) + direction / t }))
    .filter(Number.isFinite);
  return [Math.min(...values), Math.max(...values)];
}

/** The part of f that swings and decides its behaviour, with the scale by which it is multiplied. */
function swingOf(f, waves, at, isWhole) {
  if (!waves.every((wave) => isCall(wave))) return expansionOf(f, at);
  const letters = waves.map((_, index) => symbol(`_${index}`));
  const masked = waves.reduce((e, wave, index) => substitute(e, wave, letters[index]), f);
  const isPeriodic = distinct(waves.map(({ args }) => args[0])).length === 1 && !has(masked, at.x);
  // Nothing damps the poles of a tangent, which a real variable passes again and again.
  const hasPoles =
    !isWhole && waves.length === 1 && !isCall(waves[0], 'sin', 'cos') && linearIn(masked, letters[0]);
  return isPeriodic || hasPoles ? single(isPeriodic ? f : waves[0]) : expansionOf(f, at);
}

/** No limit, because the leading term keeps swinging. `at.isWhole` keeps x to whole numbers. */
export function oscillation(f, at) {
  const waves = wavesOf(f, at);
  // sin πn swings for real n, but whoever writes n may mean the sequence, which does not.
  const isWhole = at.isWhole || at.x.name === 'n' || isSequence(f, at.x);
  const { terms, error } = waves.length ? swingOf(f, waves, at, isWhole) : {};
  if (!terms?.length || !has(terms[0].c, at.x)) return null;
  const [{ c, scale }] = terms;

  // At whole numbers only a steadily turning angle is sure to keep swinging.
  if (isWhole && wavesOf(c, at).some(({ args }) => !linearIn(args[0], at.x))) return null;
  const [low, high] = spreadOf(c, at, isWhole);
  const returnsToZero =
    !error && terms.length === 1 && !isWhole && isZero(rewrite(c, (e) => same(e, waves[0]) && ZERO));
  const growth = knownGrowth(scale);
  const swings = growth === 1 ? (low < -SWING && high > SWING) || returnsToZero : growth === 0;
  if (!swings || !(high - low > SWING * (1 + Math.abs(high)))) return null;
  return { value: null, steps: [step('limits.oscillation', null, lim(f, at), { wave: waves[0] })] };
}
