import { romberg } from '../../../methods/integration/romberg.js';
import { solveProblem } from '../../../run/runMethod.js';
import { finish } from '../../../run/tasks.js';
import { fallbackText } from '../../answers.js';
import { ONE, ZERO, isInfinite, mul, textOf } from '../../core/index.js';
import { improperEstimate, ontoUnitInterval, stretchesOf } from './improper.js';
import { isFalling, rising } from './interval.js';
import { bearsOut } from './quadrature.js';

const ORDERS = [1, 2, 3, 4, 6, 10];
const DIGITS = 8;
const ALLOWED_ERROR = 1e-6;
// A table that ends within the first number of rows is preferred to a longer one.
const ROW_LIMITS = [9, 15];
const TRIAL = { precision: { digits: DIGITS, arithmetic: 'double', angleUnit: 'rad' }, decimalSep: '.' };

/** Inputs on which Romberg's method has been seen to converge to the integral, or null. */
export function rombergInputs(f, x, bounds) {
  const signed = mul(isFalling(bounds) ? -1 : 1, f);
  const expected = improperEstimate(signed, x, rising(bounds));
  if (!expected?.l1Norm) return null;
  const tol = `1e${Math.round(Math.log10(expected.l1Norm)) - DIGITS}`;
  const inputsFor = (g, [a, b]) => ({ f: fallbackText(g, x), a: textOf(a), b: textOf(b), tol });
  const stretches = stretchesOf(signed, x, rising(bounds));
  const candidates = [
    ...(bounds.some(isInfinite) ? [] : [inputsFor(f, bounds)]),
    ...ORDERS.map((order) => inputsFor(ontoUnitInterval(stretches, x, order), [ZERO, ONE])),
  ];
  const trials = ROW_LIMITS.flatMap((rows) =>
    candidates.map((inputs) => ({ inputs, maxIter: String(rows) })),
  );
  const converges = ({ inputs, maxIter }) => {
    const { run } = finish(solveProblem(romberg, { ...inputs, maxIter }, TRIAL));
    return run?.status === 'converged' && bearsOut(expected, run.result.value, ALLOWED_ERROR);
  };
  return trials.find(converges)?.inputs ?? null;
}
