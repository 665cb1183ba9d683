import { formatCount, type ScreenLink } from '@shiftlark/domain/common';
import type { HomeSummary } from '@shiftlark/domain/home';
import {
  formatDate,
  formatDateWithYear,
  type LocalDate,
} from '@shiftlark/domain/time';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { DeviceClock } from '@/hooks/clock/useClockState';
import type { Tone } from '@/theme';

export interface AttentionItem {
  title: string;
  description?: string;
  icon: LucideIcon;
  tone: Tone;
  link: ScreenLink;
}

type Candidates = (AttentionItem | false | null | undefined)[];

function listClockItems({
  expiredWorkPeriod,
  queuedCount,
  rejectedCount,
}: DeviceClock): Candidates {
  const link = { screen: 'Clock' } as const;
  return [
    expiredWorkPeriod && {
      title: 'Missing clock-out',
      description: 'Add your finish time',
      icon: Clock,
      tone: 'danger',
      link,
    },
    rejectedCount > 0 && {
      title: `${formatCount(rejectedCount, 'clock tap')} not accepted`,
      description: 'See why and put it right',
      icon: CircleAlert,
      tone: 'danger',
      link,
    },
    queuedCount > 0 && {
      title: `${formatCount(queuedCount, 'clock tap')} to send`,
      description: 'Saved on this phone',
      icon: CloudOff,
      tone: 'warning',
      link,
    },
  ];
}

function listHoursAndAbsenceItems({
  timesheet,
  leave: { openSickness },
}: HomeSummary): Candidates {
  return [
    timesheet.queriedEntryId !== null && {
      title: formatCount(
        timesheet.queriedCount,
        'timesheet query',
        'timesheet queries',
      ),
      description: 'Reply so it can be approved',
      icon: Clock,
      tone: 'danger',
      link: {
        screen: 'TimesheetEntry',
        params: { entryId: timesheet.queriedEntryId },
      },
    },
    openSickness && {
      title: `Off sick since ${formatDate(openSickness.startDate)}`,
      description: openSickness.isFitNoteDue
        ? 'Add your fit note'
        : 'Let us know when you’re back',
      icon: Thermometer,
      tone: openSickness.isFitNoteDue ? 'danger' : 'pink',
      link: {
        screen: 'SicknessReport',
        params: { reportId: openSickness.reportId },
      },
    },
  ];
}

function listDocumentItems(
  { documents: { unsigned, expiring } }: HomeSummary,
  today: LocalDate,
): Candidates {
  const [firstUnsigned, secondUnsigned] = unsigned;
  return [
    firstUnsigned && {
      title: `${formatCount(unsigned.length, 'document')} to sign`,
      description: secondUnsigned
        ? `${firstUnsigned.title} and ${unsigned.length - 1} more`
        : firstUnsigned.title,
      icon: FilePenLine,
      tone: 'warning',
      link: secondUnsigned
        ? { screen: 'Documents', params: { tab: 'contracts' } }
        : { screen: 'Document', params: { documentId: firstUnsigned.id } },
    },
    ...expiring.map(({ title, expiresAt }): AttentionItem => ({
      title,
      description: `${expiresAt < today ? 'Expired' : 'Expires'} ${formatDateWithYear(expiresAt)}`,
      icon: FileText,
      tone: expiresAt < today ? 'danger' : 'warning',
      link: { screen: 'Documents', params: { tab: 'mine' } },
    })),
  ];
}

function listSwapItems({
  rota: { incomingSwapCount, pendingSwapCount },
}: HomeSummary): Candidates {
  const swapFields = {
    icon: ArrowLeftRight,
    tone: 'violet',
    link: { screen: 'Rota', params: { tab: 'swaps' } },
  } as const;
  return [
    incomingSwapCount > 0 && {
      ...swapFields,
      title: formatCount(incomingSwapCount, 'swap offer'),
      description: 'Waiting for your answer',
    },
    pendingSwapCount > 0 && {
      ...swapFields,
      title: formatCount(pendingSwapCount, 'pending swap'),
      description: 'Not confirmed yet',
    },
  ];
}

function listMessageItems({
  messages: { unreadMessageCount, unreadAnnouncementCount },
}: HomeSummary): Candidates {
  return [
    unreadMessageCount > 0 && {
      title: formatCount(unreadMessageCount, 'unread message'),
      icon: MessageCircle,
      tone: 'primary',
      link: { screen: 'Messages', params: { tab: 'threads' } },
    },
    unreadAnnouncementCount > 0 && {
      title: formatCount(unreadAnnouncementCount, 'new announcement'),
      icon: Megaphone,
      tone: 'primary',
      link: { screen: 'Messages', params: { tab: 'announcements' } },
    },
  ];
}

function listTeamItems({ team }: HomeSummary): Candidates {
  return [
    team &&
      team.unreviewedIncidentCount > 0 && {
        title: `${formatCount(team.unreviewedIncidentCount, 'incident')} to review`,
        icon: TriangleAlert,
        tone: 'danger',
        link: { screen: 'Reports', params: { tab: 'team' } },
      },
  ];
}

/** Items that affect pay come first. */
export function listAttentionItems(
  home: HomeSummary,
  clock: DeviceClock,
  today: LocalDate,
): AttentionItem[] {
  return [
    ...listClockItems(clock),
    ...listHoursAndAbsenceItems(home),
    ...listTeamItems(home),
    ...listSwapItems(home),
    ...listDocumentItems(home, today),
    ...listMessageItems(home),
  ].flatMap((item) => item || []);
}
