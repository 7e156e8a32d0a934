// The real solutions of a small system. Each move leaves simpler systems that lose none of its solutions.
import {
  UNDEFINED,
  ZERO,
  distinct,
  expand,
  has,
  isConstant,
  isZero,
  lengthOf,
  mul,
  pow,
  same,
  signOf,
  sub,
  substitute,
  termsOf,
} from '../core/index.js';
import { written } from '../notation.js';
import { coefficientsOf, factorList, isPolynomial, linearIn, together } from '../polynomials/index.js';
import { leading } from '../polynomials/rings.js';
import { simplify } from '../simplify/index.js';
import { step } from '../steps.js';
import { findCandidates } from './candidates.js';
import { writtenSystem } from './solutionSet.js';

const DEEPEST = 12;

const shown = (system) => writtenSystem(system.map((e) => [e, ZERO]));
const without = (list, item) => list.filter((other) => other !== item);

// A move is `{ steps, cases }`. A case is `{ system }`, with `x` and its `value` when it has found one.
function solveFor(e, x, system, unknowns) {
  const isAlone = without(unknowns, x).every((other) => !has(e, other));
  const found = findCandidates([e, ZERO], x, { isInSystem: !isAlone });
  if (!found || found.isIdentity || found.roots.some((root) => has(root, found.k))) return null;
  const cases = distinct(found.roots).map((value) => ({
    x,
    value,
    system: without(system, e).map((other) => substitute(other, x, value)),
  }));
  const doubtful = found.divisors.filter((divisor) => unknowns.some((other) => has(divisor, other)));
  const rest = linearIn(e, x)?.[1];
  if (rest && signOf(rest)) return { steps: found.steps, cases };
  const special = doubtful.map((divisor) => ({
    system: [divisor, rest ?? e, ...without(system, e)],
    divisor,
  }));
  return { steps: found.steps, cases: [...cases, ...special] };
}

function splitProduct(e, system, unknowns) {
  const factors = factorList(e)
    .factors.map(([base]) => base)
    .filter((base) => unknowns.some((x) => has(base, x)));
  if (factors.length < 2) return null;
  const steps = [
    step(
      'equations.factor',
      written.equation(e, 0),
      factors.map((factor) => written.equation(factor, 0)),
    ),
  ];
  return { steps, cases: factors.map((factor) => ({ system: [factor, ...without(system, e)] })) };
}

function cancelHighestPower(x, system) {
  const [low, high] = system
    .map((e) => ({ e, top: together(e)[0] }))
    .map((row) => ({ ...row, p: coefficientsOf(row.top, x) }))
    .filter(({ p }) => p?.length > 1)
    .sort((a, b) => a.p.length - b.p.length);
  if (!high) return null;
  const multiple = mul(leading(high.p), pow(x, high.p.length - low.p.length), low.top);
  const next = [...without(system, high.e), expand(sub(mul(leading(low.p), high.top), multiple))];
  return {
    steps: [step('equations.combine', shown(system), shown(next), { term: pow(x, high.p.length - 1) })],
    cases: [{ system: next }],
  };
}

function* movesFor(system, unknowns) {
  const pairs = system.flatMap((e) =>
    unknowns.filter((x) => has(e, x)).map((x, _, held) => ({ e, x, held })),
  );
  const isBare = ({ e, x }) => termsOf(e).some((term) => same(term, x));
  pairs.sort((a, b) => isBare(b) - isBare(a));
  const solving = function* (test) {
    for (const { e, x } of pairs.filter(test)) yield solveFor(e, x, system, unknowns);
  };
  const isPlain = ({ e, x }) => isConstant(linearIn(e, x)?.[0] ?? x);
  yield* solving(({ held }) => held.length === 1);
  yield* solving((pair) => pair.held.length > 1 && isPlain(pair));
  for (const e of system) yield splitProduct(e, system, unknowns);
  yield* solving(
    (pair) =>
      pair.held.length > 1 && !isPlain(pair) && (linearIn(pair.e, pair.x) || !isPolynomial(pair.e, pair.x)),
  );
  for (const x of unknowns) yield cancelHighestPower(x, system);
}

function caseStep({ x, value, system, divisor }) {
  if (!system.length || system.includes(UNDEFINED)) return [];
  if (x) return [step('equations.put-in', null, shown(system), { x, value })];
  return divisor ? [step('equations.special-case', null, shown(system), { divisor })] : [];
}

function followMove(move, unknowns, depth) {
  const [steps, solutions] = [[...move.steps], []];
  for (const each of move.cases) {
    const { x, value, system } = each;
    const found = findSystemCandidates(system, without(unknowns, x), depth + 1);
    if (!found) return null;
    steps.push(...caseStep(each), ...found.steps);
    const valueWith = (known) =>
      simplify(known.reduce((e, part) => substitute(e, part.unknown, part.value), value));
    solutions.push(
      ...found.solutions.map((known) => (x ? [...known, { unknown: x, value: valueWith(known) }] : known)),
    );
  }
  return { steps, solutions };
}

/** `{ solutions, steps }` for a list of expressions that must all be 0, or null. The solutions need checking. */
export function findSystemCandidates(equations, unknowns, depth = 0) {
  if (equations.some((e) => e === UNDEFINED || signOf(e))) return { solutions: [], steps: [] };
  const system = distinct(equations.filter((e) => signOf(e) !== 0 && !isZero(expand(e)))).sort(
    (a, b) => lengthOf(a) - lengthOf(b),
  );
  if (!system.length) return unknowns.length ? null : { solutions: [[]], steps: [] };
  if (depth > DEEPEST) return null;
  for (const move of movesFor(system, unknowns)) {
    const found = move && followMove(move, unknowns, depth);
    if (found) return found;
  }
  return null;
}
