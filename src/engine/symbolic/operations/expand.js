import { solved } from '../answers.js';
import {
  expand,
  isCall,
  isInteger,
  isPower,
  isSum,
  mul,
  multiplyOut,
  pow,
  rewrite,
  same,
  termsOf,
  writtenTermsOf,
} from '../core/index.js';
import { positiveLettersOf } from '../domain.js';
import { written } from '../notation.js';
import { keepsValue, lostConditions } from '../simplify/equivalence.js';
import { splitAngleSum, splitLogarithm, splitMultipleAngle } from '../simplify/index.js';
import { workOut } from '../simplify/workOut.js';
import { step, stepThrough } from '../steps.js';

const MOST_WRITTEN_PRODUCTS = 9;
const BINOMIAL_RULES = { 2: 'square-of-binomial', 3: 'cube-of-binomial' };

function describePower({ args: [base, exponent] }) {
  const n = Number(exponent.n);
  if (base.args.length > 2) return { name: n === 2 ? 'square-of-sum' : 'power-of-sum', parts: { n } };
  const [a, b] = writtenTermsOf(base);
  const raised = (term, count) =>
    count > 1 || (count && term.args.length) ? written.pow(term, count) : pow(term, count);
  const ways = (k) => (k ? (ways(k - 1) * (n - k + 1)) / k : 1);
  const termAt = (_, k) => written.product(ways(k), raised(a, n - k), raised(b, k));
  const through = n < MOST_WRITTEN_PRODUCTS && written.sum(...Array.from({ length: n + 1 }, termAt));
  return { name: BINOMIAL_RULES[n] ?? 'binomial-theorem', parts: { a, b, n }, through };
}

function describeProduct({ args }, result) {
  const [first, second] = args.filter(isSum).map(writtenTermsOf);
  if (!second) return { name: 'distribute' };
  if (args.length > 2 || first.length * second.length > MOST_WRITTEN_PRODUCTS)
    return { name: 'multiply-brackets' };
  if (
    first.length === 2 &&
    second.length === 2 &&
    termsOf(result).length <= 2 &&
    first.some((term) => second.some((other) => same(term, other)))
  )
    return { name: 'sum-times-difference' };
  return {
    name: 'multiply-brackets',
    through: written.sum(...first.flatMap((u) => second.map((v) => mul(u, v)))),
  };
}

function multiplyOutWithStep(e, steps) {
  const result = multiplyOut(e);
  if (same(result, e)) return e;
  const { name, parts, through } = isPower(e) ? describePower(e) : describeProduct(e, result);
  steps.push(stepThrough(`algebra.${name}`, [e, through, result], parts));
  return result;
}

// The logarithm of a whole number stays, since it may be the base of another.
const splitProductLogarithm = (part) =>
  isCall(part, 'ln') && !isInteger(part.args[0]) && splitLogarithm(part.args[0]);

function solve({ typed }) {
  const multiplied = workOut(typed, { bound: positiveLettersOf(typed), further: multiplyOutWithStep });
  const { steps } = multiplied;
  let { value } = multiplied;
  function applyIdentity(name, rule) {
    const result = expand(rewrite(value, rule));
    if (!same(result, value)) steps.push(step(`algebra.${name}`, value, result));
    value = result;
  }
  applyIdentity('split-logarithm', splitProductLogarithm);
  applyIdentity('angle-sum', splitAngleSum);
  if (!steps.length) applyIdentity('multiple-angle', (part) => splitMultipleAngle(part));
  if (!steps.length) steps.push(step('algebra.already-expanded', null, value));
  return solved(value, steps, { remarks: lostConditions(typed, value) });
}

export const expandOperation = { solve, verify: keepsValue };
