import { double } from '../../engine/arithmetic/double.js';
import { compile, evaluate } from '../../engine/expression/compile.js';
import { attempt } from '../../engine/expression/inputError.js';
import { parseExpression } from '../../engine/expression/parse.js';
import { variablesOf } from '../../engine/expression/tree.js';

const REACH = 4;

const valueOf = (tree) => (variablesOf(tree).length ? NaN : evaluate(tree, { ar: double }));

/** An interval that shows these places with room around them. An infinite one stands for a stretch that way. */
function around(places) {
  const finite = places.filter(Number.isFinite);
  const shown = places.map((place) =>
    Number.isFinite(place) ? place : (finite[0] ?? 0) + Math.sign(place) * 2 * REACH,
  );
  const [low, high] = shown.length ? [Math.min(...shown), Math.max(...shown)] : [0, 0];
  const room = (high - low) / 4 || REACH;
  return [low - room, high + room];
}

// Curves run away outside the stretch that matters, so the view is fitted to the usual heights within it.
function heightsOver(f, from, to) {
  const heights = Array.from({ length: 20 }, (_, index) => f(from + ((index + 0.5) * (to - from)) / 20));
  return heights
    .filter(Number.isFinite)
    .sort((a, b) => a - b)
    .slice(1, -1);
}

// Each picture gives the places worth seeing, and the marks to draw.
const withAnswer = ({ f, answer }, places = []) => ({ places, marks: [f, answer] });
const PICTURES = {
  derivative: (problem, curves) => withAnswer(curves),
  series({ center }, curves) {
    const places = [valueOf(center)];
    const heights = heightsOver(curves.f.at, places[0] - REACH / 2, places[0] + REACH / 2);
    return { ...withAnswer(curves, places), heights: around(around(heights)) };
  },
  integral({ bounds }, curves) {
    if (!bounds) return withAnswer(curves);
    const places = bounds.map(valueOf);
    const [low, high] = around(places);
    const panel = {
      from: Math.max(low, Math.min(...places)),
      to: Math.min(high, Math.max(...places)),
      at: curves.f.at,
    };
    return {
      places,
      marks: [{ kind: 'panels', tone: 'accent', panels: [panel] }, curves.f],
      heights: around([0, ...heightsOver(panel.at, panel.from, panel.to)]),
      caption: 'area',
    };
  },
  limit({ point }, { f }, { decimal }) {
    const [x, y] = [valueOf(point), Number(decimal ?? NaN)];
    const mark = Number.isFinite(x)
      ? { kind: 'points', shape: 'ring', points: [[x, y]] }
      : { kind: 'level', dash: 'dashed', y };
    return {
      places: Number.isFinite(x) ? [x] : [Math.sign(x) * 2 * REACH, Math.sign(x) * 10 * REACH],
      marks: [f, { ...mark, tone: 'accent' }],
    };
  },
  solve({ equations: [[left, right]] }, { curve }, { solutions }) {
    const sides = [curve(left, 'left', 'blue'), curve(right, 'right', 'green')];
    const places = (solutions ?? []).flatMap(([{ decimal, imaginary }]) =>
      decimal === null || imaginary ? [] : Number(decimal),
    );
    const points = places.map((x) => [x, sides[0].at(x)]);
    return { places, marks: [...sides, { kind: 'points', shape: 'circle', tone: 'accent', points }] };
  },
};

/** The graph of a problem in one letter. */
export function plotsOf(entry, problem, { t }) {
  const variables = [problem.var].flat();
  const isDrawable =
    variables.length === 1 &&
    problem.letters.every((name) => name === variables[0]) &&
    !(problem.equations?.length > 1);
  if (!PICTURES[entry.operation] || !isDrawable || entry.expression.includes('!')) return [];
  const curve = (tree, name, tone) =>
    tree && {
      kind: 'curve',
      at: compile(tree, { ar: double, variables }),
      tone,
      legend: t(`symbolic.legends.${name}`),
      ...(tone !== 'blue' && { dash: 'dashed' }),
    };
  const answer = entry.exact && attempt(() => parseExpression(entry.exact, { symbolic: true })).value;
  const isInOneLetter = answer && variablesOf(answer).every((name) => name === variables[0]);
  const curves = {
    curve,
    f: curve(problem.typed, 'function', 'blue'),
    answer: isInOneLetter && curve(answer, 'answer', 'accent'),
  };
  const {
    places,
    marks,
    heights,
    caption = entry.operation,
  } = PICTURES[entry.operation](problem, curves, entry);
  if (places.some(Number.isNaN) || !marks.every(Boolean)) return [];
  const scene = {
    x: { domain: around(places), label: `$${variables[0]}$` },
    y: { domain: heights, label: '' },
    marks,
  };
  return [
    {
      id: 'graph',
      title: t('symbolic.graph'),
      caption: t(`symbolic.captions.${caption}`),
      followsStep: false,
      sceneAt: () => scene,
    },
  ];
}
