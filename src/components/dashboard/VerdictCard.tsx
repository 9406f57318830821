import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CountdownRing } from '@/components/doses/CountdownRing';
import {
  AccentCard,
  AccentCardHeader,
  AppText,
  Badge,
  Button,
  PressableScale,
  Row,
} from '@/components/ui';
import type { NextAction } from '@/domain/verdict/getNextAction';
import type { Verdict } from '@/domain/verdict/getVerdict';
import { SPACING } from '@/theme/metrics';
import { VERDICT_BADGES } from './verdictBadges';

const ACTION_LABELS: Record<NextAction['target'], string> = {
  plan: 'Open plan',
  newTest: 'Test now',
  drainGuide: 'Drain guide',
  explanation: 'See why',
};

interface VerdictCardProps {
  verdict: Verdict;
  nextAction: NextAction;
  onExplain: () => void;
  onAct: () => void;
}

export function VerdictCard({
  verdict,
  nextAction,
  onExplain,
  onAct,
}: VerdictCardProps): ReactElement {
  const badge = VERDICT_BADGES[verdict.answer];
  return (
    <AccentCard testID="verdict-card">
      <PressableScale
        aria-label={`Can I get in? ${badge.label}. ${nextAction.headline}`}
        accessibilityHint="Explains this answer"
        onPress={onExplain}
        pressedScale={0.98}
        style={styles.summary}
      >
        <AccentCardHeader caption="Can I get in?" badge={<Badge {...badge} variant="onAccent" />} />
        <Row justify="space-between">
          <AppText variant="display26" color="onAccent" style={styles.headline}>
            {nextAction.headline}
          </AppText>
          {verdict.wait && <CountdownRing wait={verdict.wait} size="small" />}
        </Row>
      </PressableScale>
      <Row wrap justify="flex-end">
        <AppText variant="bodyMedium" color="onAccent" style={styles.reason}>
          {verdict.reason}
        </AppText>
        <Button
          variant="onAccent"
          isCompact
          trailingIcon="arrow-forward"
          label={ACTION_LABELS[nextAction.target]}
          onPress={onAct}
        />
      </Row>
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  headline: { flexShrink: 1, maxWidth: 230 },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
