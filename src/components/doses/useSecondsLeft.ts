import { useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';

const TICK_MS = 1000;

/** Counts down to a stored deadline, and updates `useNow` when it passes. */
export function useSecondsLeft(deadline: Date): number {
  const { clockStore } = useRuntime();
  const [nowMs, setNowMs] = useState(Date.now);
  const deadlineMs = deadline.getTime();

  useEffect(() => {
    const timer = setInterval(() => {
      setNowMs(Date.now());
      if (Date.now() >= deadlineMs) clockStore.getState().updateNow();
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [clockStore, deadlineMs]);

  return Math.max(0, Math.floor((deadlineMs - nowMs) / TICK_MS));
}
