import { zeroIfNoise } from '../../run/roundingNoise.js';
import { limitAt } from '../limitAt.js';
import { singularPoints } from './singularPoints.js';

// Rounding can leave a node this near, in parts of the interval's ends, to the singular point that it means.
const SAME_PLACE = 1e-14;
const SUSPICIOUSLY_SMALL = '1e-12';

const nearness = ({ a, b }, ar) => SAME_PLACE * ar.toNumber(ar.max(ar.abs(a), ar.abs(b)));

function limitWithin(problem, x, ar) {
  const { f, a, b } = problem;
  const hasRoomUpTo = (end) => Math.abs(ar.toNumber(ar.sub(end, x))) > nearness(problem, ar);
  const sides = [hasRoomUpTo(ar.min(a, b)) && -1, hasRoomUpTo(ar.max(a, b)) && 1].filter(Boolean);
  return limitAt(f, x, ar, sides.length ? { sides, scale: ar.min(ar.abs(ar.sub(b, a)), ar.one) } : {});
}

export const unboundedAt = (x) => ({
  key: 'integration.infiniteAt',
  values: { x },
  hint: { key: 'integration.improper' },
});

/** The first place in the interval where f is unbounded, or null. */
export function* poleWithin(problem, ar) {
  for (const place of singularPoints(problem, ar)) {
    const x = ar.from(Math.abs(place) < nearness(problem, ar) ? 0 : place);
    if (limitWithin(problem, x, ar).isUnbounded) return x;
    yield;
  }
  return null;
}

/**
 * Gives `sample(x)` for a rule's nodes. A sample is `{ x, fx }`; or `{ x, fx, limit }` where f has a hole
 * that its limit fills; or `{ reason }` where it has no usable value.
 */
export function samplerOf(problem, ar) {
  const { f } = problem;
  const { isFinite, abs, gt } = ar;
  const [places, near, small] = [
    singularPoints(problem, ar),
    nearness(problem, ar),
    ar.from(SUSPICIOUSLY_SMALL),
  ];
  const isSingular = (x) => places.some((place) => Math.abs(place - x) <= near);

  function sampleWithCare(x, fx) {
    const { value, isUnbounded } = limitWithin(problem, x, ar);
    if (value === undefined && isFinite(fx) && !isUnbounded) return { x, fx };
    if (value !== undefined)
      return ar.isZero(zeroIfNoise(ar.sub(value, fx), fx, ar)) ? { x, fx } : { x, fx: value, limit: value };
    return {
      reason: isUnbounded
        ? unboundedAt(x)
        : { key: 'integration.undefinedAt', values: { x }, hint: f.whyUndefined(x) },
    };
  }

  return (x) => {
    const fx = f.at(x);
    if (!isFinite(fx) || (places.length > 0 && isSingular(ar.toNumber(x)))) return sampleWithCare(x, fx);
    // The rounding of π alone makes sin π about 10⁻¹⁶.
    if (gt(abs(fx), small)) return { x, fx };
    return { x, fx: zeroIfNoise(fx, ar.mul(x, f.derivative().at(x)), ar) };
  };
}
