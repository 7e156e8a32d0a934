// Sums with a formula for any bounds.
import {
  ONE,
  ZERO,
  add,
  div,
  freshSymbol,
  has,
  isConstant,
  isNumber,
  isOne,
  isZero,
  mul,
  pow,
  same,
  sub,
  substitute,
  writtenAt,
} from '../core/index.js';
import { written } from '../notation.js';
import { coefficientsOf, factored, isPolynomial } from '../polynomials/index.js';
import { verdict } from './convergence.js';
import { hypergeometricTail } from './tails.js';
import { belowOne, isEndless, sigma, splitRatio, summed } from './terms.js';

/** T(from) − T(to + 1), where T is taken to vanish at ∞. */
export function sumFromTail(tail, over) {
  const { n, from, to } = over;
  return sub(substitute(tail, n, from), isEndless(over) ? ZERO : substitute(tail, n, add(to, 1)));
}

const unlessOne = (r) => (isConstant(r) ? [] : [written.relation(r, '\\ne', ONE)]);
export const conditionsOn = (ratio, over) => (isEndless(over) ? belowOne(ratio) : unlessOne(ratio));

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
  const formulas = used.map(({ power }) =>
    factored(sumFromTail(same(power, f) ? tail : hypergeometricTail(power, n), whole)),
  );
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
  const skipped = sumFromTail(tail, { ...whole, to: sub(from, 1) });
  const form = isZero(skipped) ? upTo(to) : written.sub(upTo(to), skipped);
  const isListed = isOne(from) && same(m, to) && same(f, used[0].power);
  const name = isOne(from) || isZero(skipped) ? 'power-sums' : 'power-sums-moved';
  return summed(name, f, over, factored(sumFromTail(tail, over)), {
    forms: [form],
    work: isListed ? [] : work,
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
