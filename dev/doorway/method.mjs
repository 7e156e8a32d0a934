import { arithmeticOf } from '../../src/engine/arithmetic/index.js';
import { packNumbers } from '../../src/engine/run/packing.js';
import { worksheetOf } from '../../src/presentation/worksheet.js';
import { lineOf, refusalOf } from './messages.mjs';
import { recordOf, settingsOf } from './records.mjs';

// Where each category's steps of the kind "estimate" keep their estimate.
const ESTIMATES = {
  roots: ({ x }) => x.re ?? x,
  linear: ({ x }) => x,
  eigen: ({ eigenvalue }) => eigenvalue,
  differentiation: ({ row }) => row.at(-1),
  integration: ({ row }) => row.at(-1),
  ode: ({ y }) => y,
};

const traceOf = (steps, category) =>
  steps.filter((step) => step.kind === 'estimate').map((step) => ESTIMATES[category](step.values));

export function answerMethod(request) {
  const settings = settingsOf(request);
  const { record, errors } = recordOf(request);
  if (errors) return refusalOf(errors, settings);
  const { category, answer, reason, warnings, check } = worksheetOf(record, settings);
  const { status, iterations, steps } = record;
  const numbers = { result: record.result, finalError: record.finalError, values: traceOf(steps, category) };
  const { result, finalError, values: trace } = packNumbers(numbers, arithmeticOf(settings.arithmetic));
  return {
    status,
    iterations: iterations ?? steps.length,
    result,
    finalError,
    trace,
    shown: (answer?.items.length === 1 && answer.items[0].value.plain) || null,
    message: reason && lineOf(reason),
    warnings: warnings.map(lineOf),
    check: check && lineOf(check),
  };
}
