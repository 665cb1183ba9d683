const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Runs `flush` on request, and retries it with exponential backoff and jitter until it succeeds. */
export function createClockDelivery(flush: () => Promise<void>) {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleRetry(): void {
    if (isStopped) return;
    const delayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** failureCount++,
      MAX_RETRY_DELAY_MS,
    );
    clearTimeout(retryTimer);
    retryTimer = setTimeout(
      () => void flush().catch(scheduleRetry),
      delayMs * (0.5 + Math.random() / 2),
    );
  }

  return {
    requestDelivery(): void {
      clearTimeout(retryTimer);
      failureCount = 0;
      flush().catch(scheduleRetry);
    },
    stopDelivery(): void {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
