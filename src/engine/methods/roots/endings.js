import { isComplex } from '../../arithmetic/complex.js';
import { converged, diverged, failed, morePrecision, outOfIterations } from '../../run/outcomes.js';
import { zeroIfNoise } from '../../run/roundingNoise.js';
import { warnIfTooFine } from '../../run/stopTest.js';
import { crossingIn } from './crossing.js';
import { finerSite, showsRootFinely, siteOf, estimateRootDistance } from './rootSite.js';
import { distancesAt } from './stallGuard.js';

const NOISE_ULPS = 100;
const HIGHEST_MULTIPLICITY = 10;

// A real root that was reached through complex estimates retains a negligible imaginary part.
function* dropNegligibleImaginary(x, { problem, ar }) {
  if (!isComplex(x) || ar.isZero(x.im)) return x;
  const realSite = siteOf(problem.f, x.re, ar);
  const fineSite = finerSite(siteOf(problem.f, x, ar));
  const errorBound = ar.mul(yield* estimateRootDistance(fineSite, ar), ar.from(HIGHEST_MULTIPLICITY));
  const uncertainty = ar.max(distancesAt(realSite, problem).tolerance, errorBound);
  const isNegligible =
    ar.lt(ar.abs(x.im), uncertainty) && (yield* showsRootFinely(realSite, uncertainty, uncertainty));
  return isNegligible ? x.re : x;
}

function resultOf(x, { ar, size }) {
  if (!isComplex(x) || ar.isZero(x.im)) return { root: x.re ?? x };
  return { root: zeroIfNoise(x.re, size(x), ar, NOISE_ULPS), rootIm: x.im };
}

function undefinedAt(x, name, { problem, ar }) {
  const isOffTheLine = isComplex(x) && !ar.isZero(x.im);
  const hint = isOffTheLine ? undefined : problem.f.whyUndefined(x.re ?? x);
  return { key: 'roots.undefinedAt', values: { x }, facts: { name }, hint };
}

const SUCCESSES = ['below', 'zero', 'resolved'];
const FAILURES = {
  runaway: (_, { finder }) =>
    diverged({ key: 'run.runaway', hint: { key: finder.runawayHint ?? 'roots.startCloser' } }),
  undefined: ({ x }, search) => diverged(undefinedAt(x, search.finder.typed.key, search)),
  vanished: ({ x }, { ar }) => failed({ key: 'roots.vanished', values: { x }, offer: morePrecision(ar) }),
  stuck: ({ x }) => failed({ key: 'roots.stuck', values: { x }, hint: { key: 'roots.startCloser' } }),
};

export const endsRun = (verdict) =>
  SUCCESSES.includes(verdict) || verdict in FAILURES || verdict === 'falseCrossing';

/** The failure of a bracket that closes on a pole or a jump; null for any other. */
export function* falseCrossing(bracket, { problem, ar }) {
  const { kind, x } = yield* crossingIn(problem.f, bracket, ar);
  if (kind !== 'pole' && kind !== 'jump') return null;
  const isAtZero = ar.lt(ar.abs(x), ar.mul(ar.sub(bracket.b, bracket.a), ar.from('1e-15')));
  return failed({
    key: `roots.${kind}`,
    values: { x: isAtZero ? ar.zero : x },
    hint: { key: 'roots.avoidBreak' },
  });
}

// A residual is only as fine as the change in f over the last digit of x.
function warnIfUnresolved(place, { problem, ar }, work) {
  const { f, x, size } = siteOf(problem.f, place, ar);
  const slope = problem.stop === 'residual' ? size(f.derivative().at(x)) : ar.one;
  if (ar.isFinite(slope)) warnIfTooFine(problem, ar.mul(size(x), slope), work);
}

export function* endOf(verdict, values, iterations, search, work) {
  if (verdict in FAILURES) return { ...FAILURES[verdict](values, search), iterations };
  if (verdict === 'falseCrossing') return { ...(yield* falseCrossing(values, search)), iterations };
  warnIfUnresolved(values.x, search, work);
  const finalError = verdict === 'zero' ? search.ar.zero : values.error;
  if (!SUCCESSES.includes(verdict))
    return outOfIterations(resultOf(values.x, search), { iterations, finalError });
  return converged(resultOf(yield* dropNegligibleImaginary(values.x, search), search), {
    iterations,
    finalError,
  });
}

export function endAtStart(x, index, { ar, record }) {
  record('start', { x }, { index });
  return converged({ root: x }, { iterations: 0, finalError: ar.zero });
}

export function endAtObstacle({ obstacle, values }, iterations, search, work) {
  const { from } = values;
  work.record('obstacle', values, { obstacle });
  warnIfUnresolved(from, search, work);
  const reason = {
    key: `roots.obstacle.${obstacle}.title`,
    hint: { key: `roots.obstacle.${obstacle}.why`, values: { from } },
  };
  return (obstacle === 'noDerivative' ? diverged : failed)(reason, { iterations });
}
