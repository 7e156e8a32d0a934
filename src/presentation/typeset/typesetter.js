import { piecesOf } from '../richText.js';
import { relatedSides, termsOf } from './equationParts.js';
import { escapeHtml } from './escapeHtml.js';
import { MAX_UNBROKEN_TEX_LENGTH, renderLightHtml } from './lightHtml.js';
import { lengthOf } from './runs.js';
import { spokenLine, spokenRich } from './speech.js';
import { texHtml } from './texHtml.js';

// Aligning on the relation after a longer left side would leave too little room for the other sides.
const LONGEST_ALIGNED_SIDE = 10;

// In a sentence, a short formula stays on one line with the punctuation that follows it.
const PUNCTUATION = /^[.,;:)]*/;

const LONGEST_LIGHT_TEX_IN_ONE_BOX = 110;

const words = (text) => (text ? `<span class="words">${escapeHtml(text)}</span>` : '');

const withFullFractions = (value) => (value?.startsWith?.('$') ? `$\\displaystyle ${value.slice(1)}` : value);

function figureHtml({ mantissa, exponent, doubtful }) {
  const sure = mantissa.length - doubtful;
  const dimmed = doubtful > 0 ? `<span class="doubtful">${mantissa.slice(sure)}</span>` : '';
  return `${mantissa.slice(0, sure)}${dimmed}${exponent === null ? '' : `×10<sup>${exponent}</sup>`}`;
}

/**
 * Turns rich text, cells and lines into HTML for typeset.css. With a `language`, formulas carry their spoken
 * form. `isLight` does without KaTeX and with as few boxes as it can, and needs light.css.
 */
export function createTypesetter({ language, isLight = false } = {}) {
  const math = isLight ? renderLightHtml : texHtml;
  const spoken = (speak, subject) =>
    language ? ` role="img" aria-label="${escapeHtml(speak(subject, language))}"` : '';

  const inline = (tex) =>
    language ? `<span${spoken(spokenRich, `$${tex}$`)}>${math(tex)}</span>` : math(tex);

  function rich(richText) {
    const pieces = piecesOf(richText);
    if (isLight) return pieces.map(({ text, tex }) => (tex ? inline(tex) : escapeHtml(text))).join('');
    const written = pieces.map(({ text, tex }, index) => {
      if (!tex) return index === 0 ? escapeHtml(text) : words(text.replace(PUNCTUATION, ''));
      const html = inline(tex) + words(pieces[index + 1]?.text?.match(PUNCTUATION)[0]);
      return pieces.length > 1 && tex.length <= MAX_UNBROKEN_TEX_LENGTH
        ? `<span class="unbroken">${html}</span>`
        : html;
    });
    return written.join('');
  }

  const cell = (value) =>
    value === null ? '—' : typeof value === 'string' ? rich(value) : figureHtml(value);

  function side(tex, index) {
    const displayed = (term, place) => math(`\\displaystyle ${index > 0 && place === 0 ? '{}' : ''}${term}`);
    if (isLight && tex.length <= LONGEST_LIGHT_TEX_IN_ONE_BOX) return displayed(tex, 0);
    const terms = termsOf(tex).map(displayed);
    // A first term narrower than the indent, as in a + b, would leave a gap after the side.
    const hangs = terms.length > (index > 0 ? 1 : 2);
    return `<span class="side${hangs ? ' hanging' : ''}">${terms.join('')}</span>`;
  }

  function equation({ sides }) {
    const [left, ...others] = relatedSides(sides).map(side);
    return others.length > 0 && lengthOf(`$${sides[0]}$`) <= LONGEST_ALIGNED_SIDE
      ? `<div class="equation">${left}<span class="sides">${others.join('')}</span></div>`
      : `<div class="equation${others.length > 0 ? ' hanging' : ''}">${left}${others.join('')}</div>`;
  }

  function matrix({ name, rows, divider, markedRows, boxed }) {
    const entry = (value, row, column) => {
      const isBoxed = boxed?.[0] === row && boxed[1] === column;
      const html = cell(withFullFractions(value));
      const content = isBoxed ? `<span class="pivot">${html}</span>` : html;
      return `<td${column === divider ? ' class="divided"' : ''}>${content}</td>`;
    };
    const body = rows.map((values, row) => {
      const entries = values.map((value, column) => entry(value, row, column));
      return `<tr${markedRows?.includes(row) ? ' class="marked"' : ''}>${entries.join('')}</tr>`;
    });
    const label = name ? math(`${name}={}`) : '';
    return `<div class="matrix">${label}<div class="brackets"><table>${body.join('')}</table></div></div>`;
  }

  function line(shown) {
    if (shown.kind === 'text') return `<div class="line prose">${rich(shown.text)}</div>`;
    const content = shown.kind === 'matrix' ? matrix(shown) : equation(shown);
    return `<div class="line"${spoken(spokenLine, shown)}>${content}</div>`;
  }

  return { rich, cell, line, lines: (shown) => shown.map(line).join('') };
}
