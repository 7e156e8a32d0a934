import { escapeHtml } from '../../typeset/escapeHtml.js';
import { textAreaOf } from '../paper.js';
import { abridgeStep } from './abridgeStep.js';
import { setAbreast, stageBlock } from './fitting.js';
import { paginatePieces } from './paginate.js';
import { measureFirstPart, splitBlock } from './splitting.js';
import { pieceOf, setStageFor, staged } from './stage.js';
import { createTablePieces } from './tables.js';
import { TYPESETTERS } from './typesetters.js';

const HEADING_HEIGHT = 55;
// In a longer document one page less is not worth a second pagination.
const MAX_PAGES_FOR_LOW_GRAPHS = 20;

const createContext = ({ paper, words }) => ({
  typesetter: TYPESETTERS.katex,
  textArea: textAreaOf(paper),
  translate: (key, values) => words[key].replace(/{{(\w+)}}/g, (_, name) => values[name]),
});

function withRowsInTables(blocks) {
  const gathered = [];
  for (const block of blocks) {
    if (block.kind === 'row') gathered[gathered.length - 1].rows.push(block);
    else gathered.push(block.kind === 'table' ? { ...block, rows: [] } : block);
  }
  return gathered;
}

const withLowGraphs = (block) => ({
  ...block,
  figures: block.figures.map((figure) => ({ ...figure, svg: figure.lowSvg })),
});

function measureBlock(block, context) {
  const element = stageBlock(block, context);
  if (block.kind === 'step') setAbreast(element, block.lines);
  return { ...pieceOf(element), minFirstPartHeight: measureFirstPart(element, context.textArea.height) };
}

/** Measures a step. If it exceeds `maxHeight`, the unchanged entries of its matrix are omitted. */
function measureStep(step, maxHeight, context) {
  const piece = measureBlock(step, context);
  if (piece.height <= maxHeight) return piece;
  const abridgedStep = abridgeStep(step, context.translate);
  return abridgedStep ? measureBlock(abridgedStep, context) : piece;
}

function createPiece(blocks, index, context) {
  const [previous, block, next, afterNext] = [-1, 0, 1, 2].map((offset) => blocks[index + offset]);
  if (block.kind === 'step') {
    const maxHeight = context.textArea.height - (previous.kind === 'heading' ? HEADING_HEIGHT : 0);
    return measureStep(block, maxHeight, context);
  }
  // The check is too short for a page of its own, so the last graph keeps with it.
  const isBeforeCheck = block.kind === 'figures' && afterNext?.kind === 'passage';
  const keepsWithNext = block.kind === 'heading' || next?.kind === 'table' || isBeforeCheck;
  const lowVariant = block.figures && { ...measureBlock(withLowGraphs(block), context), keepsWithNext };
  return { ...measureBlock(block, context), keepsWithNext, lowVariant };
}

/** Paginates the pieces, with lower graphs if that saves a page. */
function* fillPages(pieces, context) {
  const pageHeight = context.textArea.height;
  const splitPiece = (html, firstPartHeight) => splitBlock(html, firstPartHeight, context);
  const pages = yield* paginatePieces(pieces, pageHeight, splitPiece);
  if (pages.length > MAX_PAGES_FOR_LOW_GRAPHS) return pages;
  const lowPieces = pieces.map((piece) => piece.lowVariant ?? piece);
  const lowPages = yield* paginatePieces(lowPieces, pageHeight, splitPiece);
  return lowPages.length < pages.length ? lowPages : pages;
}

const sheetHtml = (content, title, pageNumber) =>
  `<section class="sheet"><div class="content">${content}</div>` +
  `<footer><bdi>${escapeHtml(title)}</bdi><span>${pageNumber}</span></footer></section>`;

/** A task that typesets and measures the blocks, and returns the HTML of each sheet. */
export function* layOutSheets(receivedBlocks, frame) {
  setStageFor(frame.paper);
  const context = createContext(frame);
  const stepContext = { ...context, typesetter: TYPESETTERS[frame.stepMarkup] };
  const blocks = withRowsInTables(receivedBlocks);

  const pieces = [];
  for (const [index, block] of blocks.entries()) {
    if (block.kind === 'table') pieces.push(yield* createTablePieces(block, context));
    else pieces.push(createPiece(blocks, index, block.kind === 'step' ? stepContext : context));
    yield { done: pieces.length, total: blocks.length };
  }

  const pages = yield* fillPages(pieces.flat(), context);
  staged('');
  return pages.map((content, index) =>
    sheetHtml(content, frame.title, context.translate('page', { page: index + 1, total: pages.length })),
  );
}
