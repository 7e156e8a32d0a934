// A task is a generator that yields wherever it may be paused, with its progress `{ done, total }` if known.

// Half a frame, which leaves the other half for drawing and touches.
const SLICE_MS = 8;

/** How many steps to take between pauses. A step in double costs about as much as the pause itself. */
export const strideIn = (ar) => (ar.name === 'double' ? 32 : 1);

export function finish(task) {
  for (;;) {
    const { done, value } = task.next();
    if (done) return value;
  }
}

/** Runs a task without holding the thread. Gives its result, or null once `signal` is aborted. */
export async function finishInSlices(task, { signal, onProgress } = {}) {
  let progress;
  while (!signal?.aborted) {
    const deadline = Date.now() + SLICE_MS;
    do {
      const { done, value } = task.next();
      if (done) return value;
      progress = value ?? progress;
    } while (Date.now() < deadline);
    if (progress) onProgress?.(progress);
    await new Promise((resume) => setTimeout(resume));
  }
  return null;
}
