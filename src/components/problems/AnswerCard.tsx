import type { ReactElement } from 'react';
import { AppText, Card, Column, Icon, Row } from '@/components/ui';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface AnswerCardProps {
  label: string;
  /** Why the latest test suggests this answer. */
  suggestionText?: string;
  onPress: () => void;
}

export function AnswerCard({ label, suggestionText, onPress }: AnswerCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={suggestionText ? `${label}. ${suggestionText}` : label}
      style={[styles.card, suggestionText !== undefined && styles.suggested]}
    >
      <Row gap="md">
        <Column fill>
          <AppText variant="heading">{label}</AppText>
          {suggestionText && (
            <AppText variant="small" color="accent">
              {suggestionText}
            </AppText>
          )}
        </Column>
        <Icon name="arrow-forward" color={suggestionText ? 'accent' : 'secondary'} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { minHeight: 64, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  suggested: { borderColor: theme.tones.accent.mark },
}));
