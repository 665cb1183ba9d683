import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { FeedbackHost } from '@/components/common/FeedbackHost';
import { DependenciesContext } from '@/contexts/AdaptersProvider';
import { AvailableScreensContext } from '@/contexts/available-screens';
import { SignedInContext } from '@/contexts/SessionProvider';
import { navigationRef } from '@/services/common';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

export const testSession = {
  user: {
    id: 'user-1',
    orgId: 'org-1',
    name: 'Amy Lee',
    role: 'employee',
    isAdmin: false,
    siteIds: ['site-1'],
    employmentEndDate: null,
  },
  org: {
    id: 'org-1',
    name: 'Test Care',
    timezone: 'Europe/London',
    region: 'england-and-wales',
    features: {},
  },
  sites: [{ id: 'site-1', name: 'Oak House', plateIds: [] }],
};

/** Renders `element` as the screen `Current`, stacked above the screen `Previous`, inside the signed-in providers. */
export function renderSignedIn(
  element,
  { api = {}, adapters = {}, session = testSession, screenNames = [] } = {},
) {
  // An infinite `gcTime` starts no timers, which would keep Jest running.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  return render(
    <DependenciesContext value={{ adapters }}>
      <SignedInContext
        value={{ status: 'signedIn', session, api, isRestored: true }}
      >
        <AvailableScreensContext
          value={new Map(screenNames.map((name) => [name, {}]))}
        >
          <QueryClientProvider client={queryClient}>
            <PaperProvider>
              <NavigationContainer
                ref={navigationRef}
                initialState={{
                  index: 1,
                  routes: [{ name: 'Previous' }, { name: 'Current' }],
                }}
              >
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Previous" component={EmptyScreen} />
                  <Stack.Screen name="Current">{() => element}</Stack.Screen>
                </Stack.Navigator>
                <FeedbackHost />
              </NavigationContainer>
            </PaperProvider>
          </QueryClientProvider>
        </AvailableScreensContext>
      </SignedInContext>
    </DependenciesContext>,
  );
}
