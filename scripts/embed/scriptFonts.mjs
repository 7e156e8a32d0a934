// Native text cannot shift a span off its baseline. So sub- and superscripts get copies of KaTeX's fonts
// whose glyphs are drawn lower or higher, and a formula stays one Text that wraps and truncates like any other.
import subsetFont from 'subset-font';
import { MATH_FACES, SCRIPT_SHIFTS, mathFamily } from '../../src/theme/mathTypography.js';
import { readInstalled, writeGenerated } from './files.mjs';
import { charactersIn } from './fontFiles.mjs';
import { shiftedFont } from './trueType.mjs';

const FILES = { roman: 'KaTeX_Main-Regular.ttf', italic: 'KaTeX_Math-Italic.ttf' };
const CHARACTERS = `${charactersIn([0x20, 0x7e], [0x391, 0x3f5])}\u00a0°±×′…→−∗∘√∞∣∥≤≥⊤⋅`;

export async function embedScriptFonts() {
  for (const face of Object.keys(MATH_FACES)) {
    const whole = readInstalled(`katex/dist/fonts/${FILES[face]}`);
    const font = await subsetFont(whole, CHARACTERS, { targetFormat: 'sfnt', noHinting: true });
    for (const [level, shift] of Object.entries(SCRIPT_SHIFTS)) {
      const family = mathFamily(face, level);
      writeGenerated(`fonts/${family}.ttf`, shiftedFont(font, shift, family));
    }
  }
}
