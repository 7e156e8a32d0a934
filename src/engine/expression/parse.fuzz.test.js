import * as fc from 'fast-check';
import { renderToString } from 'katex';
import wording from '../../../content/locales/en/input.json';
import { fuzzing } from '../../../dev/testing/fuzz.js';
import { double as ar } from '../arithmetic/double.js';
import { compile, evaluate } from './compile.js';
import { differentiate } from './differentiate.js';
import { SPELLINGS } from './functions.js';
import { attempt } from './inputError.js';
import { parseEquation, parseExpression } from './parse.js';
import { toLocal, toNeutral } from './separator.js';
import { toTex } from './toTex.js';
import { toText } from './toText.js';
import { call, div, foldTree, variablesOf } from './tree.js';

const variables = ['x', 'y'];
const anyOf = (words) => fc.constantFrom(...words.split(' '));
const joined = (...parts) => fc.tuple(...parts).map((texts) => texts.join(''));

const names = fc.constantFrom(...SPELLINGS.keys(), 'log2', 'log_3', 'sin^2', 'cos^-1', '√', '∛');
const atoms = anyOf('x y x y X e pi π 0 1 2 3 10 0.5 .25 5. 1,5 1e-8 2.5E3 1e999 007');
const signs = fc.constantFrom(...'+-*/^+-*/^−×÷· ', '**', '', '^-', '*-');
const strays = anyOf("( ) [ ] { } | , ; . = ! ² ⁻¹ ⁻ ₂ _ ' $ \\ % ∞ inf f(x)= y'= constructor e+ 😀 İ");

const { wellFormed } = fc.letrec((tie) => {
  const inner = tie('wellFormed');
  const bracketed = inner.map((text) => `(${text})`);
  return {
    wellFormed: fc.oneof(
      { maxDepth: 5, depthSize: 'large' },
      atoms,
      { arbitrary: joined(inner, signs, inner), weight: 3 },
      joined(fc.constantFrom('', '-'), bracketed, fc.constantFrom('', '²', '^(1/3)', '^(-2/5)')),
      joined(
        names,
        fc.oneof(
          bracketed,
          inner.map((text) => ` ${text}`),
        ),
      ),
      inner.map((text) => `|${text}|`),
      fc.tuple(inner, anyOf(', ;'), inner).map((texts) => `log(${texts.join('')})`),
    ),
  };
});
const pieces = fc.oneof(names, atoms, signs, strays);
const mistyped = fc.tuple(wellFormed, fc.nat(), fc.nat(2), pieces).map(([text, place, dropped, piece]) => {
  const at = place % (text.length + 1);
  return text.slice(0, at) + piece + text.slice(at + dropped);
});
const repeated = fc
  .tuple(joined(pieces, pieces), fc.nat(300))
  .map(([text, count]) => `${text.repeat(count)}x`);
const anything = fc.oneof(
  { arbitrary: fc.oneof(wellFormed, mistyped, fc.string({ unit: pieces })), weight: 18 },
  fc.string({ unit: 'binary' }),
  repeated,
);
const separators = fc.constantFrom('.', ',');
const trees = wellFormed
  .map((text) => attempt(() => parseExpression(text, { variables })).value)
  .filter(Boolean);

// KaTeX counts every thin space as a macro, and a long expression has more than it allows by default.
const STRICTLY = { strict: true, output: 'mathml', maxExpand: Infinity };

test('any text gives a value that can be typeset, or a message with its place', () => {
  const property = fc.property(anything, separators, fc.boolean(), (text, decimalSep, symbolic) => {
    const { value, error } = attempt(() => parseEquation(text, { variables, decimalSep, symbolic }).left);
    if (error) {
      expect({ input: wording }).toHaveProperty(error.key);
      expect(error.position >= 0 && error.position <= text.length).toBe(true);
      return;
    }
    const at = Object.fromEntries(variablesOf(value).map((name) => [name, 0.7]));
    expect(typeof evaluate(symbolic ? value : differentiate(value, 'x'), { ar, at })).toBe('number');
    expect(renderToString(toTex(value, { decimalSep, compact: symbolic }), STRICTLY)).toContain('<math');
  });
  fc.assert(property, fuzzing(1000));
});

test('what is accepted means the same when stored, and when shown with either separator', () => {
  const read = (text, decimalSep) => attempt(() => parseExpression(text, { variables, decimalSep })).value;
  const property = fc.property(anything, separators, separators, (text, typedWith, shownWith) => {
    const tree = read(text, typedWith);
    fc.pre(Boolean(tree));
    const neutral = toNeutral(text, typedWith);
    expect(read(neutral, shownWith)).toEqual(tree);
    expect(read(toLocal(neutral, shownWith), shownWith)).toEqual(tree);
  });
  fc.assert(property, fuzzing(300));
});

const POINTS = [
  { x: 0.7, y: 2 },
  { x: 0.7, y: -0.4 },
  { x: -3, y: -0.4 },
];
const valuesOf = (tree) => POINTS.map((at) => evaluate(tree, { ar, at }));

// A logarithm is printed as a quotient of natural ones, which rounds differently.
const withNaturalLogarithms = (tree) =>
  foldTree(tree, (node, args) => {
    if (node.name === 'log') return div(call('ln', args[0]), call('ln', args[1]));
    return node.args ? { ...node, args } : node;
  });

test('printing a tree and parsing it again gives the same values', () => {
  const property = fc.property(trees, separators, (tree, decimalSep) => {
    expect(valuesOf(parseExpression(toText(tree), { variables, decimalSep }))).toEqual(
      valuesOf(withNaturalLogarithms(tree)),
    );
  });
  fc.assert(property, fuzzing(500));
});

test('one compiled function gives at each point what a fresh evaluation does', () => {
  const property = fc.property(trees, (tree) => {
    const slope = differentiate(tree, 'x');
    const f = compile(slope, { ar, variables });
    expect(POINTS.map(({ x, y }) => f(x, y))).toEqual(valuesOf(slope));
  });
  fc.assert(property, fuzzing(500));
});
