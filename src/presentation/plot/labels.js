import { centreOf, frameOf } from './polylines.js';

const CELL = 4;
const GAP = 6;
const MOST_LABELS = 60;
// Where a label may stand from its point, the best place first.
const SIDES = [[0, -1], [0, 1], [-1, -1], [1, -1], [1, 1], [-1, 1], [1, 0], [-1, 0]]; // prettier-ignore

const cellAt = (x, y) => Math.floor(x / CELL) * 4096 + Math.floor(y / CELL);

function inkedCells(polylines) {
  const cells = new Set();
  for (const polyline of polylines) {
    for (let i = 1; i < polyline.length; i += 1) {
      const from = polyline[i - 1];
      const across = polyline[i][0] - from[0];
      const down = polyline[i][1] - from[1];
      const count = Math.ceil(Math.hypot(across, down) / CELL) || 1;
      for (let k = 0; k <= count; k += 1) {
        cells.add(cellAt(from[0] + (across * k) / count, from[1] + (down * k) / count));
      }
    }
  }
  return cells;
}

function inkUnder(box, cells) {
  let ink = 0;
  for (let x = box.left; x <= box.right; x += CELL) {
    for (let y = box.top; y <= box.bottom; y += CELL) if (cells.has(cellAt(x, y))) ink += 1;
  }
  return ink;
}

const overlap = (a, b) =>
  a.left < b.right + 2 && b.left < a.right + 2 && a.top < b.bottom && b.top < a.bottom;

const isWithin = (box, frame) =>
  box.left >= frame.left && box.right <= frame.right && box.top >= frame.top && box.bottom <= frame.bottom;

function boxesAround([x, y], width, height) {
  return SIDES.map(([across, down]) => {
    const gap = across && down ? GAP - 2 : GAP;
    const left = x - width / 2 + across * (width / 2 + gap);
    const top = y - height / 2 + down * (height / 2 + gap);
    return frameOf(left, top, left + width, top + height);
  });
}

/** Sets each label on the side of its point that covers the least ink. One with no free side is left out. */
export function drawLabels(labels, obstacles, frame, pen) {
  if (labels.length === 0) return [];
  const cells = inkedCells(obstacles);
  const taken = [];
  return labels.slice(0, MOST_LABELS).flatMap(({ text, color, pixel }) => {
    const free = boxesAround(pixel, pen.widthOf(text), pen.lineHeight).filter(
      (box) => isWithin(box, frame) && !taken.some((other) => overlap(box, other)),
    );
    if (free.length === 0) return [];
    const inks = free.map((box) => inkUnder(box, cells));
    const leastInk = Math.min(...inks);
    const box = free[inks.indexOf(leastInk)];
    taken.push(box);
    const label = pen.write(text, centreOf(box), { color, strong: true });
    return leastInk > 0 ? [pen.clear(box), label] : [label];
  });
}
