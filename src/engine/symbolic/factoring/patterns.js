// The ways to split a sum that a course teaches. Each gives `{ name, pieces, parts?, through? }` or nothing.
import {
  ONE,
  add,
  asPower,
  coefficientOf,
  div,
  expand,
  factorsOf,
  inTermOrder,
  isInteger,
  isNumber,
  isOne,
  isSum,
  isZero,
  looksNegative,
  mul,
  neg,
  num,
  pow,
  same,
  splitCoefficient,
  sqrt,
  sub,
  symbolsOf,
} from '../core/index.js';
import { commonMeasure } from '../core/rational.js';
import { written } from '../notation.js';
import { coefficientsOf, exactQuotient, factorList, linearIn } from '../polynomials/index.js';
import { firstResult } from '../results.js';

const expandsTo = (pieces, sum) => same(expand(mul(...pieces)), sum);

/** The term whose `degree`-th power this is, if it has no roots in it. */
function exactRoot(term, degree) {
  const [coefficient, rest] = splitCoefficient(term);
  const number = pow(coefficient, num(1, degree));
  const powers = isOne(rest)
    ? []
    : factorsOf(rest)
        .map(asPower)
        .map(([base, exponent]) => [base, div(exponent, degree)]);
  const isExact = isNumber(number) && powers.every(([, exponent]) => isInteger(coefficientOf(exponent)));
  return isExact && mul(number, ...powers.map((power) => pow(...power)));
}

/** The greatest factor of all the terms, with the sign of the first. */
function sharedFactor(terms) {
  const powersOf = (term) => factorsOf(splitCoefficient(term)[1]).map(asPower);
  const shared = powersOf(terms[0]).map(([base, exponent]) => {
    const counts = terms.map((term) =>
      div(powersOf(term).find(([other]) => same(other, base))?.[1] ?? 0, exponent),
    );
    if (!counts.every((count) => count.n > 0n)) return ONE;
    return pow(
      base,
      mul(
        exponent,
        counts.reduce((a, b) => (sub(a, b).n < 0n ? a : b)),
      ),
    );
  });
  return [mul(looksNegative(terms[0]) ? -1 : 1, commonMeasure(terms.map(coefficientOf))), mul(...shared)];
}

const dividedTerms = (terms, [number, factor]) => add(...terms.map((term) => div(div(term, factor), number)));

function commonFactor(sum, terms) {
  const isDifference = terms.length === 2 && looksNegative(terms[0]) && !looksNegative(terms[1]);
  const shared = sharedFactor(isDifference ? [terms[1], terms[0]] : terms);
  if (isOne(shared[1]) && (isOne(shared[0]) || multiplyOutFirst(sum))) return null;
  return {
    name: 'common-factor',
    pieces: [...shared, dividedTerms(terms, shared)],
    parts: { common: written.product(...shared) },
  };
}

function twoTerms(sum, terms) {
  if (terms.length !== 2) return null;
  const [first, second] = looksNegative(terms[0]) ? [terms[1], terms[0]] : terms;
  let [a, b] = [exactRoot(first, 2), exactRoot(neg(second), 2)];
  if (a && b) return { name: 'difference-of-squares', pieces: [sub(a, b), add(a, b)], parts: { a, b } };
  [a, b] = [exactRoot(first, 3), exactRoot(second, 3)];
  if (!a || !b) return null;
  const pieces = [add(a, b), add(pow(a, 2), neg(mul(a, b)), pow(b, 2))];
  return looksNegative(second)
    ? { name: 'difference-of-cubes', pieces, parts: { a, b: neg(b) } }
    : { name: 'sum-of-cubes', pieces, parts: { a, b } };
}

function multiplyOutFirst(sum) {
  const expanded = expand(sum);
  return !same(expanded, sum) && { name: 'multiply-out', pieces: [expanded] };
}

function perfectPower(sum, terms) {
  const degree = terms.length - 1;
  const [a, root] =
    degree === 2 || degree === 3 ? [terms[0], terms[degree]].map((term) => exactRoot(term, degree)) : [];
  const b = a && root && [root, neg(root)].find((term) => expandsTo([pow(add(a, term), degree)], sum));
  return (
    b && {
      name: degree === 2 ? 'perfect-square' : 'perfect-cube',
      pieces: [pow(add(a, b), degree)],
      parts: { a, b },
    }
  );
}

// a·u² + b·u·v + c·v², by two numbers whose product is a·c and whose sum is b.
function trinomial(sum, terms) {
  if (terms.length !== 3) return null;
  const [[a, first], [b, middle], [c, last]] = terms.map(splitCoefficient);
  const [u, v] = [exactRoot(first, 2), exactRoot(last, 2)];
  const gap = sqrt(sub(pow(b, 2), mul(4, a, c)));
  if (!u || !v || !same(mul(u, v), middle) || !isNumber(gap)) return null;
  const [p, q] = [sub(b, gap), add(b, gap)].map((twice) => div(twice, 2));
  const pieces = [p, q].map((number) => div(add(mul(a, u), mul(number, v)), commonMeasure([a, number])));
  const through = !isOne(a) && written.sum(terms[0], mul(p, middle), mul(q, middle), terms[2]);
  return {
    name: isOne(a) ? 'trinomial' : 'split-middle-term',
    pieces,
    through,
    parts: { p, q, product: mul(a, c), sum: b },
  };
}

function grouping(sum, terms) {
  for (const partner of terms.length === 4 ? terms.slice(1) : []) {
    const groups = [[terms[0], partner], terms.slice(1).filter((term) => term !== partner)];
    const shared = groups.map(sharedFactor);
    const [common, other] = groups.map((group, place) => dividedTerms(group, shared[place]));
    if (!same(common, other)) continue;
    const outer = shared.map((factors) => mul(...factors));
    const through = written.sum(...outer.map((factor) => written.product(factor, written.brackets(common))));
    return { name: 'grouping', pieces: [common, add(...outer)], through, parts: { common } };
  }
  return null;
}

// u⁴ + 4v⁴ is (u² + 2v²)² − (2uv)², and x² + 2x + 1 − y² is (x + 1)² − y².
function completeSquare(sum, terms) {
  const roots = terms.length <= 4 ? terms.map((term) => exactRoot(term, 2)).filter(Boolean) : [];
  for (const a of roots.flatMap((u, place) =>
    roots.slice(place + 1).flatMap((v) => [add(u, v), sub(u, v)]),
  )) {
    const excess = sub(expand(pow(a, 2)), sum);
    const b = !isSum(excess) && !isZero(excess) && exactRoot(excess, 2);
    if (b)
      return {
        name: 'complete-square',
        pieces: [sub(a, b), add(a, b)],
        through: written.sub(pow(a, 2), excess),
        parts: { a, b },
      };
  }
  return null;
}

function anyFactors(sum) {
  const { coefficient, factors } = factorList(sum);
  if (factors.length < 2 && !(factors[0]?.[1] > 1)) return null;
  const [x, ...others] = symbolsOf(sum);
  const [linear] =
    (x && !others.length && coefficientsOf(sum, x) && factors.find(([base]) => linearIn(base, x))) || [];
  if (!linear)
    return { name: 'whole-factors', pieces: [coefficient, ...factors.map((power) => pow(...power))] };
  const [a, b] = linearIn(linear, x);
  return {
    name: 'rational-root',
    pieces: [linear, exactQuotient(sum, linear)],
    parts: { root: written.equation(x, div(neg(b), a)), factor: linear },
  };
}

const PATTERNS = [
  commonFactor,
  twoTerms,
  multiplyOutFirst,
  perfectPower,
  trinomial,
  grouping,
  completeSquare,
  anyFactors,
];

export const splitOnce = (sum) => firstResult(PATTERNS, sum, inTermOrder(sum.args));
