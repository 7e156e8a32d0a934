import { escapeHtml } from '../../typeset/escapeHtml.js';

const LONGEST_LARGE_TITLE = 120;
const LONGEST_HEADLINE = 16;
const MOST_FACTS_BY_HEADLINE = 4;

const paragraph = (name, html) => (html ? `<p class="${name}">${html}</p>` : '');
const inRow = (facts) => `<div class="facts">${facts.join('')}</div>`;

const fact = ({ label, value }, { rich, cell }, look = '') =>
  `<div class="fact"><div class="overline">${rich(label)}</div><div class="${look}">${cell(value)}</div></div>`;

function outcome({ heading, items, lines, isExact }, set) {
  const shown = items.map(({ label, value }) => {
    const name = label ? `${set.rich(`${label}\${}={}$`)}` : '';
    return `<div class="fact">${name}<span class="answer">${set.cell(value)}</span></div>`;
  });
  const body = isExact ? set.lines(lines) + inRow(shown) : inRow(shown) + set.lines(lines);
  return `<div class="outcome${isExact ? ' exact' : ''}"><div class="overline">${set.rich(heading)}</div>${body}</div>`;
}

// One short number stands in a row with the other facts. Anything more gets the width of the box above them.
function summary({ answer, facts, tone, footnote }, set) {
  const [first, second] = answer?.items ?? [];
  const isHeadline =
    !second &&
    !answer?.isExact &&
    first?.value?.plain?.length <= LONGEST_HEADLINE &&
    facts.length <= MOST_FACTS_BY_HEADLINE;
  const row = facts.map((each) => fact(each, set));
  const boxed = (html) =>
    `<div class="summary ${tone}">${html}</div>${paragraph('footnote', set.rich(footnote))}`;
  if (!isHeadline) return boxed((answer ? outcome(answer, set) : '') + inRow(row));

  const label = [answer.heading, first.label].filter(Boolean).join(' · ');
  const headline = fact({ label, value: first.value }, set, 'answer headline');
  const below = answer.lines.length > 0 ? `<div class="outcome">${set.lines(answer.lines)}</div>` : '';
  return boxed(inRow([headline, ...row]) + below);
}

const BLOCKS = {
  title: ({ subject, date, title, byline }) =>
    `<div class="masthead overline"><span>${escapeHtml(subject)}</span><time>${escapeHtml(date)}</time></div>` +
    `<h1 class="typed${title.length > LONGEST_LARGE_TITLE ? ' lengthy' : ''}">${escapeHtml(title)}</h1>` +
    paragraph('byline typed', byline.map((part) => `<bdi>${escapeHtml(part)}</bdi>`).join(' · ')),

  summary,

  heading: ({ number, text }, { rich }) => `<h2 class="heading"><b>${number}</b> ${rich(text)}</h2>`,

  passage: ({ text, lines }, set) =>
    `<p>${set.rich(text)}</p><div class="centered">${set.lines(lines)}</div>`,

  facts: ({ facts }, set) => inRow(facts.map((each) => fact(each, set))),

  step: ({ number, title, titleInLines, lines, sentence }, set) =>
    `<div class="step" style="--badge:${Math.max(19, 7 + 6 * String(number).length)}pt">` +
    `<div class="number">${number}</div>${paragraph('lead', !titleInLines && set.rich(title))}` +
    `${set.lines(lines)}${paragraph('sentence', set.rich(sentence))}</div>`,

  omission: ({ text }, { rich }) => paragraph('omission', rich(text)),

  figures({ figures }, { rich }) {
    const shown = figures.map(
      ({ svg, width, label, caption }) =>
        `<figure style="width:${width}px">${svg}` +
        `<figcaption><strong>${rich(label)}</strong> ${rich(caption)}</figcaption></figure>`,
    );
    return `<div class="figures">${shown.join('')}</div>`;
  },

  notice: ({ tone, text, hint }, { rich }) =>
    `<div class="notice ${tone}"><p><strong>${rich(text)}</strong></p>${paragraph('sentence', hint && rich(hint))}</div>`,

  note: ({ text }) => paragraph('note typed', escapeHtml(text)),
};

/** The HTML of any block but a table. `set` is a typesetter. */
export const blockHtml = (block, set) => BLOCKS[block.kind](block, set);

/** The lines that `blockHtml` sets, in its order. */
export const linesOf = (block) => block.lines ?? block.answer?.lines ?? [];
