import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '@shiftlark/domain/settings';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgDatabase } from '../db/org-database';
import { findRecord } from '../db/read';

export async function getPreferences(
  db: OrgDatabase,
  userId: string,
  transaction?: Transaction,
): Promise<Preferences> {
  return {
    ...DEFAULT_PREFERENCES,
    ...(await findRecord(db.preferences.doc(userId), transaction)),
  };
}
