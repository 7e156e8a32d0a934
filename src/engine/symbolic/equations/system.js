// Several equations, or several unknowns.
import { ZERO, fromTree, signOf, sub, valueAt, withinEffort } from '../core/index.js';
import { lostConditions } from '../simplify/equivalence.js';
import { remark, step } from '../steps.js';
import { satisfiesAll } from './check.js';
import { rowOf, solveLinearSystem } from './linearSystem.js';
import { findSystemCandidates } from './nonlinearSystem.js';
import { openingSteps, solutionSet, writtenSystem } from './solutionSet.js';

const SYSTEM_EFFORT = 4_000_000;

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

export function solveSystem(problem) {
  const { equations, unknowns } = problem;
  const exact = equations.map((sides) => sides.map((side) => fromTree(side)));
  const gaps = exact.map((sides) => sub(...sides));
  const rows = gaps.map((e) => rowOf(e, unknowns));
  const opening = openingSteps(equations, exact);
  if (!rows.every(Boolean)) return solveNonlinear(problem, gaps, opening);
  const answer = solveLinearSystem(rows, unknowns, opening);
  if (answer?.outcome !== 'infinitely_many') return answer;
  return { ...answer, remarks: [...answer.remarks, ...lostConditions(equations.flat(), ZERO)] };
}
