// Definite integrals from an antiderivative, with limits at the ends that cannot be substituted.
import {
  isCall,
  isConstant,
  isInfinite,
  lettersOf,
  neg,
  somePart,
  sub,
  substitute,
  valueAt,
  writtenAt,
} from '../../core/index.js';
import { parseDecimal } from '../../core/rational.js';
import { written } from '../../notation.js';
import { precededBy, step, stepThrough } from '../../steps.js';
import { isPeriodic } from '../shapes.js';
import { tidyValue } from '../tidy.js';
import { SIDES, limitAtEnd } from './ends.js';
import { breaksPeriodically, isOutOfReach, piecesOf, withSignsOn } from './interval.js';
import { divergent, overPieces } from './pieces.js';
import { bearsOut, estimate, preciseValue } from './quadrature.js';

const CHECKED_REACH = 20;
const ROUNDING_MARGIN = 1e-10;
const CHECKED_MARGIN = 1e-3;

/** Whether quadrature agrees with F, short of the ends that only a limit reaches. */
function isBorneOut(F, { f, x, bounds }, isOpen) {
  if (lettersOf(x, f, ...bounds).length) return true;
  const [a, b] = bounds.map((bound) => valueAt(bound));
  // Far from 0 quadrature misses a narrow peak, or overflows. Only waves have anything new to show out there.
  const reach = isPeriodic(f, x) && b - a < Infinity ? Infinity : CHECKED_REACH;
  const centre = Math.min(Math.max(a, 0), b);
  const [from, to] = [Math.max(a, centre - reach), Math.min(b, centre + reach)];
  const [lead, trail] = isOpen.map((open) => (open ? CHECKED_MARGIN : ROUNDING_MARGIN) * (to - from));
  const ends = [from + lead, to - trail];
  const [low, high] = ends.map((end) => writtenAt(F, x, parseDecimal(String(end))));
  return bearsOut(estimate(f, x, ends), preciseValue(written.sub(high, low)));
}

function differenceAtEnds(F, integral) {
  const { f, x, bounds } = integral;
  const isOpen = bounds.map((end) => isOutOfReach(f, x, end) || isOutOfReach(F, x, end));
  const ends = bounds.map((end, index) =>
    isOpen[index] ? limitAtEnd(F, x, bounds, index) : { value: substitute(F, x, end), steps: [] },
  );
  if (!ends.every(Boolean) || !isBorneOut(F, integral, isOpen)) return null;
  const [problem, [low, high]] = [written.integral(f, x, bounds), ends.map(({ value }) => value)];
  const [start, finish] = bounds.map((end, index) =>
    isOpen[index] ? written.limit(F, x, end, SIDES[index]) : ends[index].value,
  );
  const limits = [
    step('integrals.by-limits', problem, written.sub(finish, start)),
    ...ends[1].steps,
    ...ends[0].steps,
  ];
  if (![low, high].every((end) => end && !isInfinite(end)))
    return divergent('diverges', problem, [high, low && neg(low)], limits);
  const value = tidyValue(sub(high, low));
  const difference = [written.sub(tidyValue(high), tidyValue(low)), value];
  return {
    value,
    steps: isOpen.includes(true)
      ? [...limits, stepThrough('integrals.converges', [problem, ...difference])]
      : [stepThrough('integrals.fundamental-theorem', [problem, written.between(F, bounds), ...difference])],
  };
}

export function byFundamentalTheorem(integral, { antiderivativeOf }) {
  const { f, x, bounds } = integral;
  const found = antiderivativeOf(f);
  const pieces = found && piecesOf(found.value, x, bounds);
  if (!pieces || (!bounds.every(isConstant) && breaksPeriodically(found.value, f, x))) return null;
  const hasSigns = somePart(found.value, (part) => isCall(part, 'sign'));
  const result = overPieces('split-at-jumps', integral, pieces, (piece) =>
    differenceAtEnds(hasSigns ? withSignsOn(found.value, x, piece) : found.value, { f, x, bounds: piece }),
  );
  return precededBy(found.steps, result);
}
