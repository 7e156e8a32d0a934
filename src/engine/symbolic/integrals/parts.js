import {
  ONE,
  add,
  asPower,
  derivative,
  div,
  expand,
  factorsOf,
  has,
  isAlgebraic,
  isCall,
  isExponential,
  isInteger,
  isOne,
  isSum,
  isZero,
  lengthOf,
  mul,
  neg,
  somePart,
  splitConstant,
  sub,
  termsOf,
} from '../core/index.js';
import { written } from '../notation.js';
import { coefficientsOf, factored, isPolynomial } from '../polynomials/index.js';
import { isWave } from '../simplify/index.js';
import { step } from '../steps.js';
import { differential, factoredIfShorter, writtenIntegral } from './plans.js';
import { fromTable } from './table.js';

const SIMPLER_DERIVED = 'ln asin acos atan acot asec acsc asinh acosh atanh'.split(' ');
const LEAST_TABULAR_DEGREE = 3;

const productOf = (f, test) => mul(...factorsOf(f).filter(test));

function tableIntegral(f, x) {
  const [constant, rest] = splitConstant(f, x);
  const plan = fromTable(rest, x);
  return plan && mul(constant, plan.known);
}

function partsPlan(f, x, u, v) {
  const slope = factoredIfShorter(derivative(u, x));
  const [first, second] = ('uv'.includes(x.name) ? ['U', 'V'] : ['u', 'v']).map((name) => written.tex(name));
  return {
    name: 'by-parts',
    known: mul(u, v),
    rest: factoredIfShorter(neg(mul(v, slope))),
    parts: { u, dv: div(f, u) },
    work: [
      written.equation(first, u),
      written.equation(differential(second), differential(x, div(f, u))),
      written.equation(differential(first), differential(x, slope)),
      written.equation(second, v),
    ],
  };
}

/** The factor to differentiate: a logarithm or an inverse function if there is one, else the polynomial. */
function factorToDifferentiate(f, x) {
  const inverse = productOf(f, (factor) => {
    const [base, count] = asPower(factor);
    return isCall(base, ...SIMPLER_DERIVED) && isInteger(count) && count.n > 0n;
  });
  return isOne(inverse) ? productOf(f, (factor) => isPolynomial(factor, x)) : inverse;
}

export function byParts(f, x, { integrate }) {
  const u = factorToDifferentiate(f, x);
  const v = !isOne(u) && !isAlgebraic(f, x) && integrate(div(f, u), x);
  // A new logarithm in v only makes the next integral harder.
  if (!v || somePart(v.value, (part) => isCall(part, 'ln') && has(part, x) && !has(f, part))) return null;
  const isPlain = isPolynomial(v.value, x) || v.steps.length < 2;
  return { ...partsPlan(f, x, u, v.value), earlier: isPlain ? [] : v.steps };
}

/** A polynomial of high degree times an exponential or a wave: all the rounds of parts in one table. */
export function repeatedParts(f, x) {
  let u = productOf(f, (factor) => isPolynomial(factor, x));
  let v = div(f, u);
  const repeats = (isWave(v) || isExponential(v, x)) && fromTable(v, x);
  if (!repeats || coefficientsOf(u, x).length <= LEAST_TABULAR_DEGREE) return null;
  const [terms, work] = [[], []];
  for (let sign = 1; !isZero(u); sign = -sign, u = expand(derivative(u, x))) {
    v = tableIntegral(v, x);
    const product = written.mul(written.brackets(u), written.brackets(v));
    terms.push(mul(sign, u, v));
    work.push(written.equation(sign > 0 ? product : written.neg(product), terms.at(-1)));
  }
  return { name: 'repeated-parts', known: add(...terms), work };
}

function roundOnWave(f, x) {
  const wave = factorsOf(f).find((factor) => isCall(factor, 'sin', 'cos'));
  const v = wave && tableIntegral(div(f, wave), x);
  return v && partsPlan(f, x, wave, v);
}

/** Two rounds of parts bring the integral back, and the equation is solved for it. */
export function cyclicParts(f, x) {
  const first = roundOnWave(f, x);
  const [scale, middle] = first ? splitConstant(first.rest, x) : [];
  const second = middle && roundOnWave(middle, x);
  const ratio = second && div(mul(scale, second.rest), f);
  if (!ratio || has(ratio, x) || isOne(ratio)) return null;
  const round = (g, { name, known, rest, parts, work }) =>
    step(
      `integrals.${name}`,
      written.integral(g, x),
      written.sum(known, writtenIntegral(rest, x)),
      parts,
      work,
    );
  const [gathered, unknown] = [add(first.known, mul(scale, second.known)), written.tex('I')];
  return {
    name: 'cyclic-parts',
    known: factored(div(gathered, sub(1, ratio))),
    earlier: [round(f, first), round(middle, second)],
    work: [written.equation(unknown, written.sum(gathered, written.product(ratio, unknown)))],
  };
}

/** Ways `[u, v]` to read a term as u·v′, where v′ is one of its factors, alone or with x. */
function readings(term, x) {
  return [ONE, ...factorsOf(splitConstant(term, x)[1])].flatMap((factor) => {
    const v = isExponential(factor, x) ? factor : tableIntegral(factor, x);
    return v ? [[div(term, isExponential(factor, x) ? derivative(v, x) : factor), v]] : [];
  });
}

/** Parts on one term of a sum, chosen so that the new integral cancels other terms. */
export function cancellingParts(f, x) {
  if (!isSum(f)) return null;
  return f.args.flatMap((term) =>
    readings(term, x).flatMap(([u, v]) => {
      const rest = expand(sub(f, derivative(mul(u, v), x)));
      const isShorter = isZero(rest) || termsOf(rest).length < f.args.length - 1;
      return isShorter
        ? [{ ...partsPlan(term, x, u, v), name: 'cancelling-parts', rest, parts: { term } }]
        : [];
    }),
  );
}

/** Parts with the denominator as dv, when du then cancels it, as in x·eˣ/(x + 1)². */
export function partsOnDenominator(f, x) {
  const dv = !isAlgebraic(f, x) && factorsOf(f).find((factor) => asPower(factor)[1].n < -1n);
  const v = dv && tableIntegral(dv, x);
  const plan = v && partsPlan(f, x, div(f, dv), v);
  return plan && lengthOf(plan.rest) < lengthOf(div(f, dv)) && plan;
}
