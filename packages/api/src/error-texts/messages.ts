import type { ErrorTextTable } from './types';

export const messagesErrorTexts = {
  already_sent:
    'This was already sent, without your latest changes. Go back to check it.',
  recipient_unavailable: ({ recipientName }: { recipientName: string }) =>
    `You can no longer message ${recipientName}.`,
} satisfies ErrorTextTable;
