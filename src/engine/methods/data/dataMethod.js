import { finerThan } from '../../arithmetic/index.js';
import { completed, diverged, morePrecision } from '../../run/outcomes.js';
import { points as pointTable, real } from '../../run/params.js';
import { extentOf } from '../vectors.js';
import { coordinatesOf } from './points.js';
import { shadowedRun } from './shadowedRun.js';

const POINTS = pointTable('points');
const AT = real('at', { required: false });

function warnIfOutside({ points, at }, { ar, warn }) {
  const { low, high } = extentOf(coordinatesOf(points).xs, ar);
  if (at !== null && (ar.lt(at, low) || ar.gt(at, high)))
    warn({ key: 'data.outside', values: { at, low, high } });
}

function verdictOnDigits({ result: { value }, facts: { doubts } }, ar) {
  const facts = { digits: finerThan(ar).digits };
  if (Object.keys(doubts).length === 0) return { key: 'data.check.allHold', facts };
  if (value !== null && !(ar.toText(value) in doubts)) return { key: 'data.check.valueHolds', facts };
  return { key: 'data.check.someChange', facts, isDoubt: true };
}

/**
 * Makes a MethodDef of a way to lay a curve through or among points.
 * - `*solve(problem, { ar, record, tabulate })` works in shadowed arithmetic, and returns the result.
 * - `*check(problem, run, ar)` gives `{ check, finalError }`, to which a verdict on the digits is added.
 */
export const dataMethod = ({ id, category, params = [], validate, solve, check }) => ({
  id,
  category,
  inputKind: 'data',
  params: [POINTS, ...params, AT],
  minPoints: POINTS.min,
  validate,
  *solve(problem, work) {
    const offer = morePrecision(work.ar);
    const { steps, result, doubts, overflows } = yield* shadowedRun(solve, problem, work);
    if (overflows) {
      work.record('overflow', {});
      return diverged({ key: 'data.overflow.reason', hint: { key: 'data.overflow.hint' }, offer });
    }
    for (const { kind, values, facts } of steps) work.record(kind, values, facts);
    warnIfOutside(problem, work);
    if (Object.keys(doubts).length > 0) work.warn({ key: 'data.doubtful', offer });
    return completed(result, { facts: { doubts } });
  },
  *check(problem, run, { ar }) {
    const findings = yield* check(problem, run, ar);
    return { ...findings, check: [...findings.check, verdictOnDigits(run, ar)] };
  },
});
