import type { ComplianceFindingType } from '@shiftlark/domain/compliance';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '@/theme';

export const FINDING_APPEARANCES: Record<
  ComplianceFindingType,
  { label: string; tone: Tone; icon: LucideIcon }
> = {
  expired: { label: 'Expired', tone: 'danger', icon: CircleAlert },
  missing: { label: 'Missing', tone: 'danger', icon: TriangleAlert },
  excess_hours: { label: 'Over 48 hours', tone: 'warning', icon: Clock },
  expiring: { label: 'Expiring', tone: 'warning', icon: Calendar },
  awaiting_check: { label: 'To check', tone: 'warning', icon: Eye },
  unsigned: { label: 'Unsigned', tone: 'primary', icon: FilePenLine },
};
