import { useState } from 'react';
import { listLoggedParts } from '@/domain/calculator/listLoggedParts';
import type { DoseWarning } from '@/domain/doses/doseGuards';
import type { SplitDose } from '@/domain/doses/splitDose';
import type { DoseRecord } from '@/domain/types';
import { useAccount } from '@/hooks/useAccount';
import { useConfirmDose } from '@/hooks/useConfirmDose';
import { useWaterState } from '@/hooks/useWaterState';
import { awaitSave } from '@/services/feedback/toast';
import { withdrawDose } from '@/stores/actions/doseActions';

interface SplitDoseProgress {
  /** Newest first. */
  loggedParts: DoseRecord[];
  warnings: DoseWarning[];
  logNextPart: () => Promise<void>;
  withdrawPart: (part: DoseRecord) => Promise<boolean>;
  /** Keeps the logged parts in the log, and counts from the first part again. */
  restartCount: () => void;
}

/** Logs a calculated dose one part at a time. */
export function useSplitDose(dose: SplitDose): SplitDoseProgress {
  const account = useAccount();
  const water = useWaterState();
  const { listWarnings, confirmDose } = useConfirmDose();
  // The id changes only after a save, so that a double tap logs one dose.
  const [nextDoseId, setNextDoseId] = useState(account.createId);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);

  const loggedParts = listLoggedParts(dose, water).filter(({ id }) => !excludedIds.includes(id));
  const splitDoseIds = loggedParts.map(({ id }) => id);

  async function logNextPart(): Promise<void> {
    const { product, amount } = dose;
    const isSaved = await confirmDose(
      { id: nextDoseId, product, amount, source: 'calculator' },
      { splitDoseIds },
    );
    if (isSaved) setNextDoseId(account.createId());
  }

  return {
    loggedParts,
    warnings: listWarnings(dose.product, splitDoseIds),
    logNextPart,
    withdrawPart: (part) => awaitSave(withdrawDose(account, part)),
    restartCount: () => setExcludedIds([...excludedIds, ...splitDoseIds]),
  };
}
