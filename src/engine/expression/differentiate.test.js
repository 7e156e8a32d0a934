import { EXTREME_EXPRESSIONS } from '../../../dev/testing/extremeExpressions.js';
import { arithmeticOf } from '../arithmetic/index.js';
import { compile } from './compile.js';
import { differentiate } from './differentiate.js';
import { FUNCTIONS } from './functions.js';
import { parseExpression } from './parse.js';
import { toText } from './toText.js';

const ar = arithmeticOf('hp64');
const variables = ['x', 'y'];
const parse = (text) => parseExpression(text, { variables });

/** A central difference with this step is right to about 40 digits. */
function expectSlope(tree, at, angleUnit) {
  const [x, h] = [ar.from(at), ar.from('1e-21')];
  const [f, slope] = [tree, differentiate(tree, 'x', { angleUnit })].map((each) =>
    compile(each, { ar, variables, angleUnit }),
  );
  const difference = ar.div(ar.sub(f(ar.add(x, h)), f(ar.sub(x, h))), ar.add(h, h));
  expect(ar.toNumber(ar.abs(ar.sub(slope(x), difference)))).toBeLessThan(1e-35);
}

const NAMES = Object.keys(FUNCTIONS).filter((name) => FUNCTIONS[name].derivative);
const POINTS = { acosh: [0.8], asec: [0.8, -0.8], acsc: [0.8, -0.8], sqrt: [0.3], ln: [0.3], log: [0.3] };

describe.each(['rad', 'deg'])('in %s', (angleUnit) => {
  test.each(NAMES)('the first two derivatives of %s(2x) match finite differences', (name) => {
    const tree = parse(`${name}(2x)`);
    for (const at of POINTS[name] ?? [0.3, -0.3]) {
      expectSlope(tree, at, angleUnit);
      expectSlope(differentiate(tree, 'x', { angleUnit }), at, angleUnit);
    }
  });
});

test.each([
  ['x^x', 1.3],
  ['2^-x', 1.3],
  ['x^pi', 1.3],
  ['(x^2+1)/(3-x)', 1.3],
  ['-x e^(-x^2/2)', 1.3],
  ['log(x+5, x)', 1.3],
  ['x^(2/3) - x^(1/3) + x^0.2', -1.3],
])('the derivative of %s matches finite differences', (text, at) => expectSlope(parse(text), at));

test('99 nested functions have a second derivative', () => {
  expectSlope(differentiate(parse(`${'sin('.repeat(99)}x${')'.repeat(99)}`), 'x'), 0.3);
});

test.each([
  ['x^3 - 2x - 5', 'x', '3*x^2 - 2'],
  ['cos(x) - x', 'x', '-sin(x) - 1'],
  ['e^(-2x)', 'x', '-2*e^(-2*x)'],
  ['0.5x^2.5', 'x', '1.25*x^1.5'],
  ['x^2 (x^3 - 3)', 'x', '2*(x*(x^3 - 3)) + 3*x^4'],
  ['x y + x', 'y', 'x'],
  ['pi', 'x', '0'],
])('the derivative of %s in %s is written %s', (text, name, expected) => {
  expect(toText(differentiate(parse(text), name))).toBe(expected);
});

test.each(EXTREME_EXPRESSIONS)('the second derivative of $name', ({ text, x, secondDerivative }) => {
  const f = compile(differentiate(differentiate(parse(text), 'x'), 'x'), { ar, variables });
  expect(ar.toNumber(f(ar.from(x))) / secondDerivative).toBeCloseTo(1, 10);
});
