import { worksheetOf } from '../../src/presentation/worksheet.js';
import { lineOf, refusalOf } from './messages.mjs';
import { answerMethod } from './method.mjs';
import { recordOf, settingsOf } from './records.mjs';

function fallbackValue({ methodId, inputs }, settings) {
  const { status, result } = answerMethod({
    method: methodId,
    inputs,
    settings: { ...settings, angleUnit: 'rad' },
  });
  return status === 'converged' ? (result.root ?? result.value) : null;
}

export function answerSymbolic(request) {
  const settings = settingsOf(request);
  const { record, errors } = recordOf(request);
  if (errors) return refusalOf(errors, settings);
  const { status, outcome, exact, decimal, solutions, steps, fallback } = record;
  const { reason, warnings } = worksheetOf(record, settings);
  return {
    status,
    outcome,
    exact,
    tex: record.resultTex,
    decimal: fallback && request.runFallback ? fallbackValue(fallback, request.settings) : decimal,
    solutions: solutions?.map((parts) => Object.fromEntries(parts.map((part) => [part.name, part.exact]))),
    rules: steps.map(({ rule }) => rule.split('.')[1]),
    fallback: fallback?.methodId ?? null,
    message: reason && lineOf(reason),
    warnings: warnings.map(lineOf),
  };
}
