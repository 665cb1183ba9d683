import { ApiError } from '@shiftlark/api';
import { groupBy, sortBy, sumBy } from '@shiftlark/domain/common';
import { sharesSite, type User } from '@shiftlark/domain/org';
import { formatDate, formatDateRange } from '@shiftlark/domain/time';
import {
  approveEntry,
  isBulkApprovable,
  listAllowedDecisions,
  rejectEntry,
  voidEntry,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import pMap from 'p-map';
import { authorizeDecision } from '../approvals/authorize-decision';
import { createNotFoundError, listRecordsByIds } from '../db/read';
import type { Handler } from '../http/handler';
import {
  assertValidTimes,
  auditEntryChange,
  changeEntry,
  createChangeSource,
  createConflictError,
  getTeamEntry,
} from './change-entry';
import { notifyAboutEntry, type EntryNotification } from './notify-entry';
import { saveTimeline } from './save-timeline';
import { loadTimeline } from './timeline';

const TRANSACTION_CONCURRENCY = 20;

const DECISION_RULES = {
  approve: approveEntry,
  reject: rejectEntry,
  void: voidEntry,
};

function describeDecision(
  { history, status, date }: TimesheetEntry,
  managerName: string,
): EntryNotification {
  const day = formatDate(date);
  switch (history.at(-1)?.action) {
    case 'queried':
      return {
        title: 'Hours queried',
        body: `${managerName} has a question about your hours for ${day}.`,
      };
    case 'proposal_declined':
      return {
        title: 'Correction declined',
        body: `${managerName} didn’t accept your correction for ${day}.`,
      };
    case 'voided':
      return {
        title: 'Hours removed',
        body: `${managerName} marked your hours for ${day} as not worked.`,
      };
    default:
      return status === 'running'
        ? {
            title: 'Start time approved',
            body: `${managerName} approved your start time for ${day}.`,
          }
        : {
            title: 'Hours approved',
            body: `${managerName} approved your hours for ${day}.`,
          };
  }
}

function createDecisionError(entry: TimesheetEntry): ApiError {
  if (entry.status === 'running')
    return new ApiError('entry_running', 'entry.status is running');
  return entry.end === null && entry.needsReview
    ? new ApiError('entry_unfinished', 'entry.end is null')
    : createConflictError(entry);
}

export const decideTimesheetEntry: Handler<'decideTimesheetEntry'> = async (
  context,
  input,
) => {
  const { owner } = await getTeamEntry(context, input.entryId);
  return changeEntry(context, {
    owner,
    input,
    target: input,
    auditDetails: await authorizeDecision(context, [owner.id]),
    async applyChange(entry, timeline) {
      if (!listAllowedDecisions(entry).includes(input.decision))
        throw createDecisionError(entry);
      if (input.decision === 'approve' && entry.proposedTimes)
        await assertValidTimes(timeline, entry, entry.proposedTimes);
      return DECISION_RULES[input.decision](
        entry,
        createChangeSource(context, input),
        context.org.timezone,
      );
    },
    sendNotification: (entry, timeline) =>
      notifyAboutEntry(
        timeline,
        entry,
        describeDecision(entry, context.user.name),
      ),
  });
};

/** Skips an entry that has a flag or has changed since the caller saw it. Each user gets one transaction and one notification. */
export const approveTimesheetEntries: Handler<
  'approveTimesheetEntries'
> = async (context, { id, targets }) => {
  const { db, org, user: manager } = context;
  const versionsById = new Map(
    targets.map(({ entryId, version }) => [entryId, version]),
  );
  const entries = await listRecordsByIds(db.timesheetEntries, [
    ...versionsById.keys(),
  ]);
  const entriesByUserId = groupBy(entries, ({ userId }) => userId);
  const owners = await listRecordsByIds(db.users, [...entriesByUserId.keys()]);
  if (
    entries.length < versionsById.size ||
    !owners.every((owner) => sharesSite(manager, owner))
  )
    throw createNotFoundError();
  await authorizeDecision(context, [...entriesByUserId.keys()]);
  const source = createChangeSource(context, { id, note: '' });

  function approveUserEntries(owner: User): Promise<number> {
    const entryIds = (entriesByUserId.get(owner.id) ?? []).map(
      (entry) => entry.id,
    );
    return db.runTransaction(async (transaction) => {
      const timeline = await loadTimeline(context, transaction, owner);
      const currentEntries = sortBy(
        await timeline.listEntries(entryIds),
        ({ start }) => start,
      );
      const approvedEntries = currentEntries
        .filter(
          (entry) =>
            entry.version === versionsById.get(entry.id) &&
            isBulkApprovable(entry),
        )
        .map((entry) => approveEntry(entry, source, org.timezone));
      const [firstEntry, lastEntry] = [
        approvedEntries[0],
        approvedEntries.at(-1),
      ];
      // A retry counts the entries that its first attempt approved.
      if (!firstEntry || !lastEntry)
        return currentEntries.filter(({ history }) =>
          history.some((change) => change.id === id),
        ).length;

      for (const entry of approvedEntries) timeline.setEntry(entry);
      await saveTimeline(timeline);
      for (const entry of timeline.changedEntries.values())
        auditEntryChange(timeline, entry, id, {
          isSelfDecision: owner.id === manager.id,
        });
      const notification = describeDecision(lastEntry, manager.name);
      if (approvedEntries.length > 1) {
        const dates = formatDateRange({
          startDate: firstEntry.date,
          endDate: lastEntry.date,
        });
        notification.body = `${manager.name} approved ${approvedEntries.length} of your shifts, ${dates}.`;
        notification.link = {
          screen: 'Timesheet',
          params: { date: lastEntry.date },
        };
      }
      notifyAboutEntry(timeline, lastEntry, notification);
      return approvedEntries.length;
    });
  }

  const approvedCount = sumBy(
    await pMap(owners, approveUserEntries, {
      concurrency: TRANSACTION_CONCURRENCY,
      stopOnError: false,
    }),
    Number,
  );
  return { approvedCount, skippedCount: versionsById.size - approvedCount };
};
