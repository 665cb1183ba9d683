import type { Shift } from '@shiftlark/domain/rota';
import { SHIFT_REMINDER_LEAD_OPTIONS_MIN } from '@shiftlark/domain/settings';
import { addMinutes, toLocalTime } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { findRecord } from '../db/read';
import { notifyUsers } from '../notifications/notify-users';
import { scheduleTask, type TaskDefinition } from '../scheduler/tasks';
import { getPreferences } from '../settings/get-preferences';

function needsReminder({ now }: OrgContext, shift: Shift): boolean {
  return (
    shift.status === 'published' &&
    shift.remindedAt === null &&
    shift.start > now
  );
}

/**
 * The client writes `shiftReminderLeadMin` directly, so the server observes no
 * change to it. The task therefore runs at each selectable lead time, longest
 * first, until the current preference is due.
 */
export const shiftReminderTask: TaskDefinition<{ shiftId: string }> = {
  kind: 'shift_reminder',
  async runTask(context, transaction, { shiftId }) {
    const { db, org, now } = context;
    const shift = await findRecord(db.shifts.doc(shiftId), transaction);
    if (!shift?.userId || !needsReminder(context, shift)) return;

    const { shiftReminderLeadMin } = await getPreferences(db, shift.userId);
    const futureLeadsMin = SHIFT_REMINDER_LEAD_OPTIONS_MIN.filter(
      (leadMin) => addMinutes(shift.start, -leadMin) > now,
    );
    if (futureLeadsMin.includes(shiftReminderLeadMin)) {
      return { dueAt: addMinutes(shift.start, -Math.max(...futureLeadsMin)) };
    }

    const site = await findRecord(db.sites.doc(shift.siteId));
    transaction.update(db.shifts.doc(shiftId), { remindedAt: now });
    notifyUsers(context, transaction, [shift.userId], {
      category: 'reminders',
      title: 'Shift starting soon',
      body: `Your shift${site ? ` at ${site.name}` : ''} starts at ${toLocalTime(shift.start, org.timezone)}.`,
      link: { screen: 'ShiftDetail', params: { shiftId } },
      areas: [],
    });
  },
};

/** Creates or replaces the reminder task of `shift`. A task that is obsolete when it runs deletes itself. */
export function scheduleShiftReminder(
  context: OrgContext,
  transaction: Transaction,
  shift: Shift,
): void {
  if (!needsReminder(context, shift)) return;
  scheduleTask(context, transaction, shiftReminderTask, {
    recordId: shift.id,
    dueAt: addMinutes(
      shift.start,
      -Math.max(...SHIFT_REMINDER_LEAD_OPTIONS_MIN),
    ),
    payload: { shiftId: shift.id },
  });
}
