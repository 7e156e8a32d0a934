// The five ways in which a run ends. `details` may hold `iterations`, `finalError` and `facts`.
import { nextArithmetic } from '../arithmetic/index.js';

export const converged = (result, details) => ({ status: 'converged', result, ...details });
export const outOfIterations = (result, details) => ({ status: 'max_iterations', result, ...details });
export const completed = (result, details) => ({ status: 'exact', result, ...details });

// These two carry no result, so that no screen can show one.
export const failed = (reason, details) => ({ status: 'failed', reason, ...details });
export const diverged = (reason, details) => ({ status: 'diverged', reason, ...details });

/** A notice's offer to run again with more digits, where there are more to be had. */
export function morePrecision(ar) {
  const arithmetic = nextArithmetic(ar.name);
  return arithmetic && { key: `run.offer.${arithmetic}`, precision: { arithmetic } };
}
