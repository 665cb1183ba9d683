/** For uploads and bulk routes. It equals the function's own timeout. */
export const LONG_REQUEST_OPTIONS = { timeout: 60_000 };

export interface BatchRunOptions<Row> {
  signal: AbortSignal;
  onProgress: (updatedRows: Row[]) => void;
}
