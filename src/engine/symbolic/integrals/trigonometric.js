// Powers and products of the circular functions, and of the hyperbolic ones, for which `sign` is −1.
import {
  add,
  call,
  derivative,
  div,
  expand,
  has,
  isInteger,
  isSum,
  isZero,
  mul,
  pow,
  same,
  sub,
  substitute,
  symbol,
  termsOf,
  varyingParts,
} from '../core/index.js';
import { written } from '../notation.js';
import { linearIn, lowestTerms } from '../polynomials/index.js';
import { isTrigonometric, termToRatios, toSinesAndCosines, withoutSquaresOf } from '../simplify/index.js';
import { rewriting } from './plans.js';
import { exponentOf } from './shapes.js';

const HIGHEST_EVEN_POWER = 24;

export const [SINE, COSINE] = ['@s', '@c'].map(symbol);

/** f as `form`, in the letters SINE and COSINE, when x appears only in functions of one linear angle. */
export function inSineAndCosine(f, x) {
  const calls = varyingParts(f, x, isTrigonometric);
  const angle = calls[0]?.args[0];
  const [rate] = (angle && linearIn(angle, x)) ?? [];
  if (!rate) return null;
  const suffix = calls[0].name.slice(3);
  const of = (name, multiple = 1) => call(name + suffix, mul(multiple, angle));
  const formOf = (e) => substitute(substitute(toSinesAndCosines(e), of('sin'), SINE), of('cos'), COSINE);
  const pythagoras = (name) => [pow(of(name), 2), withoutSquaresOf(name, pow(of(name), 2))];
  const form = formOf(f);
  return has(form, x) ? null : { form, formOf, of, pythagoras, rate, sign: suffix ? -1 : 1 };
}

/** The same, with the whole numbers m and n, when f is sinᵐ·cosⁿ. */
function asMonomial(f, x) {
  const family = inSineAndCosine(f, x);
  if (!family) return null;
  const [m, n] = [SINE, COSINE].map((letter) => exponentOf(family.form, letter));
  const isWhole = isInteger(m) && isInteger(n) && same(family.form, mul(pow(SINE, m), pow(COSINE, n)));
  return isWhole ? { ...family, m: Number(m.n), n: Number(n.n) } : null;
}

const forMonomials = (rule) => (f, x) => {
  const monomial = asMonomial(f, x);
  return monomial && rule(monomial, f);
};

const inRatios = (e) => add(...termsOf(expand(e)).map((term) => termToRatios(toSinesAndCosines(term))));
const byIdentity = (name, rest, ...identities) => ({
  name,
  rest: inRatios(rest),
  work: identities.map((sides) => written.equation(...sides)),
});

export const asRatios = forMonomials(
  ({ m, n }, f) => m + n <= 0 && m * n <= 0 && rewriting('to-ratios', f, inRatios(f)),
);

export const tangentPower = forMonomials(({ m, n, pythagoras }, f) => {
  if (m + n !== 0 || Math.abs(m) < 2) return null;
  const [square, other] = pythagoras(m > 0 ? 'tan' : 'cot');
  return byIdentity('pythagorean', mul(div(f, square), other), [square, other]);
});

export const evenPowers = forMonomials(({ m, n, of, sign }) => {
  if (m < 0 || n < 0 || m % 2 || n % 2 || m + n > HIGHEST_EVEN_POWER) return null;
  const squares = [
    [pow(of('sin'), 2), div(sub(1, of('cos', 2)), 2 * sign)],
    [pow(of('cos'), 2), div(add(1, of('cos', 2)), 2)],
  ];
  const rest = mul(pow(squares[0][1], m / 2), pow(squares[1][1], n / 2));
  return byIdentity('half-angle', rest, ...squares.filter((_, index) => [m, n][index]));
});

/** An odd power of the secant or the cosecant, lowered by two. */
export const secantPower = forMonomials(({ m, n, of, sign, rate }) => {
  const count = -(m + n);
  if (m * n !== 0 || count < 3 || count % 2 === 0) return null;
  const lower = pow(of(m ? 'csc' : 'sec'), count - 2);
  return {
    name: 'reduction',
    known: div(mul(lower, m ? mul(-1, of('cot')) : of('tan')), mul(count - 1, rate)),
    rest: div(mul(m ? sign : 1, count - 2, lower), count - 1),
    parts: { u: lower, dv: pow(of(m ? 'csc' : 'sec'), 2) },
  };
});

/** The quotients that no substitution makes a sum of powers. */
export const splitQuotient = forMonomials(({ m, n, of, sign, pythagoras }, f) => {
  const one = add(pow(of('cos'), 2), mul(sign, pow(of('sin'), 2)));
  if (m < 0 && n < 0) return byIdentity('pythagorean', mul(f, one), [1, one]);
  if (m * n >= 0 || Math.max(m, n) % 2) return null;
  const above = m > 0 ? 'sin' : 'cos';
  return byIdentity('pythagorean', withoutSquaresOf(above, toSinesAndCosines(f)), pythagoras(above));
});

/** (a·sin + b·cos)/(c·sin + d·cos): the numerator is a multiple of the denominator plus one of its derivative. */
export function linearQuotient(f, x) {
  const { form, of, sign } = inSineAndCosine(f, x) ?? {};
  if (sign !== 1) return null;
  const sides = lowestTerms(form);
  const pairs = sides.map((side) => [SINE, COSINE].map((letter) => derivative(side, letter)));
  const isLinear = ([p, q], index) =>
    ![p, q].some((e) => has(e, SINE) || has(e, COSINE)) &&
    same(sides[index], expand(add(mul(p, SINE), mul(q, COSINE))));
  if (!pairs.every(isLinear) || !isSum(sides[1])) return null;
  const [[a, b], [c, d]] = pairs;
  const [below, turned] = [
    add(mul(c, of('sin')), mul(d, of('cos'))),
    sub(mul(c, of('cos')), mul(d, of('sin'))),
  ];
  const [whole, share] = [add(mul(a, c), mul(b, d)), sub(mul(b, c), mul(a, d))].map((e) =>
    div(e, add(mul(c, c), mul(d, d))),
  );
  return {
    name: 'linear-quotient',
    terms: [whole, mul(share, turned, pow(below, -1))].filter((e) => !isZero(e)),
    parts: { below },
  };
}
