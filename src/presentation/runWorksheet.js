import { angleUnitOf, inputListOf } from './inputList.js';
import { presenters } from './methods/registry.js';
import { wordNotice } from './notices.js';
import { sheetOf } from './sheet.js';
import { shortOfDigits, statsOf, statusOf } from './summary.js';

const SIZES = ['residual', 'error'];
const MOST_DIGITS_OF_A_SIZE = 6;

/** A sentence of the closing check. One that only says how large something is has no use for 30 digits. */
function findingText(notice, precision, wording) {
  const isOnlySizes = Object.keys(notice.values ?? {}).every((name) => SIZES.includes(name));
  const digits = isOnlySizes ? Math.min(precision.digits, MOST_DIGITS_OF_A_SIZE) : precision.digits;
  return wordNotice(notice, { ...wording, precision: { ...precision, digits } }).text;
}

function stepsOf(presenter, sheet) {
  const { steps } = sheet.run;
  const write = (part, index) => presenter.steps[steps[index].kind][part](steps[index], sheet, index);
  return {
    count: steps.length,
    titleAt: (index) => write('title', index),
    at: (index) => ({
      title: write('title', index),
      lines: write('lines', index),
      sentence: write('sentence', index),
      titleInLines: presenter.steps[steps[index].kind].titleInLines ?? false,
    }),
  };
}

/**
 * A run, written up by its method's presenter. Each part of a presenter is a function of the sheet:
 * `formulas`, `problem`, `answer`, `tables`, `plots`, and where wanted `stats` and `workings` (lines that fit
 * the formulas to this problem). `steps` has a `{ title, lines, sentence }` for each kind of step.
 */
export function runWorksheet(run, wording) {
  const sheet = sheetOf(run, wording);
  const { method, t } = sheet;
  const presenter = presenters[method.id];
  const word = (notice) => wordNotice(notice, { ...wording, precision: run.precision });
  const answer = run.result && presenter.answer(sheet);
  const angleUnit = angleUnitOf(sheet);
  return {
    name: t(`${method.category}.${method.id}.name`),
    category: method.category,
    categoryName: t(`${method.category}.title`),
    status: statusOf(sheet),
    answer,
    stats: [...statsOf(sheet, (run.result && presenter.stats?.(sheet)) ?? []), ...angleUnit],
    reason: run.reason && word(run.reason),
    warnings: [...run.warnings, ...shortOfDigits(answer, sheet)].map(word),
    check: run.check.length
      ? {
          tone: run.check.some((notice) => notice.isDoubt) ? 'warning' : 'good',
          text: run.check.map((notice) => findingText(notice, run.precision, wording)).join(' '),
        }
      : null,
    problem: { table: null, ...presenter.problem(sheet), inputs: [...inputListOf(sheet), ...angleUnit] },
    method: {
      text: t(`${method.category}.${method.id}.idea`),
      lines: [...presenter.formulas(sheet), ...(presenter.workings?.(sheet) ?? [])],
    },
    steps: stepsOf(presenter, sheet),
    tables: presenter.tables(sheet),
    plots: presenter.plots(sheet),
  };
}
