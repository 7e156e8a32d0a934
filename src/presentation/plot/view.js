// A view is the window on a scene, `{ x: [low, high], y: [low, high] }`, in decades on a log axis.
// These functions are worklets because a pinch calls them on the UI thread.

// Doubles cannot tell the pixels of a narrower window apart.
const FINEST_SHARE = 1e-13;
const SMALLEST_SPAN = 1e-290;
const LARGEST_SPAN = 1e300;

export function isDrawable([low, high]) {
  'worklet';
  const finest = Math.max(SMALLEST_SPAN, FINEST_SHARE * Math.max(Math.abs(low), Math.abs(high)));
  return high - low >= finest && high - low <= LARGEST_SPAN;
}

function zoomRange([low, high], factor, share) {
  'worklet';
  const span = high - low;
  const pivot = low + share * span;
  return [pivot - (share * span) / factor, pivot + ((1 - share) * span) / factor];
}

function shiftRange([low, high], share) {
  'worklet';
  const shift = share * (high - low);
  return [low + shift, high + shift];
}

/** Magnifies by `factor` about a pixel of the frame, which keeps its place. */
export function zoomView(view, frame, factor, [left, top]) {
  'worklet';
  const x = zoomRange(view.x, factor, (left - frame.left) / frame.width);
  const y = zoomRange(view.y, factor, (frame.bottom - top) / frame.height);
  return isDrawable(x) && isDrawable(y) ? { x, y } : view;
}

/** Drags the picture by some pixels. */
export function panView(view, frame, [right, down]) {
  'worklet';
  return { x: shiftRange(view.x, -right / frame.width), y: shiftRange(view.y, down / frame.height) };
}

/** The transform, about the frame's centre, that makes a picture drawn for one view look like another. */
export function transformBetween(drawn, wanted, frame) {
  'worklet';
  const width = wanted.x[1] - wanted.x[0];
  const height = wanted.y[1] - wanted.y[0];
  const right = (drawn.x[0] - wanted.x[0] + (drawn.x[1] - wanted.x[1])) / 2;
  const down = (wanted.y[0] - drawn.y[0] + (wanted.y[1] - drawn.y[1])) / 2;
  return [
    { translateX: (right / width) * frame.width },
    { translateY: (down / height) * frame.height },
    { scaleX: (drawn.x[1] - drawn.x[0]) / width },
    { scaleY: (drawn.y[1] - drawn.y[0]) / height },
  ];
}
