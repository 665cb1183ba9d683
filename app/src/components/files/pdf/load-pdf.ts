import {
  fetchData,
  getDocument,
  GlobalWorkerOptions,
  PasswordResponses,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerSource from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import dingbatsUrl from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolUrl from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpegUrl from 'pdfjs-dist/wasm/openjpeg.wasm';

// A WebView cannot start a worker from a file URL. If it refuses this one too, pdf.js imports it on the main thread.
GlobalWorkerOptions.workerSrc = URL.createObjectURL(
  new Blob([workerSource], { type: 'text/javascript' }),
);

/** The other standard fonts are replaced by system fonts. */
const ASSET_URLS: Record<string, string> = {
  'FoxitDingbats.pfb': dingbatsUrl,
  'FoxitSymbol.pfb': symbolUrl,
  'jbig2.wasm': jbig2Url,
  'openjpeg.wasm': openjpegUrl,
};

interface LoadPdfOptions {
  base64: string;
  signal: AbortSignal;
  requestPassword: (isRetry: boolean) => Promise<string>;
  /** pdf.js leaves an image blank if its decoder fails to load, and reports no error itself. */
  onAssetError: () => void;
}

export function loadPdf({
  base64,
  signal,
  requestPassword,
  onAssetError,
}: LoadPdfOptions): Promise<PDFDocumentProxy> {
  class BundledDataFactory {
    async fetch({ filename }: { filename: string }): Promise<unknown> {
      const url = ASSET_URLS[filename];
      if (!url) throw new Error(`No bundled asset has filename ${filename}`);
      return fetchData(new URL(url, document.baseURI).href, 'bytes').catch(
        (error: unknown) => {
          onAssetError();
          throw error;
        },
      );
    }
  }

  signal.throwIfAborted();
  const loadingTask = getDocument({
    data: atob(base64),
    BinaryDataFactory: BundledDataFactory,
  });
  loadingTask.onPassword = (
    submitPassword: (password: string) => void,
    reason: number,
  ) =>
    requestPassword(reason === PasswordResponses.INCORRECT_PASSWORD).then(
      submitPassword,
    );
  signal.addEventListener('abort', () => void loadingTask.destroy());
  return loadingTask.promise;
}
