import { useCallback, useEffect, useRef, useState } from 'react';

const LONG_MS = 1000;
const PROGRESS_MS = 200;
const IDLE = { isRunning: false, isLong: false, progress: null };

/**
 * One piece of work at a time. `start(work)` calls `work({ signal, onProgress })` and gives its outcome, or
 * null when other work is running or this one is cancelled. Unmounting cancels it.
 */
export function useTask() {
  const [state, setState] = useState(IDLE);
  const running = useRef(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const start = useCallback(async (work) => {
    if (running.current) return null;
    running.current = new AbortController();
    const { signal } = running.current;
    let progress = null;
    let timer = setTimeout(function report() {
      setState({ isRunning: true, isLong: true, progress });
      timer = setTimeout(report, PROGRESS_MS);
    }, LONG_MS);

    setState({ ...IDLE, isRunning: true });
    const { outcome, crash } = await work({ signal, onProgress: (latest) => (progress = latest) }).then(
      (value) => ({ outcome: signal.aborted ? null : value }),
      (error) => ({ outcome: null, crash: error }),
    );
    clearTimeout(timer);
    running.current = null;
    setState({ ...IDLE, crash });
    return outcome;
  }, []);

  // Thrown while rendering, it reaches the screen's error boundary.
  if (state.crash) throw state.crash;
  return { ...state, start, cancel };
}
