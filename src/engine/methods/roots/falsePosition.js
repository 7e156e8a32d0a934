import { bracketing } from './bracketing.js';

export const falsePosition = bracketing('false-position', ({ a, b, fa, fb }, { sub, mul, div }) =>
  div(sub(mul(a, fb), mul(b, fa)), sub(fb, fa)),
);
