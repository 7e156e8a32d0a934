import { arithmeticOf, convert } from '../arithmetic/index.js';

const DECADES_A_STEP = 3;
const MOST_STEPS = 30;
const LEAST_SHRINKING = 5;
const FEWEST_VALUES = 4;
const SETTLED_SHARE = '1e-70';
const AGREEING_SHARE = '1e-9';

/** Aitken's Δ²: the limit of values whose changes shrink geometrically. */
function accelerated(values, ar) {
  const [first, second, third] = values.slice(-3);
  const [earlier, later] = [ar.sub(second, first), ar.sub(third, second)];
  const limit = ar.sub(third, ar.div(ar.mul(later, later), ar.sub(later, earlier)));
  return ar.le(ar.abs(limit), ar.abs(later)) ? ar.zero : limit;
}

function approach(heightAt, ar) {
  const values = [heightAt(1), heightAt(2)];
  const changeAt = (index) => ar.abs(ar.sub(values.at(index), values.at(index - 1)));
  if (values.every((value) => Number.isNaN(ar.sign(value)))) return { isOutside: true };
  while (values.length < MOST_STEPS) {
    if (ar.le(changeAt(-1), ar.mul(ar.abs(values.at(-1)), ar.from(SETTLED_SHARE)))) {
      return ar.isFinite(values.at(-1)) ? { value: values.at(-1) } : { isUnbounded: true };
    }
    const next = heightAt(values.length + 1);
    if (!ar.le(ar.mul(ar.abs(ar.sub(next, values.at(-1))), ar.from(LEAST_SHRINKING)), changeAt(-1))) break;
    values.push(next);
  }
  if (values.length >= FEWEST_VALUES) return { value: accelerated(values, ar) };
  const sizes = [1, 2, 3, 4].map((step) => ar.abs(heightAt(step)));
  const keepsGrowing = sizes
    .slice(1)
    .every((size, index) => ar.ge(size, ar.mul(sizes[index], ar.from('1.1'))));
  return { isUnbounded: keepsGrowing };
}

/**
 * What f does as it nears x from the `sides` (−1, 1) where it is defined, starting `scale` away, at 96 digits.
 * Gives `{ value }` for a finite limit, else `{ isUnbounded }`.
 */
export function limitAt(
  f,
  x,
  ar,
  { sides = [-1, 1], scale = ar.isZero(x) ? ar.one : ar.min(ar.abs(x), ar.one) } = {},
) {
  const fine = arithmeticOf('hp96');
  const [centre, reach] = [x, scale].map((part) => convert(part, ar, fine));
  const heightFrom = (side) => (step) =>
    f.over(fine).at(fine.add(centre, fine.mul(reach, fine.from(`${side}e-${step * DECADES_A_STEP}`))));
  const found = sides.map((side) => approach(heightFrom(side), fine)).filter(({ isOutside }) => !isOutside);
  if (!found.length || found.some(({ value }) => !value))
    return { isUnbounded: found.some((side) => side.isUnbounded) };
  const [one, other] = [found[0].value, found.at(-1).value];
  const agree = fine.le(
    fine.abs(fine.sub(one, other)),
    fine.mul(fine.max(fine.abs(one), fine.from(AGREEING_SHARE)), fine.from(AGREEING_SHARE)),
  );
  return agree ? { value: convert(one, fine, ar) } : { isUnbounded: false };
}
