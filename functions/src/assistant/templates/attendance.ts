import type { AnswerRow } from '@shiftlark/domain/assistant-chat';
import { mergeAdjacentShifts } from '@shiftlark/domain/clock';
import { formatCount, groupBy, sortBy } from '@shiftlark/domain/common';
import { hasAbsenceOverlap } from '@shiftlark/domain/leave';
import { formatShift } from '@shiftlark/domain/rota';
import {
  addDays,
  diffMinutes,
  formatDateTime,
  formatDuration,
  hasOverlap,
  isDateInRange,
  toLocalTime,
  type DateRange,
} from '@shiftlark/domain/time';
import { getAttendedInterval } from '@shiftlark/domain/timesheet';
import type { RequestContext } from '../../context';
import {
  listSiteAbsences,
  listUserAbsences,
} from '../../leave/absence-queries';
import { listAttendanceRows } from '../../timesheet/attendance';
import {
  listEntriesInRange,
  queryUserEntries,
} from '../../timesheet/entry-queries';
import { listScopeShifts } from './rota';
import {
  CURRENT_PERIOD,
  filterByUser,
  formatDetail,
  formatUserCount,
  joinPhrases,
  joinTeamUsers,
  resolveRange,
  type QuestionScope,
  type Template,
  type TemplateResult,
} from './template';

function createAttendanceSource(
  { today }: RequestContext,
  { siteId, user }: QuestionScope,
  range?: DateRange,
): TemplateResult['source'] {
  return range && range.startDate < today
    ? {
        label: 'Reports Run',
        link: {
          screen: 'ReportsRun',
          params: { ...range, siteId, userId: user?.id },
        },
      }
    : { label: 'Who’s In', link: { screen: 'WhosIn', params: { siteId } } };
}

/** Returns the entries at any of the caller's sites, or all of the named user's, including running ones. */
async function listEntries(
  context: RequestContext,
  { user }: QuestionScope,
  range: DateRange,
) {
  const query = user
    ? queryUserEntries(context, user.id)
    : context.db.timesheetEntries.where('siteId', 'in', context.user.siteIds);
  return (await listEntriesInRange(query, range)).filter(
    ({ isVoid }) => !isVoid,
  );
}

const answerClockedInNow: Template = async (context, scope) => {
  const { user } = scope;
  const rows = filterByUser(
    scope,
    await listAttendanceRows(context, scope.siteIds),
  ).flatMap(({ userName, workPeriod, status }): AnswerRow | [] =>
    workPeriod
      ? {
          title: userName,
          detail: formatDetail(
            scope,
            workPeriod.siteId,
            `Since ${toLocalTime(workPeriod.clockInAt, context.org.timezone)}`,
          ),
          value: status === 'on_break' ? 'On break' : undefined,
          link: {
            screen: 'TimesheetEntry',
            params: { entryId: workPeriod.entryId },
          },
        }
      : [],
  );
  const teamSubject =
    rows.length > 0
      ? formatCount(rows.length, 'person is', 'people are')
      : 'Nobody is';
  return {
    answer: `${user ? `${user.name} ${rows.length > 0 ? 'is' : 'isn’t'}` : teamSubject} clocked in.`,
    period: CURRENT_PERIOD,
    rows,
    source: createAttendanceSource(context, scope),
  };
};

export const answerClockedInUsers: Template = async (context, scope) => {
  if (!scope.range && scope.timeframe !== 'recent')
    return answerClockedInNow(context, scope);
  const { timezone } = context.org;
  const { user, siteIds } = scope;
  const range = resolveRange(context, scope);
  const entries = await joinTeamUsers(
    context,
    (await listEntries(context, scope, range)).filter(({ siteId }) =>
      siteIds.includes(siteId),
    ),
  );
  const summary = user
    ? `${user.name} clocked in ${formatCount(entries.length, 'time')}.`
    : `${formatUserCount(entries)} clocked in.`;
  return {
    answer: entries.length > 0 ? summary : 'No clock-ins.',
    period: range,
    rows: entries
      .reverse()
      .map(({ id, user: { name }, siteId, start, end, status }) => ({
        title: name,
        detail: formatDetail(
          scope,
          siteId,
          end
            ? formatShift({ start, end }, timezone)
            : formatDateTime(start, timezone),
        ),
        ...(!end && {
          value: status === 'running' ? 'Still in' : 'No clock-out',
        }),
        link: { screen: 'TimesheetEntry', params: { entryId: id } },
      })),
    source: createAttendanceSource(context, scope, range),
  };
};

/** Returns the shifts that were started late or ended with no entry, newest first. Leave and sickness excuse a shift. */
async function listLateShifts(
  context: RequestContext,
  scope: QuestionScope,
  range: DateRange,
) {
  // A shift near midnight can have its entry or its absence on an adjacent date.
  const paddedRange = {
    startDate: addDays(range.startDate, -1),
    endDate: addDays(range.endDate, 1),
  };
  const [shifts, entries, absences] = await Promise.all([
    listScopeShifts(context, scope, range),
    listEntries(context, scope, paddedRange),
    scope.user
      ? listUserAbsences(context, scope.user.id, paddedRange)
      : listSiteAbsences(context, context.user.siteIds, paddedRange),
  ]);
  const entriesByUserId = groupBy(entries, ({ userId }) => userId);
  const absencesByUserId = groupBy(absences, ({ userId }) => userId);
  const lateShifts = [...groupBy(shifts, ({ user }) => user)].flatMap(
    ([user, userShifts]) =>
      mergeAdjacentShifts(userShifts).flatMap((block) => {
        const entry = entriesByUserId
          .get(user.id)
          ?.find((candidate) =>
            hasOverlap(block, getAttendedInterval(candidate)),
          );
        const isLate = entry
          ? diffMinutes(block.start, entry.start) > 0
          : block.end <= context.now;
        const isExcused = absencesByUserId
          .get(user.id)
          ?.some((absence) =>
            hasAbsenceOverlap(absence, block, context.org.timezone),
          );
        return isLate && !isExcused
          ? block.shifts.slice(0, 1).map((shift) => ({ shift, entry }))
          : [];
      }),
  );
  return sortBy(lateShifts, ({ shift }) => -Date.parse(shift.start));
}

export const answerLateUsers: Template = async (context, scope) => {
  const { timezone } = context.org;
  const range = resolveRange(context, scope);
  const [lateShifts, attendanceRows] = await Promise.all([
    listLateShifts(context, scope, range),
    isDateInRange(context.today, range)
      ? listAttendanceRows(context, scope.siteIds)
      : [],
  ]);
  const dueShifts = await joinTeamUsers(
    context,
    filterByUser(scope, attendanceRows).flatMap(({ status, shift }) =>
      status === 'late' && shift ? shift : [],
    ),
  );
  const missedCount = lateShifts.filter(({ entry }) => !entry).length;
  const lateCount = lateShifts.length - missedCount;
  const summary = joinPhrases([
    dueShifts.length > 0 && `${formatUserCount(dueShifts)} due but not in`,
    lateCount > 0 && formatCount(lateCount, 'late start'),
    missedCount > 0 && `${formatCount(missedCount, 'shift')} with no clock-in`,
  ]);
  return {
    answer: `${summary || 'No late starts or missed shifts'}.`,
    period: range,
    rows: [
      ...dueShifts.map((shift) => ({
        title: shift.user.name,
        detail: formatDetail(scope, shift.siteId, formatShift(shift, timezone)),
        value: 'Not in',
      })),
      ...lateShifts.map(({ shift, entry }): AnswerRow => ({
        title: shift.user.name,
        detail: formatDetail(scope, shift.siteId, formatShift(shift, timezone)),
        value: entry
          ? `${formatDuration(diffMinutes(shift.start, entry.start))} late`
          : 'No clock-in',
        link: entry
          ? { screen: 'TimesheetEntry', params: { entryId: entry.id } }
          : { screen: 'ShiftDetail', params: { shiftId: shift.id } },
      })),
    ],
    source: createAttendanceSource(context, scope, range),
  };
};
