import { createContext, use } from 'react';
import type { TailoringContext } from '@/domain/content/tailoring';
import { findCurrentTest } from '@/domain/tubs/refill';
import type { Tub, WaterTest } from '@/domain/types';
import type { TubRecords } from '@/services/sync/types';
import { selectTubRecords } from '@/stores/selectors';
import { useContent, useSnapshot, useUnits } from './useAccount';

export const ActiveTubContext = createContext<Tub | undefined>(undefined);

export function useActiveTub(): Tub {
  const tub = use(ActiveTubContext);
  if (!tub) throw new Error('useActiveTub was called while the account has no tub');
  return tub;
}

/** Subscribes to one list of the active tub's records. */
export function useTubRecords<Key extends keyof TubRecords>(key: Key): TubRecords[Key] {
  const tubId = useActiveTub().id;
  return useSnapshot((snapshot) => selectTubRecords(snapshot, tubId)[key]);
}

/** Returns the newest test of the active tub, unless the tub was refilled after it. */
export function useCurrentTest(): WaterTest | undefined {
  return findCurrentTest(useTubRecords('tests'), useActiveTub());
}

export function useTailoringContext(): TailoringContext {
  return { tub: useActiveTub(), units: useUnits(), content: useContent() };
}
