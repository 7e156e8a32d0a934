// In what sense a rewritten expression equals the typed one.
import { someNode } from '../../expression/tree.js';
import { ZERO, agree, div, neg, signOf, symbolsOf, treeOf, withinEffort } from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { written } from '../notation.js';
import { factorList, linearIn, together } from '../polynomials/index.js';
import { remark } from '../steps.js';

function separateConditions(tree) {
  const conditions = conditionsOf(tree).flatMap(({ e, sign }) =>
    sign === '\\ne'
      ? factorList(together(e)[0]).factors.map(([factor]) => ({ e: factor, sign }))
      : [{ e, sign }],
  );
  return new Map(
    conditions
      .filter(({ e, sign }) => (sign === '\\ne' ? !signOf(e) : linearIn(e, symbolsOf(e)[0])))
      .map((condition) => [condition.sign + condition.e.key, condition]),
  );
}

function shownCondition({ e, sign }) {
  const [x] = symbolsOf(e);
  const [a, b] = (sign === '\\ne' && linearIn(e, x)) || [];
  return a && signOf(a) ? written.relation(x, sign, div(neg(b), a)) : written.relation(e, sign, ZERO);
}

/** Says where the typed expression is real, when the result no longer shows it. */
export function lostConditions(typed, value) {
  const lost = withinEffort(100_000, () => {
    const kept = separateConditions(treeOf(value));
    return [...separateConditions(typed)]
      .filter(([id]) => !kept.has(id))
      .map(([, condition]) => shownCondition(condition));
  });
  return lost?.length ? [remark('algebra.validWhere', { conditions: lost })] : [];
}

/** Checks the answer as it is printed. Only whole numbers have factorials. */
export function keepsValue({ typed, letters }, { value, shown = value }) {
  const hasFactorial = someNode(typed, ({ name }) => name === 'factorial');
  return agree(typed, treeOf(shown), { integers: hasFactorial ? letters : [] });
}
