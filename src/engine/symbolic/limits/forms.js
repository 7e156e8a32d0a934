import { blowsUp, signAlong, vanishes } from '../asymptotics/index.js';
import { isPower, isSum, sub } from '../core/index.js';
import { written } from '../notation.js';
import { fractionOf } from '../polynomials/index.js';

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
