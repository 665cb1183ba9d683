import type { Area } from '@shiftlark/domain/common';
import type { Preferences } from '@shiftlark/domain/settings';
import type { Instant } from '@shiftlark/domain/time';
import type { Timestamp } from 'firebase-admin/firestore';
import { declareCollection } from './declare-collection';

export interface ManagerCodeRecord {
  /** `null` once the code has been used. */
  codeHmac: string | null;
  expiresAt: Instant;
  attemptCount: number;
  sendTimes: Instant[];
}

export interface ChangeRecord {
  /** `user:{userId}`, `site:{siteId}`, `managers:{siteId}` or `org`. */
  audienceKeys: string[];
  areas: Area[];
  /** The commit time, which orders changes consistently across instances. */
  committedAt: Timestamp;
  /** Field of the Firestore TTL policy. */
  deleteAt: Timestamp;
}

export interface TaskRecord {
  orgId: string;
  kind: string;
  dueAt: Instant;
  payload: object;
}

export const coreCollections = {
  changes: declareCollection<ChangeRecord>(),
  managerCodes: declareCollection<ManagerCodeRecord>(),
  preferences: declareCollection<Partial<Preferences>>(),
  rateLimits: declareCollection<{
    requestCount: number;
    deleteAt: Timestamp;
  }>(),
  tasks: declareCollection<TaskRecord>(),
};
