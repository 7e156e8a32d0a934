import { complexOver } from '../arithmetic/complex.js';
import { arithmeticOf } from '../arithmetic/index.js';
import { declined, refused } from './answers.js';
import {
  I,
  UNDEFINED,
  fromTree,
  has,
  isConstant,
  signOf,
  symbol,
  texOf,
  textOf,
  valueIn,
  withinEffort,
} from './core/index.js';
import { DECIMALS_ARITHMETIC, blankEntry } from './entry.js';
import { operations } from './operations/index.js';
import { readSymbolicProblem } from './problem.js';
import { remark, storedRemark, storedStep } from './steps.js';

const MOST_EFFORT = 20_000_000;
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

function verifiedAnswer(problem) {
  if (problem.f === UNDEFINED) return refused(remark('symbolic.reasons.undefined'));
  const operation = operations[problem.operation];
  const answer = operation.solve(problem) ?? declined();
  const stands = answer.status !== 'ok' || (answer.value !== UNDEFINED && operation.verify(problem, answer));
  const given = stands ? answer : declined({ reason: remark('symbolic.reasons.unverified') });
  return given.status === 'no_closed_form' ? { fallback: operation.fallback?.(problem), ...given } : given;
}

/** `decimal` of a finite constant, with `imaginary` beside it when it is complex. */
function decimalsOf(value) {
  if (!isConstant(value)) return { decimal: null };
  const [ar, stored] = [arithmeticOf('hp96'), arithmeticOf(DECIMALS_ARITHMETIC)];
  const digits = (part) => (ar.isFinite(part) ? stored.toText(stored.from(ar.toText(part))) : null);
  if (!has(value, I)) return { decimal: signOf(value) === 0 ? '0' : digits(valueIn(ar, value)) };
  const { re, im } = valueIn(complexOver(ar), value);
  return { decimal: digits(re), imaginary: digits(im) };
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
  const answer = withinEffort(MOST_EFFORT, () => storedAnswer(verifiedAnswer(exactProblem(problem))));
  return {
    ...blankEntry(request, context),
    ...(answer ?? storedAnswer(refused(remark('symbolic.reasons.tooLarge')))),
  };
}
