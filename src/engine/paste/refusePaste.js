import { InputError } from '../expression/inputError.js';

const LONGEST_QUOTE = 40;

export const excerpt = (text) => (text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);

export function refusePaste(reason, facts) {
  throw new InputError({ key: `paste.${reason}`, facts });
}
