import { fonts } from '../../theme/typography.js';
import { cellEms } from '../typeset/textWidth.js';

const MOST_DISPLAYED = 4;
const SMALLEST_DISPLAY = 16;
// The display font's digits are this much wider than the text font's.
const DISPLAY_WIDTH = 1.16;
const GAP = 8;
const LABEL = 30;

function displayed(count, ems, width) {
  const sizeIn = (columns) => (width / columns - (columns > 1 ? GAP : 0)) / (ems * DISPLAY_WIDTH);
  const columns = [count, Math.min(count, 2), 1].find((tried) => sizeIn(tried) >= SMALLEST_DISPLAY);
  if (columns) return { columns, fontSize: Math.min(count === 1 ? 36 : 22, sizeIn(columns)) };
  return count === 1 ? { columns: 1, fontSize: Math.min(26, 1.8 * sizeIn(1)) } : null;
}

/**
 * How to set an answer's numbers in `width` points. A few are displayed, as many to a row as stay large, and one of
 * many digits takes two lines. Otherwise they are in the text font, each shrunk to stay on one line.
 */
export function answerLayout(items, width, isQuiet = false) {
  const ems = Math.max(...items.map(({ value }) => cellEms(value)));
  const isList = items.length > MOST_DISPLAYED;
  const large = !isList && !isQuiet && displayed(items.length, ems, width);
  if (large) return { isList, fontFamily: fonts.display, ...large };

  const label = isList ? LABEL : 0;
  const fontSize = Math.max(11, Math.min(16, (width - label) / ems));
  const columns = Math.max(1, Math.floor(width / (label + ems * fontSize + GAP)));
  return { isList, fontFamily: fonts.bold, columns: Math.min(columns, items.length), fontSize };
}
