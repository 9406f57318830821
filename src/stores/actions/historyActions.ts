import { formatCalendarDate } from '@/domain/format/dates';
import type { Catalogue } from '@/domain/content/catalogue';
import { buildHistoryCsv } from '@/domain/history/historyCsv';
import type { Tub, WaterTest } from '@/domain/types';
import type { SharedFile } from '@/services/platform/types';
import { createDeletion } from '@/services/sync/edits';
import type { Account } from '@/stores/account';
import { selectTubRecords } from '@/stores/selectors';

/** The deletion cascades to the test's plans and steps. Logged doses remain. */
export function deleteWaterTest(account: Account, test: WaterTest): Promise<void> {
  return account.commit(() => [createDeletion('tests', test.id, test.tubId)]);
}

/** Loads every stored month of `tub` and returns its tests and doses as a CSV file. */
export async function buildHistoryFile(
  account: Account,
  tub: Tub,
  catalogue: Catalogue,
): Promise<SharedFile> {
  await account.loadRecordsSince(tub.id);
  const { tests, doses } = selectTubRecords(account.recordStore.getState(), tub.id);
  return {
    name: `evenwater-history-${formatCalendarDate(account.getNow())}.csv`,
    mimeType: 'text/csv',
    text: buildHistoryCsv({ tub, tests, doses, catalogue }),
  };
}
