import { palettes } from '../../theme/palettes.js';
import { escapeHtml } from '../typeset/escapeHtml.js';
import { drawScene } from './drawScene.js';

const hyphenated = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const shortened = (value) => (typeof value === 'number' ? Number(value.toFixed(2)) : value);

function markupOf({ tag, attributes, children = [] }) {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${hyphenated(name)}="${shortened(value)}"`);
  const content = typeof children === 'string' ? escapeHtml(children) : children.map(markupOf).join('');
  return `<${tag}${written.join('')}>${content}</${tag}>`;
}

/** A scene as inline SVG, for paper. */
export function sceneSvg(scene, { width, height, decimalSep, fontSize = 10 }) {
  const { inside, around } = drawScene(scene, {
    width,
    height,
    decimalSep,
    fontSize,
    colors: palettes.light,
  });
  const content = [...inside, ...around].map(markupOf).join('');
  return `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}
