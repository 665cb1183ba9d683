import { getErrorText, hasErrorCode } from '@shiftlark/api';
import {
  MANAGER_CODE_LIFETIME_MIN,
  MANAGER_CODE_RESEND_INTERVAL_S,
} from '@shiftlark/domain/auth';
import { MS_PER_MINUTE } from '@shiftlark/domain/time';
import { useEffect, useState } from 'react';
import { useSessionService } from '@/contexts/SessionProvider';
import type { SentCode } from '@/services/auth/stored-session';
import { useNow } from '../common';

interface SendState {
  isSending: boolean;
  errorText?: string;
  /** When the server's rate limit ends. */
  retryAtMs?: number;
}

/** Sends a manager code on mount, unless `sentCode` is still valid, and counts down to the next send. */
export function useCodeSender(sentCode: SentCode | null) {
  const sessionService = useSessionService();
  const nowMs = Date.parse(useNow(1000));
  const sentAtMs = sentCode?.sentAtMs ?? 0;
  const [{ isSending, errorText, retryAtMs }, setState] = useState<SendState>({
    isSending: nowMs - sentAtMs >= MANAGER_CODE_LIFETIME_MIN * MS_PER_MINUTE,
  });

  useEffect(() => {
    if (!isSending) return;
    sessionService.sendManagerCode().then(
      () => setState({ isSending: false }),
      (error: unknown) =>
        setState(
          hasErrorCode(error, 'rate_limited')
            ? {
                isSending: false,
                retryAtMs:
                  Date.now() + Number(error.details.retryAfterSeconds) * 1000,
              }
            : { isSending: false, errorText: getErrorText(error) },
        ),
    );
  }, [isSending, sessionService]);

  const nextSendAtMs =
    retryAtMs ?? sentAtMs + MANAGER_CODE_RESEND_INTERVAL_S * 1000;
  return {
    sendCode: () => setState({ isSending: true }),
    isSending,
    errorText,
    isRateLimited: retryAtMs !== undefined,
    remainingSeconds: Math.max(
      0,
      Math.ceil((nextSendAtMs - Math.max(nowMs, sentAtMs)) / 1000),
    ),
  };
}
