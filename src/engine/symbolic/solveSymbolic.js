import { arithmeticOf, convert } from '../arithmetic/index.js';
import { NO_REAL_VALUE, declined, refused } from './answers.js';
import {
  UNDEFINED,
  cancelsToZero,
  clearCaches,
  fromTree,
  isConstant,
  isNumber,
  isReciprocal,
  isZero,
  preciseValueOf,
  somePart,
  symbol,
  texOf,
  textOf,
  valueIn,
  withinEffort,
} from './core/index.js';
import { DECIMALS_ARITHMETIC, blankEntry } from './entry.js';
import { isRealNowhere } from './equations/domainEdges.js';
import { operations } from './operations/index.js';
import { complexParts, isReal } from './polynomials/index.js';
import { readSymbolicProblem } from './problem.js';
import { simplify } from './simplify/index.js';
import { remark, storedRemark, storedStep } from './steps.js';

const MOST_EFFORT = 20_000_000;
const DENOMINATOR_EFFORT = 100_000;
const LONGEST_ANSWER = 30_000;

/** The problem as operations take it, with Exprs in place of trees. */
function exactProblem({ var: names, bounds, point, center, ...rest }) {
  const unknowns = [names ?? []].flat().map(symbol);
  return {
    ...rest,
    f: rest.typed && fromTree(rest.typed),
    x: unknowns[0],
    unknowns,
    bounds: bounds?.map((bound) => fromTree(bound)) ?? null,
    point: point && fromTree(point),
    center: center && fromTree(center),
  };
}

const isHiddenZero = (e) => withinEffort(DENOMINATOR_EFFORT, () => cancelsToZero(e) && isZero(simplify(e)));
const isMeaningless = (f) =>
  f === UNDEFINED || somePart(f, (part) => isReciprocal(part) && isHiddenZero(part.args[0]));

function verifiedAnswer(problem) {
  const { f, typed } = problem;
  if (f && isMeaningless(f)) return NO_REAL_VALUE;
  const operation = operations[problem.operation];
  const answer = operation.solve(problem) ?? declined();
  const stands = answer.status !== 'ok' || (answer.value !== UNDEFINED && operation.verify(problem, answer));
  const given = stands ? answer : declined({ reason: remark('symbolic.reasons.unverified') });
  if (given.status !== 'no_closed_form') return given;
  return typed && isRealNowhere(typed)
    ? NO_REAL_VALUE
    : { fallback: operation.fallback?.(problem), ...given };
}

function toDecimalText(real) {
  const outputArithmetic = arithmeticOf(DECIMALS_ARITHMETIC);
  // A rational has no cancellation, so it needs no extra digits.
  if (isNumber(real)) return outputArithmetic.toText(valueIn(outputArithmetic, real));
  const { ar, value } = preciseValueOf(real) ?? {};
  return ar?.isFinite(value) ? outputArithmetic.toText(convert(value, ar, outputArithmetic)) : null;
}

/** `decimal` of a finite constant, with `imaginary` beside it when it is complex. */
function decimalsOf(value) {
  if (!isConstant(value)) return { decimal: null };
  if (isReal(value)) return { decimal: toDecimalText(value) };
  const [decimal, imaginary] = complexParts(value).map(toDecimalText);
  return decimal && imaginary ? { decimal, imaginary } : { decimal: null };
}

const storedValue = ({ value, shown = value }) => ({
  exact: textOf(shown),
  resultTex: texOf(shown),
  ...decimalsOf(value),
});

function storedAnswer({ status, outcome = null, steps, remarks = [], reason, fallback = null, ...answer }) {
  const stored = answer.value && storedValue(answer);
  if (stored?.exact.length > LONGEST_ANSWER) return null;
  return {
    status,
    outcome,
    ...stored,
    solutions:
      answer.solutions?.map((solution) =>
        solution.map((part) => ({ name: part.unknown.name, ...storedValue(part) })),
      ) ?? null,
    steps: steps.map(storedStep),
    remarks: remarks.map(storedRemark),
    reason: reason ? storedRemark(reason) : null,
    fallback,
  };
}

/**
 * Solves `{ operation, expression, options }` and gives an entry of plain JSON, or `{ status: 'invalid', errors }`.
 * An answer that fails its numerical check is never given.
 */
export function solveSymbolic(request, context) {
  const { problem, errors } = readSymbolicProblem(request, context);
  if (errors) return { status: 'invalid', errors };
  clearCaches();
  const answer = withinEffort(MOST_EFFORT, () => storedAnswer(verifiedAnswer(exactProblem(problem))));
  return {
    ...blankEntry(request, context),
    ...(answer ?? storedAnswer(refused(remark('symbolic.reasons.tooLarge')))),
  };
}
