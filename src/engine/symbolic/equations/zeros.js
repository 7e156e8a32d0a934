import { listOf } from '../../lists.js';
import { ZERO, byValue, distinct, lettersOf, signOf, substitute, valueAt } from '../core/index.js';
import { findCandidates } from './candidates.js';
import { memberOf, sieve } from './sieve.js';

const MOST_ZEROS = 200;
const FIRST_MEMBERS = 6;
const SLACK = 1e-12;

function familiesOfZeros(e, x) {
  if (signOf(e)) return [];
  const found = !lettersOf(x, e).length && findCandidates([e, ZERO], x);
  return found && !found.isIdentity && sieve(found, (root) => signOf(substitute(e, x, root)) === 0)?.kept;
}

/** Whatever zeros can be found, with the first few of each periodic family. */
export const someZeros = (e, x) =>
  distinct(
    (familiesOfZeros(e, x) || []).flatMap((family) => listOf(FIRST_MEMBERS, (k) => memberOf(family, k))),
  );

/** The exact real zeros of `e` from one double to another, ends included and rising; null unless all are found. */
export function zerosBetween(e, x, from = -Infinity, to = Infinity) {
  const families = familiesOfZeros(e, x);
  if (!families) return null;
  const [low, high] = [from - SLACK * (1 + Math.abs(from)), to + SLACK * (1 + Math.abs(to))];
  const zeros = [];
  for (const family of families) {
    const [first, last] = [low, high].map((end) =>
      family.period ? (end - valueAt(family.start)) / valueAt(family.period) : 0,
    );
    if (last - first > MOST_ZEROS) return null;
    for (let k = Math.ceil(first); k <= last; k++) zeros.push(memberOf(family, k));
  }
  return distinct(zeros)
    .filter((zero) => valueAt(zero) >= low && valueAt(zero) <= high)
    .sort(byValue);
}
