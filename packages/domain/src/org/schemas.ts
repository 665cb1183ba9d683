import { array, boolean, number, object, string, type ObjectSchema } from 'yup';
import { emailSchema, orgCodeSchema } from '../auth/schemas';
import { isValidPlateId, normalizePlateId } from '../clock/plate-id';
import { createTextSchema, dateSchema, idSchema } from '../common';
import { isValidDate, isValidTimezone, REGIONS } from '../time';
import {
  MAX_SITES_PER_USER,
  REQUIRABLE_DOCUMENT_KINDS,
  ROLES,
  type OrgSettings,
  type SiteSettings,
  type UserProfile,
} from './types';

export const MIN_SITE_RADIUS_M = 25;
export const MAX_SITE_RADIUS_M = 300;
export const MAX_SITES_PER_ORG = 200;
export const MAX_INVITATIONS_PER_REQUEST = 20;
const MAX_PLATES_PER_SITE = 20;

function createNameSchema(requiredMessage: string) {
  return createTextSchema(100)
    .transform((value: unknown) =>
      typeof value === 'string'
        ? value.normalize().replace(/\s+/g, ' ')
        : value,
    )
    .matches(/^\P{Cc}*$/u, 'This has a hidden character. Type it again')
    .required(requiredMessage);
}

function createRangeSchema(min: number, max: number) {
  const message = `Enter a number from ${min} to ${max}`;
  return number()
    .typeError(message)
    .min(min, message)
    .max(max, message)
    .required(message);
}

function hasNoDuplicates(items: unknown[] | undefined): boolean {
  return !items || new Set(items).size === items.length;
}

const flagSchema = boolean().required();
const dayCountSchema = createRangeSchema(0, 366);
const nullableDateSchema = dateSchema.nullable().defined();

export const newOrgCodeSchema = orgCodeSchema.matches(
  /^[a-z\d][a-z\d-]{2,39}$/,
  'Use 3 to 40 letters, digits or hyphens',
);

export const orgSettingsSchema: ObjectSchema<OrgSettings> = object({
  name: createNameSchema('Enter the organisation’s name'),
  timezone: string()
    .max(64)
    .test(
      'timezone',
      'Choose a time zone',
      (value) => !value || isValidTimezone(value),
    )
    .required('Choose a time zone'),
  region: string().oneOf(REGIONS).required(),
  features: object({
    locationCheckIn: flagSchema,
    plateClock: flagSchema,
    incidents: flagSchema,
    refusedSales: flagSchema,
    swaps: flagSchema,
    openShifts: flagSchema,
    assistant: flagSchema,
  })
    .default(undefined)
    .required(),
  leaveYearStart: string()
    // 2001 is not a leap year, which excludes 02-29.
    .test(
      'month-day',
      'Choose a day that every year has',
      (value) => !value || isValidDate(`2001-${value}`),
    )
    .required(),
  defaultEntitlementDays: dayCountSchema.nullable(),
  entitlementIncludesBankHolidays: flagSchema,
  requiredDocumentKinds: array(
    string().oneOf(REQUIRABLE_DOCUMENT_KINDS).required(),
  )
    .max(REQUIRABLE_DOCUMENT_KINDS.length)
    .test('unique', hasNoDuplicates)
    .required(),
});

export const siteSettingsSchema: ObjectSchema<SiteSettings> = object({
  name: createNameSchema('Enter the site’s name'),
  lat: createRangeSchema(-90, 90),
  lng: createRangeSchema(-180, 180),
  radiusM: createRangeSchema(MIN_SITE_RADIUS_M, MAX_SITE_RADIUS_M).integer(
    'Enter whole metres',
  ),
  plateIds: array(
    string()
      .transform((value: unknown) =>
        typeof value === 'string' ? normalizePlateId(value) : value,
      )
      .required()
      .test(
        'plate-id',
        'A plate ID has 4 to 10 pairs of 0–9 and A–F, such as 04:A2:3B:1C',
        isValidPlateId,
      ),
  )
    .max(MAX_PLATES_PER_SITE, `Add ${MAX_PLATES_PER_SITE} plates or fewer`)
    .test('unique', 'A plate is listed twice', hasNoDuplicates)
    .required(),
});

export const userProfileSchema: ObjectSchema<UserProfile> = object({
  name: createNameSchema('Enter a name'),
  email: emailSchema,
  role: string().oneOf(ROLES).required(),
  isAdmin: flagSchema,
  siteIds: array(idSchema.required())
    .max(MAX_SITES_PER_USER, `Choose ${MAX_SITES_PER_USER} sites or fewer`)
    .test('unique', hasNoDuplicates)
    .required(),
  payrollNumber: createTextSchema(30)
    .transform((value: unknown) => (value === '' ? null : value))
    .nullable()
    .defined(),
  region: string().oneOf(REGIONS).nullable().defined(),
  workingDays: array(createRangeSchema(1, 7).integer())
    .min(1, 'Choose at least one day')
    .max(7)
    .test('unique', hasNoDuplicates)
    .required(),
  hasVariablePattern: flagSchema,
  employmentStartDate: nullableDateSchema,
  employmentEndDate: nullableDateSchema,
  dateOfBirth: nullableDateSchema,
  hasWeeklyHoursOptOut: flagSchema,
  entitlementDays: dayCountSchema.nullable(),
  leaveAdjustments: array(
    object({
      year: createRangeSchema(2000, 2199).integer(),
      carryOverDays: dayCountSchema,
      takenDays: dayCountSchema,
    }),
  )
    .max(50)
    .test('unique', (adjustments) =>
      hasNoDuplicates(adjustments?.map(({ year }) => year)),
    )
    .required(),
});
