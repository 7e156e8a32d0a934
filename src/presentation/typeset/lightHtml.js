// TeX as plain markup in KaTeX's fonts. It prints many times faster than KaTeX's own markup, and it can wrap
// inside a fraction or a bracket, where KaTeX cannot.
import { escapeHtml } from './escapeHtml.js';
import { spacesAround, unstacked } from './inOneLine.js';
import { readTex } from './readTex.js';
import { FIXED_SPACE } from './texSymbols.js';

const STYLE_TAGS = { answer: 'b', mathbf: 'b', boldsymbol: 'b', fresh: 'u' };
const SCRIPT_CHARACTER_EMS = 0.5;
// A formula of at most this many characters of TeX stays on one line.
export const MAX_UNBROKEN_TEX_LENGTH = 32;
// In characters. A product of two 30-digit numbers is within it, and fits on a line.
const MAX_UNBROKEN_TERM_LENGTH = 70;

const tagged = (tag, html) => (tag ? `<${tag}>${html}</${tag}>` : html);
const classed = (name, html) => `<span class="${name}">${html}</span>`;
const lengthOf = ({ body }) => body.reduce((sum, { text = ' ' }) => sum + text.length, 0);

/** Whether the bracket at `index` has a fraction between itself and its partner. */
function holdsFraction(nodes, index) {
  const { role } = nodes[index];
  const direction = role === 'open' ? 1 : -1;
  for (let at = index + direction, depth = 1; nodes[at] && depth > 0; at += direction) {
    if (nodes[at].type === 'fraction' && !nodes[at].isSmall) return true;
    if (nodes[at].role === 'open' || nodes[at].role === 'close') depth += nodes[at].role === role ? 1 : -1;
  }
  return false;
}

function symbolHtml(nodes, index, size) {
  const { role, text } = nodes[index];
  if (role === 'letter') return tagged('i', text);
  if (role === 'radical' || role === 'accented') return classed('whole', text);
  const isTall = size === 'display' && /^[()[\]]$/.test(text) && holdsFraction(nodes, index);
  return isTall ? classed('tall', text) : escapeHtml(text);
}

// A superscript goes above the subscript before it, provided that it is long enough to cover it.
function superscriptHtml(node, before) {
  const covered = before?.type === 'sub' && lengthOf(before) <= lengthOf(node) ? lengthOf(before) : 0;
  const style = covered ? ` style="margin-left:-${covered * SCRIPT_CHARACTER_EMS}em"` : '';
  return `<sup${style}>${renderNodes(node.body, 'script')}</sup>`;
}

function nodeHtml(nodes, index, size) {
  const node = nodes[index];
  if (node.type === 'symbol') return symbolHtml(nodes, index, size);
  if (node.type === 'sub') return tagged('sub', renderNodes(node.body, 'script'));
  if (node.type === 'sup') return superscriptHtml(node, nodes[index - 1]);
  if (node.type === 'group') return tagged(STYLE_TAGS[node.style], renderNodes(node.body, size));
  if (size !== 'display' || node.isSmall) return renderNodes(unstacked(nodes, index), size);
  if (node.type === 'fraction')
    return classed(
      'fraction',
      classed('numerator', renderNodes(node.top, 'text')) + renderNodes(node.bottom, 'text'),
    );
  const degree = node.degree ? tagged('sup', renderNodes(node.degree, 'script')) : '';
  return degree + classed('whole', '√') + classed('radicand', renderNodes(node.body, 'text'));
}

function countCharacters(nodes) {
  let count = 0;
  for (const { text = '', body = [], top = [], bottom = [] } of nodes)
    count += text.length + countCharacters([...body, ...top, ...bottom]);
  return count;
}

const isTermSeparator = ({ role, text }) =>
  role === 'relation' || role === 'punctuation' || (role === 'binary' && /^[+−±]$/.test(text));

/** Returns the number of characters in the term that contains the node at `index`. */
function getTermLength(nodes, index) {
  let [start, end] = [index, index];
  while (start > 0 && !isTermSeparator(nodes[start - 1])) start -= 1;
  while (end < nodes.length && !isTermSeparator(nodes[end])) end += 1;
  return countCharacters(nodes.slice(start, end));
}

/** Returns the spaces around the node at `index`. A line breaks before an operator, and not inside a short term. */
function getSpaces(nodes, index) {
  const node = nodes[index];
  const isPowerOfTen = node.role === 'ordinary' && node.text === '×';
  if (isPowerOfTen) return [FIXED_SPACE, FIXED_SPACE];
  const [before, after] = spacesAround(nodes, index);
  if (node.role !== 'binary' && node.role !== 'relation') return [before, after];
  const isLeading = index === 1 && countCharacters([nodes[0]]) === 0;
  const canBreak =
    !isLeading && (isTermSeparator(node) || getTermLength(nodes, index) > MAX_UNBROKEN_TERM_LENGTH);
  return [before && (canBreak ? ' ' : FIXED_SPACE), after && FIXED_SPACE];
}

function renderNodes(nodes, size) {
  let html = '';
  for (let index = 0; index < nodes.length; index += 1) {
    const [before, after] = size === 'script' ? ['', ''] : getSpaces(nodes, index);
    const isNextFactor = nodes[index].role === 'open' && nodes[index - 1]?.role === 'close';
    html += (isNextFactor ? '<wbr>' : before) + nodeHtml(nodes, index, size) + after;
  }
  return html;
}

/** Returns the content of an element of the class "light". */
export const renderLightContent = (tex) =>
  renderNodes(readTex(tex), tex.startsWith('\\displaystyle') ? 'display' : 'text');

export const renderLightHtml = (tex) =>
  classed(tex.length <= MAX_UNBROKEN_TEX_LENGTH ? 'light unbroken' : 'light', renderLightContent(tex));
