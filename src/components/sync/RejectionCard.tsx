import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Column, IconBadge, Row } from '@/components/ui';
import type { RejectionDescription } from './describeRejection';

interface RejectionCardProps extends RejectionDescription {
  /** Absent for a record that has no form. */
  onCorrect?: () => void;
  onDiscard: () => void;
}

export function RejectionCard({
  title,
  detail,
  reason,
  onCorrect,
  onDiscard,
}: RejectionCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon="warning-outline" tone="amber" size={36} />
        <Column fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="small" color="secondary">
            {detail}
          </AppText>
        </Column>
      </Row>
      <AppText>{reason}</AppText>
      <Row wrap>
        {onCorrect && (
          <Button
            label="Correct"
            accessibilityLabel={`Correct ${title}, ${detail}`}
            variant="secondary"
            isCompact
            onPress={onCorrect}
            style={styles.button}
          />
        )}
        <Button
          label="Discard"
          accessibilityLabel={`Discard ${title}, ${detail}`}
          variant="destructive"
          isCompact
          onPress={onDiscard}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
