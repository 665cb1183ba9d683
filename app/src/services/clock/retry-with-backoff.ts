const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 120_000;

/** Runs `operation` until it succeeds, with exponential backoff and jitter. Returns the cancel function. */
export function retryWithBackoff(operation: () => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;

  function scheduleAttempt(delayMs: number, nextDelayMs: number): void {
    if (isCancelled) return;
    timer = setTimeout(
      () => {
        operation().catch(() =>
          scheduleAttempt(nextDelayMs, Math.min(nextDelayMs * 2, MAX_DELAY_MS)),
        );
      },
      delayMs * (0.5 + Math.random() / 2),
    );
  }

  scheduleAttempt(0, INITIAL_DELAY_MS);
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
