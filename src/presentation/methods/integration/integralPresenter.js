import { parseExpression } from '../../../engine/expression/parse.js';
import { add } from '../../../engine/expression/tree.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { trueErrorStats } from '../exactValue.js';

export const INTEGRAL = '\\int_a^b f(x)\\,dx';

/** The line for f at a node called `name`, or for its limit there. */
export function heightLine(name, { x, fx, limit }, { problem, evaluated, brief }) {
  if (limit === undefined) return evaluated('f', problem.f, { x: operand(name, x) }, fx);
  return equation(`\\lim_{x\\to ${brief(x)}}f(x)`, brief(fx));
}

/** Formats a long sum from its first two terms and its last. `formatTree` converts a tree to TeX. */
export const formatAbridgedSum = ([first, second, last], formatTree) =>
  `${formatTree(add(first, second))}+\\dots+${formatTree(last)}`.replace('+-', '-');

/** Adds to a sentence that a limit stood in for f, if it did at one of the nodes. */
export function withLimitNote(sentence, nodes, { say }) {
  const node = nodes.find(({ limit }) => limit !== undefined);
  return node ? `${sentence} ${say('integration.limitUsed', { x: node.x, limit: node.limit })}` : sentence;
}

/** What the write-ups of all five rules share. */
export const integralPresenter = {
  problem({ run, problem: { f }, t, comma, formulaTex }) {
    const [a, b] = [run.inputs.a, run.inputs.b].map((text) => formulaTex(parseExpression(text)));
    const tex = formulaTex(f.tree);
    const integrand = ['add', 'sub', 'neg'].includes(f.tree.type) ? `\\bigl(${tex}\\bigr)` : tex;
    return {
      brief: t('integration.brief', { f: tex, interval: `[${a}${comma}${b}]` }),
      statement: t('integration.statement'),
      lines: [equation('I', `\\int_{${a}}^{${b}}${integrand}\\,dx`)],
    };
  },
  answer({ run: { status, result, facts }, t, cell }) {
    const heading = facts.isOnlyASum
      ? 'integration.onlyASum'
      : status === 'max_iterations'
        ? 'run.lastEstimate'
        : 'integration.answer';
    return { heading: t(heading), items: [{ label: null, value: cell(result.value) }], lines: [] };
  },
  stats: (sheet) => trueErrorStats(sheet.run.result.value, sheet),
};
