import { scaleLinear } from 'd3-scale';
import { isDrawable } from './view.js';

// A tick is `{ at, label }`, with `at` in the view's units and the label in rich text.

const LARGEST_PLAIN_POWER = 5;
const SMALLEST_PLAIN_POWER = -3;

const powerOf = (value) => Number(value.toExponential(2).split('e')[1]);

const localised = (digits, decimalSep) => digits.replace('.', decimalSep).replace('-', '−');

/** A number written down to the place of 10^`place`, in scientific notation when asked. */
function labelOf(value, place, isScientific, decimalSep) {
  if (value === 0) return '0';
  if (!isScientific) return localised(value.toFixed(Math.max(0, -place)), decimalSep);
  const [mantissa, power] = value.toExponential(Math.max(0, powerOf(value) - place)).split('e');
  const factor = localised(String(Number(mantissa)), decimalSep);
  return `${factor}×10$^{${Number(power)}}$`.replace(/^(−?)1×/, '$1');
}

const needsScientific = (value) =>
  powerOf(value) > LARGEST_PLAIN_POWER || powerOf(value) < SMALLEST_PLAIN_POWER;

/** A number to at most so many significant digits. */
export function shortLabel(value, digits, decimalSep) {
  const rounded = Number(value.toPrecision(digits));
  if (!needsScientific(rounded)) return localised(String(rounded), decimalSep);
  return labelOf(rounded, powerOf(rounded) - digits + 1, true, decimalSep);
}

function linearTicks(range, count, { integer, decimalSep }) {
  const values = scaleLinear(range, [0, 1]).ticks(count);
  if (values.length < 2) return linearTicks(range, count + 0.5, { integer, decimalSep });
  const place = Math.max(powerOf(values[1] - values[0]), integer ? 0 : -Infinity);
  const isScientific = needsScientific(Math.max(...values.map(Math.abs)));
  return values
    .filter((value) => !integer || Number.isInteger(value))
    .map((value) => ({ at: value, label: labelOf(value, place, isScientific, decimalSep) }));
}

function logTicks([low, high], count, { decimalSep }) {
  const spansDecades = Math.floor(high) > Math.ceil(low);
  const values = [10 ** low, 10 ** high];
  if (spansDecades || !isDrawable(values)) {
    const decades = linearTicks([low, high], count, { integer: true, decimalSep });
    return decades.map(({ at }) => ({ at, label: `10$^{${at}}$` }));
  }
  return linearTicks(values, count, { decimalSep }).map(({ at, label }) => ({ at: Math.log10(at), label }));
}

/**
 * The most ticks, up to about one in `spacing` pixels, whose labels keep apart along `length` pixels.
 * `extentOf(label)` is the room that a label needs along the axis.
 */
export function ticksOf(axis, range, { length, spacing, extentOf, decimalSep }) {
  const pixelsPerUnit = length / (range[1] - range[0]);
  const areApart = (a, b) => (b.at - a.at) * pixelsPerUnit >= (extentOf(a.label) + extentOf(b.label)) / 2;
  let ticks = [];
  for (let count = Math.max(2, Math.round(length / spacing)); count >= 1; count -= 1) {
    ticks = (axis.log ? logTicks : linearTicks)(range, count, { integer: axis.integer, decimalSep });
    if (ticks.slice(1).every((tick, i) => areApart(ticks[i], tick))) return ticks;
  }
  return ticks.reduce(
    (kept, tick) => (areApart(kept[kept.length - 1], tick) ? [...kept, tick] : kept),
    [ticks[0]],
  );
}
