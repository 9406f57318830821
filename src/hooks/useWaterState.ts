import type { WaterState } from '@/domain/doses/waterState';
import { useContent } from './useAccount';
import { useActiveTub, useCurrentTest, useTubRecords } from './useActiveTub';
import { useNow } from './useRuntime';

export function useWaterState(): WaterState {
  return {
    tub: useActiveTub(),
    content: useContent(),
    currentTest: useCurrentTest(),
    doseRecords: useTubRecords('doses'),
    now: useNow(),
  };
}
