/** How tightly a printed part holds together. A part is bracketed where a tighter one is needed. */
export const SUM = 1;
export const PRODUCT = 2;
export const POWER = 3;
export const ATOM = 4;
