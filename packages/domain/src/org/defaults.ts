import {
  FEATURE_NAMES,
  type Features,
  type OrgSettings,
  type UserProfile,
} from './types';

export const DEFAULT_SITE_RADIUS_M = 150;

export function createFeatures(isEnabled: boolean): Features {
  return Object.fromEntries(
    FEATURE_NAMES.map((name) => [name, isEnabled]),
  ) as Features;
}

export const DEFAULT_ORG_SETTINGS: Omit<OrgSettings, 'name'> = {
  timezone: 'Europe/London',
  region: 'england-and-wales',
  features: createFeatures(false),
  leaveYearStart: '01-01',
  defaultEntitlementDays: null,
  entitlementIncludesBankHolidays: false,
  requiredDocumentKinds: ['right_to_work'],
};

export const DEFAULT_USER_PROFILE: Omit<UserProfile, 'name' | 'email'> = {
  role: 'employee',
  isAdmin: false,
  siteIds: [],
  payrollNumber: null,
  region: null,
  workingDays: [1, 2, 3, 4, 5],
  hasVariablePattern: false,
  employmentStartDate: null,
  employmentEndDate: null,
  dateOfBirth: null,
  hasWeeklyHoursOptOut: false,
  entitlementDays: null,
  leaveAdjustments: [],
};
