.grid {
  --cellPadding: 7pt;
  --inset: calc(var(--cellPadding) + var(--stretch, 0px) / 2);
  margin: 2pt auto 4pt;
  border-spacing: 0;
  font-size: 9pt;
  font-variant-numeric: tabular-nums;
  line-height: 16px;
  table-layout: fixed;
}

.grid.compact {
  --cellPadding: 3pt;
  font-size: 8pt;
  line-height: 14px;
}

.grid td {
  padding: 2px var(--inset) 2px var(--cellPadding);
  border-bottom: 1px solid var(--line);
  text-align: right;
  white-space: nowrap;
}

.grid th {
  padding: 4px var(--cellPadding);
  border-bottom: 1px solid var(--fieldBorder);
  background: var(--well);
  font-family: var(--font-semibold);
}

/* A formula has one size in every table, so that its scripts are never reduced. */
.paper .grid .katex {
  font-size: 10pt;
}

.grid th .katex {
  white-space: nowrap;
}

.grid.natural {
  width: min-content;
  overflow-wrap: normal;
  table-layout: auto;
}

.grid.wrapping :is(td, th .katex) {
  white-space: normal;
}

.grid .vacant {
  padding-right: var(--cellPadding);
  text-align: center;
}

.grid .answered {
  background: var(--greenTint);
  font-family: var(--font-bold);
}

.grid td.omission {
  padding-block: 4px;
  text-align: center;
  white-space: normal;
}

.folded {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
}

.folded > .grid {
  margin-inline: 0;
}
