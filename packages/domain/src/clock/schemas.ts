import {
  array,
  boolean,
  mixed,
  number,
  object,
  string,
  type ObjectSchema,
} from 'yup';
import { idSchema, instantSchema, uuidSchema } from '../common';
import {
  CLOCK_EVENT_TYPES,
  CLOCK_METHODS,
  type ClockEventPayload,
} from './types';

export const MAX_CLOCK_EVENTS_PER_REQUEST = 100;

/** Phones update late, so this schema must keep accepting every released `formatVersion`. */
export const clockEventPayloadSchema: ObjectSchema<ClockEventPayload> = object({
  formatVersion: number<1>().oneOf([1]).default(1),
  id: uuidSchema.required(),
  userId: idSchema.required(),
  siteId: idSchema.required(),
  type: string().oneOf(CLOCK_EVENT_TYPES).required(),
  at: instantSchema.required(),
  method: string().oneOf(CLOCK_METHODS).required(),
  lat: number().min(-90).max(90).nullable().default(null),
  lng: number().min(-180).max(180).nullable().default(null),
  accuracyM: number().min(0).nullable().default(null),
  isMocked: boolean().default(false),
  plateId: string().max(64).nullable().default(null),
  settingsUpdatedAt: instantSchema.nullable().default(null),
});

/** The handler validates each element of `events` separately, so that a malformed one blocks no other. */
export const sendClockEventsSchema = object({
  deviceTime: instantSchema.required(),
  events: array(mixed().nullable())
    .max(
      MAX_CLOCK_EVENTS_PER_REQUEST,
      `Send ${MAX_CLOCK_EVENTS_PER_REQUEST} clock events or fewer at a time`,
    )
    .required(),
});
