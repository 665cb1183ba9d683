import type { Report } from '@shiftlark/domain/reports';
import { declareCollection } from './declare-collection';

export const reportsCollections = {
  reports: declareCollection<Report>(),
};
