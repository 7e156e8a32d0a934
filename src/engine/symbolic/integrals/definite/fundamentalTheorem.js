// A result is `{ value, steps }`, or `{ diverges: true, value, steps }` where the value is ±∞ or null.
import { approachOf } from '../../asymptotics/index.js';
import {
  INF,
  MINUS_INF,
  add,
  div,
  isCall,
  isConstant,
  isInfinite,
  isPositiveSymbol,
  ln,
  mul,
  neg,
  same,
  signOf,
  somePart,
  sub,
  substitute,
  valueAt,
  writtenAt,
} from '../../core/index.js';
import { ofDecimal } from '../../core/rational.js';
import { approaches } from '../../limits/check.js';
import { limitOf } from '../../limits/index.js';
import { letterSamples } from '../../limits/samples.js';
import { written } from '../../notation.js';
import { step, stepThrough } from '../../steps.js';
import { isPeriodic } from '../shapes.js';
import { tidyValue } from '../tidy.js';
import { breaksPeriodically, isOutOfReach, lettersOf, piecesOf, withSignsOn } from './interval.js';
import { bearsOut, estimate, preciseValue } from './quadrature.js';

const SIDES = ['right', 'left'];
const CHECKED_REACH = 20;
const ROUNDING_MARGIN = 1e-10;
const CHECKED_MARGIN = 1e-3;

function limitAtEnd(e, x, bounds, index) {
  const found = limitOf(e, x, bounds[index], SIDES[index]);
  const positives = lettersOf(x, e, bounds[index]).filter(isPositiveSymbol);
  const fits = (at) => positives.every(({ name }) => at[name] > 0);
  const samples = letterSamples(x, [e, bounds[index]], fits);
  const approach = approachOf(x, bounds[index], SIDES[index]);
  return !found?.value || approaches(e, approach, found.value, samples) ? found : null;
}

/** The result for a sum of parts of which some are infinite, or null where they have no value. */
function divergent(name, problem, parts, steps) {
  const [first, ...others] = parts.filter((part) => !part || isInfinite(part));
  const value = first && others.every((other) => other && same(other, first)) ? first : null;
  return { diverges: true, value, steps: [...steps, step(`integrals.${name}`, problem, value)] };
}

/** The sum of `integrateOver(piece)` for all the pieces. One divergent piece settles it. */
export function overPieces(name, { f, x, bounds }, pieces, integrateOver) {
  if (pieces.length === 1) return integrateOver(bounds);
  const [problem, results] = [written.integral(f, x, bounds), pieces.map(integrateOver)];
  const split = written.sum(...pieces.map((piece) => written.integral(f, x, piece)));
  const points = pieces.slice(1).map(([from]) => written.equation(x, from));
  const steps = [
    step(`integrals.${name}`, problem, split, { points }),
    ...results.flatMap((one) => one?.steps ?? []),
  ];
  const values = results.map((one) => one?.value);
  if (results.some((one) => one?.diverges)) return divergent('divergent-piece', problem, values, steps);
  if (!results.every(Boolean)) return null;
  const value = tidyValue(add(...values));
  return {
    value,
    steps: [...steps, stepThrough('integrals.add-pieces', [problem, written.sum(...values), value])],
  };
}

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
  const [low, high] = ends.map((end) => writtenAt(F, x, ofDecimal(String(end))));
  return bearsOut(estimate(f, x, ends), preciseValue(written.sub(high, low)));
}

function between(F, integral) {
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
    between(hasSigns ? withSignsOn(found.value, x, piece) : found.value, { f, x, bounds: piece }),
  );
  return result && { ...result, steps: [...found.steps, ...result.steps] };
}

/** Divergence without an antiderivative: near an end, f is at least a multiple of a function that diverges there. */
export function byComparison({ f, x, bounds }) {
  const open = [0, 1].filter((index) => isOutOfReach(f, x, bounds[index]));
  for (const index of open) {
    const point = bounds[index];
    const size = isInfinite(point) ? mul(index ? 1 : -1, x) : mul(index ? -1 : 1, sub(x, point));
    for (const g of [div(1, size), div(isInfinite(point) ? 1 : -1, mul(size, ln(size)))]) {
      const ratio = limitAtEnd(div(f, g), x, bounds, index)?.value;
      const sign = ratio && (isInfinite(ratio) ? Math.sign(valueAt(ratio)) : signOf(ratio));
      if (!sign) continue;
      const value = open.length > 1 ? null : sign > 0 ? INF : MINUS_INF;
      const work = [written.equation(written.limit(div(f, g), x, point, SIDES[index]), ratio)];
      const shown = step('integrals.comparison', written.integral(f, x, bounds), value, { g, point }, work);
      return { diverges: true, value, steps: [shown] };
    }
  }
  return null;
}
