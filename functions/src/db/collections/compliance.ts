import type { ComplianceDocument } from '@shiftlark/domain/compliance';
import type { Instant, LocalDate } from '@shiftlark/domain/time';
import { declareCollection } from './declare-collection';

/** The inputs of one user's compliance findings. Writers merge single entries, so every map is optional. */
export interface ComplianceStatus {
  /** The user's id. */
  id: string;
  /** Every document except payslips. */
  documentsById?: Record<string, ComplianceDocument>;
  workedMinByWeek?: Record<LocalDate, number>;
  remindedAt?: Instant;
}

export const complianceCollections = {
  complianceStatuses: declareCollection<ComplianceStatus>(),
};
