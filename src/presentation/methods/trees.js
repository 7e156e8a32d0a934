// The parts from which every category builds the trees of its formulas.
import { add, mul, number, pow, sub } from '../../engine/expression/tree.js';
import { operand } from '../worked.js';

export const subscripted = (letter, index, value) => operand(`${letter}_{${index}}`, value);
export const squared = (tree) => pow(tree, number(2));

/** `base` to a whole power, or null for the power 0, which a product leaves out. */
export const raised = (base, power) => (power === 0 ? null : power === 1 ? base : pow(base, number(power)));
export const times = (...factors) => factors.filter(Boolean).reduce((left, right) => mul(left, right));

/** A sum as it is written by hand, where a negated term is subtracted. */
export const added = ([first = number(0), ...rest]) =>
  rest.reduce((left, term) => (term.type === 'neg' ? sub(left, term.args[0]) : add(left, term)), first);
