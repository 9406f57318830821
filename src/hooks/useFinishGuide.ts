import type { Guide } from '@/domain/types';
import { awaitSave } from '@/services/feedback/toast';
import { finishGuide } from '@/stores/actions/guideActions';
import { useAccount, useContent } from './useAccount';
import { useTailoringContext } from './useActiveTub';
import { useConfirm } from './useConfirm';
import { useServices } from './useRuntime';

/** The returned function confirms a refill first, and resolves to true once it has stored it. */
export function useFinishGuide(): (guide: Guide) => Promise<boolean> {
  const account = useAccount();
  const context = { ...useTailoringContext(), content: useContent() };
  const requestConfirmation = useConfirm();
  const { haptics } = useServices();

  return async function confirmAndFinish(guide) {
    if (guide.resetsDate === 'fillDate') {
      const isConfirmed = await requestConfirmation({
        title: 'Is the tub full of fresh water?',
        message: "Today becomes your tub's fill date. Any earlier tests and plans stay in History.",
        confirmLabel: "Yes, it's filled",
        cancelLabel: 'Not yet',
      });
      if (!isConfirmed) return false;
    }
    const isSaved = await awaitSave(finishGuide(account, guide, context));
    if (isSaved) haptics.playSuccess();
    return isSaved;
  };
}
