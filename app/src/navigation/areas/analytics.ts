import type { SiteRange } from '@shiftlark/domain/analytics';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { PayrollExportScreen } from '@/screens/analytics/PayrollExportScreen';
import { ReportsRunScreen } from '@/screens/analytics/ReportsRunScreen';
import { UserHoursScreen } from '@/screens/analytics/UserHoursScreen';
import type { AreaDefinition } from '../area-definition';

declare global {
  interface AppScreenParams {
    UserHours: SiteRange & { userId: string };
    PayrollExport: SiteRange;
  }
}

export const analyticsArea: AreaDefinition = {
  screens: {
    ReportsRun: {
      component: ReportsRunScreen,
      path: 'reports-run',
      role: 'manager',
      menu: {
        group: 'team',
        title: 'Reports Run',
        description: 'Hours and payroll exports',
        icon: ChartColumn,
        tone: 'primary',
      },
    },
    UserHours: { component: UserHoursScreen, role: 'manager' },
    PayrollExport: { component: PayrollExportScreen, role: 'manager' },
  },
};
