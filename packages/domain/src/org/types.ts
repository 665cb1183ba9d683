import type { Instant, LocalDate, Region } from '../time';

export const FEATURE_NAMES = [
  'locationCheckIn',
  'plateClock',
  'incidents',
  'refusedSales',
  'swaps',
  'openShifts',
  'assistant',
] as const;
export type FeatureName = (typeof FEATURE_NAMES)[number];
export type Features = Record<FeatureName, boolean>;

export const REQUIRABLE_DOCUMENT_KINDS = [
  'right_to_work',
  'dbs',
  'contract',
] as const;
export type RequirableDocumentKind = (typeof REQUIRABLE_DOCUMENT_KINDS)[number];

/** Keeps queries over a user's sites within Firestore's limit of 30 disjunctions. */
export const MAX_SITES_PER_USER = 10;

export interface OrgSettings {
  name: string;
  timezone: string;
  region: Region;
  features: Features;
  /** First day of the leave year as `MM-DD`. */
  leaveYearStart: string;
  /** Annual days for a five-day week. `null` selects the statutory entitlement. */
  defaultEntitlementDays: number | null;
  entitlementIncludesBankHolidays: boolean;
  requiredDocumentKinds: RequirableDocumentKind[];
}

export interface Org extends OrgSettings {
  /** The organisation code in lower case. */
  id: string;
  /** The version of the organisation's stored records; absent in version 1. */
  formatVersion?: number;
  /** Last change of `features.locationCheckIn` or `features.plateClock`. */
  clockSettingsUpdatedAt: Instant;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface SiteSettings {
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  /** Uppercase hexadecimal without separators. */
  plateIds: string[];
}

export interface Site extends SiteSettings {
  id: string;
  updatedAt: Instant;
}

export const ROLES = ['employee', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export interface LeaveAdjustment {
  /** Calendar year in which the leave year starts. */
  year: number;
  carryOverDays: number;
  /** Leave taken that has no request in Shiftlark. */
  takenDays: number;
}

/** The fields of a user that an admin edits. */
export interface UserProfile {
  name: string;
  email: string;
  role: Role;
  isAdmin: boolean;
  /** The first element is the site that absence is attributed to. */
  siteIds: string[];
  payrollNumber: string | null;
  /** `null` selects the organisation's region. */
  region: Region | null;
  /** Weekdays 1-7. With `hasVariablePattern`, only the count is used. */
  workingDays: number[];
  hasVariablePattern: boolean;
  employmentStartDate: LocalDate | null;
  employmentEndDate: LocalDate | null;
  dateOfBirth: LocalDate | null;
  hasWeeklyHoursOptOut: boolean;
  /** This user's annual days. `null` selects the organisation's default. */
  entitlementDays: number | null;
  leaveAdjustments: LeaveAdjustment[];
}

export interface User extends UserProfile {
  /** The Firebase Authentication uid. */
  id: string;
  orgId: string;
  status: 'active' | 'deactivated';
  deactivatedAt: Instant | null;
  /** When the user last received a means of signing in; `null` while an invitation is still to be sent. */
  invitedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** A row of the console's staff list. */
export interface StaffMember extends User {
  /** Whether the user has set a password and signed in. */
  hasJoined: boolean;
}

export interface AuditRecord {
  id: string;
  at: Instant;
  /** `null` for the scheduled function and the operator. */
  actorId: string | null;
  /** The actor and the users whom the change concerns. */
  userIds: string[];
  /** `{record}_{past participle}`, such as `leave_approved`. */
  action: string;
  recordId: string;
  /** One sentence that admins read in the audit log; no health or message content. */
  summary: string;
  details: object;
}
