import { MAX_RECENT_EVENT_COUNT } from '@shiftlark/domain/clock';
import { normalizeSearchText } from '@shiftlark/domain/common';
import { addMinutes, getWeekStart } from '@shiftlark/domain/time';
import {
  applySchedule,
  isClosedEntry,
  toOpenWorkPeriod,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import { FieldValue } from 'firebase-admin/firestore';
import { writeComplianceHours } from '../compliance/compliance-status';
import type {
  ClockEventRecord,
  ClockStateRecord,
} from '../db/collections/clock';
import { publishChange } from '../notifications/publish-change';
import { scheduleTask, type TaskDefinition } from '../scheduler/tasks';
import { toEventSummaries } from './event-views';
import { listEntryShifts, type Timeline } from './timeline';

export const UNFINISHED_ENTRY_TASK_KIND = 'unfinished_entry';
export type UnfinishedEntryTask = TaskDefinition<{
  userId: string;
  entryId: string;
}>;

/** The delay from a shift's end to the reminder, and so the earliest useful run of the task. */
export const CLOCK_OUT_REMINDER_DELAY_MIN = 15;

/** Completes the changes that depend on the rota, the current time and the order of entries. */
async function resolveDerivedChanges(timeline: Timeline): Promise<void> {
  const { context, storedEntries, changedEntries, storedState } = timeline;
  const storedLatest = storedState?.latestEntry;
  const changedLatest = storedLatest && changedEntries.get(storedLatest.id);
  if (
    changedLatest &&
    (changedLatest.isVoid || changedLatest.start < storedLatest.start)
  ) {
    // Reads the entry that may now be the latest.
    await timeline.findAdjacentEntries(storedLatest.start, storedLatest.id);
  }
  const entries = timeline.listKnownEntries();
  const retimedEntries: TimesheetEntry[] = [];
  for (const [index, entry] of entries.entries()) {
    const stored = storedEntries.get(entry.id);
    const successor = entries[index + 1];
    if (
      entry.status === 'running' &&
      (successor || context.now >= entry.expiresAt)
    ) {
      await timeline.refreshExpiry(entry, context.now, successor?.start);
    } else if (
      (entry.end ?? entry.manualTimes) &&
      (entry.start !== stored?.start || entry.end !== stored.end)
    ) {
      retimedEntries.push(entry);
    }
  }
  const shifts = await listEntryShifts(context, retimedEntries);
  for (const entry of retimedEntries)
    timeline.setEntry(applySchedule(entry, shifts));
}

function writeWeeklyTotals({
  context,
  transaction,
  user,
  storedEntries,
  changedEntries,
}: Timeline): void {
  const deltasByWeek = new Map<string, number>();
  function addDelta({ date, workedMin }: TimesheetEntry, sign: 1 | -1): void {
    const weekStart = getWeekStart(date);
    deltasByWeek.set(
      weekStart,
      (deltasByWeek.get(weekStart) ?? 0) + sign * workedMin,
    );
  }
  for (const entry of changedEntries.values()) {
    const stored = storedEntries.get(entry.id);
    if (stored) addDelta(stored, -1);
    addDelta(entry, 1);
  }
  for (const [weekStart, deltaMin] of deltasByWeek) {
    if (deltaMin === 0) continue;
    const total = {
      userId: user.id,
      weekStart,
      workedMin: FieldValue.increment(deltaMin),
    };
    transaction.set(
      context.db.weeklyTotals.doc(`${user.id}_${weekStart}`),
      total,
      { merge: true },
    );
    writeComplianceHours(context, transaction, total);
  }
}

/** The task of `stored` is deleted at its expiry, and its due time depends on its start. */
function needsUnfinishedEntryTask(
  entry: TimesheetEntry,
  stored: TimesheetEntry | undefined,
): boolean {
  if (entry.end !== null) return false;
  return (
    stored?.end !== null ||
    (entry.status === 'running' &&
      (stored.status !== 'running' || stored.start !== entry.start))
  );
}

function writeEntry(timeline: Timeline, changedEntry: TimesheetEntry): void {
  const { context, transaction, user } = timeline;
  const stored = timeline.storedEntries.get(changedEntry.id);
  const entry = {
    ...changedEntry,
    userName: user.name,
    userSiteIds: user.siteIds,
    version: (stored?.version ?? 0) + 1,
  };
  timeline.setEntry(entry);
  transaction.set(context.db.timesheetEntries.doc(entry.id), entry);
  if (needsUnfinishedEntryTask(entry, stored)) {
    scheduleTask(
      context,
      transaction,
      { kind: UNFINISHED_ENTRY_TASK_KIND } as UnfinishedEntryTask,
      {
        recordId: entry.id,
        dueAt: addMinutes(context.now, CLOCK_OUT_REMINDER_DELAY_MIN),
        payload: { userId: user.id, entryId: entry.id },
      },
    );
  }
}

function buildClockState(
  timeline: Timeline,
  events: ClockEventRecord[],
): ClockStateRecord {
  const { context, user, storedState } = timeline;
  const latestEntry = timeline.listKnownEntries().at(-1) ?? null;
  const workPeriod = latestEntry && toOpenWorkPeriod(latestEntry);
  return {
    userId: user.id,
    userName: user.name,
    userSiteIds: user.siteIds,
    sortName: normalizeSearchText(user.name),
    isClockedIn: workPeriod !== null,
    workPeriod: workPeriod && {
      ...workPeriod,
      entryId: latestEntry.id,
      siteName: latestEntry.siteName,
      isSelfReported: latestEntry.isSelfReported,
    },
    lastClockOutAt: latestEntry?.end ?? null,
    latestEntry,
    eventCount: (storedState?.eventCount ?? 0) + events.length,
    recentEvents: [
      ...(storedState?.recentEvents ?? []),
      ...toEventSummaries(events),
    ].slice(-MAX_RECENT_EVENT_COUNT),
    revision: (storedState?.revision ?? 0) + 1,
    updatedAt: context.now,
  };
}

/**
 * Writes `events`, the changed entries and everything derived from them. It reads first,
 * so call it before any other write. Afterwards `changedEntries` holds the stored versions.
 */
export async function saveTimeline(
  timeline: Timeline,
  events: ClockEventRecord[] = [],
): Promise<ClockStateRecord> {
  const { context, transaction, user } = timeline;
  await resolveDerivedChanges(timeline);
  const entries = [...timeline.changedEntries.values()];
  for (const event of events)
    transaction.create(context.db.clockEvents.doc(event.id), event);
  for (const entry of entries) writeEntry(timeline, entry);
  writeWeeklyTotals(timeline);
  const state = buildClockState(timeline, events);
  transaction.set(context.db.clockStates.doc(user.id), state);

  const affectsTimesheet =
    entries.some(
      (entry) =>
        isClosedEntry(entry) || entry.manualTimes !== null || entry.needsReview,
    ) || events.some(({ syncState }) => syncState === 'rejected');
  publishChange(
    context,
    transaction,
    affectsTimesheet
      ? ['clock', 'home', 'timesheet', 'approvals']
      : ['clock', 'home'],
    {
      userIds: [user.id],
      managerSiteIds: user.siteIds,
    },
  );
  return state;
}
