// Fills pages with measured pieces: { html, height, keepsWithNext?, frame? }. The rows of a table share a
// `frame`, { opening, reopening, closing }, which makes those on each page a whole table with its own header.

// A piece that must be cut anyway starts on the current page if this share of the page is free.
const ROOM_TO_START = 0.35;

/** Gives each page's HTML. `cut(html, room)` splits a piece that is taller than a page into two. */
export function* paginate(pieces, pageHeight, cut) {
  const pages = [];
  let page = { html: '', room: pageHeight, frame: undefined };

  function put({ html, height }) {
    page.html += html;
    page.room -= height;
  }

  function enter(frame, opening) {
    if (page.frame === frame) return;
    page.html += page.frame?.closing ?? '';
    page.frame = frame;
    if (frame) put(opening);
  }

  function turnPage() {
    if (!page.html) return;
    enter(undefined);
    pages.push(page.html);
    page = { html: '', room: pageHeight, frame: undefined };
  }

  function openingAt(index) {
    const { frame } = pieces[index];
    return pieces[index - 1]?.frame === frame ? frame?.reopening : frame?.opening;
  }

  /** The room that the piece at `first` needs, together with those that it must stay with. */
  function roomNeeded(first) {
    let needed = 0;
    for (let index = first, { frame } = page; pieces[index]; frame = pieces[index++].frame) {
      const { height, keepsWithNext } = pieces[index];
      if (pieces[index].frame !== frame) needed += openingAt(index)?.height ?? 0;
      const isCutAnyway = !pieces[index].frame && needed + height > pageHeight;
      needed += isCutAnyway ? ROOM_TO_START * pageHeight : height;
      if (!keepsWithNext) break;
    }
    return needed;
  }

  for (let [index, piece] of pieces.entries()) {
    const isHeld = pieces[index - 1]?.keepsWithNext;
    if (isHeld ? piece.frame && piece.height > page.room : roomNeeded(index) > page.room) turnPage();
    enter(piece.frame, openingAt(index));
    while (!piece.frame && piece.height > page.room) {
      const [head, tail] = cut(piece.html, page.room);
      if (page.room === pageHeight && tail.height >= piece.height) throw new Error('A block cannot be cut');
      put(head);
      turnPage();
      piece = tail;
      yield;
    }
    put(piece);
  }
  turnPage();
  return pages;
}
