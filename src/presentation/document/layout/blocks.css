h2.heading {
  margin: 12pt 0 5pt;
  padding-bottom: 3pt;
  border-bottom: 1px solid var(--line);
  font: 11.5pt/1.4 var(--font-heading);
}

.content > :first-child > h2 {
  margin-top: 0;
}

.heading > b {
  margin-right: 3pt;
  color: var(--accent);
}

.centered:not(:empty) {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: center;
  column-gap: 30pt;
  padding: 3pt 0 1pt;
}

.abreast {
  display: grid;
  align-items: baseline;
}

.abreast.matrices,
.centered:has(.matrix) {
  align-items: center;
}

.paper .line {
  box-sizing: border-box;
  max-width: 100%;
  padding: 2pt 2px 2pt 0;
}

/* Only setAbreast needs a line's own width, and an intrinsic width takes memory to print. */
.stage .step .line:not(.split) {
  width: max-content;
}

.paper .split .line {
  padding-block: 1pt;
}

.paper .line.flat {
  padding-left: 2em;
  line-height: 1.25;
  text-indent: -2em;
}

.paper .matrix {
  margin-block: 3pt;
}

.compact .matrix table {
  font-size: 9pt;
}

/* At this size a 10×11 matrix with 6 decimals fits the width of A4. */
.columns .matrix table {
  font-size: 8pt;
  line-height: 1.25;
}

.columns .matrix td {
  padding-inline: 0.33em;
}

/* Bold digits are wider, and would cost a split matrix a column in every block. */
.columns .matrix .marked {
  background: var(--accentTint);
  color: var(--ink);
  font-weight: normal;
}

/* A formula in a cell has one size in every matrix, so that its scripts are never reduced. */
.paper .matrix table :is(.katex, .light) {
  margin-block: 0.2em;
  font-size: 10.5pt;
}

p.caption {
  padding-top: 3pt;
  color: var(--softInk);
  font: 8.5pt/1.6 var(--font-semibold);
}

.step {
  min-height: 19pt;
  padding: 4pt 0 6pt calc(var(--badge) + 9pt);
  border-bottom: 1px solid var(--well);
}

.number {
  float: left;
  width: var(--badge);
  margin: 1pt 0 0 calc(-9pt - var(--badge));
  border-radius: 6pt;
  background: var(--well);
  font: 9pt/18pt var(--font-heading);
  text-align: center;
  white-space: nowrap;
}

p.lead {
  padding: 2.5pt 0 1pt;
  font-family: var(--font-semibold);
}

p.sentence {
  padding-top: 1pt;
  color: var(--softInk);
  text-wrap: pretty;
}

.omission {
  padding: 6pt 0;
  border-bottom: 1px solid var(--well);
  color: var(--softInk);
  text-align: center;
}

.figures {
  display: flex;
  justify-content: space-between;
  padding: 3pt 0;
}

.figures > :only-child {
  margin: auto;
  text-align: center;
}

.figures figure > svg {
  display: block;
  /* WebKit renders tick labels wider than estimated, and a clipped 8 reads as 3. */
  overflow: visible;
}

.figures figcaption {
  margin-top: 4pt;
  color: var(--softInk);
  font-size: 8.5pt;
  text-wrap: pretty;
}

.paper strong {
  font-family: var(--font-semibold);
}

.notice {
  margin-top: 7pt;
  padding: 2pt 0 2pt 9pt;
  border-left: 2.5pt solid var(--blue);
}

.notice.warning {
  border-color: var(--warning);
}

.notice.bad {
  border-color: var(--red);
}

p.note {
  padding-bottom: 6pt;
}
