// How an expression behaves as x approaches a point from one side. The rules for limits and sums ask here which
// form they face.
import { INF, MINUS_INF, ZERO, has, isInfinite, same, signOf } from '../core/index.js';
import { expanderOf } from './expand.js';
import { steadySign } from './expansions.js';
import { NOT_REAL, Stuck, TOO_FEW_TERMS, logOf } from './scales.js';

const TERM_COUNTS = [2, 4, 8, 14];

/** x tending to a point from the "left" or the "right". An infinite point has only one side. */
export function approachOf(x, point, side) {
  const isNegative = isInfinite(point) ? !same(point, INF) : side === 'left';
  const approach = { x, point, side, direction: isNegative ? -1 : 1 };
  return { ...approach, expanders: TERM_COUNTS.map((count) => expanderOf(approach, count)) };
}

/** `{ terms, error }` with at least `least` terms where there are so many, or `{ cause }`. */
export function expansionOf(e, { expanders }, least = 1) {
  let best = { cause: TOO_FEW_TERMS };
  for (const expanded of expanders) {
    try {
      best = expanded(e);
      if (best.terms.length >= least || !best.error) break;
    } catch (error) {
      if (!(error instanceof Stuck)) throw error;
      if (error.message !== TOO_FEW_TERMS) return best.terms ? best : { cause: error.message };
    }
  }
  return best;
}

export const isRealAlong = (e, approach) => expansionOf(e, approach).cause !== NOT_REAL;
export const leadingTerm = (e, approach) => expansionOf(e, approach).terms?.[0] ?? null;
const infinityOf = (sign) => (sign > 0 ? INF : MINUS_INF);

/** The sign that `e` keeps near the point, or null. */
export function signAlong(e, approach) {
  const lead = leadingTerm(e, approach);
  return lead && steadySign(lead.c, approach.x);
}

/** What `e` tends to: an Expr, INF or MINUS_INF; null when it has no limit or that is not known. */
export function tendencyOf(e, approach) {
  if (!has(e, approach.x)) return e;
  const { terms, error } = expansionOf(e, approach);
  if (!terms) return null;
  if (!terms.length) return !error || knownGrowth(error) === -1 ? ZERO : null;
  const [{ c, scale }] = terms;
  const growth = knownGrowth(scale);
  if (growth === 0) return has(c, approach.x) ? null : c;
  const sign = steadySign(c, approach.x);
  return growth === -1 ? ZERO : growth && sign && infinityOf(sign);
}

/** The growth of a scale, or null when it depends on a letter. */
export const knownGrowth = (scale) => (logOf(scale).length ? signOf(logOf(scale)[0].c) : 0);

export const vanishes = (e, approach) => tendencyOf(e, approach)?.n === 0n;

/** Whether |e| tends to ∞, even when its sign depends on a letter. */
export function blowsUp(e, approach) {
  const lead = has(e, approach.x) && leadingTerm(e, approach);
  return Boolean(
    lead && knownGrowth(lead.scale) === 1 && (!has(lead.c, approach.x) || signAlong(e, approach)),
  );
}
