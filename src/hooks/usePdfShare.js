import { useEffect, useState } from 'react';
import { haptics } from '@/services/haptics';
import { renderPdf } from '@/services/pdfFiles';

// The system cannot be stopped once it is rendering, so a cancelled file is discarded when it arrives.
async function renderAndShare(document, signal, onRendered) {
  const html = await document.html();
  if (signal.aborted) return;
  const pdf = await renderPdf({ ...document, html });
  if (signal.aborted) return pdf.discard();
  onRendered();
  await pdf.share();
}

/**
 * Shares the laid-out `document`, waiting for it if it is not there yet. Leaving the screen cancels.
 * `phase` is 'idle', 'rendering' (which can be cancelled), 'sharing' (the sheet is open) or 'failed'.
 */
export function usePdfShare(document) {
  const [phase, setPhase] = useState('idle');
  const isBusy = phase === 'rendering' || phase === 'sharing';

  useEffect(() => {
    if (!isBusy || !document) return;
    const cancelled = new AbortController();
    const enter = (next) => () => cancelled.signal.aborted || setPhase(next);
    renderAndShare(document, cancelled.signal, enter('sharing')).then(enter('idle'), enter('failed'));
    return () => cancelled.abort();
  }, [isBusy, document]);

  useEffect(() => {
    if (phase === 'failed') haptics.outcome('bad');
  }, [phase]);

  return { phase, isBusy, start: () => setPhase('rendering'), cancel: () => setPhase('idle') };
}
