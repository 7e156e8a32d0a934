import { finelyAt } from '../../run/createFunction.js';
import { changeOfInterval, gaussPoints } from './gaussRules.js';
import { createSingularityTest } from './singularPoints.js';

// Uneven, so that no period of f can line up with the panels.
const FIRST_CUTS = [0, 0.113, 0.241, 0.359, 0.487, 0.619, 0.743, 0.877, 1];
const CANCELLING_SHARE = 0.05;

// Near a removable singularity, as in (1 − cos x)/x², cancellation makes f noisy, and subdivision would not converge.
function* createAccurateIntegrand(problem, ar) {
  const { f, a, b } = problem;
  const radius = CANCELLING_SHARE * ar.toNumber(ar.abs(ar.sub(b, a)));
  const isNearSingularity = yield* createSingularityTest(radius, problem, ar);
  return (x) => (isNearSingularity?.(x) ? finelyAt(f, x, ar) : f.at(x));
}

/**
 * The integral by adaptive 5-point Gauss, whose nodes lie off every rule's grid. It splits its worst panel until
 * `isEnough({ value, doubt, bulk })`, where bulk is about ∫|f|, or `mostSplits` times. Gives those three, or
 * `{ gapAt }` on meeting a place where f has no value.
 */
export function* adaptiveGauss(heightAt, { a, b }, ar, { isEnough, mostSplits }) {
  const { add, sub, mul, abs } = ar;
  const points = gaussPoints(5, ar);
  let gapAt;

  function* gauss(from, to) {
    const { middle, half } = changeOfInterval(from, to, ar);
    let sum = ar.zero;
    for (const { t, weight } of points) {
      const x = add(middle, mul(half, t));
      sum = add(sum, mul(weight, heightAt(x)));
      if (!ar.isFinite(sum)) gapAt ??= x;
    }
    yield;
    return { from, middle, to, value: mul(half, sum) };
  }

  function* halved({ from, middle, to, value: whole }) {
    const halves = [yield* gauss(from, middle), yield* gauss(middle, to)];
    const value = add(halves[0].value, halves[1].value);
    return { halves, value, doubt: abs(sub(value, whole)), bulk: abs(value) };
  }

  const panels = [];
  const totals = { value: ar.zero, doubt: ar.zero, bulk: ar.zero };
  function* take(piece) {
    const panel = yield* halved(piece);
    const worse = panels.findIndex(({ doubt }) => ar.gt(doubt, panel.doubt));
    panels.splice(worse < 0 ? panels.length : worse, 0, panel);
    for (const key in totals) totals[key] = add(totals[key], panel[key]);
  }

  const cuts = FIRST_CUTS.map((share) => add(a, mul(sub(b, a), ar.from(share))));
  for (let index = 1; index < cuts.length; index++) yield* take(yield* gauss(cuts[index - 1], cuts[index]));
  for (let splits = 0; splits < mostSplits && gapAt === undefined && !isEnough(totals); splits++) {
    const worst = panels.pop();
    for (const key in totals) totals[key] = sub(totals[key], worst[key]);
    for (const half of worst.halves) yield* take(half);
  }
  return gapAt === undefined ? { ...totals, doubt: abs(totals.doubt) } : { gapAt };
}

/** The same for a problem's f, with more digits beside its holes. */
export function* refinedIntegral(problem, ar, limits) {
  return yield* adaptiveGauss(yield* createAccurateIntegrand(problem, ar), problem, ar, limits);
}
