import {
  ZERO,
  add,
  coefficientOf,
  div,
  freshSymbol,
  has,
  ln,
  mul,
  neg,
  positiveSymbol,
  same,
  splitConstant,
  termsOf,
} from '../core/index.js';
import { lcm } from '../core/integers.js';
import { written } from '../notation.js';
import { isReal } from '../polynomials/index.js';

export const newUnknown = (...taken) => freshSymbol('tu', ...taken);

/** `{ varying, constant }`: the terms that hold x, and the sum of the others. */
export const splitTerms = (e, x) => ({
  varying: termsOf(e).filter((term) => has(term, x)),
  constant: add(...termsOf(e).filter((term) => !has(term, x))),
});

/** When only one term of `e` holds x, e = 0 as `term` = `value`, after dividing by `factor`. */
export function loneTerm(e, x) {
  const { varying, constant } = splitTerms(e, x);
  if (varying.length !== 1) return null;
  const [factor, term] = splitConstant(varying[0], x);
  return { term, factor, value: div(neg(constant), factor) };
}

/** The result of a rule that only writes e = 0 another way, if it does. */
export const rewritten = (name, e, result) => !same(e, result) && { name, branches: [[result, ZERO]] };

/** x, as a positive symbol if a logarithm in `e` demands that. */
export const knownSignOf = (x, e) => (has(e, ln(x)) ? positiveSymbol(x.name) : x);

/** A root as a textbook writes it: (1 + √5)/2, or π/6 + 2πk. */
export function writtenRoot(root, k) {
  const { varying, constant } = splitTerms(root, k);
  if (varying.length) return written.sum(constant, ...varying);
  const denominators = termsOf(root).map((term) => coefficientOf(term).d);
  if (denominators.length < 2 || denominators.includes(1n) || !isReal(root)) return root;
  const common = denominators.reduce(lcm);
  return written.div(mul(common, root), common);
}
