import { double } from '../../arithmetic/double.js';
import { parseExpression } from '../../expression/parse.js';
import { createFunction } from '../../run/createFunction.js';
import { finish } from '../../run/tasks.js';
import { findRemovableDiscontinuity } from './removableDiscontinuity.js';
import { finerSite, siteOf } from './rootSite.js';

function findDiscontinuityNear(expression, estimate) {
  const setting = { ar: double, variables: ['x'], angleUnit: 'rad' };
  const site = siteOf(createFunction(parseExpression(expression, setting), setting), estimate, double);
  return finish(findRemovableDiscontinuity(site, finerSite(site), { tol: 1e-6, stop: 'absolute' }));
}

test.each([
  ['x*ln(x)', 1e-8, 0],
  ['(x-0.125)^2/(x-0.125)', 0.1250001, 0.125],
  ['(x^2-0.01)/(x-0.1)-0.2', 0.0999999, 0.1],
])('%s has a removable discontinuity near %d', (expression, estimate, expectedPoint) => {
  expect(findDiscontinuityNear(expression, estimate)).toBe(expectedPoint);
});

test.each([
  ['sqrt(1-x)', 0.9999999],
  ['sqrt(sin(pi*x))', 0.9999999],
  ['sqrt(-sin(pi*x))', 1.0000001],
])('the root of %s on the boundary of its domain is not a discontinuity', (expression, estimate) => {
  expect(findDiscontinuityNear(expression, estimate)).toBeNull();
});
