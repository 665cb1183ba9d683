import { ApiError, assertNoViolation } from '@shiftlark/api';
import { toUserSummary } from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import { formatDate } from '@shiftlark/domain/time';
import {
  findStandingDecision,
  findTimelineViolation,
  findTimesViolation,
  type ChangeSource,
  type EntryAction,
  type TimesheetEntry,
  type WorkTimes,
} from '@shiftlark/domain/timesheet';
import type { RequestContext } from '../context';
import { createNotFoundError, getRecord } from '../db/read';
import { getTeamUser } from '../org/team';
import { writeAuditRecord } from '../org/write-audit-record';
import { assertRetryUnchanged } from '../retries';
import { saveTimeline } from './save-timeline';
import { loadTimeline, type Timeline } from './timeline';

const AUDIT_VERBS: Record<EntryAction, string> = {
  added: 'Added',
  edited: 'Edited',
  proposed: 'Proposed a correction to',
  replied: 'Answered a query about',
  approved: 'Approved',
  queried: 'Queried',
  proposal_declined: 'Declined a correction to',
  voided: 'Marked as not worked',
};

/** Returns the entry and its user if that is the caller or in the caller's team; otherwise throws `not_found`. */
export async function getTeamEntry(
  context: RequestContext,
  entryId: string,
): Promise<{ entry: TimesheetEntry; owner: User }> {
  const entry = await getRecord(
    context.db.timesheetEntries.doc(entryId),
    () => true,
  );
  return { entry, owner: await getTeamUser(context, entry.userId) };
}

export function createChangeSource(
  { user, now }: RequestContext,
  { id, note }: { id: string; note: string },
): ChangeSource {
  return { id, note, at: now, actor: toUserSummary(user) };
}

/** Returns `already_decided` if a decision stands, and otherwise `entry_changed`. */
export function createConflictError(entry: TimesheetEntry): ApiError {
  const decision = findStandingDecision(entry);
  return decision
    ? new ApiError(
        'already_decided',
        `The entry was ${decision.action} at ${decision.at}`,
        { deciderName: decision.actor.name },
      )
    : new ApiError(
        'entry_changed',
        `The entry has version ${entry.version} and status ${entry.status}`,
      );
}

export async function assertValidTimes(
  timeline: Timeline,
  entry: TimesheetEntry,
  times: WorkTimes,
): Promise<void> {
  const { now } = timeline.context;
  assertNoViolation(
    findTimesViolation(times, now) ??
      findTimelineViolation(
        times,
        {
          entry,
          ...(await timeline.findAdjacentEntries(times.start, entry.id)),
        },
        now,
      ),
  );
}

/** Writes one audit record for each history item that the change `changeId` added. */
export function auditEntryChange(
  { context, transaction }: Timeline,
  entry: TimesheetEntry,
  changeId: string,
  details: object,
): void {
  for (const { action, times, previousTimes } of entry.history.filter(
    ({ id }) => id === changeId,
  )) {
    writeAuditRecord(context, transaction, {
      action: `timesheet_${action}`,
      recordId: entry.id,
      userIds: [entry.userId],
      summary: `${AUDIT_VERBS[action]} ${entry.userName}’s hours for ${formatDate(entry.date)}.`,
      details: {
        ...details,
        times,
        previousTimes,
        workedMin: entry.workedMin,
        version: entry.version,
      },
    });
  }
}

interface EntryChangeRequest {
  owner: User;
  input: { id: string; note: string; times?: WorkTimes };
  /** The version that the caller saw, or a new entry whose id is `input.id`. */
  target: { entryId: string; version: number } | { newEntry: TimesheetEntry };
  applyChange: (
    entry: TimesheetEntry,
    timeline: Timeline,
  ) => TimesheetEntry | Promise<TimesheetEntry>;
  sendNotification: (entry: TimesheetEntry, timeline: Timeline) => void;
  auditDetails?: object;
}

/** Runs one change of one entry as a transaction. A retry with the same `input` returns the entry unchanged. */
export function changeEntry(
  context: RequestContext,
  {
    owner,
    input: { id: changeId, note, times },
    target,
    applyChange,
    sendNotification,
    auditDetails = {},
  }: EntryChangeRequest,
): Promise<TimesheetEntry> {
  return context.db.runTransaction(async (transaction) => {
    const timeline = await loadTimeline(context, transaction, owner);
    const isNew = 'newEntry' in target;
    const [storedEntry] = await timeline.listEntries([
      isNew ? changeId : target.entryId,
    ]);
    const entry = storedEntry ?? (isNew ? target.newEntry : undefined);
    if (entry?.userId !== owner.id) throw createNotFoundError();
    const storedChange = entry.history.find(({ id }) => id === changeId);
    if (storedChange) {
      assertRetryUnchanged(storedChange, { note, times: times ?? null });
      return entry;
    }
    if (entry.isVoid || entry.version !== (isNew ? 0 : target.version))
      throw createConflictError(entry);

    timeline.setEntry(await applyChange(entry, timeline));
    await saveTimeline(timeline);
    const savedEntry = timeline.changedEntries.get(entry.id) ?? entry;
    auditEntryChange(timeline, savedEntry, changeId, auditDetails);
    sendNotification(savedEntry, timeline);
    return savedEntry;
  });
}
