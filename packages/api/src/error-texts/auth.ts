import { formatCount } from '@shiftlark/domain/common';
import type { ErrorTextTable } from './types';

export const authErrorTexts = {
  invalid_credentials: 'Wrong details',
  sign_in_throttled:
    'Too many tries. Wait a few minutes, or reset your password.',
  weak_password: 'Choose a stronger password.',
  password_link_invalid: 'This link has expired or has already been used.',
  code_incorrect: ({
    remainingAttemptCount,
  }: {
    remainingAttemptCount: number;
  }) =>
    `Wrong code. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`,
  code_blocked: 'Too many wrong codes. Request a new code to sign in.',
  code_expired: 'That code has expired. Request a new code to sign in.',
} satisfies ErrorTextTable;
