declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.pfb' {
  const url: string;
  export default url;
}

/** See metro-transformer.js. */
declare module 'pdfjs-dist/legacy/build/pdf.worker.min.mjs' {
  const source: string;
  export default source;
}
