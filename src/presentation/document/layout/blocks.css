h2.heading {
  margin: 14pt 0 6pt;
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

.paper .centered {
  padding: 2pt 0;
}

.abreast {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: center;
  column-gap: 26pt;
}

.abreast > * {
  min-width: 0;
}

.dense {
  font-size: 8pt;
}

.paper .line {
  padding: 1pt 2px 1pt 0;
}

.paper .matrix {
  margin-block: 3pt;
}

.compact .matrix table {
  font-size: 9pt;
}

/* Bold digits are wider, and would cost a split matrix a column in every block. */
.columns .matrix table {
  font-size: 8.3pt;
}

.columns .matrix .marked {
  background: var(--accentTint);
  color: var(--ink);
  font-weight: normal;
}

.matrix table .light {
  font-size: 1em;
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
}

.figures figure > svg {
  display: block;
}

.figures figcaption {
  margin-top: 4pt;
  color: var(--softInk);
  font-size: 8.5pt;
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
