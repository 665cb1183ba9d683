import { formatCount } from '@shiftlark/domain/common';
import type { ErrorTextTable } from './types';

function formatDelay(seconds: number): string {
  return seconds < 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}

export const commonErrorTexts = {
  network_unreachable:
    'Can’t reach Shiftlark. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  internal: 'Something went wrong. Please try again.',
  invalid_input: ({ reason }: { field?: string; reason?: string }) =>
    reason ?? 'Some of those details aren’t right. Check them and try again.',
  payload_too_large: ({ maxMegabytes }: { maxMegabytes: number }) =>
    `That’s too large to send. The limit is ${maxMegabytes} MB.`,
  not_found: 'This is no longer available.',
  unauthenticated: 'Please sign in again.',
  org_access_denied: 'You no longer have access to this organisation.',
  two_step_required: 'Enter the code we emailed you to continue.',
  role_required: 'You don’t have permission to do this.',
  feature_disabled: 'Your employer hasn’t switched this on.',
  employment_ended:
    'Your employment has ended, so you can only read your documents.',
  rate_limited: ({ retryAfterSeconds }: { retryAfterSeconds: number }) =>
    `Too many tries. Try again in ${formatDelay(retryAfterSeconds)}.`,
  mail_unavailable:
    'We couldn’t send the email just now. Please try again in a few minutes.',
  storage_unavailable:
    'Files aren’t available just now. Please try again in a few minutes.',
  already_sent:
    'This was already sent, without your latest changes. Go back to check it.',
  already_decided: ({ deciderName }: { deciderName: string }) =>
    `${deciderName} has already decided this.`,
  self_decision_denied:
    'Another manager needs to decide this, because it’s your own.',
} satisfies ErrorTextTable;
