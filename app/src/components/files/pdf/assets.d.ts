declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.pfb' {
  const url: string;
  export default url;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs' {
  export const WorkerMessageHandler: unknown;
}
