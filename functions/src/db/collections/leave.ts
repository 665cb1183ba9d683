import type { LeaveRequest, SicknessReport } from '@shiftlark/domain/leave';
import { declareCollection } from './declare-collection';

export interface SicknessRecord extends SicknessReport {
  /** Equals `isSicknessWithdrawn(report)`; queries filter on it by equality. */
  isWithdrawn: boolean;
}

export const leaveCollections = {
  leaveRequests: declareCollection<LeaveRequest>(),
  sicknessReports: declareCollection<SicknessRecord>(),
};
