import type { WaterState } from '@/domain/doses/waterState';
import { buildTub, NOW } from './fixtures';
import { seedContent } from './seedContent';

/** Defaults to an untested 1,500 L chlorine tub without doses. */
export function buildWaterState(overrides: Partial<WaterState> = {}): WaterState {
  return {
    tub: buildTub(),
    content: seedContent,
    currentTest: undefined,
    doseRecords: [],
    now: NOW,
    ...overrides,
  };
}
