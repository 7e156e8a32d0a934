// Equations in which the unknown stands in one place, and is freed by undoing what surrounds it.
import { FUNCTIONS } from '../../expression/functions.js';
import {
  E,
  PI,
  TRIGONOMETRIC,
  ZERO,
  abs,
  add,
  asPower,
  bothSigns,
  call,
  div,
  exp,
  expand,
  factorsOf,
  has,
  isCall,
  isConstant,
  isInteger,
  isNonPositive,
  isNumber,
  isPower,
  isZero,
  ln,
  mul,
  neg,
  pow,
  same,
  signOf,
  sub,
} from '../core/index.js';
import { RECIPROCALS } from '../core/trigonometry.js';
import { written } from '../notation.js';
import { linearIn } from '../polynomials/index.js';
import { simplify } from '../simplify/index.js';
import { loneTerm } from './shapes.js';

const OUT_OF_RANGE = { name: 'out-of-range', values: [] };

function anglesWith(name, value, k) {
  const turns = (angle, halves) => add(angle, mul(halves, PI, k));
  if (name === 'cot' && isZero(value)) return anglesWith('cos', value, k);
  if (['sec', 'csc', 'cot'].includes(name))
    return isZero(value) ? [] : anglesWith(RECIPROCALS[name], div(1, value), k);
  const angle = call(FUNCTIONS[name].inverse, value);
  if (name === 'tan' || isZero(value)) return [turns(angle, 1)];
  const excess = signOf(sub(abs(value), 1));
  if (excess === 1) return [];
  return (excess === 0 ? [angle] : [angle, name === 'sin' ? sub(PI, angle) : neg(angle)]).map((each) =>
    turns(each, 2),
  );
}

function undoCall({ name, args: [u] }, value, { x, k }) {
  if (name === 'ln') return { name: 'exponentiate', values: [exp(expand(value))], parts: { base: E } };
  if (name === 'abs')
    return signOf(value) === -1 ? OUT_OF_RANGE : { name: 'absolute-value', values: bothSigns(value) };
  if (TRIGONOMETRIC.includes(name)) {
    const values = anglesWith(name, value, k);
    return values.length ? linearIn(u, x) && { name: 'all-angles', values, parts: { k } } : OUT_OF_RANGE;
  }
  const inverse =
    FUNCTIONS[name].inverse ?? Object.keys(FUNCTIONS).find((other) => FUNCTIONS[other].inverse === name);
  if (!inverse) return null;
  return {
    name: 'inverse-function',
    values: name === 'cosh' ? bothSigns(call(inverse, value)) : [call(inverse, value)],
  };
}

function undoPower([, exponent], value) {
  if (isZero(value)) return signOf(exponent) === -1 ? OUT_OF_RANGE : { name: 'take-root', values: [ZERO] };
  const isEven = isNumber(exponent) && exponent.n % 2n === 0n;
  if (!isNumber(exponent) && signOf(value) === -1) return null;
  if (signOf(value) === -1 && (isEven || exponent.d % 2n === 0n)) return OUT_OF_RANGE;
  const root = pow(value, div(1, exponent));
  const name = isInteger(exponent) ? 'take-root' : 'raise';
  return { name, values: isEven ? bothSigns(root) : [root], parts: { n: div(1, exponent) } };
}

function undoExponential([base, u], value) {
  if (signOf(base) === -1 || isZero(base)) return null;
  if (isNonPositive(value)) return OUT_OF_RANGE;
  const exponent = simplify(div(ln(value), ln(base)));
  if (!isNumber(exponent)) return { name: 'take-logarithms', values: [exponent] };
  const before = written.equation(pow(base, u), written.pow(base, exponent));
  return { name: 'equal-exponents', values: [exponent], parts: { base }, before };
}

/** `{ name, inner, values, parts? }`: term = value holds only where `inner` is one of the `values`. */
function undo(term, value, equation) {
  const { x } = equation;
  const [first, second] = term.args;
  if (isCall(term)) return { inner: first, ...undoCall(term, value, equation) };
  if (!isPower(term) || (has(first, x) && has(second, x)) || second.key === '-1') return {};
  return has(first, x)
    ? { inner: first, ...undoPower(term.args, value) }
    : { inner: second, ...undoExponential(term.args, value) };
}

function isolatedOrUndone({ left, right, x }, term, value, { name, inner, values, parts, before }) {
  if (!name) return null;
  if (!same(left, term) || has(right, x))
    return { name: 'isolate', branches: [[term, value]], parts: { term } };
  return { name, before, branches: values.map((each) => [inner, each]), parts: { term, value, ...parts } };
}

export function inverseRule(equation) {
  const { term, factor, value } = loneTerm(equation.e, equation.x) ?? {};
  if (!term || (equation.isInSystem && isPower(term) && !term.args.some(isConstant))) return null;
  const undone = undo(term, value, equation);
  const [below] =
    (isCall(term, 'ln') &&
      factorsOf(factor)
        .map(asPower)
        .find(([e, count]) => isCall(e, 'ln') && count.key === '-1')) ||
    [];
  const result = below
    ? isolatedOrUndone(equation, div(term, below), expand(div(value, below)), {
        ...undone,
        parts: { base: below.args[0] },
      })
    : isolatedOrUndone(equation, term, value, undone);
  return result && { ...result, divisors: signOf(factor) ? [] : [factor] };
}
