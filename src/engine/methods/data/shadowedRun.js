import { mapValues } from '../../lists.js';
import { lastPlaceOf, shownNumber } from '../../run/shownNumber.js';
import { shadowed } from './shadowed.js';

const GUARD_DIGITS = 3;

function withShadows(problem, finer) {
  const paired = (value, shadow) => (value === null ? null : { value, shadow });
  return {
    ...problem,
    at: paired(problem.at, finer.at),
    points: problem.points.map(({ x, y }, i) => ({
      x: paired(x, finer.points[i].x),
      y: paired(y, finer.points[i].y),
    })),
  };
}

function mapShadowed(data, change) {
  if (data === null) return null;
  if (Array.isArray(data)) return data.map((part) => mapShadowed(part, change));
  if ('shadow' in data) return change(data);
  return mapValues(data, (part) => mapShadowed(part, change));
}

/**
 * A number's `value`, with the `decimals` that hold if they are fewer than those shown. Noise beyond the shown
 * digits is taken out, lest 0.283 be truncated from 0.28299999999999903.
 */
function judged(number, numbers, { ar, precision }) {
  const { value } = number;
  if (!ar.isFinite(value)) return { value };
  const corrected = numbers.corrected(number);
  if (!ar.isFinite(corrected) || ar.eq(value, corrected)) return { value: corrected };
  const shown = shownNumber(value, precision);
  if (shown === shownNumber(corrected, precision)) return { value: corrected };
  const [decimals, lastPlace] = [numbers.decimalsOf(number), lastPlaceOf(shown)];
  if (decimals >= lastPlace + GUARD_DIGITS) return { value: corrected };
  return { value, decimals: Math.min(decimals, lastPlace - 1) };
}

/**
 * Runs `solve` in shadowed arithmetic, and gives `{ steps, result, doubts, overflows }` in the run's own.
 * `doubts` has the decimals that hold, under the text of each number that is shown with more. It covers the
 * result, and the numbers that `solve` passes to `tabulate`.
 */
export function* shadowedRun(solve, problem, work) {
  const { ar } = work;
  const finer = work.finer();
  const numbers = shadowed(ar, finer.ar);
  const outcome = { steps: [], doubts: {}, overflows: false };

  const unshadowed = (data, doubts = {}) =>
    mapShadowed(data, (number) => {
      const { value, decimals } = judged(number, numbers, work);
      outcome.overflows ||= !ar.isFinite(value);
      if (decimals !== undefined) {
        const text = ar.toText(value);
        doubts[text] = Math.min(decimals, doubts[text] ?? decimals);
      }
      return value;
    });

  const result = yield* solve(withShadows(problem, finer.problem), {
    ar: numbers,
    record: (kind, values, facts) => outcome.steps.push({ kind, values: unshadowed(values), facts }),
    tabulate: (data) => unshadowed(data, outcome.doubts),
  });
  yield;
  outcome.result = unshadowed(result, outcome.doubts);
  return outcome;
}
