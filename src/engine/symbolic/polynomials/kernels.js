// Any expression is a polynomial in its kernels: x and sin x in x·sin²x + 1, √x in x − √x, eˣ in e²ˣ − 1.
import {
  TooLarge,
  add,
  asPower,
  coefficientOf,
  expand,
  factorsOf,
  inFactorOrder,
  isNumber,
  isZero,
  mul,
  num,
  pow,
  splitCoefficient,
  termsOf,
} from '../core/index.js';
import { lcm } from '../core/integers.js';
import { fromMonomials, monomialsOf, ringOf } from './monomials.js';

const HIGHEST_DEGREE = 1000n;

/** A term's factors as `{ id, base, unit, count }`, each meaning base^(count·unit) with a positive rational count. */
const piecesOf = (term) =>
  factorsOf(term)
    .filter((factor) => !isNumber(factor))
    .map(asPower)
    .flatMap(([base, exponent]) =>
      termsOf(exponent).map((part) => {
        const [count, unit] = splitCoefficient(part).map((e) =>
          coefficientOf(part).n < 0n ? mul(-1, e) : e,
        );
        return { id: `${base.key}^${unit.key}`, base, unit, count };
      }),
    );

function kernelsOf(pieces) {
  const byId = new Map();
  for (const { id, base, unit, count } of pieces)
    byId.set(id, { id, base, unit, parts: lcm(byId.get(id)?.parts ?? 1n, count.d) });
  const kernels = [...byId.values()];
  const order = inFactorOrder(kernels.map(({ base }) => base));
  return kernels.sort((a, b) => order.indexOf(a.base) - order.indexOf(b.base));
}

/**
 * Writes expressions as polynomials with whole coefficients in shared kernels, after multiplying them all by
 * `scale`. Gives `{ polynomials, scale, ring, count, toExpr }`.
 */
export function inKernels(expressions) {
  const termLists = expressions.map((e) =>
    termsOf(expand(e))
      .filter((term) => !isZero(term))
      .map((term) => ({ coefficient: coefficientOf(term), pieces: piecesOf(term) })),
  );
  const kernels = kernelsOf(termLists.flat().flatMap(({ pieces }) => pieces));
  const scale = termLists.flat().reduce((multiple, { coefficient }) => lcm(multiple, coefficient.d), 1n);

  const monomialOf = ({ coefficient, pieces }) => ({
    coefficient: (coefficient.n * scale) / coefficient.d,
    powers: kernels.map(({ id, parts }) => {
      const count = pieces.find((piece) => piece.id === id)?.count;
      const power = count ? (count.n * parts) / count.d : 0n;
      if (power > HIGHEST_DEGREE) throw new TooLarge();
      return Number(power);
    }),
  });
  const termOf = ({ coefficient, powers }) =>
    mul(
      coefficient,
      ...kernels.map(({ base, unit, parts }, place) =>
        powers[place] ? pow(base, mul(num(powers[place], parts), unit)) : 1,
      ),
    );

  return {
    polynomials: termLists.map((terms) => fromMonomials(terms.map(monomialOf), kernels.length)),
    scale,
    ring: ringOf(kernels.length),
    count: kernels.length,
    toExpr: (p) => add(...monomialsOf(p).map(termOf)),
  };
}
