import { EXACT_VALUE, expression, real } from '../../run/params.js';
import { checkDerivative } from './checkDerivative.js';
import { OFFSETS, quotientOf } from './quotient.js';

function undefinedNode(problem, offsets, ar) {
  const { nodes, heights, quotient } = quotientOf(problem, offsets, ar);
  const index = heights.findIndex((height) => !ar.isFinite(height));
  if (index < 0) return ar.isFinite(quotient) ? null : { key: 'differentiation.overflow', fields: ['h'] };
  const x = nodes[index];
  const fields = ar.isFinite(problem.f.at(problem.x0)) ? ['h'] : ['x0'];
  return { key: 'differentiation.undefinedAt', fields, values: { x }, hint: problem.f.whyUndefined(x) };
}

/** Makes a MethodDef of a formula for f′. `stepSizes(problem, ar)` lists each h that it uses. */
export const differentiator = ({ id, further = [], stepSizes = ({ h }) => [h], solve }) => ({
  id,
  category: 'differentiation',
  inputKind: 'function',
  params: [expression('f'), real('x0'), real('h', { min: 0 }), ...further, EXACT_VALUE],
  minPoints: null,
  validate: (problem, ar) =>
    stepSizes(problem, ar)
      .map((h) => undefinedNode({ ...problem, h }, OFFSETS[id], ar))
      .find(Boolean),
  solve,
  check: (problem, run, work) =>
    checkDerivative({ ...problem, h: stepSizes(problem, work.ar).at(-1) }, OFFSETS[id], run, work),
});
