import type { ReactElement } from 'react';
import { ReadingGrid } from '@/components/readings/ReadingGrid';
import { AccentCard, AppText, Card, Column, Icon } from '@/components/ui';
import { assessReadings } from '@/domain/readings/assessReading';
import { formatUntestedParameters } from '@/domain/readings/untestedParameters';
import type { ActionPlan, Content, Sanitizer, WaterTest } from '@/domain/types';
import { SPACING } from '@/theme/metrics';
import { Bubbles } from './Bubbles';

interface BalancedSummaryProps {
  plan: ActionPlan;
  test: WaterTest;
  sanitizer: Sanitizer;
  content: Content;
}

export function BalancedSummary({
  plan,
  test,
  sanitizer,
  content,
}: BalancedSummaryProps): ReactElement {
  const isBalanced = plan.outcome === 'balanced';
  const untestedText = formatUntestedParameters(test, sanitizer);
  const readings = assessReadings(test, content);
  return (
    <>
      <AccentCard>
        {isBalanced && <Bubbles />}
        <Column gap="sm" align="center" style={{ paddingVertical: SPACING.lg }}>
          <Icon name={isBalanced ? 'checkmark-circle' : 'flask'} size={64} color="onAccent" />
          <AppText variant="display38" color="onAccent" align="center" role="heading">
            {isBalanced ? 'Water balanced' : 'Balanced so far'}
          </AppText>
          <AppText variant="bodyMedium" color="onAccent" align="center">
            {isBalanced
              ? 'Nothing to add. All you tested is ideal.'
              : `Nothing to add yet. Test ${sanitizer} before anyone gets in.`}
          </AppText>
          {untestedText && (
            <AppText
              variant="small"
              color="onAccentSecondary"
              align="center"
            >{`Not tested: ${untestedText}`}</AppText>
          )}
        </Column>
      </AccentCard>
      {readings.length > 0 && (
        <Card>
          <ReadingGrid readings={readings} />
        </Card>
      )}
    </>
  );
}
