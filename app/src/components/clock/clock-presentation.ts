import type {
  ClockEventType,
  ClockState,
  SyncState,
} from '@shiftlark/domain/clock';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Play from 'lucide-react-native/icons/play';
import type { Tone } from '@/theme';

interface Presentation {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export const CLOCK_STATE_PILLS: Record<ClockState, Presentation> = {
  out: { label: 'Clocked out', icon: Clock, tone: 'neutral' },
  in: { label: 'Clocked in', icon: CircleCheck, tone: 'success' },
  on_break: { label: 'On break', icon: Coffee, tone: 'warning' },
};

export const SYNC_STATE_PILLS: Record<SyncState, Presentation> = {
  queued: { label: 'Queued', icon: CloudOff, tone: 'warning' },
  sent: { label: 'Sent', icon: Check, tone: 'success' },
  rejected: { label: 'Rejected', icon: CircleAlert, tone: 'danger' },
};

export const CLOCK_ACTIONS = {
  in: { label: 'Clock in', icon: LogIn, tone: 'success' },
  break_start: { label: 'Start break', icon: Coffee, tone: 'warning' },
  break_end: { label: 'End break', icon: Play, tone: 'success' },
  out: { label: 'Clock out', icon: LogOut, tone: 'primary' },
} as const satisfies Record<ClockEventType, Presentation>;
