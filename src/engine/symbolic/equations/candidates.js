// Rules turn an equation into simpler ones until roots appear. They may gain false roots, but never lose one.
import { UNDEFINED, distinct, freshSymbol, has, sub, withinEffort } from '../core/index.js';
import { written } from '../notation.js';
import { step } from '../steps.js';
import {
  absoluteCasesRule,
  denominatorRule,
  factorialRule,
  factoringRule,
  radicalRule,
  zeroProductRule,
} from './algebraicRules.js';
import { inspectionRule, neverZeroRule } from './inspectionRules.js';
import { inverseRule } from './inverseRules.js';
import { JOINING_RULES, SPLITTING_RULES } from './logarithmicRules.js';
import { polynomialRule } from './polynomialRules.js';
import { writtenRoot } from './shapes.js';
import { substitutionRule } from './substitutionRules.js';
import { TRIGONOMETRIC_RULES } from './trigonometricRules.js';

/**
 * A rule takes `{ left, right, e, x, k }`, where e is left − right and k the integer of families. It gives nothing,
 * or its `name` with any of: `branches` (pairs of sides, still to solve), `roots`, `isIdentity`, `divisors` (taken to
 * be non-zero), `change` (the branches are in t = kernel), and `steps`, `before`, `after`, `parts`, `work` to show.
 */
const RULES = [
  polynomialRule,
  inverseRule,
  zeroProductRule,
  ...JOINING_RULES,
  substitutionRule,
  denominatorRule,
  absoluteCasesRule,
  radicalRule,
  neverZeroRule,
  factoringRule,
  ...TRIGONOMETRIC_RULES,
  ...SPLITTING_RULES,
  factorialRule,
  inspectionRule,
];
const DEEPEST = 16;
const MOST_EFFORT = 3_000_000;

// Most rules reason about real numbers, and take other letters to have no special values.
function rulesFor({ isComplex, isInSystem }) {
  if (isComplex) return [polynomialRule];
  return isInSystem ? [polynomialRule, inverseRule, denominatorRule] : RULES;
}

const NOTHING = { roots: [], steps: [], divisors: [], isIdentity: false };
const merged = (a, b) => ({
  roots: [...a.roots, ...(b.roots ?? [])],
  steps: [...a.steps, ...(b.steps ?? [])],
  divisors: [...a.divisors, ...(b.divisors ?? [])],
  isIdentity: a.isIdentity || Boolean(b.isIdentity),
});
const writtenSides = ([left, right], { k }) =>
  written.equation(left, has(right, k) ? writtenRoot(right, k) : right);

function solveAll(found, branches, context) {
  for (const sides of branches) {
    const more = search(sides, context);
    if (!more) return null;
    found = merged(found, more);
  }
  return found;
}

function solveThrough({ t, kernel }, found, branches, context) {
  const inT = solveAll(found, branches, { ...context, x: t });
  if (!inT?.roots.length) return inT;
  const back = distinct(inT.roots).map((root) => [kernel, root]);
  if (back.some(([, root]) => has(root, context.k))) return null;
  const lines = back.map((sides) => writtenSides(sides, context));
  const steps = [...inT.steps, step('equations.substitute-back', null, lines, { t, kernel })];
  return solveAll({ ...inT, roots: [], steps }, back, context);
}

function follow(result, shown, context) {
  const { name, roots = [], before = shown, parts, work, change } = result;
  const branches = (result.branches ?? []).filter((sides) => !sides.includes(UNDEFINED));
  const after = result.after ?? [
    ...branches.map((sides) => writtenSides(sides, context)),
    ...roots.map((root) => written.equation(context.x, writtenRoot(root, context.k))),
  ];
  const found = merged(merged(NOTHING, result), {
    steps: name && [step(`equations.${name}`, before, after, parts, work)],
  });
  return change ? solveThrough(change, found, branches, context) : solveAll(found, branches, context);
}

function search([left, right], context) {
  const id = `${left.key}=${right.key}`;
  if (context.path.length > DEEPEST || context.path.includes(id) || context.failed.has(id)) return null;
  const equation = {
    ...context,
    left,
    right,
    e: sub(left, right),
    shown: writtenSides([left, right], context),
  };
  for (const rule of rulesFor(context)) {
    const result = rule(equation);
    const found = result && follow(result, equation.shown, { ...context, path: [...context.path, id] });
    if (found) return found;
  }
  context.failed.add(id);
  return null;
}

/**
 * `{ roots, steps, divisors, isIdentity, k }`, or null when the rules do not get through. Options: `isComplex` keeps
 * complex roots, and `isInSystem` allows only rules that assume nothing but their `divisors`.
 */
export function findCandidates(sides, x, options) {
  const k = freshSymbol('knm', x, ...sides);
  const found = withinEffort(MOST_EFFORT, () =>
    search(sides, { x, k, path: [], failed: new Set(), ...options }),
  );
  return found && { ...found, k };
}
