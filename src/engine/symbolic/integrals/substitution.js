import {
  UNDEFINED,
  add,
  asPower,
  call,
  coefficientOf,
  derivative,
  distinct,
  div,
  factorsOf,
  has,
  isCall,
  isExponential,
  isNonNegative,
  isNumber,
  isPower,
  isRadical,
  isRational,
  isSum,
  lengthOf,
  mul,
  multiplyOut,
  num,
  partsOf,
  positiveSymbol,
  pow,
  same,
  somePart,
  splitCoefficient,
  splitConstant,
  substitute,
  termsOf,
  valueAt,
  withSigns,
} from '../core/index.js';
import { commonMeasure } from '../core/rational.js';
import { factored, isPolynomial } from '../polynomials/index.js';
import { toSinesAndCosines } from '../simplify/index.js';
import { inTermsOf, replacePowers } from './inTermsOf.js';
import { changeLines, factoredIfShorter } from './plans.js';
import { exponentOf, isSumOfPowers } from './shapes.js';
import { fromTable } from './table.js';

const MOST_TRIES = 3;

// arctan(tan x) is x but for its jumps, which an antiderivative is better without.
function withPlainAngle(integral, u, angle) {
  const share = termsOf(integral)
    .map((term) => div(term, call('atan', u)))
    .find((c) => !has(c, u));
  return share ? add(integral, mul(-1, share, call('atan', u)), mul(share, angle)) : integral;
}

/** The plan of the substitution u = inner, which leaves the integrand `rest`. `more` is further work to show. */
export const substitution = (name, { x, u, inner, rest }, ...more) => ({
  name,
  u,
  rest,
  back: (integral) =>
    substitute(isCall(inner, 'tan') ? withPlainAngle(integral, u, inner.args[0]) : integral, u, inner),
  parts: { u, inner, x },
  work: [...changeLines(u, inner, x), ...more],
});

const exponentsOf = (e, x) =>
  same(asPower(e)[0], x) ? [asPower(e)[1]] : e.args.flatMap((arg) => exponentsOf(arg, x));

// f dx is a function of xᵏ times d(xᵏ) when x·f is a function of xᵏ.
function commonPower(f, x) {
  const exponents = exponentsOf(mul(x, f), x);
  return exponents.length && exponents.every(isNumber) ? [pow(x, commonMeasure(exponents))] : [];
}

/** For each radicand, the root of which all its roots are powers. */
function commonRoots(f, x) {
  const radicals = partsOf(f, (part) => isRadical(part, x)).map(asPower);
  return radicals.map(([base]) => {
    const exponents = radicals.filter(([other]) => same(other, base)).map(([, exponent]) => exponent);
    return pow(base, num(1, commonMeasure(exponents).d));
  });
}

function commonExponential(f, x) {
  const powers = partsOf(f, (part) => isExponential(part, x));
  const exponents = powers.flatMap(({ args }) => termsOf(args[1])).filter((term) => has(term, x));
  if (!powers.length) return [];
  const unit = mul(commonMeasure(exponents.map(coefficientOf)), splitCoefficient(exponents[0])[1]);
  return [pow(powers[0].args[0], unit), ...powers];
}

function innerFunctions(f, x) {
  const nested = partsOf(f, (part) => isCall(part) || isPower(part)).flatMap((part) =>
    isCall(part) ? [part, ...part.args] : part.args,
  );
  const common = [commonPower, commonExponential, commonRoots].flatMap((find) => find(f, x));
  return distinct([...nested, ...common]).filter((inner) => has(inner, x) && !same(inner, x));
}

/** What u = inner makes of f. It is direct when du is at hand, so that x need not be solved for. */
function changeOfVariable(f, x, inner, letter) {
  const u = isNonNegative(inner) ? positiveSymbol(letter.name) : letter;
  const slope = derivative(inner, x);
  const quotient = div(f, slope);
  if (quotient === UNDEFINED) return [];
  const hasSum = factorsOf(slope).some((factor) => isSum(asPower(factor)[0]));
  const forms = distinct([quotient, toSinesAndCosines(quotient), hasSum ? factored(quotient) : quotient]);
  const direct = forms.map((form) => replacePowers(form, inner, u, x)).find((form) => !has(form, x));
  const found = direct ?? inTermsOf(quotient, inner, u, x);
  if (!found) return [];
  const plain = withSigns(found, (v) => isNonNegative(substitute(v, u, inner)) && 1);
  const rest = isRational(plain, u) ? factoredIfShorter(plain) : plain;
  return [
    { x, u, inner, rest, cost: costOf(rest, u, inner, x), isDirect: Boolean(direct) && !isRadical(inner, x) },
  ];
}

// Of two that leave as much to do, the more usual one is taken.
const LESS_USUAL = ['cos', 'sec', 'csc'];

function costOf(rest, u, inner, x) {
  const size = lengthOf(splitConstant(rest, u)[1]) * (isRational(rest, u) || isSumOfPowers(rest, u) ? 1 : 3);
  // A course takes u = √x before u = e^√x, although the second leaves less to do.
  if (isExponential(inner, x) && somePart(rest, (part) => isCall(part, 'ln'))) return 3 * size + 7;
  if (somePart(inner, (part) => isRadical(part, x))) return size + (isRadical(inner, x) ? 6 : 7);
  return size + Number(isCall(inner, ...LESS_USUAL));
}

/** The possible changes of variable, the one that leaves the simplest integrand first. */
function changesOfVariable(f, x, { fresh }) {
  return innerFunctions(f, x)
    .flatMap((inner) => changeOfVariable(f, x, inner, fresh('uwtz')))
    .sort((a, b) => a.cost - b.cost);
}

function isEvident(f, { x, u, inner, rest, isDirect }) {
  if (isDirect && same(asPower(inner)[0], x) && isNumber(inner.args[1])) {
    // A power of x is always direct, but only worth it when f holds a power of x to match.
    const [k, raised] = [valueAt(inner.args[1]), valueAt(exponentOf(f, x)) + 1];
    return k * raised > 0 || k > 2;
  }
  if (isDirect) return !same(splitConstant(inner, x)[1], x);
  if (!isPolynomial(f, x)) return isSumOfPowers(rest, u) || Boolean(fromTable(splitConstant(rest, u)[1], u));
  return 2 * termsOf(multiplyOut(rest)).length < termsOf(multiplyOut(f)).length;
}

function planOf(change) {
  const { x, u, inner, isDirect } = change;
  const solved = !isDirect && inTermsOf(x, inner, u, x);
  const plan = substitution(isRadical(inner, x) ? 'rationalize' : 'substitution', change);
  return solved ? { ...plan, work: [plan.work[0], ...changeLines(x, solved, u)] } : plan;
}

const substitutions = (wanted) => (f, x, search) =>
  changesOfVariable(f, x, search)
    .filter((change) => isEvident(f, change) === wanted)
    .slice(0, MOST_TRIES)
    .map(planOf);

/** Those that one sees at a glance, and those that one tries when nothing else works. */
export const [evidentSubstitutions, otherSubstitutions] = [true, false].map(substitutions);
