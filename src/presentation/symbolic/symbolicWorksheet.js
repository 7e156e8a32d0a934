import { arithmeticOf } from '../../engine/arithmetic/index.js';
import { DECIMALS_ARITHMETIC } from '../../engine/symbolic/entry.js';
import { readSymbolicProblem } from '../../engine/symbolic/problem.js';
import { translatorFor } from '../i18n.js';
import { equation, textLine } from '../lines.js';
import { numberWriters } from '../numbers.js';
import { isAntiderivative } from './copyText.js';
import { plotsOf } from './plots.js';
import { problemOf } from './statement.js';
import { localTex, stepTitle, wordRemark, wordStep } from './wording.js';

const TONES = { value: 'good', no_closed_form: 'warning', error: 'bad' };
const MOST_DECIMALS = 11;

const isWhole = ({ exact }) => /^-?\d+$/.test(exact);

// An exact value is right to every digit that can be asked for, whatever the arithmetic of numerical runs.
function decimalItems(entry, { t, decimalSep }) {
  const ar = arithmeticOf(DECIMALS_ARITHMETIC);
  const { cell } = numberWriters({
    precision: { ...entry.precision, arithmetic: DECIMALS_ARITHMETIC },
    decimalSep,
  });
  const cellOf = ({ decimal, imaginary }) =>
    cell(imaginary ? { re: ar.from(decimal), im: ar.from(imaginary) } : ar.from(decimal));
  const values = entry.solutions ? namedSolutions(entry).filter((part) => !isWhole(part)) : [entry];
  return values
    .filter(({ decimal }) => decimal !== null)
    .slice(0, MOST_DECIMALS)
    .map((value) => ({
      label: value.symbol ? `$${value.symbol}$` : t('symbolic.decimal'),
      value: cellOf(value),
    }));
}

const namedSolutions = ({ solutions }) =>
  solutions.flatMap((parts, index) =>
    parts.map((part) => ({
      ...part,
      symbol: solutions.length > 1 ? `${part.name}_{${index + 1}}` : part.name,
    })),
  );

function exactLines(entry, { t, decimalSep }) {
  const marked = (tex) => `\\answer{${localTex(tex, decimalSep)}}`;
  const solutions = entry.solutions
    ? namedSolutions(entry).map(({ symbol, resultTex }) => equation(symbol, marked(resultTex)))
    : [];
  if (entry.outcome !== 'value') return [textLine(t(`symbolic.outcomes.${entry.outcome}`)), ...solutions];
  return entry.solutions
    ? solutions
    : [equation(marked(entry.resultTex + (isAntiderivative(entry) ? '+C' : '')))];
}

/** A symbolic entry as the worksheet that the screens and the PDF draw. */
export function symbolicWorksheet(entry, { language, decimalSep }) {
  const t = translatorFor(language);
  const wording = { language, decimalSep, t };
  const { problem } = readSymbolicProblem(entry);
  const isAnswered = entry.status === 'ok';
  const state = isAnswered ? entry.outcome : entry.status;
  const remarks = entry.remarks.map((remark) => textLine(wordRemark(remark, wording)));
  return {
    name: t(
      problem.equations?.length > 1 ? 'symbolic.systemName' : `symbolic.operations.${entry.operation}.name`,
    ),
    category: 'symbolic',
    categoryName: t('symbolic.title'),
    status: { id: entry.status, label: t(`symbolic.status.${state}`), tone: TONES[state] ?? 'calm' },
    answer: isAnswered
      ? {
          heading: t('symbolic.heading'),
          isExact: true,
          items: decimalItems(entry, wording),
          lines: [...exactLines(entry, wording), ...remarks],
        }
      : null,
    stats: [],
    reason: isAnswered
      ? null
      : { text: entry.reason ? wordRemark(entry.reason, wording) : t('symbolic.reasons.noClosedForm') },
    warnings: entry.precision.angleUnit === 'deg' ? [{ text: t('symbolic.radians') }] : [],
    check: state === 'value' ? { tone: 'good', text: t('symbolic.checked') } : null,
    problem: problemOf(problem, wording),
    method: null,
    steps: {
      count: entry.steps.length,
      titleAt: (index) => stepTitle(entry.steps[index], wording),
      at: (index) => wordStep(entry.steps[index], wording),
    },
    tables: [],
    plots: entry.status === 'error' ? [] : plotsOf(entry, problem, wording),
  };
}
