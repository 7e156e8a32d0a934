/* The title, the summary box and rows of facts. */
.overline {
  color: var(--softInk);
  font: 8pt/1.6 var(--font-semibold);
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.overline .katex {
  font-size: 1.35em;
  line-height: 1;
}

.masthead {
  display: flex;
  justify-content: space-between;
  gap: 24pt;
}

.masthead time {
  flex: none;
}

/* What a student typed keeps its line breaks and its own direction of writing. */
.typed {
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}

h1.typed {
  margin-top: 5pt;
  font: 19pt/1.25 var(--font-display);
}

h1.lengthy {
  font: 12pt/1.35 var(--font-heading);
}

p.byline {
  margin-top: 3pt;
  color: var(--softInk);
  font: 10.5pt/1.45 var(--font-semibold);
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 6pt 18pt;
  padding: 5pt 0 2pt;
}

.fact {
  font-family: var(--font-semibold);
}

.summary {
  margin-top: 10pt;
  padding: 4pt 14pt 7pt;
  border: 1.5pt solid var(--accent);
  border-radius: 11pt;
}

.summary.bad {
  border-color: var(--red);
}

.summary > .facts {
  align-items: center;
}

.summary > .facts > .fact {
  flex-grow: 1;
}

.outcome {
  margin: 5pt 0 2pt;
  border: 0 solid var(--well);
}

.outcome:first-child {
  padding-bottom: 5pt;
  border-bottom-width: 1px;
}

.outcome:last-child {
  padding-top: 4pt;
  border-top-width: 1px;
}

.outcome .facts {
  row-gap: 1pt;
  padding-top: 0;
}

.answer {
  color: var(--accent);
  font: 12pt/1.4 var(--font-heading);
}

.exact .equation {
  --answer: var(--accent);
  margin-bottom: 3pt;
  font-size: 1.25em;
}

/* A result of many terms is not enlarged. */
.exact .equation:has(.side > :nth-child(20)) {
  font-size: 1em;
}

.exact .light b {
  color: var(--accent);
}

.exact .answer {
  color: inherit;
  font: inherit;
}

.answer.headline {
  font: 19pt/1.15 var(--font-display);
}

p.footnote {
  padding: 4pt 15pt 0;
  color: var(--softInk);
  font-size: 8pt;
}
