import { equation } from '../../lines.js';
import { trueErrorStats } from '../exactValue.js';
import { rootPlots } from './plots.js';
import { rootSteps } from './steps.js';
import { rootTable } from './table.js';

function problem({ problem: { f }, t, formulaTex }) {
  const tex = formulaTex(f.tree);
  return { brief: `$${tex}$`, statement: t('roots.statement'), lines: [equation('f(x)', tex, '0')] };
}

function answer({ run: { status, result, facts }, t, cell }) {
  const items =
    result.rootIm === undefined
      ? [{ label: null, value: cell(result.root, facts) }]
      : [
          { label: t('roots.realPart'), value: cell(result.root, facts) },
          { label: t('roots.imaginaryPart'), value: cell(result.rootIm, facts) },
        ];
  return { heading: t(status === 'converged' ? 'roots.root' : 'run.lastEstimate'), items, lines: [] };
}

/**
 * The write-up of a root finder, from what is its own:
 * - `startCount`: how many start values precede the first estimate, which numbers it.
 * - `groundwork(values, sheet, n)`: the lines before xₙ, `estimate(values, n)`: the tree that gives xₙ, and
 *   `outcome(values, sheet, n)`: any lines after it.
 * - `columns(sheet)` and `startRows(values)` for the table, and `construction(values, n)` for the graph.
 */
export function rootPresenter(own) {
  const finder = { startCount: 1, outcome: () => [], ...own };
  return {
    formulas: finder.formulas,
    workings: finder.workings,
    problem: finder.problem ?? problem,
    answer,
    stats: (sheet) =>
      sheet.run.result.rootIm === undefined ? trueErrorStats(sheet.run.result.root, sheet) : [],
    steps: rootSteps(finder),
    tables: (sheet) => (sheet.run.steps[0].kind === 'start' ? [] : [rootTable(finder, sheet)]),
    plots: (sheet) => rootPlots(finder, sheet),
  };
}
