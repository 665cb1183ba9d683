import type { ReportStatus } from '@shiftlark/domain/reports';
import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '@/theme';

export const REPORT_STATUS_TONES: Record<ReportStatus, Tone> = {
  submitted: 'warning',
  reviewed: 'primary',
  closed: 'success',
};

export const REPORT_KIND_ICONS = {
  incident: { icon: TriangleAlert, tone: 'danger' },
  refused_sale: { icon: Ban, tone: 'violet' },
} as const;
