import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, IconBadge } from '@/components/ui';
import { SPACING } from '@/theme/metrics';
import type { SyncSummary } from './describeSyncStatus';

export function SyncSummaryCard({ title, message, icon, tone }: SyncSummary): ReactElement {
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Column gap="xs" aria-live="polite">
        <AppText variant="display22" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: SPACING.xl } });
