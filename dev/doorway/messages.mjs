import { wordNotice } from '../../src/presentation/notices.js';
import { piecesOf } from '../../src/presentation/richText.js';

const readable = (tex) =>
  tex
    .replace(/\\times/g, '×')
    .replace(/\\[lr]vert ?/g, '|')
    .replace(/\\[,;]|[\\{}]/g, '');

const plainText = (rich) =>
  piecesOf(rich)
    .map(({ text, tex }) => text ?? readable(tex))
    .join('');

/** A worded notice and its hint as one line of plain text. */
export const lineOf = ({ text, hint }) => plainText(hint ? `${text.replace(/\.$/, '')}. ${hint}` : text);

export const messageOf = (notice, settings) => lineOf(wordNotice(notice, settings));

/** The answer when Solve is blocked by `errors`, a notice for each faulty field. */
export function refusalOf(errors, settings) {
  const [first] = Object.values(errors);
  return {
    status: 'invalid',
    message: messageOf(first, settings),
    position: first.position,
    errors: Object.fromEntries(
      Object.entries(errors).map(([key, notice]) => [key, messageOf(notice, settings)]),
    ),
  };
}
