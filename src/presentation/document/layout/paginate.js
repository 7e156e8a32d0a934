// Fills pages with measured pieces: { html, height, minFirstPartHeight?, keepsWithNext?, frame? }. The rows of a
// table share a `frame`, { opening, reopening, closing }, which makes those on each page a table with its own header.

// A piece that must be split starts on the current page only if this fraction of the page is free.
const MIN_FIRST_PART_RATIO = 0.25;

/**
 * A task that returns the HTML of each page. `splitPiece(html, firstPartHeight)` returns the parts of a piece that is
 * taller than `pageHeight`.
 */
export function* paginatePieces(pieces, pageHeight, splitPiece) {
  const pages = [];
  const createPage = () => ({ html: '', freeHeight: pageHeight, frame: undefined });
  let page = createPage();

  function appendPiece({ html, height }) {
    page.html += html;
    page.freeHeight -= height;
  }

  function switchFrame(frame, opening) {
    if (page.frame === frame) return;
    page.html += page.frame?.closing ?? '';
    page.frame = frame;
    if (frame) appendPiece(opening);
  }

  function closePage() {
    if (!page.html) return;
    switchFrame(undefined);
    pages.push(page.html);
    page = createPage();
  }

  function getOpening(index) {
    const { frame } = pieces[index];
    return pieces[index - 1]?.frame === frame ? frame?.reopening : frame?.opening;
  }

  /** Returns the height that the piece at `firstIndex` needs on this page, with the pieces that it keeps with. */
  function getRequiredHeight(firstIndex) {
    let total = 0;
    let { frame } = page;
    for (let index = firstIndex; index < pieces.length; index += 1) {
      const { height, minFirstPartHeight = 0, keepsWithNext } = pieces[index];
      if (pieces[index].frame !== frame) total += getOpening(index)?.height ?? 0;
      frame = pieces[index].frame;
      const mustSplit = !frame && total + height > pageHeight;
      total += mustSplit ? Math.max(minFirstPartHeight, MIN_FIRST_PART_RATIO * pageHeight) : height;
      if (!keepsWithNext) break;
    }
    return total;
  }

  function needsNewPage(index) {
    if (!pieces[index - 1]?.keepsWithNext) return getRequiredHeight(index) > page.freeHeight;
    const { frame, height } = pieces[index];
    return frame !== undefined && height > page.freeHeight;
  }

  for (const [index, piece] of pieces.entries()) {
    if (needsNewPage(index)) closePage();
    switchFrame(piece.frame, getOpening(index));
    const mustSplit = !piece.frame && piece.height > page.freeHeight;
    const [firstPart, ...laterParts] = mustSplit ? splitPiece(piece.html, page.freeHeight) : [piece];
    appendPiece(firstPart);
    for (const part of laterParts) {
      closePage();
      appendPiece(part);
      yield;
    }
  }
  closePage();
  return pages;
}
