import type { ReactElement } from 'react';
import { AppText, Button, Column, Notice, Sheet } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useRequest } from '@/hooks/useRequest';
import { useSession } from '@/hooks/useRuntime';
import { showToast } from '@/services/feedback/toast';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ isVisible, onClose }: DeleteAccountSheetProps): ReactElement {
  const { email } = useAccount().user;
  const deleteAccount = useSession((session) => session.deleteAccount);
  const { isPending, failure, runRequest } = useRequest();

  async function confirmDeletion(): Promise<void> {
    await deleteAccount();
    showToast('Your account has been deleted');
  }

  /** A sent deletion cannot be cancelled, so the sheet stays open until its outcome is known. */
  function closeUnlessPending(): void {
    if (!isPending) onClose();
  }

  return (
    <Sheet title="Delete your account?" isVisible={isVisible} onClose={closeUnlessPending}>
      <AppText color="secondary">
        This deletes {email} and every tub, water test, plan, logged dose and task record, from our
        server and this phone. It can&apos;t be undone.
      </AppText>
      {failure && <Notice tone="red" title={failure.title} message={failure.message} />}
      <Column gap="sm">
        <Button
          label="Delete everything"
          variant="destructive"
          isLoading={isPending}
          onPress={() => runRequest(confirmDeletion)}
        />
        {!isPending && <Button label="Keep my account" variant="secondary" onPress={onClose} />}
      </Column>
    </Sheet>
  );
}
