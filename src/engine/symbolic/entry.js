import { toNeutral } from '../expression/separator.js';
import { optionsOf } from './problem.js';

/** The arithmetic in which an entry's decimal values are stored. */
export const DECIMALS_ARITHMETIC = 'hp64';

/** An entry with the problem and no answer yet. */
export const blankEntry = (request, { precision, decimalSep }) => ({
  operation: request.operation,
  // A comma before a space parts equations, even where it is also the decimal sign.
  expression: toNeutral(request.expression.replace(/, /g, '; '), decimalSep),
  options: toNeutral(optionsOf(request), decimalSep),
  precision,
  status: 'error',
  outcome: null,
  exact: null,
  resultTex: null,
  decimal: null,
  solutions: null,
  steps: [],
  remarks: [],
  reason: null,
  fallback: null,
});

/** The entry of work that was stopped from outside: `cause` is "tookTooLong" or "stopped". */
export const stoppedEntry = (request, context, cause) => ({
  ...blankEntry(request, context),
  reason: { key: `symbolic.reasons.${cause}`, parts: {} },
});
