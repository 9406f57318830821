import { useStore } from 'zustand';
import { buildGuideRun, type GuideRun } from '@/domain/guides/guideRun';
import type { Guide } from '@/domain/types';
import { useAccount } from '@/hooks/useAccount';
import { useTailoringContext, useTubRecords } from '@/hooks/useActiveTub';
import { selectGuideProgress } from '@/stores/actions/guideActions';

/** Returns the active tub's run of the guide, or undefined when it has not been started. */
export function useGuideRun(guide: Guide): GuideRun | undefined {
  const context = useTailoringContext();
  const doseRecords = useTubRecords('doses');
  const progress = useStore(useAccount().deviceStore, (state) =>
    selectGuideProgress(state, { tubId: context.tub.id, guideId: guide.id }),
  );
  return progress && buildGuideRun(guide, progress, doseRecords, context);
}
