import { toDayRange } from '@shiftlark/domain/assistant';
import { formatCount, groupBy } from '@shiftlark/domain/common';
import {
  ABSENCE_TYPE_LABELS,
  formatDateList,
  getAbsentDayPart,
} from '@shiftlark/domain/leave';
import { hasEmploymentEnded, type User } from '@shiftlark/domain/org';
import { describeCoverCandidate, formatShift } from '@shiftlark/domain/rota';
import {
  formatDate,
  formatTimeRange,
  listDates,
  toInterval,
  toLocalDate,
  type LocalDate,
} from '@shiftlark/domain/time';
import { listSiteAbsences } from '../../leave/absence-queries';
import { listCoverCandidates } from '../../rota/cover';
import { listAssignedShifts } from '../../rota/shift-queries';
import { createRotaSource, listScopeOpenShifts, listScopeShifts } from './rota';
import {
  formatDetail,
  listScopeUsers,
  resolveRange,
  type Template,
} from './template';

/** Lists who has no shift and no absence on each date. */
const answerAvailability: Template = async (context, scope) => {
  const { timezone } = context.org;
  const range = scope.range ?? toDayRange(context.today);
  const users = await listScopeUsers(context, scope);
  const [shifts, absences] = await Promise.all([
    listAssignedShifts(
      context,
      users.map(({ id }) => id),
      toInterval(range, timezone),
    ),
    listSiteAbsences(context, context.user.siteIds, range),
  ]);
  const shiftsByUserDate = groupBy(
    shifts,
    ({ userId, start }) => `${userId} ${toLocalDate(start, timezone)}`,
  );
  const absencesByUserId = groupBy(absences, ({ userId }) => userId);

  function describeConflict(user: User, date: LocalDate): string | undefined {
    if (
      hasEmploymentEnded(user, date) ||
      date < (user.employmentStartDate ?? date)
    )
      return 'Not employed';
    const absence = absencesByUserId
      .get(user.id)
      ?.find((period) => getAbsentDayPart(period, date));
    if (absence) return ABSENCE_TYPE_LABELS[absence.type];
    const times = shiftsByUserDate
      .get(`${user.id} ${date}`)
      ?.map((shift) => formatTimeRange(shift, timezone));
    return times && `Working ${times.join(', ')}`;
  }

  const dates = listDates(range);
  const freeRows = users
    .map((user) => ({
      title: user.name,
      detail: formatDateList(
        dates.filter((date) => !describeConflict(user, date)),
      ),
    }))
    .filter(({ detail }) => detail !== '');
  const result = { period: range, source: createRotaSource(scope, range) };
  const { user } = scope;
  if (user) {
    return {
      ...result,
      answer: `${user.name} ${freeRows[0] ? `is free on ${freeRows[0].detail}` : 'has no full day free'}.`,
      rows: dates.map((date) => ({
        title: formatDate(date),
        detail: describeConflict(user, date) ?? 'Free',
      })),
    };
  }
  return {
    ...result,
    answer: `${freeRows.length > 0 ? formatCount(freeRows.length, 'person has', 'people have') : 'Nobody has'} a day with no shift or time off.`,
    rows: freeRows.map(({ title, detail }) => ({
      title,
      detail: `Free ${detail}`,
    })),
  };
};

/** Ranks candidates for the named user's next shift, or else for the next open shift. */
export const answerCoverCandidates: Template = async (context, scope) => {
  if (scope.isAvailabilityCheck) return answerAvailability(context, scope);
  const { user } = scope;
  const range = resolveRange(context, {
    ...scope,
    user: undefined,
    timeframe: 'upcoming',
  });
  const shifts = await (user ? listScopeShifts : listScopeOpenShifts)(
    context,
    scope,
    range,
  );
  const [shift, ...laterShifts] = shifts.filter(({ end }) => end > context.now);
  if (!shift) {
    if (!user) return answerAvailability(context, scope);
    return {
      answer: `${user.name} has no shift to cover.`,
      period: range,
      rows: [],
      source: createRotaSource(scope, range),
    };
  }
  const candidates = (await listCoverCandidates(context, shift)).filter(
    ({ blocker }) => !blocker,
  );
  const subject =
    candidates.length > 0
      ? formatCount(candidates.length, 'person', 'people')
      : 'Nobody';
  const shiftText = [
    formatShift(shift, context.org.timezone),
    formatDetail(scope, shift.siteId),
  ]
    .filter(Boolean)
    .join(' at ');
  const remainder =
    laterShifts.length > 0
      ? ` It’s the first of ${laterShifts.length + 1} in these dates.`
      : '';
  return {
    answer: `${subject} could cover ${user ? `${user.name}’s` : 'the open'} shift on ${shiftText}.${remainder}`,
    period: range,
    rows: candidates.map((candidate) => ({
      title: candidate.user.name,
      detail: describeCoverCandidate(candidate),
    })),
    source: {
      label: 'Find Cover',
      link: { screen: 'FindCover', params: { shiftId: shift.id } },
    },
  };
};
