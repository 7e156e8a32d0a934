import { toText } from '../../expression/toText.js';
import { leftMinusRight, replaceVariables, variable } from '../../expression/tree.js';
import { NO_REAL_VALUE } from '../answers.js';
import { UNDEFINED, fromTree, valueAt } from '../core/index.js';
import { isComplexRoot, satisfiesAll, scanForRoots } from '../equations/check.js';
import { solveSingle } from '../equations/single.js';
import { solveSystem } from '../equations/system.js';

const isSingle = ({ equations, unknowns }) => equations.length === 1 && unknowns.length === 1;

function solve(problem) {
  if (problem.equations.flat().some((side) => fromTree(side) === UNDEFINED)) return NO_REAL_VALUE;
  return isSingle(problem) ? solveSingle(problem) : solveSystem(problem);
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
  // The equation goes as it was typed, since cancelling could turn a hole into a root.
  const f = toText(replaceVariables(leftMinusRight(...sides), () => variable('x')));
  const x0 = String(Number(Number(start.toFixed(9)).toPrecision(3)));
  return f.includes('!') ? null : { methodId: 'newton', inputs: { f, x0, tol: '1e-10' } };
}

export const solveOperation = { solve, verify, fallback };
