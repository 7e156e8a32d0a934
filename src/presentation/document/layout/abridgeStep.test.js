import { equation, matrixLine } from '../../lines.js';
import { abridgeStep } from './abridgeStep.js';

const translate = (key, values) => `${key} ${Object.values(values)}`;
const rows = [['a'], ['b'], ['c'], ['d']];
const multiplier = equation('m', '2');
const createStep = (marks) => ({ lines: [multiplier, matrixLine(rows, marks)], sentence: 'Subtract.' });

test('a row operation keeps the changed row and the pivot row, in order and with their marks', () => {
  const { lines } = abridgeStep(createStep({ markedRows: [1], boxed: [3, 0] }), translate);
  expect(lines).toEqual([multiplier, matrixLine([['b'], ['d']], { markedRows: [0], boxed: [1, 0] })]);
});

test('the sentence names the rows that are shown', () => {
  const { sentence } = abridgeStep(createStep({ markedRows: [1], boxed: [3, 0] }), translate);
  expect(sentence).toBe('Subtract. onlyRows 2,4');
});

test('an unfinished factor is omitted', () => {
  expect(abridgeStep(createStep({ name: 'U', boxed: [1, 0] }), translate)).toEqual({
    lines: [multiplier],
    sentence: 'Subtract. factorLeftOut U',
  });
});

test('a row swap is not abridged', () => {
  expect(abridgeStep(createStep({ markedRows: [0, 2], boxed: [0, 0] }), translate)).toBeNull();
});
