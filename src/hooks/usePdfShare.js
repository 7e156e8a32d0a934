import { useEffect, useEffectEvent, useState } from 'react';
import { haptics } from '@/services/haptics';
import { renderPdf } from '@/services/pdfFiles';

/**
 * Shares the laid-out `document`, waiting for it if it is not there yet.
 * `phase` is 'idle', 'rendering' (which can be cancelled), 'sharing' (the sheet is open) or 'failed'.
 */
export function usePdfShare(document, { title, paper }) {
  const [phase, setPhase] = useState('idle');

  const renderAndShare = useEffectEvent(async (signal) => {
    const html = await document.html();
    if (signal.aborted) return;
    const pdf = await renderPdf({ html, title, paper });
    if (signal.aborted) return pdf.discard();
    setPhase('sharing');
    await pdf.share();
    setPhase('idle');
  });

  const isBusy = phase === 'rendering' || phase === 'sharing';
  useEffect(() => {
    if (!isBusy || !document) return;
    const cancelled = new AbortController();
    renderAndShare(cancelled.signal).catch(() => {
      if (cancelled.signal.aborted) return;
      haptics.outcome('bad');
      setPhase('failed');
    });
    return () => cancelled.abort();
  }, [isBusy, document]);

  return { phase, isBusy, start: () => isBusy || setPhase('rendering'), cancel: () => setPhase('idle') };
}
