import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSnapshot } from '@/hooks/useAccount';
import { ActiveTubContext } from '@/hooks/useActiveTub';
import { useClockUpdates } from '@/hooks/useClockUpdates';
import { useNotificationSchedule } from '@/hooks/useNotificationSchedule';
import { useOnForeground } from '@/hooks/useOnForeground';
import { AccountSettingsScreen } from '@/screens/AccountSettingsScreen';
import { ActionPlanScreen } from '@/screens/ActionPlanScreen';
import { DoseCalculatorScreen } from '@/screens/DoseCalculatorScreen';
import { FirstPullScreen } from '@/screens/FirstPullScreen';
import { FirstTubScreen } from '@/screens/FirstTubScreen';
import { GuideScreen } from '@/screens/GuideScreen';
import { GuidesScreen } from '@/screens/GuidesScreen';
import { NewTestScreen } from '@/screens/NewTestScreen';
import { ProblemScreen } from '@/screens/ProblemScreen';
import { ProblemsScreen } from '@/screens/ProblemsScreen';
import { ProductScreen } from '@/screens/ProductScreen';
import { ProductsScreen } from '@/screens/ProductsScreen';
import { SyncStatusScreen } from '@/screens/SyncStatusScreen';
import { TestDetailScreen } from '@/screens/TestDetailScreen';
import { TubSetupScreen } from '@/screens/TubSetupScreen';
import { selectTub } from '@/stores/selectors';
import { renderWithContent } from './ContentGate';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

export function AccountNavigator(): ReactElement {
  const account = useAccount();
  const hasCompletedFirstPull = useSnapshot((snapshot) => snapshot.hasCompletedFirstPull);
  const activeTubId = useStore(account.deviceStore, (state) => state.activeTubId);
  const activeTub = useSnapshot((snapshot) => selectTub(snapshot, activeTubId) ?? snapshot.tubs[0]);

  useClockUpdates();
  useNotificationSchedule();
  useOnForeground(account.refresh);

  // Until the first pull ends, an empty list of tubs does not mean that the user has none.
  if (!hasCompletedFirstPull) return <FirstPullScreen />;

  return (
    <ActiveTubContext value={activeTub}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {activeTub ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="TubSetup" component={TubSetupScreen} />
            {/* Keyed by tub, so that no screen outlives the tub that it shows. */}
            <Stack.Group navigationKey={activeTub.id} screenLayout={renderWithContent}>
              <Stack.Screen name="NewTest" component={NewTestScreen} />
              <Stack.Screen name="ActionPlan" component={ActionPlanScreen} />
              <Stack.Screen name="TestDetail" component={TestDetailScreen} />
              <Stack.Screen name="DoseCalculator" component={DoseCalculatorScreen} />
              <Stack.Screen name="Problems" component={ProblemsScreen} />
              <Stack.Screen
                name="Problem"
                component={ProblemScreen}
                getId={({ params }) => `${params.problemId}/${params.nodeId ?? ''}`}
              />
              <Stack.Screen name="Guides" component={GuidesScreen} />
              <Stack.Screen
                name="Guide"
                component={GuideScreen}
                getId={({ params }) => params.guideId}
              />
              <Stack.Screen name="Products" component={ProductsScreen} />
              <Stack.Screen name="Product" component={ProductScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="FirstTub" component={FirstTubScreen} />
            <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
          </>
        )}
        <Stack.Screen
          name="SyncStatus"
          component={SyncStatusScreen}
          navigationKey={activeTub ? 'withTub' : 'withoutTub'}
        />
      </Stack.Navigator>
    </ActiveTubContext>
  );
}
