import { arithmeticOf, convert } from '../arithmetic/index.js';

const DECADES_A_STEP = 3;
const MOST_STEPS = 30;
const LEAST_SHRINKING = '1.5';
const FEWEST_VALUES = 4;
// Changes vanish, and do not merely dwindle, if they shrink briskly at each step or very far in all.
const CLEAR_SHRINKING = { aStep: 5, inAll: 1e5 };
// A logarithm, the slowest of poles, gains as much with each step as with the one before.
const LEAST_GAIN = '0.9';
const GROWING_STEPS = 4;
const SETTLED_SHARE = '1e-70';
const AGREEING_SHARE = '1e-9';

/** Aitken's Δ²: the limit of values whose changes shrink geometrically. */
function accelerated(values, ar) {
  const [first, second, third] = values.slice(-3);
  const [earlier, later] = [ar.sub(second, first), ar.sub(third, second)];
  const limit = ar.sub(third, ar.div(ar.mul(later, later), ar.sub(later, earlier)));
  return ar.le(ar.abs(limit), ar.abs(later)) ? ar.zero : limit;
}

function* keepsGrowing(heightAt, ar) {
  let [size, gain] = [ar.abs(heightAt(1)), ar.zero];
  for (let step = 2; step <= GROWING_STEPS && ar.isFinite(size); step++) {
    yield;
    const next = ar.abs(heightAt(step));
    if (!ar.gt(ar.sub(next, size), ar.mul(gain, ar.from(LEAST_GAIN)))) return false;
    [size, gain] = [next, ar.sub(next, size)];
  }
  return ar.sign(size) > 0;
}

function* approach(heightAt, ar) {
  const values = [heightAt(1), heightAt(2)];
  const changeAt = (index) => ar.abs(ar.sub(values.at(index), values.at(index - 1)));
  const hasShrunk = (change, earlier, factor) => ar.le(ar.mul(change, ar.from(factor)), earlier);
  if (values.every((value) => Number.isNaN(ar.sign(value)))) return { isOutside: true };
  while (values.length < MOST_STEPS) {
    if (ar.le(changeAt(-1), ar.mul(ar.abs(values.at(-1)), ar.from(SETTLED_SHARE)))) {
      return ar.isFinite(values.at(-1)) ? { value: values.at(-1) } : { isUnbounded: true };
    }
    yield;
    const next = heightAt(values.length + 1);
    if (!hasShrunk(ar.abs(ar.sub(next, values.at(-1))), changeAt(-1), LEAST_SHRINKING)) break;
    values.push(next);
  }
  const clearly = Math.min(CLEAR_SHRINKING.aStep ** (values.length - 2), CLEAR_SHRINKING.inAll);
  if (values.length >= FEWEST_VALUES && hasShrunk(changeAt(-1), changeAt(1), clearly))
    return { value: accelerated(values, ar) };
  return { isUnbounded: yield* keepsGrowing(heightAt, ar) };
}

/**
 * What f does as it nears x from the `sides` (−1, 1) where it is defined, starting well within `room`, at 96 digits.
 * Gives `{ value }` for a finite limit, else `{ isUnbounded }`.
 */
export function* limitAt(f, x, ar, { sides = [-1, 1], room = ar.one } = {}) {
  const scale = ar.isZero(x) ? room : ar.min(ar.abs(x), room);
  const fine = arithmeticOf('hp96');
  const [centre, reach] = [x, scale].map((part) => convert(part, ar, fine));
  const heightFrom = (side) => (step) =>
    f.over(fine).at(fine.add(centre, fine.mul(reach, fine.from(`${side}e-${step * DECADES_A_STEP}`))));
  const found = [];
  for (const side of sides) {
    const finding = yield* approach(heightFrom(side), fine);
    if (!finding.isOutside) found.push(finding);
  }
  if (!found.length || found.some(({ value }) => !value))
    return { isUnbounded: found.some((side) => side.isUnbounded) };
  const [one, other] = [found[0].value, found.at(-1).value];
  const agree = fine.le(
    fine.abs(fine.sub(one, other)),
    fine.mul(fine.max(fine.abs(one), fine.from(AGREEING_SHARE)), fine.from(AGREEING_SHARE)),
  );
  return agree ? { value: convert(one, fine, ar) } : { isUnbounded: false };
}
