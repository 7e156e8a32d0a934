/** The problem needs more work or space than an answer on a phone can take. */
export class TooLarge extends Error {}

// Work is counted, not timed, so a problem gets the same answer on every device.
let remaining = Infinity;

export function spend(amount) {
  remaining -= amount;
  if (remaining < 0) throw new TooLarge();
}

/** The result of `work`, or null when it takes more than `limit`. A million is about a tenth of a second. */
export function withinEffort(limit, work) {
  const before = remaining;
  const granted = Math.min(limit, before);
  remaining = granted;
  try {
    return work();
  } catch (error) {
    if (error instanceof TooLarge) return null;
    throw error;
  } finally {
    remaining = before - (granted - Math.max(remaining, 0));
  }
}
