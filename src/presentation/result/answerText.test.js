import { equation, textLine } from '../lines.js';
import { answerText, isFlat } from './answerText.js';

const textOf = (answer) => answerText({ kind: 'run' }, { items: [], lines: [], ...answer });

test('one number is copied bare', () => {
  expect(textOf({ items: [{ label: '$y(2)$', value: { plain: '-6.007305e-6' } }] })).toBe('-6.007305e-6');
});

test('several are copied by name, one a line', () => {
  const items = ['1,5', '-2'].map((plain, i) => ({ label: `$x_{${i + 1}}$`, value: { plain } }));
  expect(textOf({ items })).toBe('x1 = 1,5\nx2 = -2');
});

test('a polynomial is copied as it would be typed, without remarks', () => {
  const lines = [equation('p(x)', '\\answer{1.5{\\,\\times\\,}10^{-6}x^{2}-3x+1}'), textLine('A remark')];
  expect(textOf({ lines })).toBe('p(x) = 1.5e-6x^2 - 3x + 1');
});

test('a polynomial needs no typesetting, and a fraction does', () => {
  expect([equation('x^{2}-1'), equation('\\frac{1}{x}')].map(isFlat)).toEqual([true, false]);
});
