import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { CareTiles } from '@/components/dashboard/CareTiles';
import { LatestTestCard } from '@/components/dashboard/LatestTestCard';
import { Shortcuts } from '@/components/dashboard/Shortcuts';
import { StarterGuides } from '@/components/dashboard/StarterGuides';
import { VerdictSection } from '@/components/dashboard/VerdictSection';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { TubSwitcherSheet } from '@/components/tubs/TubSwitcherSheet';
import { Button, Screen, TabHeader } from '@/components/ui';
import { assessReadings } from '@/domain/readings/assessReading';
import { listParameters } from '@/domain/readings/parameters';
import { describeTub } from '@/domain/tubs/describeTub';
import { useContent, useUnits } from '@/hooks/useAccount';
import { useActiveTub, useCurrentTest, useTubRecords } from '@/hooks/useActiveTub';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useNow } from '@/hooks/useRuntime';

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const tub = useActiveTub();
  const content = useContent();
  const units = useUnits();
  const now = useNow();
  const hasTests = useTubRecords('tests').length > 0;
  const test = useCurrentTest();
  const pullToRefresh = usePullToRefresh();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);

  const parameters = listParameters(tub.sanitizer);
  const readings = test
    ? assessReadings(test, content).filter(({ parameter }) => parameters.includes(parameter))
    : [];

  return (
    <Screen
      pullToRefresh={pullToRefresh}
      header={
        <TabHeader
          title={tub.name}
          subtitle={describeTub(tub, units)}
          titleAction={{
            label: `${tub.name}, switch tub`,
            onPress: () => setIsSwitcherVisible(true),
          }}
          trailing={
            <Button
              label="New test"
              icon="add"
              isCompact
              onPress={() => navigation.navigate('NewTest')}
            />
          }
        />
      }
    >
      <SyncNotice />
      <VerdictSection />
      {!hasTests && <StarterGuides isFilled={tub.refilledAt !== undefined} />}
      {test && readings.length > 0 && (
        <LatestTestCard
          test={test}
          readings={readings}
          now={now}
          onOpen={() => navigation.navigate('TestDetail', { testId: test.id })}
        />
      )}
      <CareTiles />
      <Shortcuts />
      <TubSwitcherSheet isVisible={isSwitcherVisible} onClose={() => setIsSwitcherVisible(false)} />
    </Screen>
  );
}
