// Rich text is a string in which $…$ is inline TeX. Outside it, \$ and \\ stand for themselves.
const PIECE = /\$((?:\\[^]|[^\\$])+)\$|\\([\\$])|([^\\$]+|[^])/g;

/** Makes rich text that reads exactly as `text`, whatever it holds. */
export const plain = (text) => text.replace(/[\\$]/g, '\\$&');

/** Splits rich text into `{ text }` and `{ tex }` pieces. A `$` without a partner is text. */
export function piecesOf(rich) {
  const pieces = [];
  for (const [, tex, escaped, ordinary] of rich.matchAll(PIECE)) {
    const last = pieces[pieces.length - 1];
    if (tex) pieces.push({ tex });
    else if (last?.text) last.text += escaped ?? ordinary;
    else pieces.push({ text: escaped ?? ordinary });
  }
  return pieces;
}
