import { arithmeticOf } from '../../arithmetic/index.js';
import { refused, solved } from '../answers.js';
import {
  TooLarge,
  isConstant,
  isSum,
  letterSamples,
  sampleIn,
  sub,
  valueAt,
  valueIn,
  withinEffort,
} from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { realApproaches } from '../limits/index.js';
import { isSequence } from '../limits/waveRules.js';
import { factored, polynomialOf } from '../polynomials/index.js';
import { coefficientsFromExpansions } from '../series/fromExpansions.js';
import { taylorCoefficients } from '../series/powerSeries.js';
import { taylorSteps, writtenPolynomial } from '../series/taylorSteps.js';
import { shortest } from '../simplify/index.js';
import { remark } from '../steps.js';

const EFFORT = { coefficients: 4_000_000, tidying: 30_000 };
const MOST_FACTORED_TERMS = 5;
// Of the 96 digits of the check, these are trusted after the cancellation at a removable point.
const TRUSTED_DIGITS = 64;

const tidy = (c) =>
  isSum(c) && (!isConstant(c) || c.args.length <= MOST_FACTORED_TERMS)
    ? shortest(withinEffort(EFFORT.tidying, () => factored(c)) ?? c, c)
    : c;

function solve(problem) {
  const { f, typed, x, center, order } = problem;
  if (isSequence(f, x)) return refused(remark('limits.onlyWholeNumbers', { x }));
  const noSeries = refused(remark('limits.noSeries', { x, center }));
  const bounding = conditionsOf(typed).filter(({ sign }) => sign !== '\\ne');
  if (bounding.length && !realApproaches(f, x, center, 'both', bounding).length) return noSeries;
  const found = withinEffort(
    EFFORT.coefficients,
    () => taylorCoefficients(f, x, center, order) ?? coefficientsFromExpansions(f, x, center, order) ?? [],
  );
  if (!found) throw new TooLarge();
  if (!found.length) return noSeries;
  const coefficients = found.map(tidy);
  const shown = writtenPolynomial(coefficients, problem);
  const value = polynomialOf(coefficients, sub(x, center));
  return solved(value, taylorSteps(coefficients, shown, problem), { shown, coefficients });
}

/** Whether f − P shrinks faster than the last power does, on one side of the centre; null where f is not real. */
function remainderShrinks({ f, x, center, order }, { value, coefficients }, letters, direction) {
  const ar = arithmeticOf('hp96');
  const at = sampleIn(ar, letters);
  const steepness = Math.max(
    1,
    ...coefficients.slice(1).map((c, k) => Math.abs(valueAt(c, letters)) ** (1 / (k + 1))),
  );
  const gap = direction / steepness / 10 ** Math.min(4, TRUSTED_DIGITS / (order + 1));
  const [far, near] = [gap, gap / 4].map((h) => {
    const point = { ...at, [x.name]: ar.add(valueIn(ar, center, at), ar.from(h)) };
    return Math.abs(ar.toNumber(ar.sub(valueIn(ar, f, point), valueIn(ar, value, point))));
  });
  const noise = (1 + Math.abs(valueAt(coefficients[0], letters))) / 10 ** TRUSTED_DIGITS;
  return Number.isNaN(far + near) ? null : near <= noise + far / 4 ** (order + 0.5);
}

function verify(problem, answer) {
  const verdicts = letterSamples(problem.x, [problem.f, problem.center], (letters) =>
    answer.coefficients.every((c) => !Number.isNaN(valueAt(c, letters))),
  ).flatMap((letters) => [1, -1].map((direction) => remainderShrinks(problem, answer, letters, direction)));
  return verdicts.includes(true) && !verdicts.includes(false);
}

export const seriesOperation = { solve, verify };
