// Splits a block that is taller than a page into parts, each of which fits on one.
import { boxOf, pieceOf, staged } from './stage.js';

// From coarse to fine: lines and paragraphs, then a matrix's column blocks or an equation's terms, then factors.
// A step's closing sentence is not among them, so that it stays with the last line.
const BREAK_SELECTORS = [
  ':not(.columns) > .line, .fact, p:not(.lead, .caption, .sentence), h1',
  '.columns, .side > *',
  '.katex-base',
];
// An element taller than this fraction of the page is broken inside.
const MAX_UNBROKEN_RATIO = 0.85;
// In pixels: a block's padding and border below a break, and the row that a part's label may add.
const BOTTOM_PADDING = 28;
const LABEL_HEIGHT = 24;

const getPositionBefore = (node) => [node.parentNode, [...node.parentNode.childNodes].indexOf(node)];

/** Returns the first element of the first row of `elements` that extends below `maxBottom`. */
function findFirstOverflowing(elements, maxBottom) {
  let index = elements.findIndex((element) => boxOf(element).bottom > maxBottom);
  if (index === -1) index = elements.length - 1;
  while (index > 0 && boxOf(elements[index - 1]).bottom > boxOf(elements[index]).top + 1) index -= 1;
  return elements[index];
}

/** Returns the `[node, offset]` of the first character in `element` that extends below `maxBottom`. */
function findTextBreak(element, maxBottom) {
  const range = document.createRange();
  const isOverflowing = (node, length) => {
    range.setStart(node, 0);
    range.setEnd(node, length);
    return boxOf(range).bottom > maxBottom;
  };
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  let node = walker.nextNode();
  while (node && !isOverflowing(node, node.length)) node = walker.nextNode();
  if (!node) return findTextBreak(element, maxBottom - BOTTOM_PADDING);

  let [low, high] = [0, node.length];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (isOverflowing(node, middle)) high = middle;
    else low = middle;
  }
  return [node, low];
}

/** Returns the `[node, offset]` of the coarsest break above `maxBottom` that has some content before it. */
function findBreak(block, maxBottom, pageHeight) {
  let scope = block;
  let isAtStart = true;
  for (const selector of BREAK_SELECTORS) {
    const candidates = [...scope.querySelectorAll(selector)];
    if (candidates.length === 0) continue;
    scope = findFirstOverflowing(candidates, maxBottom);
    isAtStart &&= scope === candidates[0];
    if (!isAtStart && boxOf(scope).height <= MAX_UNBROKEN_RATIO * pageHeight) return getPositionBefore(scope);
  }
  return findTextBreak(scope, maxBottom);
}

/** Moves the content of `block` that exceeds `maxHeight` into a new block after it, and returns that block. */
function extractOverflow(block, maxHeight, pageHeight) {
  const range = document.createRange();
  range.setStart(...findBreak(block, boxOf(block).top + maxHeight - BOTTOM_PADDING, pageHeight));
  range.setEndAfter(block);
  const overflow = range.extractContents().firstChild;
  const stepHeader = [...block.querySelectorAll('.number, .lead')].map((element) => element.cloneNode(true));
  overflow.querySelector('.step')?.prepend(...stepHeader);
  block.after(overflow);
  return overflow;
}

function splitElement(block, firstPartHeight, pageHeight) {
  const parts = [];
  let remainder = block;
  for (let maxHeight = firstPartHeight; boxOf(remainder).height > maxHeight; maxHeight = pageHeight) {
    const { height } = boxOf(remainder);
    parts.push(remainder);
    remainder = extractOverflow(remainder, maxHeight, pageHeight);
    if (maxHeight === pageHeight && boxOf(remainder).height >= height)
      throw new Error(`A block of height ${height}px has no break within the page height of ${pageHeight}px`);
  }
  return [...parts, remainder];
}

/** Splits a step. Each part repeats its number and title, as in "Iteration 3, part 1 of 2". */
function splitStep(block, firstPartHeight, { textArea, translate }) {
  const badge = block.querySelector('.number');
  if (!block.querySelector('.lead')) {
    const defaultTitle = translate('step', { number: badge.textContent });
    badge.insertAdjacentHTML('afterend', `<p class="lead">${defaultTitle}</p>`);
  }
  const title = block.querySelector('.lead').innerHTML;
  function setLabel(element, part, total) {
    element.querySelector('.lead').innerHTML = translate('stepPart', { title, part, total });
  }
  // The part count is not known yet, so the parts are measured with a label wider than any real one.
  setLabel(block, '000', '000');
  const parts = splitElement(block, firstPartHeight, textArea.height);
  parts.forEach((element, index) => setLabel(element, index + 1, parts.length));
  return parts;
}

/** Returns the parts of a block as pieces. The first fits in `firstPartHeight`, and each other on a page. */
export function splitBlock(html, firstPartHeight, context) {
  const [block] = staged(html);
  const parts = block.querySelector('.step')
    ? splitStep(block, firstPartHeight, context)
    : splitElement(block, firstPartHeight, context.textArea.height);
  return parts.map(pieceOf);
}

/** Returns the height that the first part of `block` needs for its first line to stay unbroken. */
export function measureFirstPart(block, pageHeight) {
  const firstLine = block.querySelector(BREAK_SELECTORS[0]) ?? block;
  const { height, bottom } = boxOf(firstLine);
  if (height > MAX_UNBROKEN_RATIO * pageHeight) return 0;
  return bottom - boxOf(block).top + LABEL_HEIGHT + BOTTOM_PADDING;
}
