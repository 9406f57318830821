import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useAccount } from './useAccount';
import { useOnForeground } from './useOnForeground';
import { useRuntime } from './useRuntime';

/** Keeps `useNow` current. Timers pause in the background, so it also updates on foreground. */
export function useClockUpdates(): void {
  const { updateNow } = useRuntime().clockStore.getState();
  const { recordStore } = useAccount();

  useOnForeground(updateNow);

  // A record that was just saved must not lie in the future of `now`.
  useEffect(() => recordStore.subscribe(updateNow), [recordStore, updateNow]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateEachMinute(): void {
      updateNow();
      timer = setTimeout(
        updateEachMinute,
        millisecondsInMinute - (Date.now() % millisecondsInMinute),
      );
    }
    updateEachMinute();
    return () => clearTimeout(timer);
  }, [updateNow]);
}
