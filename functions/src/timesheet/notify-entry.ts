import type { NotificationContent } from '@shiftlark/domain/notifications';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import { notifyUsers } from '../notifications/notify-users';
import type { Timeline } from './timeline';

export type EntryNotification = Pick<NotificationContent, 'title' | 'body'> &
  Partial<NotificationContent>;

/** By default the notification goes to the entry's user and opens the entry. */
export function notifyAboutEntry(
  { context, transaction }: Timeline,
  entry: TimesheetEntry,
  content: EntryNotification,
  userIds = [entry.userId],
): void {
  notifyUsers(context, transaction, userIds, {
    category: 'timesheet',
    link: { screen: 'TimesheetEntry', params: { entryId: entry.id } },
    areas: ['timesheet', 'approvals', 'clock', 'home'],
    ...content,
  });
}
