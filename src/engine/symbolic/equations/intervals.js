// Equations that hold on whole intervals, such as |x| = x.
import { byValue, distinct, fromTree, isCall, isRoot, varyingParts } from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { written } from '../notation.js';
import { pointsInside } from './domainEdges.js';
import { zerosBetween } from './zeros.js';

function writtenStretch(first, last, x) {
  if (first === last && first.isPoint) return written.equation(x, first.from);
  const [afterFirst, beforeLast] = [first, last].map(({ isPoint }) => (isPoint ? '\\le' : '<'));
  if (!last.to) return first.from ? written.relation(x, first.isPoint ? '\\ge' : '>', first.from) : null;
  return written.relation(first.from ? written.relation(first.from, afterFirst, x) : x, beforeLast, last.to);
}

/**
 * The solutions as relations such as −1 ≤ x ≤ 1 ([] for every real number), or null. The line is cut at the
 * `roots` and wherever a root, an absolute value or the domain changes its formula, and each piece is tested.
 */
export function solutionIntervals(typedSides, x, roots, holds) {
  const corners = typedSides.flatMap((side) =>
    varyingParts(fromTree(side), x, (part) => isRoot(part) || isCall(part, 'abs', 'sign')),
  );
  const edges = [...corners.map(({ args }) => args[0]), ...conditionsOf(...typedSides).map(({ e }) => e)];
  const zeros = edges.map((e) => zerosBetween(e, x));
  if (zeros.includes(null)) return null;
  const cuts = distinct([...zeros.flat(), ...roots]).sort(byValue);
  const pieces = [...cuts, null].flatMap((to, place) => [
    { from: cuts[place - 1], to },
    ...(to ? [{ from: to, to, isPoint: true }] : []),
  ]);
  const verdicts = pieces.map(
    ({ from, to, isPoint }) => new Set((isPoint ? [from] : pointsInside(from, to)).map(holds)),
  );
  const isTrue = (place) => verdicts[place]?.has(true);
  if (
    verdicts.some(({ size }) => size > 1) ||
    !pieces.some(({ isPoint }, place) => !isPoint && isTrue(place))
  )
    return null;
  const firsts = pieces.filter((_, place) => isTrue(place) && !isTrue(place - 1));
  const lasts = pieces.filter((_, place) => isTrue(place) && !isTrue(place + 1));
  return firsts.map((first, place) => writtenStretch(first, lasts[place], x)).filter(Boolean);
}
