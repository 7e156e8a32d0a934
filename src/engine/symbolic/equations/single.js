// One equation in one unknown.
import { foldTree } from '../../expression/tree.js';
import { concluded } from '../answers.js';
import { agree, distinct, fromTree, has, isConstant, isInteger } from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { written } from '../notation.js';
import { denested } from '../simplify/index.js';
import { remark, step } from '../steps.js';
import { findCandidates } from './candidates.js';
import { satisfies } from './check.js';
import { someEdges } from './domainEdges.js';
import { solutionIntervals } from './intervals.js';
import { writtenRoot } from './shapes.js';
import { memberOf, sieve } from './sieve.js';
import { assumptionsOf, openingSteps, solutionSet } from './solutionSet.js';

const MAY_GAIN_ROOTS =
  /raise|denominators|absolute-(cases|intervals)|take-sine|join-logarithms|square-out|inverse-function/;

/** Whether the tree was typed as a polynomial in x, which x²/x and |x|² were not. */
function isTypedPolynomial(tree, x) {
  const [CONSTANT, POLYNOMIAL, OTHER] = [0, 1, 2];
  const kindOf = ({ type, name, args }, [first = CONSTANT, second = CONSTANT]) => {
    if (!args || Math.max(first, second) === CONSTANT)
      return type === 'variable' && name === x.name ? POLYNOMIAL : CONSTANT;
    const exponent = type === 'pow' && fromTree(args[1]);
    const isBarred =
      type === 'call' ||
      (type === 'div' && second) ||
      (exponent && !(isInteger(exponent) && exponent.n >= 0n));
    return isBarred ? OTHER : Math.max(first, second);
  };
  return foldTree(tree, kindOf) !== OTHER;
}

function identityAnswer(typedSides, x, { roots, steps }, holds) {
  const intervals = roots.every(isConstant) && solutionIntervals(typedSides, x, roots, holds);
  if (intervals) {
    const said = remark(intervals.length ? 'equations.onIntervals' : 'equations.everyNumber', {
      x,
      intervals,
    });
    return concluded('infinitely_many', steps, { remarks: [said] });
  }
  const isIdentity = !roots.length && (agree(...typedSides) || agree(typedSides[1], typedSides[0]));
  return isIdentity
    ? concluded('infinitely_many', steps, { remarks: [remark('equations.whereDefined', { x })] })
    : null;
}

export function solveSingle({ equations: [typedSides], x, letters }) {
  const sides = typedSides.map((side) => fromTree(side));
  const isComplex = typedSides.every((side) => isTypedPolynomial(side, x));
  const found = findCandidates(sides, x, { isComplex });
  if (!found) return null;
  const { k, divisors } = found;
  const steps = [...openingSteps([typedSides], [sides]), ...found.steps];
  const holds = (root) => satisfies(typedSides, { [x.name]: root });
  if (found.isIdentity) return identityAnswer(typedSides, x, { ...found, steps }, holds);

  const roots = distinct(found.roots.map(denested));
  const edges = roots.some((root) => has(root, k)) ? someEdges(typedSides, x) : [];
  const { kept, rejected } = sieve({ k, roots, edges }, (root) => isComplex || holds(root)) ?? {};
  if (!kept) return null;
  const shownOf = (family) => writtenRoot(memberOf(family, k), k);
  const lines = (families) => families.map((family) => written.equation(x, shownOf(family)));
  const needsCheck =
    conditionsOf(...typedSides).length > 0 || steps.some(({ rule }) => MAY_GAIN_ROOTS.test(rule));
  const hasOtherLetters = letters.length > 1;
  if (rejected.length) {
    const name = rejected.some(({ period }) => period) ? 'reject-members' : 'reject';
    steps.push(step(`equations.${name}`, null, lines(kept), { rejected: lines(rejected) }));
  } else if ((needsCheck || !steps.length) && kept.length && !hasOtherLetters)
    steps.push(step('equations.confirm', null, lines(kept)));

  const remarks = [
    ...(kept.some(({ period }) => period) ? [remark('equations.anyInteger', { k })] : []),
    ...assumptionsOf(divisors),
    ...(hasOtherLetters && !isComplex ? [remark('equations.otherLetters')] : []),
  ];
  const solutions = kept.map((family) => [
    { unknown: x, value: memberOf(family, k), shown: shownOf(family) },
  ]);
  return hasOtherLetters && rejected.length && !kept.length
    ? null
    : solutionSet(solutions, steps, { remarks, families: [...kept, ...rejected], isComplex });
}
