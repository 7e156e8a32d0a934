import { evaluateWithExtraPrecision } from '../../run/createFunction.js';
import { noiseOf } from '../../run/roundingNoise.js';

// Off the middle, so that a cut does not land on a pole at a round number.
const CUT = '0.4871';
const MOST_CUTS = 120;
const CUTS_COMPARED = 20;
const NARROWEST_START_ULPS = 1e8;

const riseOf = ({ fa, fb }, ar) => ar.abs(ar.sub(fb, fa));
const between = (from, to, share, ar) => ar.add(from, ar.mul(share, ar.sub(to, from)));

/** The bracket from `a` to `b`, or null unless f has opposite signs at those endpoints. */
function* createBracket(f, a, b, ar) {
  const fa = yield* f.evaluateAt(a);
  const fb = yield* f.evaluateAt(b);
  return ar.sign(fa) * ar.sign(fb) < 0 ? { a, b, fa, fb } : null;
}

const sizeOf = ({ a, b }, ar) => ar.max(ar.abs(a), ar.abs(b));

// A bracket as narrow as the arithmetic's resolution cannot be subdivided.
function* widenBracket(f, bracket, ar) {
  const margin = noiseOf(sizeOf(bracket, ar), ar, NARROWEST_START_ULPS);
  if (ar.gt(ar.sub(bracket.b, bracket.a), margin)) return bracket;
  return (yield* createBracket(f, ar.sub(bracket.a, margin), ar.add(bracket.b, margin), ar)) ?? bracket;
}

// Around a multiple root rounding makes f leap about, but with more digits those leaps are gone.
function isRoundingNoise(f, { a, fa, b, fb }, ar) {
  const isNoisy = (x, fx) =>
    ar.gt(ar.abs(ar.sub(evaluateWithExtraPrecision(f, x, ar), fx)), ar.div(ar.abs(fx), ar.from(1000)));
  return isNoisy(a, fa) && isNoisy(b, fb);
}

function judge(f, brackets, ar) {
  const last = brackets.at(-1);
  const earlier = brackets[Math.max(0, brackets.length - 1 - CUTS_COMPARED)];
  const growth = ar.toNumber(ar.div(riseOf(last, ar), riseOf(earlier, ar)));
  if (growth < 0.7 || isRoundingNoise(f, earlier, ar)) return 'root';
  return growth > 1.2 ? 'pole' : 'jump';
}

/**
 * Closes in on a sign change, to tell what makes it. Gives `{ kind, x }`, where the kind is "root", "pole",
 * "jump", or "gap" when f is undefined there.
 */
export function* crossingIn(f, start, ar) {
  const share = ar.from(CUT);
  const brackets = [yield* widenBracket(f, start, ar)];
  for (let straightCuts = 0; ;) {
    const bracket = brackets.at(-1);
    const { a, b, fa, fb } = bracket;
    const x = between(a, b, share, ar);
    const isResolved = ar.le(ar.sub(b, a), noiseOf(sizeOf(bracket, ar), ar));
    if (isResolved || brackets.length > MOST_CUTS) return { kind: judge(f, brackets, ar), x };
    yield;
    const fx = f.at(x);
    if (!ar.isFinite(fx))
      return { kind: brackets.length > CUTS_COMPARED ? judge(f, brackets, ar) : 'gap', x };
    const bulge = ar.abs(ar.sub(fx, between(fa, fb, share, ar)));
    straightCuts = ar.lt(ar.mul(bulge, ar.from(1000)), riseOf(bracket, ar)) ? straightCuts + 1 : 0;
    if (straightCuts === 2 || ar.isZero(fx)) return { kind: 'root', x };
    brackets.push(ar.sign(fx) === ar.sign(fa) ? { a: x, b, fa: fx, fb } : { a, b: x, fa, fb: fx });
  }
}

/** Whether f changes sign from a to b by passing through 0. */
export function* holdsRoot({ f, ar }, a, b) {
  const bracket = yield* createBracket(f, a, b, ar);
  return bracket !== null && (yield* crossingIn(f, bracket, ar)).kind === 'root';
}
