import { formatDate } from '@shiftlark/domain/time';
import { useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import {
  IconButton,
  Notice,
  QueryView,
  ScrollScreen,
  Text,
} from '@/components/common';
import { listAttentionItems } from '@/components/home/attention-items';
import { AttentionList } from '@/components/home/AttentionList';
import { NoSiteNotice } from '@/components/home/NoSiteNotice';
import { QuickActionsSection } from '@/components/home/QuickActionsSection';
import { TeamSection } from '@/components/home/TeamSection';
import { TodayCard } from '@/components/home/TodayCard';
import { WeekHoursSection } from '@/components/home/WeekHoursSection';
import { useDeferredClockState } from '@/hooks/clock/useClockState';
import { useSession, useToday } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { invalidateAreas, openScreen } from '@/services/common';
import { createThemedStyles, radii } from '@/theme';

export function HomeScreen() {
  const styles = useStyles();
  const { user, org, sites } = useSession();
  const today = useToday();
  const queryClient = useQueryClient();
  const query = useHome();
  const clock = useDeferredClockState();
  const unreadCount = query.data?.unreadNotificationCount;
  const [orgInitial] = org.name.toUpperCase();
  const hasSite = sites.length > 0;

  return (
    <ScrollScreen
      title={org.name}
      subtitle={`${formatDate(today)} · ${user.name}`}
      leading={
        <View aria-hidden style={styles.orgTile}>
          <Text variant="figure" color="onFill" allowFontScaling={false}>
            {orgInitial}
          </Text>
        </View>
      }
      actions={
        <IconButton
          icon={Bell}
          label={
            unreadCount
              ? `Notifications, ${unreadCount} unread`
              : 'Notifications'
          }
          badgeCount={unreadCount}
          onPress={() => openScreen('Notifications')}
        />
      }
      onRefresh={() => invalidateAreas(queryClient, ['auth'])}
    >
      <QueryView query={query}>
        {(home) => (
          <>
            {hasSite ? (
              <TodayCard rota={home.rota} clock={clock} />
            ) : (
              <NoSiteNotice />
            )}
            {hasSite && home.team && <TeamSection team={home.team} />}
            <AttentionList items={listAttentionItems(home, clock, today)} />
            {hasSite && (
              <>
                <WeekHoursSection home={home} clock={clock} />
                <QuickActionsSection />
              </>
            )}
          </>
        )}
      </QueryView>
      {query.isLoadingError && hasSite && (
        <Notice
          message="You can still clock in and out."
          action={{ label: 'Open Clock', onPress: () => openScreen('Clock') }}
        />
      )}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  orgTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primaryFill,
  },
}));
