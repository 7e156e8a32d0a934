import { stepsIn } from '../../../../dev/testing/readWorksheet.js';
import { solve } from '../../../../dev/testing/solve.js';
import { worksheetOf } from '../../worksheet.js';

/** Returns the sides of the line that defines `sumName`, for an integral over [0, 32]. */
function getSumSides(methodId, inputs, sumName) {
  const { run } = solve(methodId, { a: '0', b: '32', ...inputs });
  const steps = stepsIn(worksheetOf(run, { language: 'en', decimalSep: '.' }));
  return steps.flatMap(({ lines }) => lines).find(({ sides }) => sides[0] === sumName).sides;
}

test('a trapezoid sum of 15 nodes shows its first two terms and its last', () => {
  expect(getSumSides('trapezoid', { f: '-x', n: '16' }, 'S_2').slice(1)).toEqual([
    'f(x_{1})+f(x_{2})+\\dots+f(x_{15})',
    '-2+(-4)+\\dots-30',
    '-240',
  ]);
});

test('a Romberg sum of 16 nodes shows its first two terms and its last', () => {
  expect(getSumSides('romberg', { f: 'sqrt(x)', maxIter: '6' }, 'S_{6}').slice(2, 4)).toEqual([
    'f(1)+f(3)+\\dots+f(31)',
    '1+1.732051+\\dots+5.567764',
  ]);
});

test('an abridged sum omits the values if f is undefined at one of its nodes', () => {
  // The limit at 3 is √3, so the sum is that of √1, √3, …, √31.
  expect(getSumSides('romberg', { f: 'sqrt(x)(x-3)/(x-3)', maxIter: '6' }, 'S_{6}').slice(2)).toEqual([
    'f(1)+f(3)+\\dots+f(31)',
    '60.418523',
  ]);
});

test('an abridged sum omits the values if rounding hides a removable singularity at one of its nodes', () => {
  // At 0.1 the quotient evaluates to 0 in double, although its limit is 5.
  const inputs = { f: 'sqrt(x)+(x-0.1)/(x^2-0.01)', b: '3.2', maxIter: '6' };
  expect(getSumSides('romberg', inputs, 'S_{6}').slice(2, -1)).toEqual(['f(0.1)+f(0.3)+\\dots+f(3.1)']);
});

test('an abridged sum shows 0 for a value that is rounding noise', () => {
  const inputs = { f: 'sqrt(x)sin(pi x)', maxIter: '6' };
  expect(getSumSides('romberg', inputs, 'S_{6}').slice(3)).toEqual(['0+0+\\dots+0', '0']);
});
