import { FUNCTIONS } from './functions.js';
import { ATOM, POWER, PRODUCT, SUM } from './precedence.js';
import { foldTree } from './tree.js';

// TeX cannot break a line inside a fraction, a radical, an exponent or \left…\right. A part with more
// characters than this is written in a flat form that can break.
const WIDEST_UNBROKEN = 76;

const CONSTANTS = { pi: '\\pi ', e: 'e', i: 'i', inf: '\\infty ' };

// A printed part: its TeX, its precedence, its width in characters, and whether it is taller than a line.
const part = (tex, level, width, isTall = false) => ({ tex, level, width, isTall });
const isWide = ({ width }) => width > WIDEST_UNBROKEN;

function enclosed(inner, open = '(', close = ')') {
  const stretches = inner.isTall && !isWide(inner);
  const tex = stretches ? `\\left${open}${inner.tex}\\right${close}` : `${open}${inner.tex}${close}`;
  return part(tex, ATOM, inner.width + 2, inner.isTall);
}

const first = (inner, least) => (inner.level < least ? enclosed(inner) : inner);
const later = (inner, least) => (inner.tex[0] === '-' ? enclosed(inner) : first(inner, least));
const joined = (left, sign, right, level) =>
  part(
    left.tex + sign + right.tex,
    level,
    left.width + right.width + (sign ? 2 : 0),
    left.isTall || right.isTall,
  );
const applied = (operator, argument) => joined(part(operator, ATOM, 4), '', enclosed(argument), POWER);

/** A decimal string such as "-6.5e-7" in TeX. */
export function numberTex(text, decimalSep) {
  const [mantissa, exponent] = text.split('e');
  const digits = decimalSep === ',' ? mantissa.replace('.', '{,}') : mantissa;
  if (exponent === undefined) return digits;
  const power = `10^{${exponent.replace('+', '')}}`;
  return /^-?1$/.test(mantissa) ? mantissa.replace('1', power) : `${digits}{\\,\\times\\,}${power}`;
}

function fraction(top, bottom) {
  if (isWide(top) || isWide(bottom))
    return joined(first(top, PRODUCT), '\\mathbin{/}', later(bottom, POWER), PRODUCT);
  return part(`\\frac{${top.tex}}{${bottom.tex}}`, POWER, Math.max(top.width, bottom.width), true);
}

function power(base, exponent) {
  if (isWide(exponent))
    return joined(later(base, ATOM), '\\mathbin{\\text{\\textasciicircum}}', enclosed(exponent), POWER);
  if (base.raisedTo && /^\d+$/.test(exponent.tex)) return base.raisedTo(exponent.tex);
  const { tex, width, isTall } = later(base, ATOM);
  return part(`${tex}^{${exponent.slashed ?? exponent.tex}}`, POWER, width + exponent.width, isTall);
}

function radical(inner, degree) {
  if (isWide(inner)) return power(inner, part(`1/${degree}`, PRODUCT, 3));
  return part(
    `\\sqrt${degree === 2 ? '' : `[${degree}]`}{${inner.tex}}`,
    POWER,
    inner.width + 2,
    inner.isTall,
  );
}

function application(name, [argument, base]) {
  switch (name) {
    case 'sqrt':
      return radical(argument, 2);
    case 'cbrt':
      return radical(argument, 3);
    case 'abs':
      return { ...enclosed(argument, '\\lvert ', '\\rvert '), isBarred: true };
    case 'factorial':
      return joined(later(argument, ATOM), '', part('!', ATOM, 1), POWER);
    case 'log':
      return isWide(base)
        ? fraction(applied('\\ln', argument), applied('\\ln', base))
        : applied(`\\log_{${base.tex}}`, argument);
    case 'exp':
      return isWide(argument) ? applied('\\exp', argument) : power(part('e', ATOM, 1), argument);
    default: {
      const operator = FUNCTIONS[name].tex ?? `\\${name}`;
      const apply = (head) =>
        name === 'ln' && argument.isBarred
          ? joined(part(head, ATOM, 4), '', argument, POWER)
          : applied(head, argument);
      return { ...apply(operator), raisedTo: (count) => apply(`${operator}^{${count}}`) };
    }
  }
}

// In the compact style a dot stays only before a number, a fraction or a function, and after a function.
function product(left, right, compact) {
  const isJuxtaposed =
    compact &&
    !left.endsInFunction &&
    /^([a-zA-Zθφ(]|\\(left|lvert|cdots|int|pi|sqrt|omega|lambda))/.test(right.tex);
  const isCoefficient = compact && /^-?[\d.{,}]+$/.test(left.tex) && /^\\(?!frac)/.test(right.tex);
  const tex = joined(left, isJuxtaposed || isCoefficient ? ' ' : '\\cdot ', right, PRODUCT);
  return { ...tex, endsInFunction: Boolean(right.raisedTo) };
}

function write(node, parts, { decimalSep, compact, writers }) {
  const [left, right] = parts;
  switch (node.type) {
    case 'number':
      return part(
        numberTex(node.text, decimalSep),
        node.text.includes('e') ? PRODUCT : ATOM,
        node.text.replace('e', '×10').length,
      );
    case 'constant':
      return part(CONSTANTS[node.name], ATOM, 1);
    case 'variable':
      return part(
        node.name,
        /[\^']/.test(node.name) ? POWER : ATOM,
        node.name.replace(/\\[a-z]+|[_^{}]/g, '').length,
      );
    case 'add':
      return joined(left, '+', later(right, SUM), SUM);
    case 'sub':
      return joined(left, '-', later(right, PRODUCT), SUM);
    case 'neg':
      return joined(part('-', ATOM, 1), '', later(left, PRODUCT), PRODUCT);
    case 'mul':
      return product(
        { endsInFunction: Boolean(left.raisedTo), ...first(left, PRODUCT) },
        later(right, PRODUCT),
        compact,
      );
    case 'div': {
      const isShort = !node.args[1].args && left.level > SUM && !left.isTall;
      return {
        ...fraction(left, right),
        slashed: isShort ? `${left.tex}/${first(right, ATOM).tex}` : undefined,
      };
    }
    case 'pow':
      return left.tex === 'e' ? application('exp', [right]) : power(left, right);
    case 'call':
      return application(node.name, parts);
    default:
      return writers[node.type](node, parts);
  }
}

/**
 * TeX for a tree. Products show their dot (2·x) unless `compact`. A variable's name is written as it is, so
 * formulas can name theirs "x_{1}". `writers` prints further node types: each gets the node and its printed
 * args, and gives `{ tex, level, width, isTall }`.
 */
export const toTex = (tree, options = {}) => foldTree(tree, (node, parts) => write(node, parts, options)).tex;
