import type { Area } from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import { addMinutes } from '@shiftlark/domain/time';
import {
  FieldValue,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { OrgContext } from '../context';

export const CHANGE_RETENTION_MIN = 24 * 60;

export interface Audience {
  userIds?: string[];
  /** Every user of these sites. */
  siteIds?: string[];
  /** The managers of these sites. */
  managerSiteIds?: string[];
  isOrgWide?: boolean;
}

function toAudienceKeys({
  userIds = [],
  siteIds = [],
  managerSiteIds = [],
  isOrgWide,
}: Audience): string[] {
  return [
    ...userIds.map((userId) => `user:${userId}`),
    ...siteIds.map((siteId) => `site:${siteId}`),
    ...managerSiteIds.map((siteId) => `managers:${siteId}`),
    ...(isOrgWide ? ['org'] : []),
  ];
}

export function getUserAudienceKeys({ id, role, siteIds }: User): string[] {
  return toAudienceKeys({
    userIds: [id],
    siteIds,
    managerSiteIds: role === 'manager' ? siteIds : [],
    isOrgWide: true,
  });
}

/** Appends to the change feed; at their next poll, the apps of `audience` refetch `areas`. */
export function publishChange(
  { db, now }: OrgContext,
  transaction: Transaction,
  areas: Area[],
  audience: Audience,
): void {
  transaction.create(db.changes.doc(), {
    audienceKeys: toAudienceKeys(audience),
    areas,
    committedAt: FieldValue.serverTimestamp(),
    deleteAt: Timestamp.fromDate(
      new Date(addMinutes(now, CHANGE_RETENTION_MIN)),
    ),
  });
}

/** `publishChange` in its own transaction, for an operation that spans many. */
export function commitChange(
  context: OrgContext,
  areas: Area[],
  audience: Audience,
): Promise<void> {
  return context.db.runTransaction((transaction) =>
    Promise.resolve(publishChange(context, transaction, areas, audience)),
  );
}
