import { converged, diverged, failed, morePrecision, outOfIterations } from '../../run/outcomes.js';
import { zeroIfNoise } from '../../run/roundingNoise.js';
import { warnIfTooFine } from '../../run/stopTest.js';
import { crossingIn } from './crossing.js';
import { isComplex, showsRootWithin, siteOf } from './rootSite.js';
import { distancesAt } from './stallGuard.js';

const NOISE_ULPS = 100;

// A real root that was reached through complex estimates keeps a speck of an imaginary part.
function resultOf(x, { problem, ar, size }) {
  if (!isComplex(x)) return { root: x };
  const realSite = siteOf(problem.f, x.re, ar);
  const { tolerance } = distancesAt(realSite, problem);
  const isSpeck = ar.lt(ar.abs(x.im), tolerance) && showsRootWithin(realSite, tolerance, tolerance);
  if (ar.isZero(x.im) || isSpeck) return { root: x.re };
  return { root: zeroIfNoise(x.re, size(x), ar, NOISE_ULPS), rootIm: x.im };
}

function undefinedAt(x, name, { problem, ar }) {
  const isOffTheLine = isComplex(x) && !ar.isZero(x.im);
  const hint = isOffTheLine ? undefined : problem.f.whyUndefined(x.re ?? x);
  return { key: 'roots.undefinedAt', values: { x }, facts: { name }, hint };
}

/** The verdicts that end a run, and how. */
export const ENDINGS = {
  below: ({ x, error }, search) => converged(resultOf(x, search), { finalError: error }),
  zero: ({ x }, search) => converged(resultOf(x, search), { finalError: search.ar.zero }),
  runaway: () => diverged({ key: 'run.runaway', hint: { key: 'roots.startCloser' } }),
  undefined: ({ x }, search) => diverged(undefinedAt(x, search.finder.typed.key, search)),
  vanished: ({ x }, { ar }) => failed({ key: 'roots.vanished', values: { x }, offer: morePrecision(ar) }),
  falseCrossing,
  stuck: ({ x }) => failed({ key: 'roots.stuck', values: { x }, hint: { key: 'roots.startCloser' } }),
};

const atLimit = ({ x, error }, search) => outOfIterations(resultOf(x, search), { finalError: error });

/** The failure of a bracket that closes on a pole or a jump; null for any other. */
function falseCrossing(bracket, { problem, ar }) {
  const { kind, x } = crossingIn(problem.f, bracket, ar);
  if (kind !== 'pole' && kind !== 'jump') return null;
  const isAtZero = ar.lt(ar.abs(x), ar.mul(ar.sub(bracket.b, bracket.a), ar.from('1e-15')));
  return failed({
    key: `roots.${kind}`,
    values: { x: isAtZero ? ar.zero : x },
    hint: { key: 'roots.avoidBreak' },
  });
}

export function endOf(verdict, values, iterations, search, work) {
  const outcome = (ENDINGS[verdict] ?? atLimit)(values, search);
  if (outcome.result) warnIfTooFine(search.problem, search.size(values.x), work);
  return { ...outcome, iterations };
}

export function endAtStart(x, index, { ar, record }) {
  record('start', { x }, { index });
  return converged({ root: x }, { iterations: 0, finalError: ar.zero });
}

export function endAtObstacle({ obstacle, values }, iterations, { problem, size }, work) {
  const { from } = values;
  work.record('obstacle', values, { obstacle });
  warnIfTooFine(problem, size(from), work);
  const reason = {
    key: `roots.obstacle.${obstacle}.title`,
    hint: { key: `roots.obstacle.${obstacle}.why`, values: { from } },
  };
  return (obstacle === 'noDerivative' ? diverged : failed)(reason, { iterations });
}
