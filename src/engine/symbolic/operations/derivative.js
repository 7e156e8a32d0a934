import { refused, solved } from '../answers.js';
import {
  TooLarge,
  UNDEFINED,
  derivative,
  expand,
  isDerivative,
  isZero,
  lengthOf,
  lettersOf,
  withinEffort,
} from '../core/index.js';
import { DERIVATIVE_RULES, isSumOfMonomials } from '../derivatives/rules.js';
import { isSequence } from '../limits/waveRules.js';
import { written } from '../notation.js';
import { firstResult } from '../results.js';
import { buildWithSteps } from '../simplify/buildWithSteps.js';
import { lostConditions } from '../simplify/equivalence.js';
import { simplifyWithSteps } from '../simplify/index.js';
import { precededBy, remark, step, stepThrough } from '../steps.js';

// Beyond these, a further derivative is one step: its rules have all been shown by then.
const DETAILED = { orders: 3, length: 40 };
const LONGEST = 6000;

/** `{ value, steps }`, with each rule before the ones that it calls for. */
function differentiateByRules(f, x) {
  const steps = [];
  const cache = new Map();
  function differentiatePart(g) {
    if (!cache.has(g.key)) {
      const { name, parts, inner, write, build } = firstResult(DERIVATIVE_RULES, g, x, g !== f);
      const pending = inner.map((part) => written.derivative(part, x));
      const before = written.derivative(g, x);
      steps.push(step(`algebra.${name}`, before, write(...pending), parts));
      const derivatives = inner.map(differentiatePart);
      cache.set(g.key, build(...derivatives));
      if (g === f && inner.length)
        steps.push(stepThrough('algebra.assemble', [before, write(...derivatives), cache.get(g.key)]));
    }
    return cache.get(g.key);
  }
  const value = differentiatePart(f);
  // A textbook leaves the derivative of a sum of powers as the power rule gives it.
  return isSumOfMonomials(f, x) && !lettersOf(x, f).length
    ? { value, steps }
    : precededBy(steps, simplifyWithSteps(value));
}

// Multiplying out lets like terms meet, which keeps high derivatives from doubling in length each time.
function differentiateAtOnce(f, x) {
  const value = derivative(f, x);
  const expanded = withinEffort(2_000_000, () => expand(value)) ?? value;
  const kept = lengthOf(expanded) < 3 * lengthOf(value) ? expanded : value;
  if (lengthOf(kept) > LONGEST) throw new TooLarge();
  return kept;
}

function solve({ f, typed, letters, x, order }) {
  if (derivative(f, x) === UNDEFINED)
    return isSequence(f, x) ? refused(remark('algebra.noDerivative')) : null;
  const steps = buildWithSteps(typed).steps.length ? [step('algebra.rewrite-first', typed, f)] : [];
  const chain = [f];
  for (let count = 1; count <= order; count++) {
    const last = chain[count - 1];
    const isDetailed = count === 1 || (order <= DETAILED.orders && lengthOf(last) <= DETAILED.length);
    const title = written.derivative(f, x, count);
    let next = isDetailed
      ? differentiateByRules(last, x)
      : { value: differentiateAtOnce(last, x), steps: [] };
    if (count > 1 && (!isZero(last) || count === order))
      steps.push(
        step('algebra.next-derivative', title, isDetailed ? written.derivative(last, x) : next.value, {
          order: count,
        }),
      );
    if (!isDetailed && count === order) next = simplifyWithSteps(next.value);
    steps.push(...next.steps);
    chain.push(next.value);
  }
  return solved(chain[order], steps, {
    chain,
    remarks: letters.includes(x.name)
      ? lostConditions(typed, chain[order])
      : [remark('algebra.freeOfVariable', { x })],
  });
}

const verify = ({ typed, x }, { chain }) =>
  chain.slice(1).every((slope, count) => isDerivative(count ? chain[count] : typed, slope, x));

export const derivativeOperation = { solve, verify };
