import * as fc from 'fast-check';
import { heightOf, pointsOn, SEEDED, somePoints, typed } from '../../../../dev/testing/points.js';
import { solve } from '../../../../dev/testing/solve.js';
import { ARITHMETICS } from '../../arithmetic/index.js';

const POLYNOMIALS = ['lagrange', 'newton-interpolation'];
const SPLINES = ['linear-spline', 'cubic-spline'];

const runOf = (id, points, at = '', settings) =>
  solve(id, { points: typed(points), at: String(at) }, settings).run;
const keysOf = (notices) => notices.map(({ key }) => key);

describe.each([...POLYNOMIALS, ...SPLINES])('%s', (id) => {
  test('passes through its points, in any order', () => {
    const passes = (points, pick) => {
      const [x, y] = points[pick % points.length];
      const run = runOf(id, points, x);
      expect(run.result.value).toBeCloseTo(y, 9);
      expect(run.finalError).toBeLessThan(1e-6);
    };
    fc.assert(fc.property(somePoints(2), fc.nat(), passes), SEEDED);
  });

  test('names the rows that share an x, even if rounding parts them', () => {
    const { errors } = solve(id, {
      points: typed([
        ['0.1+0.2', 1],
        ['', ''],
        [2, 5],
        [0.3, 4],
      ]),
    });
    expect(errors.points).toMatchObject({ key: 'interpolation.repeatedX', facts: { earlier: '1', row: 4 } });
  });

  test('warns beyond the data, but not at its ends', () => {
    const line = pointsOn((x) => 2 * x + 1, 3);
    expect(runOf(id, line, 2).warnings).toEqual([]);
    expect(runOf(id, line, -3)).toMatchObject({ result: { value: -5 }, warnings: [{ key: 'data.outside' }] });
  });

  test('gives no answer after an overflow, and offers an arithmetic that has room', () => {
    const steep = [
      [0, -1e308],
      [1e-300, 1e308],
    ];
    expect(runOf(id, steep)).toMatchObject({
      status: 'diverged',
      result: null,
      reason: { offer: { precision: { arithmetic: 'hp32' } } },
    });
    expect(runOf(id, steep, '', { arithmetic: 'hp32' }).status).toBe('exact');
  });
});

describe.each(POLYNOMIALS)('%s', (id) => {
  test.each(ARITHMETICS)('finds only a line in points on a line, in %s', (arithmetic) => {
    const points = pointsOn((x) => `${x}/3+0.1`, 9, 1990);
    const { result, warnings } = runOf(id, points, '', { arithmetic });
    expect(result.coefficients.map(Number)).toEqual([0.1, 1 / 3, ...Array(7).fill(0)]);
    expect(warnings).toEqual([]);
  });

  test.each([1, 17])('keeps its digits at 50 points taken in strides of %i', (stride) => {
    // Through (−1)ᵏ at 0 to 49 the polynomial is Σ (−2)ᵏ·C(x, k), which is summed here in whole numbers.
    let [top, bottom] = [1n, 1n];
    for (let k = 49n; k > 0n; k--)
      [top, bottom] = [2n * k * bottom - (97n - 4n * (k - 1n)) * top, 2n * k * bottom];
    const points = pointsOn((x) => (-1) ** x, 50).map((_, i, all) => all[(i * stride) % 50]);
    expect(runOf(id, points, 97 / 4).result.value).toBeCloseTo(
      Number((top * 10n ** 15n) / bottom) / 1e15,
      12,
    );
  });

  test('doubts the digits that the rounding of x has cost', () => {
    const points = [
      ['1000000000000.1', 0],
      ['1000000000000.4', 3],
    ];
    const { result, facts, warnings, check } = runOf(id, points, '1000000000000.2');
    const decimals = facts.doubts[result.value];
    expect(decimals).toBeLessThan(6);
    expect(result.value).toBeCloseTo(1, decimals);
    expect(keysOf(warnings)).toEqual(['data.doubtful']);
    expect(keysOf(check)).toContain('data.check.someChange');
  });
});

test('a cubic spline has two continuous derivatives and natural ends', () => {
  const derivativeOf = (piece) => piece.slice(1).map((coefficient, k) => (k + 1) * coefficient);
  const jetOf = (piece, offset) =>
    [piece, derivativeOf(piece), derivativeOf(derivativeOf(piece))].map((p) => heightOf(p, offset));
  const isSmooth = (points) => {
    const xs = points.map(([x]) => x).sort((a, b) => a - b);
    const { pieces } = runOf('cubic-spline', points).result;
    const ends = pieces.map((piece, i) => jetOf(piece, xs[i + 1] - xs[i]));
    const starts = pieces.map((piece) => jetOf(piece, 0).map((value) => expect.closeTo(value, 7)));
    expect(ends.slice(0, -1)).toEqual(starts.slice(1));
    expect([pieces[0][2], ends.at(-1)[2]]).toEqual([0, expect.closeTo(0, 7)]);
  };
  fc.assert(fc.property(somePoints(2), isSmooth), SEEDED);
});
