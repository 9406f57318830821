import Toast from 'react-native-toast-message';
import { announceOnIos } from './announceOnIos';

const MIN_VISIBLE_MS = 3000;
const VISIBLE_MS_PER_CHARACTER = 70;

export const SAVE_FAILURE_MESSAGE =
  "That couldn't be saved. Free up some space on your phone and try again.";

/** An open Sheet covers the toast. */
export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  announceOnIos(message);
  Toast.show({
    type,
    text1: message,
    visibilityTime: Math.max(MIN_VISIBLE_MS, message.length * VISIBLE_MS_PER_CHARACTER),
  });
}

/** Awaits a local write and tells the user when it fails. Resolves to true on success. */
export async function awaitSave(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showToast(SAVE_FAILURE_MESSAGE, 'error');
    return false;
  }
}
