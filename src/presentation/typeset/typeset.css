.katex [style*='color:answer'] {
  color: var(--answer, var(--accent));
}

.katex [style*='color:fresh'] {
  color: var(--blue);
}

.doubtful {
  color: var(--dimInk);
  text-decoration: underline dotted;
}

.unbroken {
  white-space: nowrap;
}

sup,
sub {
  font-size: 0.72em;
  line-height: 0;
}

.line {
  padding: 0.15em 0;
}

/* Nested boxes break from the outside in: between sides, then between terms, then inside a term. */
.equation,
.sides,
.side {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
}

.side > * {
  margin-block: 0.14em;
}

.hanging {
  padding-left: 1.25rem;
}

.hanging > :first-child {
  margin-left: -1.25rem;
}

.side > .katex:has(.katex-base + *) {
  padding-left: 1.2em;
}

.side > .katex:has(.katex-base + *) .katex-base:first-child {
  margin-left: -1.2em;
}

.sides {
  flex: 1 1 0;
}

.matrix {
  display: flex;
  align-items: center;
  width: max-content;
  margin: 0.2em 0;
  white-space: nowrap;
}

.centered .equation {
  width: fit-content;
}

.centered .equation,
.centered .matrix {
  margin-inline: auto;
}

.brackets {
  display: flex;
}

.brackets::before,
.brackets::after {
  content: '';
  width: 0.35em;
  border: 1px solid;
}

.brackets::before {
  border-right: 0;
}

.brackets::after {
  border-left: 0;
}

.matrix table {
  margin: 0.15em -0.25em;
  border-spacing: 0;
  font:
    1.12em/1.3 KaTeX_Main,
    serif;
}

.matrix table .katex {
  display: inline-block;
  margin-block: 0.12em;
  font-size: 1em;
}

.matrix td {
  padding: 0 0.45em;
  text-align: right;
}

.matrix .divided {
  border-left: 1px solid var(--ink);
}

.matrix .marked {
  color: var(--accent);
  font-weight: bold;
}

/* WebKit misplaces the left border of an inline box that has a negative margin. */
.pivot {
  display: inline-block;
  margin: -1px -0.2em;
  padding: 0 calc(0.2em - 1px);
  border: 1px solid;
}
