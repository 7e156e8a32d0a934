import { renderToString } from 'katex';
import { SPELLINGS } from './functions.js';
import { parseExpression } from './parse.js';
import { numberTex, toTex } from './toTex.js';

const texOf = (text, options) => toTex(parseExpression(text, { variables: ['x'] }), options);

test.each([
  ['2x+3sin(x)', '2\\cdot x+3\\cdot \\sin(x)'],
  ['1/2x', '\\frac{1}{2}\\cdot x'],
  ['x-(1-x)', 'x-(1-x)'],
  ['(-x)^2', '(-x)^{2}'],
  ['(x^2)^3', '(x^{2})^{3}'],
  ['(1/x)^2', '\\left(\\frac{1}{x}\\right)^{2}'],
  ['x^(2/3)', 'x^{2/3}'],
  ['sin(x)^2', '\\sin^{2}(x)'],
  ['sin(x)^-1', '(\\sin(x))^{-1}'],
  ['log(x)', '\\log_{10}(x)'],
  ['cbrt(x)', '\\sqrt[3]{x}'],
])('%s is typeset as %s', (text, tex) => expect(texOf(text)).toBe(tex));

test('the compact style keeps a dot only where it is needed', () => {
  expect(texOf('2x*3', { compact: true })).toBe('2 x\\cdot 3');
});

test('numbers follow the separator, with a power of ten', () => {
  expect(numberTex('-1.5e-6', ',')).toBe('-1{,}5{\\,\\times\\,}10^{-6}');
  expect(numberTex('1e+21', '.')).toBe('10^{21}');
});

test('strict KaTeX typesets every function', () => {
  for (const name of new Set(SPELLINGS.values()))
    expect(renderToString(texOf(`${name}(1/x)^2`), { strict: true })).toContain('katex-html');
});

test.each(['1/(#)', 'sqrt(#)', '2^(#)', 'e^(#)', 'log(2, #)', '|1/x+#|'])(
  'a long part of %s stays outside any group, where lines can break',
  (frame) => {
    const tex = texOf(frame.replace('#', `${'x+'.repeat(60)}1`));
    expect(renderToString(tex, { strict: true }).match(/class="(katex-)?base"/g).length).toBeGreaterThan(60);
  },
);
