import { scaleLinear } from 'd3-scale';
import { strokeOf } from './elements.js';
import { heightOn } from './homeView.js';
import { centreOf, clamp, frameOf } from './polylines.js';
import { ticksOf } from './ticks.js';

const GAP = 6;
// The gutter grows in steps, so that the picture does not tremble while it is zoomed.
const GUTTER_STEP = 8;
const WIDEST_GUTTER = 0.3;
const LEAST_HEIGHT_FOR_TITLES = 160;

/** Fits the frame and its ticks into an area. A quiet plot has no y axis and no titles. */
export function canvasOf(scene, view, { width, height, quiet, decimalSep }, pen) {
  const hasTitles = !quiet && height >= LEAST_HEIGHT_FOR_TITLES;
  const top = scene.y.label && hasTitles ? pen.lineHeight * 1.5 + GAP : GAP;
  const bottom = Math.max(top + 1, height - GAP - pen.lineHeight * (scene.x.label && hasTitles ? 2 : 1));
  const upright = { length: bottom - top, spacing: 48, extentOf: () => pen.lineHeight * 1.5, decimalSep };
  const yTicks = quiet ? [] : ticksOf(scene.y, view.y, upright);

  const widest = Math.max(0, ...yTicks.map(({ label }) => pen.widthOf(label)));
  const gutter = GUTTER_STEP * Math.ceil((widest + GAP) / GUTTER_STEP);
  // At deep zoom the labels are too long for a gutter, and stand on their grid lines instead.
  const hasGutter = gutter <= WIDEST_GUTTER * width;
  const frame = frameOf(hasGutter ? gutter : GUTTER_STEP, top, width - GUTTER_STEP, bottom);
  const extentOf = (label) => pen.widthOf(label) + 3 * GAP;
  const xTicks = ticksOf(scene.x, view.x, { length: frame.width, spacing: 56, extentOf, decimalSep });

  const x = scaleLinear(view.x, [frame.left, frame.right]);
  const rowOf = scaleLinear(view.y, [frame.bottom, frame.top]);
  const lift = heightOn(scene.y);
  const y = (value) => rowOf(lift(value));
  return {
    frame,
    view,
    hasGutter,
    hasTitles,
    x,
    y,
    pixelOf: (point) => [x(point[0]), y(point[1])],
    columns: xTicks.map(({ at, label }) => ({ pixel: x(at), label })),
    rows: yTicks.map(({ at, label }) => ({ pixel: rowOf(at), label })),
  };
}

export function drawGrid(scene, { frame, view, y, columns, rows }, { quiet }, { colors }) {
  const across = (row) => [frame.left, frame.right].map((column) => [column, row]);
  const upright = (column) => [frame.top, frame.bottom].map((row) => [column, row]);
  const lines = [...columns.map(({ pixel }) => upright(pixel)), ...rows.map(({ pixel }) => across(pixel))];
  const showsZero = !scene.y.log && view.y[0] <= 0 && view.y[1] >= 0;
  return [
    strokeOf(quiet ? [] : lines, colors.line, { opacity: 0.6 }),
    strokeOf(showsZero ? [across(y(0))] : [], colors.fieldBorder, { width: 1.5 }),
  ];
}

/** Moves the end labels onto the picture, and leaves out one that would then touch its neighbour. */
function nudgedInside(columns, width, pen) {
  const labels = columns.map(({ pixel, label }) => {
    const reach = pen.widthOf(label) / 2;
    return { pixel, label, reach, centre: clamp(pixel, reach, width - reach) };
  });
  const touches = (a, b) => a !== b && Math.abs(a.centre - b.centre) < a.reach + b.reach + GAP;
  return labels.filter(
    (label) => label.centre === label.pixel || !labels.some((other) => touches(label, other)),
  );
}

export function drawScales(scene, { frame, hasGutter, hasTitles, columns, rows }, { width }, pen) {
  const underFrame = frame.bottom + GAP + pen.lineHeight / 2;
  const xLabels = nudgedInside(columns, width, pen).map(({ label, centre }) =>
    pen.write(label, [centre, underFrame]),
  );
  const yLabels = rows.flatMap(({ pixel, label }) => {
    if (hasGutter) return pen.write(label, [frame.left - GAP, pixel], { anchor: 'end' });
    const top = Math.max(0, pixel - 1 - pen.lineHeight);
    const box = frameOf(frame.left, top, frame.left + pen.widthOf(label), top + pen.lineHeight);
    return [pen.clear(box), pen.write(label, [box.left, centreOf(box)[1]], { anchor: 'start' })];
  });
  const titles = [
    scene.x.label && pen.write(scene.x.label, [frame.right, underFrame + pen.lineHeight], { anchor: 'end' }),
    scene.y.label && pen.write(scene.y.label, [1, pen.lineHeight * 0.6], { anchor: 'start' }),
  ];
  return [...xLabels, ...yLabels, ...(hasTitles ? titles.filter(Boolean) : [])];
}
