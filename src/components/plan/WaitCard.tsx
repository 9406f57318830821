import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactElement } from 'react';
import { CountdownRing } from '@/components/doses/CountdownRing';
import { AccentCard, AppText, Button, Column, Row } from '@/components/ui';
import { formatTimeInSentence } from '@/domain/format/dates';
import type { Wait } from '@/domain/plan/planProgress';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useNow } from '@/hooks/useRuntime';

/** A longer wait, such as a shock's, does not need the jets or an open cover throughout. */
const MAX_JETS_HOURS = 2;

interface WaitCardProps {
  wait: Wait;
  hasNextStep: boolean;
}

export function WaitCard({ wait, hasNextStep }: WaitCardProps): ReactElement {
  const endText = formatTimeInSentence(wait.end, useNow());
  const isNarrow = useIsNarrow();
  const { permission, requestPermission } = useNotificationPermission();
  return (
    <AccentCard testID="wait-card">
      <Row gap="lg">
        <CountdownRing wait={wait} size={isNarrow ? 'small' : 'large'} />
        <Column fill gap="xs">
          <AppText variant="overline" color="onAccentSecondary">
            Let it work
          </AppText>
          <AppText
            variant="display22"
            color="onAccent"
            role="heading"
          >{`${hasNextStep ? 'Next step' : 'Retest'} at ${endText}`}</AppText>
          <AppText variant="small" color="onAccent">
            {differenceInHours(wait.end, wait.start) > MAX_JETS_HOURS
              ? 'Run the jets with the cover open for the first 30 minutes. Keep everyone out until you retest.'
              : 'Run the jets with the cover open, and keep everyone out.'}
          </AppText>
        </Column>
      </Row>
      {permission === 'undetermined' && (
        <Button
          variant="onAccent"
          isCompact
          icon="notifications-outline"
          label="Tell me when it's time"
          onPress={requestPermission}
        />
      )}
    </AccentCard>
  );
}
