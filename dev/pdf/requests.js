// The problems that test and time the PDF, as requests for dev/export-pdf.mjs.
import { listOf } from '../../src/engine/lists.js';
const THIRTY_DIGITS = { arithmetic: 'hp64', displayDigits: 30 };
const FIFTY_POINTS = listOf(50, (i) => [String(i / 5), Math.sin(i / 5).toFixed(4)]);

export const rk4Request = (steps, include) => ({
  method: 'rk4',
  inputs: { f: 'sin(x)y+e^(-x)', x0: '0', y0: '1', h: `10/${steps}`, xEnd: '10' },
  export: { include },
});

export const LONGEST_JACOBI = {
  method: 'jacobi',
  inputs: {
    A: listOf(10, (i) => listOf(10, (j) => (i === j ? '9.01' : '1'))),
    b: listOf(10, String),
    x0: listOf(10, () => '0'),
    maxIter: '1000',
  },
  export: { include: { steps: 'all' } },
};

// No entry is 0 or 1, so every term is written out. With this omega the run takes all 1,000 iterations.
export const LONGEST_SOR = {
  ...LONGEST_JACOBI,
  method: 'sor',
  inputs: {
    ...LONGEST_JACOBI.inputs,
    A: listOf(10, (i) => listOf(10, (j) => (i === j ? `4${i}.5` : `${((3 * i + 7 * j) % 11) - 5}.3`))),
    omega: '0.005',
  },
};

export const HARD_CASES = {
  'a 10×10 system at 30 digits': {
    method: 'gauss',
    inputs: {
      A: listOf(10, (i) => listOf(10, (j) => `${((i + 2) ** (j + 2) % 23) - 11}/7`)),
      b: listOf(10, (i) => `${i + 1}/3`),
    },
    settings: THIRTY_DIGITS,
  },
  '50 points of divided differences': {
    method: 'newton-interpolation',
    inputs: { points: FIFTY_POINTS, at: '4.9' },
    export: { include: { steps: 'all' } },
  },
  'Lagrange of degree 49': { method: 'lagrange', inputs: { points: FIFTY_POINTS, at: '4.9' } },
  'a Romberg triangle of 12 rows': {
    method: 'romberg',
    inputs: { f: 'sqrt(x)', a: '0', b: '1', tol: '1e-20', maxIter: '12' },
    settings: THIRTY_DIGITS,
  },
  '10,000 steps of RK4': rk4Request(10_000),
  'every one of 1,000 steps of RK4': rk4Request(1000, { steps: 'all' }),
  'a derivative longer than a page': {
    method: 'newton',
    inputs: {
      f: `${listOf(60, (i) => `sin(x/${i + 1})/(x^2+${i + 1})`).join('+')}-0.3`,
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
  'a diverged run': { method: 'newton', inputs: { f: 'ln(x)', x0: '3' } },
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

export const SYMBOLIC_CASES = {
  'a derivative': {
    operation: 'derivative',
    expression: 'x^3 sin(x)/sqrt(1+x^2)',
    options: { var: 'x', order: '2' },
  },
  'an integral': {
    operation: 'integral',
    expression: 'x e^(-x)',
    options: { var: 'x', bounds: ['0', 'inf'] },
  },
  'a long expansion': { operation: 'expand', expression: '(x+y+z)^12', options: {} },
  'a system': { operation: 'solve', expression: 'x+y=3; x-y=1', options: { vars: ['x', 'y'] } },
};
