import { copyText } from '../symbolic/copyText.js';
import { relatedSides } from '../typeset/equationParts.js';
import { runsOf } from '../typeset/runs.js';

const STACKED = /\\([dt]?frac|sqrt|sum|int|lim|begin)/;

/** A line of an answer as rich text. */
export const richOf = (line) =>
  line.kind === 'text' ? line.text : `$${relatedSides(line.sides).join(' ')}$`;

/** True of a line that reads as well in running text, such as a polynomial. */
export const isFlat = (line) =>
  line.kind === 'text' || (line.kind === 'equation' && !STACKED.test(richOf(line)));

const typedOf = (rich) =>
  runsOf(rich)
    .map(({ text, rise }) => (rise > 0 && !text.includes('′') ? `^${text}` : text))
    .join('')
    .replace(/−/g, '-')
    .replace(/×10\^/g, 'e')
    .replace(/\s/g, ' ');

/** A record's answer as text for the clipboard, one value a line. `copiedItems` stand in for a mere digest. */
export function answerText(record, { items, copiedItems = items, lines }, wording) {
  const exact = record.kind === 'symbolic' && copyText(record, wording);
  if (exact) return exact;
  const values = copiedItems
    .filter(({ value }) => value !== null)
    .map(({ label, value }) => {
      const typed = value.plain ?? typedOf(value);
      return label && copiedItems.length + lines.length > 1 ? `${typedOf(label)} = ${typed}` : typed;
    });
  const formulas = lines.filter(({ kind }) => kind === 'equation').map((line) => typedOf(richOf(line)));
  return [...values, ...formulas].join('\n');
}
