import { canvasOf, drawGrid, drawScales } from './axes.js';
import { drawHeatMap } from './heatMap.js';
import { homeView } from './homeView.js';
import { drawLabels } from './labels.js';
import { drawLegend } from './legend.js';
import { PAINTERS } from './marks.js';
import { penOf } from './pen.js';
import { centreOf, contains } from './polylines.js';

const hasInk = ({ attributes }) => attributes.d !== '';

/** Where the zoom buttons aim: at the answer, which scenes mark with a diamond, while it is in view. */
function focusOf(marks, { frame, pixelOf }) {
  const answers = marks.filter(({ kind, shape }) => kind === 'points' && shape === 'diamond');
  const pixels = answers.flatMap(({ points }) => points.map(pixelOf));
  return pixels.find((pixel) => contains(frame, pixel)) ?? centreOf(frame);
}

/**
 * Turns a scene into SVG elements, for the screen and the PDF alike. `inside` is what lies in the `frame` and
 * moves with a pinch; `around` is the scales and the legend.
 * Options: `{ width, height, colors, decimalSep, fontSize, view?, quiet? }`.
 */
export function drawScene(scene, options) {
  const pen = penOf(options);
  if (scene.heat) return { inside: [], around: drawHeatMap(scene.heat, options, pen) };

  const legend = drawLegend(options.quiet ? [] : scene.marks, options, pen);
  const view = options.view ?? homeView(scene);
  const canvas = canvasOf(scene, view, { ...options, height: options.height - legend.height }, pen);
  const painted = scene.marks.map((mark) => PAINTERS[mark.kind](mark, pen.colorOf(mark.tone), canvas));
  const obstacles = painted.flatMap((mark) => mark.obstacles ?? []);
  // The marks that lie on top get the first choice of place.
  const labels = [...painted].reverse().flatMap((mark) => mark.labels ?? []);
  const inside = [
    ...drawGrid(scene, canvas, options, pen),
    ...painted.flatMap((mark) => mark.elements),
    ...drawLabels(labels, obstacles, canvas.frame, pen),
  ];
  return {
    frame: canvas.frame,
    focus: focusOf(scene.marks, canvas),
    inside: inside.filter(hasInk),
    around: [...drawScales(scene, canvas, options, pen), ...legend.elements],
  };
}
