import { exampleRun, numbered } from '../../dev/testing/records.js';
import { entryOf } from '../../dev/testing/symbolic.js';
import { methods } from '../engine/methods/catalog.js';
import { finish } from '../engine/run/tasks.js';
import { summarise, summaryOf } from './recordSummary.js';
import { runsOf } from './typeset/runs.js';

function answerOf(work, wording = { language: 'en', decimalSep: '.' }) {
  const { answer } = summaryOf(finish(summarise(numbered(1, work))), wording);
  const read = (rich) => runsOf(rich).reduce((all, { text }) => all + text, '');
  return answer.map(({ lead, value }) => (read(lead) + (value.plain ?? read(value))).replace(/\s/g, ''));
}

test('each number of an answer says what it is', () => {
  const run = exampleRun('muller', { f: 'x^2+x+1', tol: '1e-12' });
  expect(answerOf(run, { language: 'es', decimalSep: ',' })).toEqual([
    'Partereal:-0,500000',
    'Parteimaginaria:0,866025',
  ]);
});

test('an unfinished run does not pass its estimate off as a root', () => {
  const run = exampleRun('newton', { f: 'x^2-2', x0: '1', maxIter: '1' });
  expect(answerOf(run)).toEqual(['Lastestimate:1.500000']);
});

test('a symbolic answer is exact, and a long one is cut short', () => {
  expect(answerOf(entryOf('solve', 'x^2=2', { var: 'x' }))).toEqual(['x1=−√2', 'x2=√2']);
  expect(answerOf(entryOf('solve', 'x^4-5x^2+4=0', { var: 'x' }))).toEqual(['x1=−2', 'x2=−1', 'x3=1', '…']);
});

test("every method's example has an answer to list", () => {
  expect(methods.filter(({ id }) => !/\d/.test(answerOf(exampleRun(id))[0]))).toEqual([]);
});
