import { double } from '../engine/arithmetic/double.js';
import { domainAround } from './methods/scenes.js';

const PLACES = { a: '$a$', b: '$b$', x0: '$x_0$', x1: '$x_1$', x2: '$x_2$' };
const MARGIN = 0.3;

/**
 * A scene of the problem's function `name` around its interval or its starts, or null while they cannot be
 * read. An iteration function g comes with the line y = x that it has to meet.
 */
export function sketchOf(name, problem, { isRefused }) {
  const keys = Object.keys(PLACES).filter((key) => Number.isFinite(Number(problem[key])));
  if (!problem[name] || keys.length === 0) return null;
  const { at } = problem[name].over(double);
  const places = keys.map((key) => Number(problem[key]));
  const tone = isRefused ? 'red' : 'accent';
  const marks = [
    keys.includes('b') && { kind: 'band', from: Math.min(...places), to: Math.max(...places), tone },
    name === 'g' && { kind: 'curve', at: (x) => x, tone: 'soft', dash: 'dashed' },
    { kind: 'curve', at, tone: 'blue' },
    {
      kind: 'points',
      points: places.map((x) => [x, at(x)]),
      labels: keys.map((key) => PLACES[key]),
      shape: 'circle',
      tone,
    },
  ];
  return {
    x: { domain: domainAround(places, MARGIN), label: '$x$' },
    y: { label: `$${name}(x)$`, includeZero: true },
    marks: marks.filter(Boolean),
  };
}
