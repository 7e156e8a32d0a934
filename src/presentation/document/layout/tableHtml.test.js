import { getSuffixWidth, renderRow } from './tableHtml.js';
import { TYPESETTERS } from './typesetters.js';

const createNumber = (mantissa) => ({ mantissa, exponent: null, doubtful: 0 });

test.each([
  ['0.2', '0.1987'],
  ['−10,2', '0,1987'],
])('%s is padded by three digits to align with %s', (shorter, longer) => {
  const layout = { columnIndices: [0], suffixWidths: [getSuffixWidth(createNumber(longer))] };
  expect(renderRow({ cells: [createNumber(shorter)] }, layout, TYPESETTERS.katex)).toContain('+ 1.80em');
});
