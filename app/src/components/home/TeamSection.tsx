import { sumBy } from '@shiftlark/domain/common';
import type { TeamSummary } from '@shiftlark/domain/home';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useAvailableScreens } from '@/hooks/common';
import { useAttendanceSummary } from '@/hooks/timesheet/useAttendance';
import { openScreen } from '@/services/common';
import { ListGroup, ListRow, Section, SummaryTiles } from '../common';

const APPROVAL_TABS = ['timesheets', 'leave', 'swaps'] as const;

export function TeamSection({
  team: { approvalCounts },
}: {
  team: TeamSummary;
}) {
  const hasAssistant = useAvailableScreens().has('Assistant');
  const attendance = useAttendanceSummary();
  return (
    <Section title="Your team">
      <SummaryTiles
        tiles={[
          {
            label: 'In now',
            value: attendance?.inCount ?? '–',
            icon: Users,
            tone: 'success',
            onPress: () => openScreen('WhosIn'),
          },
          {
            label: 'Late',
            value: attendance?.lateCount ?? '–',
            icon: ClockAlert,
            tone: attendance?.lateCount ? 'danger' : 'neutral',
            onPress: () => openScreen('WhosIn', { status: 'late' }),
          },
          {
            label: 'To approve',
            value: sumBy(APPROVAL_TABS, (tab) => approvalCounts[tab]),
            icon: ClipboardCheck,
            tone: 'primary',
            onPress: () =>
              openScreen('Approvals', {
                tab: APPROVAL_TABS.find((tab) => approvalCounts[tab] > 0),
              }),
          },
        ]}
      />
      <ListGroup>
        {hasAssistant && (
          <ListRow
            title="Ask about your team"
            description="“Who’s off next week?”"
            icon={Sparkles}
            tone="violet"
            onPress={() => openScreen('Assistant')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
