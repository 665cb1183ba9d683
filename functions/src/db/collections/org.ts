import type { AuditRecord, Site, User } from '@shiftlark/domain/org';
import { declareCollection } from './declare-collection';

/** The last user to reserve a unique value. It is stale once that user's record has another value. */
export interface ReservationRecord {
  orgId: string;
  userId: string;
}

export const orgCollections = {
  auditRecords: declareCollection<AuditRecord>(),
  payrollNumberReservations: declareCollection<ReservationRecord>(),
  sites: declareCollection<Site>(),
  users: declareCollection<User>(),
};
