import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TestPlanSection } from '@/components/history/TestPlanSection';
import { ReadingGrid } from '@/components/readings/ReadingGrid';
import { NotSyncedBadge } from '@/components/sync/NotSyncedBadge';
import {
  AppText,
  Button,
  Card,
  IconButton,
  Quantity,
  Row,
  Screen,
  SectionCaption,
  StackHeader,
  StateView,
} from '@/components/ui';
import { formatDayAndTime } from '@/domain/format/dates';
import { formatReading } from '@/domain/format/numbers';
import { findPlanForTest } from '@/domain/plan/findSupersededPlans';
import { assessReadings } from '@/domain/readings/assessReading';
import type { WaterTest } from '@/domain/types';
import { useAccount, useContent } from '@/hooks/useAccount';
import { useTubRecords } from '@/hooks/useActiveTub';
import { useConfirm } from '@/hooks/useConfirm';
import { usePlanDetails } from '@/hooks/usePlanDetails';
import { useNow } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { awaitSave, showToast } from '@/services/feedback/toast';
import { deleteWaterTest } from '@/stores/actions/historyActions';
import { SPACING } from '@/theme/metrics';

const TITLE = 'Water test';

export function TestDetailScreen({ navigation, route }: ScreenProps<'TestDetail'>): ReactElement {
  const { testId } = route.params;
  const account = useAccount();
  const content = useContent();
  const now = useNow();
  const requestConfirmation = useConfirm();
  const test = useTubRecords('tests').find(({ id }) => id === testId);
  const planDetails = usePlanDetails(findPlanForTest(useTubRecords('plans'), testId)?.id);

  async function confirmDeletion(deletedTest: WaterTest): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this test?',
      message:
        "Its readings, notes and plan will be deleted. Doses that you added stay in your history. This can't be undone.",
      confirmLabel: 'Delete test',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    if (await awaitSave(deleteWaterTest(account, deletedTest))) showToast('Test deleted');
  }

  if (!test) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <StateView
          icon="trash-outline"
          title="This test was deleted"
          message="Its plan went with it. Your other tests are still in History."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={TITLE}
          subtitle={formatDayAndTime(new Date(test.testedAt), now)}
          trailing={
            <IconButton
              icon="create-outline"
              label="Edit test"
              onPress={() => navigation.navigate('NewTest', { testId })}
            />
          }
        />
      }
    >
      <Row align="flex-end" justify="space-between">
        <SectionCaption>Readings</SectionCaption>
        <NotSyncedBadge recordId={testId} />
      </Row>
      <Card style={styles.readings}>
        <ReadingGrid readings={assessReadings(test, content)} />
        {test.totalChlorine !== undefined && (
          <Row justify="space-between" style={styles.totalChlorine}>
            <AppText variant="small" color="secondary">
              Total chlorine
            </AppText>
            <Quantity
              value={formatReading('freeChlorine', test.totalChlorine)}
              unit="ppm"
              size="display17"
            />
          </Row>
        )}
      </Card>
      {test.notes && (
        <>
          <SectionCaption>Notes</SectionCaption>
          <Card>
            <AppText selectable>{test.notes}</AppText>
          </Card>
        </>
      )}
      {planDetails && (
        <TestPlanSection
          details={planDetails}
          onOpenPlan={() => navigation.navigate('ActionPlan', { planId: planDetails.plan.id })}
        />
      )}
      <Button
        label="Delete this test"
        icon="trash-outline"
        variant="destructive"
        onPress={() => confirmDeletion(test)}
        style={styles.deleteButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  readings: { padding: SPACING.sm, gap: 0 },
  totalChlorine: { padding: SPACING.md, paddingBottom: SPACING.xs },
  deleteButton: { marginTop: SPACING.xl },
});
