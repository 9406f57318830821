import type { ReactElement } from 'react';
import { AppText, Badge, Column, ListRow, Notice, Row, Sheet } from '@/components/ui';
import { findProduct } from '@/domain/content/catalogue';
import { formatDayAndTime } from '@/domain/format/dates';
import { formatReading } from '@/domain/format/numbers';
import { formatAmount } from '@/domain/format/units';
import { assessReadings } from '@/domain/readings/assessReading';
import { PARAMETER_LABELS } from '@/domain/readings/parameters';
import type { Verdict } from '@/domain/verdict/getVerdict';
import { useContent, useUnits } from '@/hooks/useAccount';
import { useCurrentTest } from '@/hooks/useActiveTub';
import { useNow } from '@/hooks/useRuntime';
import { VERDICT_BADGES } from './verdictBadges';

const CAUSE_EXPLANATIONS: Record<Verdict['cause'], string> = {
  lineCleaner:
    'Line cleaner is not safe to soak in. The tub has to be drained, rinsed and refilled first.',
  doseWait: 'A dose needs time to spread evenly through the water before a test means anything.',
  stepSinceTest:
    'Airing the water or replacing some of it changes the readings, so it needs a new test afterwards.',
  refill:
    'Fresh water has its own chemistry and no sanitizer, so the old readings no longer apply.',
  noRecentTest:
    'Sanitizer fades quickly in hot water, so only a test from the last 24 hours counts.',
  doseSinceTest: 'That product changes the readings, so the water needs a new test.',
  readings:
    'Getting in takes a test from the last 24 hours with sanitizer and pH in their ideal ranges, and no dose since that changes them.',
};

interface VerdictSheetProps {
  verdict: Verdict;
  isVisible: boolean;
  onClose: () => void;
}

export function VerdictSheet({ verdict, isVisible, onClose }: VerdictSheetProps): ReactElement {
  const content = useContent();
  const units = useUnits();
  const now = useNow();
  const test = useCurrentTest();
  const { dose } = verdict;
  const readingTexts = (test ? assessReadings(test, content) : []).map(
    ({ parameter, value }) => `${PARAMETER_LABELS[parameter]} ${formatReading(parameter, value)}`,
  );

  return (
    <Sheet title="Can I get in?" isVisible={isVisible} onClose={onClose}>
      <Row wrap>
        <Badge {...VERDICT_BADGES[verdict.answer]} />
        <AppText variant="bodyStrong">{verdict.reason}</AppText>
      </Row>
      <AppText color="secondary">{CAUSE_EXPLANATIONS[verdict.cause]}</AppText>
      <Column>
        <AppText variant="overline" color="secondary">
          Based on
        </AppText>
        <ListRow
          icon="flask-outline"
          title={
            test
              ? `Your test: ${formatDayAndTime(new Date(test.testedAt), now)}`
              : 'No test of this water yet'
          }
          subtitle={readingTexts.join(' · ') || undefined}
        />
        {dose && (
          <ListRow
            icon="beaker-outline"
            title={`${findProduct(content, dose.productId)?.name ?? 'Dose'}: ${formatAmount(dose.amount, dose.unit, units)}`}
            subtitle={formatDayAndTime(new Date(dose.addedAt), now)}
          />
        )}
      </Column>
      <Notice
        isPlain
        message="This describes what you logged and isn't medical advice. Stay out if the water is cloudy or smells bad."
      />
    </Sheet>
  );
}
