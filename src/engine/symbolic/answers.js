// What an operation can come back with. Each may also carry `remarks`.
import { lettersOf, substitute, symbol, textOf } from './core/index.js';
import { remark } from './steps.js';

/** An exact value. `more.shown` is notation to print in place of the value's usual form. */
export const solved = (value, steps, more) => ({ status: 'ok', outcome: 'value', value, steps, ...more });

/** An answer that is no value: "diverges", "does_not_exist", "no_solution" or "infinitely_many". */
export const concluded = (outcome, steps, more) => ({ status: 'ok', outcome, steps, ...more });

/** No closed form was found. `more` may hold a `fallback`, a `reason` and the `steps` so far. */
export const declined = (more) => ({ status: 'no_closed_form', steps: [], ...more });

/** The problem has no meaning, for the reason in a remark. */
export const refused = (reason) => ({ status: 'error', steps: [], reason });

export const NO_REAL_VALUE = refused(remark('symbolic.reasons.undefined'));

/** f as text in x for a numerical method, or null when it holds other letters. */
export const fallbackText = (f, x) => (lettersOf(x, f).length ? null : textOf(substitute(f, x, symbol('x'))));
