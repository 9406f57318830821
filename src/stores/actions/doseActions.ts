import type { Dose } from '@/domain/doses/doseAmount';
import type { DoseRecord } from '@/domain/types';
import { createUpsert } from '@/services/sync/edits';
import type { BuildEdits, Edit, Snapshot } from '@/services/sync/types';
import type { Account } from '@/stores/account';
import { selectTubRecords } from '@/stores/selectors';

export interface DoseEntry extends Dose {
  /** Derive it with `deriveId` when a tick owns the dose, so that ticking twice logs it once. */
  id: string;
  tubId: string;
  source: DoseRecord['source'];
  /** Defaults to the wait of the product. */
  waitMinutes?: number;
}

/**
 * The one action that logs a dose. Screens reach it through `useConfirmDose`. The related edits,
 * such as a tick, are stored atomically with it.
 */
export function recordDose(
  account: Account,
  entry: DoseEntry,
  buildRelatedEdits?: BuildEdits,
): Promise<void> {
  const { id, tubId, product, amount, source, waitMinutes = product.waitMinutes } = entry;
  const addedAt = account.getNow().toISOString();
  return account.commit((snapshot) => [
    createUpsert('doses', {
      id,
      tubId,
      productId: product.id,
      amount,
      unit: product.doseUnit,
      source,
      waitMinutes,
      addedAt,
    }),
    ...(buildRelatedEdits?.(snapshot) ?? []),
  ]);
}

function buildDoseEdits(
  snapshot: Snapshot,
  { id, tubId }: Pick<DoseRecord, 'id' | 'tubId'>,
  changes: Partial<DoseRecord>,
): Edit[] {
  const dose = selectTubRecords(snapshot, tubId).doses.find((candidate) => candidate.id === id);
  return dose ? [createUpsert('doses', { ...dose, ...changes })] : [];
}

/** Commits the related edits even when no dose with this id was logged. */
export function withdrawDose(
  account: Account,
  dose: Pick<DoseRecord, 'id' | 'tubId'>,
  buildRelatedEdits?: BuildEdits,
): Promise<void> {
  const withdrawnAt = account.getNow().toISOString();
  return account.commit((snapshot) => [
    ...buildDoseEdits(snapshot, dose, { withdrawnAt }),
    ...(buildRelatedEdits?.(snapshot) ?? []),
  ]);
}

export function correctDoseAmount(
  account: Account,
  dose: Pick<DoseRecord, 'id' | 'tubId'>,
  amount: number,
): Promise<void> {
  return account.commit((snapshot) => buildDoseEdits(snapshot, dose, { amount }));
}
