import { getEditedRefilledAt } from '@/domain/tubs/refill';
import type { Tub, Units } from '@/domain/types';
import { createDeletion, createUpsert } from '@/services/sync/edits';
import type { Edit, Snapshot } from '@/services/sync/types';
import type { Account } from '@/stores/account';
import { selectTub } from '@/stores/selectors';
import { updateSettings } from './settingsActions';

type TubFields = Omit<Tub, 'id' | 'createdAt' | 'updatedAt'>;

export function setActiveTub(account: Account, tubId: string): Promise<void> {
  return account.deviceStore.saveState(() => ({ activeTubId: tubId }));
}

/** The tub is stored by now. Reporting a failed save here would invite a duplicate. */
async function activateSavedTub(account: Account, tubId: string): Promise<void> {
  await Promise.allSettled([setActiveTub(account, tubId)]);
}

/** Creates the tub and makes it the active one. */
export async function createTub(account: Account, fields: TubFields): Promise<void> {
  const id = account.createId();
  await account.commit(() => [
    createUpsert('tubs', { ...fields, id, createdAt: account.getNow().toISOString() }),
  ]);
  await activateSavedTub(account, id);
}

/** The unit in which the user gave the first volume becomes the unit of the account. */
export async function createFirstTub(
  account: Account,
  fields: TubFields,
  units: Units,
): Promise<void> {
  if (account.recordStore.getState().settings?.units !== units) {
    await updateSettings(account, { units });
  }
  await createTub(account, fields);
}

export function buildTubEdits(
  snapshot: Snapshot,
  tubId: string,
  changes: Partial<TubFields>,
): Edit[] {
  const tub = selectTub(snapshot, tubId);
  return tub ? [createUpsert('tubs', { ...tub, ...changes })] : [];
}

/** A changed `fillDate` also updates `refilledAt`. */
export function updateTub(
  account: Account,
  tubId: string,
  changes: Partial<TubFields>,
): Promise<void> {
  return account.commit((snapshot) => {
    const tub = selectTub(snapshot, tubId);
    const { fillDate } = changes;
    if (!tub || !fillDate || fillDate === tub.fillDate) {
      return buildTubEdits(snapshot, tubId, changes);
    }
    const refilledAt = getEditedRefilledAt(tub, fillDate, account.getNow());
    return buildTubEdits(snapshot, tubId, { refilledAt, ...changes });
  });
}

export async function updateAndActivateTub(
  account: Account,
  tubId: string,
  changes: Partial<TubFields>,
): Promise<void> {
  await updateTub(account, tubId, changes);
  await activateSavedTub(account, tubId);
}

export function deleteTub(account: Account, tubId: string): Promise<void> {
  return account.commit(() => [createDeletion('tubs', tubId, tubId)]);
}
