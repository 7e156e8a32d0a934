#root {
  position: fixed;
  inset: 0;
  overflow: auto scroll;
  scrollbar-width: thin;
  touch-action: pan-x pan-y;
}

.slot {
  width: calc(var(--paperWidth) * var(--scale));
  height: calc(var(--paperHeight) * var(--scale));
  margin-bottom: calc(24px * var(--scale));
  overflow: hidden;
  outline: 1px solid var(--line);
  outline-offset: -1px;
  background: var(--card);
}

/* A transform leaves every line break where it was measured, which a zoom would not. */
.slot > .sheet {
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.stage {
  position: fixed;
  width: var(--textWidth);
  height: 0;
  overflow: hidden;
  visibility: hidden;
}
