// Rewrites read TeX for a single line of type: spaces around operators, and a slash for a fraction.
import { FIXED_SPACE, THIN_SPACE } from './texSymbols.js';

const LONG_MANTISSA = 16;

const symbol = (text, role = 'ordinary') => ({ type: 'symbol', role, text });
const isScript = ({ type }) => type === 'sub' || type === 'sup';
const bracketed = (nodes) => [symbol('(', 'open'), ...nodes, symbol(')', 'close')];

/** What stands outside all brackets, with one node for each bracketed part. */
function outermost(nodes) {
  if (nodes.length === 1 && nodes[0].type === 'group') return outermost(nodes[0].body);
  let depth = 0;
  return nodes.filter((node) => {
    if (node.role === 'open') depth += 1;
    if (node.role === 'close') depth -= 1;
    return depth === 0 && !isScript(node) && node.role !== 'space';
  });
}

const isOneTerm = (nodes) =>
  outermost(nodes).every(
    ({ type, role, text }) => type !== 'fraction' && (role !== 'binary' || text === '⋅'),
  );

/** True of x, x², (a + b), f(x), n! and dx, which need no brackets after a slash or a radical. */
export function isOneFactor(nodes) {
  const [first, second, third] = outermost(nodes);
  if (!second) return first?.type !== 'fraction';
  const isApplied = ['letter', 'operator'].includes(first.role) && second.role === 'close';
  return !third && (isApplied || second.text === '!' || first.text === 'd' || first.text === '∂');
}

const asFactor = (nodes) => (isOneFactor(nodes) ? nodes : bracketed(nodes));

const multiplies = (node) =>
  node !== undefined && !['binary', 'relation', 'close', 'punctuation', 'words'].includes(node.role);

/** The nodes that write the fraction or root at `index` without stacking anything. */
export function unstacked(nodes, index) {
  const { type, top, bottom, degree, body } = nodes[index];
  const isFollowed = multiplies(nodes[index + (nodes[index + 1]?.role === 'space' ? 2 : 1)]);
  if (type === 'root') {
    const radicand = isFollowed ? bracketed(body) : asFactor(body);
    return [...(degree ? [{ type: 'sup', body: degree }] : []), symbol('√', 'radical'), ...radicand];
  }
  const slashed = [...(isOneTerm(top) ? top : bracketed(top)), symbol('/', 'sign'), ...asFactor(bottom)];
  if (!isFollowed) return slashed;
  return top[0]?.text === 'd' ? [...slashed, symbol(THIN_SPACE, 'space')] : bracketed(slashed);
}

const endsOperand = (node) =>
  node !== undefined && (node.type !== 'symbol' || ['number', 'letter', 'close'].includes(node.role));

function followsOperator(nodes, index) {
  let before = index - 1;
  while (before >= 0 && isScript(nodes[before])) before -= 1;
  return nodes[before]?.role === 'operator';
}

/** The spaces that TeX would put before and after the node at `index`. A line may break at the second. */
export function spacesAround(nodes, index) {
  const node = nodes[index];
  const after = index < nodes.length - 1 ? ' ' : '';
  if (node.role === 'binary' || node.role === 'relation') return [index > 0 ? FIXED_SPACE : '', after];
  if (node.role === 'punctuation') return ['', after];
  // A number too long for its line then breaks before ×10, and not inside the exponent.
  if (node.text === '×' && nodes[index - 1]?.text?.length > LONG_MANTISSA) return [THIN_SPACE, ''];
  if (isScript(node) || ['open', 'close', 'space'].includes(node.role)) return ['', ''];
  const isSetOff =
    followsOperator(nodes, index) || (node.role === 'operator' && endsOperand(nodes[index - 1]));
  return [isSetOff ? THIN_SPACE : '', ''];
}
