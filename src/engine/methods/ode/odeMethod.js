import { completed, diverged } from '../../run/outcomes.js';
import { expression, real } from '../../run/params.js';
import { roundedUp } from '../../run/shownNumber.js';
import { checkOde } from './checkOde.js';
import { march, stepPlan } from './march.js';

const MOST_STEPS = 10000;

const PARAMS = [
  expression('f', { variables: ['x', 'y'] }),
  real('x0'),
  real('y0'),
  real('h', { min: 0 }),
  real('xEnd'),
  expression('exact', { required: false }),
];

function validate(problem, ar) {
  const { f, x0, y0, xEnd } = problem;
  if (ar.le(xEnd, x0)) return { key: 'ode.endBeforeStart', fields: ['xEnd'], values: { x0, xEnd } };
  if (!(stepPlan(problem, ar).count <= MOST_STEPS)) {
    const least = roundedUp(ar.div(ar.sub(xEnd, x0), ar.from(MOST_STEPS)), ar);
    return { key: 'ode.tooManySteps', fields: ['h'], values: { least }, facts: { limit: MOST_STEPS } };
  }
  if (ar.isFinite(f.at(x0, y0))) return null;
  return {
    key: 'ode.undefinedAt',
    fields: ['x0', 'y0'],
    values: { x: x0, y: y0 },
    hint: f.whyUndefined(x0, y0),
  };
}

/** Takes the lost step again, watching for the first slope that has no value. */
function whyLost(stepper, { f }, { x, y, xNext, bound, reached }, ar) {
  let reason = null;
  function at(u, v) {
    const slope = f.at(u, v);
    if (!ar.isFinite(slope))
      reason ??= { key: 'ode.undefinedAt', values: { x: u, y: v }, hint: f.whyUndefined(u, v) };
    return slope;
  }
  stepper({ f: { ...f, at }, h: ar.sub(xNext, x) }, ar)(x, y, xNext);
  if (reason || ar.isFinite(reached)) {
    return reason ?? { key: 'ode.runaway', values: { x: xNext, bound }, hint: { key: 'ode.runawayHint' } };
  }
  return { key: 'ode.noStep', values: { x, y } };
}

/** Makes a MethodDef of `stepper(problem, ar)`, which gives the function that takes one step. */
export const odeMethod = ({ id, order, stepper }) => ({
  id,
  category: 'ode',
  inputKind: 'ode',
  params: PARAMS,
  minPoints: null,
  validate,
  plannedSteps: (problem, ar) => stepPlan(problem, ar).count,
  *solve(problem, { ar, record }) {
    const visit = (values) => record('estimate', values);
    const { count, y, lost } = yield* march(stepper, problem, ar, { visit });
    const details = { iterations: count };
    return lost ? diverged(whyLost(stepper, problem, lost, ar), details) : completed({ y }, details);
  },
  check: (problem, run, work) => checkOde({ order, stepper }, problem, run, work),
});
