import { normOf } from '../vectors.js';
import { spectrumOf } from './spectrum.js';

// Shares of the spectral radius. Rounding scatters an eigenvalue that is repeated m times by about ᵐ√ε.
const SAME_SIZE = 1e-11;
const SAME_SIZE_IF_SCATTERED = 5e-7;
const WIDEST_SCATTER = 5e-4;
const FARTHEST_ESTIMATE = 1e-2;
const BLURS_APART = 10;

const sizeOf = ({ re, im }) => Math.hypot(re, im);

function standingIn(spectrum, radius, eigenvalue) {
  const largest = (share) => spectrum.filter((other) => sizeOf(other) >= radius * (1 - share));
  const gapsTo = (value, others) => others.map(({ re, im }) => Math.hypot(re - value, im) / radius);
  const spread = gapsTo(largest(0)[0].re, largest(SAME_SIZE_IF_SCATTERED));
  if (spread.some((gap) => gap > WIDEST_SCATTER)) return 'tied';
  // The nearest copy of a repeated eigenvalue shows how far off its other copies may be.
  const blur = Math.min(...gapsTo(eigenvalue, spectrum));
  const within = Math.min(BLURS_APART * blur + SAME_SIZE, FARTHEST_ESTIMATE);
  return gapsTo(eigenvalue, largest(SAME_SIZE)).every((gap) => gap <= within) ? 'dominant' : 'smaller';
}

/**
 * Where a real eigenvalue stands among all those of A. Gives the spectral `radius`, and the `standing`:
 * "dominant", "smaller" than the dominant one, or "tied" when A has none because several share the largest size.
 */
export function* standingOf(eigenvalue, A, ar) {
  const scale = normOf(A.flat(), ar);
  const toDouble = (value) => ar.toNumber(ar.div(value, scale));
  const spectrum = yield* spectrumOf(A.map((row) => row.map(toDouble)));
  const radius = Math.max(...spectrum.map(sizeOf));
  return {
    standing: standingIn(spectrum, radius, toDouble(eigenvalue)),
    radius: ar.mul(ar.from(radius), scale),
  };
}
