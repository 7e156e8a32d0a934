import { normOf } from '../linear/matrices.js';
import { spectrumOf } from './spectrum.js';

// Shares of the spectral radius: sizes this close are equal, and eigenvalues this far apart are distinct.
const SAME_SIZE = 1e-11;
const SURELY_DISTINCT = 1e-2;
// Rounding blurs a double eigenvalue by about √ε, which would otherwise hide its tie with a distinct one.
const SAME_SIZE_IF_BLURRED = 5e-7;
const BLURS_APART = 10;

const sizeOf = ({ re, im }) => Math.hypot(re, im);

/**
 * Where a real eigenvalue stands among all those of A. Gives the spectral `radius`, and the `standing`:
 * "dominant", "smaller" than the dominant one, or "tied" when A has none because several share the largest size.
 */
export function* standingOf(eigenvalue, A, ar) {
  const scale = normOf(A.flat(), ar);
  const toDouble = (value) => ar.toNumber(ar.div(value, scale));
  const spectrum = yield* spectrumOf(A.map((row) => row.map(toDouble)));
  const radius = Math.max(...spectrum.map(sizeOf));
  if (radius === 0) return { standing: 'dominant', radius: ar.zero };
  const largest = (share) => spectrum.filter((other) => sizeOf(other) >= radius * (1 - share));
  const gapsTo = (value, others) => others.map(({ re, im }) => Math.hypot(re - value, im) / radius);

  // Rounding scatters a repeated eigenvalue around its place, and the nearest copy shows how widely.
  const blur = Math.min(...gapsTo(toDouble(eigenvalue), spectrum));
  const within = Math.min(BLURS_APART * blur + SAME_SIZE, SURELY_DISTINCT);
  const leads = (value) =>
    gapsTo(value, largest(SAME_SIZE)).every((gap) => gap <= within) &&
    gapsTo(value, largest(SAME_SIZE_IF_BLURRED)).every((gap) => gap <= SURELY_DISTINCT);
  return {
    standing: leads(toDouble(eigenvalue)) ? 'dominant' : leads(largest(0)[0].re) ? 'smaller' : 'tied',
    radius: ar.mul(ar.from(radius), scale),
  };
}
