import { convert } from '../../arithmetic/index.js';
import { placeHeldBy } from '../../run/digits.js';

const SPARE_DIGITS = 5;
const SOUND_ULPS = 1000;

/**
 * The arithmetic `ar`, with each `value` followed by its `shadow`: the same work done in `fine`.
 * The shadow tells a small difference from rounding noise, which becomes 0 before it can spread, and in the
 * end it tells which digits of the value hold.
 */
export function shadowed(ar, fine) {
  const negligible = fine.from(`1e-${ar.digits + SPARE_DIGITS}`);
  const slight = fine.mul(convert(ar.epsilon, ar, fine), fine.from(SOUND_ULPS));
  const isWithin = (part, share, whole) => fine.lt(fine.abs(part), fine.abs(fine.mul(whole, share)));

  const from = (number) => ({ value: ar.from(number), shadow: fine.from(number) });
  const zero = from(0);
  const unary = (name) => (a) => ({ value: ar[name](a.value), shadow: fine[name](a.shadow) });
  const binary = (name) => (a, b) => ({
    value: ar[name](a.value, b.value),
    shadow: fine[name](a.shadow, b.shadow),
  });
  const cancelling = (operation) => (a, b) => {
    const outcome = operation(a, b);
    return isWithin(outcome.shadow, negligible, a.shadow) ? zero : outcome;
  };
  const errorOf = ({ value, shadow }) => fine.abs(fine.sub(convert(value, ar, fine), shadow));

  return {
    from,
    zero,
    one: from(1),
    two: from(2),
    add: cancelling(binary('add')),
    sub: cancelling(binary('sub')),
    mul: binary('mul'),
    div: binary('div'),
    neg: unary('neg'),
    abs: unary('abs'),
    sqrt: unary('sqrt'),
    lt: (a, b) => ar.lt(a.value, b.value),
    isZero: (a) => ar.isZero(a.value),
    /** Sums and products that keep their noise, for measuring it. */
    verbatim: { zero, add: binary('add'), mul: binary('mul'), div: binary('div') },
    /** Whether rounding has cost a value no more than its last few digits. */
    isSound: (a) => isWithin(errorOf(a), slight, a.shadow),
    decimalsOf: (a) => placeHeldBy(errorOf(a), fine),
    corrected: (a) => convert(a.shadow, fine, ar),
  };
}
