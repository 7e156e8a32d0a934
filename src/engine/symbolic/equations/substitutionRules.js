// Equations that are simpler in another unknown: t = eˣ, t = ∛x, t = sin x.
import {
  add,
  asPower,
  div,
  expand,
  has,
  isCall,
  isConstant,
  isNumber,
  isPower,
  isReciprocal,
  isRoot,
  ln,
  looksNegative,
  mapArgs,
  mul,
  neg,
  num,
  partsOf,
  pow,
  same,
  substitute,
  valueAt,
  varyingParts,
} from '../core/index.js';
import { lcm } from '../core/integers.js';
import { commonMeasure } from '../core/rational.js';
import { newUnknown, splitTerms } from './shapes.js';

const replaced = (e, replacement) => replacement(e) || mapArgs(e, (arg) => replaced(arg, replacement));

function inExponential(e, x, t) {
  const powers = varyingParts(e, x, (part) => isPower(part) && !has(part.args[0], x))
    .map((power) => {
      const { varying, constant } = splitTerms(expand(power.args[1]), x);
      return { power, base: power.args[0], exponent: add(...varying), constant };
    })
    .sort((a, b) => valueAt(a.base) - valueAt(b.base));
  if (!powers.length) return null;
  const { base } = powers[0];
  const exponent = looksNegative(powers[0].exponent) ? neg(powers[0].exponent) : powers[0].exponent;
  const rates = powers.map((each) => div(mul(each.exponent, ln(each.base)), mul(exponent, ln(base))));
  if (!rates.every(isNumber)) return null;
  const unit = commonMeasure(rates);
  const inT = new Map(
    powers.map((each, place) => [
      each.power.key,
      mul(pow(each.base, each.constant), pow(t, div(rates[place], unit))),
    ]),
  );
  return { kernel: pow(base, mul(unit, exponent)), reduced: replaced(e, (part) => inT.get(part.key)) };
}

function inRoot(e, x, t) {
  const roots = varyingParts(e, x, isRoot);
  if (!roots.length) return null;
  const [radicand] = roots[0].args;
  const index = roots.map(({ args }) => args[1].d).reduce(lcm);
  const inT = (part) =>
    same(asPower(part)[0], radicand) && isNumber(asPower(part)[1]) && pow(t, mul(index, asPower(part)[1]));
  const reduced = replaced(e, inT);
  return (
    !varyingParts(reduced, t, (part) => isRoot(part) || isCall(part)).length && {
      kernel: pow(radicand, num(1, index)),
      reduced,
    }
  );
}

// Where ln(u) comes divided by ln(b), the new unknown is the logarithm to the base b.
function inCall(e, call, t) {
  const isBase = (part) => isReciprocal(part) && isCall(part.args[0], 'ln') && isConstant(part);
  const scale = (isCall(call, 'ln') && partsOf(e, isBase)[0]?.args[0]) || 1;
  return { kernel: div(call, scale), reduced: substitute(e, call, mul(scale, t)) };
}

/** `{ t, kernel, reduced }` when `e` depends on x only through one kernel, and is `reduced` with t in its place. */
export function inOneKernel(e, x) {
  const t = newUnknown(e);
  const inCalls = varyingParts(e, x, isCall)
    .reverse()
    .map((call) => inCall(e, call, t));
  const found = [...inCalls, inExponential(e, x, t), inRoot(e, x, t)].find(
    (each) => each && !has(each.reduced, x),
  );
  return found && { t, ...found };
}

export function substitutionRule({ e, x }) {
  const { t, kernel, reduced } = inOneKernel(e, x) ?? {};
  return (
    t && { name: 'substitute', parts: { t, kernel }, change: { t, kernel }, branches: [[reduced, num(0)]] }
  );
}
