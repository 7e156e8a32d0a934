import { symbolicExamples } from '../../../content/examples/symbolic.js';
import { toLocal } from '../../engine/expression/separator.js';
import { defaultOptions } from '../../engine/symbolic/problem.js';

/** An operation's examples, as complete requests in the student's own notation. */
export const examplesOf = (operation, { decimalSep }) =>
  symbolicExamples[operation].map(({ expression, options }) =>
    toLocal({ operation, expression, options: { ...defaultOptions(operation), ...options } }, decimalSep),
  );
