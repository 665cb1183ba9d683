import type { NotificationCategory } from '@shiftlark/domain/notifications';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '@/theme';

export const CATEGORY_DISPLAYS: Record<
  NotificationCategory,
  { label: string; description: string; icon: LucideIcon; tone: Tone }
> = {
  rota: {
    label: 'Rota',
    description: 'Shifts, changes and swaps',
    icon: CalendarDays,
    tone: 'primary',
  },
  reminders: {
    label: 'Reminders',
    description: 'Shift start and clock-out',
    icon: AlarmClock,
    tone: 'warning',
  },
  timesheet: {
    label: 'Timesheet',
    description: 'Approvals and queries',
    icon: FileClock,
    tone: 'primary',
  },
  leave: {
    label: 'Time off',
    description: 'Leave and absence',
    icon: TreePalm,
    tone: 'pink',
  },
  messages: {
    label: 'Messages',
    description: 'New private messages',
    icon: MessageCircle,
    tone: 'primary',
  },
  announcements: {
    label: 'Announcements',
    description: 'News for your team',
    icon: Megaphone,
    tone: 'violet',
  },
  documents: {
    label: 'Documents',
    description: 'Payslips and paperwork',
    icon: FileText,
    tone: 'violet',
  },
  reports: {
    label: 'Reports',
    description: 'Sent and reviewed',
    icon: TriangleAlert,
    tone: 'warning',
  },
  approvals: {
    label: 'Approvals',
    description: 'Requests to decide',
    icon: ClipboardCheck,
    tone: 'success',
  },
};
