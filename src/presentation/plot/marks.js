import { fillOf, strokeOf, symbolsOf } from './elements.js';
import { clamp, clip, contains, isPlaced, sampleCurve, thin } from './polylines.js';

// Each painter takes a mark, its colour and the canvas, and gives `{ elements, obstacles?, labels? }`:
// what to draw, the polylines that labels should keep off, and the labels that want a place.

export const TINT = 0.18;
const MOST_DOTTED_POINTS = 50;
const NARROWEST_PANEL = 4;
const SLOPE_SPACING = 26;
const SLOPE_REACH = 7;

function sampled(at, [from, to], { frame, x, y }) {
  const [low, high] = [Math.min(from, to), Math.max(from, to)];
  const [left, right] = [Math.max(frame.left, x(low)), Math.min(frame.right, x(high))];
  const pixelAt = (column) => [column, y(at(clamp(x.invert(column), low, high)))];
  return left < right ? sampleCurve(pixelAt, left, right) : [];
}

/** Returns the intersection of a curve's x range with `[left, right]`, or null if it is empty. */
export function getVisibleRange({ from, to }, [left, right]) {
  const range = [Math.max(left, from ?? left), Math.min(right, to ?? right)];
  return range[0] < range[1] ? range : null;
}

function paintCurve(mark, color, canvas) {
  const range = getVisibleRange(mark, canvas.view.x);
  const obstacles = range ? clip(sampled(mark.at, range, canvas), canvas.frame) : [];
  const width = mark.dash ? 2 : 2.5;
  return { elements: [strokeOf(obstacles, color, { width, dash: mark.dash })], obstacles };
}

function path(mark, color, { frame, pixelOf }) {
  const stretches = [[]];
  for (const point of mark.points) {
    const pixel = pixelOf(point);
    if (isPlaced(pixel)) stretches[stretches.length - 1].push(pixel);
    else stretches.push([]);
  }
  const thinned = stretches.map(thin);
  const obstacles = clip(thinned, frame);
  const visible = thinned.flat().filter((pixel) => contains(frame, pixel));
  const elements = [strokeOf(obstacles, color, { width: 2, dash: mark.dash })];
  if (mark.shape && visible.length <= MOST_DOTTED_POINTS) {
    elements.push(symbolsOf(visible, mark.shape, color, visible.length > 20 ? 2.5 : 3.5));
  }
  const end = obstacles.at(-1)?.at(-1) ?? visible.at(-1);
  return { elements, obstacles, labels: mark.label && end ? [{ text: mark.label, color, pixel: end }] : [] };
}

function points(mark, color, { frame, pixelOf }) {
  const spots = new Map();
  const labels = [];
  mark.points.forEach((point, i) => {
    const pixel = pixelOf(point);
    if (!contains(frame, pixel)) return;
    spots.set(`${Math.round(pixel[0] / 2)} ${Math.round(pixel[1] / 2)}`, pixel);
    if (mark.labels?.[i]) labels.push({ text: mark.labels[i], color, pixel });
  });
  const pixels = [...spots.values()];
  const elements = [symbolsOf(pixels, mark.shape, color, pixels.length > 30 ? 2.5 : 4)];
  return {
    elements,
    labels,
    obstacles: pixels.map(([x, y]) => [
      [x - 4, y - 4],
      [x + 4, y + 4],
    ]),
  };
}

function segments(mark, color, { frame, pixelOf }) {
  const placed = mark.segments.map((ends) => ends.map(pixelOf)).filter((ends) => ends.every(isPlaced));
  const obstacles = clip(placed, frame);
  return { elements: [strokeOf(obstacles, color, { width: 1.75, dash: mark.dash })], obstacles };
}

function band(mark, color, { frame, x }) {
  const [left, right] = [mark.from, mark.to].map((end) => clamp(x(end), frame.left, frame.right));
  const corners = [
    [left, frame.top],
    [right, frame.top],
    [right, frame.bottom],
    [left, frame.bottom],
  ];
  return { elements: corners.every(isPlaced) ? [fillOf([corners], color, TINT)] : [] };
}

function level(mark, color, { frame, y }) {
  const ends = [frame.left, frame.right].map((column) => [column, y(mark.y)]);
  if (!contains(frame, ends[0])) return { elements: [] };
  return {
    elements: [strokeOf([ends], color, { width: 1.5, dash: mark.dash })],
    obstacles: [ends],
    labels: mark.label ? [{ text: mark.label, color, pixel: ends[0] }] : [],
  };
}

/** Panels too narrow to tell apart become one shape, through the middle of about one panel a pixel. */
function mergedRoof(visible, { frame, pixelOf }) {
  const stride = Math.ceil(visible.length / frame.width);
  return visible
    .filter((_, i) => i % stride === 0 || i === visible.length - 1)
    .map(({ from, to, at }) => pixelOf([(from + to) / 2, at((from + to) / 2)]))
    .filter(isPlaced);
}

function panels(mark, color, canvas) {
  const { frame, x, y } = canvas;
  const [left, right] = x.domain();
  const visible = mark.panels.filter(
    ({ from, to }) => Math.max(from, to) > left && Math.min(from, to) < right,
  );
  if (visible.length === 0) return { elements: [] };
  const areWide = Math.abs(x(visible.at(-1).to) - x(visible[0].from)) >= NARROWEST_PANEL * visible.length;
  const roofs = areWide
    ? visible.flatMap(({ from, to, at }) => sampled(at, [from, to], canvas))
    : [mergedRoof(visible, canvas)].filter((roof) => roof.length > 0);
  const outlines = roofs.map((roof) => [[roof[0][0], y(0)], ...roof, [roof.at(-1)[0], y(0)]]);
  const confine = ([column, row]) => [
    clamp(column, frame.left, frame.right),
    clamp(row, frame.top, frame.bottom),
  ];
  const areas = outlines.map((outline) => outline.map(confine));
  return { elements: [fillOf(areas, color, TINT), strokeOf(clip(outlines, frame), color, { width: 1.25 })] };
}

function slopes(mark, color, { frame, x, view }) {
  const unitsPerRow = (view.y[1] - view.y[0]) / frame.height;
  const unitsPerColumn = (view.x[1] - view.x[0]) / frame.width;
  const dashes = [];
  for (let column = frame.left + SLOPE_SPACING / 2; column < frame.right; column += SLOPE_SPACING) {
    for (let row = frame.top + SLOPE_SPACING / 2; row < frame.bottom; row += SLOPE_SPACING) {
      const slope = mark.at(x.invert(column), view.y[0] + (frame.bottom - row) * unitsPerRow);
      const angle = Math.atan((slope * unitsPerColumn) / unitsPerRow);
      const [across, up] = [SLOPE_REACH * Math.cos(angle), SLOPE_REACH * Math.sin(angle)];
      if (Number.isFinite(slope))
        dashes.push([-1, 1].map((side) => [column + side * across, row - side * up]));
    }
  }
  return { elements: [strokeOf(clip(dashes, frame), color, { width: 1.25, opacity: 0.6 })] };
}

export const PAINTERS = { curve: paintCurve, path, points, segments, band, level, panels, slopes };
