import { escapeHtml } from '../../typeset/escapeHtml.js';
import { createTypesetter } from '../../typeset/typesetter.js';
import { textAreaOf } from '../paper.js';
import { abridged } from './abridged.js';
import { blockHtml, linesOf } from './blockHtml.js';
import { cutBlock } from './cutting.js';
import { fitLines, overflows, setAbreast } from './fitting.js';
import { paginate } from './paginate.js';
import { boxOf, pieceOf, setStageFor, staged } from './stage.js';
import { tablePieces } from './tables.js';

const HEADING_HEIGHT = 55;

const toolsFor = ({ paper, words, isDense }) => ({
  isDense,
  set: createTypesetter(),
  light: createTypesetter({ isLight: true }),
  area: textAreaOf(paper),
  say: (key, values) => words[key].replace(/{{(\w+)}}/g, (_, name) => values[name]),
});

function withRowsInTables(blocks) {
  const gathered = [];
  for (const block of blocks) {
    if (block.kind === 'row') gathered[gathered.length - 1].rows.push(block);
    else gathered.push(block.kind === 'table' ? { ...block, rows: [] } : block);
  }
  return gathered;
}

function fittedElement(block, tools, look) {
  const [element] = staged(`<div class="${look}">${blockHtml(block, tools.set)}</div>`);
  fitLines(element, linesOf(block), tools);
  // What is still too wide is a formula inside a sentence.
  const needsLight = overflows(element) && tools.set !== tools.light;
  return needsLight ? fittedElement(block, { ...tools, set: tools.light }, look) : element;
}

/** A step in the fullest form that fits on a page. */
function stepElement(step, room, tools) {
  const forms = [
    ['block', step.lines],
    ['block dense', step.lines],
    ['block dense', step.lines.flatMap((line) => abridged(line, tools.say))],
  ];
  let element;
  for (const [look, lines] of forms.slice(tools.isDense ? 1 : 0)) {
    element = fittedElement({ ...step, lines }, tools, look);
    setAbreast(element, lines);
    if (boxOf(element).height <= room) break;
  }
  return element;
}

const withLowGraphs = (block) => ({
  ...block,
  figures: block.figures.map((figure) => ({ ...figure, svg: figure.lowSvg })),
});

function blockPiece(blocks, index, tools) {
  const [previous, block, next, afterNext] = [-1, 0, 1, 2].map((offset) => blocks[index + offset]);
  if (block.kind === 'step') {
    const room = tools.area.height - (previous.kind === 'heading' ? HEADING_HEIGHT : 0);
    return pieceOf(stepElement(block, room, tools));
  }
  // The check is too short for a page of its own, so it takes the last graph along.
  const isBeforeCheck = block.kind === 'figures' && afterNext?.kind === 'passage';
  const keepsWithNext = block.kind === 'heading' || next?.kind === 'table' || isBeforeCheck;
  const measured = (form) => ({ ...pieceOf(fittedElement(form, tools, 'block')), keepsWithNext });
  return { ...measured(block), low: block.figures && measured(withLowGraphs(block)) };
}

/** Graphs are drawn lower where that saves a page. */
function* pagesOf(pieces, tools) {
  const filled = (forms) => paginate(forms, tools.area.height, (html, room) => cutBlock(html, room, tools));
  const roomy = yield* filled(pieces);
  const snug = yield* filled(pieces.map((piece) => piece.low ?? piece));
  return snug.length < roomy.length ? snug : roomy;
}

const sheetHtml = (content, title, pageNumber) =>
  `<section class="sheet"><div class="content">${content}</div>` +
  `<footer><bdi>${escapeHtml(title)}</bdi><span>${pageNumber}</span></footer></section>`;

/** A task that typesets and measures the blocks, and gives the HTML of each finished sheet. */
export function* sheetsOf(received, frame) {
  setStageFor(frame.paper);
  const tools = toolsFor(frame);
  const stepTools = frame.isLight ? { ...tools, set: tools.light } : tools;
  const blocks = withRowsInTables(received);

  const pieces = [];
  for (const [index, block] of blocks.entries()) {
    if (block.kind === 'table') pieces.push(yield* tablePieces(block, tools));
    else pieces.push(blockPiece(blocks, index, block.kind === 'step' ? stepTools : tools));
    yield { done: pieces.length, total: blocks.length };
  }

  const pages = yield* pagesOf(pieces.flat(), tools);
  staged('');
  return pages.map((content, index) =>
    sheetHtml(content, frame.title, tools.say('page', { page: index + 1, total: pages.length })),
  );
}
