// The form holds a request flat: `{ operation, expression, ...options }`.
import { defaultOptions, operationById } from '@/engine/symbolic/problem';
import { examplesOf } from '@/presentation/symbolic/examples';

export const requestOf = ({ operation, expression, ...options }) => ({
  operation,
  expression,
  options: Object.fromEntries(operationById(operation).fields.map(({ key }) => [key, options[key]])),
});

/** The usual variable is left blank, so that it follows the expression: t² is then differentiated in t. */
export function valuesOf({ operation, expression, options }) {
  const usual = defaultOptions(operation);
  const { var: letter, ...rest } = { ...usual, ...options };
  return { ...rest, var: letter === usual.var ? '' : letter, expression, operation };
}

/** What the student typed goes along to another operation; the opening example gives way to one that suits it. */
export function carriedTo(operation, { operation: from, expression }, wording) {
  const isOwn = expression.trim() && expression !== examplesOf(from, wording)[0].expression;
  return valuesOf(isOwn ? { operation, expression } : examplesOf(operation, wording)[0]);
}
