import { div, neg, number } from './tree.js';

const greatestDivisor = (a, b) => (b === 0 ? Math.abs(a) : greatestDivisor(b, a % b));

function reduced(top, bottom) {
  if (bottom === 0 || !Number.isSafeInteger(top) || !Number.isSafeInteger(bottom)) return null;
  const divisor = greatestDivisor(top, bottom) * Math.sign(bottom);
  return { top: top / divisor, bottom: bottom / divisor };
}

// Seven digits keep every product of two parts exact in a double.
const SHORT_DECIMAL = /^[\d.]{1,7}$/;

function ofDecimal(text) {
  if (!SHORT_DECIMAL.test(text)) return null;
  const point = text.indexOf('.');
  if (point < 0) return { top: Number(text), bottom: 1 };
  return reduced(Number(text.replace('.', '')), 10 ** (text.length - point - 1));
}

const COMBINE = {
  add: (a, b) => reduced(a.top * b.bottom + b.top * a.bottom, a.bottom * b.bottom),
  sub: (a, b) => reduced(a.top * b.bottom - b.top * a.bottom, a.bottom * b.bottom),
  mul: (a, b) => reduced(a.top * b.top, a.bottom * b.bottom),
  div: (a, b) => reduced(a.top * b.bottom, a.bottom * b.top),
};

/** The exact value `{ top, bottom }` of a tree made of short numbers, such as an exponent; else null. */
export function smallFractionOf(tree) {
  if (tree.type === 'number') return ofDecimal(tree.text);
  if (tree.type === 'neg') {
    const size = smallFractionOf(tree.args[0]);
    return size && { top: -size.top, bottom: size.bottom };
  }
  const right = COMBINE[tree.type] && smallFractionOf(tree.args[1]);
  const left = right && smallFractionOf(tree.args[0]);
  return left ? COMBINE[tree.type](left, right) : null;
}

/** Writes a fraction as a tree: as a decimal when that is wanted and exact. */
export function treeOfFraction({ top, bottom }, prefersDecimal) {
  if (top < 0) return neg(treeOfFraction({ top: -top, bottom }, prefersDecimal));
  if (bottom === 1) return number(top);
  const decimal = String(top / bottom);
  return prefersDecimal && ofDecimal(decimal)?.bottom === bottom
    ? number(decimal)
    : div(number(top), number(bottom));
}
