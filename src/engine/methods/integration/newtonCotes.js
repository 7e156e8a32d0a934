import { listOf } from '../../lists.js';
import { diverged } from '../../run/outcomes.js';
import { integer } from '../../run/params.js';
import { zeroIfNoise } from '../../run/roundingNoise.js';
import { strideIn } from '../../run/tasks.js';
import { evenGrid } from '../evenGrid.js';
import { createSampler, sampleWithCare } from './integrand.js';
import { quadrature, summed } from './quadrature.js';

// The largest partial sum sets the total's noise threshold. Measuring it at every 13th node is sufficient.
const MAGNITUDE_STRIDE = 13;
const SUBINTERVALS = integer('n', { min: 1, max: 10000, default: '6' });

/** Each rule is `factor`·h times a weighted sum. The ends weigh 1, and inner node i weighs `pattern[i mod span]`. */
export const NEWTON_COTES = {
  trapezoid: { factor: [1, 2], pattern: [2] },
  'simpson-13': { factor: [1, 3], pattern: [2, 4] },
  'simpson-38': { factor: [3, 8], pattern: [2, 3, 3] },
};

export const weightAt = (i, n, pattern) => (i === 0 || i === n ? 1 : pattern[i % pattern.length]);

/** The weights in use, in the order in which the nodes bring them. */
const distinctWeights = (n, pattern) => [
  ...new Set(listOf(Math.min(n, pattern.length + 1), (i) => weightAt(i, n, pattern))),
];

function unevenPanels(n, span) {
  if (n % span === 0) return null;
  const below = n - (n % span);
  const [first, second] = [below, below + span].filter((count) => count > 0 && count <= SUBINTERVALS.max);
  const hint = { key: second ? 'integration.tryEither' : 'integration.tryThis', facts: { first, second } };
  return { key: `integration.multipleOf.${span}`, fields: ['n'], facts: { n }, hint };
}

function* applyRule({ factor, pattern }, problem, { ar, record }) {
  const { a, b, n } = problem;
  const { add, abs, mul, from } = ar;
  const h = ar.div(ar.sub(b, a), from(n));
  const getAbscissa = evenGrid({ start: a, h, count: n, end: b }, ar);
  const sampleNode = yield* createSampler(problem, ar);
  const stride = strideIn(ar);
  record('width', { h });

  const weights = distinctWeights(n, pattern);
  const sumsByWeight = Array(Math.max(...weights) + 1).fill(ar.zero);
  let maxPartialSum = ar.zero;
  let nextMagnitudeIndex = 0;
  let nextYieldIndex = 0;
  for (let i = 0; i <= n; i++) {
    let node = sampleNode(getAbscissa(i));
    if (!node) {
      node = yield* sampleWithCare(problem, getAbscissa(i), ar);
      if (node.reason) return diverged(node.reason);
    }
    record('node', node);
    const weight = weightAt(i, n, pattern);
    const partialSum = add(sumsByWeight[weight], node.fx);
    sumsByWeight[weight] = partialSum;
    if (i === nextMagnitudeIndex) {
      maxPartialSum = ar.max(maxPartialSum, abs(partialSum));
      nextMagnitudeIndex += i < MAGNITUDE_STRIDE ? 1 : MAGNITUDE_STRIDE;
    }
    if (i === nextYieldIndex) {
      yield { done: i, total: n };
      nextYieldIndex += stride;
    }
  }

  let total = ar.zero;
  for (const weight of weights) {
    const sum = zeroIfNoise(sumsByWeight[weight], weight === 1 ? ar.zero : maxPartialSum, ar);
    record('sum', { sum }, { weight });
    total = add(total, mul(from(weight), sum));
  }
  const value = ar.div(
    mul(mul(from(factor[0]), h), zeroIfNoise(total, maxPartialSum, ar, 64)),
    from(factor[1]),
  );
  record('total', { value });
  return summed(value, ar);
}

const newtonCotes = (id) =>
  quadrature({
    id,
    further: [SUBINTERVALS],
    validate: ({ n }) => unevenPanels(n, NEWTON_COTES[id].pattern.length),
    solve: (problem, work) => applyRule(NEWTON_COTES[id], problem, work),
  });

export const trapezoid = newtonCotes('trapezoid');
export const simpson13 = newtonCotes('simpson-13');
export const simpson38 = newtonCotes('simpson-38');
