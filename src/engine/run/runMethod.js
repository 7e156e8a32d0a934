import { arithmeticOf, finerThan } from '../arithmetic/index.js';
import { toNeutral } from '../expression/separator.js';
import { readFields, readProblem } from './problem.js';

/** What a method works with: its arithmetic, its neutral inputs, and the means to write down steps and warnings. */
const workOn = (method, { inputs, precision, steps, warnings }) => ({
  ar: arithmeticOf(precision.arithmetic),
  precision,
  inputs,
  // On Hermes, push() costs a tenth of a whole step of a quadrature.
  record: (kind, values, facts) => (steps[steps.length] = facts ? { kind, values, facts } : { kind, values }),
  warn: (notice) => warnings.push(notice),
  /** Gives `{ ar, problem }`: the inputs read afresh with more digits than the run has. */
  finer() {
    const ar = finerThan(arithmeticOf(precision.arithmetic));
    const { problem } = readFields(method, inputs, { precision: { ...precision, arithmetic: ar.name } });
    return { ar, problem };
  },
});

/** The first half of a run: gives `{ errors }`, or `{ run, problem }` with no closing check yet. */
export function* solveProblem(method, inputs, { precision, decimalSep }) {
  const { problem, errors } = readProblem(method, inputs, { precision, decimalSep });
  if (errors) return { errors };
  const run = {
    methodId: method.id,
    inputs: toNeutral(inputs, decimalSep),
    precision,
    iterations: null,
    result: null,
    finalError: null,
    facts: {},
    reason: null,
    warnings: [],
    check: [],
    steps: [],
  };
  return { run: Object.assign(run, yield* method.solve(problem, workOn(method, run))), problem };
}

/** The second half. A method's `check` gives `{ check: notices }`, and may add `finalError` and `facts`. */
export function* checkRun(method, { run, problem }) {
  if (!run.result) return run;
  const findings = yield* method.check(problem, run, workOn(method, run));
  return { ...run, ...findings, facts: { ...run.facts, ...findings.facts } };
}

/** A task that takes typed inputs to `{ errors }` or `{ run }`. */
export function* runMethod(method, inputs, options) {
  const solved = yield* solveProblem(method, inputs, options);
  return solved.errors ? solved : { run: yield* checkRun(method, solved) };
}
