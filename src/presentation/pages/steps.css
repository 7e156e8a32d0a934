@import './screen.css';

.card {
  border: 2px solid var(--line);
  border-bottom-width: 5px;
  border-radius: 18px;
  background: var(--card);
}

.card + .card {
  margin-top: 10px;
}

.selected {
  border-color: var(--accent);
}

button {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 46px;
  margin: 0;
  padding: 6px 16px 6px 10px;
  border: 0;
  border-radius: 16px;
  outline-color: var(--accent);
  background: none;
  color: inherit;
  font: 1rem/1.35 var(--font-semibold);
  text-align: left;
  cursor: pointer;
}

button:active {
  background: var(--well);
}

button::after {
  content: '';
  flex: none;
  width: 7px;
  height: 7px;
  border: solid;
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}

button[aria-expanded='true']::after {
  transform: translateY(2px) rotate(225deg);
}

.badge {
  flex: none;
  box-sizing: border-box;
  min-width: 2em;
  padding: 0 0.45em;
  border-radius: 10px;
  background: var(--well);
  font: min(0.93rem, 20px) / 2 var(--font-bold);
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.selected .badge {
  background: var(--accent);
  color: var(--onAccent);
}

.title {
  flex: 1;
  min-width: 0;
}

.katex {
  font-size: 1.12em;
}

/* A number of 30 digits is wider than a small phone's card, and in a sentence it has to break. */
.title,
p,
:is(.title, p) .katex-html > * {
  max-width: 100%;
  width: auto;
  white-space: normal;
  overflow-wrap: anywhere;
}

.detail:not(:empty) {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 0 10px 10px;
}

.work {
  padding: 7px 10px;
  border-radius: 14px;
  background: var(--well);
}

@media (max-width: 21em) {
  .work {
    padding-inline: 8px;
    font-size: 0.92rem;
  }
}

/* The shades at a line's ends show only while there is more of it that way: the covers scroll, and they do not. */
.line {
  background:
    linear-gradient(to right, var(--well) 50%, transparent) left / 32px 100% no-repeat local,
    linear-gradient(to left, var(--well) 50%, transparent) right / 32px 100% no-repeat local,
    radial-gradient(farthest-side at left, var(--fieldBorder), transparent) left / 8px 100% no-repeat,
    radial-gradient(farthest-side at right, var(--fieldBorder), transparent) right 1px top / 8px 100%
      no-repeat;
}

.line + .line {
  margin-top: 0.3em;
}

.equation,
.sides {
  row-gap: 0.15em;
}

p {
  margin: 0 2px;
  font-size: 0.96rem;
}
