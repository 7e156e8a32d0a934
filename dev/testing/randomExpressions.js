import * as fc from 'fast-check';

const FUNCTIONS = [
  'sin',
  'cos',
  'tan',
  'sec',
  'exp',
  'ln',
  'sqrt',
  'cbrt',
  'abs',
  'atan',
  'asin',
  'cosh',
  'log',
];
const EXPONENTS = ['2', '3', '(-1)', '(-2)', '(1/2)', '(2/3)', '(3/2)'];

/** Typed expressions of a course's kind, nested up to `depth`. */
export function expressions(depth, letters = ['x']) {
  const leaf = fc.constantFrom(...letters, ...letters, '2x', '1', '2', '3', '(-2)', '(1/2)');
  if (depth === 0) return leaf;
  const inner = expressions(depth - 1, letters);
  const joined = fc
    .tuple(inner, fc.constantFrom('+', '-', '*', '/'), inner)
    .map((parts) => `(${parts.join('')})`);
  return fc.oneof(
    leaf,
    { weight: 4, arbitrary: joined },
    {
      weight: 2,
      arbitrary: fc.tuple(fc.constantFrom(...FUNCTIONS), inner).map(([name, u]) => `${name}(${u})`),
    },
    fc.tuple(inner, fc.constantFrom(...EXPONENTS)).map(([base, exponent]) => `(${base})^${exponent}`),
  );
}
