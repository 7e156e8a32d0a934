import { recordedItems, recordInParts } from '../../run/recorded.js';
import { dataMethod } from '../data/dataMethod.js';
import { coordinatesOf, groupedByX } from '../data/points.js';
import { dot, meanOf, normOf, sumOf } from '../vectors.js';
import { orthogonalFit } from './orthogonalFit.js';

const SUMS_IN_A_STEP = 2;
const TERMS_IN_A_STEP = 14;

function tooFewPlaces({ points, degree = 1 }, ar) {
  const distinct = groupedByX(points, ar).length;
  if (distinct === 1) return { key: 'regression.oneX', fields: ['points'], values: { x: points[0].x } };
  if (degree < distinct) return null;
  return {
    key: 'regression.degreeTooHigh',
    fields: ['degree'],
    facts: { degree, needed: degree + 1, distinct, highest: distinct - 1 },
  };
}

/** Records Σxᵏ up to twice the degree, Σxᵏy up to the degree, and the system that they make. */
function* normalEquations({ points, degree }, work) {
  const { ar, record, tabulate } = work;
  const { xs, ys } = coordinatesOf(points);
  const powerSums = [];
  const moments = [sumOf(ys, ar)];
  let powers = xs;
  for (let k = 1; k <= 2 * degree; k++) {
    powerSums.push(sumOf(powers, ar));
    if (k <= degree) moments.push(dot(powers, ys, ar));
    powers = powers.map((power, i) => ar.mul(power, xs[i]));
    yield;
  }
  tabulate([powerSums, moments]);
  yield* recordInParts('powerSums', powerSums, SUMS_IN_A_STEP, work);
  yield* recordInParts('moments', moments, SUMS_IN_A_STEP, work);
  record('normalEquations', {});
}

/** Records how good the fit is. Gives R², which is null when y does not vary. */
function* measureFit({ fits, residuals }, { points, degree }, work) {
  const { ar, record } = work;
  const rows = residuals.map((residual, i) => ({ fit: fits[i], residual }));
  work.tabulate(fits);
  yield* recordInParts('residuals', rows, Math.floor(TERMS_IN_A_STEP / (degree + 1)), work);

  const { ys } = coordinatesOf(points);
  const meanY = meanOf(ys, ar);
  const deviations = ys.map((y) => ar.sub(y, meanY));
  const total = dot(deviations, deviations, ar);
  const unexplained = dot(residuals, residuals, ar);
  const freedom = points.length - degree - 1;
  const r2 = ar.isZero(total) ? null : ar.div(ar.sub(total, unexplained), total);
  const standardError = freedom > 0 ? ar.sqrt(ar.div(unexplained, ar.from(freedom))) : null;
  record('squares', { meanY, total, unexplained });
  record('quality', { total, unexplained, r2, standardError });
  return r2;
}

function* checkFit({ points }, { steps }, ar) {
  yield;
  const residuals = recordedItems('residuals', steps).map(({ residual }) => residual);
  const residual = normOf(residuals, ar);
  const { x } = points[residuals.findIndex((each) => ar.eq(ar.abs(each), residual))];
  const key = `regression.check.${ar.isZero(residual) ? 'exact' : 'largest'}`;
  return { check: [{ key, values: { residual, x } }], finalError: residual };
}

/** `*solveEquations(fit, problem, work)` records how the normal equations lead to the fit's coefficients. */
export const leastSquares = ({ id, params, solveEquations }) =>
  dataMethod({
    id,
    category: 'regression',
    params,
    validate: tooFewPlaces,
    *solve(given, work) {
      const problem = { degree: 1, ...given };
      yield* normalEquations(problem, work);
      const fit = yield* orthogonalFit(problem, work.ar);
      yield* solveEquations(fit, problem, work);
      work.record('fit', {});
      const r2 = yield* measureFit(fit, problem, work);
      if (problem.at) work.record('value', {});
      return { coefficients: fit.coefficients, r2, value: fit.value };
    },
    check: checkFit,
  });
