import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { sumBy } from '@shiftlark/domain/common';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '@/components/common';
import { useAvailableScreens } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { createThemedStyles, radii, spacing } from '@/theme';

const TAB_ICONS: Record<string, LucideIcon> = {
  Home: House,
  Rota: CalendarDays,
  Clock,
  Messages: MessageCircle,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const screens = useAvailableScreens();
  const { data: home } = useHome();
  const badgeCounts: Record<string, number> | undefined = home && {
    Rota: home.rota.incomingSwapCount,
    Messages:
      home.messages.unreadMessageCount + home.messages.unreadAnnouncementCount,
    More: sumBy(
      [...screens.values()],
      ({ menu }) => menu?.getBadgeCount?.(home) ?? 0,
    ),
  };

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        const badgeCount = badgeCounts?.[name] ?? 0;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            accessibilityHint={badgeCount ? `${badgeCount} waiting` : undefined}
            onPress={() => isSelected || navigation.navigate(name, params)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon icon={TAB_ICONS[name] ?? Menu} color={color} size={22} />
              <Badge
                count={badgeCount}
                style={[styles.badge, badgeCount > 9 && styles.wideBadge]}
              />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.card,
    borderRadius: radii.group,
  },
  selectedIndicator: { backgroundColor: tones.primary.tint },
  badge: { position: 'absolute', top: -4, right: 3 },
  wideBadge: { right: -6 },
}));
