import type { ErrorTextTable } from './types';

export const messagesErrorTexts = {
  recipient_unavailable: ({ recipientName }: { recipientName: string }) =>
    `You can no longer message ${recipientName}.`,
} satisfies ErrorTextTable;
