import type { Org, User } from '@shiftlark/domain/org';
import type { MailMessage } from '../adapters/mailer';

interface Invitation {
  user: User;
  org: Org;
  oobCode: string;
  consoleUrl: string;
}

export function createInvitationMail({
  user,
  org,
  oobCode,
  consoleUrl,
}: Invitation): MailMessage {
  // The code is in the URL fragment, which browsers do not send, so it reaches no request log.
  const query = new URLSearchParams({ oobCode, orgCode: org.id }).toString();
  return {
    to: user.email,
    subject: `${org.name} has invited you to Shiftlark`,
    text: [
      `Hello ${user.name},`,
      `${org.name} uses Shiftlark for shifts, clocking in, time off and payslips.`,
      `First, choose your password:\n${consoleUrl}#/set-password?${query}`,
      `Then open the Shiftlark app and sign in with:\nOrganisation code: ${org.id}\nEmail: ${user.email}`,
      ...(user.isAdmin
        ? [
            `As an admin, you set up sites and staff in the employer console:\n${consoleUrl}`,
          ]
        : []),
      'If the link has expired, open it anyway and ask for a new one.',
    ].join('\n\n'),
  };
}
