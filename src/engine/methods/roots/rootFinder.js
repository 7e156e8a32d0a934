import { leftMinusRight } from '../../expression/tree.js';
import { EXACT_VALUE, expression, MAX_ITERATIONS, real, STOP, TOLERANCE } from '../../run/params.js';
import { checkRoot } from './checkRoot.js';
import { findRoot } from './findRoot.js';

const FUNCTION = expression('f', {
  sideOf: ({ left, right }) => leftMinusRight(left, right),
});

function undefinedStart(problem, name, starts, ar) {
  const f = problem[name];
  const key = starts.find((start) => !ar.isFinite(f.at(problem[start])));
  if (!key) return null;
  const x = problem[key];
  return {
    key: 'roots.undefinedStart',
    fields: [key],
    values: { x },
    facts: { name },
    hint: f.whyUndefined(x),
  };
}

function repeatedStart(problem, ar, starts) {
  const fields = starts.filter((key) =>
    starts.some((other) => other !== key && ar.eq(problem[key], problem[other])),
  );
  return fields.length ? { key: 'roots.sameStarts', fields, values: { x: problem[fields[0]] } } : null;
}

/**
 * Makes a MethodDef of a way to improve an estimate.
 * - `*estimates(problem, ar)` yields each step's values, with the estimate `x` and `fx` among them. It returns
 *   `{ obstacle, values }` when it can take no step.
 * - `equationOf(problem)` is the function whose root is sought.
 */
export function rootFinder(definition) {
  const finder = { typed: FUNCTION, equationOf: ({ f }) => f, validate: repeatedStart, ...definition };
  const { id, typed, starts, equationOf } = finder;
  return {
    id,
    category: 'roots',
    inputKind: 'function',
    params: [typed, ...starts.map((key) => real(key)), TOLERANCE, MAX_ITERATIONS, STOP, EXACT_VALUE],
    minPoints: null,
    validate: (problem, ar) =>
      undefinedStart(problem, typed.key, starts, ar) ?? finder.validate(problem, ar, starts),
    solve: (problem, work) => findRoot(finder, { ...problem, f: equationOf(problem) }, work),
    check: (problem, run, work) => checkRoot({ ...problem, f: equationOf(problem) }, run, work),
  };
}
