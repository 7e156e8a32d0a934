import { escapeHtml } from '../../typeset/escapeHtml.js';
import { createTypesetter } from '../../typeset/typesetter.js';
import { textAreaOf } from '../paper.js';
import { blockHtml, linesOf } from './blockHtml.js';
import { cutBlock } from './cutting.js';
import { fitLines, overflows } from './fitting.js';
import { paginate } from './paginate.js';
import { boxOf, setStageFor, staged } from './stage.js';
import { tablePieces } from './tables.js';

const HEADING_HEIGHT = 55;

const toolsFor = ({ paper, words }) => ({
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

function blockPiece(block, next, tools) {
  let element = fittedElement(block, tools, 'block');
  if (block.kind === 'step' && boxOf(element).height > tools.area.height - HEADING_HEIGHT)
    element = fittedElement(block, tools, 'block dense');
  const keepsWithNext = block.kind === 'heading' || next?.kind === 'table';
  return { html: element.outerHTML, height: boxOf(element).height, keepsWithNext };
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
    else pieces.push(blockPiece(block, blocks[index + 1], block.kind === 'step' ? stepTools : tools));
    yield { done: pieces.length, total: blocks.length };
  }

  const pages = yield* paginate(pieces.flat(), tools.area.height, (html, room) =>
    cutBlock(html, room, tools),
  );
  staged('');
  return pages.map((content, index) =>
    sheetHtml(content, frame.title, tools.say('page', { page: index + 1, total: pages.length })),
  );
}
