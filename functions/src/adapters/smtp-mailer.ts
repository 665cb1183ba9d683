import { createHash } from 'node:crypto';
import { ApiError } from '@shiftlark/api';
import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Below the client's request timeout, so that the client receives `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 6000;

function createMessageId(idempotencyKey: string, fromAddress: string): string {
  const digest = createHash('sha256').update(idempotencyKey).digest('hex');
  return `<${digest}@${fromAddress.split('@').at(-1)}>`;
}

export function createSmtpMailer({
  smtpUrl,
  fromAddress,
}: {
  smtpUrl: string;
  fromAddress: string;
}): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const transport = createTransport({
    host: hostname,
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    ...(username && {
      auth: {
        user: decodeURIComponent(username),
        pass: decodeURIComponent(password),
      },
      requireTLS: true,
    }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ idempotencyKey, ...message }) {
      try {
        await transport.sendMail({
          ...message,
          ...(idempotencyKey && {
            messageId: createMessageId(idempotencyKey, fromAddress),
          }),
          from: { name: 'Shiftlark', address: fromAddress },
        });
      } catch (error) {
        const { code, responseCode } = error as {
          code?: string;
          responseCode?: number;
        };
        logger.warn('SMTP delivery failed', { code, responseCode });
        throw new ApiError(
          'mail_unavailable',
          `SMTP delivery failed with code ${code}`,
        );
      }
    },
  };
}
