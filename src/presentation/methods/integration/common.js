import { add } from '../../../engine/expression/tree.js';
import { parseExpression } from '../../../engine/expression/parse.js';
import { equation } from '../../lines.js';
import { operand } from '../../worked.js';
import { trueErrorStats } from '../exactValue.js';
import { domainAround } from '../scenes.js';

const MOST_DOTS = 65;

export const INTEGRAL = '\\int_a^b f(x)\\,dx';

export const sumOf = (terms) => terms.reduce((sum, term) => add(sum, term));

/** The line for f at a node called `name`, or for its limit there. */
export function heightLine(name, { x, fx, limit }, { problem, evaluated, brief }) {
  if (limit === undefined) return evaluated('f', problem.f, { x: operand(name, x) }, fx);
  return equation(`\\lim_{x\\to ${brief(x)}}f(x)`, brief(fx));
}

/** Adds to a sentence that a limit stood in for f, if it did at one of the nodes. */
export function withLimitNote(sentence, nodes, { say }) {
  const node = nodes.find(({ limit }) => limit !== undefined);
  return node ? `${sentence} ${say('integration.limitUsed', { x: node.x, limit: node.limit })}` : sentence;
}

export const pointOf = ({ x, fx }, { ar }) => [ar.toNumber(x), ar.toNumber(fx)];

/** The panel under the polynomial through some neighbouring points. */
export const panelThrough = (points) => ({
  from: Math.min(points[0][0], points.at(-1)[0]),
  to: Math.max(points[0][0], points.at(-1)[0]),
  at: (x) =>
    points.reduce(
      (sum, [node, height]) =>
        sum +
        points.reduce(
          (term, [other]) => (other === node ? term : (term * (x - other)) / (node - other)),
          height,
        ),
      0,
    ),
});

/** `partsAt(selected)` gives the `panels` that the rule sums, its `points`, and those `marked` in that step. */
export function panelPlot(partsAt, { run, problem, ar, t, plotted }) {
  const dots = (points) => (points.length > MOST_DOTS ? [] : points);
  function sceneAt(selected) {
    const { panels, points, marked } = partsAt(selected);
    return {
      x: { domain: domainAround([problem.a, problem.b].map(ar.toNumber), 0.06), label: '$x$' },
      y: { label: '$f(x)$', includeZero: true },
      marks: [
        { kind: 'panels', tone: 'accent', panels, legend: t(`integration.${run.methodId}.panels`) },
        { kind: 'curve', tone: 'blue', at: plotted(problem.f), legend: '$f(x)$' },
        { kind: 'points', tone: 'accent', shape: 'circle', points: dots(points) },
        { kind: 'points', tone: 'green', shape: 'diamond', points: dots(marked) },
      ],
    };
  }
  return {
    id: 'panels',
    title: t('integration.plot'),
    caption: t(`integration.${run.methodId}.caption`),
    followsStep: true,
    sceneAt,
  };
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
