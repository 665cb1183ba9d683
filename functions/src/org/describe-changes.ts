import { removeDuplicates } from '@shiftlark/domain/common';
import type {
  OrgSettings,
  SiteSettings,
  UserProfile,
} from '@shiftlark/domain/org';

type EditableField = keyof (OrgSettings & SiteSettings & UserProfile);

const FIELD_LABELS: Record<EditableField, string> = {
  name: 'name',
  timezone: 'time zone',
  region: 'bank holiday region',
  features: 'features',
  leaveYearStart: 'leave year',
  defaultEntitlementDays: 'holiday entitlement',
  entitlementIncludesBankHolidays: 'holiday entitlement',
  requiredDocumentKinds: 'required documents',
  lat: 'location',
  lng: 'location',
  radiusM: 'radius',
  plateIds: 'plates',
  email: 'email address',
  role: 'role',
  isAdmin: 'admin access',
  siteIds: 'sites',
  payrollNumber: 'payroll number',
  workingDays: 'working days',
  hasVariablePattern: 'working days',
  employmentStartDate: 'start date',
  employmentEndDate: 'leaving date',
  dateOfBirth: 'date of birth',
  hasWeeklyHoursOptOut: '48-hour opt-out',
  entitlementDays: 'holiday entitlement',
  leaveAdjustments: 'carry-over or leave taken',
};

/** Returns the `summary` and `details` of the audit record for applying `changes` to `record`. */
export function describeChanges<Fields extends { name: string }>(
  record: Fields,
  changes: Partial<Fields>,
) {
  const fields = Object.keys(FIELD_LABELS).filter(
    (field) => field in changes,
  ) as (keyof Fields & EditableField)[];
  const labels = removeDuplicates(fields.map((field) => FIELD_LABELS[field]));
  return {
    summary: `Changed the ${new Intl.ListFormat('en-GB').format(labels)} of ${record.name}`,
    details: {
      before: Object.fromEntries(fields.map((field) => [field, record[field]])),
      after: changes,
    },
  };
}
