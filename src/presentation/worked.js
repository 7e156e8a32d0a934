import { complexOver, isComplex } from '../engine/arithmetic/complex.js';
import { arithmeticOf, finerThan } from '../engine/arithmetic/index.js';
import { evaluate } from '../engine/expression/compile.js';
import { toTex } from '../engine/expression/toTex.js';
import {
  add,
  constant,
  foldTree,
  mul,
  number,
  replaceVariables,
  signedNumber,
  sizeOf,
  someNode,
  sub,
  substitute,
  variable,
} from '../engine/expression/tree.js';
import { equation } from './lines.js';
import { numberWriters, operandText, withoutSpecks } from './numbers.js';

const EXTRA_DECIMALS = [0, 1, 2, 3, 4, 6, 8, 12, 16, 24, 40, 64];
const NOISY_DIGITS = 3;

/** A function with more nodes than this is not written out again with each value put in. */
export const LARGEST_WRITTEN_OUT = 40;

/** A quantity in a formula's tree: its name in TeX, and its value. A fresh one is marked when it is put in. */
export const operand = (name, value, isFresh = false) => ({ ...variable(name), value, isFresh });

/** Makes the lines that show a formula, the same formula with its numbers, and what it comes to. */
export function lineWriters({ precision, decimalSep }) {
  const ar = arithmeticOf(precision.arithmetic);
  const { tex, brief } = numberWriters({ precision, decimalSep });
  const formulaTex = (tree) => toTex(tree, { decimalSep, compact: true });
  const isFinite = (value) => (isComplex(value) ? [value.re, value.im] : [value]).every(ar.isFinite);

  function numeral(value, extra) {
    if (!isComplex(value)) return signedNumber(operandText(value, precision, extra));
    const { re, im } = withoutSpecks(value, ar);
    if (ar.isZero(im)) return numeral(re, extra);
    if (ar.isZero(re)) return mul(numeral(im, extra), constant('i'));
    const size = mul(number(operandText(ar.abs(im), precision, extra)), constant('i'));
    return (ar.sign(im) < 0 ? sub : add)(numeral(re, extra), size);
  }

  function markedNumeral({ value, isFresh, isBracketed }, extra) {
    if (!isFinite(value)) return variable(tex(value));
    if (!isFresh && !isBracketed) return numeral(value, extra);
    const written = formulaTex(numeral(value, extra));
    return variable(isFresh ? `(\\fresh{${written}})` : `(${written})`);
  }

  const filledTex = (tree, extra = 0) =>
    formulaTex(replaceVariables(tree, (node) => markedNumeral(node, extra)));

  /** The fewest extra decimals with which the printed numbers give the printed outcome, if any do. */
  function decimalsToAddUp(tree, outcome) {
    const needsComplex = isComplex(outcome) || someNode(tree, (node) => isComplex(node.value));
    // Operands that fill the arithmetic are added up in a finer one, as a reader's calculator would.
    function settingFor(extra) {
      const real = precision.digits + extra + NOISY_DIGITS < ar.digits ? ar : finerThan(ar);
      return { ar: needsComplex ? complexOver(real) : real, angleUnit: precision.angleUnit };
    }
    function comesTo(extra) {
      const printed = replaceVariables(tree, (node) => numeral(node.value, extra));
      const value = evaluate(printed, settingFor(extra));
      const back = (part) => ar.from(String(part));
      return tex(needsComplex ? { re: back(value.re), im: back(value.im) } : back(value));
    }

    const goal = tex(outcome);
    const most = EXTRA_DECIMALS.find((extra) => precision.digits + extra > ar.digits + 1);
    const extra = EXTRA_DECIMALS.find((some) => !(some > most) && comesTo(some) === goal);
    return { extra: extra ?? most, addsUp: extra !== undefined };
  }

  /**
   * `name` = the formula = the formula with its numbers = `outcome`. The tree's variables are operands.
   * `formula` replaces the written formula, or leaves it out when null. An answer is set off, with all digits.
   */
  function worked(name, tree, outcome, { formula = formulaTex(tree), isAnswer = false } = {}) {
    const opening = [name, formula].filter(Boolean);
    if (someNode(tree, (node) => node.type === 'variable' && !isFinite(node.value)))
      return equation(...opening);

    if (!isFinite(outcome)) return equation(...opening, filledTex(tree));
    const { extra, addsUp } = decimalsToAddUp(tree, outcome);
    const working = filledTex(tree, extra);
    const isWhole = !isComplex(outcome) && ar.isInteger(outcome);
    const closing = isAnswer ? `\\answer{${(isWhole ? brief : tex)(outcome)}}` : brief(outcome);
    const middle = !tree.args || working === brief(outcome) || working === formula ? [] : [working];
    return equation(...opening, ...middle, addsUp ? closing : `\\approx ${closing}`);
  }

  /** The closing line of a formula that only estimates `name`. */
  const estimated = (name, tree, outcome, formula = formulaTex(tree)) =>
    worked(name, tree, outcome, { formula: `\\approx ${formula}`, isAnswer: true });

  /** The line for a function's value, such as f(x₁) = 1.5² − 2 = 0.25. `operands` maps its variables. */
  function evaluated(name, { tree }, operands, outcome) {
    const listed = (write) =>
      `${name}(${Object.values(operands)
        .map(write)
        .join(decimalSep === ',' ? ';' : ',')})`;
    const call = listed((part) => part.name);
    if (sizeOf(tree) <= LARGEST_WRITTEN_OUT)
      return worked(call, substitute(tree, operands), outcome, { formula: null });
    const filledCall = listed((part) => brief(part.value));
    return equation(call, ...(filledCall === call ? [] : [filledCall]), brief(outcome));
  }

  function valueOf(tree) {
    const at = {};
    foldTree(tree, ({ name, value }) => (at[name] = value));
    return evaluate(tree, { ar, at, angleUnit: precision.angleUnit });
  }

  return { worked, estimated, evaluated, formulaTex, filledTex, valueOf };
}
