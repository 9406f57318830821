import { useState } from 'react';
import { showToast } from '@/services/feedback/toast';
import { buildHistoryFile } from '@/stores/actions/historyActions';
import { useAccount, useContent } from './useAccount';
import { useActiveTub } from './useActiveTub';
import { useServices } from './useRuntime';

const LOAD_FAILURE_MESSAGE = "Your older tests couldn't be opened. Please try again.";
const EXPORT_FAILURE_MESSAGE = "Your history couldn't be shared. Please try again.";

export interface AsyncTask<Args extends unknown[] = []> {
  isPending: boolean;
  run: (...args: Args) => Promise<void>;
}

/** Tracks whether a call of `task` is in flight, and shows `failureMessage` when one rejects. */
function useAsyncTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
  failureMessage: string,
): AsyncTask<Args> {
  const [pendingCount, setPendingCount] = useState(0);

  async function run(...args: Args): Promise<void> {
    setPendingCount((count) => count + 1);
    await task(...args).catch(() => showToast(failureMessage, 'error'));
    setPendingCount((count) => count - 1);
  }

  return { isPending: pendingCount > 0, run };
}

/** Loads the next few older months of the active tub. */
export function useLoadOlderRecords(): AsyncTask {
  const account = useAccount();
  const tubId = useActiveTub().id;
  return useAsyncTask(() => account.loadOlderRecords(tubId), LOAD_FAILURE_MESSAGE);
}

/** Loads the records of the active tub from `start` on, or all of them for undefined. */
export function useLoadRecordsSince(): AsyncTask<[start: Date | undefined]> {
  const account = useAccount();
  const tubId = useActiveTub().id;
  return useAsyncTask((start) => account.loadRecordsSince(tubId, start), LOAD_FAILURE_MESSAGE);
}

/** Shares the whole history of the active tub as a CSV file. */
export function useExportHistory(): AsyncTask {
  const account = useAccount();
  const tub = useActiveTub();
  const content = useContent();
  const services = useServices();
  return useAsyncTask(
    async () => services.shareFile(await buildHistoryFile(account, tub, content)),
    EXPORT_FAILURE_MESSAGE,
  );
}
