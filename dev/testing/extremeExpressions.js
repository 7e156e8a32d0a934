const nested = (opener, levels) => `${opener.repeat(levels)}x${')'.repeat(levels)}`;

/** Expressions of about 2,000 characters or 100 levels, with f″(x) from their closed forms. */
export const EXTREME_EXPRESSIONS = [
  // Near 0, n sines give x − n·x³/6.
  { name: '99 nested sines', text: nested('sin(', 99), x: 1e-8, secondDerivative: -99e-8 },
  { name: '100 nested roots', text: nested('sqrt(', 100), x: 1, secondDerivative: -(2 ** -100) },
  { name: 'a tower of 100 powers', text: `${'x^'.repeat(100)}x`, x: 1, secondDerivative: 2 },
  { name: 'a sum of 500 squares', text: '+x^2'.repeat(500), x: 1, secondDerivative: 1000 },
  { name: 'a product of 2,000 letters', text: 'x'.repeat(2000), x: 1, secondDerivative: 2000 * 1999 },
  { name: '999 quotients', text: `x${'/x'.repeat(999)}`, x: 1, secondDerivative: 998 * 999 },
  { name: '998 coefficients', text: `x^2${'*2'.repeat(998)}`, x: 1, secondDerivative: 2 ** 999 },
  { name: 'a long bare argument', text: `ln ${'x'.repeat(1997)}`, x: 1, secondDerivative: -1997 },
];
