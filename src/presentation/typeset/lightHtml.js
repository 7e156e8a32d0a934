// TeX as plain markup in KaTeX's fonts. It prints many times faster than KaTeX's own markup, and it can wrap
// inside a fraction or a bracket, where KaTeX cannot.
import { escapeHtml } from './escapeHtml.js';
import { spacesAround, unstacked } from './inOneLine.js';
import { readTex } from './readTex.js';

const STYLE_TAGS = { answer: 'b', mathbf: 'b', boldsymbol: 'b', fresh: 'u' };
const SCRIPT_CHARACTER_EMS = 0.5;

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
  return `<sup${style}>${listHtml(node.body, 'script')}</sup>`;
}

function nodeHtml(nodes, index, size) {
  const node = nodes[index];
  if (node.type === 'symbol') return symbolHtml(nodes, index, size);
  if (node.type === 'sub') return tagged('sub', listHtml(node.body, 'script'));
  if (node.type === 'sup') return superscriptHtml(node, nodes[index - 1]);
  if (node.type === 'group') return tagged(STYLE_TAGS[node.style], listHtml(node.body, size));
  if (size !== 'display' || node.isSmall) return listHtml(unstacked(nodes, index), size);
  if (node.type === 'fraction')
    return classed(
      'fraction',
      classed('numerator', listHtml(node.top, 'text')) + listHtml(node.bottom, 'text'),
    );
  const degree = node.degree ? tagged('sup', listHtml(node.degree, 'script')) : '';
  return degree + classed('whole', '√') + classed('radicand', listHtml(node.body, 'text'));
}

function listHtml(nodes, size) {
  let html = '';
  for (let index = 0; index < nodes.length; index += 1) {
    const [before, after] = size === 'script' ? ['', ''] : spacesAround(nodes, index);
    const isNextFactor = nodes[index].role === 'open' && nodes[index - 1]?.role === 'close';
    html += (isNextFactor ? '<wbr>' : before) + nodeHtml(nodes, index, size) + after;
  }
  return html;
}

export const lightHtml = (tex) =>
  classed('light', listHtml(readTex(tex), tex.startsWith('\\displaystyle') ? 'display' : 'text'));
