import { formatCount } from '@shiftlark/domain/common';
import {
  ABSENCE_AREAS,
  type AbsenceOwner,
  type LeaveRequest,
  type SicknessReport,
} from '@shiftlark/domain/leave';
import type { NotificationContent } from '@shiftlark/domain/notifications';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { notifyUsers } from '../notifications/notify-users';
import { publishChange } from '../notifications/publish-change';
import { listSiteManagers } from '../org/team';

type AbsenceRecord = LeaveRequest | SicknessReport;

/** It is also the push text, so it calls sickness an absence. */
type NotificationText = Pick<NotificationContent, 'title' | 'body'> &
  Partial<Pick<NotificationContent, 'category'>>;

function createContent(
  record: AbsenceRecord,
  text: NotificationText,
): NotificationContent {
  return {
    category: 'leave',
    ...text,
    areas: ['leave'],
    link:
      'reason' in record
        ? { screen: 'SicknessReport', params: { reportId: record.id } }
        : { screen: 'LeaveRequest', params: { requestId: record.id } },
  };
}

export function publishAbsenceChange(
  context: OrgContext,
  transaction: Transaction,
  { userId, siteIds }: AbsenceOwner,
): void {
  publishChange(context, transaction, ABSENCE_AREAS, {
    userIds: [userId],
    managerSiteIds: siteIds,
  });
}

export function notifyOwner(
  context: OrgContext,
  transaction: Transaction,
  record: AbsenceRecord,
  text: NotificationText,
): void {
  notifyUsers(
    context,
    transaction,
    [record.userId],
    createContent(record, text),
  );
}

/** Reads the managers outside `transaction`, so it can follow a write. */
export async function notifyManagers(
  context: OrgContext,
  transaction: Transaction,
  record: AbsenceRecord,
  text: NotificationText,
): Promise<void> {
  const managers = await listSiteManagers(context, record.siteIds);
  const managerIds = managers
    .map(({ id }) => id)
    .filter((id) => id !== record.userId);
  notifyUsers(context, transaction, managerIds, createContent(record, text));
}

export function describeOpenedShifts(shiftCount: number): string {
  return `You’ve been taken off ${formatCount(shiftCount, 'shift')}.`;
}
