import { entryOf } from '../../../dev/testing/symbolic.js';
import { solved } from './answers.js';
import { ONE } from './core/index.js';
import { operations } from './operations/index.js';
import { readSymbolicProblem } from './problem.js';
import { solveSymbolic } from './solveSymbolic.js';

test.each([
  ['derivative', 'x', { order: '21' }, 'order', 'order'],
  ['derivative', 'x', { var: 'e' }, 'var', 'notALetter'],
  ['series', 'x', { center: 'inf' }, 'center', 'finite'],
  ['integral', 'x', { bounds: ['0', ''] }, 'bounds', 'bothOrNoBounds'],
  ['integral', 'x', { bounds: ['0', 'sqrt(-1)'] }, 'bounds', 'notReal'],
  ['limit', 'x', { point: 'inf - inf' }, 'point', 'infinityAlone'],
  ['sum', 'n', { bounds: ['1', 'n'] }, 'bounds', 'holdsVariable'],
  ['sum', 'n', { bounds: ['0.5', '3'] }, 'bounds', 'wholeBounds'],
  ['simplify', 'inf - inf', {}, 'expression', 'infinityInExpression'],
  ['solve', 't = 1', { var: 'x' }, 'var', 'absentUnknown'],
])('%s of %s with %j is refused', (operation, text, options, field, reason) => {
  expect(entryOf(operation, text, options).errors).toMatchObject({
    [field]: { key: `symbolic.input.${reason}` },
  });
});

test('a fault in a later equation has its position in the whole text', () => {
  expect(entryOf('solve', 'x = 1; y = 2 +').errors.expression.position).toBe(14);
});

test.each([
  [',', '0,5x + y = 1, x = 2y'],
  ['.', '0.5x + log(y, 2) = 1,x = 2y'],
])('an entry is plain JSON that reads back under either separator (%s)', (decimalSep, expression) => {
  const entry = solveSymbolic(
    { operation: 'solve', expression, options: { var: 'x, y' } },
    { precision: {}, decimalSep },
  );
  expect(JSON.parse(JSON.stringify(entry))).toEqual(entry);
  const [withDot, withComma] = ['.', ','].map((sign) => readSymbolicProblem(entry, { decimalSep: sign }));
  expect(withDot).toMatchObject({ errors: null, problem: { var: ['x', 'y'], equations: { length: 2 } } });
  expect(withComma).toEqual(withDot);
});

test('an answer that fails its check is not given', () => {
  const solve = jest.spyOn(operations.simplify, 'solve').mockReturnValue(solved(ONE, []));
  expect(entryOf('simplify', 'abs(x)/x')).toMatchObject({ status: 'no_closed_form', exact: null });
  solve.mockRestore();
});

test.each([
  ['simplify', '9^9^9'],
  ['simplify', '100000!'],
  ['simplify', '1e999999999'],
  ['expand', '(x + 1)^100000'],
  ['expand', '(a + b + c + d)^60'],
  ['factor', 'x^1000003 - 2'],
])('%s of %s is refused as too large', (operation, text) => {
  expect(entryOf(operation, text)).toMatchObject({
    status: 'error',
    reason: { key: 'symbolic.reasons.tooLarge' },
  });
});

// The digits are mpmath's.
test.each([
  ['1 - tanh(100)', /^2\.767793053473475061297362913958\d*e-87$/],
  ['ln(1 + e^(-300))', /^5\.148200222412013781154861921067\d*e-131$/],
  ['sqrt(10^120 + 7) - 10^60', /^3\.5e-60$/],
])('the decimal value of %s survives its cancellation', (text, digits) => {
  expect(entryOf('simplify', text).decimal).toMatch(digits);
});

test.each([
  ['simplify', 'ln(x) + ln(-x)'],
  ['simplify', '1/(sin(x)^2 + cos(x)^2 - 1)'],
  ['derivative', 'asin(x^2 + 2)'],
  ['integral', 'sqrt(x - 3) + sqrt(1 - x)'],
])('%s of %s is refused, since it is real nowhere', (operation, text) => {
  expect(entryOf(operation, text).reason.key).toBe('symbolic.reasons.undefined');
});

test.each([
  ['simplify', 'sqrt(x^2 - 1)^2', {}, 'algebra.validWhere', ['x^{2}-1\\ge 0']],
  ['simplify', 'e^(ln(x^2))', {}, 'algebra.validWhere', ['x\\ne 0']],
  ['derivative', '(x^2 - 1)/(x - 1)', {}, 'algebra.validWhere', ['x\\ne 1']],
  ['solve', 'sqrt(x)^2 + y = 1; 2x + 2y = 2', {}, 'algebra.validWhere', ['x\\ge 0']],
  ['solve', 'a(x - 1)(x - 2) = 0', {}, 'equations.assuming', ['a\\ne 0']],
  ['solve', 'a x e^x = 0', {}, 'equations.assuming', ['a\\ne 0']],
  ['limit', 'a abs(x)/x', {}, 'limits.generalLetters', ['a']],
  ['sum', '(n + a)/(a n + 1) - 1', {}, 'limits.generalLetters', ['a']],
  ['sum', '(-1)^n m!/(n!(m - n)!)', { bounds: ['0', 'm'] }, 'sums.holdsFor', ['m> 0']],
  ['integral', 'sec(x/10)^2', { bounds: ['0', 'a'] }, 'integrals.ifContinuous', []],
])('%s of %s says how far its answer holds', (operation, text, options, key, parts) => {
  const said = entryOf(operation, text, options).remarks.find((one) => one.key === key);
  expect(Object.values(said.parts).flat()).toEqual(parts);
});
