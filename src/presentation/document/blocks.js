// The document's content, in order, as plain data. layout/blockHtml.js says how each kind of block looks.
import { translatorFor } from '../i18n.js';
import { sceneSvg } from '../plot/sceneSvg.js';
import { textAreaOf } from './paper.js';

// "First and last" keeps a quarter at each end, within these bounds.
const STEPS_AT_AN_END = { least: 1, most: 5 };
const ROWS_AT_AN_END = { least: 2, most: 10 };
const EVERYTHING = { least: Infinity, most: Infinity };

const FIGURE = { height: 250, lowHeight: 185, fontSize: 11.5, shares: [[0.8], [0.55, 0.41]] };

/** Yields `shown(i)` for the items at both ends, and `omitted(first, last)` once for those between. */
function* bothEnds(count, { least, most }, shown, omitted) {
  const kept = Math.max(least, Math.min(most, Math.floor(count / 4)));
  for (let index = 0; index < count; index += 1) {
    if (index === kept && count - 2 * kept > 1) {
      yield omitted(kept, count - kept - 1);
      index = count - kept;
    }
    yield shown(index);
  }
}

function* tableBlocks({ title, columns, rowCount, rowAt, answerRow }, ends, t) {
  yield { kind: 'table', title, columns };
  yield* bothEnds(
    rowCount,
    ends,
    (index) => ({ kind: 'row', cells: rowAt(index), isAnswer: index === answerRow }),
    (first, last) => ({
      kind: 'row',
      omission: t('pdf.rowsLeftOut', { left: last - first + 1, total: rowCount }),
    }),
  );
}

function* problemBlocks({ statement, lines, inputs, table }, t) {
  yield { kind: 'passage', text: statement, lines };
  if (table) yield* tableBlocks(table, EVERYTHING, t);
  if (inputs.length > 0) yield { kind: 'facts', facts: inputs };
}

const stepBlocks = ({ count, at }, ends, t) =>
  bothEnds(
    count,
    ends,
    (index) => ({ kind: 'step', number: index + 1, ...at(index) }),
    (first, last) => ({
      kind: 'omission',
      text: t('pdf.stepsLeftOut', { first: first + 1, last: last + 1 }),
    }),
  );

function* figureBlocks(plots, paper, decimalSep, t) {
  for (let first = 0; first < plots.length; first += 2) {
    const row = plots.slice(first, first + 2);
    const figures = [];
    for (const [index, { sceneAt, caption }] of row.entries()) {
      const scene = sceneAt(null);
      // A large matrix needs the whole width for its entries to stay above 8 pt.
      const share = scene.heat ? 1 : FIGURE.shares[row.length - 1][index];
      const width = Math.floor(textAreaOf(paper).width * share);
      const drawn = (height) => sceneSvg(scene, { width, height, fontSize: FIGURE.fontSize, decimalSep });
      const svg = drawn(FIGURE.height);
      yield null;
      const lowSvg = drawn(FIGURE.lowHeight);
      figures.push({ svg, lowSvg, width, label: t('pdf.figure', { number: first + index + 1 }), caption });
      yield null;
    }
    yield { kind: 'figures', figures };
  }
}

function summaryBlock({ answer, status, stats, problem }, include, t) {
  const isListedBelow = ({ label }) =>
    include.inputs && problem.inputs.some((input) => input.label === label);
  const facts = [
    { label: t('pdf.status'), value: status.label },
    ...stats.filter((stat) => !isListedBelow(stat)),
  ];
  const footnote = answer?.items.some(({ value }) => value?.doubtful > 0) ? t('pdf.doubtfulDigits') : '';
  return {
    kind: 'summary',
    answer,
    footnote,
    tone: status.tone,
    facts: facts.filter(({ value }) => value !== null),
  };
}

const noteBlocks = (notes) =>
  notes
    .trim()
    .split(/(?:\r?\n[ \t]*)+\r?\n/)
    .map((text) => ({ kind: 'note', text }));

function sectionsOf(worksheet, { include, notes, paper }, decimalSep, t) {
  const { problem, method, steps, tables, plots, check, warnings } = worksheet;
  const isShortened = include.steps === 'ends';
  const section = (name, blocks) => ({ heading: t(`pdf.sections.${name}`), blocks });
  return [
    include.inputs && section('problem', problemBlocks(problem, t)),
    method && section('method', [{ kind: 'passage', ...method }]),
    include.steps !== 'summary' &&
      steps.count > 0 &&
      section('steps', stepBlocks(steps, isShortened ? STEPS_AT_AN_END : EVERYTHING, t)),
    ...tables
      .filter(({ rowCount }) => include.table && rowCount > 0)
      .map((table) => ({
        heading: table.title,
        blocks: tableBlocks(table, isShortened ? ROWS_AT_AN_END : EVERYTHING, t),
      })),
    include.graph &&
      plots.length > 0 &&
      section(plots.length > 1 ? 'graphs' : 'graph', figureBlocks(plots, paper, decimalSep, t)),
    check && section('check', [{ kind: 'passage', text: check.text, lines: [] }]),
    warnings.length > 0 &&
      section(
        'warnings',
        warnings.map(({ text, hint }) => ({ kind: 'notice', tone: 'warning', text, hint })),
      ),
    include.notes && notes.trim() && section('notes', noteBlocks(notes)),
  ].filter(Boolean);
}

/** Yields the blocks one by one, making each only when asked. A null is a place to pause. */
export function* blocksOf(worksheet, choices, { language, decimalSep }) {
  const t = translatorFor(language);
  const { categoryName, name, status, reason } = worksheet;
  const byline = [choices.name, choices.course].map((part) => part.trim()).filter(Boolean);

  yield {
    kind: 'title',
    subject: `${categoryName} · ${name}`,
    date: choices.date,
    title: choices.title,
    byline,
  };
  yield summaryBlock(worksheet, choices.include, t);
  if (reason) yield { kind: 'notice', tone: status.tone, text: reason.text, hint: reason.hint };
  for (const [index, { heading, blocks }] of sectionsOf(worksheet, choices, decimalSep, t).entries()) {
    yield { kind: 'heading', number: index + 1, text: heading };
    yield* blocks;
  }
}
