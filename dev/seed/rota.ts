import { randomUUID } from 'node:crypto';
import {
  createDraftShift,
  createShiftInterval,
  publishDraftShift,
  type Shift,
  type ShiftPattern,
} from '@shiftlark/domain/rota';
import {
  addDays,
  addMinutes,
  diffMinutes,
  getWeekday,
  getWeekStart,
  listDates,
  toInstant,
  toLocalTime,
  type LocalDate,
} from '@shiftlark/domain/time';
import { runScheduleTransaction } from '@shiftlark/functions/derived/schedule-transaction';
import { writeShifts } from '@shiftlark/functions/rota/write-shifts';
import type { SeededOrg, SeededStaffMember } from './org';
import type { ShiftPattern as PatternName } from './organisations';
import { seedSwaps } from './swaps';

const CARE_PATTERNS: Record<PatternName, ShiftPattern> = {
  early: { startTime: '07:00', endTime: '14:30', breakMin: 30 },
  day: { startTime: '09:00', endTime: '17:00', breakMin: 30 },
  late: { startTime: '14:00', endTime: '22:00', breakMin: 30 },
  night: { startTime: '21:45', endTime: '07:15', breakMin: 60 },
};

const SHOP_PATTERNS = {
  ...CARE_PATTERNS,
  early: { startTime: '06:30', endTime: '12:30', breakMin: 0 },
  late: { startTime: '16:00', endTime: '21:00', breakMin: 0 },
};

const NOTES_BY_WEEKDAY: Record<number, string> = {
  2: 'Starts with a team meeting in the staff room.',
  4: 'A delivery is due. Please check it against the order sheet.',
};

export async function seedRota(seededOrg: SeededOrg): Promise<void> {
  const { context, sites, staff } = seededOrg;
  const { org, now, today } = context;
  const { timezone } = org;
  const patterns = staff.some(({ shiftPattern }) => shiftPattern === 'night')
    ? CARE_PATTERNS
    : SHOP_PATTERNS;
  const weekStart = getWeekStart(today);
  const draftWeekStart = addDays(weekStart, 14);

  const firstLoginId = staff.find(({ isTestLogin }) => isTestLogin)?.user.id;

  /** Moves a day pattern that has ended, or is in its last hour, to an 8-hour shift from the current hour. */
  function postponeEndedPattern(pattern: ShiftPattern): ShiftPattern {
    const { end } = createShiftInterval({ ...pattern, date: today, timezone });
    if (diffMinutes(now, end) > 60) return pattern;
    const getHourStart = (offsetMin: number) =>
      `${toLocalTime(addMinutes(now, offsetMin), timezone).slice(0, 2)}:00`;
    return {
      ...pattern,
      startTime: getHourStart(0),
      endTime: getHourStart(8 * 60),
    };
  }

  function buildShift(
    date: LocalDate,
    pattern: ShiftPattern,
    fields: Pick<Shift, 'userId' | 'siteId' | 'note'>,
  ): Shift {
    const draft = createDraftShift(
      {
        ...pattern,
        ...fields,
        ...createShiftInterval({ ...pattern, date, timezone }),
        id: randomUUID(),
      },
      now,
    );
    if (date >= draftWeekStart) return draft;
    return publishDraftShift(
      draft,
      toInstant({
        date: addDays(getWeekStart(date), -11),
        time: '15:20',
        timezone,
      }),
    );
  }

  function buildStaffShift(
    date: LocalDate,
    { user, shiftPattern, isTestLogin }: SeededStaffMember,
  ): Shift[] {
    const weekday = getWeekday(date);
    const siteId =
      weekday === 5 && date !== today ? user.siteIds.at(-1) : user.siteIds[0];
    const isWorkingDay =
      user.workingDays.includes(weekday) || (isTestLogin && date === today);
    if (!siteId || !isWorkingDay) return [];
    // A late shift before an early one gives the draft week a daily rest warning.
    const isLateCover =
      date === draftWeekStart &&
      shiftPattern === 'early' &&
      user.workingDays.length === 5;
    const note =
      shiftPattern === 'day' ? (NOTES_BY_WEEKDAY[weekday] ?? '') : '';
    const pattern = patterns[isLateCover ? 'late' : shiftPattern];
    const isFirstLoginToday = user.id === firstLoginId && date === today;
    return [
      buildShift(
        date,
        isFirstLoginToday ? postponeEndedPattern(pattern) : pattern,
        {
          userId: user.id,
          siteId,
          note,
        },
      ),
    ];
  }

  const dates = listDates({
    startDate: addDays(weekStart, -21),
    endDate: addDays(draftWeekStart, 2),
  });
  const shifts = dates.flatMap((date) =>
    staff.flatMap((member) => buildStaffShift(date, member)),
  );
  const openShifts = (org.features.openShifts ? sites : []).flatMap(
    ({ id: siteId }) => [
      buildShift(addDays(weekStart, 9), patterns.early, {
        userId: null,
        siteId,
        note: 'Cover for a training day.',
      }),
      buildShift(addDays(weekStart, 12), patterns.day, {
        userId: null,
        siteId,
        note: 'Extra help for the residents’ outing.',
      }),
      buildShift(addDays(weekStart, 11), patterns.night, {
        userId: null,
        siteId,
        note: '',
      }),
    ],
  );

  await runScheduleTransaction(context, (transaction) =>
    writeShifts(context, transaction, [...shifts, ...openShifts], []),
  );
  if (org.features.swaps) await seedSwaps(seededOrg, shifts);
}
