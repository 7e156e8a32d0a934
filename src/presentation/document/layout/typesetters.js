import { relatedSides } from '../../typeset/equationParts.js';
import { renderLightContent } from '../../typeset/lightHtml.js';
import { createTypesetter } from '../../typeset/typesetter.js';

const light = createTypesetter({ isLight: true });

/** Renders an equation as one paragraph, with no nested boxes for its sides, terms or fractions. */
function renderFlatLine(line) {
  if (line.kind !== 'equation') return light.line(line);
  return `<div class="line light flat">${renderLightContent(relatedSides(line.sides).join(' '))}</div>`;
}

/** The kinds of markup, in descending order of the memory that they take to print. */
export const TYPESETTERS = {
  katex: createTypesetter(),
  light,
  flat: { ...light, line: renderFlatLine, lines: (lines) => lines.map(renderFlatLine).join('') },
};
