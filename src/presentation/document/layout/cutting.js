// Cuts a block that is taller than a whole page, at the coarsest joint that will do.
import { boxOf, pieceOf, staged } from './stage.js';

// From coarse to fine: whole lines and paragraphs, then a matrix's blocks or an equation's terms, then factors.
const JOINTS = [
  ':not(.columns) > .line, .fact, p:not(.lead, .caption), h1',
  '.columns, .side > *',
  '.katex-base',
];
// What the enclosing box's padding and border may add below the cut.
const CLOSING_HEIGHT = 28;

const before = (node) => [node.parentNode, [...node.parentNode.childNodes].indexOf(node)];

/** The first of the `parts` on the first row of them that reaches below `limit`. */
function firstBelow(parts, limit) {
  let index = parts.findIndex((part) => boxOf(part).bottom > limit);
  while (index > 0 && boxOf(parts[index - 1]).bottom > boxOf(parts[index]).top + 1) index -= 1;
  return parts[index];
}

function inText(element, limit) {
  const range = document.createRange();
  const isBelow = (node, length) => {
    range.setStart(node, 0);
    range.setEnd(node, length);
    return boxOf(range).bottom > limit;
  };
  const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  let node = texts.nextNode();
  while (node && !isBelow(node, node.length)) node = texts.nextNode();
  if (!node) return inText(element, limit - CLOSING_HEIGHT);

  let [fitting, tooMany] = [0, node.length];
  while (tooMany - fitting > 1) {
    const middle = Math.floor((fitting + tooMany) / 2);
    if (isBelow(node, middle)) tooMany = middle;
    else fitting = middle;
  }
  return [node, fitting];
}

function placeToCut(block, limit, tallestWhole) {
  let scope = block;
  for (const joint of JOINTS) {
    const parts = [...scope.querySelectorAll(joint)];
    const part = firstBelow(parts, limit) ?? parts[parts.length - 1];
    if (part && boxOf(part).height <= tallestWhole) return before(part);
    scope = part ?? scope;
  }
  return inText(scope, limit);
}

/** Gives `[head, tail]`, where the head is no taller than `room`. A step's tail repeats its number. */
export function cutBlock(html, room, { area, say }) {
  const [head] = staged(html);
  const rest = document.createRange();
  rest.setStart(...placeToCut(head, boxOf(head).top + room - CLOSING_HEIGHT, 0.85 * area.height));
  rest.setEndAfter(head);
  const tail = rest.extractContents().firstChild;

  const number = head.querySelector('.number');
  if (number)
    tail.firstChild.insertAdjacentHTML(
      'afterbegin',
      `${number.outerHTML}<p class="lead">${say('stepContinued')}</p>`,
    );
  head.after(tail);
  return [head, tail].map(pieceOf);
}
