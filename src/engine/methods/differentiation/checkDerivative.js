import { convert, finerThan } from '../../arithmetic/index.js';
import { morePrecision } from '../../run/outcomes.js';
import { noiseOf } from '../../run/roundingNoise.js';
import { computeExactDerivative } from './exactDerivative.js';
import { quotientOf } from './quotient.js';

const HARMLESS_ULPS = 1e4;

/** Gives the larger `height` in the quotient, and how much `noise` rounding can have put into the quotient. */
function roundingIn(problem, offsets, slope, ar) {
  const { f, x0, h } = problem;
  const { heights, quotient } = quotientOf(problem, offsets, ar);
  const height = ar.max(ar.abs(heights[0]), ar.abs(heights[1]));
  const foreseen = noiseOf(ar.div(ar.add(height, ar.abs(ar.mul(x0, slope))), h), ar, 1);
  // What cancels inside f shows only with more digits.
  const fine = finerThan(ar);
  const again = quotientOf(
    { f: f.over(fine), x0: convert(x0, ar, fine), h: convert(h, ar, fine) },
    offsets,
    fine,
  );
  const seen = ar.abs(ar.sub(quotient, convert(again.quotient, fine, ar)));
  return { height, noise: ar.mul(ar.two, ar.gt(seen, foreseen) ? seen : foreseen) };
}

function roundingTakesOver(problem, offsets, { exact, error }, { digits }, ar) {
  if (ar.isZero(error)) return false;
  const { height, noise } = roundingIn(problem, offsets, exact, ar);
  const scale = ar.isZero(exact) ? height : ar.abs(exact);
  const visible = ar.max(ar.mul(scale, ar.from(`1e-${digits}`)), noiseOf(scale, ar, HARMLESS_ULPS));
  return ar.gt(noise, visible) && ar.le(error, noise);
}

export function* checkDerivative(problem, offsets, { result, precision }, { ar, warn, finer }) {
  yield;
  const fine = finer();
  const truth = yield* computeExactDerivative(fine);
  if (truth === null) {
    warn({ key: 'differentiation.noDerivative', values: { x: problem.x0 } });
    return { check: [{ key: 'differentiation.check.none', isDoubt: true }] };
  }
  const exact = convert(truth, fine.ar, ar);
  const error = convert(fine.ar.abs(fine.ar.sub(convert(result.value, ar, fine.ar), truth)), fine.ar, ar);
  const isRounding = roundingTakesOver(problem, offsets, { exact, error }, precision, ar);
  if (isRounding)
    warn({ key: 'differentiation.tinyStep', values: { h: problem.h }, offer: morePrecision(ar) });
  const isDoubt = isRounding || (!ar.isZero(exact) && ar.gt(ar.mul(error, ar.from(4)), ar.abs(exact)));
  return {
    check: [{ key: 'differentiation.check.exact', values: { x: problem.x0, exact, error }, isDoubt }],
    finalError: error,
  };
}
