import { translatorFor } from '../i18n.js';

export const isAntiderivative = ({ operation, options }) =>
  operation === 'integral' && !options.bounds[0].trim();

/** The answer of an entry as plain text that the calculator reads back, or null when it has none. */
export function copyText(entry, { language }) {
  const { status, outcome, exact, solutions } = entry;
  if (status !== 'ok') return null;
  if (solutions?.length)
    return solutions
      .map((parts) => parts.map((part) => `${part.name} = ${part.exact}`).join('; '))
      .join('\n');
  if (outcome !== 'value') return translatorFor(language)(`symbolic.outcomes.${outcome}`);
  return isAntiderivative(entry) ? `${exact} + C` : exact;
}
