import type { EntryPrefill } from '@shiftlark/domain/timesheet';
import FileClock from 'lucide-react-native/icons/file-clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import { ProposeEntryScreen } from '@/screens/timesheet/ProposeEntryScreen';
import { TimesheetEntryScreen } from '@/screens/timesheet/TimesheetEntryScreen';
import { TimesheetScreen } from '@/screens/timesheet/TimesheetScreen';
import { WhosInScreen } from '@/screens/timesheet/WhosInScreen';
import type { AreaDefinition } from '../area-definition';

declare global {
  interface AppScreenParams {
    ProposeEntry:
      | (Partial<EntryPrefill> & { entryId?: string; userId?: string })
      | undefined;
  }
}

export const timesheetArea: AreaDefinition = {
  screens: {
    WhosIn: {
      component: WhosInScreen,
      path: 'whos-in',
      role: 'manager',
      menu: {
        group: 'team',
        title: 'Who’s In',
        description: 'In, on a break, late or off',
        icon: UserCheck,
        tone: 'success',
      },
    },
    Timesheet: {
      component: TimesheetScreen,
      path: 'timesheet',
      menu: {
        group: 'work',
        title: 'Timesheet',
        description: 'Hours and breaks',
        icon: FileClock,
        tone: 'primary',
        getBadgeCount: ({ timesheet }) => timesheet.queriedCount,
      },
      quickAction: { title: 'Timesheet', icon: FileClock, tone: 'primary' },
    },
    TimesheetEntry: {
      component: TimesheetEntryScreen,
      path: 'timesheet/:entryId',
    },
    ProposeEntry: { component: ProposeEntryScreen },
  },
};
