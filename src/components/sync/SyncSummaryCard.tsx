import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconBadge, StateView } from '@/components/ui';
import type { SyncSummary } from './describeSyncStatus';

export function SyncSummaryCard({ title, message, icon, tone }: SyncSummary): ReactElement {
  return (
    <Card style={styles.card}>
      <StateView
        illustration={<IconBadge icon={icon} tone={tone} size={64} />}
        title={title}
        message={message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
