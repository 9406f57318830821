import { useStore } from 'zustand';
import { GUIDE_IDS } from '@/domain/content/guideIds';
import { buildGuideRun } from '@/domain/guides/guideRun';
import { findNewWaterTime } from '@/domain/guides/refillTime';
import { useAccount, useContent } from '@/hooks/useAccount';
import { useTailoringContext, useTubRecords } from '@/hooks/useActiveTub';
import { useNow } from '@/hooks/useRuntime';
import { selectGuideProgress } from '@/stores/actions/guideActions';

/** Returns when an unfinished run of the drain guide drained the active tub, if one did. */
export function useDrainTime(): Date | undefined {
  const context = useTailoringContext();
  const content = useContent();
  const tests = useTubRecords('tests');
  const doseRecords = useTubRecords('doses');
  const now = useNow();
  const progress = useStore(useAccount().deviceStore, (state) =>
    selectGuideProgress(state, { tubId: context.tub.id, guideId: GUIDE_IDS.drainAndRefill }),
  );
  const guide = content.guides.find(({ id }) => id === GUIDE_IDS.drainAndRefill);
  const run = guide && progress && buildGuideRun(guide, progress, doseRecords, context);
  return findNewWaterTime({ run, tests, doseRecords, content, now });
}
