// Each identity serves the circular functions and the hyperbolic ones, which differ from them only in a sign.
import {
  HYPERBOLIC,
  TRIGONOMETRIC,
  add,
  asPower,
  call,
  div,
  expand,
  factorsOf,
  hyperbolicByDefinition,
  isCall,
  isInteger,
  isSum,
  looksNegative,
  memoize,
  mul,
  neg,
  num,
  partsOf,
  pow,
  rewrite,
  same,
  splitCoefficient,
  sub,
  termsOf,
} from '../core/index.js';
import { commonMeasure } from '../core/rational.js';
import { RATIOS, RECIPROCALS } from '../core/trigonometry.js';

const LARGEST_MULTIPLE = 12n;

export const isTrigonometric = (e) => isCall(e, ...TRIGONOMETRIC, ...HYPERBOLIC);
export const isWave = (e) => isCall(e, 'sin', 'cos', 'sinh', 'cosh');

/** For a call such as cosh(u): its plain name "cos", the sign in cos² + sign·sin² = 1, and its relatives. */
function familyOf({ name }) {
  const suffix = name.slice(3);
  const relative = (plain) => (u) => call(plain + suffix, u);
  return {
    plain: name.slice(0, 3),
    sign: suffix ? -1 : 1,
    relative,
    sine: relative('sin'),
    cosine: relative('cos'),
  };
}

export const toSinesAndCosines = (e) =>
  rewrite(e, (part) => {
    if (!isTrigonometric(part)) return null;
    const { plain, sine, cosine } = familyOf(part);
    return RATIOS[plain](sine(part.args[0]), cosine(part.args[0]));
  });

/** The call f(a + b + …) by the addition formulas. */
function ofAngles(part, angles) {
  const { plain, sign, sine, cosine, relative } = familyOf(part);
  if (plain === 'tan' && angles.length === 2) {
    const [a, b] = angles.map(relative('tan'));
    return div(add(a, b), sub(1, mul(sign, a, b)));
  }
  const turn = ([s, c], [t, d]) => [add(mul(s, d), mul(c, t)), sub(mul(c, d), mul(sign, s, t))].map(expand);
  return RATIOS[plain](...angles.map((angle) => [sine(angle), cosine(angle)]).reduce(turn));
}

export const splitAngleSum = (part) =>
  isTrigonometric(part) && isSum(part.args[0]) && ofAngles(part, part.args[0].args);

/** f(n·u) in functions of u, where u has the coefficient `unit`. */
export function splitMultipleAngle(part, unit = num(1)) {
  if (!isTrigonometric(part)) return null;
  const count = div(splitCoefficient(part.args[0])[0], unit);
  const splits =
    isInteger(count) && count.n > 1n && count.n <= LARGEST_MULTIPLE && part.args[0].kind !== 'number';
  return splits && ofAngles(part, new Array(Number(count.n)).fill(div(part.args[0], count)));
}

/** Writes sin 4x beside cos 2x in functions of 2x. */
export function toCommonAngle(e) {
  const angles = partsOf(e, isTrigonometric).map(({ args }) => splitCoefficient(args[0]));
  return rewrite(e, (part) => {
    if (!isTrigonometric(part)) return null;
    const [count, rest] = splitCoefficient(part.args[0]);
    const counts = angles.filter((angle) => same(angle[1], rest)).map((angle) => angle[0]);
    return splitMultipleAngle(part, commonMeasure([count, ...counts]));
  });
}

const SQUARES = {
  sin: (square, sign) => mul(sign, sub(1, square('cos'))),
  cos: (square, sign) => sub(1, mul(sign, square('sin'))),
  tan: (square, sign) => mul(sign, sub(square('sec'), 1)),
  sec: (square, sign) => add(1, mul(sign, square('tan'))),
  cot: (square, sign) => sub(square('csc'), sign),
  csc: (square, sign) => add(square('cot'), sign),
};

/** Replaces the squares of the function `name` by the Pythagorean identity. */
export const withoutSquaresOf = (name, e) =>
  rewrite(e, (part) => {
    const [base, count] = asPower(part);
    if (!isCall(base, name, `${name}h`) || !isInteger(count) || count.n < 2n) return null;
    const { sign, relative } = familyOf(base);
    const square = SQUARES[name]((other) => pow(relative(other)(base.args[0]), 2), sign);
    return mul(pow(square, count.n / 2n), pow(base, count.n % 2n));
  });

function productOfWaves(first, second) {
  const [f, g] = familyOf(first).plain === 'sin' ? [first, second] : [second, first];
  const { sign, sine, cosine } = familyOf(f);
  const [total, gap] = [add(f.args[0], g.args[0]), sub(f.args[0], g.args[0])];
  if (f.name !== g.name) return div(add(sine(total), sine(gap)), 2);
  return div(
    familyOf(f).plain === 'cos'
      ? add(cosine(gap), cosine(total))
      : mul(sign, sub(cosine(gap), cosine(total))),
    2,
  );
}

/** Turns all products and powers of sines and cosines into sums of single ones. */
export const productsToSums = (e) => add(...termsOf(expand(e)).map(convertProductToSum));

const convertProductToSum = memoize((term) => {
  const sinusoids = factorsOf(term)
    .map(asPower)
    .filter(([base, count]) => isWave(base) && isInteger(count) && count.n > 0n)
    .flatMap(([base, count]) => (count.n > 1n ? [base, base] : [base]));
  const [first, second] = sinusoids.filter(
    (sinusoid) => familyOf(sinusoid).sign === familyOf(sinusoids[0]).sign,
  );
  return second ? productsToSums(mul(div(term, mul(first, second)), productOfWaves(first, second))) : term;
});

// For a denominator: the numerator with which it makes a ratio, and that ratio.
const QUOTIENTS = { sin: ['cos', 'cot'], cos: ['sin', 'tan'] };

// sin/cos is tan, and 1/cos is sec.
export function termToRatios(term) {
  const powers = factorsOf(term).map(asPower);
  const below = powers.find(
    ([base, count]) => isTrigonometric(base) && isInteger(count) && looksNegative(count),
  );
  if (!below) return term;
  const [base, count] = [below[0], neg(below[1])];
  const { plain, relative } = familyOf(base);
  const of = (name) => relative(name)(base.args[0]);
  const [partner, ratio] = QUOTIENTS[plain] ?? [];
  const above =
    partner && powers.find(([other, n]) => same(other, of(partner)) && isInteger(n) && n.n > 0n)?.[1];
  const one = mul(base, above ? div(of(ratio), of(partner)) : of(RECIPROCALS[plain]));
  return termToRatios(mul(term, pow(one, above?.n < count.n ? above : count)));
}

export const toExponentials = (e) =>
  rewrite(e, (part) => isCall(part, ...HYPERBOLIC) && hyperbolicByDefinition(part.name, part.args[0]));
