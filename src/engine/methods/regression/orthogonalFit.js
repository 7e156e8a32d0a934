// Solving the normal equations as they stand squares the problem's condition, which with years as x leaves no
// digit right. In polynomials that are orthogonal over the points, the same equations are diagonal.
import { coordinatesOf } from '../data/points.js';
import { plusMultiple, timesFactor } from '../data/polynomials.js';
import { dot, sortedBy } from '../vectors.js';

/** The multiple of a basis polynomial that comes closest to these heights. */
const shareOf = (heights, { onPoints, norm }, ar) => ar.div(dot(onPoints, heights, ar), norm);

/** Among very uneven x, rounding lets the lower polynomials back into a new one. This takes them out again. */
function* purified(heights, basis, ar) {
  if (heights.every((height) => ar.isZero(height) || ar.isSound(height))) return heights;
  let pure = heights;
  for (const lower of basis) {
    yield;
    pure = plusMultiple(pure, ar.neg(shareOf(pure, lower, ar.verbatim)), lower.heights, ar);
  }
  return heights.map((height, i) => (ar.isZero(height) ? height : pure[i]));
}

/**
 * Forsythe's polynomials pₖ₊₁ = (x − αₖ)pₖ − βₖpₖ₋₁, orthogonal over `xs`. Each has its `coefficients`, its
 * `norm` Σpₖ(xᵢ)², and its `heights` at `xs` and then at the `further` places.
 */
function* orthogonalBasis(xs, further, degree, ar) {
  // Distances from one of the points are exact, where those from their mean would be rounded.
  const centre = sortedBy((x) => x, xs, ar)[Math.floor(xs.length / 2)];
  const offsets = [...xs, ...further].map((x) => ar.sub(x, centre));
  const basis = [];
  let heights = offsets.map(() => ar.one);
  let coefficients = [ar.one];
  for (let k = 0; ; k++) {
    const onPoints = heights.slice(0, xs.length);
    const p = { coefficients, heights, onPoints, norm: dot(onPoints, onPoints, ar) };
    yield;
    heights = heights.map((height, i) => ar.mul(offsets[i], height));
    const alpha = ar.add(centre, shareOf(heights, p, ar));
    const beta = k > 0 ? ar.div(p.norm, basis[k - 1].norm) : ar.zero;
    basis.push({ ...p, alpha, beta });
    if (k === degree) return basis;
    const earlier = basis[k - 1]?.coefficients ?? [];
    coefficients = plusMultiple(timesFactor(coefficients, alpha, ar), ar.neg(beta), earlier, ar);
    for (const lower of basis.slice(-2).reverse()) {
      yield;
      heights = plusMultiple(heights, ar.neg(shareOf(heights, lower, ar)), lower.heights, ar);
    }
    heights = yield* purified(heights, basis, ar);
  }
}

/** The least-squares polynomial, as the sum of a `share` of each polynomial of its `basis`. */
export function* orthogonalFit({ points, degree, at }, ar) {
  const { xs, ys } = coordinatesOf(points);
  const basis = yield* orthogonalBasis(xs, at ? [at] : [], degree, ar);
  const shares = [];
  let coefficients = basis.map(() => ar.zero);
  let fits = basis[0].heights.map(() => ar.zero);
  let residuals = ys;
  for (const p of basis) {
    yield;
    const share = shareOf(residuals, p, ar);
    shares.push(share);
    coefficients = plusMultiple(coefficients, share, p.coefficients, ar);
    fits = plusMultiple(fits, share, p.heights, ar);
    residuals = ys.map((y, i) => ar.sub(y, fits[i]));
  }
  return { basis, shares, coefficients, fits, residuals, value: at && fits[points.length] };
}
