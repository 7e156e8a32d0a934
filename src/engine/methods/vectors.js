// A vector is an array of an arithmetic's numbers.
import { TIGHT_ULPS, zeroIfNoise } from '../run/roundingNoise.js';

const TIE_ULPS = 64;

export const sumOf = (terms, ar) => terms.reduce(ar.add, ar.zero);
export const productOf = (factors, ar) => factors.reduce(ar.mul, ar.one);
export const meanOf = (x, ar) => ar.div(sumOf(x, ar), ar.from(x.length));

/** The sum of some terms, or 0 where only their rounding error is left. */
export const netOf = (terms, ar) =>
  zeroIfNoise(sumOf(terms, ar), sumOf(terms.map(ar.abs), ar), ar, TIGHT_ULPS);

export const differenceOf = (x, y, ar) => x.map((entry, i) => ar.sub(entry, y[i]));
export const productsOf = (x, y, ar) => x.map((entry, i) => ar.mul(entry, y[i]));

/** Σ xᵢyᵢ over the entries of `x`. */
export const dot = (x, y, ar) => sumOf(productsOf(x, y, ar), ar);

export const normOf = (x, ar) => x.reduce((largest, entry) => ar.max(largest, ar.abs(entry)), ar.zero);
export const distanceOf = (x, y, ar) => normOf(differenceOf(x, y, ar), ar);

export const extentOf = (x, ar) => ({
  low: x.reduce((least, entry) => ar.min(least, entry)),
  high: x.reduce((most, entry) => ar.max(most, entry)),
});

export const sortedBy = (keyOf, items, ar) =>
  items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => Number(ar.lt(b.key, a.key)) - Number(ar.lt(a.key, b.key)))
    .map(({ item }) => item);

/** The place of the first entry of largest size, from `from` on. Rounding does not break a tie. */
export function placeOfLargest(x, ar, from = 0) {
  const margin = ar.add(ar.one, ar.mul(ar.epsilon, ar.from(TIE_ULPS)));
  let place = from;
  for (let i = from + 1; i < x.length; i++) {
    if (ar.gt(ar.abs(x[i]), ar.mul(ar.abs(x[place]), margin))) place = i;
  }
  return place;
}
