import { convert } from '../../arithmetic/index.js';
import { morePrecision } from '../../run/outcomes.js';
import { noiseOf, zeroIfNoise } from '../../run/roundingNoise.js';
import { limitAt } from '../limitAt.js';
import { quotientOf } from './quotient.js';

const HARMLESS_ULPS = 1e4;

// The limit of f′ from both sides, since its formula alone gives |x| the slope 0 at its corner.
function exactDerivative({ ar, problem: { f, x0 } }) {
  const [height, slope] = [f, f.derivative()].map((part) => limitAt(part, x0, ar).value);
  if (height === undefined || slope === undefined) return null;
  const direct = f.derivative().at(x0);
  const bend = f.derivative().derivative().at(x0);
  return ar.isFinite(direct)
    ? zeroIfNoise(direct, ar.isFinite(bend) ? ar.mul(bend, x0) : ar.zero, ar)
    : slope;
}

function roundingTakesOver(problem, offsets, { exact, error }, { digits }, ar) {
  const { heights } = quotientOf(problem, offsets, ar);
  const height = ar.max(ar.abs(heights[0]), ar.abs(heights[1]));
  const noise = noiseOf(ar.div(ar.add(height, ar.abs(ar.mul(problem.x0, exact))), problem.h), ar, 2);
  const scale = ar.isZero(exact) ? height : ar.abs(exact);
  const visible = ar.max(ar.mul(scale, ar.from(`1e-${digits}`)), noiseOf(scale, ar, HARMLESS_ULPS));
  return ar.gt(noise, visible) && ar.le(error, noise);
}

export function* checkDerivative(problem, offsets, { result, precision }, { ar, warn, finer }) {
  yield;
  const fine = finer();
  const truth = exactDerivative(fine);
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
