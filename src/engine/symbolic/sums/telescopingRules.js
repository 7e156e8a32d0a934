// Sums whose terms are differences, so that all but the ends cancel.
import {
  INF,
  UNDEFINED,
  add,
  freshSymbol,
  isInfinite,
  looksNegative,
  neg,
  same,
  sub,
  substitute,
} from '../core/index.js';
import { findLimit } from '../limits/index.js';
import { written } from '../notation.js';
import { isPolynomial } from '../polynomials/index.js';
import { applied, precededBy, step } from '../steps.js';
import { verdict } from './convergence.js';
import { conditionsOn, sumFromTail } from './formulaRules.js';
import { MOST_PIECES } from './linearity.js';
import { hypergeometricTail, logarithmTail, shiftedCopiesTail, simpleTerms, waveTail } from './tails.js';
import { isEndless, splitRatio, summed } from './terms.js';
import { simplifySum } from './tidy.js';

const T = (index) => applied('T', index);

/** How a term is shown to be T(n + 1) − T(n), and what is left of its sum up to an index. */
const byAntidifference = (name, f, tail, { n, from }, parts) => ({
  tail,
  steps: [
    step(`sums.${name}`, f, written.sub(T(add(n, 1)), T(n)), parts, [
      written.equation(T(n), simplifySum(neg(tail), { to: n, from })),
    ]),
  ],
  upTo: (last) => written.sub(T(add(last, 1)), T(from)),
});

/** The same for a term that is a sum of shifted copies: its first and last terms are written out. */
function byCopies(f, { n, from }) {
  const terms = simpleTerms(f, n);
  const isReal = [0, 1].every((k) => substitute(add(...terms), n, add(from, k)) !== UNDEFINED);
  const tail = isReal && terms.length <= MOST_PIECES && shiftedCopiesTail(terms, n);
  if (!tail) return null;
  const ordered = [false, true].flatMap((sign) => terms.filter((term) => looksNegative(term) === sign));
  const termAt = (k) => written.brackets(written.sum(...ordered.map((term) => substitute(term, n, k))));
  return {
    tail,
    steps: same(add(...terms), f) ? [] : [step('sums.as-difference', f, written.sum(...ordered))],
    upTo: (last) => written.sum(termAt(from), termAt(add(from, 1)), written.dots, termAt(last)),
  };
}

function collapsed(f, { tail, steps, upTo }, over, conditions) {
  const [name, form] = isEndless(over)
    ? ['first-remains', written.neg(T(over.from))]
    : ['telescoping', upTo(over.to)];
  return precededBy(
    steps,
    summed(name, f, over, sumFromTail(tail, over), { forms: [form], conditions, tail }),
  );
}

/** rⁿ times a polynomial, a sine or a cosine. */
export function weightedGeometric(f, over) {
  const { ratio, rest } = splitRatio(f, over.n);
  const [name, tailOf] = isPolynomial(rest, over.n)
    ? ['arithmetico-geometric', hypergeometricTail]
    : ['as-difference', waveTail];
  const conditions = conditionsOn(ratio, over);
  const tail = conditions && tailOf(f, over.n);
  return tail && collapsed(f, byAntidifference(name, f, tail, over, { ratio }), over, conditions);
}

function asDifference(f, over) {
  const copies = byCopies(f, over);
  const tail = !copies && (hypergeometricTail(f, over.n) ?? logarithmTail(f, over.n));
  return tail ? byAntidifference('as-difference', f, tail, over) : copies;
}

export function telescoping(f, over) {
  const { n, from } = over;
  const difference = asDifference(f, over);
  if (!difference || !isEndless(over)) return difference && collapsed(f, difference, over);
  const last = freshSymbol('NM', f, n, from);
  const { value, steps, tail } = collapsed(f, difference, { ...over, to: last }) || {};
  const total = value && findLimit(value, last, INF)?.value;
  if (!total) return null;
  const limit = written.limit(value, last, INF);
  if (isInfinite(total))
    return precededBy(steps, verdict(false, 'partial-sums-diverge', written.equation(limit, total)));
  const vanishing = add(tail, sub(total, substitute(tail, n, from)));
  return precededBy(steps, summed('partial-sums', f, over, total, { forms: [limit], tail: vanishing }));
}
