import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useMyLeave } from '@/hooks/leave/useMyLeave';
import { LeaveBalanceScreen } from '@/screens/leave/LeaveBalanceScreen';
import { LeaveRequestScreen } from '@/screens/leave/LeaveRequestScreen';
import { NewLeaveRequestScreen } from '@/screens/leave/NewLeaveRequestScreen';
import { NewSicknessReportScreen } from '@/screens/leave/NewSicknessReportScreen';
import { SicknessReportScreen } from '@/screens/leave/SicknessReportScreen';
import { TeamAbsenceScreen } from '@/screens/leave/TeamAbsenceScreen';
import {
  REPORT_SICKNESS_ACTION,
  REQUEST_LEAVE_ACTION,
  TimeOffScreen,
} from '@/screens/leave/TimeOffScreen';
import type { AreaDefinition } from '../area-definition';

declare global {
  // With `userId`, a manager records the absence of that team member.
  interface AppScreenParams {
    NewLeaveRequest: { userId?: string } | undefined;
    NewSicknessReport: { userId?: string } | undefined;
  }
}

export const leaveArea: AreaDefinition = {
  screens: {
    TimeOff: {
      component: TimeOffScreen,
      path: 'time-off',
      menu: {
        ...REQUEST_LEAVE_ACTION,
        group: 'work',
        title: 'Time Off',
        description: 'Holiday, leave and sickness',
      },
    },
    NewLeaveRequest: {
      component: NewLeaveRequestScreen,
      quickAction: REQUEST_LEAVE_ACTION,
    },
    NewSicknessReport: {
      component: NewSicknessReportScreen,
      quickAction: REPORT_SICKNESS_ACTION,
    },
    LeaveBalance: {
      component: LeaveBalanceScreen,
      path: 'leave-balance/:userId',
      role: 'manager',
    },
    LeaveRequest: { component: LeaveRequestScreen, path: 'leave/:requestId' },
    SicknessReport: {
      component: SicknessReportScreen,
      path: 'sickness/:reportId',
    },
    TeamAbsence: {
      component: TeamAbsenceScreen,
      path: 'team-absence',
      role: 'manager',
      menu: {
        group: 'team',
        title: 'Team Absence',
        description: 'Who’s off, month by month',
        icon: CalendarOff,
        tone: 'pink',
      },
    },
  },
  // Keeps the persisted balances current, so that they are available offline.
  useSignedInEffects: useMyLeave,
};
