import { listDoseWarnings, type DoseWarning } from '@/domain/doses/doseGuards';
import { findCurrentTest } from '@/domain/tubs/refill';
import type { Product } from '@/domain/types';
import { awaitSave } from '@/services/feedback/toast';
import type { BuildEdits } from '@/services/sync/types';
import { recordDose, type DoseEntry } from '@/stores/actions/doseActions';
import { useAccount, useContent } from './useAccount';
import { useActiveTub, useTubRecords } from './useActiveTub';
import { useConfirm } from './useConfirm';
import { useNow, useServices } from './useRuntime';

interface ConfirmDoseOptions {
  buildRelatedEdits?: BuildEdits;
  /** Ids of the earlier parts of a split dose, which do not count as a repeat. */
  splitDoseIds?: readonly string[];
  /** The screen's own reasons to ask first, shown in the same confirmation as the guards. */
  extraWarnings?: readonly string[];
}

interface DoseConfirmation {
  /** Returns the warnings to show beside an offered dose. */
  listWarnings: (product: Product, splitDoseIds?: readonly string[]) => DoseWarning[];
  /** Asks first when a guard applies, then logs the dose. Resolves to true once it is stored. */
  confirmDose: (entry: Omit<DoseEntry, 'tubId'>, options?: ConfirmDoseOptions) => Promise<boolean>;
}

/**
 * Every screen that offers a dose for the active tub goes through this hook. `pendingRefillTime` is
 * a refill that the tub does not record yet: the guards ignore the doses and tests before it.
 */
export function useConfirmDose(pendingRefillTime?: Date): DoseConfirmation {
  const account = useAccount();
  const { haptics } = useServices();
  const requestConfirmation = useConfirm();
  const activeTub = useActiveTub();
  const tub = {
    ...activeTub,
    refilledAt: pendingRefillTime?.toISOString() ?? activeTub.refilledAt,
  };
  const guardInput = {
    tub,
    content: useContent(),
    doseRecords: useTubRecords('doses'),
    currentTest: findCurrentTest(useTubRecords('tests'), tub),
    now: useNow(),
  };

  const listWarnings: DoseConfirmation['listWarnings'] = (product, splitDoseIds) =>
    listDoseWarnings({ ...guardInput, product, splitDoseIds });

  const confirmDose: DoseConfirmation['confirmDose'] = async (entry, options) => {
    const guardWarnings = listWarnings(entry.product, options?.splitDoseIds);
    const warnings = [
      ...(options?.extraWarnings ?? []),
      ...guardWarnings.map(({ message }) => message),
    ];
    if (warnings.length > 0) {
      const isConfirmed = await requestConfirmation({
        title: `Add ${entry.product.name} now?`,
        message: warnings.join('\n\n'),
        confirmLabel: 'Add it anyway',
        cancelLabel: 'Not now',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    const isSaved = await awaitSave(
      recordDose(account, { ...entry, tubId: guardInput.tub.id }, options?.buildRelatedEdits),
    );
    if (isSaved) haptics.playSuccess();
    return isSaved;
  };

  return { listWarnings, confirmDose };
}
