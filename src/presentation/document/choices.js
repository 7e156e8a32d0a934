// What a student can choose about a document:
// { title, name, course, notes, date, paper, include: { inputs, steps: 'all' | 'ends' | 'summary', table, graph, notes } }
import { translatorFor } from '../i18n.js';

export const STEP_CHOICES = ['all', 'ends', 'summary'];
export const LONG_RUN_STEPS = 200;
// 1,000 iterations, with the few steps that a method takes before and after them.
const ALWAYS_WHOLE_STEPS = 1020;
export const PAGE_LIMIT = 300;

// How much a page holds, for an estimate that needs no typesetting.
const PAGE = { lines: 30, charactersInLine: 170, rows: 42, charactersInRow: 110 };

const lengthInSteps = ({ steps, tables }) =>
  Math.max(steps.count, ...tables.map(({ rowCount }) => rowCount - 1));

export function defaultChoices(record, worksheet, language) {
  const t = translatorFor(language);
  const longDate = { day: 'numeric', month: 'long', year: 'numeric' };
  const date = new Date(record.createdAt).toLocaleDateString(t('pdf.dateLocale'), longDate);
  const steps = lengthInSteps(worksheet) > LONG_RUN_STEPS ? 'ends' : 'all';
  return {
    title: record.title ?? `${worksheet.name}, ${date}`,
    name: '',
    course: '',
    notes: record.notes,
    date,
    paper: 'a4',
    include: { inputs: true, steps, table: true, graph: true, notes: true },
  };
}

function pagesOfSteps({ count, at }) {
  const heightOf = ({ sides, rows, text }) =>
    rows?.length ?? Math.ceil((sides?.join('') ?? text).length / PAGE.charactersInLine);
  const { lines } = at(Math.floor(count / 2));
  return (count * lines.reduce((sum, line) => sum + heightOf(line), 1.5)) / PAGE.lines;
}

function pagesOfTable({ rowCount, rowAt }) {
  const width = rowAt(rowCount - 1).reduce((sum, cell) => sum + (cell?.plain ?? cell ?? '').length + 2, 0);
  return (rowCount * Math.ceil(width / PAGE.charactersInRow)) / PAGE.rows;
}

/** Whether the document would pass the page limit, judged from one step and one row. */
export function isTooLong(worksheet, include) {
  if (include.steps === 'ends' || lengthInSteps(worksheet) <= ALWAYS_WHOLE_STEPS) return false;
  const { steps, tables } = worksheet;
  const ofSteps = include.steps === 'all' && steps.count > 0 ? pagesOfSteps(steps) : 0;
  return (
    (include.table ? tables : []).reduce((sum, table) => sum + pagesOfTable(table), ofSteps) > PAGE_LIMIT
  );
}
