import { SETTING_CHOICES } from '../constants/settings.js';
import { worksheetOf } from './worksheet.js';

const MOST_CELLS = 3;
const LONGEST_TEX = 400;

const keyOf = ({ language, decimalSep }) => `${language} ${decimalSep}`;

function cellsOf({ items, lines }) {
  if (items.length > 0) return items.map(({ value }) => value);
  return lines.filter(({ kind }) => kind === 'equation').map(({ sides }) => `$${sides.at(-1)}$`);
}

function briefAnswer(answer) {
  const cells = answer ? cellsOf(answer) : [];
  const brief = cells.slice(0, MOST_CELLS).map((cell) => (cell?.length > LONGEST_TEX ? '…' : cell));
  return cells.length > MOST_CELLS ? [...brief, '…'] : brief;
}

/**
 * A task that gives what a list shows of a record. It is worded in every language and separator now,
 * so that the list can follow Settings without reading the record again.
 */
export function* summarise(record) {
  const summary = { methodId: record.methodId, summaries: {} };
  for (const language of SETTING_CHOICES.language) {
    for (const decimalSep of SETTING_CHOICES.decimalSep) {
      const { name, category, status, problem, answer } = worksheetOf(record, { language, decimalSep });
      summary.category = category;
      summary.summaries[keyOf({ language, decimalSep })] = {
        name,
        problem: problem.brief,
        answer: briefAnswer(answer),
        status,
      };
      yield;
    }
  }
  return summary;
}

/** Gives `{ name, problem: rich, answer: [Cell], status }`. */
export const summaryOf = ({ summaries }, wording) => summaries[keyOf(wording)];

export const titleOf = (entry, wording) => entry.title ?? summaryOf(entry, wording).name;
