// pdf_viewer.mjs reads a global that pdf.mjs defines, so the order of these imports matters.
import {
  AnnotationEditorType,
  AnnotationMode,
  TouchManager,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { clampZoom, MIN_ZOOM } from '../zoom';

export type PdfViewerEvent =
  | {
      type: 'position';
      pageNumber: number;
      pageCount: number;
      isAtEnd: boolean;
    }
  | { type: 'zoom'; zoom: number }
  | { type: 'error' };

const END_TOLERANCE_PX = 24;
const PINCH_REDRAW_DELAY_MS = 300;
/** The viewer keeps 10 pages; this limits their canvases to 160 MB. */
const MAX_CANVAS_PIXEL_COUNT = 2 ** 22;

interface MountOptions {
  container: HTMLDivElement;
  pdf: PDFDocumentProxy;
  signal: AbortSignal;
  onEvent: (event: PdfViewerEvent) => void;
}

/** Shows `pdf` in `container` until `signal` aborts, rendering pages as they come into view. */
export function mountPdfViewer({
  container,
  pdf,
  signal,
  onEvent,
}: MountOptions) {
  const eventBus = new EventBus();
  const viewerOptions = {
    container,
    eventBus,
    abortSignal: signal,
    removePageBorders: true,
    enableAutoLinking: false,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    maxCanvasPixels: MAX_CANVAS_PIXEL_COUNT,
  };
  const viewer = new PDFViewer(viewerOptions);
  const pageCount = pdf.numPages;
  const renderedPageNumbers = new Set<number>();
  let zoom = MIN_ZOOM;
  let fittedScale: number | undefined;
  let reportedPosition: string | undefined;

  function reportPosition(): void {
    const { scrollTop, scrollHeight, clientHeight } = container;
    // A hidden container has no height, which must not count as the end.
    if (renderedPageNumbers.size === 0 || clientHeight === 0) return;
    const isAtEnd =
      renderedPageNumbers.has(pageCount) &&
      scrollHeight - scrollTop - clientHeight <= END_TOLERANCE_PX;
    const pageNumber = isAtEnd ? pageCount : viewer.currentPageNumber;
    const position = `${pageNumber}:${isAtEnd}`;
    if (position !== reportedPosition)
      onEvent({ type: 'position', pageNumber, pageCount, isAtEnd });
    reportedPosition = position;
  }

  function setZoom(
    nextZoom: number,
    pinchOptions?: { origin: number[]; drawingDelay: number },
  ): void {
    zoom = clampZoom(nextZoom);
    if (fittedScale === undefined) return;
    if (pinchOptions && zoom > MIN_ZOOM)
      viewer.updateScale({
        ...pinchOptions,
        scaleFactor: (fittedScale * zoom) / viewer.currentScale,
      });
    else viewer.currentScale = fittedScale * zoom;
  }

  function fitToWidth(): void {
    if (!viewer.getPageView(0) || container.clientWidth === 0) return;
    if (zoom === MIN_ZOOM) {
      viewer.currentScaleValue = 'page-width';
      fittedScale = viewer.currentScale;
    }
    viewer.update();
  }

  eventBus.on('pagesinit', fitToWidth);
  eventBus.on('updateviewarea', reportPosition);
  eventBus.on(
    'pagerendered',
    ({ pageNumber, error }: { pageNumber: number; error: unknown }) => {
      if (error) return onEvent({ type: 'error' });
      renderedPageNumbers.add(pageNumber);
      reportPosition();
    },
  );
  new TouchManager({
    container,
    signal,
    onPinching: (
      origin: number[],
      previousDistance: number,
      distance: number,
    ) =>
      setZoom((zoom * distance) / previousDistance, {
        origin,
        drawingDelay: PINCH_REDRAW_DELAY_MS,
      }),
    onPinchEnd: () => onEvent({ type: 'zoom', zoom }),
  });
  const resizeObserver = new ResizeObserver(fitToWidth);
  resizeObserver.observe(container);
  signal.addEventListener('abort', () => resizeObserver.disconnect());

  viewer.setDocument(pdf);
  return { setZoom, pagesPromise: viewer.pagesPromise as Promise<void> };
}
