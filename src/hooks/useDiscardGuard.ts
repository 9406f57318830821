import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './useConfirm';

/** Asks before a changed form is left. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: 'Leave without saving?',
        message: 'What you entered here will be lost.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
