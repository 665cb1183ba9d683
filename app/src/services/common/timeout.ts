import { ApiError } from '@shiftlark/api';

/** Rejects with the `timeout` code if `promise` is still pending after `timeoutMs`. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new ApiError(
            'timeout',
            `The operation exceeded timeoutMs ${timeoutMs}`,
          ),
        ),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
