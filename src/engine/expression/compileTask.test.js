import { arithmeticOf } from '../arithmetic/index.js';
import { finish } from '../run/tasks.js';
import { compileTask } from './compile.js';
import { parseExpression } from './parse.js';

const ar = arithmeticOf('hp32');
const variables = ['x'];
const compileText = (text, setting) =>
  compileTask(parseExpression(text, { variables }), { ar, variables, ...setting });

test.each([
  ['7', '7'],
  ['x', '4'],
  ['sqrt(x) + 1/sqrt(x)', '2.5'],
  ['x'.repeat(20), '1099511627776'],
])('%s at 4 evaluates to %s', (text, expected) => {
  expect(ar.toText(finish(compileText(text)(ar.from(4))))).toBe(expected);
});

test('a task uses the angle unit', () => {
  expect(finish(compileText('sin x', { angleUnit: 'deg' })(ar.from(90)))).toEqual(ar.one);
});

test('a task runs at most 8 operations between yields', () => {
  const sin = jest.fn(ar.sin);
  const task = compileText(`${'sin('.repeat(20)}x${')'.repeat(20)}`, { ar: { ...ar, sin } })(ar.one);
  const callCountsAtYields = Array.from(task, () => sin.mock.calls.length);
  expect(callCountsAtYields).toEqual([0, 8, 16]);
});

test('a paused task is unaffected by another task of the same function', () => {
  const createTask = compileText('x'.repeat(20));
  const pausedTask = createTask(ar.two);
  pausedTask.next();
  pausedTask.next();
  finish(createTask(ar.from(3)));
  expect(ar.toNumber(finish(pausedTask))).toBe(2 ** 20);
});
