// In what sense a rewritten expression equals the typed one.
import { someNode } from '../../expression/tree.js';
import {
  ZERO,
  agree,
  agreeSomewhere,
  distinct,
  div,
  isNonNegative,
  neg,
  same,
  signOf,
  symbolsOf,
  treeOf,
  valueAt,
  withinEffort,
} from '../core/index.js';
import { conditionsOf, nonZeroFactors } from '../domain.js';
import { zerosBetween } from '../equations/zeros.js';
import { written } from '../notation.js';
import { linearIn } from '../polynomials/index.js';
import { remark } from '../steps.js';

const EFFORT = { zeros: 20_000, conditions: 200_000 };
const ROUNDING = 1e-9;

// x² > 0 only says that x ≠ 0.
function simplestConditions({ e, sign }) {
  if (sign !== '\\ne' && !isNonNegative(e)) return [{ e, sign }];
  return nonZeroFactors([e]).map((factor) => ({ e: factor, sign: '\\ne' }));
}

const conditionsById = (trees) =>
  new Map(
    conditionsOf(...trees)
      .flatMap(simplestConditions)
      .map((condition) => [condition.sign + condition.e.key, condition]),
  );

/** A condition that is not linear is worth stating only if it rules out values that the result has. */
function isWorthStating({ e, sign }, result) {
  const letters = symbolsOf(e);
  if (linearIn(e, letters[0])) return true;
  if (sign === '\\ne') return withinEffort(EFFORT.zeros, () => zerosBetween(e, letters[0]))?.length !== 0;
  const beyond = { letters: letters.map(({ name }) => name), where: (at) => valueAt(e, at) < -ROUNDING };
  return agreeSomewhere(result, result, beyond);
}

/** Any two different conditions on one expression say that it is positive. */
const joined = (conditions) =>
  distinct(conditions.map(({ e }) => e)).map((e) => {
    const [first, second] = conditions.filter((condition) => same(condition.e, e));
    return second ? { e, sign: '>' } : first;
  });

function shownCondition({ e, sign }) {
  const [x] = symbolsOf(e);
  const [a, b] = (sign === '\\ne' && linearIn(e, x)) || [];
  return a && signOf(a) ? written.relation(x, sign, div(neg(b), a)) : written.relation(e, sign, ZERO);
}

/** Says where a typed tree, or a list of them, is real, when the result no longer shows it. */
export function lostConditions(typed, value) {
  const lost = withinEffort(EFFORT.conditions, () => {
    const [needed, result] = [conditionsById([typed].flat()), treeOf(value)];
    const kept = needed.size > 0 && conditionsById([result]);
    return [...needed]
      .filter(([id, condition]) => !kept.has(id) && isWorthStating(condition, result))
      .map(([, condition]) => condition);
  });
  return lost?.length ? [remark('algebra.validWhere', { conditions: joined(lost).map(shownCondition) })] : [];
}

/** Checks the answer as it is printed. Only whole numbers have factorials. */
export function keepsValue({ typed, letters }, { value, shown = value }) {
  const hasFactorial = someNode(typed, ({ name }) => name === 'factorial');
  return agree(typed, treeOf(shown), { integers: hasFactorial ? letters : [] });
}
