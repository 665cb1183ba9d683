import {
  getWorkPeriodExpiry,
  type OpenWorkPeriod,
  type ScheduledShift,
} from '../clock';
import { sumBy } from '../common';
import type { Site, User } from '../org';
import { diffMinutes, toLocalDate, type Instant, type Interval } from '../time';
import { findEntrySchedule } from './entry-schedule';
import { listEntryFlags } from './flags';
import type { ClosedEntry, TimesheetEntry } from './types';
import { buildWorkTimes, calculateMinutes, toTransitions } from './work-times';

export interface EntryOwner {
  user: Pick<User, 'id' | 'name' | 'siteIds'>;
  site: Pick<Site, 'id' | 'name'>;
  timezone: string;
}

/** Returns a running entry that has no events and no schedule. */
export function createEntry(
  id: string,
  start: Instant,
  { user, site, timezone }: EntryOwner,
): TimesheetEntry {
  return {
    id,
    userId: user.id,
    userName: user.name,
    userSiteIds: user.siteIds,
    siteId: site.id,
    siteName: site.name,
    date: toLocalDate(start, timezone),
    start,
    end: null,
    breaks: [],
    workedMin: 0,
    breakMin: 0,
    status: 'running',
    flags: [],
    schedule: null,
    expiresAt: getWorkPeriodExpiry(start, []),
    events: [],
    manualTimes: null,
    isSelfReported: false,
    proposedTimes: null,
    isVoid: false,
    needsReview: false,
    history: [],
    version: 0,
  };
}

/** Recomputes the times, minutes, flags and `needsReview` of `entry`. Every change ends with it. */
export function recalculateEntry(entry: TimesheetEntry): TimesheetEntry {
  const times = buildWorkTimes(entry.start, [
    ...(entry.manualTimes ? toTransitions(entry.manualTimes) : []),
    ...entry.events.filter(({ effect }) => effect === 'applied'),
  ]);
  const hasJustFinished = entry.end === null && times.end !== null;
  const result: TimesheetEntry = {
    ...entry,
    ...times,
    ...calculateMinutes(entry.isVoid ? { ...times, end: null } : times),
    status: hasJustFinished ? 'pending' : entry.status,
  };
  const flags = listEntryFlags(result);
  const hasUnreviewedChange =
    result.isSelfReported ||
    result.proposedTimes !== null ||
    flags.includes('late_event');
  return {
    ...result,
    flags,
    needsReview:
      result.status === 'pending' ||
      (result.status !== 'queried' && hasUnreviewedChange),
  };
}

export function applySchedule(
  entry: TimesheetEntry,
  shifts: readonly ScheduledShift[],
): TimesheetEntry {
  return recalculateEntry({
    ...entry,
    schedule: findEntrySchedule(entry, shifts),
    expiresAt: getWorkPeriodExpiry(entry.start, shifts),
  });
}

/** Closes a running entry that has no clock-out. */
export function expireEntry(entry: TimesheetEntry): TimesheetEntry {
  return recalculateEntry({ ...entry, status: 'queried' });
}

/** An unfinished entry accounts for its own shifts only, not for a later one that precedes its expiry. */
export function getAttendedInterval({
  start,
  end,
  schedule,
  expiresAt,
}: Pick<TimesheetEntry, 'start' | 'end' | 'schedule' | 'expiresAt'>): Interval {
  return { start, end: end ?? schedule?.end ?? expiresAt };
}

export function isClosedEntry(entry: TimesheetEntry): entry is ClosedEntry {
  return entry.status !== 'running';
}

export function toOpenWorkPeriod({
  status,
  siteId,
  start,
  breaks,
  expiresAt,
}: TimesheetEntry): OpenWorkPeriod | null {
  if (status !== 'running') return null;
  return {
    siteId,
    clockInAt: start,
    breakStartedAt: breaks.find(({ end }) => end === null)?.start ?? null,
    breakMin: sumBy(breaks, (workBreak) =>
      diffMinutes(workBreak.start, workBreak.end ?? workBreak.start),
    ),
    expiresAt,
  };
}
