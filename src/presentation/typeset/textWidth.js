import { runsOf } from './runs.js';

// Advances in ems. Mathematics has narrower digits and wider signs than the text font.
const TEXT = { narrow: 0.29, wide: 0.9, zero: 0.74, other: 0.6 };
const MATH = { narrow: 0.33, wide: 0.8, zero: 0.5, other: 0.53 };

const NARROW = new Set(" \u00a0\u2009.,:;!|∣′'()[]ijlI");
const WIDE = new Set('mwMW%—');
const WIDE_IN_MATH = /[A-Z+−×=<>≤≥≈←→↔ΔΣ]/;

function advanceOf(character, face) {
  const advances = face === 'text' ? TEXT : MATH;
  if (character === '0') return advances.zero;
  if (NARROW.has(character)) return advances.narrow;
  return WIDE.has(character) || (face !== 'text' && WIDE_IN_MATH.test(character))
    ? advances.wide
    : advances.other;
}

/** About how wide rich text is on one line, for layouts that are made before anything is measured. */
export function emsOf(rich) {
  let ems = 0;
  for (const { text, face, scale } of runsOf(rich)) {
    for (const character of text) ems += scale * advanceOf(character, face);
  }
  return ems;
}

// In the text font's tabular digits, whose bold signs are a little wider than the regular ones.
const FIGURE = { digit: 0.6, minus: 0.63, separator: 0.38, timesTen: 1.86, raised: 0.5 };

/** The ems of a figure before its decimal separator, and from there on. */
export function figureEms({ mantissa, exponent }) {
  const [, minus, whole, decimals] = mantissa.match(/^(−?)(\d*)\D?(.*)/);
  return {
    lead: minus.length * FIGURE.minus + whole.length * FIGURE.digit,
    tail:
      (decimals ? FIGURE.separator + decimals.length * FIGURE.digit : 0) +
      (exponent ? FIGURE.timesTen + exponent.length * FIGURE.raised : 0),
  };
}

export function cellEms(cell) {
  if (!cell?.mantissa) return emsOf(cell ?? '—');
  const { lead, tail } = figureEms(cell);
  return lead + tail;
}
