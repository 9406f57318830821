import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useSnapshot } from '@/hooks/useAccount';
import { getRecordId } from '@/services/sync/edits';

/** Renders nothing unless the server rejected an edit of the record. */
export function NotSyncedBadge({ recordId }: { recordId: string }): ReactElement | null {
  const isRejected = useSnapshot(({ rejectedEntries }) =>
    rejectedEntries.some(({ mutation }) => getRecordId(mutation) === recordId),
  );
  return isRejected ? <Badge label="Not synced" tone="amber" icon="warning" /> : null;
}
