import { createTypesetter } from '../typeset/typesetter.js';
import { connect, reportHeight, root, send } from './bridge.js';
import './steps.css';

const report = reportHeight();
const drawnFrom = new WeakMap();

// iOS shows :active only where something listens for touches.
root.addEventListener('touchstart', () => {}, { passive: true });

function newCard() {
  const element = document.createElement('section');
  element.innerHTML =
    '<button><span class="badge"></span><span class="title"></span></button><div class="detail"></div>';
  return element;
}

const detailHtml = ({ lines, sentence }, typeset) =>
  (lines.length > 0 ? `<div class="work">${typeset.lines(lines)}</div>` : '') +
  (sentence ? `<p>${typeset.rich(sentence)}</p>` : '');

/** The button stays the same element, so that it keeps the focus. A card out of sight has no title yet. */
function draw(element, { index, badge, title = '', parts, isSelected }, typeset) {
  const [button, detail] = element.children;
  element.className = isSelected ? 'card selected' : 'card';
  button.setAttribute('aria-expanded', Boolean(parts));
  button.onclick = () => send({ type: 'toggle', index });
  button.firstChild.textContent = badge;
  button.lastChild.innerHTML = typeset.rich(title);
  detail.innerHTML = (parts ?? []).map((part) => detailHtml(part, typeset)).join('');
}

async function reportPlace(element, turn) {
  // Measuring starts the loading of any font that is new to the page, which changes the heights again.
  report();
  await document.fonts.ready;
  report();
  send({ type: 'placed', turn, top: element.offsetTop, height: element.offsetHeight });
}

connect({
  content({ cards, turn }) {
    const typeset = createTypesetter({ language: document.documentElement.lang });
    while (root.children.length > cards.length) root.lastChild.remove();
    cards.forEach((card, position) => {
      const element = root.children[position] ?? root.appendChild(newCard());
      const source = JSON.stringify(card);
      if (drawnFrom.get(element) !== source) draw(element, card, typeset);
      drawnFrom.set(element, source);
    });
    reportPlace(root.querySelector('.selected') ?? root, turn);
  },
});
