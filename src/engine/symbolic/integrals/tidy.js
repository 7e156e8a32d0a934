// Results as a textbook leaves them.
import {
  E,
  ONE,
  abs,
  add,
  asPower,
  call,
  div,
  expand,
  factorsOf,
  has,
  isCall,
  isConstant,
  isNonNegative,
  isOne,
  isSum,
  ln,
  mul,
  multiplyOut,
  positiveSymbol,
  pow,
  rewrite,
  same,
  signOf,
  splitConstant,
  sub,
  substitute,
  termsOf,
  treeOf,
  withSigns,
  withinEffort,
} from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { cancel, coefficientsOf, countRealRoots, together } from '../polynomials/index.js';
import { shortest, simplify, termToRatios } from '../simplify/index.js';
import { distributed, gathered } from './gather.js';

const EFFORT = { expanding: 30_000, tidying: 400_000 };

// √(x² + 1) + x is positive because its root outweighs the rest.
const isOutweighed = (u) =>
  isSum(u) &&
  u.args.some(
    (term) => isNonNegative(term) && isNonNegative(expand(sub(pow(term, 2), pow(sub(u, term), 2)))),
  );

function isPositivePolynomial(u, x) {
  const p = coefficientsOf(u, x);
  return p?.every(isConstant) && signOf(p[0]) === 1 && countRealRoots(p) === 0;
}

/** Drops the bars around what keeps one sign wherever f is real. */
function withoutNeedlessBars(integral, f, x) {
  const positives = conditionsOf(treeOf(f)).flatMap(({ e, sign }) => (sign === '\\ne' ? [] : [e]));
  const inDomain = (u) => (positives.some((e) => same(e, x)) ? substitute(u, x, positiveSymbol(x.name)) : u);
  const isPositive = (u) =>
    positives.some((e) => same(e, u)) ||
    isNonNegative(inDomain(u)) ||
    isOutweighed(u) ||
    isPositivePolynomial(u, x);
  return withSigns(integral, (u) => [1, -1].find((sign) => isPositive(mul(sign, u))));
}

// c·ln|u/3| is c·ln|u| and a constant, ln(u²) is 2·ln|u|, and ln(u/eˣ) is ln(u) − x.
function plainLogarithm(term, f, x) {
  const [scale, logarithm] = splitConstant(term, x);
  if (!isCall(logarithm, 'ln') || has(f, isSum(logarithm.args[0]) ? logarithm.args[0] : logarithm))
    return term;
  const [base, count] = asPower(logarithm.args[0]);
  const whole = div(
    ...together(isCall(base, 'abs') ? base.args[0] : base).map((side) => splitConstant(side, x)[1]),
  );
  const exponential = factorsOf(whole).find((factor) => asPower(factor)[0] === E) ?? ONE;
  const rest = div(whole, exponential);
  return distributed(mul(scale, count, add(ln(exponential), ln(abs(shortest(cancel(rest), rest))))));
}

const withShortArgument = ({ name, args: [u] }) =>
  call(name, shortest(u, distributed(u), div(...together(u))));

/** An antiderivative of f in its neatest form. It may change by a constant, which C absorbs. */
export function tidy(integral, f, x) {
  function neatTerms(e) {
    const terms = termsOf(e).filter((term) => has(term, x));
    return withoutNeedlessBars(add(...terms.map((term) => termToRatios(plainLogarithm(term, f, x)))), f, x);
  }
  function neatest() {
    const inside = rewrite(integral, (part) => isCall(part) && !has(f, part) && withShortArgument(part));
    const spread = distributed(inside);
    const expanded = withinEffort(EFFORT.expanding, () => add(...termsOf(spread).map(multiplyOut))) ?? spread;
    return shortest(gathered(neatTerms(spread), x), neatTerms(inside), neatTerms(expanded));
  }
  return withinEffort(EFFORT.tidying, neatest) ?? integral;
}

// An odd function of a/|a| is that sign times its value at 1.
const withSignOutside = (part) =>
  isCall(part, 'asin', 'atan') && isOne(pow(part.args[0], 2)) && div(call(part.name, 1), part.args[0]);

/** The value of a definite integral in its shortest form. */
export function tidyValue(value) {
  const e = rewrite(value, withSignOutside);
  return simplify(shortest(withinEffort(EFFORT.expanding, () => expand(e)) ?? e, e));
}
