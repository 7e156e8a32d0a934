import { double } from '../arithmetic/double.js';
import { evaluate } from '../expression/compile.js';
import { refuse } from '../expression/inputError.js';
import { parseEquation, parseExpression } from '../expression/parse.js';
import { createFunction } from './createFunction.js';
import { undefinedCause } from './undefinedCause.js';

const PERCENT = /%\s*$/;
const MAX_PLAIN_NUMBER_LENGTH = 99;

/** The value of a plain decimal number such as "-1.5e3", which needs no parser. Returns null for other `text`. */
export function readPlainNumber(text, ar) {
  const value = +text;
  if (!double.isFinite(value) || text === '' || text.length > MAX_PLAIN_NUMBER_LENGTH) return null;
  // JavaScript also converts "0x10" and " 1".
  const hasRadixPrefix = text[0] === '0' && text[1] > '9';
  if (hasRadixPrefix || text.trim() !== text) return null;
  return ar === double ? value : ar.from(text);
}

export const isBlank = (text) => text.trim() === '';

/** Splits "0.5%" into its number and whether it is a percentage. */
export const splitPercent = (text) => ({ amount: text.replace(PERCENT, ''), isPercent: PERCENT.test(text) });

/** The value of a constant expression. `setting` is `{ ar, angleUnit, decimalSep }`. */
export function readConstant(text, setting) {
  const plainNumber = readPlainNumber(text, setting.ar);
  if (plainNumber !== null) return plainNumber;
  const tree = parseExpression(text, setting);
  const value = evaluate(tree, setting);
  return setting.ar.isFinite(value) ? value : refuse('notANumber', { hint: undefinedCause(tree, setting) });
}

function readPercentage(text, setting) {
  const { amount, isPercent } = splitPercent(text);
  const value = readConstant(amount, setting);
  return isPercent ? setting.ar.div(value, setting.ar.from(100)) : value;
}

export function readReal(text, { min, max, takesMax, takesPercent }, setting) {
  const { ar } = setting;
  const value = takesPercent ? readPercentage(text, setting) : readConstant(text, setting);
  const isTooLarge = max !== null && (takesMax ? ar.gt : ar.ge)(value, ar.from(max));
  if (isTooLarge || (min !== null && ar.le(value, ar.from(min)))) {
    const range = max === null ? 'above' : takesMax ? 'upTo' : 'between';
    refuse(`range.${range}`, { values: { value }, facts: { min, max } });
  }
  return value;
}

export function readInteger(text, { min, max }, setting) {
  const value = readConstant(text, setting);
  const count = setting.ar.toNumber(value);
  if (setting.ar.isInteger(value) && count >= min && count <= max) return count;
  return refuse('range.whole', { values: { value }, facts: { min, max } });
}

export const readChoice = (text, { options }) => (options.includes(text) ? text : refuse('noSuchChoice'));

export function readFunction(text, { variables, sideOf }, { ar, angleUnit, decimalSep }) {
  const equation = parseEquation(text, { variables, decimalSep });
  if (equation.right && !sideOf)
    refuse('misplaced', { position: text.lastIndexOf('='), facts: { symbol: '=' } });
  const f = createFunction(equation.right ? sideOf(equation) : equation.left, {
    ar,
    variables,
    angleUnit,
  });
  f.hint = equation.hint;
  return f;
}
