import { morePrecision } from '../engine/run/outcomes.js';

const TONES = { converged: 'good', exact: 'good', max_iterations: 'calm', diverged: 'bad', failed: 'bad' };

export const statusOf = ({ run: { status }, t }) => ({
  id: status,
  label: t(`run.status.${status}`),
  tone: TONES[status],
});

export function statsOf({ run, problem, t, cell }, further) {
  const { iterations, steps, finalError, precision } = run;
  return [
    {
      label: t('tol' in problem ? 'run.stats.iterations' : 'run.stats.steps'),
      value: String(iterations ?? steps.length),
    },
    ...(run.result ? [{ label: t('run.stats.finalError'), value: cell(finalError) }, ...further] : []),
    {
      label: t('run.stats.precision'),
      value: `${precision.digits} · ${t(`run.arithmetic.short.${precision.arithmetic}`)}`,
    },
  ];
}

/** The warning for an answer that has fewer decimals than were asked for, because its arithmetic has no more. */
export function shortOfDigits(answer, { run, ar }) {
  const isShort = ({ value }) =>
    value?.plain && (/[.,](\d+)/.exec(value.plain)?.[1].length ?? 0) < run.precision.digits;
  if (!answer || !(run.precision.digits > ar.digits || answer.items.some(isShort))) return [];
  return [
    {
      key: 'run.shortOfDigits',
      facts: { asked: run.precision.digits, digits: ar.digits },
      offer: morePrecision(ar),
    },
  ];
}
