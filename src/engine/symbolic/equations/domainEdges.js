// The places at which a typed expression may begin or cease to be real.
import { variablesOf } from '../../expression/tree.js';
import {
  add,
  asPower,
  bothSigns,
  byValue,
  distinct,
  div,
  factorsOf,
  mul,
  num,
  sub,
  substitute,
  symbol,
} from '../core/index.js';
import { conditionsOf, fails } from '../domain.js';
import { someZeros, zerosBetween } from './zeros.js';

const FRACTIONS = [num(1, 97), num(3, 7), num(96, 97)];

/** A few exact points between two others. A missing end is infinite. */
export function pointsInside(from, to) {
  const reaches = FRACTIONS.map((fraction) => div(fraction, sub(1, fraction)));
  if (from && to) return FRACTIONS.map((fraction) => add(from, mul(fraction, sub(to, from))));
  if (from || to) return reaches.map((reach) => (from ? add(from, reach) : sub(to, reach)));
  return reaches.flatMap(bothSigns);
}

const boundingParts = (trees) =>
  distinct(
    conditionsOf(...trees)
      .flatMap(({ e }) => factorsOf(e))
      .map((factor) => asPower(factor)[0]),
  );

/** The edges that can be found, which may not be all. */
export const someEdges = (trees, x) => boundingParts(trees).flatMap((e) => someZeros(e, x));

/** Whether a tree in one letter is proved to have no real value at all, as ln(x) + ln(−x) has none. */
export function isRealNowhere(tree) {
  const [x, other] = variablesOf(tree).map(symbol);
  const edges = x && !other && boundingParts([tree]).map((e) => zerosBetween(e, x));
  if (!edges || edges.includes(null)) return false;
  const cuts = distinct(edges.flat()).sort(byValue);
  const between = [...cuts, null].flatMap((to, place) => pointsInside(cuts[place - 1], to));
  const conditions = conditionsOf(tree);
  return [...cuts, ...between].every((point) =>
    conditions.some(({ e, sign }) => fails({ e: substitute(e, x, point), sign })),
  );
}
