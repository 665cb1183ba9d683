import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hasEmploymentEnded } from '@shiftlark/domain/org';
import { memo, use, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import { renderWithErrorBoundary } from '@/components/common/ErrorBoundary';
import { FeedbackHost } from '@/components/common/FeedbackHost';
import { AccessibilityLayer } from '@/components/common/Overlay';
import { AvailableScreensContext } from '@/contexts/available-screens';
import { IsLockedContext } from '@/contexts/lock';
import { useIsFinishingLastShift } from '@/hooks/clock/useIsFinishingLastShift';
import { useSession, useToday } from '@/hooks/common';
import { isTabName } from '@/services/common';
import { areas } from './areas';
import { selectAvailableScreens } from './screen-registry';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { usePendingLink } from './useLinks';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 any rightward drag goes back by default, which would interrupt panning a photo.
  fullScreenGestureEnabled: false,
};

/** One component per area, so that an area's state changes re-render only its own effects. */
const effectComponents = areas.flatMap(
  ({ useSignedInEffects, allowsLeaver }) => {
    if (!useSignedInEffects) return [];
    const AreaEffects = memo(function AreaEffects() {
      useSignedInEffects();
      return null;
    });
    return { AreaEffects, allowsLeaver };
  },
);

export function SignedInNavigator() {
  const session = useSession();
  const today = useToday();
  const isLocked = use(IsLockedContext);
  const isFinishingLastShift = useIsFinishingLastShift();
  const screens = useMemo(
    () => selectAvailableScreens(session, today, isFinishingLastShift),
    [session, today, isFinishingLastShift],
  );
  const [isReady, setIsReady] = useState(false);
  usePendingLink(screens, isReady && !isLocked);

  return (
    <AvailableScreensContext value={screens}>
      <ThemedNavigationContainer onReady={() => setIsReady(true)}>
        <Portal.Host>
          <AccessibilityLayer>
            <Stack.Navigator
              screenOptions={SCREEN_OPTIONS}
              screenLayout={renderWithErrorBoundary}
            >
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {[...screens].map(
                ([name, { component }]) =>
                  !isTabName(name) && (
                    <Stack.Screen
                      key={name}
                      name={name}
                      component={component}
                    />
                  ),
              )}
            </Stack.Navigator>
          </AccessibilityLayer>
          {effectComponents.map(
            ({ AreaEffects, allowsLeaver }, index) =>
              (allowsLeaver || !hasEmploymentEnded(session.user, today)) && (
                <AreaEffects key={index} />
              ),
          )}
          <FeedbackHost />
        </Portal.Host>
      </ThemedNavigationContainer>
    </AvailableScreensContext>
  );
}
