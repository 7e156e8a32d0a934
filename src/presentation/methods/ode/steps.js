import { add, sub } from '../../../engine/expression/tree.js';
import { stepPlan } from '../../../engine/methods/ode/march.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';

/** The point (xᵢ, yᵢ) of a run, from i = 0. */
export const pointAt = (i, { run, problem }) =>
  i === 0 ? { x: problem.x0, y: problem.y0 } : run.steps[i - 1].values;

function shortStepAt(index, { problem, ar }) {
  const { count, lastH } = stepPlan(problem, ar);
  return index === count - 1 ? lastH : undefined;
}

/** k = f(where, in symbols) = f(where, in numbers) = f written out there = its value. */
function slopeLine(slope, x, y, { problem, comma, evaluated, formulaTex, filledTex, valueOf }) {
  const callWith = (write) => `f(${write(x)}${comma}\\allowbreak ${write(y)})`.replace(/\\frac/g, '\\tfrac');
  const place = { x: operand('x', valueOf(x)), y: operand('y', valueOf(y)) };
  const [, ...outcome] = evaluated('f', problem.f, place, slope.value).sides;
  return equation(slope.name, callWith(formulaTex), ...(y.args ? [callWith(filledTex)] : []), ...outcome);
}

function lines(stepper, { values }, sheet, index) {
  const { problem, worked } = sheet;
  const [from, n, shortStep] = [pointAt(index, sheet), index + 1, shortStepAt(index, sheet)];
  const [x, y] = [operand(`x_{${index}}`, from.x), operand(`y_{${index}}`, from.y)];
  const [h, xNext] = [operand('h', shortStep ?? problem.h), operand(`x_{${n}}`, values.x)];
  const work = stepper.work(
    { x, y, h, xNext, n, values, slopeLine: (...parts) => slopeLine(...parts, sheet) },
    sheet,
  );
  return [
    shortStep ? worked('h', sub(xNext, x), shortStep) : worked(xNext.name, add(x, h), values.x),
    ...work.lines,
    worked(`y_{${n}}`, work.next, values.y, { isAnswer: true }),
  ];
}

function sentence({ values }, sheet, index) {
  const { run, say } = sheet;
  const from = pointAt(index, sheet);
  if (!run.result && index === run.steps.length - 1) return say('ode.lostStep', { from: from.x });

  const event = say(`ode.${run.methodId}.step`, { ...values, from: from.x });
  return shortStepAt(index, sheet) ? `${event} ${say('ode.shortStep', { x: values.x })}` : event;
}

export const odeSteps = (stepper) => ({
  estimate: {
    titleInLines: true,
    title: ({ values: { x, y } }, { brief, tex }) => `$y(${brief(x)})\\approx ${tex(y)}$`,
    lines: (step, sheet, index) => lines(stepper, step, sheet, index),
    sentence,
  },
});
