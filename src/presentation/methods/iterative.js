// What the write-ups of all iterating methods share.
import { relativeError } from '../../engine/run/stopTest.js';
import { equation } from '../lines.js';

/** Ends an error's line by holding it against the tolerance. */
export const againstTolerance = ({ sides }, error, { problem: { tol }, ar, brief }) =>
  equation(...sides, `${ar.lt(error, tol) ? '<' : '\\ge '}${brief(tol)}`);

/** A step's sentence: its `event`, and why the run goes on or stops. A category may word a verdict itself. */
export function withVerdict(event, { values, facts }, { run, method, say, t }, index) {
  const isAtLimit = run.status === 'max_iterations' && index === run.steps.length - 1;
  const keys = [`${method.category}.verdict.${facts.verdict}`, `run.verdict.${facts.verdict}`];
  const verdict = say(isAtLimit ? 'run.verdict.limit' : keys, { error: values.error ?? null });
  return t('run.stepSentence', { event, verdict });
}

export const percentCell = (move, size, { ar, cell }) =>
  move === null ? null : cell(ar.mul(relativeError(move, size, ar), ar.from(100)));

export const iterationAxis = ({ iterations }, counter, first = 1) => ({
  domain: [first - 0.5, Math.max(iterations, 2) + 0.5],
  label: `$${counter}$`,
  integer: true,
});

/** `errorAt(index)` gives a step's `[iteration, error]`, or null for a step that is no iteration. */
export function errorPlot(errorAt, { run, problem, ar, t }, counter = 'n') {
  function pointAt(index) {
    const [iteration, error] = errorAt(index) ?? [];
    return error && ar.toNumber(error) > 0 && ar.isFinite(error) ? [[iteration, ar.toNumber(error)]] : [];
  }
  return {
    id: 'error',
    title: t('run.errorPlot.title'),
    caption: t('run.errorPlot.caption'),
    followsStep: true,
    sceneAt: (selected) => ({
      x: iterationAxis(run, counter),
      y: { label: t(`run.errorPlot.${problem.stop ?? 'absolute'}`), log: true },
      marks: [
        {
          kind: 'level',
          tone: 'green',
          dash: 'dashed',
          y: ar.toNumber(problem.tol),
          label: t('run.errorPlot.tolerance'),
        },
        {
          kind: 'path',
          tone: 'accent',
          shape: 'circle',
          points: run.steps.flatMap((_, index) => pointAt(index)),
        },
        { kind: 'points', tone: 'blue', shape: 'ring', points: selected === null ? [] : pointAt(selected) },
      ],
    }),
  };
}
