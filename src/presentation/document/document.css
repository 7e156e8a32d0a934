@import '../typeset/typeset.css';
@import '../typeset/light.css';
@import './layout/opening.css';
@import './layout/blocks.css';
@import './layout/tables.css';

html {
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

body {
  margin: 0;
}

/* At this size mathematics is 11.5 pt, and its subscripts are 8 pt. */
.paper {
  --answer: var(--ink);
  color: var(--ink);
  font: 9.5pt/1.5 var(--font-regular);
  overflow-wrap: anywhere;
}

/* Unhinted widths are the same on the screen that measures and in the printer. */
.paper,
.paper .katex {
  text-rendering: geometricPrecision;
}

/* Scripts are at least 7 pt, as in LaTeX at 10 pt, and second-level scripts at least 6 pt. */
.paper :where(.katex, .light) {
  font-size: max(1.21em, 10pt);
  letter-spacing: 0;
  text-transform: none;
}

.paper :is(sub, sup) {
  font-size: max(0.7em, 7pt);
}

.paper .matrix td sup {
  font-size: 7pt;
}

.paper :is(sub, sup) :is(sub, sup),
.paper .katex .katex-sizing.size1.mtight {
  font-size: 6pt;
}

/* KaTeX's spacer is a zero-width character at 1 px, which would otherwise be in the text copied from the PDF. */
.paper .vlist-s {
  visibility: hidden;
}

.paper :where(h1, h2, p, figure) {
  margin: 0;
}

/* A sheet ends at its footer, well short of the paper's edge: one that filled the paper would add a blank page. */
.sheet {
  box-sizing: border-box;
  width: calc(var(--paperWidth) - 1pt);
  height: calc(var(--paperHeight) - 30pt);
  padding: var(--topMargin) 0 0 var(--sideMargin);
  break-inside: avoid;
  contain: strict;
}

.sheet + .sheet {
  break-before: page;
}

/*
 * Chromium, which prints on Android, lays a document out for the screen before it does so for paper. Skipping the
 * first layout of a long document saves a quarter of the memory. The condition excludes WebKit and old
 * versions of Chromium, which may not print skipped content.
 */
@supports selector(:has(*)) and (not (font: -apple-system-body)) {
  .sheet:nth-of-type(n + 101) {
    content-visibility: auto;
  }
}

/* Loads the fonts that only the skipped sheets use. */
.fontPreloader {
  height: 0;
  overflow: hidden;
  visibility: hidden;
}

.sheet > * {
  width: var(--textWidth);
}

.content {
  height: var(--textHeight);
}

.block {
  display: flow-root;
}

/* KaTeX is positioned, so it is drawn last. Unless the words around it are too, copied text is out of order. */
.sheet:has(.katex) :is(.block, .fact, .answer, .brackets, .words, p, figure, footer) {
  position: relative;
}

.sheet footer {
  display: flex;
  justify-content: space-between;
  gap: 24pt;
  margin-top: 17pt;
  color: var(--softInk);
  font-size: 8pt;
  white-space: nowrap;
}

.sheet footer bdi {
  overflow: hidden;
  text-overflow: ellipsis;
}
