// The tests of convergence.
import { termExpr } from '../asymptotics/expand.js';
import { knownGrowth, leadingTerm, signAlong, tendencyOf, vanishes } from '../asymptotics/index.js';
import {
  compareScales,
  iteratedLogarithm,
  logOf,
  multiplyScales,
  scalePower,
} from '../asymptotics/scales.js';
import {
  INF,
  MINUS_ONE,
  ONE,
  TWO,
  abs,
  add,
  asOneFraction,
  asPower,
  cos,
  derivative,
  div,
  factorialsIn,
  factorsOf,
  has,
  isCall,
  isConstant,
  isInfinite,
  isPower,
  isZero,
  ln,
  mul,
  neg,
  pow,
  same,
  signOf,
  splitConstant,
  sub,
  writtenAt,
} from '../core/index.js';
import { oscillation, wavesOf } from '../limits/waveRules.js';
import { lim } from '../limits/writing.js';
import { written } from '../notation.js';
import { linearIn } from '../polynomials/index.js';
import { simplify, unrollFactorials } from '../simplify/index.js';
import { precededBy, step } from '../steps.js';
import { alongIndex, shifted, splitRatio } from './terms.js';

/** The answer of a test: whether the series converges, with the lines that show it. */
export const verdict = (converges, name, lines, parts) => ({
  converges,
  steps: [step(`sums.${name}`, null, lines, parts)],
});
const outcome = (converges, test, ...shown) =>
  verdict(converges, `${test}-${converges ? 'converges' : 'diverges'}`, ...shown);
const convergesWhen = (condition, name, lines) => ({
  ...verdict(true, name, [...lines, condition]),
  conditions: [condition],
});
const hasFactorial = (f) => factorialsIn(f).length > 0;
const hasNthPower = (f, n) => factorsOf(f).some((e) => isPower(e) && e.args.every((arg) => has(arg, n)));
const exceedsOne = (e) => same(e, INF) || signOf(sub(e, 1)) === 1;

export function termTest(f, { n }) {
  const at = alongIndex(n);
  const limit = tendencyOf(f, at);
  // The limit of a term with factorials or nth powers is harder to see than that of its ratio or root.
  const easier = !vanishes(f, at) && (hasFactorial(f) || hasNthPower(f, n)) && applyRatioOrRootTest(f, { n });
  if (easier?.converges === false) return easier;
  if (limit) return !isZero(limit) && verdict(false, 'term-test', written.equation(lim(f, at), limit));
  const size = tendencyOf(sizeOfTerm(f, n), at);
  if (size)
    return (
      !isZero(size) && verdict(false, 'term-test', written.equation(lim(written.call('abs', f), at), size))
    );
  return oscillation(f, at) && verdict(false, 'term-test-no-limit', lim(f, at));
}

/** |f| for large n. */
function sizeOfTerm(f, n) {
  const at = alongIndex(n);
  const sizes = factorsOf(f).map((factor) => {
    const [base, exponent] = asPower(factor);
    const sign = signAlong(base, at);
    return pow(sign ? mul(sign, base) : abs(base), exponent);
  });
  return mul(...sizes);
}

export function pSeries(f, { n }) {
  const [base, exponent] = asPower(splitConstant(f, n)[1]);
  if (!same(base, n) || has(exponent, n)) return null;
  if (!isConstant(exponent))
    return convergesWhen(written.relation(neg(exponent), '>', ONE), 'p-series-depends', []);
  const line = written.equation(written.tex('p'), neg(exponent));
  return same(exponent, MINUS_ONE)
    ? verdict(false, 'harmonic', line)
    : outcome(exceedsOne(neg(exponent)), 'p-series', line);
}

export function applyRatioOrRootTest(f, { n }) {
  const magnitude = sizeOfTerm(f, n);
  const approach = alongIndex(n);
  const isRootTest = !hasFactorial(f) && hasNthPower(f, n);
  const nextMagnitude = shifted(magnitude, n, 1);
  const ratioOrRoot = isRootTest
    ? pow(magnitude, div(1, n))
    : unrollFactorials(div(nextMagnitude, magnitude));
  const limit = tendencyOf(ratioOrRoot, approach);
  if (!limit || (!isInfinite(limit) && signOf(sub(limit, 1)) === 0)) return null;
  const definition = isRootTest
    ? written.pow(magnitude, div(1, n))
    : written.div(writtenAt(magnitude, n, add(n, 1)), magnitude);
  const simplified = simplify(ratioOrRoot);
  const forms = has(simplified, n) ? [definition, asOneFraction(simplified)] : [definition];
  const line = written.chain([...forms.map((form) => lim(form, approach)), limit]);
  const name = isRootTest ? 'root' : 'ratio';
  if (isConstant(limit)) return outcome(!exceedsOne(limit), name, line);
  return convergesWhen(written.relation(limit, '<', ONE), `${name}-depends`, [line]);
}

/** Leibniz's and Dirichlet's tests. Whatever is built from powers and logarithms alone is monotonic in the end. */
export function alternatingTest(f, { n }) {
  const at = alongIndex(n);
  const [wave, ...others] = wavesOf(f, at);
  const rest = wave && div(f, wave);
  if (!wave || others.length || has(rest, wave) || !vanishes(rest, at)) return null;
  const line = written.equation(lim(rest, at), 0);
  if (same(splitRatio(wave, n).ratio, MINUS_ONE)) return verdict(true, 'alternating', line);
  const [turn] = (isCall(wave, 'sin', 'cos') && linearIn(wave.args[0], n)) || [];
  return turn && signOf(sub(1, cos(turn))) === 1 && verdict(true, 'dirichlet', line, { wave });
}

/** The p of the p-series to hold a scale against: its own power of n, or one on the same side of 1. */
function powersToTry(scale) {
  const own = logOf(scale).find((term) => !compareScales(term.scale, iteratedLogarithm(1)));
  const p = own && isConstant(own.c) ? neg(own.c) : TWO;
  return [p, ONE, TWO, div(add(p, 1), 2)];
}

export function comparisonTest(f, { n }) {
  const [size, at] = [sizeOfTerm(f, n), alongIndex(n)];
  const lead = leadingTerm(size, at);
  for (const p of lead ? powersToTry(lead.scale) : []) {
    const [model, converges] = [pow(n, neg(p)), exceedsOne(p)];
    const growth = knownGrowth(multiplyScales(lead.scale, scalePower(iteratedLogarithm(0), p)));
    if (growth === null || (converges ? growth > 0 : growth < 0 || !signAlong(f, at))) continue;
    const [quotient, limit] = [written.div(size, model), tendencyOf(div(size, model), at)];
    const parts = { model, p };
    return limit
      ? outcome(converges, 'comparison', written.equation(lim(quotient, at), limit), parts)
      : outcome(converges, 'bound', written.equation(quotient, div(size, model)), parts);
  }
  return null;
}

/** For terms like 1/(n·lnᵖ n), whose integral is a power of a logarithm or the logarithm of one. */
export function integralTest(f, { n }) {
  const at = alongIndex(n);
  const lead = leadingTerm(f, at);
  if (!lead || !isConstant(lead.c)) return null;
  const model = termExpr(lead, at);
  for (const u of [ln(n), ln(ln(n))]) {
    const [base, power] = asPower(div(model, mul(lead.c, derivative(u, n))));
    if (!same(base, u) || !isConstant(power)) continue;
    const integral = mul(lead.c, same(power, MINUS_ONE) ? ln(u) : div(pow(u, add(power, 1)), add(power, 1)));
    const limit = tendencyOf(integral, at);
    const lines = [
      written.equation(written.integral(model, n), integral),
      written.equation(lim(integral, at), limit),
    ];
    const alike = step('sums.same-behaviour', lim(written.div(f, model), at), ONE, { model });
    return precededBy(same(f, model) ? [] : [alike], outcome(!isInfinite(limit), 'integral', lines));
  }
  return null;
}
