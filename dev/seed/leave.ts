import { randomUUID } from 'node:crypto';
import type { LeaveType, SicknessReason } from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import {
  addDays,
  addMinutes,
  getWeekStart,
  listDates,
} from '@shiftlark/domain/time';
import type { RequestContext } from '@shiftlark/functions/context';
import { leaveHandlers } from '@shiftlark/functions/leave/handlers';
import type { SeededOrg } from './org';

interface LeaveDefinition {
  /** Weeks after the current one. */
  week: number;
  weekdays: [first: number, last: number];
  /** The default is `approved`. */
  status?: 'pending' | 'approved' | 'rejected';
  type?: LeaveType;
  halfStart?: boolean;
  note?: string;
  decisionNote?: string;
}

/** Offsets are days after today. A past `returnOffset` closes the report. */
type SicknessDefinition = [
  startOffset: number,
  returnOffset: number,
  reason: SicknessReason,
];

const MINUTES_PER_DAY = 24 * 60;

// prettier-ignore
const LEAVE_BY_NAME: Record<string, LeaveDefinition[]> = {
  'Amara Okafor': [
    { week: -11, weekdays: [1, 5], note: 'Half term with the kids' },
    { week: -7, weekdays: [5, 5], status: 'rejected', decisionNote: 'Sorry, three people are already off that day.' },
    { week: 1, weekdays: [5, 5], decisionNote: 'Enjoy the long weekend.' },
    { week: 7, weekdays: [3, 5], status: 'pending', halfStart: true, note: 'My sister’s wedding' },
  ],
  'Tomasz Wiśniewski': [{ week: 1, weekdays: [3, 4], status: 'pending', note: 'Visiting family in Gdańsk' }],
  'Priya Nair': [{ week: -6, weekdays: [1, 3] }, { week: 1, weekdays: [2, 4], status: 'pending' }],
  'Siân Pritchard': [{ week: 2, weekdays: [3, 7] }],
  'Sarah Whitaker': [{ week: 1, weekdays: [1, 3] }],
  'Joy Fernandes': [{ week: 3, weekdays: [4, 7], type: 'unpaid', note: 'Moving house' }],
  'Helen Marsden': [{ week: -9, weekdays: [1, 5] }, { week: 6, weekdays: [1, 5] }],
  'Fiona Gallagher': [{ week: 2, weekdays: [2, 2], type: 'other', note: 'Jury service' }],
  'Ben Hartley': [{ week: -2, weekdays: [3, 7] }],
  'Maria Santos': [{ week: -1, weekdays: [1, 2] }],
  'Chloe Sutcliffe': [{ week: 0, weekdays: [1, 7] }],
  'Owen Lloyd': [{ week: 4, weekdays: [4, 7] }],
  'Eilidh Munro': [{ week: -8, weekdays: [1, 2] }, { week: 3, weekdays: [1, 5] }],
  'Imran Akhtar': [{ week: 3, weekdays: [4, 6], status: 'pending' }],
};

const SICKNESS_BY_NAME: Record<string, SicknessDefinition> = {
  'Amara Okafor': [-38, -34, 'cold_flu'],
  'Grace Mensah': [-1, 5, 'stomach'],
  'Patrick O’Neill': [-9, 7, 'musculoskeletal'],
};

function createPastContext(
  { context, createRequestContext }: SeededOrg,
  user: User,
  dayOffset: number,
): RequestContext {
  return createRequestContext(
    user,
    addMinutes(context.now, dayOffset * MINUTES_PER_DAY),
  );
}

async function seedRequest(
  seededOrg: SeededOrg,
  user: User,
  {
    week,
    weekdays,
    status = 'approved',
    type = 'holiday',
    halfStart = false,
    note,
    decisionNote,
  }: LeaveDefinition,
): Promise<void> {
  const weekStart = addDays(getWeekStart(seededOrg.context.today), week * 7);
  const range = {
    startDate: addDays(weekStart, weekdays[0] - 1),
    endDate: addDays(weekStart, weekdays[1] - 1),
  };
  const requestOffset = status === 'pending' ? -1 : Math.min(week, 0) * 7 - 21;
  const { id: requestId } = await leaveHandlers.requestLeave(
    createPastContext(seededOrg, user, requestOffset),
    {
      ...range,
      id: randomUUID(),
      type,
      halfStart,
      halfEnd: false,
      workDates: listDates(range),
      note,
    },
  );

  const decider = seededOrg.staff.find(
    (member) => member.user.role === 'manager' && member.user.id !== user.id,
  );
  if (status === 'pending' || !decider) return;
  const context = createPastContext(seededOrg, decider.user, requestOffset + 1);
  const { shifts } = await leaveHandlers.getLeaveRequest(context, {
    requestId,
  });
  await leaveHandlers.decideLeaveRequest(context, {
    requestId,
    decision: status,
    note: decisionNote,
    openShiftIds: shifts.map(({ id }) => id),
  });
}

async function seedSickness(
  seededOrg: SeededOrg,
  user: User,
  [startOffset, returnOffset, reason]: SicknessDefinition,
): Promise<void> {
  const { today } = seededOrg.context;
  const returnDate = addDays(today, returnOffset);
  const { id: reportId } = await leaveHandlers.reportSickness(
    createPastContext(seededOrg, user, startOffset),
    {
      id: randomUUID(),
      startDate: addDays(today, startOffset),
      expectedReturn: returnDate,
      reason,
    },
  );
  if (returnOffset < 0) {
    await leaveHandlers.closeSicknessReport(
      createPastContext(seededOrg, user, returnOffset),
      { reportId, returnDate },
    );
  }
}

export async function seedLeave(seededOrg: SeededOrg): Promise<void> {
  for (const { user } of seededOrg.staff) {
    for (const definition of LEAVE_BY_NAME[user.name] ?? [])
      await seedRequest(seededOrg, user, definition);
    const sickness = SICKNESS_BY_NAME[user.name];
    if (sickness) await seedSickness(seededOrg, user, sickness);
  }
}
