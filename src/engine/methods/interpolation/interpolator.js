import { dataMethod } from '../data/dataMethod.js';
import { coordinatesOf, groupedByX } from '../data/points.js';
import { extentOf, normOf } from '../vectors.js';

const STRAY_SHARE = '0.75';

function repeatedX({ points }, ar) {
  const group = groupedByX(points, ar).find(({ length }) => length > 1);
  if (!group) return null;
  const rows = group.map(({ row }) => row).sort((a, b) => a - b);
  return {
    key: 'interpolation.repeatedX',
    fields: ['points'],
    values: { x: group[0].x },
    facts: { earlier: rows.slice(0, -1).join(', '), row: rows[rows.length - 1], column: 1 },
    hint: { key: 'interpolation.keepOne' },
  };
}

/** Whether a value lies beyond the heights of the points by most of their spread. */
function strays(value, ys, ar) {
  const { low, high } = extentOf(ys, ar);
  const leeway = ar.mul(ar.sub(high, low), ar.from(STRAY_SHARE));
  return ar.lt(low, high) && ar.gt(ar.max(ar.sub(low, value), ar.sub(value, high)), leeway);
}

function* checkInterpolant(heightAt, points, { result, precision }, ar) {
  const { ys } = coordinatesOf(points);
  const residuals = [];
  for (const [i, { x, y }] of points.entries()) {
    residuals.push(ar.sub(y, heightAt(x, i)));
    yield;
  }
  const residual = normOf(residuals, ar);
  const unseen = ar.from(`1e-${Math.min(precision.digits, Math.floor(ar.digits / 2))}`);
  const isDoubt = !ar.le(residual, ar.mul(normOf(ys, ar), unseen));
  const verdict = isDoubt ? 'misses' : ar.isZero(residual) ? 'exact' : 'passes';
  const isStray = result.value !== null && strays(result.value, ys, ar);
  return {
    check: [
      { key: `interpolation.check.${verdict}`, values: { residual }, isDoubt },
      ...(isStray ? [{ key: 'interpolation.check.strays', isDoubt: true }] : []),
    ],
    finalError: residual,
  };
}

/** `asWritten(points, run, ar)` rebuilds the interpolant from a finished run, as a function of (xᵢ, i). */
export const interpolator = ({ id, solve, asWritten }) =>
  dataMethod({
    id,
    category: 'interpolation',
    validate: repeatedX,
    solve,
    check: ({ points }, run, ar) => checkInterpolant(asWritten(points, run, ar), points, run, ar),
  });
