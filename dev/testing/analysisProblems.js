// Textbook limits, series and sums: the problem, its options, its answer, and a rule that it must use.
import { entryOf } from './symbolic.js';

const rowsOf = (table) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.split('|').map((cell) => cell.trim()));

export function limitEntry(text, options) {
  const [point, side] = options.split(' ');
  return entryOf('limit', text, { var: 'x', point, side });
}

export function seriesEntry(text, options) {
  const [center, order] = options.split(' ');
  return entryOf('series', text, { var: 'x', center, order });
}

export const sumEntry = (text, bounds) => entryOf('sum', text, { var: 'n', bounds: bounds.split(' ') });

export const LIMITS = rowsOf(`
  5 | 3 | 5 | constant
  x^2+1 | 3 | 10 | direct-substitution
  (x-1)(x+2)/(x-1) | 1 | 3 | rewrite-first
  (x^2-9)/(2x^2+7x+3) | -3 | 6/5 | cancel
  (sqrt(6-x)-2)/(sqrt(3-x)-1) | 2 | 1/2 | conjugate
  sqrt(x^2+a x)-sqrt(x^2+b x) | inf | (a - b)/2 | conjugate
  (1-cos(x))/x^2 | 0 | 1/2 | standard-limit
  sin(4x)/tan(5x) | 0 | 4/5 | equivalent-factors
  (x-sin(x))/x^3 | 0 | 1/6 | lhopital
  (5^x-3^x)/x | 0 | ln(5/3) | tidy
  x^2 e^x | -inf | 0 | as-quotient
  1/x-1/(e^x-1) | 0 | 1/2 | single-fraction
  ln(2x+1)-ln(x) | inf | ln(2) | single-logarithm
  cbrt(x^3+x^2)-x | inf | 1/3 | series
  (1+1/x)^(x^2)/e^x | inf | e^(-1/2) | series
  (x^3+1)/(2-x) | inf | -inf | highest-power
  sqrt(9x^6-x)/(x^3+1) | -inf | -3 | dominant-terms
  x^100/1.01^x | inf | 0 | growth-orders
  (x+1)!/(x!+(x+1)!) | inf | 1 | factorials
  sqrt(x)(2x)!/(4^x (x!)^2) | inf | 1/sqrt(pi) | stirling
  (1+a/x)^(b x) | inf | e^(a*b) | take-logarithm
  x^x | 0 | 1 | domain-right
  (2^x+3^x)^(1/x) | inf | 3 | exponentiate
  sqrt(4-x^2) | 2 | 0 | domain-left
  sqrt(x)^2/abs(x) | 0 | 1 | domain-right
  sqrt(x) e^(sin(pi/x)) | 0 right | 0 | squeeze
  (-3)^x/x! | inf | 0 | squeeze
  x(2+sin(x)) | inf | inf | clear-of-zero
  (2-x)/(x-1)^2 | 1 | inf | pole-positive
  x/(x-3) | 3 left | -inf | pole-negative
  1/ln(x) | 0 right | 0 | over-infinity
  1/(1+e^(1/x)) | 0 left | 1 | quotient-law
  x ln(x)-x | 0 right | 0 | sum-law
  x e^x | inf | inf | product-law
  0^x | inf | 0 | known-behaviour
  tanh(x) | -inf | -1 | known-behaviour
  ln(tan(x)) | pi/2 left | inf | composition-law
  abs(x^2-4)/(x-2) | 2 left | -4 | absolute-value
  ln(abs(x)) | 0 | -inf | sides-agree
  atan(1/x) | 0 | does_not_exist | sides-differ
  sqrt(1-cos(2x))/x | 0 | does_not_exist | sides-differ
  sin(1/x) | 0 | does_not_exist | oscillation
  (-1)^x x/(x+1) | inf | does_not_exist | oscillation
  tan(x)/x | inf | does_not_exist | oscillation
`);

export const SERIES = rowsOf(`
  e^x | 0 4 | 1 + x + x^2/2 + x^3/6 + x^4/24
  sec(x) | 0 6 | 1 + x^2/2 + 5*x^4/24 + 61*x^6/720
  e^(sin(x)) | 0 5 | 1 + x + x^2/2 - x^4/8 - x^5/15
  1/x | -3 2 | -1/3 - (x + 3)/9 - (x + 3)^2/27
  x^x | 1 3 | 1 + (x - 1) + (x - 1)^2 + (x - 1)^3/2
  cbrt(x) | -8 1 | -2 + (x + 8)/12
  sin(a x) | 0 3 | a*x - a^3*x^3/6
  x/(e^x-1) | 0 4 | 1 - x/2 + x^2/12 - x^4/720
  (1+x)^(1/x) | 0 2 | e - e*x/2 + 11*e*x^2/24
  cos(sqrt(x)) | 0 2 | 1 - x/2 + x^2/24
  x^5 | 0 3 | 0
`);

export const SUMS = rowsOf(`
  n | 5 2 | 0 | empty
  3 | 1 m | 3*m | constant
  n! | 1 10 | 4037913 | add-terms
  n^2 | 1 m | m*(m + 1)*(2*m + 1)/6 | power-sums
  n^2 | 1 100000 | 333338333350000 | power-sums
  n^3 | -5 7 | 559 | power-sums-moved
  3^n | 1 m | (3^(m + 1) - 3)/2 | geometric-sum
  (-3)^(n-1)/4^n | 1 inf | 1/7 | geometric-series
  2^n | -inf 0 | 2 | reverse
  cos(n pi)/2^n | 0 inf | 2/3 | plain-signs
  (1+2^n)/3^n | 1 inf | 5/2 | linearity
  n x^(n-1) | 1 inf | 1/(1 - x)^2 | arithmetico-geometric
  m!/(n!(m-n)!) | 0 m | 2^m | binomial-theorem
  1/(4n^2-1) | 1 m | m/(2*m + 1) | telescoping
  n n! | 1 m | (m + 1)! - 1 | telescoping
  1/(sqrt(n)+sqrt(n+1)) | 1 99 | 9 | telescoping
  ln(n/(n-1)) | -20 -1 | -ln(21) | add-terms
  ln(1-1/n^2) | 2 inf | -ln(2) | partial-sums
  1/n^6 | 1 inf | pi^6/945 | zeta
  (-1)^n/n^2 | 1 inf | -pi^2/12 | alternating-zeta
  1/(2n-1)^2 | 1 inf | pi^2/8 | odd-zeta
  (-1)^n/(2n+1)^3 | 0 inf | pi^3/32 | alternating-odd
  (-1)^n/(n+1) | 0 inf | ln(2) | alternating-harmonic
  1/(n 2^n) | 1 inf | ln(2) | logarithm-series
  1/((2n+1)4^n) | 0 inf | ln(3) | odd-logarithm-series
  (-1)^n x^(2n+1)/(2n+1) | 0 inf | atan(x) | arctangent-series
  n^3/n! | 0 inf | 5*e | lower-factorials
  (-1)^n pi^(2n+1)/(2n+1)! | 0 inf | 0 | sin-series
  (-1)^n (2x)^(2n)/(2n)! | 0 inf | cos(2*x) | cos-series
  1/(2n-1)! | 1 inf | sinh(1) | sinh-series
  x^(2n)/(2n)! | 0 inf | cosh(x) | cosh-series
  1/(n^3(n+1)^3) | 1 inf | 10 - pi^2 | partial-fractions
  1/((4n+1)(4n+3)) | 0 inf | pi/8 | digamma
  1/(n^2+1) | -inf inf | pi*coth(pi) | hyperbolic-fractions
  sin(n)/n | 1 inf | (pi - 1)/2 | fourier-series
  pi^n/3^n | 0 inf | diverges | geometric-diverges
  (1+1/n)^n | 1 inf | diverges | term-test
  sin(n) | 1 inf | diverges | term-test-no-limit
  ln(n/(n+1)) | 1 inf | diverges | partial-sums-diverge
  -2/n | 1 inf | diverges | harmonic
  n^(-2/3) | 1 inf | diverges | p-series-diverges
  n^n/n! | 1 inf | diverges | ratio-diverges
  ((2n+1)/(n+3))^n | 1 inf | diverges | root-diverges
  1/n^(1+1/n) | 1 inf | diverges | comparison-diverges
  (2+sin(n))/n | 1 inf | diverges | bound-diverges
  1/((n+1)ln(n+1)) | 1 inf | diverges | integral-diverges
  (-1)^n/(sqrt(n)+(-1)^n) | 2 inf | diverges | in-pairs
  1/n^1.01 | 1 inf | convergesOnly | p-series-converges
  n!/n^n | 1 inf | convergesOnly | ratio-converges
  1/n^n | 1 inf | convergesOnly | root-converges
  ln(n)/n^2 | 1 inf | convergesOnly | comparison-converges
  abs(sin(n))/n^2 | 1 inf | convergesOnly | bound-converges
  1/(n ln(n)^2) | 2 inf | convergesOnly | integral-converges
  (-1)^n/sqrt(n) | 1 inf | convergesOnly | alternating
  sin(n)/sqrt(n) | 1 inf | convergesOnly | dirichlet
  1/n^p | 1 inf | convergesFor | p-series-depends
  x^n/n^2 | 1 inf | convergesFor | ratio-depends
  (n x/(2n+1))^n | 1 inf | convergesFor | root-depends
`);

export const analysisEntries = () => [
  ...LIMITS.map((row) => limitEntry(...row)),
  ...SERIES.map((row) => seriesEntry(...row)),
  ...SUMS.map((row) => sumEntry(...row)),
];
