import { termsOf } from './equationParts.js';
import { runsOf } from './runs.js';
import { spokenLine, spokenRich } from './speech.js';
import { createTypesetter } from './typesetter.js';

const { raw } = String;
const MARKS = { lowered: '_', raised: '^', high: '^^' };
const written = (tex) =>
  runsOf(`$${tex}$`)
    .map(({ text, level }) => (MARKS[level] ? `${MARKS[level]}{${text}}` : text))
    .join('')
    .replace(/\s/g, ' ');

test.each([
  [raw`x_{n-1}`, 'x_{n}_{−1}'],
  [raw`f'(x_0)`, 'f^{′}(x_{0})'],
  [raw`\|b-Ax\|_\infty`, '∥b − Ax∥_{∞}'],
  [raw`|-x|-1`, '∣−x∣ − 1'],
  [raw`-1{,}5{\,\times\,}10^{-6}`, '−1,5×10^{−6}'],
  [raw`e^{-x^{2}}`, 'e^{−}^{x}^^{2}'],
  [raw`x^23`, 'x^{2}3'],
  [raw`2\sin^{2}x`, '2 sin^{2} x'],
  [raw`\frac{f(x)}{2}`, 'f(x)/2'],
  [raw`\frac{a+b}{2h}`, '(a + b)/(2h)'],
  [raw`\frac12x`, '(1/2)x'],
  [raw`\frac{1}{\frac{a}{b}}`, '1/(a/b)'],
  [raw`\frac{1}{(a)(b)}`, '1/((a)(b))'],
  [raw`\sqrt{x}+\sqrt[3]{x+1}`, '√x + ^{3}√(x + 1)'],
  [raw`\sqrt{2}x`, '√(2)x'],
])('%s keeps its meaning on one line', (tex, expected) => {
  expect(written(tex)).toBe(expected);
});

test.each([
  ['=-a+b-c', ['=-a', '{}+b', '{}-c']],
  [raw`a\cdot-b+10^{-6}`, [raw`a\cdot-b`, '{}+10^{-6}']],
  [raw`|a-b|+(c-d)-\left[e+f\right]`, ['|a-b|', '{}+(c-d)', raw`{}-\left[e+f\right]`]],
  [raw`\leftarrow a-b`, [raw`\leftarrow a`, '{}-b']],
  [raw`=\answer{a+b}`, [raw`=\answer{a}`, raw`\answer{{}+b}`]],
  [raw`=\answer{a}+\frac{b}{c}`, [raw`=\answer{a}`, raw`{}+\frac{b}{c}`]],
  ['2 (x-1) (x-2)', ['2 (x-1) ', '(x-2)']],
])('%s breaks only at an outermost plus or minus, or between factors', (side, terms) => {
  expect(termsOf(side)).toEqual(terms);
});

test('formulas are spoken in both languages', () => {
  const line = { kind: 'equation', sides: ['x_1', raw`\frac{a+b}{2}`, raw`<\sqrt{x^2}`] };
  expect(spokenLine(line, 'en')).toBe(
    'x sub 1 equals the fraction a plus b over 2, end of fraction, is less than the square root of x squared',
  );
  expect(spokenRich(raw`Halla $\int_0^1\sin x$`, 'es')).toBe('Halla integral desde 0 hasta 1 seno x');
});

test('words stay words in HTML', () => {
  expect(createTypesetter().rich(raw`<b>"5\$" & \\frac`)).toBe(raw`&lt;b&gt;&quot;5$&quot; &amp; \frac`);
});

test('TeX is strict and cannot link anywhere', () => {
  const { rich } = createTypesetter();
  expect(() => rich(raw`$\nonsense$`)).toThrow('Undefined control sequence');
  expect(rich(raw`$\href{page}{x}$`)).not.toContain('<a');
});

test('an accent stays on its letter, so that a fitted or mean y is not read as y', () => {
  expect(runsOf('$\\hat{y}\\bar y$').map(({ text }) => text)).toEqual(['ŷȳ']);
});

test('light markup writes scripts and small fractions without KaTeX, and escapes a relation', () => {
  const html = createTypesetter({ isLight: true }).rich(raw`$x_1<\tfrac{h}{2}\cdot\answer{10^{-6}}$`);
  expect(html.replace(/\s/g, ' ')).toBe(
    '<span class="light"><i>x</i><sub>1</sub> &lt; <i>h</i>/2 ⋅ <b>10<sup>−6</sup></b></span>',
  );
});

test.each([
  [raw`\lvert f\rvert<10^{-14}`, 1],
  [raw`f(0.785398)=0.707107`, 2],
  [raw`1.5{\,\times\,}10^{-6}`, 1],
  [raw`1.${'5'.repeat(30)}{\,\times\,}10^{-6}`, 2],
])('in running text, %s may be broken into %i', (tex, parts) => {
  const text = runsOf(`$${tex}$`).reduce((all, run) => all + run.text, '');
  expect(text.split(/[ \u2009]/)).toHaveLength(parts);
});
