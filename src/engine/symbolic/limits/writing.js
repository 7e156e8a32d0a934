// How rules write down their steps. `at` is an approach that also has `solve`, for the limits that a rule leads to.
import { UNDEFINED, has, lengthOf, same } from '../core/index.js';
import { written } from '../notation.js';
import { precededBy, stepThrough } from '../steps.js';

export const lim = (f, { x, point, side }) => written.limit(f, x, point, side);
export const tendsTo = (f, value) => written.relation(f, '\\to', value);

/** The answer of a rule that ends the work in one step: lim f = …forms = value. */
export const settled = (name, f, at, value, { forms = [], parts, work } = {}) => ({
  value,
  steps: [stepThrough(`limits.${name}`, [lim(f, at), ...forms, value], parts, work)],
});

/** The answer of a rule that trades the limit of f for that of g, by way of other `forms` of it. */
export function continued(name, f, at, g, { forms = [], parts, work } = {}) {
  if (same(f, g) || g === UNDEFINED) return null;
  // A form just as long as g only shows its factors in another order.
  const between = forms.filter((form) => lengthOf(form) !== lengthOf(g)).map((form) => lim(form, at));
  if (!has(g, at.x)) return settled(name, f, at, g, { forms: between, parts, work });
  const rest = at.solve(g, at);
  return (
    rest &&
    precededBy([stepThrough(`limits.${name}`, [lim(f, at), ...between, lim(g, at)], parts, work)], rest)
  );
}
