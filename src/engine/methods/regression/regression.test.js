import * as fc from 'fast-check';
import { heightOf, pointsOn, SEEDED, somePoints, typed } from '../../../../dev/testing/points.js';
import { solve } from '../../../../dev/testing/solve.js';
import { recordedValues } from '../../run/recorded.js';

const fit = (points, degree) =>
  solve('polynomial-regression', { points: typed(points), degree: String(degree) });
const line = (points, settings) => solve('linear-regression', { points: typed(points) }, settings);
const qualityOf = ({ run }) => recordedValues('quality', run.steps)[0];

test('residuals are orthogonal to every power of x in the fit', () => {
  const isOrthogonal = (points, degree) => {
    const { coefficients } = fit(points, degree).run.result;
    for (let k = 0; k <= degree; k++)
      expect(points.reduce((sum, [x, y]) => sum + x ** k * (y - heightOf(coefficients, x)), 0)).toBeCloseTo(
        0,
        6,
      );
  };
  fc.assert(fc.property(somePoints(4), fc.integer({ min: 1, max: 3 }), isOrthogonal), SEEDED);
});

test('a polynomial is recovered from its values over the years, with no higher terms', () => {
  const isRecovered = (coefficients) => {
    const { run } = fit(
      pointsOn((x) => heightOf(coefficients, x), 9, 2000),
      4,
    );
    expect(run.result.coefficients).toEqual([...coefficients.map((a) => expect.closeTo(a, 1)), 0, 0]);
    expect(run.finalError).toBe(0);
  };
  const quadratics = fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 3, maxLength: 3 });
  fc.assert(fc.property(quadratics, isRecovered), SEEDED);
});

test('x that span many orders of magnitude are still fitted', () => {
  const points = pointsOn((k) => k % 3, 10).map(([k, y]) => [3 ** k, y]);
  expect(fit(points, 9).run.finalError).toBeLessThan(1e-9);
});

test('even data have no odd terms', () => {
  const { coefficients } = fit(
    [
      [-0.3, 1],
      [0.3, 1],
      [-0.1, 2],
      [0.1, 2],
      [0, 7],
    ],
    3,
  ).run.result;
  expect([coefficients[1], coefficients[3]]).toEqual([0, 0]);
});

test('R² and the standard error of a line are those found by hand', () => {
  const solved = line([
    [0, 0],
    [1, 2],
    [2, 1],
  ]);
  expect(solved.run.result).toEqual({ coefficients: [0.5, 0.5], r2: 0.25, value: null });
  expect(qualityOf(solved).standardError).toBeCloseTo(Math.sqrt(1.5), 14);
});

test('R² needs y to vary, and the standard error needs a point to spare', () => {
  expect(qualityOf(line(pointsOn(() => 0.1, 3)))).toMatchObject({ r2: null, standardError: 0 });
  expect(qualityOf(line(pointsOn((x) => x / 10, 2)))).toMatchObject({ r2: 1, standardError: null });
});

test('the degree must be below the number of distinct x', () => {
  const points = [
    [1, 1],
    [1, 2],
    [2, 3],
    [2, 5],
  ];
  expect(fit(points, 1).run.result.coefficients).toEqual([-1, 2.5]);
  expect(fit(points, 2).errors.degree.facts).toMatchObject({ distinct: 2, highest: 1 });
  expect(line(points.slice(0, 2)).errors.points.key).toBe('regression.oneX');
});
