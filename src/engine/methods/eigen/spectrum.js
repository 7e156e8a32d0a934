import { complexOver } from '../../arithmetic/complex.js';
import { double } from '../../arithmetic/double.js';
import { columnOf } from '../linear/matrices.js';
import { normOf } from '../vectors.js';

const BALANCING_SWEEPS = 8;
const MOST_ROUNDS = 80;
const ROUNDS_TO_A_JOLT = 10;

const { add, sub, mul, div, sqrt, modulus, two } = complexOver(double);
const real = (re) => ({ re, im: 0 });
const conjugate = ({ re, im }) => ({ re, im: -im });

// Evens out each row against its column. That keeps the eigenvalues, and large entries from swamping small ones.
function balance(A) {
  for (let sweep = 0; sweep < BALANCING_SWEEPS * A.length; sweep++) {
    const i = sweep % A.length;
    const sizeOf = (line) => Math.hypot(...line.filter((_, j) => j !== i)) || Math.abs(line[i]);
    const factor = Math.sqrt(sizeOf(A[i]) / sizeOf(columnOf(A, i)));
    if (!factor || !Number.isFinite(factor)) continue;
    for (const row of A) row[i] *= factor;
    A[i] = A[i].map((entry) => entry / factor);
  }
  return A;
}

/** The eigenvalue of the last 2×2 block that is nearer to its corner. */
function wilkinsonShift(H) {
  const [[a, b], [c, d]] = H.slice(-2).map((row) => row.slice(-2));
  const half = div(sub(a, d), two);
  const root = sqrt(add(mul(half, half), mul(b, c)));
  const [one, other] = [add(half, root), sub(half, root)];
  return add(d, modulus(one) < modulus(other) ? one : other);
}

const rotated = (p, q, c, s) => [add(mul(c, p), mul(s, q)), sub(mul(conjugate(c), q), mul(conjugate(s), p))];

/** Factors H − shift·I = QR by Givens rotations, and makes H = RQ + shift·I. */
function qrStep(H, shift) {
  const rotations = [];
  H.forEach((row, i) => (row[i] = sub(row[i], shift)));
  for (let k = 0; k < H.length; k++) {
    for (let i = k + 1; i < H.length; i++) {
      if (modulus(H[i][k]) === 0) continue;
      const length = Math.hypot(modulus(H[k][k]), modulus(H[i][k]));
      const [c, s] = [H[k][k], H[i][k]].map(({ re, im }) => ({ re: re / length, im: im / length }));
      for (let j = k; j < H.length; j++)
        [H[k][j], H[i][j]] = rotated(H[k][j], H[i][j], conjugate(c), conjugate(s));
      rotations.push({ k, i, c, s });
    }
  }
  for (const { k, i, c, s } of rotations)
    for (const row of H) [row[k], row[i]] = rotated(row[k], row[i], c, s);
  H.forEach((row, i) => (row[i] = add(row[i], shift)));
}

/** A task that gives all the eigenvalues `{ re, im }` of a matrix of doubles, by the shifted QR algorithm. */
export function* spectrumOf(A) {
  const balanced = balance(A.map((row) => [...row]));
  const negligible = double.epsilon * normOf(balanced.flat(), double);
  const H = balanced.map((row) => row.map(real));
  const eigenvalues = [];
  while (H.length) {
    for (let round = 1; round <= MOST_ROUNDS; round++) {
      const coupling = normOf(H.at(-1).slice(0, -1).map(modulus), double);
      if (coupling <= negligible) break;
      // A matrix as symmetric as a permutation leaves the usual shift with no side to prefer.
      const jolt = round % ROUNDS_TO_A_JOLT ? 0 : coupling;
      qrStep(H, add(wilkinsonShift(H), { re: jolt, im: jolt / 2 }));
      yield;
    }
    eigenvalues.push(H.pop().pop());
    for (const row of H) row.pop();
  }
  return eigenvalues;
}
