import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionCaption } from '@/components/ui';
import type { Catalogue } from '@/domain/content/catalogue';
import { formatDayAndTime } from '@/domain/format/dates';
import { getDoseProductName, getPlanDisplayStatus } from '@/domain/history/labels';
import { listSummaryCells } from '@/domain/history/testSummary';
import { formatMonth, type TimelineItem } from '@/domain/history/timeline';
import { findPlanForTest } from '@/domain/plan/findSupersededPlans';
import type { ActionPlan, DoseRecord, Sanitizer, Units, WaterTest } from '@/domain/types';
import { SPACING } from '@/theme/metrics';
import { DoseRow } from './DoseRow';
import { TestCard } from './TestCard';

interface TimelineRowProps {
  item: TimelineItem;
  plans: readonly ActionPlan[];
  sanitizer: Sanitizer;
  catalogue: Catalogue;
  units: Units;
  today: Date;
  onPressTest: (test: WaterTest) => void;
  onPressDose: (dose: DoseRecord) => void;
}

export function TimelineRow({
  item,
  plans,
  sanitizer,
  catalogue,
  units,
  today,
  onPressTest,
  onPressDose,
}: TimelineRowProps): ReactElement {
  if (item.type === 'month') {
    return (
      <View testID="history-month" style={styles.month}>
        <SectionCaption>{formatMonth(item.time, today)}</SectionCaption>
      </View>
    );
  }

  const timeLabel = formatDayAndTime(item.time, today);
  if (item.type === 'dose') {
    const { dose } = item;
    return (
      <DoseRow
        dose={dose}
        productName={getDoseProductName(dose, catalogue)}
        timeLabel={timeLabel}
        units={units}
        onPress={() => onPressDose(dose)}
      />
    );
  }

  const { test } = item;
  const plan = findPlanForTest(plans, test.id);
  return (
    <TestCard
      test={test}
      timeLabel={timeLabel}
      cells={listSummaryCells(test, sanitizer, catalogue)}
      planStatus={plan && getPlanDisplayStatus(plan)}
      onPress={() => onPressTest(test)}
    />
  );
}

const styles = StyleSheet.create({ month: { paddingBottom: SPACING.sm } });
