import {
  INF,
  MINUS_INF,
  ONE,
  ZERO,
  asPower,
  factorsOf,
  has,
  neg,
  same,
  signOf,
  substitute,
  withinEffort,
} from '../core/index.js';
import { written } from '../notation.js';
import { firstResult } from '../results.js';
import { precededBy, step } from '../steps.js';
import {
  alternatingTest,
  applyRatioOrRootTest,
  comparisonTest,
  integralTest,
  pSeries,
  termTest,
} from './convergence.js';
import { addedUp, binomialTheorem, fewTerms } from './finiteRules.js';
import { constantTerm, geometric, sumPolynomial } from './formulaRules.js';
import { fractionByFraction, harmonicFractions } from './fractionRules.js';
import { knownSeries, loweredFactorials } from './knownRules.js';
import { addedTogether, inPairs, linearity, rationalInPairs } from './linearity.js';
import { telescoping, weightedGeometric } from './telescopingRules.js';
import { isEndless, sigma, withPlainSigns } from './terms.js';

const RULE_EFFORT = 2_500_000;

const FINITE_RULES = [
  fewTerms,
  constantTerm,
  sumPolynomial,
  geometric,
  weightedGeometric,
  telescoping,
  binomialTheorem,
  linearity,
  addedUp,
];
const CLOSED_FORMS = [
  constantTerm,
  geometric,
  termTest,
  weightedGeometric,
  telescoping,
  knownSeries,
  loweredFactorials,
  fractionByFraction,
  harmonicFractions,
  linearity,
  rationalInPairs,
];
const TESTS = [pSeries, applyRatioOrRootTest, alternatingTest, comparisonTest, integralTest, inPairs];

const limited = (rules) => rules.map((rule) => (f, over) => withinEffort(RULE_EFFORT, () => rule(f, over)));

function solve(f, over) {
  if (over.path.includes(f.key)) return null;
  return firstResult(limited(isEndless(over) ? CLOSED_FORMS : FINITE_RULES), f, {
    ...over,
    path: [...over.path, f.key],
  });
}

const testConvergence = (f, over) => firstResult(limited(TESTS), f, { ...over, solve: testConvergence });

/** Even a divergent series has the sum 0 where its letters make a factor vanish. */
const unlessZero = (f, n) =>
  factorsOf(f)
    .map((e) => asPower(e)[0])
    .filter((e) => !has(e, n) && !signOf(e))
    .map((e) => written.relation(e, '\\ne', ZERO));

/** `[term, bounds]` of sums that start at a number: one from −∞ is read backwards, and cut in two if it has no end. */
export function forwardParts(f, over) {
  const { n, from, to } = over;
  if (!same(from, MINUS_INF)) return [[f, over]];
  const backwards = [substitute(f, n, neg(n)), { n, from: isEndless(over) ? ONE : neg(to), to: INF }];
  return isEndless(over) ? [backwards, [f, { n, from: ZERO, to }]] : [backwards];
}

function fromMinusInfinity(f, over) {
  const halves = forwardParts(f, over);
  const turned = step('sums.reverse', sigma(f, over), written.sum(...halves.map((half) => sigma(...half))), {
    n: over.n,
  });
  const answers = halves.map((half) => sumOf(...half));
  const divergent = answers.find((answer) => answer?.converges === false);
  if (divergent || answers.length === 1) return precededBy([turned], divergent ?? answers[0]);
  return answers.every((answer) => answer?.value)
    ? precededBy([turned], { ...addedTogether(f, answers, over), halves: answers })
    : null;
}

/** The sum of f over `{ n, from, to }`, as an answer of the kind that terms.js describes, or null. */
export function sumOf(f, bounds) {
  if (same(bounds.from, MINUS_INF)) return fromMinusInfinity(f, bounds);
  const over = { ...bounds, solve, path: [] };
  const g = withPlainSigns(f, over.n);
  const answer = solve(g, over) ?? (isEndless(over) ? testConvergence(g, over) : null);
  if (answer?.converges === false) answer.conditions = unlessZero(g, over.n);
  return precededBy(same(f, g) ? [] : [step('sums.plain-signs', f, g, { n: over.n })], answer);
}
