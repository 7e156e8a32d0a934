import { solved } from '../answers.js';
import {
  ONE,
  add,
  div,
  expand,
  isCall,
  isPower,
  isSum,
  ln,
  mul,
  multiplyOut,
  pow,
  rewrite,
  same,
  termsOf,
  writtenTermsOf,
} from '../core/index.js';
import { getContent } from '../core/rational.js';
import { positiveLettersOf } from '../domain.js';
import { written } from '../notation.js';
import { fractionOf } from '../polynomials/index.js';
import { buildWithSteps } from '../simplify/buildWithSteps.js';
import { keepsValue, lostConditions } from '../simplify/equivalence.js';
import { eachSide } from '../simplify/fractionRules.js';
import { splitAngleSum, splitLogarithm, splitMultipleAngle } from '../simplify/index.js';
import { step, stepThrough } from '../steps.js';

const MOST_WRITTEN_PRODUCTS = 9;
const BINOMIAL_RULES = { 2: 'square-of-binomial', 3: 'cube-of-binomial' };

function describePower({ args: [base, exponent] }) {
  const n = Number(exponent.n);
  if (base.args.length > 2) return { name: n === 2 ? 'square-of-sum' : 'power-of-sum', parts: { n } };
  const [a, b] = writtenTermsOf(base);
  const writePower = (term, degree) => (degree > 1 ? written.pow(term, degree) : pow(term, degree));
  const getBinomial = (k) => (k ? (getBinomial(k - 1) * (n - k + 1)) / k : 1);
  const writeTerm = (_, k) => written.product(getBinomial(k), writePower(a, n - k), writePower(b, k));
  const through = n < MOST_WRITTEN_PRODUCTS && written.sum(...Array.from({ length: n + 1 }, writeTerm));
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

// Integers are not split into primes, so that log(100x) is log x + 2.
function expandLogarithm(part) {
  if (!isCall(part, 'ln')) return null;
  const [u] = part.args;
  // As an Expr, 3(x + 1) is already the sum 3x + 3.
  const content = isSum(u) ? getContent(u) : ONE;
  return add(splitLogarithm(content, ln), splitLogarithm(div(u, content), ln));
}

/** A quotient by a sum, such as the formula for tan(a + b), stays one fraction. */
const expandIdentity = (e) => (isSum(fractionOf(e)[1]) ? eachSide(e, expand) : expand(e));

function solve({ typed }) {
  const multiplied = buildWithSteps(typed, {
    bound: positiveLettersOf(typed),
    transform: multiplyOutWithStep,
  });
  const { steps } = multiplied;
  let { value } = multiplied;
  function applyIdentity(name, rule) {
    const rewritten = rewrite(value, rule);
    if (same(rewritten, value)) return;
    const result = expandIdentity(rewritten);
    steps.push(step(`algebra.${name}`, value, result));
    value = result;
  }
  applyIdentity('split-logarithm', expandLogarithm);
  // The argument of a logarithm that did not split is still unexpanded.
  value = rewrite(value, (part) => multiplyOutWithStep(part, steps));
  applyIdentity('angle-sum', splitAngleSum);
  if (!steps.length) applyIdentity('multiple-angle', (part) => splitMultipleAngle(part));
  if (!steps.length) steps.push(step('algebra.already-expanded', null, value));
  return solved(value, steps, { remarks: lostConditions(typed, value) });
}

export const expandOperation = { solve, verify: keepsValue };
