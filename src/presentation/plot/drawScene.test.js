import * as fc from 'fast-check';
import { palettes } from '../../theme/palettes.js';
import { drawScene } from './drawScene.js';
import { homeView } from './homeView.js';
import { sceneSvg } from './sceneSvg.js';

const colors = palettes.light;
const options = { width: 300, height: 260, colors, decimalSep: '.', fontSize: 12 };

const sceneOf = (domain, marks, y = {}) => ({ x: { domain }, y, marks });
const curve = (at) => ({ kind: 'curve', tone: 'blue', at });
const wordsOf = ({ children }) => children.map((span) => span.children).join('');
const texts = (elements) => elements.filter(({ tag }) => tag === 'text');

/** The blue strokes of a drawing, as lists of pixels. */
function strokesOf(scene, view) {
  const { inside, frame } = drawScene(scene, { ...options, view });
  const d = inside.find(({ attributes }) => attributes.stroke === colors.blue)?.attributes.d ?? '';
  const pixelsOf = (stroke) => stroke.split('L').map((pixel) => pixel.split(',').map(Number));
  return { frame, strokes: d.split('M').slice(1).map(pixelsOf) };
}

describe('a curve', () => {
  test.each([
    ['tan x', Math.tan, [-5, 5], 5],
    ['1/x', (x) => 1 / x, [-1, 2], 2],
    ['a jump', (x) => Math.sign(x - 0.3), [-1, 1], 2],
    ['a gap in the domain', (x) => Math.sqrt(x * x - 1), [-3, 3], 2],
    ['an upright tangent', Math.cbrt, [-1, 1.1], 1],
    ['a steep but smooth rise', (x) => Math.tanh(500 * x), [-1, 1.1], 1],
  ])('of %s has the right number of strokes', (_, at, domain, count) => {
    expect(strokesOf(sceneOf(domain, [curve(at)])).strokes).toHaveLength(count);
  });

  test('reaches the edge of its domain', () => {
    const view = { x: [-1, 1.3], y: [0, 1] };
    const { frame, strokes } = strokesOf(sceneOf(view.x, [curve(Math.sqrt)]), view);
    expect(strokes[0][0][0]).toBeCloseTo(frame.left + frame.width / 2.3, 0);
    expect(strokes[0][0][1]).toBeCloseTo(frame.bottom, 0);
  });

  test('is sampled afresh for a view a billion times closer', () => {
    const view = { x: [Math.SQRT2 - 1e-9, Math.SQRT2 + 1e-9], y: [-4e-9, 4e-9] };
    const { frame, strokes } = strokesOf(sceneOf([0, 2], [curve((x) => x * x - 2)]), view);
    expect(strokes[0].length).toBeGreaterThan(80);
    expect(strokes[0][0][1] - strokes[0].at(-1)[1]).toBeCloseTo(frame.height * Math.SQRT1_2, 0);
  });
});

describe('the first view', () => {
  test.each([
    ['tan x', Math.tan, [0, Math.PI]],
    ['1/x²', (x) => 1 / (x * x), [-2, 3]],
    ['1/x at an end', (x) => 1 / x, [0, 2]],
  ])('is not stretched by the pole of %s', (_, at, domain) => {
    expect(Math.max(...homeView(sceneOf(domain, [curve(at)])).y.map(Math.abs))).toBeLessThan(30);
  });

  test('keeps a narrow peak and a steep end', () => {
    expect(homeView(sceneOf([-5, 5], [curve((x) => Math.exp(-100 * x * x))])).y[1]).toBeGreaterThan(1);
    expect(homeView(sceneOf([0, 20], [curve(Math.exp)])).y[1]).toBeGreaterThan(Math.exp(20));
  });

  test('on a log axis counts decades and skips an error of zero', () => {
    const points = [1, 1e-10, 0].map((error, n) => [n, error]);
    const { y } = homeView(sceneOf([0, 2], [{ kind: 'path', points }], { log: true }));
    expect(y).toEqual([expect.closeTo(-10.8), expect.closeTo(0.8)]);
  });
});

test('a path of 10,000 points is thinned to the pixels and keeps its one spike', () => {
  const points = Array.from({ length: 10_000 }, (_, i) => [i, i === 4321 ? 1 : 0]);
  const view = { x: [0, 9999], y: [0, 1] };
  const { frame, strokes } = strokesOf(sceneOf(view.x, [{ kind: 'path', tone: 'blue', points }]), view);
  expect(strokes.flat().length).toBeLessThan(4 * frame.width);
  expect(Math.min(...strokes.flat().map(([, row]) => row))).toBeCloseTo(frame.top, 0);
});

test('10,000 panels cost about one evaluation a pixel', () => {
  const at = jest.fn((x) => x);
  const panels = Array.from({ length: 10_000 }, (_, i) => ({ from: i / 1e4, to: (i + 1) / 1e4, at }));
  const { strokes } = strokesOf(sceneOf([0, 1], [{ kind: 'panels', tone: 'blue', panels }]), {
    x: [0, 1],
    y: [0, 1],
  });
  expect(strokes).toHaveLength(1);
  expect(at.mock.calls.length).toBeLessThan(options.width);
});

test('labels of one point take different sides, and those with no room are left out', () => {
  const labels = [...'abcdefghijkl'].map((letter) => letter.repeat(4));
  const mark = { kind: 'points', tone: 'accent', shape: 'circle', points: labels.map(() => [0, 0]), labels };
  const places = texts(drawScene(sceneOf([-1, 1], [mark]), options).inside).map(
    ({ attributes }) => attributes,
  );
  expect(places.length).toBeGreaterThanOrEqual(2);
  const clashing = places.filter((a) =>
    places.some((b) => a !== b && Math.abs(a.x - b.x) < 24 && Math.abs(a.y - b.y) < 12),
  );
  expect(clashing).toEqual([]);
});

test('a heat map writes its entries with the separator, or their signs when there is no room', () => {
  const words = (rows) =>
    texts(drawScene({ heat: { rows } }, { ...options, decimalSep: ',' }).around).map(wordsOf);
  expect(words([[4.75, -1 / 3, 0]]).slice(0, 3)).toEqual(['4,75', '−0,3333', '0']);
  expect(words([Array(11).fill(-12345.6)])[0]).toBe('−');
});

test('any numbers at all give a drawing of finite pixels', () => {
  const pair = fc.tuple(fc.double(), fc.double());
  const property = fc.property(
    pair,
    fc.array(pair, { minLength: 2 }),
    fc.boolean(),
    (domain, points, log) => {
      const [from, to] = points[0];
      const marks = [
        curve((x) => x * from + to),
        { kind: 'path', points, shape: 'circle', label: 'end' },
        { kind: 'points', points, shape: 'diamond' },
        { kind: 'segments', segments: [points.slice(0, 2)] },
        { kind: 'band', from, to },
        { kind: 'level', y: from, label: 'level' },
        { kind: 'panels', panels: [{ from, to, at: (x) => x }] },
        { kind: 'slopes', at: (x, y) => x / y },
      ].map((mark) => ({ tone: 'soft', ...mark }));
      expect(sceneSvg(sceneOf(domain, log ? marks.slice(0, 6) : marks, { log }), options)).not.toMatch(
        /NaN|Infinity|undefined/,
      );
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('a label stays text in the SVG', () => {
  const svg = sceneSvg(sceneOf([0, 1], [{ ...curve(Math.sin), legend: '<b>&' }]), options);
  expect(svg).toContain('&lt;b&gt;&amp;');
});
