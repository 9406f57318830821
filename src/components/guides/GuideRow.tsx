import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration } from '@/components/illustrations';
import { AppText, Badge, Card, Column, Icon, Row } from '@/components/ui';
import { estimateMinutes, tailorText } from '@/domain/content/tailoring';
import { formatEstimate } from '@/domain/guides/formatEstimate';
import { formatDueDate, getResetDueDate, type DueDate } from '@/domain/tubs/dueDates';
import type { Guide } from '@/domain/types';
import { useContent } from '@/hooks/useAccount';
import { useTailoringContext } from '@/hooks/useActiveTub';
import { useNow } from '@/hooks/useRuntime';
import type { Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { useGuideRun } from './useGuideRun';

const URGENCY_TONES: Record<DueDate['urgency'], Tone> = {
  later: 'neutral',
  soon: 'amber',
  overdue: 'red',
};

export function GuideRow({ guide }: { guide: Guide }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const context = useTailoringContext();
  const now = useNow();
  const run = useGuideRun(guide);
  // First fill also resets a date, but no task schedules it.
  const dateField = useContent().careTasks.find((task) => task.guideId === guide.id)?.resetsDate;
  const dueDate = dateField && getResetDueDate(context.tub, dateField, now);

  return (
    <Card
      testID={`guide-${guide.id}`}
      onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
      style={styles.card}
    >
      <Row gap="md">
        <View style={styles.thumbnail}>
          <Illustration name={guide.illustration} height={48} />
        </View>
        <Column fill gap="xs">
          <Column>
            <AppText variant="bodyStrong">{guide.title}</AppText>
            <AppText variant="small" color="secondary">
              {tailorText(guide.summary, context)}
            </AppText>
          </Column>
          <Row wrap gap="xs">
            {run ? (
              <Badge
                tone="accent"
                icon="play"
                label={`${run.doneCount} of ${run.steps.length} done`}
              />
            ) : (
              <Badge
                icon="time-outline"
                label={formatEstimate(estimateMinutes(guide, context.tub))}
              />
            )}
            {dueDate && (
              <Badge
                tone={URGENCY_TONES[dueDate.urgency]}
                icon={dueDate.urgency === 'later' ? 'calendar-outline' : 'warning'}
                label={formatDueDate(dueDate)}
              />
            )}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { padding: 10 },
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.sm,
    backgroundColor: theme.raised,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
