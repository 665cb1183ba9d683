import { array, boolean, object, string, type InferType } from 'yup';
import { dateSchema, sortBy, timeSchema } from '../common';
import {
  addDays,
  toInstant,
  toLocalDate,
  toLocalTime,
  type Instant,
  type LocalTime,
} from '../time';
import { requiredNoteSchema } from './schemas';
import type { WorkTimes } from './types';
import { toTransitions } from './work-times';

const localSpanSchema = object({
  startTime: timeSchema.required('Choose a start time'),
  endTime: timeSchema.nullable().defined(),
});

export const entryFormSchema = localSpanSchema.shape({
  date: dateSchema.required('Choose a date'),
  /** Adds a day to a finish time that could otherwise mean the start date. */
  isOver24Hours: boolean().required(),
  breaks: array(localSpanSchema.required()).required(),
  siteId: string().required('Choose a site'),
  note: requiredNoteSchema,
  isApproved: boolean().required(),
});

export const finishedEntryFormSchema = entryFormSchema.shape({
  endTime: timeSchema
    .nullable()
    .defined()
    .test('required', 'Choose a finish time', (time) => time !== null),
});

export type EntryFormValues = InferType<typeof entryFormSchema>;
export type LocalWorkTimes = Pick<
  EntryFormValues,
  'date' | 'startTime' | 'endTime' | 'isOver24Hours' | 'breaks'
>;

export function toLocalWorkTimes(
  times: WorkTimes,
  timezone: string,
): LocalWorkTimes {
  const toLocalSpan = ({ start, end }: Pick<WorkTimes, 'start' | 'end'>) => ({
    startTime: toLocalTime(start, timezone),
    endTime: end && toLocalTime(end, timezone),
  });
  const date = toLocalDate(times.start, timezone);
  const { startTime, endTime } = toLocalSpan(times);
  const isOver24Hours =
    times.end !== null &&
    `${toLocalDate(times.end, timezone)}${endTime}` >=
      `${addDays(date, 1)}${startTime}`;
  return {
    date,
    startTime,
    endTime,
    isOver24Hours,
    breaks: times.breaks.map(toLocalSpan),
  };
}

/**
 * A time before `startTime` means the next day. A time that `originalTimes` already has keeps
 * its instant, so that an edit moves no other time out of a repeated hour.
 */
export function fromLocalWorkTimes(
  { date, startTime, endTime, isOver24Hours, breaks }: LocalWorkTimes,
  timezone: string,
  originalTimes?: WorkTimes,
): WorkTimes {
  const originals = originalTimes ? toTransitions(originalTimes) : [];
  function resolveTime(
    type: string,
    time: LocalTime,
    extraDayCount = 0,
  ): Instant {
    const localDate = addDays(date, Number(time < startTime) + extraDayCount);
    const original = originals.find(
      (candidate) =>
        candidate.type === type &&
        toLocalDate(candidate.at, timezone) === localDate &&
        toLocalTime(candidate.at, timezone) === time,
    );
    return original?.at ?? toInstant({ date: localDate, time, timezone });
  }
  return {
    start: resolveTime('in', startTime),
    end: endTime && resolveTime('out', endTime, Number(isOver24Hours)),
    breaks: sortBy(
      breaks.map((span) => ({
        start: resolveTime('break_start', span.startTime),
        end: span.endTime && resolveTime('break_end', span.endTime),
      })),
      ({ start }) => start,
    ),
  };
}
