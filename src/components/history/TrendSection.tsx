import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card, ChoiceGroup, Column, StateView } from '@/components/ui';
import { TREND_PERIODS, type TrendPeriod } from '@/domain/history/trendPeriods';
import { describeTrend } from '@/domain/history/trendSummary';
import { PARAMETER_LABELS, SHORT_PARAMETER_LABELS } from '@/domain/readings/parameters';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { TrendChart } from './TrendChart';
import type { Trend } from './useTrend';

/** The height of a TrendChart at the default text size. */
const CONTENT_MIN_HEIGHT = 268;

const PERIOD_CHOICES = Object.entries(TREND_PERIODS).map(([value, { label }]) => ({
  value: value as TrendPeriod,
  label,
}));

interface TrendSectionProps {
  trend: Trend;
  now: Date;
}

function TrendContent({ trend, now }: TrendSectionProps): ReactElement {
  const { secondaryText } = useTheme();
  const { points, range, period, refillTimes, isLoading } = trend;
  if (isLoading) return <ActivityIndicator aria-label="Loading the chart" color={secondaryText} />;
  if (points.length === 0) {
    const advice = period === 'all' ? 'Include it in your next test.' : 'Try a longer time range.';
    return (
      <StateView
        icon="analytics-outline"
        title="Nothing to chart"
        message={`${PARAMETER_LABELS[range.parameter]} hasn't been tested ${TREND_PERIODS[period].phrase}. ${advice}`}
      />
    );
  }
  return (
    <TrendChart
      // A new test clears the selected point.
      key={points.at(-1)?.testId}
      points={points}
      range={range}
      refillTimes={refillTimes}
      summary={describeTrend(points, range, period)}
      now={now}
    />
  );
}

export function TrendSection({ trend, now }: TrendSectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <ChoiceGroup
        label="Reading"
        variant="chips"
        choices={trend.parameters.map((value) => ({ value, label: SHORT_PARAMETER_LABELS[value] }))}
        value={trend.range.parameter}
        onChange={trend.selectParameter}
      />
      <Card style={styles.card}>
        <Column justify="center" style={styles.content}>
          <TrendContent trend={trend} now={now} />
        </Column>
        <Column align="center">
          <ChoiceGroup
            label="Time range"
            variant="inline"
            choices={PERIOD_CHOICES}
            value={trend.period}
            onChange={trend.selectPeriod}
          />
        </Column>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.sm },
  card: { gap: SPACING.sm, paddingBottom: 10 },
  content: { minHeight: CONTENT_MIN_HEIGHT },
});
