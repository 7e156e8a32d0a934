import { knownPart } from '../../run/digits.js';
import { noiseOf, zeroIfNoise } from '../../run/roundingNoise.js';
import { roughly } from '../../run/shownNumber.js';
import { poleWithin } from './integrand.js';
import { refinedIntegral } from './refinedIntegral.js';

const FEWEST_SPLITS = 80;
const SUBINTERVALS_A_SPLIT = 20;
const UNSEEN_DIGITS = 6;
const NOISE_ULPS = 64;

function onlyASum(warning, warn) {
  warn(warning);
  return { check: [{ key: 'integration.check.none', isDoubt: true }], facts: { isOnlyASum: true } };
}

function findingsOf(estimate, { value, errorEstimate, l1Norm }, ar) {
  const refined = zeroIfNoise(value, l1Norm, ar, NOISE_ULPS);
  const gap = ar.abs(ar.sub(estimate, refined));
  const isSharp = ar.lt(ar.mul(errorEstimate, ar.from(4)), gap);
  const error = isSharp ? gap : ar.add(gap, errorEstimate);
  const check = [
    {
      key: isSharp ? 'integration.check.refined' : 'integration.check.bounded',
      values: { refined: knownPart(refined, errorEstimate, ar) },
      numerals: { error: roughly(error, ar) },
    },
  ];
  if (ar.gt(ar.mul(error, ar.from(4)), l1Norm)) check.push({ key: 'integration.check.large', isDoubt: true });
  return { check, error };
}

export function* checkIntegral(problem, { result, precision, finalError }, { ar, warn }) {
  const pole = yield* poleWithin(problem, ar);
  if (pole !== null) return onlyASum({ key: 'integration.poleBetween', values: { x: pole } }, warn);

  const unseenShare = ar.from(`1e-${precision.digits + UNSEEN_DIGITS}`);
  const hasConverged = ({ value, errorEstimate, l1Norm }) =>
    ar.le(
      ar.mul(errorEstimate, ar.from(1000)),
      ar.min(ar.abs(ar.sub(result.value, value)), ar.mul(l1Norm, ar.from('1e-5'))),
    ) || ar.le(errorEstimate, ar.max(ar.mul(l1Norm, unseenShare), noiseOf(l1Norm, ar, NOISE_ULPS)));
  const maxBisections = Math.max(FEWEST_SPLITS, (problem.n ?? 0) / SUBINTERVALS_A_SPLIT);
  const refined = yield* refinedIntegral(problem, ar, { hasConverged, maxBisections });
  if (refined.undefinedX !== undefined)
    return onlyASum({ key: 'integration.gapBetween', values: { x: refined.undefinedX } }, warn);
  const { check, error } = findingsOf(result.value, refined, ar);
  return { check, finalError: finalError ?? error };
}
