// Sums with a formula for any bounds.
import {
  INF,
  ONE,
  ZERO,
  add,
  div,
  freshSymbol,
  has,
  isConstant,
  isInfinite,
  isNumber,
  isOne,
  isSum,
  isZero,
  looksNegative,
  mul,
  neg,
  pow,
  same,
  sub,
  substitute,
  writtenAt,
} from '../core/index.js';
import { after } from '../limits/forms.js';
import { limitOf } from '../limits/index.js';
import { written } from '../notation.js';
import { coefficientsOf, factored, isPolynomial } from '../polynomials/index.js';
import { step } from '../steps.js';
import { verdict } from './convergence.js';
import { MOST_PIECES } from './linearity.js';
import { hypergeometricTail, logarithmTail, shiftedCopiesTail, simpleTerms, waveTail } from './tails.js';
import { belowOne, isEndless, shifted, sigma, splitRatio, summed } from './terms.js';

/** T(from) − T(to + 1), where T is taken to vanish at ∞. */
function between(tail, over) {
  const { n, from, to } = over;
  const [first, last] = [substitute(tail, n, from), isEndless(over) ? ZERO : substitute(tail, n, add(to, 1))];
  return { value: sub(first, last), form: written.sum(first, neg(last)) };
}

const unlessOne = (r) => (isConstant(r) ? [] : [written.relation(r, '\\ne', ONE)]);
const conditionsOn = (ratio, over) => (isEndless(over) ? belowOne(ratio) : unlessOne(ratio));

export function constantTerm(f, over) {
  if (has(f, over.n) || (isEndless(over) && !isZero(f))) return null;
  if (isZero(f)) return summed('constant', f, over, ZERO);
  const count = add(sub(over.to, over.from), 1);
  return summed('constant', f, over, mul(count, f), {
    forms: [written.mul(count, f)],
    tail: mul(-1, f, over.n),
  });
}

export function powerSums(f, over) {
  const { n, from, to } = over;
  const tail = isPolynomial(f, n) && hypergeometricTail(f, n);
  if (!tail) return null;
  const m = to.kind === 'symbol' ? to : freshSymbol('nm', f, n);
  const used = coefficientsOf(f, n)
    .map((c, degree) => ({ c, power: pow(n, degree) }))
    .filter(({ c }) => !isZero(c))
    .reverse();
  const whole = { n, from: ONE, to: m };
  const formulas = used.map(({ power }) => factored(between(hypergeometricTail(power, n), whole).value));
  const work = used.map(({ power }, index) => written.equation(sigma(power, whole), formulas[index]));
  const upTo = (end) =>
    written.sum(
      ...used.map(({ c }, index) =>
        written.product(
          c,
          isNumber(end) ? writtenAt(formulas[index], m, end) : substitute(formulas[index], m, end),
        ),
      ),
    );
  const skipped = between(tail, { ...whole, to: sub(from, 1) }).value;
  const form = isZero(skipped) ? upTo(to) : written.sub(upTo(to), skipped);
  const name = isOne(from) || isZero(skipped) ? 'power-sums' : 'power-sums-moved';
  return summed(name, f, over, factored(between(tail, over).value), {
    forms: [form],
    work,
    tail,
    parts: { from, before: sub(from, 1) },
  });
}

export function geometric(f, over) {
  const { n, from, to } = over;
  const { ratio, rest } = splitRatio(f, n);
  if (has(rest, n) || isOne(ratio)) return null;
  const [first, conditions] = [substitute(f, n, from), conditionsOn(ratio, over)];
  if (!conditions)
    return verdict(false, 'geometric-diverges', written.relation(written.call('abs', ratio), '\\ge', 1), {
      ratio,
    });
  const count = !isEndless(over) && add(sub(to, from), 1);
  const gap = written.sub(1, ratio);
  const [name, form, value] = count
    ? [
        'geometric-sum',
        written.product(first, written.div(written.sub(1, written.pow(ratio, count)), gap)),
        div(mul(first, sub(pow(ratio, count), 1)), sub(ratio, 1)),
      ]
    : ['geometric-series', written.div(first, gap), div(first, sub(1, ratio))];
  return summed(name, f, over, value, {
    forms: [form],
    parts: { first, ratio },
    conditions,
    tail: div(f, sub(1, ratio)),
  });
}

const difference = (f, tail, n) =>
  written.equation(
    f,
    written.sum(
      ...(looksNegative(tail) ? [neg(shifted(tail, n, 1)), tail] : [tail, neg(shifted(tail, n, 1))]),
    ),
  );

/** rⁿ times a polynomial, a sine or a cosine. */
export function weightedGeometric(f, over) {
  const { ratio, rest } = splitRatio(f, over.n);
  const isArithmetic = isPolynomial(rest, over.n);
  const conditions = conditionsOn(ratio, over);
  const tail = conditions && (isArithmetic ? hypergeometricTail : waveTail)(f, over.n);
  if (!tail) return null;
  const { value, form } = between(tail, over);
  const split = step(
    `sums.${isArithmetic ? 'arithmetico-geometric' : 'as-difference'}`,
    null,
    difference(f, tail, over.n),
    { ratio },
  );
  const name = isEndless(over) ? 'first-remains' : 'telescoping';
  return after([split], summed(name, f, over, value, { forms: [form], conditions, tail }));
}

function asDifference(f, n) {
  const terms = simpleTerms(f, n);
  const copies = terms.length <= MOST_PIECES && shiftedCopiesTail(terms, n);
  const ordered = [false, true].flatMap((sign) => terms.filter((term) => looksNegative(term) === sign));
  if (copies)
    return [copies, isSum(f) && same(add(...terms), f) ? null : written.equation(f, written.sum(...ordered))];
  const tail = hypergeometricTail(f, n) ?? logarithmTail(f, n);
  return [tail, tail && difference(f, tail, n)];
}

export function telescoping(f, over) {
  const [tail, split] = asDifference(f, over.n);
  if (!tail) return null;
  const finite = isEndless(over) ? { ...over, to: freshSymbol('NM', f, over.n, over.from) } : over;
  const { value, form } = between(tail, finite);
  const partial = after(
    split ? [step('sums.as-difference', null, split)] : [],
    summed('telescoping', f, finite, value, { forms: [form], tail }),
  );
  if (finite === over) return partial;
  const total = limitOf(value, finite.to, INF)?.value;
  if (!total) return null;
  const limit = written.limit(form, finite.to, INF);
  if (isInfinite(total))
    return after(partial.steps, verdict(false, 'partial-sums-diverge', written.equation(limit, total)));
  const vanishing = add(tail, sub(total, substitute(tail, over.n, over.from)));
  return after(partial.steps, summed('partial-sums', f, over, total, { forms: [limit], tail: vanishing }));
}
