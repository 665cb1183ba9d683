import { ApiError } from '@shiftlark/api';
import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Below the client's request timeout, so that the client receives `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 6000;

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
    async sendMail(message) {
      try {
        await transport.sendMail({
          ...message,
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
