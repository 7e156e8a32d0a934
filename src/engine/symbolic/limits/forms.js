import { blowsUp, signAlong, vanishes } from '../asymptotics/index.js';
import { UNDEFINED, has, isPower, isSum, same, sub } from '../core/index.js';
import { written } from '../notation.js';
import { fractionOf } from '../polynomials/index.js';
import { stepThrough } from '../steps.js';

export const FORMS = {
  zeroOverZero: written.tex('\\frac{0}{0}'),
  infinityOverInfinity: written.tex('\\frac{\\infty}{\\infty}'),
  zeroTimesInfinity: written.tex('0\\cdot\\infty'),
  difference: written.tex('\\infty-\\infty'),
  oneToInfinity: written.tex('1^{\\infty}'),
  zeroToZero: written.tex('0^{0}'),
  infinityToZero: written.tex('\\infty^{0}'),
};

export function quotientForm(top, bottom, at) {
  if (vanishes(top, at) && vanishes(bottom, at)) return FORMS.zeroOverZero;
  return blowsUp(top, at) && blowsUp(bottom, at) ? FORMS.infinityOverInfinity : null;
}

function powerForm([base, exponent], at) {
  if (blowsUp(exponent, at)) return vanishes(sub(base, 1), at) ? FORMS.oneToInfinity : null;
  if (!vanishes(exponent, at)) return null;
  if (vanishes(base, at)) return FORMS.zeroToZero;
  return blowsUp(base, at) ? FORMS.infinityToZero : null;
}

/** The indeterminate form that the outermost operation of f takes along an approach, or null. */
export function formOf(f, at) {
  if (isPower(f)) return powerForm(f.args, at);
  const infinite = f.args.filter((part) => blowsUp(part, at));
  if (isSum(f))
    return new Set(infinite.map((part) => signAlong(part, at))).size > 1 ? FORMS.difference : null;
  if (!infinite.length || !f.args.some((part) => vanishes(part, at))) return null;
  return quotientForm(...fractionOf(f), at) ?? FORMS.zeroTimesInfinity;
}

export const DOTS = written.tex('\\cdots');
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
  const between = forms.map((form) => lim(form, at));
  if (!has(g, at.x)) return settled(name, f, at, g, { forms: between, parts, work });
  const rest = at.solve(g, at);
  return (
    rest && after([stepThrough(`limits.${name}`, [lim(f, at), ...between, lim(g, at)], parts, work)], rest)
  );
}

/** An answer with earlier steps put before its own. */
export const after = (steps, answer) => answer && { ...answer, steps: [...steps, ...answer.steps] };
