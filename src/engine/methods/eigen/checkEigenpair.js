import { convert } from '../../arithmetic/index.js';
import { exponentOf } from '../../run/digits.js';
import { shownNumber } from '../../run/shownNumber.js';
import { accuracyOf } from '../linear/accuracy.js';
import { finerSystem } from '../linear/finerSystem.js';
import { residualOf } from '../linear/matrices.js';
import { normOf, placeOfLargest } from '../vectors.js';
import { nearestPair, scaledAt } from './eigenpairs.js';
import { standingOf } from './standing.js';

const RADIUS_DECIMALS = 8;
// Entries with no pattern, which a matrix is unlikely to treat as special.
const UNEVEN_START = ['1', '0.37', '-0.61', '0.83', '0.19', '-0.47', '0.71', '-0.29', '0.53', '0.97'];

function warnOfStanding({ standing, radius }, { status, result }, fine, warn) {
  const rounded = shownNumber(radius, { digits: RADIUS_DECIMALS, arithmetic: fine.name, rounding: 'round' });
  const numerals = { radius: fine.toText(fine.from(rounded)) };
  if (standing === 'tied') warn({ key: 'eigen.tied', numerals, hint: { key: 'eigen.needsDominant' } });
  if (standing !== 'smaller' || status !== 'converged') return;
  warn({
    key: 'eigen.smaller',
    numerals,
    hint: { key: 'eigen.tryAnotherStart' },
    offer: { key: 'eigen.useAnotherStart', inputs: { x0: UNEVEN_START.slice(0, result.eigenvector.length) } },
  });
}

/** The accuracy of `values` without a reference eigenpair: `decimals` marks every digit as unconfirmed. */
const getUnconfirmedAccuracy = (values, ar) => ({
  verdict: { key: 'eigen.check.unconfirmed', isDoubt: true },
  decimals: values.map((value) => -1 - Math.max(0, exponentOf(value, ar))),
});

/** Reports the residual, the correct decimals of each value, and whether the eigenvalue is dominant. */
export function* checkEigenpair({ A }, run, work) {
  const { ar, warn } = work;
  const { eigenvalue, eigenvector } = run.result;
  const { fine, A: fineMatrix } = finerSystem({ A }, work);
  const convertToFine = (value) => convert(value, ar, fine);
  const estimate = { eigenvalue: convertToFine(eigenvalue), eigenvector: eigenvector.map(convertToFine) };
  const reference = yield* nearestPair(fineMatrix, estimate, fine);
  const dominance = yield* standingOf(reference.eigenvalue, fineMatrix, fine);
  warnOfStanding(dominance, run, fine, warn);

  const scaledVector = eigenvector.map((entry) => ar.mul(eigenvalue, entry));
  const residual = normOf(residualOf({ A, b: scaledVector }, eigenvector, ar), ar);
  const values = [eigenvalue, ...eigenvector];
  const referenceVector = scaledAt(placeOfLargest(eigenvector, ar), reference.eigenvector, fine);
  const referenceValues = [reference.eigenvalue, ...referenceVector];
  yield;
  const { verdict, decimals } =
    reference.isSharp && referenceValues.every(fine.isFinite)
      ? yield* accuracyOf(values, referenceValues, { ar, fine, precision: run.precision })
      : getUnconfirmedAccuracy(values, ar);
  const isDominant = run.status === 'converged' && dominance.standing === 'dominant';
  return {
    check: [
      { key: 'eigen.check.residual', values: { residual } },
      verdict,
      ...(isDominant ? [{ key: 'eigen.check.dominant' }] : []),
    ],
    facts: { decimals, isDominant },
  };
}
