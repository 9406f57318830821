import { useNavigation } from '@react-navigation/native';
import { useAccount, useSnapshot } from '@/hooks/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import { awaitSave } from '@/services/feedback/toast';
import { getRecordId } from '@/services/sync/edits';
import type { Mutation } from '@/services/sync/types';
import { setActiveTub } from '@/stores/actions/tubActions';
import { selectTub } from '@/stores/selectors';

interface RejectionActions {
  /** Returns the action that opens the screen for editing the record, when it has one. */
  getCorrectAction: (mutation: Mutation) => (() => void) | undefined;
  confirmDiscard: (mutation: Mutation) => Promise<void>;
}

export function useRejectionActions(): RejectionActions {
  const account = useAccount();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const snapshot = useSnapshot((current) => current);

  function createTubAction(tubId: string, navigate: () => void): (() => void) | undefined {
    if (!selectTub(snapshot, tubId)) return undefined;
    return async () => {
      if (await awaitSave(setActiveTub(account, tubId))) navigate();
    };
  }

  function getCorrectAction(mutation: Mutation): (() => void) | undefined {
    if (mutation.operation === 'delete') return undefined;
    const { entity, record } = mutation;
    switch (entity) {
      case 'settings':
        // Settings is a tab only when the account has a tub.
        return snapshot.tubs.length > 0
          ? () => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true })
          : () => navigation.navigate('AccountSettings', undefined, { pop: true });
      case 'tubs':
        return () => navigation.navigate('TubSetup', { tubId: record.id });
      case 'tests':
        return createTubAction(record.tubId, () =>
          navigation.navigate('NewTest', { testId: record.id }),
        );
      case 'doses':
        return createTubAction(record.tubId, () =>
          navigation.navigate('Tabs', { screen: 'History' }, { pop: true }),
        );
      default:
        return undefined;
    }
  }

  async function confirmDiscard(mutation: Mutation): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message:
        'This phone goes back to what your account holds. If it was new, it is removed along with everything that belongs to it.',
      confirmLabel: 'Discard change',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await awaitSave(account.discardRejected(getRecordId(mutation)));
  }

  return { getCorrectAction, confirmDiscard };
}
