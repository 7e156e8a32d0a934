// The rules are tried in the order in which a student learns to try them. The first plan that can be carried
// through gives both the antiderivative and its steps.
import {
  UNDEFINED,
  ZERO,
  add,
  freshSymbol,
  has,
  isOne,
  isSum,
  isZero,
  mul,
  splitConstant,
  substitute,
  symbol,
  termsOf,
  withinEffort,
  writtenTermsOf,
} from '../core/index.js';
import { written } from '../notation.js';
import { everyResult } from '../results.js';
import { step } from '../steps.js';
import { absoluteValue } from './absoluteValue.js';
import { integrateOverLinearTimesRoot } from './linearTimesRoot.js';
import { byPartialFractions, realPartialFractions } from './partialFractions.js';
import { byParts, cancellingParts, cyclicParts, partsOnDenominator, repeatedParts } from './parts.js';
import { writtenIntegral } from './plans.js';
import { ratioToAlgebraic, ratioToPowers, weierstrass } from './ratioSubstitution.js';
import { completeSquare, longDivision, lowerPower, splitNumerator } from './rational.js';
import {
  byDefinition,
  collapsed,
  commonAngle,
  conjugate,
  multipliedIntoTable,
  multipliedOut,
  productToSum,
  simplified,
  singleBase,
} from './rewritings.js';
import { halfAngleBelow, perfectSquares } from './squares.js';
import { evidentSubstitutions, otherSubstitutions } from './substitution.js';
import { fromTable } from './table.js';
import {
  asRatios,
  evenPowers,
  linearQuotient,
  secantPower,
  splitQuotient,
  tangentPower,
} from './trigonometric.js';
import { trigonometricSubstitution } from './trigonometricSubstitution.js';

const DEEPEST = 16;
const DEEPEST_GUESS = 3;
const EFFORT = { rule: 700_000, search: 1_500_000 };
const ANY_VARIABLE = symbol('@');

const linearity = (f, x) => isSum(f) && { name: 'linearity', terms: writtenTermsOf(f) };

// Guesses upon guesses seldom lead anywhere, and would make it slow to decline.
const nearTheTop = (rule) => (f, x, search) => search.depth() <= DEEPEST_GUESS && rule(f, x, search);

const RULES = [
  singleBase,
  fromTable,
  collapsed,
  linearity,
  multipliedIntoTable,
  longDivision,
  asRatios,
  evidentSubstitutions,
  byPartialFractions,
  splitNumerator,
  perfectSquares,
  absoluteValue,
  integrateOverLinearTimesRoot,
  completeSquare,
  lowerPower,
  realPartialFractions,
  halfAngleBelow,
  tangentPower,
  evenPowers,
  ratioToPowers,
  secantPower,
  splitQuotient,
  linearQuotient,
  repeatedParts,
  productToSum,
  cyclicParts,
  byParts,
  multipliedOut,
  conjugate,
  trigonometricSubstitution,
  ratioToAlgebraic,
  weierstrass,
  commonAngle,
  byDefinition,
  cancellingParts,
  partsOnDenominator,
  ...[otherSubstitutions, simplified].map(nearTheTop),
];

function carryOut(plan, f, x, { integrate }) {
  const { name, known = ZERO, rest = ZERO, u = x, back, backWork, parts, work, earlier = [] } = plan;
  const { terms = isZero(rest) ? [] : [rest] } = plan;
  const found = everyResult(terms, (term) => integrate(term, u));
  if (!found) return null;
  const total = add(known, ...found.map(({ value }) => value));
  const [problem, value] = [written.integral(f, x), back ? back(total) : total];
  const shown = written.sum(known, ...terms.map((term) => writtenIntegral(term, u)));
  const steps = [
    ...earlier,
    step(`integrals.${name}`, problem, shown, parts, work),
    ...found.flatMap((one) => one.steps),
  ];
  if (back)
    steps.push(step(`integrals.${backWork ? 'triangle' : 'substitute-back'}`, total, value, parts, backWork));
  else if (terms.length + Number(!isZero(known)) > 1) steps.push(step('integrals.assemble', problem, value));
  return value === UNDEFINED ? null : { value, steps };
}

function firstSuccess(f, x, search) {
  for (const rule of RULES) {
    const found = withinEffort(EFFORT.rule, () => {
      for (const plan of [rule(f, x, search) || []].flat()) {
        const result = carryOut(plan, f, x, search);
        if (result) return result;
      }
      return null;
    });
    if (found) return found;
  }
  return null;
}

/** `{ value, steps }` of an antiderivative as the rules leave it, or null. */
export function integrateByRules(integrand, variable) {
  const open = [];
  const settled = new Map();
  const search = {
    integrate,
    depth: () => open.length,
    fresh: (letters) => freshSymbol(letters, integrand, ...open.map(({ x }) => x)),
  };

  function settle(f, x) {
    const [id, shape] = [`${f.key} ${x.key}`, substitute(f, x, ANY_VARIABLE).key];
    if (settled.has(id)) return settled.get(id);
    if (open.length > DEEPEST || open.some((outer) => outer.shape === shape)) return null;
    open.push({ shape, x });
    settled.set(id, firstSuccess(f, x, search));
    open.pop();
    return settled.get(id);
  }

  function integrate(f, x) {
    const [constant, rest] = splitConstant(f, x);
    const found = f !== UNDEFINED && settle(rest, x);
    return found
      ? { ...found, value: add(...termsOf(found.value).map((term) => mul(constant, term))) }
      : null;
  }

  return withinEffort(EFFORT.search, () => {
    const hasFactor = has(integrand, variable) && !isOne(splitConstant(integrand, variable)[0]);
    const found = (hasFactor ? integrate : settle)(integrand, variable);
    if (!found) return null;
    // An integral that comes up twice is worked once.
    const [problem, steps] = [written.integral(integrand, variable), [...new Set(found.steps)]];
    if (!hasFactor) return { ...found, steps };
    const opening = step('integrals.constant-multiple', problem, writtenIntegral(integrand, variable));
    return { ...found, steps: [opening, ...steps, step('integrals.assemble', problem, found.value)] };
  });
}
