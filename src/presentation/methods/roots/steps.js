import { call, div, sub } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { againstTolerance, withVerdict } from '../iterative.js';

const ENDS_ON_HEIGHT = ['zero', 'undefined', 'vanished', 'falseCrossing'];

export const xAt = (n, value) => operand(`x_{${n}}`, value);

/** The line for the value at xₙ of the function that the student typed. */
export const heightLine = (n, x, height, { problem: { f, g }, evaluated }) =>
  evaluated(f ? 'f' : 'g', f ?? g, { x: xAt(n, x) }, height);

function residualLine({ x, gx, error }, n, { brief, worked }) {
  if (gx === undefined) return equation(`\\lvert f(x_{${n}})\\rvert`, brief(error));
  return worked(null, call('abs', sub(operand(`g(x_{${n}})`, gx), xAt(n, x))), error);
}

function errorLine(values, previous, n, sheet) {
  const { x, move, error } = values;
  if (sheet.problem.stop === 'residual') return residualLine(values, n, sheet);
  const change = call('abs', sub(xAt(n, x), xAt(n - 1, previous)));
  const isRelative = sheet.problem.stop === 'relative' && !sheet.ar.eq(move, error);
  return sheet.worked(null, isRelative ? div(change, call('abs', xAt(n, x))) : change, error);
}

function estimateLines(finder, { values, facts }, sheet, index) {
  const { run, problem, ar, worked } = sheet;
  const n = index + finder.startCount;
  const lines = [
    ...finder.groundwork(values, sheet, n),
    worked(`x_{${n}}`, finder.estimate(values, n, sheet), values.x, {
      isAnswer: true,
      formula: finder.formula?.(n),
    }),
  ];
  if (facts.verdict === 'runaway') return lines;
  // Otherwise the next step opens with this height.
  const endsOnHeight = ENDS_ON_HEIGHT.includes(facts.verdict);
  if (endsOnHeight || problem.stop === 'residual' || finder.showsNewHeight)
    lines.push(heightLine(n, values.x, values.gx ?? values.fx, sheet));
  if (endsOnHeight) return lines;
  lines.push(...finder.outcome(values, sheet, n));
  if (values.error === null || !ar.isFinite(values.error)) return lines;
  const previous = values.from ?? run.steps[index - 1]?.values.x;
  return [...lines, againstTolerance(errorLine(values, previous, n, sheet), values.error, sheet)];
}

function estimateSentence(finder, step, sheet, index) {
  const { method, ar, say, t } = sheet;
  const { x, from, earlier } = step.values;
  if (!ar.isFinite(x.re ?? x)) return t('roots.lostStep');
  return withVerdict(
    finder.event?.(step, sheet) ?? say(`roots.${method.id}.step`, { x, from, earlier: earlier ?? null }),
    step,
    sheet,
    index,
  );
}

export const rootSteps = (finder) => ({
  estimate: {
    titleInLines: true,
    title: ({ values }, { tex }, index) => `$x_{${index + finder.startCount}}=${tex(values.x)}$`,
    lines: (step, sheet, index) => estimateLines(finder, step, sheet, index),
    sentence: (step, sheet, index) => estimateSentence(finder, step, sheet, index),
  },
  obstacle: {
    title: ({ facts }, { t }) => t(`roots.obstacle.${facts.obstacle}.title`),
    lines: ({ values }, sheet, index) => finder.groundwork(values, sheet, index + finder.startCount),
    sentence: ({ values: { from }, facts }, { say }) => say(`roots.obstacle.${facts.obstacle}.why`, { from }),
  },
  start: {
    title: (_, { t }) => t('roots.start.title'),
    lines: ({ values: { x }, facts }, sheet) => [
      heightLine(facts.index, x, sheet.problem.g ? x : sheet.ar.zero, sheet),
    ],
    sentence: ({ values }, { say }) => say('roots.start.sentence', values),
  },
});
