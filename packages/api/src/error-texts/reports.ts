import type { ErrorTextTable } from './types';

export const reportsErrorTexts = {
  report_in_future: 'That time hasn’t happened yet. Check the date and time.',
} satisfies ErrorTextTable;
