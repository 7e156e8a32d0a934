import { listOf } from '../../lists.js';
import {
  UNDEFINED,
  factorialsIn,
  fromTree,
  isConstant,
  num,
  samplerOf,
  valueAt,
  withinEffort,
} from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { someZeros, zerosBetween } from '../equations/zeros.js';

const FIRST_TERMS = 6;
const SCANNED_TERMS = 1000;
const SEARCH_EFFORT = 500_000;

/** The indices beside each place where the term may cease to be real. */
function nearEdges(typed, n, low, high) {
  const parts = [
    ...conditionsOf(typed).map(({ e }) => e),
    ...factorialsIn(fromTree(typed)).map(({ args }) => args[0]),
  ];
  return parts
    .flatMap((e) => withinEffort(SEARCH_EFFORT, () => zerosBetween(e, n, low, high) ?? someZeros(e, n)) ?? [])
    .flatMap((edge) => [0, 1].map((k) => Math.floor(valueAt(edge)) + k));
}

/** An index within the bounds at which the typed term has no real value. */
export function undefinedIndex(typed, { n, from, to }) {
  const [low, high] = [valueAt(from), isConstant(to) ? valueAt(to) : Infinity];
  if (Number.isNaN(low)) return null;
  const termAt = samplerOf(typed);
  const first = listOf(Math.min(SCANNED_TERMS, high - low + 1), (k) => low + k);
  const suspects = [
    ...first.slice(0, FIRST_TERMS),
    first.find((k) => !Number.isFinite(termAt({ [n.name]: k }))),
    ...nearEdges(typed, n, low, high),
  ];
  return suspects
    .filter((k) => Number.isInteger(k) && k >= low && k <= high)
    .map((k) => num(k))
    .find((k) => withinEffort(SEARCH_EFFORT, () => fromTree(typed, { [n.name]: k })) === UNDEFINED);
}
