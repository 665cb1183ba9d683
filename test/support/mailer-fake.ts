import { ApiError } from '@shiftlark/api';

export function createMailerFake() {
  const mailer = {
    sentMessages: [],
    isAvailable: true,
    async sendMail(message) {
      if (!mailer.isAvailable)
        throw new ApiError('mail_unavailable', 'mailer.isAvailable is false');
      mailer.sentMessages.push(message);
    },
  };
  return mailer;
}
