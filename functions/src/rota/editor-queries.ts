import { toUserSummary } from '@shiftlark/domain/common';
import {
  filterShiftsByStart,
  listRecentPatterns,
  listShiftWarnings,
  toShiftSummary,
} from '@shiftlark/domain/rota';
import {
  getWeekRange,
  listDates,
  toInterval,
  type LocalDate,
} from '@shiftlark/domain/time';
import { AggregateField } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { listPage } from '../db/pagination';
import { countRecords, listRecords } from '../db/read';
import type { Handler } from '../http/handler';
import { filterSiteUsers, resolveSiteIds } from '../org/team';
import {
  loadOwnerSchedules,
  loadTeamSchedules,
  queryAbsenceProfiles,
} from './derived-schedules';
import { querySiteRota, queryWeekDrafts } from './shift-queries';

/** Fills a phone's screen. Later pages have the default size. */
const FIRST_PAGE_SIZE = 8;
const PATTERN_SAMPLE_SIZE = 30;

function createPageOptions(cursor: string | undefined) {
  return {
    direction: 'asc',
    cursor,
    pageSize: cursor ? undefined : FIRST_PAGE_SIZE,
  } as const;
}

function querySiteDay(
  context: RequestContext,
  siteId: string,
  date: LocalDate,
) {
  return querySiteRota(context, siteId, { startDate: date, endDate: date });
}

/** Returns one page of the grid. Its reads do not depend on the site's staff count. */
export const listRotaRows: Handler<'listRotaRows'> = async (
  context,
  { siteId, weekStart, cursor },
) => {
  const week = getWeekRange(weekStart);
  const interval = toInterval(week, context.org.timezone);
  const { items: users, nextCursor } = await listPage(
    filterSiteUsers(
      queryAbsenceProfiles(context),
      resolveSiteIds(context, siteId),
    ).where('lastRotaDate', '>=', weekStart),
    {
      orderField: 'name',
      hasOtherInequality: true,
      ...createPageOptions(cursor),
    },
  );
  const items = (await loadTeamSchedules(context, users, week)).map(
    (schedule) => {
      const { user, absences } = schedule;
      const weekShifts = filterShiftsByStart(schedule.shifts, interval);
      const shifts = weekShifts.filter((shift) => shift.siteId === siteId);
      return {
        user: toUserSummary(user),
        shifts,
        otherSiteShifts: weekShifts
          .filter((shift) => shift.siteId !== siteId)
          .map(toShiftSummary),
        absences,
        warnings: listShiftWarnings(schedule, shifts),
      };
    },
  );
  return { items, nextCursor };
};

export const listRotaDayRows: Handler<'listRotaDayRows'> = async (
  context,
  { siteId, date, cursor },
) => {
  resolveSiteIds(context, siteId);
  const { items: shifts, nextCursor } = await listPage(
    querySiteDay(context, siteId, date),
    {
      orderField: 'start',
      ...createPageOptions(cursor),
    },
  );
  const schedules = await loadOwnerSchedules(
    context,
    shifts,
    getWeekRange(date),
  );
  const items = shifts.map((shift) => {
    const schedule = schedules.find(({ user }) => user.id === shift.userId);
    return {
      shift,
      userName: schedule?.user.name ?? null,
      warnings: schedule ? listShiftWarnings(schedule, [shift]) : [],
    };
  });
  return { items, nextCursor };
};

/** Returns the figures for the whole site, by aggregation queries. */
export const getRotaWeek: Handler<'getRotaWeek'> = async (
  context,
  siteWeek,
) => {
  const { db, org } = context;
  const { siteId, weekStart } = siteWeek;
  resolveSiteIds(context, siteId);
  const week = getWeekRange(weekStart);
  const aggregates = {
    shiftCount: AggregateField.count(),
    scheduledMin: AggregateField.sum('scheduledMin'),
  };
  const [draftCount, unassignedShifts, recentShifts, ...dayTotals] =
    await Promise.all([
      countRecords(queryWeekDrafts(context, siteWeek)),
      listRecords(
        querySiteRota(context, siteId, week).where('userId', '==', null),
      ),
      listRecords(
        db.shifts
          .where('siteId', '==', siteId)
          .orderBy('updatedAt', 'desc')
          .limit(PATTERN_SAMPLE_SIZE),
      ),
      ...listDates(week).map(async (date) => ({
        date,
        ...(
          await querySiteDay(context, siteId, date).aggregate(aggregates).get()
        ).data(),
      })),
    ]);
  return {
    dayTotals,
    draftCount,
    unassignedShifts,
    recentPatterns: listRecentPatterns(recentShifts, org.timezone),
  };
};
