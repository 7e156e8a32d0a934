import { NO_REAL_VALUE, fallbackText } from '../answers.js';
import { UNDEFINED, ZERO, fromTree, signOf, sub, valueAt, withinEffort } from '../core/index.js';
import { isComplexRoot, satisfies, scanForRoots } from '../equations/check.js';
import { rowOf, solveLinearSystem } from '../equations/linearSystem.js';
import { findSystemCandidates } from '../equations/nonlinearSystem.js';
import { solveSingle } from '../equations/single.js';
import { openingSteps, solutionSet, writtenSystem } from '../equations/solutionSet.js';
import { lostConditions } from '../simplify/equivalence.js';
import { remark, step } from '../steps.js';

const SYSTEM_EFFORT = 4_000_000;

const isSingle = ({ equations, unknowns }) => equations.length === 1 && unknowns.length === 1;

function satisfiesAll(equations, solution) {
  const values = Object.fromEntries(solution.map(({ unknown, value }) => [unknown.name, value]));
  return equations.every((sides) => satisfies(sides, values));
}

function solveNonlinear({ equations, unknowns, letters }, gaps, opening) {
  const found = withinEffort(SYSTEM_EFFORT, () => findSystemCandidates(gaps, unknowns));
  if (!found) return null;
  const isSame = (a) => (b) => a.every(({ value }, place) => signOf(sub(value, b[place].value)) === 0);
  const solutions = found.solutions
    .map((solution) => unknowns.map((x) => solution.find(({ unknown }) => unknown === x)))
    .filter((solution) => satisfiesAll(equations, solution))
    .filter((solution, place, all) => all.findIndex(isSame(solution)) === place)
    .sort((a, b) => valueAt(a[0].value) - valueAt(b[0].value));
  const lines = solutions.flatMap((solution) =>
    writtenSystem(solution.map(({ unknown, value }) => [unknown, value])),
  );
  const last = step(
    solutions.length ? 'equations.gather' : 'equations.none-left',
    null,
    lines.length ? lines : writtenSystem(equations),
  );
  const remarks = [
    remark(letters.length > unknowns.length ? 'equations.otherLetters' : 'equations.realOnly'),
  ];
  return solutionSet(solutions, [...opening, ...found.steps, last], { remarks });
}

function solve(problem) {
  const { equations, unknowns } = problem;
  const exact = equations.map((sides) => sides.map((side) => fromTree(side)));
  if (exact.flat().includes(UNDEFINED)) return NO_REAL_VALUE;
  if (isSingle(problem)) return solveSingle(problem);
  const gaps = exact.map((sides) => sub(...sides));
  const rows = gaps.map((e) => rowOf(e, unknowns));
  const opening = openingSteps(equations, exact);
  if (!rows.every(Boolean)) return solveNonlinear(problem, gaps, opening);
  const answer = solveLinearSystem(rows, unknowns, opening);
  if (answer?.outcome !== 'infinitely_many') return answer;
  return { ...answer, remarks: [...answer.remarks, ...lostConditions(equations.flat(), ZERO)] };
}

function isListed(point, families) {
  return families.some(({ start, period }) => {
    const gap = point - valueAt(start);
    const miss = period ? gap - valueAt(period) * Math.round(gap / valueAt(period)) : gap;
    return Math.abs(miss) < 1e-3 * (1 + Math.abs(point));
  });
}

// Each solution must hold, and a scan of the line must meet no root that the rules did not consider.
function verify(problem, { solutions, families, isComplex }) {
  const { equations, x, letters } = problem;
  if (isComplex) return families.every(({ start }) => isComplexRoot(equations[0], x, start, letters));
  if (!families) return (solutions ?? []).every((solution) => satisfiesAll(equations, solution));
  return (
    letters.length > 1 || scanForRoots(equations[0], x).crossings.every((point) => isListed(point, families))
  );
}

function fallback(problem) {
  const {
    equations: [sides],
    x,
    letters,
  } = problem;
  if (!isSingle(problem) || letters.length !== 1) return null;
  const { crossings, nearest } = scanForRoots(sides, x);
  const start = crossings.sort((a, b) => Math.abs(a) - Math.abs(b))[0] ?? nearest;
  if (start === undefined) return null;
  const f = fallbackText(sub(...sides.map((side) => fromTree(side))), x);
  const x0 = String(Number(Number(start.toFixed(9)).toPrecision(3)));
  return f.includes('!') ? null : { methodId: 'newton', inputs: { f, x0, tol: '1e-10' } };
}

export const solveOperation = { solve, verify, fallback };
