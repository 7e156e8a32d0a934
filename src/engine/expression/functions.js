import { ONE, TWO, ZERO } from './tidy.js';
import { add, call, div, mul, neg, number, pow, sub } from './tree.js';

const square = (u) => pow(u, TWO);
const oneOver = (u) => div(ONE, u);
const rootOf = (u) => call('sqrt', u);
const reciprocalOf = (name) => (ar) => (a) => ar.div(ar.one, ar[name](a));
const atReciprocal = (name) => (ar) => (a) => ar[name](ar.div(ar.one, a));

const arcsineSlope = (u) => oneOver(rootOf(sub(ONE, square(u))));
const arctangentSlope = (u) => oneOver(add(ONE, square(u)));
const arcsecantSlope = (u) => oneOver(mul(call('abs', u), rootOf(sub(square(u), ONE))));

// The continuous branch, from 0 to π, that calculus books use.
const arccotangent = (ar) => (a) =>
  ar.sign(a) > 0 ? ar.atan(ar.div(ar.one, a)) : ar.sub(ar.acos(ar.zero), ar.atan(a));

const factorial = (ar) => (a) => {
  if (!ar.isInteger(a) || ar.sign(a) < 0) return ar.from(NaN);
  const last = ar.toNumber(a);
  let product = ar.one;
  for (let factor = 2; factor <= last && ar.isFinite(product); factor++)
    product = ar.mul(product, ar.from(factor));
  return product;
};

/**
 * One entry defines a function everywhere.
 * - `derivative(u)` is f′(u) in radians, before the chain rule.
 * - `value(ar)` computes it, where the arithmetic has no function of the same name.
 * - `angle` says whether it takes or gives an angle, which matters in degrees.
 * - `tex` is its operator, where that is not `\name`. `inverse` is what `name^-1` means.
 */
export const FUNCTIONS = {
  sqrt: { aliases: ['raiz', 'raíz'], derivative: (u) => oneOver(mul(TWO, rootOf(u))) },
  cbrt: { derivative: (u) => oneOver(mul(number(3), call('cbrt', square(u)))) },
  exp: { derivative: (u) => call('exp', u) },
  ln: { derivative: oneOver },
  log: {
    value: (ar) => (a, base) => (ar.isZero(base) ? ar.from(NaN) : ar.div(ar.log10(a), ar.log10(base))),
    derivative: (u, base) => oneOver(mul(u, call('ln', base))),
  },
  abs: { derivative: (u) => call('sign', u) },
  sign: {
    aliases: ['sgn', 'signo'],
    tex: '\\operatorname{sgn}',
    value: (ar) => (a) => (ar.isZero(a) ? ar.zero : ar.div(a, ar.abs(a))),
    derivative: () => ZERO,
  },
  factorial: { value: factorial },

  sin: { aliases: ['sen'], angle: 'taken', inverse: 'asin', derivative: (u) => call('cos', u) },
  cos: { angle: 'taken', inverse: 'acos', derivative: (u) => neg(call('sin', u)) },
  tan: { aliases: ['tg'], angle: 'taken', inverse: 'atan', derivative: (u) => square(call('sec', u)) },
  sec: {
    angle: 'taken',
    inverse: 'asec',
    value: reciprocalOf('cos'),
    derivative: (u) => mul(call('sec', u), call('tan', u)),
  },
  csc: {
    aliases: ['cosec'],
    angle: 'taken',
    inverse: 'acsc',
    value: reciprocalOf('sin'),
    derivative: (u) => neg(mul(call('csc', u), call('cot', u))),
  },
  cot: {
    aliases: ['cotg', 'ctg', 'cotan'],
    angle: 'taken',
    inverse: 'acot',
    value: (ar) => (a) => ar.div(ar.cos(a), ar.sin(a)),
    derivative: (u) => neg(square(call('csc', u))),
  },

  asin: { tex: '\\arcsin', angle: 'given', derivative: arcsineSlope },
  acos: { tex: '\\arccos', angle: 'given', derivative: (u) => neg(arcsineSlope(u)) },
  atan: { tex: '\\arctan', angle: 'given', derivative: arctangentSlope },
  asec: {
    tex: '\\operatorname{arcsec}',
    angle: 'given',
    value: atReciprocal('acos'),
    derivative: arcsecantSlope,
  },
  acsc: {
    tex: '\\operatorname{arccsc}',
    angle: 'given',
    value: atReciprocal('asin'),
    derivative: (u) => neg(arcsecantSlope(u)),
  },
  acot: {
    tex: '\\operatorname{arccot}',
    angle: 'given',
    value: arccotangent,
    derivative: (u) => neg(arctangentSlope(u)),
  },

  sinh: { aliases: ['senh'], inverse: 'asinh', derivative: (u) => call('cosh', u) },
  cosh: { inverse: 'acosh', derivative: (u) => call('sinh', u) },
  tanh: { aliases: ['tgh'], inverse: 'atanh', derivative: (u) => square(call('sech', u)) },
  sech: {
    tex: '\\operatorname{sech}',
    value: reciprocalOf('cosh'),
    derivative: (u) => neg(mul(call('sech', u), call('tanh', u))),
  },
  csch: {
    aliases: ['cosech'],
    tex: '\\operatorname{csch}',
    value: reciprocalOf('sinh'),
    derivative: (u) => neg(mul(call('csch', u), call('coth', u))),
  },
  coth: { aliases: ['cotgh'], value: reciprocalOf('tanh'), derivative: (u) => neg(square(call('csch', u))) },

  asinh: { tex: '\\operatorname{arsinh}', derivative: (u) => oneOver(rootOf(add(square(u), ONE))) },
  acosh: { tex: '\\operatorname{arcosh}', derivative: (u) => oneOver(rootOf(sub(square(u), ONE))) },
  atanh: { tex: '\\operatorname{artanh}', derivative: (u) => oneOver(sub(ONE, square(u))) },
};

export const functionIn = (ar, name) => FUNCTIONS[name].value?.(ar) ?? ar[name];

const INVERSE_PREFIXES = ['a', 'ar', 'arc', 'arg'];

/** Every way to spell a function, with the name it stands for. The factorial is written with `!` alone. */
export const SPELLINGS = new Map(
  Object.entries(FUNCTIONS)
    .filter(([name]) => name !== 'factorial')
    .flatMap(([name, { aliases = [], inverse }]) =>
      [name, ...aliases].flatMap((spelling) => [
        [spelling, name],
        ...(inverse ? INVERSE_PREFIXES.map((prefix) => [prefix + spelling, inverse]) : []),
      ]),
    ),
);
