import { pointsOn, typed } from '../../../../dev/testing/points.js';
import { faultyLinesIn, stepsIn, textsIn } from '../../../../dev/testing/readWorksheet.js';
import { solve } from '../../../../dev/testing/solve.js';
import { methods } from '../../../engine/methods/catalog.js';
import { answerText } from '../../result/answerText.js';
import { worksheetOf } from '../../worksheet.js';

const IDS = methods.filter(({ inputKind }) => inputKind === 'data').map(({ id }) => id);
const wave = (x) => Math.sin(x / 8).toFixed(6);

function written(id, points, inputs) {
  const { run } = solve(id, { points: typed(points), degree: '1', ...inputs });
  return { run, ...worksheetOf(run, { language: 'en', decimalSep: '.' }) };
}

describe.each(IDS)('%s', (id) => {
  test.each([
    ['two points', pointsOn((x) => x, 2)],
    ['points that are all at 0', pointsOn(() => 0, 4)],
    ['x far from 0', pointsOn(wave, 4, 1e8)],
    ['more points than a line writes out', pointsOn(wave, 14).reverse()],
    [
      'an overflow',
      [
        [0, -1e308],
        [1e-300, 1e308],
      ],
    ],
  ])('writes up %s', (_, points) => {
    for (const at of ['', String(points[1][0])]) {
      const { run, ...worksheet } = written(id, points, { at });
      expect(textsIn(worksheet).filter((text) => /NaN|undefined|{{|\?|[a-z]\.[a-z]/.test(text))).toEqual([]);
      expect(faultyLinesIn(worksheet, run.precision)).toEqual([]);
      for (const { lines } of stepsIn(worksheet)) expect(lines.length).toBeGreaterThan(0);
    }
  });

  test('draws the curve through its own value, with 50 years as x', () => {
    const { run, plots } = written(id, pointsOn(wave, 50, 1970), { at: '1994.5', degree: '10' });
    const curve = plots[0].sceneAt(null).marks.find(({ kind }) => kind === 'curve');
    expect(curve.at(1994.5)).toBeCloseTo(run.result.value, 10);
  });
});

test('a polynomial is written without zero terms or a coefficient 1', () => {
  const { answer } = written(
    'lagrange',
    pointsOn((x) => 2 - x ** 3, 6),
  );
  expect(answer.lines[0].sides).toEqual(['P(x)', '-x^{3}+2']);
});

test('a coefficient that multiplies a power of a year shows the decimals that matter', () => {
  const { answer } = written(
    'polynomial-regression',
    pointsOn((x) => `(${x}-2000)^2/3`, 4, 2000),
    { degree: '2' },
  );
  expect(answer.lines[0].sides[1]).toBe('1333333.333333-1333.333333 x+0.3333333333 x^{2}');
});

test('a polynomial too long for the summary is copied as all its coefficients', () => {
  const { run, answer } = written(
    'lagrange',
    pointsOn((x) => 2 ** x, 15),
  );
  const lines = answerText(run, answer).split('\n');
  // Every forward difference of 2ˣ at 0 is 1, so the leading coefficient is 1/14!.
  expect([lines.length, lines[0], lines[14]]).toEqual([15, 'a0 = 1.000000', 'a14 = 1.147075e-11']);
});
