import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '@shiftlark/domain/notifications';
import { SHIFT_REMINDER_LEAD_OPTIONS_MIN } from '@shiftlark/domain/settings';
import { formatDuration } from '@shiftlark/domain/time';
import {
  Card,
  Chip,
  ListGroup,
  Notice,
  QueryView,
  Row,
  ScrollScreen,
  SwitchRow,
  Text,
} from '@/components/common';
import { CATEGORY_DISPLAYS } from '@/components/notifications/categories';
import { useAdapters, useAvailableScreens } from '@/hooks/common';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import {
  usePreferences,
  useUpdatePreferences,
} from '@/hooks/settings/usePreferences';
import { showError, type ScreenName } from '@/services/common';
import { spacing } from '@/theme';

/** A category is hidden from users who cannot open its screen. */
const REQUIRED_SCREENS: Partial<Record<NotificationCategory, ScreenName>> = {
  approvals: 'Approvals',
  reports: 'Reports',
};
const LEAD_TIME_LABEL = 'Remind me before a shift';

export function NotificationSettingsScreen() {
  const query = usePreferences();
  const { mutate: updatePreferences } = useUpdatePreferences();
  const { pushGateway } = useAdapters();
  const registration = usePushRegistration();
  const screens = useAvailableScreens();
  const categories = NOTIFICATION_CATEGORIES.filter((category) =>
    screens.has(REQUIRED_SCREENS[category] ?? 'Notifications'),
  );

  return (
    <ScrollScreen title="Notification settings" onRefresh={query.refetch}>
      {registration.data === false && (
        <Notice
          tone="warning"
          title="Alerts are off on this phone"
          message="Updates still appear under the bell on Home."
          action={{
            label: 'Turn on',
            onPress: () =>
              pushGateway
                .openSettings()
                .then(() => registration.refetch(), showError),
          }}
        />
      )}
      {registration.isError && (
        <Notice
          tone="warning"
          message="We couldn’t set up alerts on this phone."
          action={{ label: 'Retry', onPress: registration.refetch }}
        />
      )}
      <QueryView query={query}>
        {({ mutedCategories, shiftReminderLeadMin }) => (
          <>
            <Card gap={spacing.md}>
              <Text weight="medium">{LEAD_TIME_LABEL}</Text>
              <Row wrap role="radiogroup" aria-label={LEAD_TIME_LABEL}>
                {SHIFT_REMINDER_LEAD_OPTIONS_MIN.map((leadMin) => (
                  <Chip
                    key={leadMin}
                    role="radio"
                    label={formatDuration(leadMin)}
                    isSelected={leadMin === shiftReminderLeadMin}
                    onPress={() =>
                      updatePreferences({ shiftReminderLeadMin: leadMin })
                    }
                  />
                ))}
              </Row>
            </Card>
            <ListGroup
              title="Alert me about"
              footnote="Anything you switch off still appears under the bell on Home."
            >
              {categories.map((category) => (
                <SwitchRow
                  key={category}
                  {...CATEGORY_DISPLAYS[category]}
                  value={!mutedCategories.includes(category)}
                  onChange={(isEnabled) =>
                    updatePreferences({
                      mutedCategories: isEnabled
                        ? mutedCategories.filter((muted) => muted !== category)
                        : [...mutedCategories, category],
                    })
                  }
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
