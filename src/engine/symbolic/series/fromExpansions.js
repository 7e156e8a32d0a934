import { termExpr } from '../asymptotics/expand.js';
import { expansionOf, knownGrowth } from '../asymptotics/index.js';
import { iteratedLogarithm, logOf, multiplyScales, scalePower } from '../asymptotics/scales.js';
import { ONE, TooLarge, ZERO, div, has, isInteger, mul, neg, pow, same, valueAt } from '../core/index.js';
import { realApproaches } from '../limits/index.js';

// A term smaller than this power, such as e^(−1/x²), adds nothing to any coefficient.
const FLAT_BEYOND = 1000;

/** The coefficients that an expansion along one approach gives, when all its terms are whole powers. */
function coefficientsAlong(f, at, order) {
  const { terms, error } = expansionOf(f, at, 2 * order + 2);
  const powerOfGap = (k) => scalePower(iteratedLogarithm(0), -k);
  const orderOf = (scale) => (knownGrowth(scale) === 0 ? ZERO : neg(logOf(scale)[0].c));
  const isBeyond = (scale, k) => knownGrowth(multiplyScales(scale, powerOfGap(-k))) === -1;
  if (!terms) return null;
  const coefficients = new Array(order + 1).fill(ZERO);
  for (const { c, scale } of terms.filter((term) => !isBeyond(term.scale, FLAT_BEYOND))) {
    const k = orderOf(scale);
    const coefficient = div(termExpr({ c: ONE, scale }, { ...at, point: ZERO }), pow(at.x, k));
    if (!isInteger(k) || k.n < 0n || has(mul(c, coefficient), at.x)) return null;
    if (k.n <= order) coefficients[valueAt(k)] = mul(c, coefficient);
  }
  if (error && !isBeyond(error, order)) throw new TooLarge();
  return coefficients;
}

/** Taylor coefficients of a function whose parts have none, such as cos √x; null when it has none either. */
export function coefficientsFromExpansions(f, x, center, order) {
  const [first, second = first] = realApproaches(f, x, center, 'both').map((at) =>
    coefficientsAlong(f, at, order),
  );
  return first && second && first.every((c, k) => same(c, second[k])) ? first : null;
}
