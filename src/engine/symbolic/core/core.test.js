import { expr, parsed } from '../../../../dev/testing/symbolic.js';
import { askAlgebrite } from './algebrite.js';
import { agree, expand, isDerivative, signOf, symbol, texOf, textOf, withinEffort } from './index.js';

const x = symbol('x');

test.each([
  ['2x + 3 - x - 0.5', 'x + 5/2'],
  ['x^2 x^-3 y', 'y/x'],
  ['2(x + 1) - 2x', '2'],
  ['e^x - x - 1', 'e^x - 1 - x'],
  ['sqrt(x^2)', 'abs(x)'],
  ['(x^6)^(1/2)', 'abs(x)^3'],
  ['(x^3)^(1/3)', 'x'],
  ['sqrt(4 x^4)', '2*x^2'],
  ['abs(1 - x)^2', '(x - 1)^2'],
  ['abs(x^2 + x + 1)', 'x^2 + x + 1'],
  ['sqrt(8) sqrt(3)', '2*sqrt(6)'],
  ['1/sqrt(2)', 'sqrt(2)/2'],
  ['(-27)^(2/3)', '9'],
  ['ln(1/8)', '-3*ln(2)'],
  ['ln(x^2)', 'ln(x^2)'],
  ['e^(2 ln(x) + 1)', 'e*x^2'],
  ['log(1000)', '3'],
  ['sin(-13pi/6)', '-1/2'],
  ['sec(3pi/4)', '-sqrt(2)'],
  ['cos(x + 3pi/2)', 'sin(x)'],
  ['acos(-1/2)', '2*pi/3'],
  ['asin(sin(3))', 'pi - 3'],
  ['cos(asin(x))', 'sqrt(1 - x^2)'],
  ['sinh(ln(2))', '3/4'],
  ['20!', '2432902008176640000'],
])('%s is %s', (text, canonical) => {
  expect(textOf(expr(text))).toBe(canonical);
});

test.each(['1/0', '0 ln(0)', 'sqrt(-4)', 'tan(pi/2)', 'asin(2)', '(-1)!'])('%s is undefined', (text) => {
  expect(textOf(expr(text))).toBe('undefined');
});

test('the sign of a constant is exact where doubles cannot tell', () => {
  expect(signOf(expr('sqrt(5 + 2sqrt(6)) - sqrt(2) - sqrt(3)'))).toBe(0);
  expect(signOf(expr('e^(pi sqrt(163)) - 262537412640768744'))).toBe(-1);
  expect(signOf(expr('2 + sin(x)'))).toBe(1);
  expect(signOf(expr('x^2'))).toBe(null);
});

test('terms and factors are printed in the order of a textbook', () => {
  expect(texOf(expr('cos(x) x^3 + sin(x) x^2 * 3'))).toBe('3 x^{2}\\cdot \\sin(x)+x^{3}\\cdot \\cos(x)');
});

test('sampling tells forms apart by sign, by a parameter, in a far domain and in the tenth digit', () => {
  expect(agree(parsed('sqrt(x^2)'), expr('x'))).toBe(false);
  for (const [a, b] of ['ab', 'bc', 'ac'])
    for (const signs of ['++', '+-', '-+', '--'])
      expect(
        agree(parsed(`a + b + c + (abs(${a})${signs[0]}${a})(abs(${b})${signs[1]}${b})`), expr('a + b + c')),
      ).toBe(false);
  expect(agree(parsed('sqrt(x - 500)^2'), expr('x - 500'))).toBe(true);
  expect(agree(parsed('x'), expr('x + 1e-10'))).toBe(false);
  expect(agree(parsed('(x + 1e20) - 1e20'), expr('x'))).toBe(true);
});

test('work that is too large is given up', () => {
  expect(withinEffort(1e6, () => expr('9^9^9'))).toBe(null);
  expect(withinEffort(1e5, () => expand(expr('(a + b + c + d)^30')))).toBe(null);
});

test("Algebrite's answer keeps our letters, and is dropped when it is wrong", () => {
  const integralOf = (f) => askAlgebrite('integral', [f, x], (answer) => isDerivative(answer, f, x));
  expect(textOf(integralOf(expr('d i cos(x)')))).toBe('d*i*sin(x)');
  const tricky = expr('(x^6 - 1)/(x^2 + 1)');
  expect(askAlgebrite('simplify', [tricky], (answer) => agree(tricky, answer))).toBe(null);
  expect(integralOf(expr('(x + y + z)^40'))).toBe(null);
});
