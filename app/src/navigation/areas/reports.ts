import { REPORT_KIND_FEATURES } from '@shiftlark/domain/reports';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { NewIncidentScreen } from '@/screens/reports/NewIncidentScreen';
import { NewRefusedSaleScreen } from '@/screens/reports/NewRefusedSaleScreen';
import { ReportScreen } from '@/screens/reports/ReportScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import type { AreaDefinition } from '../area-definition';

declare global {
  interface AppScreenParams {
    NewIncident: undefined;
    NewRefusedSale: undefined;
  }
}

const features = Object.values(REPORT_KIND_FEATURES);
const quickAction = {
  title: 'Reports',
  icon: TriangleAlert,
  tone: 'warning',
} as const;

export const reportsArea: AreaDefinition = {
  screens: {
    Reports: {
      component: ReportsScreen,
      path: 'reports',
      features,
      quickAction,
      menu: {
        ...quickAction,
        group: 'work',
        description: 'Send and track your reports',
      },
    },
    Report: { component: ReportScreen, path: 'reports/:reportId', features },
    NewIncident: { component: NewIncidentScreen, features: ['incidents'] },
    NewRefusedSale: {
      component: NewRefusedSaleScreen,
      features: ['refusedSales'],
    },
  },
};
