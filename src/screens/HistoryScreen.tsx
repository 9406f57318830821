import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DoseSheet } from '@/components/history/DoseSheet';
import { TimelineList } from '@/components/history/TimelineList';
import { TimelineRow } from '@/components/history/TimelineRow';
import { TrendSection } from '@/components/history/TrendSection';
import { useTrend } from '@/components/history/useTrend';
import { Illustration } from '@/components/illustrations';
import { IconButton, Page, Screen, StateView, TabHeader } from '@/components/ui';
import { buildTimeline } from '@/domain/history/timeline';
import type { DoseRecord, WaterTest } from '@/domain/types';
import { useContent, useUnits } from '@/hooks/useAccount';
import { useActiveTub, useTubRecords } from '@/hooks/useActiveTub';
import { useExportHistory, useLoadOlderRecords } from '@/hooks/useHistoryTasks';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useNow, useToday } from '@/hooks/useRuntime';
import type { TabParamList } from '@/navigation/routes';

function TubTrend({ params }: { params: TabParamList['History'] }): ReactElement {
  return <TrendSection trend={useTrend(params)} now={useNow()} />;
}

export function HistoryScreen({
  route: { params },
}: BottomTabScreenProps<TabParamList, 'History'>): ReactElement {
  const navigation = useNavigation();
  const tub = useActiveTub();
  const content = useContent();
  const units = useUnits();
  const today = useToday();
  const tests = useTubRecords('tests');
  const doses = useTubRecords('doses');
  const plans = useTubRecords('plans');
  const hasOlderRecords = useTubRecords('hasOlderRecords');
  const pullToRefresh = usePullToRefresh();
  const loadOlder = useLoadOlderRecords();
  const exportHistory = useExportHistory();
  // The dose outlives `isVisible`, so that its text stays while the sheet fades out.
  const [doseSheet, setDoseSheet] = useState<{ dose: DoseRecord; isVisible: boolean }>();
  const timeline = buildTimeline(tests, doses);
  const openTest = (test: WaterTest): void =>
    navigation.navigate('TestDetail', { testId: test.id });
  const openDose = (dose: DoseRecord): void => setDoseSheet({ dose, isVisible: true });

  if (timeline.length === 0) {
    return (
      <Screen
        header={<TabHeader title="History" subtitle={tub.name} />}
        pullToRefresh={pullToRefresh}
      >
        <StateView
          illustration={<Illustration name="test-strip" height={140} />}
          title="No tests yet"
          message="Your tests and doses appear here, with a chart of how the water changes."
          action={{ label: 'Log a water test', onPress: () => navigation.navigate('NewTest') }}
        />
      </Screen>
    );
  }

  return (
    <Page>
      <TabHeader
        title="History"
        subtitle={tub.name}
        trailing={
          <IconButton
            icon="share-outline"
            label="Export history"
            isDisabled={exportHistory.isPending}
            onPress={() => exportHistory.run()}
          />
        }
      />
      <TimelineList
        items={timeline}
        header={<TubTrend params={params} />}
        renderRow={(item) => (
          <TimelineRow
            item={item}
            plans={plans}
            sanitizer={tub.sanitizer}
            catalogue={content}
            units={units}
            today={today}
            onPressTest={openTest}
            onPressDose={openDose}
          />
        )}
        pullToRefresh={pullToRefresh}
        loadOlder={hasOlderRecords ? loadOlder : undefined}
        scrollToTopRequest={params}
      />
      {doseSheet && (
        <DoseSheet
          {...doseSheet}
          onClose={() => setDoseSheet({ ...doseSheet, isVisible: false })}
        />
      )}
    </Page>
  );
}
