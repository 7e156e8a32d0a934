import {
  INF,
  MINUS_INF,
  PI,
  ZERO,
  add,
  div,
  expand,
  factorsOf,
  isExponential,
  isInfinite,
  isSum,
  isZero,
  mul,
  multiplyOut,
  neg,
  same,
  sub,
  substitute,
  writtenTermsOf,
} from '../../core/index.js';
import { written } from '../../notation.js';
import { everyResult, firstResult } from '../../results.js';
import { precededBy, step, stepThrough } from '../../steps.js';
import { antiderivative } from '../antiderivative.js';
import { writtenIntegrals } from '../plans.js';
import { quadraticIn } from '../shapes.js';
import { perfectSquares } from '../squares.js';
import { tidyValue } from '../tidy.js';
import { byComparison } from './comparison.js';
import { byFundamentalTheorem } from './fundamentalTheorem.js';
import { isFalling, isOutOfReach, piecesOf, rising, withSignsOn } from './interval.js';
import { overPieces } from './pieces.js';
import { evenSymmetry, oddSymmetry, reflection } from './symmetry.js';
import { wellKnown } from './wellKnown.js';

const TURN = mul(2, PI);

/** `result`, led by the step that turned the integral into `shown`. */
const ledBy = (name, { f, x, bounds }, shown, result) =>
  precededBy([step(`integrals.${name}`, written.integral(f, x, bounds), shown)], result);

const rewritten = (name, integral, g, { evaluate }) =>
  g &&
  !same(g, integral.f) &&
  ledBy(name, integral, written.integral(g, integral.x, integral.bounds), evaluate(g, integral.bounds));

function swapBounds({ f, x, bounds }, { evaluate }) {
  const found = evaluate(f, rising(bounds));
  const value = found?.value && neg(found.value);
  const forms = [written.integral(f, x, bounds), written.neg(written.integral(f, x, rising(bounds))), value];
  return found && { ...found, value, steps: [...found.steps, stepThrough('integrals.swap-bounds', forms)] };
}

function splitInterval(integral, { evaluate }) {
  const { f, x, pieces } = integral;
  const name = pieces.slice(1).some(([from]) => isOutOfReach(f, x, from))
    ? 'split-at-gaps'
    : 'split-at-corners';
  return pieces.length > 1 && overPieces(name, integral, pieces, (piece) => evaluate(f, piece));
}

const squareUnderRoot = (integral, search) =>
  rewritten('perfect-square', integral, perfectSquares(integral.f, integral.x)?.rest, search);

const withoutBars = (integral, search) =>
  rewritten('remove-bars', integral, withSignsOn(integral.f, integral.x, integral.bounds), search);

function termByTerm(integral, { evaluate }) {
  const { f, x, bounds } = integral;
  const sum = multiplyOut(f);
  const results = isSum(sum) && everyResult(writtenTermsOf(sum), (term) => evaluate(term, bounds));
  if (!results || results.some(({ diverges }) => diverges)) return null;
  const values = results.map(({ value }) => value);
  const value = tidyValue(add(...values));
  const total = stepThrough('integrals.add-pieces', [
    written.integral(f, x, bounds),
    written.sum(...values),
    value,
  ]);
  const steps = [...results.flatMap((result) => result.steps), total];
  return ledBy('linearity', integral, writtenIntegrals(sum, x, bounds), { value, steps });
}

function fromTheLeft(integral, { evaluate }) {
  const { f, x, bounds } = integral;
  if (!same(bounds[0], MINUS_INF) || !isZero(bounds[1])) return null;
  const [image, right] = [substitute(f, x, neg(x)), [ZERO, INF]];
  return ledBy('change-sign', integral, written.integral(image, x, right), evaluate(image, right));
}

/** Over the whole line, the peak of a bell curve can be moved to 0. */
function centred(integral, search) {
  const { f, x, bounds } = integral;
  const bell = bounds.every(isInfinite) && factorsOf(f).find((factor) => isExponential(factor, x));
  const [, b, a] = (bell && quadraticIn(bell.args[1], x)) || [];
  return (
    a &&
    !isZero(b) &&
    rewritten('shift', integral, expand(substitute(f, x, sub(x, div(b, mul(2, a))))), search)
  );
}

/** Endlessly many poles cannot be listed, but one that diverges is enough. */
function overOneTurn(integral, { evaluate }) {
  const [a, b] = integral.bounds;
  if (!integral.bounds.some(isInfinite)) return null;
  const from = isInfinite(a) ? sub(isInfinite(b) ? 0 : b, TURN) : a;
  const near = [from, add(from, TURN)];
  const pieces = [[a, from], near, [near[1], b]].filter((piece) => !same(...piece));
  return overPieces('split-off', integral, pieces, (piece) =>
    piece === near ? evaluate(integral.f, near) : null,
  );
}

const whenProper = (rule) => (integral) =>
  !integral.pieces.flat().some((point) => isOutOfReach(integral.f, integral.x, point)) && rule(integral);
const whenUnbroken = (rule) => (integral, search) => integral.pieces.length === 1 && rule(integral, search);

const RULES = [
  whenProper(oddSymmetry),
  squareUnderRoot,
  splitInterval,
  ...[withoutBars, byFundamentalTheorem, wellKnown, byComparison].map(whenUnbroken),
  oddSymmetry,
  evenSymmetry,
  fromTheLeft,
  centred,
  termByTerm,
  reflection,
];

/** The definite integral as `{ value, steps, diverges? }`, or null. */
export function definiteIntegral(integrand, x, interval) {
  const antiderivatives = new Map();
  function antiderivativeOf(f) {
    if (!antiderivatives.has(f.key)) antiderivatives.set(f.key, antiderivative(f, x));
    return antiderivatives.get(f.key);
  }
  function evaluate(f, bounds) {
    if (same(...bounds)) return ledBy('empty-interval', { f, x, bounds }, ZERO, { value: ZERO, steps: [] });
    if (isFalling(bounds)) return swapBounds({ f, x, bounds }, { evaluate });
    const pieces = piecesOf(f, x, bounds);
    if (!pieces) return overOneTurn({ f, x, bounds }, { evaluate });
    return firstResult(RULES, { f, x, bounds, pieces }, { evaluate, antiderivativeOf });
  }
  const found = evaluate(integrand, interval);
  // Pieces that share an antiderivative show it once.
  return found && { ...found, steps: [...new Set(found.steps)] };
}
