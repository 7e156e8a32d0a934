import { SETTING_CHOICES } from '../constants/settings.js';
import { richOf } from './result/answerText.js';
import { worksheetOf } from './worksheet.js';

const MOST_PARTS = 3;
const LONGEST_TEX = 1000;
const AND_SO_ON = { lead: '', value: '…' };
const ONLY_MATHEMATICS = /^\$[^$]*\$$/;

const WORDINGS = SETTING_CHOICES.language.flatMap((language) =>
  SETTING_CHOICES.decimalSep.map((decimalSep) => ({ language, decimalSep })),
);

const keyOf = ({ language, decimalSep }) => `${language} ${decimalSep}`;

const leadOf = (label) => (ONLY_MATHEMATICS.test(label) ? `${label}\u00a0=\u00a0` : `${label}: `);

const numberParts = ({ heading, items }) =>
  items.map(({ label, value }) => ({ lead: leadOf(label ?? heading), value }));

const exactParts = ({ lines }) =>
  lines.filter(({ kind }) => kind !== 'matrix').map((line) => ({ lead: '', value: richOf(line) }));

function briefAnswer({ category, answer }) {
  if (!answer) return [];
  const parts = category === 'symbolic' ? exactParts(answer) : numberParts(answer);
  const brief = parts
    .slice(0, MOST_PARTS)
    .map((part) => (part.value?.length > LONGEST_TEX ? AND_SO_ON : part));
  return parts.length > MOST_PARTS ? [...brief, AND_SO_ON] : brief;
}

/**
 * A task that gives what a list shows of a record. It is worded in every language and separator now,
 * so that the list can follow Settings without reading the record again.
 */
export function* summarise(record) {
  const summary = { methodId: record.methodId, summaries: {} };
  for (const wording of WORDINGS) {
    const worksheet = worksheetOf(record, wording);
    const { name, category, status, problem } = worksheet;
    summary.category = category;
    summary.summaries[keyOf(wording)] = {
      name,
      problem: problem.brief,
      answer: briefAnswer(worksheet),
      status,
    };
    yield;
  }
  return summary;
}

/** Gives `{ name, problem: rich, answer: [{ lead: rich, value: Cell }], status }`. */
export const summaryOf = ({ summaries }, wording) => summaries[keyOf(wording)];

export const titleOf = (entry, wording) => entry.title ?? summaryOf(entry, wording).name;

export const isSummarised = (entry) => WORDINGS.every((wording) => entry.summaries?.[keyOf(wording)]?.status);
