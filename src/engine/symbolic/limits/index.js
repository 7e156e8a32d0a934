import { approachOf, isRealAlong, signAlong } from '../asymptotics/index.js';
import { agree, has, isInfinite, same, withinEffort } from '../core/index.js';
import { written } from '../notation.js';
import { firstResult } from '../results.js';
import { precededBy, step, stepText } from '../steps.js';
import {
  cancelCommonFactor,
  cancellingFactorials,
  conjugate,
  highestPower,
  singleFraction,
  singleLogarithm,
} from './algebraicRules.js';
import { lhopital, productAsQuotient, throughLogarithm } from './calculusRules.js';
import { limitLaws, pole, substitution, withoutAbsoluteValues } from './directRules.js';
import { dominantTerms, standardLimits, stirlingsFormula } from './equivalenceRules.js';
import { growthOrders, leadingTerms } from './growthRules.js';
import { oscillation, squeeze, withoutWaves } from './waveRules.js';
import { lim, settled } from './writing.js';

const MOST_DEPTH = 10;
const RULE_EFFORT = 3_000_000;

// In the order in which a course tries them. Each is `(f, at) => { value, steps }`, or falsy when it does not apply.
const RULES = [
  substitution,
  withoutAbsoluteValues,
  oscillation,
  squeeze,
  pole,
  cancellingFactorials,
  limitLaws,
  highestPower,
  singleLogarithm,
  singleFraction,
  conjugate,
  cancelCommonFactor,
  standardLimits,
  growthOrders,
  dominantTerms,
  throughLogarithm,
  stirlingsFormula,
  lhopital,
  productAsQuotient,
  withoutWaves,
];

function solve(f, at) {
  if (!has(f, at.x) && at.path.length) return { value: f, steps: [] };
  if (at.path.includes(f.key) || at.path.length > MOST_DEPTH) return null;
  const deeper = { ...at, path: [...at.path, f.key] };
  // Where L'Hôpital's rule only leads to a series, the series is better used from the start.
  return (
    withinEffort(RULE_EFFORT, () => firstResult(RULES, f, deeper)) ?? (at.rounds ? null : leadingTerms(f, at))
  );
}

const along = (f, approach, side = approach.side) =>
  solve(f, { ...approach, side, solve, path: [], rounds: 0 });

export const isSameLimit = (a, b) => same(a, b) || (!isInfinite(a) && !isInfinite(b) && agree(a, b));
const wordingOf = ({ steps }) => steps.map(stepText).join();

function fromBothSides(f, sides) {
  const joint = sides.map((approach) => along(f, approach, 'both'));
  if (joint.every(Boolean) && wordingOf(joint[0]) === wordingOf(joint[1])) return joint[0];
  const [left, right] = sides.map((approach) => along(f, approach));
  const without = [left, right].find((answer) => answer?.value === null);
  if (without || !left || !right) return without ?? null;
  const steps = [...left.steps, ...right.steps];
  if (isSameLimit(left.value, right.value))
    return precededBy(steps, settled('sides-agree', f, { ...sides[0], side: 'both' }, right.value));
  const differ = written.relation(lim(f, sides[0]), '\\ne', lim(f, sides[1]));
  return {
    value: null,
    steps: [...steps, step('limits.sides-differ', null, differ, { left: left.value, right: right.value })],
  };
}

/** The approaches to a point, of those that `side` asks for, along which f is real and no condition fails. */
export const realApproaches = (f, x, point, side, conditions = []) =>
  (side === 'both' && !isInfinite(point) ? ['left', 'right'] : [side])
    .map((one) => approachOf(x, point, one))
    .filter(
      (at) =>
        isRealAlong(f, at) && conditions.every(({ e, sign }) => sign === '\\ne' || signAlong(e, at) !== -1),
    );

/**
 * The limit of f as x tends to a point from the "left", the "right" or "both" sides, as `{ value, steps }`.
 * The value is an Expr, INF or MINUS_INF, or null when there is no limit. Returns null when undecided.
 * Pass `approaches` when the typed form is real along fewer approaches than f.
 */
export function findLimit(f, x, point, side = 'both', approaches = realApproaches(f, x, point, side)) {
  if (approaches.length !== 1) return approaches.length ? fromBothSides(f, approaches) : null;
  const [approach] = approaches;
  const narrowing = step(`limits.domain-${approach.side}`, written.limit(f, x, point), lim(f, approach), {
    point,
  });
  return precededBy(approach.side === side ? [] : [narrowing], along(f, approach));
}
