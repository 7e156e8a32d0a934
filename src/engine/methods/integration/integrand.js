import { isNoise, zeroIfNoise } from '../../run/roundingNoise.js';
import { computeLimit } from '../computeLimit.js';
import { singularPoints, createSingularityTest } from './singularPoints.js';

// Rounding can leave a node this near, in parts of the interval's ends, to the singular point that it means.
const SAME_PLACE = 1e-14;
const SUSPICIOUSLY_SMALL = '1e-12';

const nearness = ({ a, b }, ar) => SAME_PLACE * ar.toNumber(ar.max(ar.abs(a), ar.abs(b)));

function limitWithin(problem, x, ar) {
  const { f, a, b } = problem;
  const hasRoomUpTo = (end) => ar.toNumber(ar.abs(ar.sub(end, x))) > nearness(problem, ar);
  const sides = [hasRoomUpTo(ar.min(a, b)) && -1, hasRoomUpTo(ar.max(a, b)) && 1].filter(Boolean);
  return computeLimit(
    f,
    x,
    ar,
    sides.length ? { sides, maxRadius: ar.min(ar.abs(ar.sub(b, a)), ar.one) } : {},
  );
}

export const unboundedAt = (x) => ({
  key: 'integration.infiniteAt',
  values: { x },
  hint: { key: 'integration.improper' },
});

/** The first place in the interval where f is unbounded, or null. */
export function* poleWithin(problem, ar) {
  const holdsZero = ar.sign(problem.a) * ar.sign(problem.b) <= 0;
  for (const place of yield* singularPoints(problem, ar)) {
    const x = ar.from(holdsZero && Math.abs(place) < nearness(problem, ar) ? 0 : place);
    if ((yield* limitWithin(problem, x, ar)).isUnbounded) return x;
  }
  return null;
}

/** `{ x, fx }`; or `{ x, fx, limit }` where f has a hole that its limit fills; or `{ reason }` where it has no value. */
export function* sampleWithCare(problem, x, ar) {
  const fx = problem.f.at(x);
  const { value, isUnbounded } = yield* limitWithin(problem, x, ar);
  if (isUnbounded) return { reason: unboundedAt(x) };
  if (value !== undefined && !isNoise(ar.sub(value, fx), fx, ar)) return { x, fx: value, limit: value };
  if (ar.isFinite(fx)) return { x, fx };
  return { reason: { key: 'integration.undefinedAt', values: { x }, hint: problem.f.whyUndefined(x) } };
}

/** Returns `sample(x)`, whose result is `{ x, fx }`, or null at a node that requires `sampleWithCare`. */
export function* createSampler(problem, ar) {
  const { f } = problem;
  const { isFinite, abs, gt } = ar;
  const noiseThreshold = ar.from(SUSPICIOUSLY_SMALL);
  const isSingular = yield* createSingularityTest(nearness(problem, ar), problem, ar);
  return (x) => {
    const fx = f.at(x);
    if (!isFinite(fx) || isSingular?.(x)) return null;
    if (gt(abs(fx), noiseThreshold)) return { x, fx };
    // The rounding error of x alone can make fx nonzero: sin π evaluates to about 10⁻¹⁶.
    return { x, fx: zeroIfNoise(fx, ar.mul(x, f.derivative().at(x)), ar) };
  };
}
