// Substitutions that turn a function of sin x and cos x into an algebraic one.
import {
  HALF,
  add,
  derivative,
  div,
  has,
  isRational,
  lengthOf,
  mul,
  pow,
  splitConstant,
  sub,
  substitute,
  symbol,
} from '../core/index.js';
import { written } from '../notation.js';
import { cancel, factored } from '../polynomials/index.js';
import { shortest } from '../simplify/index.js';
import { replacePowers } from './inTermsOf.js';
import { differential } from './plans.js';
import { isSumOfPowers } from './shapes.js';
import { substitution } from './substitution.js';
import { COSINE, SINE, inSineAndCosine } from './trigonometric.js';

const W = symbol('@w');
// With u for the ratio: the sine and the cosine in u and W, and then W², which Pythagoras gives in u alone.
const IN_TERMS_OF = {
  sin: (u, sign) => [u, W, sub(1, mul(sign, u, u))],
  cos: (u, sign) => [W, u, mul(sign, sub(1, mul(u, u)))],
  tan: (u, sign) => [mul(u, W), W, div(1, add(1, mul(sign, u, u)))],
  cot: (u, sign) => [W, mul(u, W), div(1, add(mul(u, u), sign))],
  sec: (u, sign) => [div(W, u), div(1, u), mul(sign, sub(mul(u, u), 1))],
  csc: (u, sign) => [div(1, u), div(W, u), sub(mul(u, u), sign)],
};

const PARTNERS = { sin: 'cos', cos: 'sin', tan: 'sec', cot: 'csc', sec: 'tan', csc: 'cot' };

const withValues = (form, sine, cosine) => substitute(substitute(form, SINE, sine), COSINE, cosine);

function changesToRatios(f, x, { fresh }) {
  const family = inSineAndCosine(f, x);
  if (!family) return [];
  const u = fresh('uwtz');
  const cost = ({ rest, inner }) => lengthOf(splitConstant(rest, u)[1]) - Number(has(f, inner));
  return Object.entries(IN_TERMS_OF)
    .flatMap(([name, inTermsOf]) => {
      const [inner, [sine, cosine, square]] = [family.of(name), inTermsOf(u, family.sign)];
      const quotient = withValues(div(family.form, family.formOf(derivative(inner, x))), sine, cosine);
      const rest = [quotient, cancel(quotient)]
        .map((form) => replacePowers(form, pow(W, 2), square, W))
        .find((form) => !has(form, W));
      const identity = written.equation(...family.pythagoras(PARTNERS[name]));
      return rest ? [{ x, u, inner, identity, rest: shortest(rest, factored(rest), cancel(rest)) }] : [];
    })
    .sort((a, b) => cost(a) - cost(b));
}

const firstChange = (test) => (f, x, search) => {
  const change = changesToRatios(f, x, search).find(test);
  return change && substitution('save-factor', change, change.identity);
};

export const ratioToPowers = firstChange(({ rest, u }) => isSumOfPowers(rest, u));
export const ratioToAlgebraic = firstChange(({ inner }) => /^(sin|cos|tan)/.test(inner.name));

export function weierstrass(f, x, { fresh }) {
  const { form, of, rate, sign } = inSineAndCosine(f, x) ?? {};
  if (sign !== 1 || !isRational(form, SINE) || !isRational(form, COSINE)) return null;
  const u = fresh('tzw');
  const below = add(1, pow(u, 2));
  const [sine, cosine, slope] = [mul(2, u), sub(1, pow(u, 2)), div(2, rate)].map((top) => div(top, below));
  const [inner, rest] = [of('tan', HALF), factored(mul(withValues(form, sine, cosine), slope))];
  return {
    ...substitution('weierstrass', { x, u, inner, rest }),
    work: [
      written.equation(of('sin'), sine),
      written.equation(of('cos'), cosine),
      written.equation(differential(x), differential(u, slope)),
    ],
  };
}
