import { refuse } from '../../expression/inputError.js';
import { sub, variable } from '../../expression/tree.js';
import { expression } from '../../run/params.js';
import { rootFinder } from './rootFinder.js';

function sideFacingX({ left, right }) {
  if (left.type === 'variable') return right;
  return right.type === 'variable' ? left : refuse('notSolvedForX');
}

export const fixedPoint = rootFinder({
  id: 'fixed-point',
  typed: expression('g', { sideOf: sideFacingX }),
  starts: ['x0'],
  runawayHint: 'roots.rearrange',
  equationOf: ({ g }) => g.withTree(sub(g.tree, variable('x'))),
  *estimates({ g, x0 }, ar) {
    let from = x0;
    let x = g.at(from);
    for (;;) {
      const gx = g.at(x);
      yield { from, x, gx, fx: ar.sub(gx, x) };
      from = x;
      x = gx;
    }
  },
});
