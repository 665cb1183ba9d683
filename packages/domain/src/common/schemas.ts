import { number, object, string } from 'yup';
import { diffDays, fromEpochMs, isValidDate } from '../time';

export const MAX_NOTE_LENGTH = 500;
export const MAX_RANGE_DAY_COUNT = 366;

// Forms display schema messages, so custom messages are in the user's words.

/** A Firestore document id. It excludes `/`, `.` and the reserved `__` prefix. */
export const idSchema = string().matches(
  /^[A-Za-z0-9][\w-]{0,199}$/,
  '${path} must be a document id',
);

export const uuidSchema = string().matches(
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
  '${path} must be a UUID',
);

/** A record's version or a sequence number. */
export const counterSchema = number()
  .integer()
  .min(0)
  .max(Number.MAX_SAFE_INTEGER);

export const cursorSchema = string().max(1000);

export const dateSchema = string().test(
  'date',
  'Choose a valid date',
  (value) => typeof value !== 'string' || isValidDate(value),
);

export const timeSchema = string().matches(
  /^([01]\d|2[0-3]):[0-5]\d$/,
  'Choose a valid time',
);

function isValidInstant(value: string): boolean {
  return (
    /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/.test(value) &&
    isValidDate(value.slice(0, 10)) &&
    !Number.isNaN(Date.parse(value))
  );
}

/** Accepts an ISO 8601 instant with any offset and casts it to the stored format. */
export const instantSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' && isValidInstant(value)
      ? fromEpochMs(Date.parse(value))
      : value,
  )
  .test(
    'instant',
    'Choose a valid date and time',
    (value) => typeof value !== 'string' || isValidInstant(value),
  );

export function createTextSchema(maxLength: number) {
  const limit = String(maxLength).replace(/\B(?=\d{3}$)/, ',');
  return string().trim().max(maxLength, `Use ${limit} characters or fewer`);
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** Extend it with `.shape()`; the range tests are retained. */
export const dateRangeSchema = object({
  startDate: dateSchema.required('Choose a start date'),
  endDate: dateSchema.required('Choose an end date'),
}).test('range', ({ startDate, endDate }, { createError }) => {
  const dayCount = diffDays(startDate, endDate) + 1;
  if (dayCount < 1) {
    return createError({
      path: 'endDate',
      message: 'The end date is before the start date',
    });
  }
  if (dayCount > MAX_RANGE_DAY_COUNT) {
    return createError({
      path: 'endDate',
      message: `Choose ${MAX_RANGE_DAY_COUNT} days or fewer`,
    });
  }
  return true;
});
