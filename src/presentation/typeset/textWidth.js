import { runsOf } from './runs.js';

// Advances in ems. Mathematics has narrower digits and wider signs than the text font.
const TEXT = { narrow: 0.29, wide: 0.9, other: 0.6 };
const MATH = { narrow: 0.33, wide: 0.8, other: 0.53 };

const NARROW = new Set(" \u00a0\u2009.,:;!|∣′'()[]ijlI");
const WIDE = new Set('mwMW%—');
const WIDE_IN_MATH = /[A-Z+−×=<>≤≥≈←→↔ΔΣ]/;

function advanceOf(character, face) {
  const advances = face === 'text' ? TEXT : MATH;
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
