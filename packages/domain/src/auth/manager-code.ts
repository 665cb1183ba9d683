import type { Instant } from '../time';

export const MANAGER_CODE_LIFETIME_MIN = 10;
export const MAX_MANAGER_CODE_ATTEMPTS = 5;
export const MANAGER_CODE_RESEND_INTERVAL_S = 30;
export const MAX_MANAGER_CODES_PER_HOUR = 5;

/** Returns the seconds until another code can be sent. `sendTimes` is ascending. */
export function getManagerCodeRetryDelay(
  sendTimes: Instant[],
  now: Instant,
): number {
  const getRemainingSeconds = (
    sentAt: Instant | undefined,
    intervalSeconds: number,
  ) =>
    sentAt
      ? intervalSeconds - (Date.parse(now) - Date.parse(sentAt)) / 1000
      : 0;
  return Math.ceil(
    Math.max(
      0,
      getRemainingSeconds(sendTimes.at(-1), MANAGER_CODE_RESEND_INTERVAL_S),
      getRemainingSeconds(sendTimes.at(-MAX_MANAGER_CODES_PER_HOUR), 3600),
    ),
  );
}
