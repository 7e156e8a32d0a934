// Questions about the shape of an Expr that rules of every subject ask.
import { E, factorsOf, has, isCall, isInteger, isPower, partsOf, somePart } from './expr.js';

/** Whether it is written below the line: a power whose exponent is a negative number. */
export const isReciprocal = (e) => isPower(e) && e.args[1].n < 0n;

export const isRoot = (e) => isPower(e) && e.args[1].d > 1n && e.args[0] !== E;

export const hasSquareRoot = (term) => factorsOf(term).some((e) => isRoot(e) && e.args[1].d === 2n);

export const isExponential = (e, x) => isPower(e) && has(e.args[1], x);

export const isRadical = (e, x) => isPower(e) && e.args[1].d > 1n && has(e, x);

export const isAlgebraic = (e, x) =>
  !somePart(e, (part) => isExponential(part, x) || (isCall(part) && has(part, x)));

export const isRational = (e, x) =>
  isAlgebraic(e, x) && !somePart(e, (part) => isPower(part) && !isInteger(part.args[1]) && has(part, x));

/** The parts of `e` that hold x and pass `test`. */
export const varyingParts = (e, x, test) => partsOf(e, (part) => test(part) && has(part, x));

/** The expressions whose sign f depends on. */
export const signedParts = (f, x) =>
  varyingParts(f, x, (part) => isCall(part, 'abs', 'sign')).map(({ args }) => args[0]);

export const factorialsIn = (e) => partsOf(e, (part) => isCall(part, 'factorial'));
