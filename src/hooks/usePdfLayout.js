import { useEffect, useMemo, useState } from 'react';
import { isTooLong } from '@/presentation/document/choices';
import { createPress } from '@/presentation/document/press';
import { useWording } from './useWording';

const TYPING_PAUSE_MS = 200;

/**
 * Keeps the preview's page laid out for the worksheet and the choices. `pageProps` go to its HtmlPage.
 * `status` is 'working' (with `progress`), 'ready' (with the press's `document`), 'tooLong' or 'failed'.
 */
export function usePdfLayout(worksheet, choices) {
  const wording = useWording();
  const [page, setPage] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const press = useMemo(() => page && createPress(page.send), [page]);
  const order = useMemo(
    () => ({ worksheet, choices, wording, attempt }),
    [worksheet, choices, wording, attempt],
  );
  const isRefused = useMemo(() => isTooLong(worksheet, choices.include), [worksheet, choices.include]);

  useEffect(() => {
    if (!press || order.attempt === 0 || isRefused) return;
    const superseded = new AbortController();
    const { signal } = superseded;
    const report = (state) => signal.aborted || setOutcome({ order, ...state });
    const onProgress = (progress) => report({ status: 'working', progress });
    const start = () =>
      press.layOut(order.worksheet, order.choices, order.wording, { signal, onProgress }).then(
        (document) => report({ status: 'ready', document }),
        () => report({ status: 'failed' }),
      );
    const timer = setTimeout(start, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      superseded.abort();
    };
  }, [press, order, isRefused]);

  const current = outcome?.order === order ? outcome : null;
  const retry = () => setAttempt((count) => count + 1);

  function onMessage(message) {
    press.receive(message);
    // A page that died at work is not given the same work unasked: it may have run out of memory.
    if (message.type === 'ready' && current?.status !== 'working') retry();
  }

  const state = isRefused ? { status: 'tooLong' } : (current ?? { status: 'working', progress: 0 });
  return { ...state, retry, pageProps: { ref: setPage, onMessage } };
}
