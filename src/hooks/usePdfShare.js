import { useEffect, useState } from 'react';
import { haptics } from '@/services/haptics';
import { renderPdf } from '@/services/pdfFiles';

/** Returns the rendered PDF, or null if `signal` was aborted. */
async function renderDocument(document, signal) {
  const html = await document.html();
  if (signal.aborted) return null;
  const pdf = await renderPdf({ ...document, html });
  if (!signal.aborted) return pdf;
  // The native renderer cannot be interrupted, so an aborted file is deleted once it exists.
  pdf.discard();
  return null;
}

/**
 * Renders and shares `document`, waiting for it while it is undefined. Unmounting cancels the rendering.
 * `phase` is 'idle', 'rendering' (cancellable), 'sharing' (the share sheet is open) or 'failed'.
 */
export function usePdfShare(document) {
  const [phase, setPhase] = useState('idle');

  useEffect(() => {
    // `document` also changes during 'sharing', when the system terminates the preview's WebView process.
    if (phase !== 'rendering' || !document) return;
    const controller = new AbortController();

    async function sharePdf(pdf) {
      setPhase('sharing');
      try {
        await pdf.share();
        setPhase('idle');
      } catch {
        setPhase('failed');
      }
    }

    async function exportDocument() {
      try {
        const pdf = await renderDocument(document, controller.signal);
        if (pdf) await sharePdf(pdf);
      } catch {
        if (!controller.signal.aborted) setPhase('failed');
      }
    }

    exportDocument();
    return () => controller.abort();
  }, [phase, document]);

  useEffect(() => {
    if (phase === 'failed') haptics.outcome('bad');
  }, [phase]);

  const isBusy = phase === 'rendering' || phase === 'sharing';
  return { phase, isBusy, start: () => setPhase('rendering'), cancel: () => setPhase('idle') };
}
