import { entryOf } from './symbolic.js';

// Each is an integrand, followed by its bounds if it has any.
const PROBLEMS = `3x sin(x^2) | x^3e^(2x) | e^x cos(x) | e^x/x-e^x/x^2 | x^3/(x^2+2x+5) | 1/(x^2-2)^2 | 1/sqrt(x^2+1)
  | 1/sqrt(1-x^2) | 1/(x sqrt(x-1)) | (x+1)(x-2) | (x+1)/x | 1/(1+sin(x)) | 1/(1+cos(x)) | 1/(1+tan(x)) | sin(x)^3
  | sin(x)sin(2x) | sin(2x)/sin(x) | 1/(sinh(x)+2cosh(x)) | sqrt(1-x^2) | sqrt(x^2+a^2) | sqrt(x^2-1) | sqrt(x^2+2x+1) | x^n | 2^x
  | 1/(2+cos(x)), 0, 2pi | e^x/x, -1, 1 | 1/x, 1, 0 | abs(x), -1, 2 | x, 1, 1 | x, -1, 1 | tan(x), 0, inf | ln(x), -1, 1
  | ln(1+tan(x)), 0, pi/4 | e^(-x^2), -inf, 0 | x e^(-(x-1)^2), -inf, inf | sqrt(x)e^(-x), 0, inf | sin(x)/x, 0, inf
  | sin(x^2), 0, inf | cos(x)/(1+x^2), -inf, inf | e^(-x^2)cos(x), 0, inf | ln(1+x)/x, 0, 1 | ln(sin(x)), 0, pi`;

/** Entries that between them use every rule of integration. */
export const integralEntries = () =>
  PROBLEMS.split('|').map((problem) => {
    const [integrand, from = '', to = ''] = problem.trim().split(', ');
    return entryOf('integral', integrand, { bounds: [from, to] });
  });
