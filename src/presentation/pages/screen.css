@import '../typeset/typeset.css';

html {
  font-size: calc(15px * var(--fontScale, 1));
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  touch-action: pan-x pan-y;
}

body {
  margin: 0;
  color: var(--ink);
  font: 1rem/1.47 var(--font-regular);
}

#root {
  display: flow-root;
}

.line {
  overflow: auto hidden;
  /* KaTeX's scripts reach 2px past their formula, which must not make a line scroll. */
  padding-right: 2px;
  scrollbar-color: var(--line) transparent;
  scrollbar-width: thin;
}
