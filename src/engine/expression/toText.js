import { ATOM, POWER, PRODUCT, SUM } from './precedence.js';
import { foldTree } from './tree.js';

const first = ({ text, level }, least) => (level < least ? `(${text})` : text);
const later = (part, least) => (part.text[0] === '-' ? `(${part.text})` : first(part, least));

function application({ name }, [argument, base]) {
  if (name === 'factorial') return { text: `${later(argument, ATOM)}!`, level: POWER };
  if (base) return { text: `ln(${argument.text})/ln(${base.text})`, level: PRODUCT };
  return { text: `${name}(${argument.text})`, level: ATOM };
}

const WRITERS = {
  number: ({ text }) => ({ text, level: ATOM }),
  constant: ({ name }) => ({ text: name, level: ATOM }),
  variable: ({ name }) => ({ text: name, level: ATOM }),
  add: (_, [left, right]) => ({ text: `${left.text} + ${later(right, PRODUCT)}`, level: SUM }),
  sub: (_, [left, right]) => ({ text: `${left.text} - ${later(right, PRODUCT)}`, level: SUM }),
  mul: (_, [left, right]) => ({ text: `${first(left, PRODUCT)}*${later(right, POWER)}`, level: PRODUCT }),
  div: (_, [left, right]) => ({ text: `${first(left, PRODUCT)}/${later(right, POWER)}`, level: PRODUCT }),
  pow: (_, [base, exponent]) => ({ text: `${later(base, ATOM)}^${later(exponent, ATOM)}`, level: POWER }),
  neg: (_, [operand]) => ({ text: `-${later(operand, PRODUCT)}`, level: PRODUCT }),
  call: application,
};

/** Plain text with explicit operators, which the parser reads back under either separator. */
export const toText = (tree) => foldTree(tree, (node, parts) => WRITERS[node.type](node, parts)).text;
