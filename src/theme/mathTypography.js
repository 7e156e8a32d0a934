export const MATH_FACES = { roman: 'KaTeX_Main', italic: 'KaTeX_Math' };

/** How far above the baseline each level of script sits, in ems of its own size. */
export const SCRIPT_SHIFTS = { lowered: -0.24, raised: 0.52, high: 1.1 };

/** The native font that draws a face at a level. scripts/embed/scriptFonts.mjs makes the shifted ones. */
export const mathFamily = (face, level) => (level === 'base' ? MATH_FACES[face] : `math-${face}-${level}`);
