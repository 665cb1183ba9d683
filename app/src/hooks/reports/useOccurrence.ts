import { dateSchema, timeSchema } from '@shiftlark/domain/common';
import {
  diffMinutes,
  toInstant,
  toLocalDate,
  toLocalTime,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@shiftlark/domain/time';
import { useState } from 'react';
import { getCurrentTime, useSession, useUuid } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';

export interface OccurrenceValues {
  date: LocalDate;
  time: LocalTime;
  siteId: string;
}

export const occurrenceFields = {
  date: dateSchema.required('Choose a date'),
  time: timeSchema.required('Choose a time'),
};

/** Provides a report form's default time and site, and converts its values to the request's input. */
export function useOccurrence() {
  const {
    user,
    org: { timezone },
  } = useSession();
  const clockedInSiteId = useHome({ enabled: false }).data?.clock.workPeriod
    ?.siteId;
  const id = useUuid();
  const [openedAt] = useState(getCurrentTime);
  const defaultValues = {
    date: toLocalDate(openedAt, timezone),
    time: toLocalTime(openedAt, timezone),
    siteId:
      user.siteIds.find((siteId) => siteId === clockedInSiteId) ??
      user.siteIds[0],
  };

  function getOccurredAt(
    date: LocalDate,
    time: LocalTime,
  ): Instant | undefined {
    if (date !== defaultValues.date || time !== defaultValues.time)
      return toInstant({ date, time, timezone });
    // For "now", `undefined` selects the server's time, so a fast device clock cannot cause a refusal.
    return diffMinutes(openedAt, getCurrentTime()) > 1 ? openedAt : undefined;
  }

  function toSubmission<Values extends OccurrenceValues>({
    date,
    time,
    ...fields
  }: Values) {
    return { ...fields, id, occurredAt: getOccurredAt(date, time) };
  }

  return { defaultValues, toSubmission };
}
