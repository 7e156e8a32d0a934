// Simplifying is a short search: rules are tried in every order, and the path to the shortest form is the steps.
import {
  UNDEFINED,
  asPower,
  factorsOf,
  hasSquareRoot,
  isCall,
  isConstant,
  isInteger,
  isNumber,
  isReciprocal,
  isRoot,
  isSum,
  lengthOf,
  partsOf,
  somePart,
  splitCoefficient,
  withinEffort,
} from '../core/index.js';
import { fractionOf } from '../polynomials/index.js';
import { stepThrough } from '../steps.js';
import { FRACTION_RULES, hasCompoundDenominator } from './fractionRules.js';
import { LOGARITHM_RULES } from './logarithmRules.js';
import { POWER_RULES } from './powerRules.js';
import { TRIGONOMETRIC_RULES, isDoubledInverseAngle } from './trigonometricRules.js';

// A rule is `{ name, apply(e), needs(part), cost? }`. `apply` returns an Expr, `{ result, through, parts, work }`,
// or a falsy value if it has no result.
const ALGEBRAIC_IDENTITIES = [...POWER_RULES, ...LOGARITHM_RULES];
const ALL_IDENTITIES = [...ALGEBRAIC_IDENTITIES, ...TRIGONOMETRIC_RULES];
// Trigonometric identities seldom shorten a long expression, and are slow on one.
const MAX_TRIGONOMETRIC_SCORE = 70;

const USUAL_COST = 0.1;
// Of two paths to one form, the one through shorter forms is taken.
const DETOUR_COST = 0.001;
const PENALTY_COST = 10;
const MAX_SURD_EXPONENT = 6n;
const FORMS_KEPT = 4;
const ROUNDS_WITHOUT_GAIN = 4;
const EFFORT = { rule: 60_000, search: 600_000 };

function hasRootBelow(part) {
  const [base, exponent] = asPower(part);
  return exponent.n < 0n && isSum(base) && isConstant(base) && base.args.some(hasSquareRoot);
}

const isSurdSum = (e) => isSum(e) && e.args.flatMap(factorsOf).flatMap(asPower).every(isNumber);

/** A power such as (2 + √3)², which a textbook writes as 7 + 4√3. */
function isSurdPower(part) {
  const [base, exponent] = asPower(part);
  return isInteger(exponent) && exponent.n > 1n && exponent.n <= MAX_SURD_EXPONENT && isSurdSum(base);
}

/** Parts that a textbook removes even if the result is longer. */
const isPenalized = (part) =>
  hasRootBelow(part) ||
  hasCompoundDenominator(part) ||
  isCall(part, 'factorial') ||
  isSurdPower(part) ||
  isDoubledInverseAngle(part);

function createForm(value, steps, cost) {
  const parts = partsOf(value, () => true);
  const penalty = PENALTY_COST * parts.filter(isPenalized).length;
  return { value, steps, cost, parts, score: lengthOf(value) + cost + penalty };
}

/** The form that a rule leads to, or null if it does not apply or `seen` has a path that is as cheap. */
function applyRule(form, { name, needs, apply, cost = USUAL_COST }, seen) {
  if (!form.parts.some(needs)) return null;
  const outcome = withinEffort(EFFORT.rule, () => apply(form.value));
  const { result, through = [], parts, work } = outcome?.kind ? { result: outcome } : outcome || {};
  if (!result || result === UNDEFINED || seen.get(result.key) <= form.cost + cost) return null;
  seen.set(result.key, form.cost + cost);
  const stepArgs = [`algebra.${name}`, [form.value, ...through, result], parts, work];
  return createForm(result, [...form.steps, stepArgs], form.cost + cost + DETOUR_COST * lengthOf(result));
}

const isSimpleFraction = (e) =>
  !fractionOf(e).some((side) => somePart(side, (part) => isReciprocal(part) || isRoot(part)));

const compareScores = (a, b) => a.score - b.score;

function getNextForms(form, seen) {
  const applyRules = (rules) => rules.map((rule) => applyRule(form, rule, seen)).filter(Boolean);
  const rearranged = applyRules(FRACTION_RULES);
  const rewritten = applyRules(form.score > MAX_TRIGONOMETRIC_SCORE ? ALGEBRAIC_IDENTITIES : ALL_IDENTITIES);
  if (rewritten.length || !isSimpleFraction(form.value)) return [...rearranged, ...rewritten];
  // With no identity to use, each useful form of a simple fraction is one rule away: the search can be greedy.
  const [best] = rearranged.sort(compareScores);
  return best?.score < form.score ? [best] : [];
}

/** Whether `e` is a number times a variable, or times one function of a variable: no rule shortens that. */
const isMinimal = (e) => lengthOf(splitCoefficient(e)[1]) < 3;

function findBestForm(e) {
  let best = createForm(e, [], 0);
  const seen = new Map([[e.key, 0]]);
  withinEffort(EFFORT.search, () => {
    let forms = [best];
    let idleRounds = 0;
    while (forms.length && idleRounds < ROUNDS_WITHOUT_GAIN && !isMinimal(best.value)) {
      forms = forms
        .flatMap((form) => getNextForms(form, seen))
        .sort(compareScores)
        .slice(0, FORMS_KEPT);
      if (forms[0]?.score < best.score) {
        best = forms[0];
        idleRounds = 0;
      } else {
        idleRounds++;
      }
    }
  });
  return best;
}

/** The shortest form found, which equals `e` wherever `e` is real. */
export const simplify = (e) => findBestForm(e).value;

export function simplifyWithSteps(e) {
  const { value, steps } = findBestForm(e);
  return { value, steps: steps.map((stepArgs) => stepThrough(...stepArgs)) };
}
