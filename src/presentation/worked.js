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
  sub,
  substitute,
  variable,
} from '../engine/expression/tree.js';
import { mapValues } from '../engine/lists.js';
import { equation } from './lines.js';
import { numberWriters, operandText, withoutSpecks } from './numbers.js';

const EXTRA_DECIMALS = [0, 1, 2, 3, 4, 6, 8, 12, 16, 24, 40, 64];
const NOISY_DIGITS = 3;

/** A function with more nodes than this is not written out again with each value put in. */
export const LARGEST_WRITTEN_OUT = 40;

/** A quantity in a formula's tree: its name in TeX, and its value. A fresh one is marked when it is put in. */
export const operand = (name, value, isFresh = false) => ({ ...variable(name), value, isFresh });

/** The distinct values of a tree's operands. */
function valuesIn(tree) {
  const values = [];
  foldTree(tree, ({ type, value }) => type === 'variable' && !values.includes(value) && values.push(value));
  return values;
}

/** Makes the lines that show a formula, the same formula with its numbers, and what it comes to. */
export function lineWriters({ precision, decimalSep }) {
  const ar = arithmeticOf(precision.arithmetic);
  const { tex, brief } = numberWriters({ precision, decimalSep });
  const formulaTex = (tree) => toTex(tree, { decimalSep, compact: true });
  const isFinite = (value) => (isComplex(value) ? complexOver(ar) : ar).isFinite(value);

  function numeral(value, extra) {
    if (!isComplex(value)) return signedNumber(operandText(value, precision, extra));
    const { re, im } = withoutSpecks(value, ar);
    if (ar.isZero(im)) return numeral(re, extra);
    if (ar.isZero(re)) return mul(numeral(im, extra), constant('i'));
    const size = mul(number(operandText(ar.abs(im), precision, extra)), constant('i'));
    return (ar.sign(im) < 0 ? sub : add)(numeral(re, extra), size);
  }

  /** The tree that each value is printed as, with `extra` decimals. */
  function numeralsOf(values, extra) {
    const numerals = new Map();
    values.forEach((value) =>
      numerals.set(value, isFinite(value) ? numeral(value, extra) : variable(tex(value))),
    );
    return numerals;
  }

  function marked({ isFresh, isBracketed }, printed) {
    if (isFresh) return variable(`(\\fresh{${formulaTex(printed)}})`);
    return isBracketed ? variable(`(${formulaTex(printed)})`) : printed;
  }

  const filledTex = (tree, numerals = numeralsOf(valuesIn(tree), 0)) =>
    formulaTex(replaceVariables(tree, (node) => marked(node, numerals.get(node.value))));

  /** The shortest numerals with which the printed formula gives the printed outcome, if any do. */
  function numeralsToAddUp(tree, values, outcome) {
    const needsComplex = isComplex(outcome) || values.some(isComplex);
    const goal = tex(outcome);
    const back = (part) => ar.from(String(part));
    let numerals;
    let fewest = 0;
    for (const extra of EXTRA_DECIMALS) {
      if (extra < fewest) continue;
      numerals = numeralsOf(values, extra);
      // Operands that fill the arithmetic are added up in a finer one, as a reader's calculator would.
      const real = precision.digits + extra + NOISY_DIGITS < ar.digits ? ar : finerThan(ar);
      const printed = replaceVariables(tree, (node) => numerals.get(node.value));
      const reader = needsComplex ? complexOver(real) : real;
      const value = evaluate(printed, { ar: reader, angleUnit: precision.angleUnit });
      if (tex(needsComplex ? mapValues(value, back) : back(value)) === goal)
        return { numerals, addsUp: true };
      if (precision.digits + extra > ar.digits + 1) break;
      // Operands that cancel altogether have yet to show any of the outcome's digits.
      if (reader.isZero(value) || !reader.isFinite(value)) fewest = extra + precision.digits;
    }
    return { numerals, addsUp: false };
  }

  /**
   * `name` = the formula = the formula with its numbers = `outcome`. The tree's variables are operands.
   * `formula` replaces the written formula, or leaves it out when null. An answer is set off, with all digits.
   */
  function worked(name, tree, outcome, { formula = formulaTex(tree), isAnswer = false } = {}) {
    const opening = [name, formula].filter(Boolean);
    const values = valuesIn(tree);
    if (!values.every(isFinite)) return equation(...opening);
    if (!isFinite(outcome)) return equation(...opening, filledTex(tree));
    const { numerals, addsUp } = numeralsToAddUp(tree, values, outcome);
    const working = filledTex(tree, numerals);
    const result = brief(outcome);
    const isWhole = !isComplex(outcome) && ar.isInteger(outcome);
    const closing = isAnswer ? `\\answer{${isWhole ? result : tex(outcome)}}` : result;
    const middle = !tree.args || working === result || working === formula ? [] : [working];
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
