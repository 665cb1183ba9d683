import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { renderWithErrorBoundary } from '@/components/common/ErrorBoundary';
import { useAvailableScreens } from '@/hooks/common';
import { TAB_NAMES } from '@/services/common';
import type { ScreenMap } from './screen-registry';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props: BottomTabBarProps) {
  return props.state.routes.length > 1 && <TabBar {...props} />;
}

export function TabNavigator() {
  const screens = useAvailableScreens() as ScreenMap;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithErrorBoundary}
      tabBar={renderTabBar}
    >
      {TAB_NAMES.map((name) => {
        const screen = screens.get(name);
        return (
          screen && (
            <Tab.Screen key={name} name={name} component={screen.component} />
          )
        );
      })}
    </Tab.Navigator>
  );
}
