import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { sortBy } from '@shiftlark/domain/common';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import {
  CONSOLE_PATH,
  DEV_PROJECT_ID,
  type SentMail,
} from '../gateway-contract';
import { getServiceUrl, LOOPBACK_HOST, type Profile } from '../runner/profile';

/** Starts the local SMTP server and returns a function that lists the mail sent so far. */
export async function startMailServer(
  profile: Profile,
): Promise<() => Promise<SentMail[]>> {
  const sentMail: SentMail[] = [];
  function recordMail(mail: Pick<SentMail, 'to' | 'subject' | 'text'>): void {
    sentMail.push({
      ...mail,
      id: randomUUID(),
      sentAt: new Date().toISOString(),
    });
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo)
            recordMail({ to: address, subject, text });
          callback();
        }, callback);
    },
  });
  // A client that disconnects mid-message must not end the process.
  server.on('error', (error) => console.warn(`SMTP: ${error.message}`));
  await new Promise<void>((resolve) =>
    server.listen(profile.ports.smtp, LOOPBACK_HOST, resolve),
  );

  /** Firebase sends password reset emails itself; its emulator only lists their codes. */
  async function recordPasswordResets(): Promise<void> {
    const response = await fetch(
      `${getServiceUrl(profile, 'auth')}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
    );
    const { oobCodes } = (await response.json()) as {
      oobCodes: { email: string; oobCode: string }[];
    };
    for (const { email, oobCode } of oobCodes) {
      if (sentMail.some(({ text }) => text.includes(oobCode))) continue;
      recordMail({
        to: email,
        subject: 'Reset your password for Shiftlark',
        text: `Follow this link to reset your password.\n\n${profile.gatewayUrl}${CONSOLE_PATH}#/set-password?oobCode=${oobCode}`,
      });
    }
  }

  return async () => {
    await recordPasswordResets();
    return sortBy(sentMail, ({ sentAt }) => sentAt).reverse();
  };
}
