// Sorts candidates into true and false roots. A family is `{ start, period }`; a single root has no period.
import { ZERO, abs, add, div, has, isConstant, mul, num, same, signOf, sub, valueAt } from '../core/index.js';
import { complexParts, isReal, linearIn } from '../polynomials/index.js';

const CYCLES = [1, 2, 3, 4, 5, 6];
const TESTED_MEMBERS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, -1, -2, 6000, -6001];

export const memberOf = ({ start, period }, k) => (period ? add(start, mul(period, k)) : start);

/** The subfamilies whose members pass `holds`, or null when they fall into no short cycle. */
function trueFamilies(family, holds, edges) {
  if (!family.period) return holds(family.start) ? [family] : [];
  const nearEdges = edges
    .map((edge) => Math.round(valueAt(div(sub(edge, family.start), family.period))))
    .filter(Number.isFinite)
    .flatMap((k) => [k - 1, k, k + 1]);
  const tested = [...new Set([...TESTED_MEMBERS, ...nearEdges])];
  const verdicts = tested.map((k) => holds(memberOf(family, k)));
  const cycle = CYCLES.find((length) =>
    tested.every((k, place) => verdicts[place] === verdicts[((k % length) + length) % length]),
  );
  if (!cycle) return null;
  const kept = TESTED_MEMBERS.slice(0, cycle).filter((k) => verdicts[k]);
  return kept.map((k) => ({ start: memberOf(family, k), period: mul(cycle, family.period) }));
}

function isMultiple(length, period) {
  const count = period ? Math.round(valueAt(div(length, period))) : 0;
  return Number.isFinite(count) && signOf(sub(length, mul(count, period ?? ZERO))) === 0;
}

const includes = (a, b) =>
  isMultiple(sub(b.start, a.start), a.period) && (!b.period || isMultiple(b.period, a.period));

// Two families half a period apart are one.
function withFamily(families, family) {
  if (families.some((other) => includes(other, family))) return families;
  const half = family.period && { start: family.start, period: div(family.period, 2) };
  const partner =
    half &&
    families.find((other) => other.period && same(other.period, family.period) && includes(half, other));
  const others = families.filter((other) => other !== partner && !includes(family, other));
  return partner ? withFamily(others, half) : [...others, family];
}

function nearZero({ start, period }) {
  const turns = period && valueAt(div(start, period));
  const isNear = !Number.isFinite(turns) || (turns > -0.499 && turns < 0.999);
  return { start: isNear ? start : sub(start, mul(num(Math.floor(turns + 1e-9)), period)), period };
}

// Real roots rise, and complex ones follow in conjugate pairs.
function inOrder(families) {
  if (!families.every(({ start }) => isConstant(start))) return families;
  const rankOf = (start) =>
    isReal(start) ? [0, valueAt(start), 0] : [1, ...complexParts(start).map((part) => valueAt(part))];
  const ranked = families.map((family) => ({ family, rank: rankOf(family.start) }));
  ranked.sort(
    (a, b) =>
      a.rank
        .map((value, place) => value - b.rank[place])
        .find((gap) => Math.abs(gap) > 1e-12 * Math.abs(a.rank[1])) ?? 0,
  );
  return ranked.map(({ family }) => family);
}

/**
 * `{ kept, rejected }`, lists of distinct families, or null when that cannot be decided. A family is also tested
 * around each of the `edges` of the domain, where it may lose a single member or all further ones.
 */
export function sieve({ roots, k, edges = [] }, holds) {
  const [kept, rejected] = [[], []];
  for (const root of roots) {
    const [period, start] = has(root, k) ? (linearIn(root, k) ?? []) : [null, root];
    const family = { start, period: period && (isConstant(period) ? abs(period) : period) };
    const parts = start && trueFamilies(family, holds, edges);
    if (!parts) return null;
    kept.push(...parts);
    if (!parts.length || (period && !same(parts[0].period, family.period))) rejected.push(family);
  }
  const tidied = (families) => inOrder(families.reduce(withFamily, []).map(nearZero));
  return { kept: tidied(kept), rejected: tidied(rejected) };
}
