import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useActiveTub } from '@/hooks/useActiveTub';
import { CareScreen } from '@/screens/CareScreen';
import { DashboardScreen } from '@/screens/DashboardScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { WeeklyPlanScreen } from '@/screens/WeeklyPlanScreen';
import { renderWithContent } from './ContentGate';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator<TabParamList>();

const FADE_OPTIONS: BottomTabNavigationOptions = {
  animation: 'fade',
  transitionSpec: { animation: 'timing', config: { duration: 240 } },
};

export function TabNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const tubId = useActiveTub().id;
  useNotificationTaps();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, ...(!isMotionReduced && FADE_OPTIONS) }}
    >
      <Tab.Screen name="Home" component={DashboardScreen} layout={renderWithContent} />
      {/* A tub switch resets these, so they do not render again until they are opened. */}
      <Tab.Group navigationKey={tubId} screenLayout={renderWithContent}>
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Weekly" component={WeeklyPlanScreen} />
        <Tab.Screen name="Care" component={CareScreen} />
      </Tab.Group>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
