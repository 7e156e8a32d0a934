// The problems that test and time the PDF, as requests for dev/export-pdf.mjs.
const range = (count) => Array.from({ length: count }, (_, index) => index);
const THIRTY_DIGITS = { arithmetic: 'hp64', displayDigits: 30 };
const FIFTY_POINTS = range(50).map((i) => [String(i / 5), Math.sin(i / 5).toFixed(4)]);

export const rk4Request = (steps, include) => ({
  method: 'rk4',
  inputs: { f: 'sin(x)y+e^(-x)', x0: '0', y0: '1', h: `10/${steps}`, xEnd: '10' },
  export: { include },
});

export const HARD_CASES = {
  'a 10×10 system at 30 digits': {
    method: 'gauss',
    inputs: {
      A: range(10).map((i) => range(10).map((j) => `${((7 * i + 3 * j * j + i * j) % 19) - 9}/7`)),
      b: range(10).map((i) => `${i + 1}/3`),
    },
    settings: THIRTY_DIGITS,
  },
  '50 points of divided differences': {
    method: 'newton-interpolation',
    inputs: { points: FIFTY_POINTS, at: '4.9' },
  },
  'Lagrange of degree 49': { method: 'lagrange', inputs: { points: FIFTY_POINTS, at: '4.9' } },
  'a Romberg triangle of 12 rows': {
    method: 'romberg',
    inputs: { f: 'sqrt(x)', a: '0', b: '1', tol: '1e-20', maxIter: '12' },
    settings: THIRTY_DIGITS,
  },
  '10,000 steps of RK4': rk4Request(10_000),
  'every one of 1,000 steps of RK4': rk4Request(1000, { steps: 'all' }),
  'a function so long that one step passes a page': {
    method: 'newton',
    inputs: {
      f: `${range(60)
        .map((i) => `sin(x/${i + 1})/(x^2+${i + 1})`)
        .join('+')}-0.3`,
      x0: '1/7',
      maxIter: '1',
    },
    settings: THIRTY_DIGITS,
  },
  'complex fractions at 30 digits': {
    method: 'muller',
    inputs: { f: 'x^4+x+1', x0: '0', x1: '0.5', x2: '1' },
    settings: THIRTY_DIGITS,
  },
  'a diverged run': { method: 'newton', inputs: { f: 'atan(x)', x0: '2' } },
  'a failed run': {
    method: 'gauss',
    inputs: {
      A: [
        ['1', '2'],
        ['2', '4'],
      ],
      b: ['1', '2'],
    },
  },
};
