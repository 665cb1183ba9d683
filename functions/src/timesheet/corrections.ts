import { ApiError, type RouteInput } from '@shiftlark/api';
import type { User } from '@shiftlark/domain/org';
import { formatDate } from '@shiftlark/domain/time';
import {
  approveEntry,
  createEntry,
  editEntry,
  MAX_ENTRY_CHANGE_COUNT,
  proposeEntryTimes,
  replyToQuery,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import { authorizeDecision } from '../approvals/authorize-decision';
import type { RequestContext } from '../context';
import { getRecord } from '../db/read';
import type { Handler } from '../http/handler';
import { getTeamUser, listSiteManagers } from '../org/team';
import {
  assertValidTimes,
  changeEntry,
  createChangeSource,
  createConflictError,
} from './change-entry';
import { notifyAboutEntry } from './notify-entry';
import type { Timeline } from './timeline';

function getUserSite({ db }: RequestContext, owner: User, siteId: string) {
  return getRecord(db.sites.doc(siteId), ({ id }) =>
    owner.siteIds.includes(id),
  );
}

async function resolveTarget(
  context: RequestContext,
  owner: User,
  { id, target, siteId, times }: RouteInput<'proposeTimesheetEntry'>,
) {
  if (target) return target;
  const site = await getUserSite(context, owner, siteId);
  return {
    newEntry: createEntry(id, times.start, {
      user: owner,
      site,
      timezone: context.org.timezone,
    }),
  };
}

function assertBelowChangeLimit({ history }: TimesheetEntry): void {
  if (history.length >= MAX_ENTRY_CHANGE_COUNT) {
    throw new ApiError(
      'entry_change_limit',
      `history has ${history.length} items; the limit is ${MAX_ENTRY_CHANGE_COUNT}`,
    );
  }
}

async function createManagerNotifier(
  context: RequestContext,
  title: string,
  predicate: string,
) {
  const managerIds = (
    await listSiteManagers(context, context.user.siteIds)
  ).map(({ id }) => id);
  return (entry: TimesheetEntry, timeline: Timeline) => {
    const body = `${entry.userName} ${predicate} ${formatDate(entry.date)}.`;
    notifyAboutEntry(
      timeline,
      entry,
      { category: 'approvals', title, body },
      managerIds,
    );
  };
}

export const proposeTimesheetEntry: Handler<'proposeTimesheetEntry'> = async (
  context,
  input,
) =>
  changeEntry(context, {
    owner: context.user,
    input,
    target: await resolveTarget(context, context.user, input),
    async applyChange(entry, timeline) {
      assertBelowChangeLimit(entry);
      if (entry.status !== 'running' && input.times.end === null) {
        throw new ApiError(
          'entry_finish_required',
          `times.end is null and the entry has status ${entry.status}`,
        );
      }
      if (input.siteId !== entry.siteId)
        await getUserSite(context, context.user, input.siteId);
      await assertValidTimes(timeline, entry, input.times);
      return proposeEntryTimes(
        entry,
        createChangeSource(context, input),
        input.times,
        context.org.timezone,
      );
    },
    sendNotification: await createManagerNotifier(
      context,
      'Hours to check',
      input.target ? 'sent a correction for' : 'added hours for',
    ),
  });

export const replyToTimesheetQuery: Handler<'replyToTimesheetQuery'> = async (
  context,
  input,
) =>
  changeEntry(context, {
    owner: context.user,
    input,
    target: input,
    applyChange(entry) {
      assertBelowChangeLimit(entry);
      if (entry.status !== 'queried') throw createConflictError(entry);
      return replyToQuery(entry, createChangeSource(context, input));
    },
    sendNotification: await createManagerNotifier(
      context,
      'Query answered',
      'replied about',
    ),
  });

export const editTimesheetEntry: Handler<'editTimesheetEntry'> = async (
  context,
  input,
) => {
  const { timezone } = context.org;
  const owner = await getTeamUser(context, input.userId);
  const source = createChangeSource(context, input);
  return changeEntry(context, {
    owner,
    input,
    auditDetails: await authorizeDecision(context, [owner.id]),
    target: await resolveTarget(context, owner, input),
    async applyChange(entry, timeline) {
      await assertValidTimes(timeline, entry, input.times);
      const siteName =
        input.siteId === entry.siteId
          ? entry.siteName
          : (await getUserSite(context, owner, input.siteId)).name;
      const editedEntry = editEntry(
        { ...entry, siteId: input.siteId, siteName },
        source,
        input.times,
        timezone,
      );
      return input.isApproved && editedEntry.end !== null
        ? approveEntry(editedEntry, { ...source, note: '' }, timezone)
        : editedEntry;
    },
    sendNotification(entry, timeline) {
      const verb = input.target ? 'changed' : 'added';
      notifyAboutEntry(timeline, entry, {
        title: `Hours ${verb}`,
        body: `${context.user.name} ${verb} your hours for ${formatDate(entry.date)}.`,
      });
    },
  });
};
