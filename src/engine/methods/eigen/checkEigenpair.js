import { convert } from '../../arithmetic/index.js';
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

/** The residual, the digits that hold, and whether the eigenvalue is the dominant one. */
export function* checkEigenpair({ A }, run, work) {
  const { ar, warn } = work;
  const { eigenvalue, eigenvector } = run.result;
  const { fine, ...finer } = finerSystem({ A }, work);
  const carry = (value) => convert(value, ar, fine);
  const estimate = { eigenvalue: carry(eigenvalue), eigenvector: eigenvector.map(carry) };
  const truth = yield* nearestPair(finer.A, estimate, fine);
  const rank = yield* standingOf(truth.eigenvalue, finer.A, fine);
  warnOfStanding(rank, run, fine, warn);

  const stretched = eigenvector.map((entry) => ar.mul(eigenvalue, entry));
  const residual = normOf(residualOf({ A, b: stretched }, eigenvector, ar), ar);
  const truths = [truth.eigenvalue, ...scaledAt(placeOfLargest(eigenvector, ar), truth.eigenvector, fine)];
  yield;
  const { verdict, decimals } =
    truth.isSharp && truths.every(fine.isFinite)
      ? yield* accuracyOf([eigenvalue, ...eigenvector], truths, { ar, fine, precision: run.precision })
      : { verdict: { key: 'eigen.check.unconfirmed', isDoubt: true }, decimals: [] };
  const isDominant = run.status === 'converged' && rank.standing === 'dominant';
  return {
    check: [
      { key: 'eigen.check.residual', values: { residual } },
      verdict,
      ...(isDominant ? [{ key: 'eigen.check.dominant' }] : []),
    ],
    facts: { decimals, isDominant },
  };
}
