import {
  formatCount,
  removeDuplicates,
  type ScreenLink,
} from '@shiftlark/domain/common';
import { formatShift, type Shift } from '@shiftlark/domain/rota';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { notifyUsers } from '../notifications/notify-users';
import { publishChange } from '../notifications/publish-change';
import { listCurrentStaff } from './site-staff';

export const SWAPS_LINK: ScreenLink = {
  screen: 'Rota',
  params: { tab: 'swaps' },
};

export function createShiftLink({ id }: Shift): ScreenLink {
  return { screen: 'ShiftDetail', params: { shiftId: id } };
}

export function sendRotaNotification(
  context: OrgContext,
  transaction: Transaction,
  userIds: string[],
  content: { title: string; body: string; link: ScreenLink },
): void {
  notifyUsers(context, transaction, userIds, {
    ...content,
    category: 'rota',
    areas: ['rota'],
  });
}

/** Returns the ids of the users to notify of an open shift at `siteId`; none if `features.openShifts` is false. */
export async function listOpenShiftRecipientIds(
  context: OrgContext,
  siteId: string,
  excludedIds: (string | null)[],
): Promise<string[]> {
  if (!context.org.features.openShifts) return [];
  return (await listCurrentStaff(context, siteId, excludedIds)).map(
    ({ id }) => id,
  );
}

/** Sends one notification per user for those of `shifts` that can be picked up. */
export function announceOpenShifts(
  context: OrgContext,
  transaction: Transaction,
  userIds: string[],
  shifts: Shift[],
): void {
  const [firstShift, ...otherShifts] = shifts.filter(
    ({ status, start }) => status === 'open' && start > context.now,
  );
  if (!firstShift) return;
  const suffix =
    otherShifts.length > 0
      ? ` and ${formatCount(otherShifts.length, 'other')}`
      : '';
  sendRotaNotification(context, transaction, userIds, {
    title: suffix ? 'Open shifts available' : 'Open shift available',
    body: `${formatShift(firstShift, context.org.timezone)}${suffix} can be picked up.`,
    link: { screen: 'Rota', params: { tab: 'open' } },
  });
}

/** Publishes a change to the managers of the sites of `shifts`, and to their staff for any shift but a draft. */
export function publishShiftChange(
  context: OrgContext,
  transaction: Transaction,
  shifts: Pick<Shift, 'siteId' | 'status'>[],
): void {
  publishChange(context, transaction, ['rota'], {
    managerSiteIds: removeDuplicates(shifts.map(({ siteId }) => siteId)),
    siteIds: removeDuplicates(
      shifts
        .filter(({ status }) => status !== 'draft')
        .map(({ siteId }) => siteId),
    ),
  });
}
