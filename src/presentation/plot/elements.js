import { pathOf } from './polylines.js';

// A drawing is a list of SVG elements as plain data, which the screen and the PDF each turn into their own.

const DASHES = { dashed: '6 5', dotted: '0.5 4.5' };

const circle = (r) => `m${-r},0a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0`;
const OUTLINES = {
  circle,
  ring: circle,
  square: (r) => `m${-r},${-r}h${2 * r}v${2 * r}h${-2 * r}z`,
  diamond: (r) => `m0,${-r - 2.5}l${r + 2.5},${r + 2.5} ${-r - 2.5},${r + 2.5} ${-r - 2.5},${-r - 2.5}z`,
};

export const element = (tag, attributes, children) => ({ tag, attributes, children });

export const strokeOf = (polylines, color, { width = 1, dash, opacity } = {}) =>
  element('path', {
    d: pathOf(polylines),
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeOpacity: opacity,
    strokeDasharray: DASHES[dash],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  });

export const fillOf = (polygons, color, opacity) =>
  element('path', { d: pathOf(polygons), fill: color, fillOpacity: opacity });

export const boxOf = ({ left, top, width, height }, paint) =>
  element('rect', { x: left, y: top, width, height, ...paint });

export function symbolsOf(pixels, shape, color, radius = 4) {
  const outline = OUTLINES[shape](radius);
  const d = pixels.map(([x, y]) => `M${x.toFixed(1)},${y.toFixed(1)}${outline}`).join('');
  const paint = shape === 'ring' ? { fill: 'none', stroke: color, strokeWidth: 1.75 } : { fill: color };
  return element('path', { d, ...paint });
}
