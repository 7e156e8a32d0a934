// Simplifying is a short search: rules are tried in every order, and the path to the shortest form is the steps.
import {
  UNDEFINED,
  asPower,
  hasSquareRoot,
  isCall,
  isConstant,
  isSum,
  lengthOf,
  partsOf,
  withinEffort,
} from '../core/index.js';
import { stepThrough } from '../steps.js';
import { FRACTION_RULES } from './fractionRules.js';
import { LOGARITHM_RULES } from './logarithmRules.js';
import { POWER_RULES } from './powerRules.js';
import { TRIGONOMETRIC_RULES } from './trigonometricRules.js';

// A rule is `{ name, apply(e), needs?(part), cost? }`. It gives an Expr, `{ result, through, parts }` or nothing.
const ALGEBRAIC_RULES = [...FRACTION_RULES, ...POWER_RULES, ...LOGARITHM_RULES];
const ALL_RULES = [...ALGEBRAIC_RULES, ...TRIGONOMETRIC_RULES];
// Identities seldom shorten a long expression, and are slow on one.
const rulesFor = ({ score }) => (score > 70 ? ALGEBRAIC_RULES : ALL_RULES);

const USUAL_COST = 0.1;
// Of two paths to one form, the one through shorter forms is taken.
const DETOUR_COST = 0.001;
const BLEMISH_COST = 10;
const FORMS_KEPT = 4;
const ROUNDS_WITHOUT_GAIN = 4;
const EFFORT = { rule: 60_000, search: 600_000 };

function hasRootBelow(part) {
  const [base, exponent] = asPower(part);
  return exponent.n < 0n && isSum(base) && isConstant(base) && base.args.some(hasSquareRoot);
}

function formOf(value, steps, cost) {
  const parts = partsOf(value, () => true);
  const blemishes = parts.filter((part) => hasRootBelow(part) || isCall(part, 'factorial'));
  return { value, steps, cost, parts, score: lengthOf(value) + cost + BLEMISH_COST * blemishes.length };
}

function advance(form, { name, apply, needs, cost = USUAL_COST }, seen) {
  if (needs && !form.parts.some(needs)) return [];
  const outcome = withinEffort(EFFORT.rule, () => apply(form.value));
  const { result, through = [], parts, work } = outcome?.kind ? { result: outcome } : outcome || {};
  if (!result || result === UNDEFINED || seen.get(result.key) <= form.cost + cost) return [];
  seen.set(result.key, form.cost + cost);
  const taken = [`algebra.${name}`, [form.value, ...through, result], parts, work];
  return [formOf(result, [...form.steps, taken], form.cost + cost + DETOUR_COST * lengthOf(result))];
}

function bestForm(e) {
  let best = formOf(e, [], 0);
  const seen = new Map([[e.key, 0]]);
  withinEffort(EFFORT.search, () => {
    let forms = [best];
    for (let idle = 0; forms.length && idle < ROUNDS_WITHOUT_GAIN && best.score >= 3; idle++) {
      forms = forms
        .flatMap((form) => rulesFor(form).flatMap((rule) => advance(form, rule, seen)))
        .sort((a, b) => a.score - b.score)
        .slice(0, FORMS_KEPT);
      if (forms[0]?.score < best.score) [best, idle] = [forms[0], -1];
    }
  });
  return best;
}

/** The shortest form found, which equals `e` wherever `e` is real. */
export const simplify = (e) => bestForm(e).value;

export function simplifyWithSteps(e) {
  const { value, steps } = bestForm(e);
  return { value, steps: steps.map((taken) => stepThrough(...taken)) };
}
