// Bounds are two Exprs, rising unless they hold letters.
import { arithmeticOf } from '../../../arithmetic/index.js';
import {
  INF,
  MINUS_INF,
  UNDEFINED,
  ZERO,
  asPower,
  byValue,
  distinct,
  factorsOf,
  has,
  isCall,
  isConstant,
  isInfinite,
  isNumber,
  isPower,
  lettersOf,
  num,
  partsOf,
  same,
  signOf,
  signedParts,
  somePart,
  sub,
  substitute,
  treeOf,
  valueAt,
  valueIn,
  withSigns,
  withinEffort,
} from '../../core/index.js';
import { conditionsOf } from '../../domain.js';
import { zerosBetween } from '../../equations/zeros.js';
import { isPeriodic } from '../shapes.js';

const SHARES = Array.from({ length: 200 }, (_, index) => (index + Math.SQRT1_2) / 200);
const SOME_TURNS = [num(-1), num(13)];
const ZEROS_EFFORT = 500_000;

export const isFalling = ([a, b]) =>
  [a, b].some(isInfinite) ? same(a, INF) || same(b, MINUS_INF) : signOf(sub(a, b)) === 1;
export const rising = (bounds) => (isFalling(bounds) ? [bounds[1], bounds[0]] : bounds);

/** The double at a share, between 0 and 1, of the way through an interval that may be infinite. */
function pointIn(bounds, share = Math.SQRT1_2) {
  const [a, b] = bounds.map((bound) => valueAt(bound));
  const [ahead, behind] = [share / (1 - share), (1 - share) / share];
  if (a === -Infinity) return (b === Infinity ? ahead : b) - behind;
  return a + (b === Infinity ? ahead : share * (b - a));
}

/** `e` without |u| or sign(u), on an interval where no u changes sign. */
export const withSignsOn = (e, x, bounds) =>
  withSigns(e, (u) => Math.sign(valueAt(u, { [x.name]: pointIn(bounds) })));

// An expression whose zeros cannot be solved for may simply have none here.
function zerosOn(e, x, bounds) {
  const zeros = withinEffort(ZEROS_EFFORT, () =>
    zerosBetween(e, x, ...bounds.map((bound) => valueAt(bound))),
  );
  if (zeros) return zeros;
  const signs = SHARES.map((share) => Math.sign(valueAt(e, { [x.name]: pointIn(bounds, share) })));
  return signs.includes(1) && signs.includes(-1) ? null : [];
}

/** The expressions at whose zeros `e` may have a pole, a jump or a corner. */
function criticalParts(e, x, tree) {
  const parts = [
    ...conditionsOf(tree).map((condition) => condition.e),
    ...signedParts(e, x),
    ...partsOf(e, (part) => isPower(part) && !isNumber(part.args[1])),
  ];
  const bases = parts.flatMap(factorsOf).map((factor) => asPower(factor)[0]);
  return distinct(bases).filter(
    (base) => has(base, x) && !lettersOf(x, base).length && !isCall(base, 'sign'),
  );
}

/** The interval cut wherever `e` may break; null when those places are not all known. */
export function piecesOf(e, x, bounds, tree = treeOf(e)) {
  if (!bounds.every(isConstant)) return [bounds];
  const zeros = criticalParts(e, x, tree).map((part) => zerosOn(part, x, bounds));
  if (!zeros.every(Boolean)) return null;
  // The zeros were picked with doubles, so one may lie just outside.
  const isBefore = (a, b) => isInfinite(a) || isInfinite(b) || signOf(sub(b, a)) === 1;
  const inner = zeros
    .flat()
    .sort(byValue)
    .filter((zero) => isBefore(bounds[0], zero) && isBefore(zero, bounds[1]))
    .filter((zero, index, all) => !index || signOf(sub(zero, all[index - 1])) !== 0);
  return [bounds[0], ...inner].map((from, index) => [from, inner[index] ?? bounds[1]]);
}

/** Whether F breaks again and again at places where its derivative f has a value, as tan(x/2) makes it. */
export function breaksPeriodically(F, f, x) {
  if (!isPeriodic(F, x)) return false;
  const isBreak = ([point]) => isOutOfReach(F, x, point) && !isOutOfReach(f, x, point);
  return (
    somePart(F, (part) => isCall(part, 'sign') && isPeriodic(part, x)) ||
    Boolean(piecesOf(F, x, SOME_TURNS)?.slice(1).some(isBreak))
  );
}

/** Whether `e` can only be approached at this point, because it is infinite or `e` has no value there. */
export const isOutOfReach = (e, x, point) =>
  isInfinite(point) ||
  somePart(
    substitute(e, x, point),
    (part) => part === UNDEFINED || (isPower(part) && same(part.args[0], ZERO)),
  );

/** Whether the typed integrand fails to be real on some stretch of the interval. */
export function leavesTheReals({ f, typed, x }, bounds) {
  const ar = arithmeticOf('hp64');
  const middles = (piecesOf(f, x, bounds, typed) ?? []).map((piece) => pointIn(piece));
  const spread = SHARES.slice(6, -6).map((share) => pointIn(bounds, share));
  // In doubles, an overflow can give NaN too.
  return [...middles, ...spread].some(
    (point) =>
      Number.isNaN(valueAt(typed, { [x.name]: point })) &&
      Number.isNaN(ar.toNumber(valueIn(ar, typed, { [x.name]: ar.from(point) }))),
  );
}
