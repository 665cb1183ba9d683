import { sumBy } from '@shiftlark/domain/common';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { ApprovalsScreen } from '@/screens/approvals/ApprovalsScreen';
import { TimesheetFollowUpScreen } from '@/screens/approvals/TimesheetFollowUpScreen';
import type { AreaDefinition } from '../area-definition';

declare global {
  interface AppScreenParams {
    TimesheetFollowUp: undefined;
  }
}

export const approvalsArea: AreaDefinition = {
  screens: {
    Approvals: {
      component: ApprovalsScreen,
      path: 'approvals',
      role: 'manager',
      menu: {
        group: 'team',
        title: 'Approvals',
        description: 'Requests waiting for you',
        icon: ClipboardCheck,
        tone: 'warning',
        getBadgeCount: ({ team }) =>
          sumBy(Object.values(team?.approvalCounts ?? {}), Number),
      },
    },
    TimesheetFollowUp: {
      component: TimesheetFollowUpScreen,
      role: 'manager',
    },
  },
};
