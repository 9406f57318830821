import type { ReactElement } from 'react';
import { SignOutLink } from '@/components/sync/SignOutLink';
import { Screen, StateView } from '@/components/ui';
import { AccountContext } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useRuntime';

export function CrashView({ onRestart }: { onRestart: () => void }): ReactElement {
  const account = useSession((session) => session.account);

  function restartApp(): void {
    // When the cause is a record or the content, the server may have a corrected version.
    void account?.refresh();
    onRestart();
  }

  return (
    <Screen>
      <StateView
        icon="refresh-outline"
        title="Something went wrong"
        message="That screen couldn't be shown. Everything you saved is safe."
        action={{ label: 'Back to the start', onPress: restartApp }}
      />
      {account && (
        <AccountContext value={account}>
          <SignOutLink />
        </AccountContext>
      )}
    </Screen>
  );
}
