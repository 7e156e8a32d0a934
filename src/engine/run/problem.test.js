import { solve } from '../../../dev/testing/solve.js';

const newton = (changes, settings) => solve('newton', { f: 'x^2-5', x0: '2', ...changes }, settings);

test('a field takes a constant expression at the full precision of the run', () => {
  const { run } = newton({ f: 'x-1', x0: '1/3' }, { arithmetic: 'hp64' });
  expect(String(run.steps[0].values.from)).toBe(`0.${'3'.repeat(64)}`);
});

test('inputs typed with the comma are kept in a form that either separator reads', () => {
  const { run } = newton({ f: 'log(x;2)-1,5', x0: '2,5', tol: '0,01 %' }, { decimalSep: ',' });
  expect(run.result.root).toBeCloseTo(2 ** 1.5, 8);
  expect(newton(run.inputs).run.result).toEqual(run.result);
});

test.each([
  [{ tol: '-1e-3' }, 'tol', 'input.range.upTo'],
  [{ tol: '150%' }, 'tol', 'input.range.upTo'],
  [{ maxIter: '7/2' }, 'maxIter', 'input.range.whole'],
  [{ x0: '' }, 'x0', 'input.empty'],
  [{ x0: '9^9^9' }, 'x0', 'input.notANumber'],
  [{ x0: '1e999999999' }, 'x0', 'input.notANumber'],
  [{ stop: 'soon' }, 'stop', 'input.noSuchChoice'],
  [{ f: 'sinh(1e9)+x' }, 'x0', 'roots.undefinedStart'],
])('%j is refused on %s', (changes, field, key) => {
  for (const arithmetic of ['double', 'hp64'])
    expect(newton(changes, { arithmetic }).errors).toMatchObject({ [field]: { key } });
});

test('every faulty field is named at once', () => {
  expect(Object.keys(newton({ f: 'x+', x0: 'q', tol: '0' }).errors)).toEqual(['f', 'x0', 'tol']);
});

test.each([
  ['x+ln(1-x)', { key: 'run.cause.domain', values: { argument: -1 }, facts: { name: 'ln' } }],
  ['3/(x-2)', { key: 'run.cause.division', values: { top: 3 } }],
  ['(-x)^(1/3)+(-x)^0.5', { key: 'run.cause.power', values: { base: -2, exponent: 0.5 } }],
  ['e^(1000x)', { key: 'run.cause.overflow' }],
])('the cause of %s having no value at 2 is named', (f, cause) => {
  expect(newton({ f }).errors.x0.hint).toEqual(cause);
});
