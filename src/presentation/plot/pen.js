import { MATH_FACES } from '../../theme/mathTypography.js';
import { fonts } from '../../theme/typography.js';
import { runsOf } from '../typeset/runs.js';
import { emsOf } from '../typeset/textWidth.js';
import { boxOf, element } from './elements.js';

// From the middle of a digit down to its baseline, in ems.
const BASELINE = 0.36;

function spansOf(rich, fontSize, textFont) {
  return runsOf(rich).map(({ text, face, scale, rise }, i, runs) => {
    // The exponent of a number in the text font, as in 10⁻⁸, keeps that font.
    const isText = face === 'text' || (rise > 0 && face === 'roman' && runs[i - 1]?.face === 'text');
    const fontFamily = isText ? textFont : MATH_FACES[face];
    const dy = ((runs[i - 1]?.rise ?? 0) - rise) * fontSize;
    return element('tspan', { fontFamily, fontSize: scale * fontSize, dy }, text);
  });
}

/** The colours and the lettering of one drawing. */
export function penOf({ colors, fontSize, quiet }) {
  return {
    colors,
    lineHeight: Math.round(1.3 * fontSize),
    colorOf: (tone) => (tone === 'soft' ? colors.fieldBorder : colors[tone]),
    widthOf: (rich) => emsOf(rich) * fontSize,
    clear: (box) => boxOf(box, { fill: quiet ? colors.well : colors.card, fillOpacity: 0.6, rx: 3 }),
    write: (rich, [x, middle], { anchor = 'middle', color = colors.softInk, strong = false } = {}) =>
      element(
        'text',
        { x, y: middle + BASELINE * fontSize, textAnchor: anchor, fill: color },
        spansOf(rich, fontSize, strong ? fonts.semibold : fonts.regular),
      ),
  };
}
