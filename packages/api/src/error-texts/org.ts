import type { ErrorTextTable } from './types';

export const orgErrorTexts = {
  email_in_use:
    'That email address already has a Shiftlark account. Use a different address.',
  email_duplicate: ({
    name,
    isDeactivated,
  }: {
    name: string;
    isDeactivated: boolean;
  }) =>
    `${name} already has that email address.${isDeactivated ? ' Reactivate them instead.' : ''}`,
  own_email_change_denied: 'Ask another admin to change your email address.',
  payroll_number_duplicate: ({ name }: { name: string }) =>
    `${name} already has that payroll number.`,
  last_admin_required:
    'Your organisation needs an admin with no leaving date. Make someone else an admin first.',
  user_deactivated: 'Reactivate this person first.',
  site_required: 'Choose at least one site',
  employment_dates_reversed: 'The leaving date is before the start date',
  date_of_birth_invalid: 'Check the year: staff must be 13 or older',
  site_name_duplicate: 'Another site already has that name.',
  plate_duplicate: ({
    plateId,
    siteName,
  }: {
    plateId: string;
    siteName: string;
  }) => `Plate ${plateId} is already registered at ${siteName}.`,
  site_limit_reached: ({ maxSiteCount }: { maxSiteCount: number }) =>
    `You can have up to ${maxSiteCount} sites.`,
} satisfies ErrorTextTable;
