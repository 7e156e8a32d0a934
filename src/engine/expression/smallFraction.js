import { div, neg, number } from './tree.js';

const greatestDivisor = (a, b) => (b === 0 ? Math.abs(a) : greatestDivisor(b, a % b));

function reduced(top, bottom) {
  if (bottom === 0 || !Number.isSafeInteger(top) || !Number.isSafeInteger(bottom)) return null;
  const divisor = greatestDivisor(top, bottom) * Math.sign(bottom);
  return { top: top / divisor, bottom: bottom / divisor };
}

// Seven digits keep every product of two parts exact in a double.
const LONGEST_DECIMAL = 7;

function ofDecimal(text) {
  if (text.length > LONGEST_DECIMAL || text.includes('e')) return null;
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

// Builders ask at every level of a tree, so looking deeper would take quadratic time.
const DEEPEST_FRACTION = 32;

function fractionWithin(tree, levels) {
  if (tree.type === 'number') return ofDecimal(tree.text);
  if (levels === 0) return null;
  if (tree.type === 'neg') {
    const size = fractionWithin(tree.args[0], levels - 1);
    return size && { top: -size.top, bottom: size.bottom };
  }
  const right = COMBINE[tree.type] && fractionWithin(tree.args[1], levels - 1);
  const left = right && fractionWithin(tree.args[0], levels - 1);
  return left ? COMBINE[tree.type](left, right) : null;
}

/** The exact value `{ top, bottom }` of a tree made of short numbers, such as an exponent; else null. */
export const smallFractionOf = (tree) => fractionWithin(tree, DEEPEST_FRACTION);

/** Writes a fraction as a tree: as a decimal when that is wanted and exact. */
export function treeOfFraction({ top, bottom }, prefersDecimal) {
  if (top < 0) return neg(treeOfFraction({ top: -top, bottom }, prefersDecimal));
  if (bottom === 1) return number(top);
  const decimal = String(top / bottom);
  return prefersDecimal && ofDecimal(decimal)?.bottom === bottom
    ? number(decimal)
    : div(number(top), number(bottom));
}
