// Reads a PDF back with poppler's tools, as its reader would meet it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { MARGINS, PAPERS } from '../../src/presentation/document/paper.js';

// In points. A word's box is its font's, which reaches a little beyond its line.
const SLACK = { across: 1, down: 6 };
const WORD = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

const run = (tool, pdf, ...options) =>
  execFileSync(tool, options, { input: pdf, encoding: 'utf8', maxBuffer: Infinity });

export const squeezed = (text) => text.replace(/[\s\u200b]/g, '');

/** Each page's text in the order in which it was drawn, without white space. */
export const pageTextsOf = (pdf) =>
  run('pdftotext', pdf, '-raw', '-', '-').split('\f').slice(0, -1).map(squeezed);

/** The names of the fonts that the PDF uses, all of which must be embedded. */
export function embeddedFontsOf(pdf) {
  const fonts = run('pdffonts', pdf, '-').trim().split('\n').slice(2);
  for (const font of fonts) assert.match(font, /yes +(yes|no) +(yes|no) +\d+ +\d+$/);
  return fonts.map((font) => font.split(' ')[0]);
}

/** Returns the smallest font size in points on the first `pageCount` pages. */
export function getMinFontSize(pdf, pageCount) {
  // pdftohtml rounds each size to a whole number, and 3 is its largest zoom.
  const zoom = 3;
  const xml = run('pdftohtml', pdf, '-xml', '-i', '-stdout', '-zoom', zoom, '-l', pageCount, '-', 'unused');
  return Math.min(...[...xml.matchAll(/<fontspec .*?size="(\d+)"/g)].map(([, size]) => size / zoom));
}

/** Every word is inside the margins, but for the footer's one line. */
export function assertInsideMargins(pdf, paper) {
  const { width, height } = PAPERS[paper];
  const pages = run('pdftotext', pdf, '-bbox', '-', '-').split('<page ').slice(1);
  pages.forEach((page, index) => {
    const size = page.match(/width="(.+?)" height="(.+?)"/).slice(1);
    assert.deepEqual(size.map(Math.round), [width, height]);

    const words = [...page.matchAll(WORD)].map(([, left, top, right, bottom, text]) => ({
      left,
      top,
      right,
      bottom,
      text,
    }));
    const footerTop = Math.max(...words.map(({ top }) => top)) - SLACK.down;
    const strays = words.filter(
      ({ left, top, right, bottom }) =>
        left < MARGINS.side - SLACK.across ||
        right > width - MARGINS.side + SLACK.across ||
        top < MARGINS.top - SLACK.down ||
        (top < footerTop && bottom > height - MARGINS.bottom + SLACK.down),
    );
    assert.deepEqual(strays, [], `page ${index + 1} has words in its margins: ${JSON.stringify(strays[0])}`);
    assert.ok(
      words.some(({ top }) => top < footerTop),
      `page ${index + 1} is blank`,
    );
  });
}
