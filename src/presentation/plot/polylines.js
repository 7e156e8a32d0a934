import { line } from 'd3-shape';

// A polyline is a list of pixels, `[left, top]`.

const SAMPLE_SPACING = 2;
const SUSPECT_RISE = 6;
const HALVINGS = 18;
// Far outside any frame, yet small enough to clip without overflow.
const FAR = 1e18;

const toPath = line().digits(1);

export const pathOf = (polylines) => polylines.map((polyline) => toPath(polyline)).join('');

export const isPlaced = (pixel) => Number.isFinite(pixel[0]) && Number.isFinite(pixel[1]);

export const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

export const frameOf = (left, top, right, bottom) => ({
  left,
  top,
  right,
  bottom,
  width: right - left,
  height: bottom - top,
});

export const centreOf = (box) => [box.left + box.width / 2, box.top + box.height / 2];

export const contains = (frame, pixel) =>
  pixel[0] >= frame.left && pixel[0] <= frame.right && pixel[1] >= frame.top && pixel[1] <= frame.bottom;

/** The last pixel at which the curve is defined, on the way from `inside` to the column `outside`. */
function edgeOf(pixelAt, inside, outside) {
  for (let i = 0; i < HALVINGS; i += 1) {
    const middle = pixelAt((inside[0] + outside) / 2);
    if (isPlaced(middle)) inside = middle;
    else outside = middle[0];
  }
  return inside;
}

/** The pixels on either side of a pole or jump. A steep stretch has none: its rise shrinks as it is halved. */
function breakBetween(pixelAt, before, after) {
  const rise = Math.abs(after[1] - before[1]);
  if (rise < SUSPECT_RISE) return null;
  for (let i = 0; i < HALVINGS; i += 1) {
    const middle = pixelAt((before[0] + after[0]) / 2);
    if (!isPlaced(middle)) return [edgeOf(pixelAt, before, middle[0]), edgeOf(pixelAt, after, middle[0])];
    if (Math.abs(middle[1] - before[1]) > Math.abs(after[1] - middle[1])) after = middle;
    else before = middle;
    if (Math.abs(after[1] - before[1]) < rise / 3) return null;
  }
  return [before, after];
}

/** Samples a curve between two columns of pixels, in one polyline for each unbroken stretch. */
export function sampleCurve(pixelAt, left, right) {
  const count = Math.max(1, Math.ceil((right - left) / SAMPLE_SPACING));
  let previous = pixelAt(left);
  const polylines = isPlaced(previous) ? [[previous]] : [];
  for (let i = 1; i <= count; i += 1) {
    const pixel = pixelAt(left + ((right - left) * i) / count);
    const current = polylines[polylines.length - 1];
    if (isPlaced(previous) && isPlaced(pixel)) {
      const ends = breakBetween(pixelAt, previous, pixel);
      current.push(ends ? ends[0] : pixel);
      if (ends) polylines.push([ends[1], pixel]);
    } else if (isPlaced(previous)) current.push(edgeOf(pixelAt, previous, pixel[0]));
    else if (isPlaced(pixel)) polylines.push([edgeOf(pixelAt, pixel, previous[0]), pixel]);
    previous = pixel;
  }
  return polylines;
}

/** Of neighbours in one column of pixels only the first, highest, lowest and last can be seen. */
export function thin(polyline) {
  const kept = [];
  for (let first = 0, next = 0; first < polyline.length; first = next) {
    const column = Math.round(polyline[first][0]);
    let highest = first;
    let lowest = first;
    for (; next < polyline.length && Math.round(polyline[next][0]) === column; next += 1) {
      if (polyline[next][1] < polyline[highest][1]) highest = next;
      if (polyline[next][1] > polyline[lowest][1]) lowest = next;
    }
    const seen = new Set([first, Math.min(highest, lowest), Math.max(highest, lowest), next - 1]);
    for (const index of seen) kept.push(polyline[index]);
  }
  return kept;
}

/** Liang and Barsky's clipping. An end that is inside is returned as it came. */
function clipSegment(from, to, frame) {
  const start = [clamp(from[0], -FAR, FAR), clamp(from[1], -FAR, FAR)];
  const run = [clamp(to[0], -FAR, FAR) - start[0], clamp(to[1], -FAR, FAR) - start[1]];
  let enter = 0;
  let leave = 1;
  for (let axis = 0; axis < 2; axis += 1) {
    const near = ((axis ? frame.top : frame.left) - start[axis]) / run[axis];
    const far = ((axis ? frame.bottom : frame.right) - start[axis]) / run[axis];
    if (Math.min(near, far) > enter) enter = Math.min(near, far);
    if (Math.max(near, far) < leave) leave = Math.max(near, far);
  }
  if (enter > leave) return null;
  const at = (share) => [
    clamp(start[0] + share * run[0], frame.left, frame.right),
    clamp(start[1] + share * run[1], frame.top, frame.bottom),
  ];
  return [contains(frame, from) ? from : at(enter), contains(frame, to) ? to : at(leave)];
}

function visiblePart(from, to, frame) {
  if (!contains(frame, to)) return clipSegment(from, to, frame);
  // Measuring from the end that is inside keeps the digits that a far end would swamp.
  return contains(frame, from) ? [from, to] : clipSegment(to, from, frame).reverse();
}

/** Cuts polylines to the frame. Left to a clip path, a dashed line a million pixels long would stall the renderer. */
export function clip(polylines, frame) {
  const pieces = [];
  for (const polyline of polylines) {
    let piece = [];
    for (let i = 1; i < polyline.length; i += 1) {
      const part = visiblePart(polyline[i - 1], polyline[i], frame);
      if (!part) continue;
      if (piece[piece.length - 1] === part[0]) piece.push(part[1]);
      else pieces.push((piece = part));
    }
  }
  return pieces;
}
