import type { ReactElement } from 'react';
import { describeRejection } from '@/components/sync/describeRejection';
import { RejectionCard } from '@/components/sync/RejectionCard';
import { SyncSummaryCard } from '@/components/sync/SyncSummaryCard';
import { useRejectionActions } from '@/components/sync/useRejectionActions';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import {
  Button,
  Footer,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SectionCaption,
  StackHeader,
} from '@/components/ui';
import { formatDayAndTime } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/numbers';
import { useAccount, useOptionalContent, useSnapshot, useSyncStatus } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useRuntime';

export function SyncStatusScreen(): ReactElement {
  const account = useAccount();
  const now = useNow();
  const content = useOptionalContent();
  const summary = useSyncSummary();
  const { phase, lastSyncedAt } = useSyncStatus((status) => status);
  const { tubs, pendingCount, rejectedEntries } = useSnapshot((snapshot) => snapshot);
  const { getCorrectAction, confirmDiscard } = useRejectionActions();

  return (
    <Screen
      header={<StackHeader title="Sync" subtitle={account.user.email} />}
      footer={
        <Footer>
          <Button
            label="Sync now"
            icon="sync-outline"
            isLoading={phase === 'syncing'}
            onPress={account.refresh}
          />
        </Footer>
      }
    >
      <SyncSummaryCard {...summary} />
      {rejectedEntries.length > 0 && <SectionCaption>Not synced</SectionCaption>}
      {rejectedEntries.map((entry) => (
        <RejectionCard
          key={entry.sequence}
          {...describeRejection(entry, { tubs, content, now })}
          onCorrect={getCorrectAction(entry.mutation)}
          onDiscard={() => confirmDiscard(entry.mutation)}
        />
      ))}
      <ListGroup>
        {lastSyncedAt && (
          <ListRow
            icon="time-outline"
            title="Last synced"
            subtitle={formatDayAndTime(lastSyncedAt, now)}
          />
        )}
        <ListRow
          icon="cloud-upload-outline"
          title="Waiting to sync"
          subtitle={pendingCount === 0 ? 'Nothing' : formatCount(pendingCount, 'change')}
        />
      </ListGroup>
      <Notice
        isPlain
        icon="phone-portrait-outline"
        message="Everything is saved on this phone first, then syncs by itself whenever there is a connection."
      />
    </Screen>
  );
}
