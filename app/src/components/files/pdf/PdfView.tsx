'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef } from 'react';
import { loadPdf } from './load-pdf';
import { mountPdfViewer, type PdfViewerEvent } from './mount-pdf-viewer';
import { PDF_VIEW_CSS } from './pdf-view-css';

/** No prop may hold user text: react-native-webview inserts the initial props into a template literal without escaping. */
interface PdfViewProps {
  zoom: number;
  /** A function, because the bridge sends every other prop again on each render. */
  getBase64: () => Promise<string>;
  requestPassword: (isRetry: boolean) => Promise<string>;
  onEvent: (event: PdfViewerEvent) => void;
  dom?: DOMProps;
}

/** An Expo DOM component: on a phone, this module and pdf.js are a separate bundle that runs in a WebView. */
export default function PdfView({
  zoom,
  getBase64,
  requestPassword,
  onEvent,
}: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const viewerRef = useRef<ReturnType<typeof mountPdfViewer>>(null);
  const emitEvent = useEffectEvent(onEvent);

  const openPdf = useEffectEvent(
    async (container: HTMLDivElement, signal: AbortSignal) => {
      const reportEvent = (event: PdfViewerEvent) =>
        signal.aborted || emitEvent(event);
      const reportError = () => reportEvent({ type: 'error' });
      try {
        const pdf = await loadPdf({
          base64: await getBase64(),
          signal,
          requestPassword,
          onAssetError: reportError,
        });
        viewerRef.current = mountPdfViewer({
          container,
          pdf,
          signal,
          onEvent: reportEvent,
        });
        await viewerRef.current.pagesPromise;
      } catch {
        reportError();
      }
    },
  );

  useEffect(() => {
    const controller = new AbortController();
    if (containerRef.current)
      void openPdf(containerRef.current, controller.signal);
    return () => controller.abort();
  }, []);

  useEffect(() => viewerRef.current?.setZoom(zoom), [zoom]);

  return (
    <div
      ref={containerRef}
      className="pdfContainer"
      role="document"
      aria-label="Pages"
      tabIndex={0}
    >
      <div className="pdfViewer" />
      <style>{PDF_VIEW_CSS}</style>
    </div>
  );
}
