import { frameOf } from './polylines.js';
import { panView, transformBetween, zoomView } from './view.js';

const frame = frameOf(40, 10, 240, 110);
const view = { x: [0, 8], y: [0, 4] };

test('zooming keeps the point under the fingers in place', () => {
  expect(zoomView(view, frame, 2, [90, 35])).toEqual({ x: [1, 5], y: [1.5, 3.5] });
});

test('zooming stops where doubles could not tell pixels apart', () => {
  const narrow = { x: [1, 1 + 1.5e-13], y: [0, 1] };
  expect(zoomView(narrow, frame, 2, [90, 35])).toBe(narrow);
});

test('dragging right and down shows what lay to the left and above', () => {
  expect(panView(view, frame, [50, 25])).toEqual({ x: [-2, 6], y: [1, 5] });
});

test('a stale drawing is moved as far as the fingers moved it', () => {
  const wanted = panView(zoomView(view, frame, 2, [140, 60]), frame, [50, 25]);
  expect(transformBetween(view, wanted, frame)).toEqual([
    { translateX: 50 },
    { translateY: 25 },
    { scaleX: 2 },
    { scaleY: 2 },
  ]);
});
