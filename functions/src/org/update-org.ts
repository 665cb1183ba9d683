import {
  pickChangedFields,
  type Org,
  type OrgSettings,
} from '@shiftlark/domain/org';
import type { OrgContext } from '../context';
import { getRecord } from '../db/read';
import { publishChange } from '../notifications/publish-change';
import { describeChanges } from './describe-changes';
import { writeAuditRecord } from './write-audit-record';

/** Sets `updatedAt` even if no value changes: it records that an admin confirmed the settings. */
export function updateOrg(
  context: OrgContext,
  settings: Partial<OrgSettings>,
): Promise<Org> {
  const { db, now } = context;
  return db.runTransaction(async (transaction) => {
    const previousOrg = await getRecord(db.org, () => true, transaction);
    const changes = pickChangedFields<Org>(previousOrg, settings);
    const org = { ...previousOrg, ...changes, updatedAt: now };
    const changedFeatures = pickChangedFields(
      previousOrg.features,
      org.features,
    );
    if ('locationCheckIn' in changedFeatures || 'plateClock' in changedFeatures)
      org.clockSettingsUpdatedAt = now;

    transaction.set(db.org, org);
    if (Object.keys(changes).length > 0) {
      writeAuditRecord(context, transaction, {
        action: 'org_updated',
        recordId: org.id,
        userIds: [],
        ...describeChanges(previousOrg, changes),
      });
      publishChange(
        context,
        transaction,
        ['auth', 'home', 'rota', 'leave', 'compliance'],
        { isOrgWide: true },
      );
    }
    return org;
  });
}
