.katex [style*='color:answer'] {
  color: var(--answer, var(--accent));
}

.katex [style*='color:fresh'] {
  color: var(--blue);
}

.doubtful {
  color: var(--fieldBorder);
  text-decoration: underline dotted;
}

sup,
sub {
  font-size: 0.72em;
  line-height: 0;
}

.line {
  padding: 0.15em 0;
}

/* Nested inline blocks break from the outside in: between sides, then between terms, then inside a term. */
.side,
.side > * {
  display: inline-block;
}

.side > * {
  margin: 0.14em 0;
  text-indent: 0;
}

.side {
  padding-left: 1.4em;
  text-indent: -1.4em;
}

.equation {
  padding-left: 0.8em;
  text-align: left;
  text-indent: -0.8em;
}

.equation.aligned {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  padding-left: 0;
  text-indent: 0;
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

.pivot {
  margin: 0 -0.2em;
  padding: 0 calc(0.2em - 1px);
  border: 1px solid;
}
