import { equation } from '../../lines.js';
import { TYPESETTERS } from './typesetters.js';

const { raw } = String;

/** Returns the text of a flat equation, split at each space where a line may break. */
const getUnbreakableRuns = (...sides) =>
  TYPESETTERS.flat
    .line(equation(...sides))
    .replace(/<.*?>|\u00a0/g, '')
    .split(' ');

test('an equation breaks before a relation or a minus, and not inside a product or a quotient', () => {
  expect(getUnbreakableRuns('y', raw`\frac{1-2\cdot 3}{4}`, '-1.25')).toEqual([
    'y',
    '=(1',
    '−2⋅3)/4',
    '=−1.25',
  ]);
});

test('a product that is wider than a line breaks before its operators', () => {
  const factor = `0.${'3'.repeat(30)}`;
  const product = [factor, factor, factor].join(raw`\cdot `);
  expect(getUnbreakableRuns(product)).toEqual([factor, `⋅${factor}`, `⋅${factor}`]);
});

test('a number stays with its power of ten', () => {
  const mantissa = `1.${'5'.repeat(30)}`;
  expect(getUnbreakableRuns(raw`${mantissa}{\,\times\,}10^{-6}`)).toEqual([`${mantissa}×10−6`]);
});
