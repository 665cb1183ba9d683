import {
  formatCount,
  groupBy,
  sortByName,
  sumBy,
} from '@shiftlark/domain/common';
import {
  getScheduledMinutes,
  listShiftWarnings,
  publishDraftShift,
  type Shift,
  type ShiftWarning,
  type SiteWeek,
} from '@shiftlark/domain/rota';
import { formatDayMonth, getWeekRange } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { RequestContext } from '../context';
import { countRecords, listRecords, listRecordsByIds } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import type { Handler } from '../http/handler';
import { commitChange } from '../notifications/publish-change';
import { resolveSiteIds } from '../org/team';
import { writeAuditRecord } from '../org/write-audit-record';
import { loadOwnerSchedules } from './derived-schedules';
import {
  announceOpenShifts,
  listOpenShiftRecipientIds,
  sendRotaNotification,
} from './rota-notifications';
import { queryWeekDrafts } from './shift-queries';
import { writeShifts } from './write-shifts';

const PUBLISH_CONCURRENCY = 20;

function listWeekDrafts(
  context: RequestContext,
  siteWeek: SiteWeek,
): Promise<Shift[]> {
  resolveSiteIds(context, siteWeek.siteId);
  return listRecords(queryWeekDrafts(context, siteWeek));
}

async function planPublication(
  context: RequestContext,
  { weekStart }: SiteWeek,
  drafts: Shift[],
) {
  const draftsByUserId = groupBy(drafts, ({ userId }) => userId);
  const schedules = await loadOwnerSchedules(
    context,
    drafts,
    getWeekRange(weekStart),
  );
  return {
    openDrafts: context.org.features.openShifts
      ? (draftsByUserId.get(null) ?? [])
      : [],
    userPlans: schedules.map((schedule) => {
      const { id, name } = schedule.user;
      const userDrafts = draftsByUserId.get(id) ?? [];
      return {
        user: { id, name },
        drafts: userDrafts,
        warnings: listShiftWarnings(schedule, userDrafts),
      };
    }),
  };
}

export const previewPublication: Handler<'previewPublication'> = async (
  context,
  siteWeek,
) => {
  const drafts = await listWeekDrafts(context, siteWeek);
  const { openDrafts, userPlans } = await planPublication(
    context,
    siteWeek,
    drafts,
  );
  const publishableDrafts = [
    ...openDrafts,
    ...userPlans.flatMap((plan) => plan.drafts),
  ];
  const userWarnings = userPlans.flatMap(({ user, warnings }) =>
    warnings.length > 0 ? { user, warnings } : [],
  );
  return {
    reviewedAt: context.now,
    shiftCount: publishableDrafts.length,
    openShiftCount: openDrafts.length,
    userCount: userPlans.length,
    scheduledMin: sumBy(publishableDrafts, getScheduledMinutes),
    unpublishableCount: drafts.length - publishableDrafts.length,
    userWarnings: sortByName(userWarnings, ({ user }) => user.name),
  };
};

/** Publishes those of `drafts` whose version is unchanged, in one transaction, and returns them. */
function publishDrafts(
  context: RequestContext,
  { siteId, weekStart }: SiteWeek,
  { drafts, warnings }: { drafts: Shift[]; warnings: ShiftWarning[] },
  notifyRecipients: (transaction: Transaction, shifts: Shift[]) => void,
): Promise<Shift[]> {
  const { db, now } = context;
  const versionsById = new Map(drafts.map(({ id, version }) => [id, version]));
  return runScheduleTransaction(context, async (transaction) => {
    const storedShifts = await listRecordsByIds(
      db.shifts,
      [...versionsById.keys()],
      transaction,
    );
    const unchangedDrafts = storedShifts.filter(
      ({ id, version }) => version === versionsById.get(id),
    );
    const shifts = unchangedDrafts.map((draft) =>
      publishDraftShift(draft, now),
    );
    if (shifts.length === 0) return [];
    writeShifts(context, transaction, shifts, unchangedDrafts);
    notifyRecipients(transaction, shifts);
    const overrideText =
      warnings.length > 0
        ? `, overriding ${formatCount(warnings.length, 'warning')}`
        : '';
    writeAuditRecord(context, transaction, {
      action: 'shifts_published',
      recordId: siteId,
      userIds: shifts.flatMap(({ userId }) => userId ?? []),
      summary: `Published ${formatCount(shifts.length, 'shift')} for the week of ${formatDayMonth(weekStart)}${overrideText}.`,
      details: {
        shiftIds: shifts.map(({ id }) => id),
        overriddenWarnings: warnings,
      },
    });
    return shifts;
  });
}

/** Each user has one idempotent transaction, so a repeat after a failure notifies only the remaining users. */
export const publishRotaWeek: Handler<'publishRotaWeek'> = async (
  context,
  { reviewedAt, ...siteWeek },
) => {
  const { now } = context;
  const { siteId, weekStart } = siteWeek;
  const drafts = (await listWeekDrafts(context, siteWeek)).filter(
    ({ updatedAt }) => updatedAt <= reviewedAt,
  );
  const { openDrafts, userPlans } = await planPublication(
    context,
    siteWeek,
    drafts,
  );

  // Open shifts go first: users who still have drafts learn of them in their one notification below.
  let openShifts: Shift[] = [];
  if (openDrafts.length > 0) {
    const recipientIds = await listOpenShiftRecipientIds(
      context,
      siteId,
      userPlans.map(({ user }) => user.id),
    );
    openShifts = await publishDrafts(
      context,
      siteWeek,
      { drafts: openDrafts, warnings: [] },
      (transaction, shifts) =>
        announceOpenShifts(context, transaction, recipientIds, shifts),
    );
  }
  const availableCount = openShifts.filter(({ start }) => start > now).length;
  const openShiftText =
    availableCount > 0
      ? ` ${formatCount(availableCount, 'open shift')} can be picked up.`
      : '';

  const userShifts = await pMap(
    userPlans,
    (plan) =>
      publishDrafts(context, siteWeek, plan, (transaction, shifts) =>
        sendRotaNotification(context, transaction, [plan.user.id], {
          title: 'Your rota is ready',
          body: `You have ${formatCount(shifts.length, 'new shift')} in the week of ${formatDayMonth(weekStart)}.${openShiftText}`,
          link: { screen: 'Rota', params: { tab: 'mine', date: weekStart } },
        }),
      ),
    // With `stopOnError`, transactions in flight would continue after the error response.
    { concurrency: PUBLISH_CONCURRENCY, stopOnError: false },
  );
  // One change for the site: one per user would make the site's polls quadratic.
  await commitChange(context, ['rota'], { siteIds: [siteId] });
  return {
    publishedCount: openShifts.length + userShifts.flat().length,
    remainingDraftCount: await countRecords(queryWeekDrafts(context, siteWeek)),
  };
};
