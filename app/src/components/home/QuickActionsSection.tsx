import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { memo } from 'react';
import { useSession } from '@/hooks/common';
import { useEntryPoints } from '@/hooks/home/useEntryPoints';
import { openScreen } from '@/services/common';
import { ActionCards, Section, type ActionCardItem } from '../common';

const OPEN_SHIFTS_ACTION: ActionCardItem = {
  title: 'Open shifts',
  icon: CalendarPlus,
  tone: 'violet',
  onPress: () => openScreen('Rota', { tab: 'open' }),
};

export const QuickActionsSection = memo(function QuickActionsSection() {
  const { features } = useSession().org;
  const { quickActions } = useEntryPoints();
  return (
    <Section title="Quick actions">
      <ActionCards
        actions={
          features.openShifts
            ? [OPEN_SHIFTS_ACTION, ...quickActions]
            : quickActions
        }
      />
    </Section>
  );
});
