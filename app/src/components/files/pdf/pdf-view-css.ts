/** The subset of the pdf.js viewer styles that pages and their text layer need. A string loads with its lazy chunk; a CSS import does not. */
export const PDF_VIEW_CSS = `
.pdfContainer {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}
.pdfViewer .page {
  --user-unit: 1;
  --total-scale-factor: calc(var(--scale-factor) * var(--user-unit));
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: relative;
  margin: 0 auto;
  background: white;
}
.pdfViewer .page + .page {
  margin-top: 8px;
}
.pdfViewer canvas,
.pdfViewer .textLayer {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}
.pdfViewer .textLayer {
  --min-font-size: 1;
  overflow: hidden;
  line-height: 1;
  transform-origin: 0 0;
  -webkit-text-size-adjust: none;
}
.pdfViewer .textLayer :is(span, br) {
  --font-height: 0;
  --scale-x: 1;
  --rotate: 0deg;
  position: absolute;
  color: transparent;
  white-space: pre;
  font-size: calc(
    var(--total-scale-factor) * var(--min-font-size) * var(--font-height)
  );
  transform: rotate(var(--rotate)) scaleX(var(--scale-x))
    scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}
.pdfViewer .markedContent {
  display: contents;
}
.pdfViewer [data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}
.pdfViewer [data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}
.pdfViewer [data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}
/* A link would navigate the WebView away from the viewer. */
.pdfViewer .annotationLayer,
#hiddenCopyElement,
.hiddenCanvasElement {
  display: none;
}
`;
