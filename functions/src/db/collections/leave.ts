import type { LeaveRequest, SicknessReport } from '@shiftlark/domain/leave';
import { declareCollection } from './declare-collection';

export const leaveCollections = {
  leaveRequests: declareCollection<LeaveRequest>(),
  sicknessReports: declareCollection<SicknessReport>(),
};
