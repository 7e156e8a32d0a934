import { AppState } from 'react-native';
import { create } from 'zustand';
import { stoppedEntry } from '@/engine/symbolic/entry';

const TIME_LIMIT_MS = 10_000;

/** What <SolverPage> follows: it exists from its first `life` on, works on the `job`, and calls `receive`. */
export const useSymbolicStore = create(() => ({ life: 0, job: null, receive: null }));

export const startSymbolicSolver = () => useSymbolicStore.setState(({ life }) => ({ life: life || 1 }));

let lastId = 0;

/** Gives the request's entry, or null once `signal` is aborted. */
export function solveInWorker(request, context, signal) {
  const id = ++lastId;
  return new Promise((resolve) => {
    // The clock runs out here, because the page itself may be what has stalled. It then gets a new life.
    function giveUp() {
      finish(stoppedEntry(request, context, 'tookTooLong'));
      useSymbolicStore.setState(({ life }) => ({ life: life + 1 }));
    }
    let watchdog = setTimeout(giveUp, TIME_LIMIT_MS);
    // A phone suspends the page in the background, so that time does not count.
    const appState = AppState.addEventListener('change', (state) => {
      clearTimeout(watchdog);
      if (state === 'active') watchdog = setTimeout(giveUp, TIME_LIMIT_MS);
    });

    function finish(entry) {
      clearTimeout(watchdog);
      appState.remove();
      useSymbolicStore.setState({ job: null, receive: null });
      resolve(entry);
    }
    function receive(message) {
      if (message.id === id) finish(message.entry ?? stoppedEntry(request, context, 'stopped'));
    }
    signal.addEventListener('abort', () => finish(null));
    useSymbolicStore.setState({ job: { id, request, context }, receive });
  });
}
