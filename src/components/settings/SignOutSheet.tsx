import type { ReactElement } from 'react';
import { AppText, Button, Column, Notice, Sheet } from '@/components/ui';
import { formatCount } from '@/domain/format/numbers';
import { useAccount, useSnapshot, useSyncStatus } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useRuntime';
import { awaitSave } from '@/services/feedback/toast';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Shows the sync that the caller starts. Sign-out stays enabled, in case that sync stalls. */
export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps): ReactElement {
  const account = useAccount();
  const signOut = useSession((session) => session.signOut);
  const pendingCount = useSnapshot((snapshot) => snapshot.pendingCount);
  const rejectedCount = useSnapshot((snapshot) => snapshot.rejectedEntries.length);
  const isSyncing = useSyncStatus((status) => status.phase === 'syncing');
  const unsyncedCount = pendingCount + rejectedCount;

  function confirmSignOut(): void {
    onClose();
    void awaitSave(signOut());
  }

  return (
    <Sheet title="Sign out?" isVisible={isVisible} onClose={onClose}>
      {unsyncedCount === 0 ? (
        <AppText color="secondary">
          Your records are saved to your account. They&apos;ll be removed from this phone, and come
          back when you sign in.
        </AppText>
      ) : (
        <Notice
          tone="amber"
          icon="cloud-offline-outline"
          title={`${formatCount(unsyncedCount, 'change')} not synced`}
          message={
            pendingCount > 0 && isSyncing
              ? 'Syncing now. If you sign out before it finishes, what is left is lost for good.'
              : 'Signing out removes everything from this phone, so whatever has not synced is lost for good.'
          }
        />
      )}
      <Column gap="sm">
        {pendingCount > 0 && (
          <Button label="Sync now" isLoading={isSyncing} onPress={account.refresh} />
        )}
        <Button
          label={unsyncedCount === 0 ? 'Sign out' : 'Sign out anyway'}
          variant={unsyncedCount === 0 ? 'primary' : 'destructive'}
          onPress={confirmSignOut}
        />
        <Button label="Stay signed in" variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
