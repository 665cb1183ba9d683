import { createHash } from 'node:crypto';
import {
  formatCount,
  groupBy,
  indexById,
  splitIntoChunks,
} from '@shiftlark/domain/common';
import {
  createDraftShift,
  moveShiftByDays,
  planCopies,
  type Shift,
  type SiteWeek,
  type WeekCopyResult,
} from '@shiftlark/domain/rota';
import { diffDays, formatDayMonth, getWeekRange } from '@shiftlark/domain/time';
import pMap from 'p-map';
import type { RequestContext } from '../context';
import { listRecords, listRecordsByIds } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import type { Handler } from '../http/handler';
import { resolveSiteIds } from '../org/team';
import { writeAuditRecord } from '../org/write-audit-record';
import { loadTeamSchedules } from './derived-schedules';
import { publishShiftChange } from './rota-notifications';
import { MAX_DISJUNCTION_COUNT, querySiteRota } from './shift-queries';
import { writeShifts } from './write-shifts';

const COPY_CONCURRENCY = 4;

/** A deterministic id identifies an earlier copy even after it was edited or reassigned. */
function createCopyId(source: Shift, weekStart: string): string {
  return createHash('sha256')
    .update(`${source.id}/${weekStart}`)
    .digest('hex')
    .slice(0, 32);
}

function storeCopies(
  context: RequestContext,
  { siteId, weekStart }: SiteWeek,
  copies: Shift[],
): Promise<WeekCopyResult['skippedShifts']> {
  const { db, org } = context;
  const week = getWeekRange(weekStart);
  return runScheduleTransaction(context, async (transaction) => {
    const users = await listRecordsByIds(
      db.userSchedules,
      copies.flatMap(({ userId }) => userId ?? []),
      transaction,
    );
    const [schedules, earlierCopies, unassignedShifts] = await Promise.all([
      loadTeamSchedules(context, users, week, transaction),
      listRecordsByIds(
        db.shifts,
        copies.map(({ id }) => id),
        transaction,
      ),
      copies.some(({ userId }) => !userId)
        ? listRecords(
            querySiteRota(context, siteId, week).where('userId', '==', null),
            transaction,
          )
        : [],
    ]);
    const plan = planCopies(copies, {
      existingShifts: [
        ...earlierCopies,
        ...unassignedShifts,
        ...schedules.flatMap(({ shifts }) => shifts),
      ],
      schedules,
      allowsOpenShifts: org.features.openShifts,
    });

    const drafts = plan.flatMap(({ copy, skipReason }) =>
      skipReason ? [] : copy,
    );
    if (drafts.length > 0) {
      writeShifts(context, transaction, drafts, []);
      publishShiftChange(context, transaction, drafts);
      writeAuditRecord(context, transaction, {
        action: 'shifts_copied',
        recordId: siteId,
        userIds: drafts.flatMap(({ userId }) => userId ?? []),
        summary: `Copied ${formatCount(drafts.length, 'shift')} to the draft rota for the week of ${formatDayMonth(weekStart)}.`,
      });
    }
    const usersById = indexById(users);
    return plan.flatMap(({ copy: { start, end, userId }, skipReason }) =>
      skipReason
        ? {
            start,
            end,
            userName: usersById.get(userId ?? '')?.name ?? null,
            reason: skipReason,
          }
        : [],
    );
  });
}

/** Copies in one idempotent transaction per batch of users. */
export const copyRotaWeek: Handler<'copyRotaWeek'> = async (
  context,
  { sourceWeekStart, ...siteWeek },
) => {
  const { siteId, weekStart } = siteWeek;
  resolveSiteIds(context, siteId);
  const sources = await listRecords(
    querySiteRota(context, siteId, getWeekRange(sourceWeekStart)),
  );
  const copies = sources.map((source) =>
    createDraftShift(
      {
        ...moveShiftByDays(
          source,
          diffDays(sourceWeekStart, weekStart),
          context.org.timezone,
        ),
        id: createCopyId(source, weekStart),
      },
      context.now,
    ),
  );
  const copiesByUserId = groupBy(copies, ({ userId }) => userId);
  const unassignedCopies = copiesByUserId.get(null);
  copiesByUserId.delete(null);
  const results = await pMap(
    splitIntoChunks([...copiesByUserId.values()], MAX_DISJUNCTION_COUNT),
    (batch) => storeCopies(context, siteWeek, batch.flat()),
    { concurrency: COPY_CONCURRENCY, stopOnError: false },
  );
  // This batch queries `shifts` in its transaction, so it runs alone.
  if (unassignedCopies)
    results.push(await storeCopies(context, siteWeek, unassignedCopies));
  const skippedShifts = results.flat();
  return { copiedCount: copies.length - skippedShifts.length, skippedShifts };
};
