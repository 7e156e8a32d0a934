// L'Hôpital's rule, and the rewritings that lead to it.
import { blowsUp, leadingTerm, tendencyOf } from '../asymptotics/index.js';
import {
  E,
  INF,
  TRIGONOMETRIC,
  UNDEFINED,
  ZERO,
  call,
  derivative,
  div,
  exp,
  has,
  isCall,
  isInfinite,
  isPower,
  isProduct,
  lengthOf,
  ln,
  mul,
  same,
  somePart,
} from '../core/index.js';
import { RECIPROCALS } from '../core/trigonometry.js';
import { written } from '../notation.js';
import { fractionOf, together } from '../polynomials/index.js';
import { shortest } from '../simplify/index.js';
import { precededBy, step, stepThrough } from '../steps.js';
import { FORMS, formOf, quotientForm } from './forms.js';
import { lim, settled } from './writing.js';

const MOST_ROUNDS = 3;
// A quotient that grows by more than this on differentiating is better served by series.
const MOST_GROWTH = 14;

function differentiated(top, bottom, at) {
  const form = quotientForm(top, bottom, at);
  const slopes = form && at.rounds < MOST_ROUNDS && [top, bottom].map((side) => derivative(side, at.x));
  if (!slopes || slopes.includes(UNDEFINED) || has(leadingTerm(slopes[1], at)?.c ?? at.x, at.x)) return null;
  const g = shortest(div(...slopes), div(...together(div(...slopes))));
  if (lengthOf(g) > lengthOf(div(top, bottom)) + MOST_GROWTH || !tendencyOf(g, at)) return null;
  const forms = [written.div(top, bottom), written.div(...slopes)].map((e) => lim(e, at));
  const shown = stepThrough('limits.lhopital', [...forms, has(g, at.x) ? lim(g, at) : g], { form });
  return precededBy([shown], at.solve(g, { ...at, rounds: at.rounds + 1 }));
}

export const lhopital = (f, at) => isProduct(f) && differentiated(...fractionOf(f), at);

function overReciprocal(f, top, at) {
  const moved = div(f, top);
  const bottom = isCall(moved, ...TRIGONOMETRIC)
    ? call(RECIPROCALS[moved.name], moved.args[0])
    : div(1, moved);
  const shown = step('limits.as-quotient', lim(f, at), lim(written.div(top, bottom), at), { moved });
  return precededBy([shown], differentiated(top, bottom, at));
}

/** 0·∞ as a quotient. A logarithm or an inverse function stays above, where differentiating removes it. */
export function productAsQuotient(f, at) {
  if (formOf(f, at) !== FORMS.zeroTimesInfinity) return null;
  const large = mul(...f.args.filter((factor) => blowsUp(factor, at)));
  const tops = [div(f, large), large];
  if (somePart(large, (e) => isCall(e, 'ln'))) tops.reverse();
  return overReciprocal(f, tops[0], at) ?? overReciprocal(f, tops[1], at);
}

/** 1^∞, 0⁰ and ∞⁰, through the limit of the logarithm. */
export function throughLogarithm(f, at) {
  const form = isPower(f) && formOf(f, at);
  const logarithm = form && mul(f.args[1], ln(f.args[0]));
  const inner = form && at.solve(logarithm, at);
  if (!inner?.value) return null;
  const value = isInfinite(inner.value) ? (same(inner.value, INF) ? INF : ZERO) : exp(inner.value);
  const first = step('limits.take-logarithm', f, written.pow(E, logarithm), { form });
  const last = settled('exponentiate', f, at, value, {
    forms: [!isInfinite(inner.value) && written.pow(E, inner.value)],
    parts: { exponent: inner.value },
  });
  return precededBy([first, ...inner.steps], last);
}
