import { createStore, type StoreApi } from 'zustand';

export interface ClockState {
  now: Date;
  updateNow: () => void;
}

export function createClockStore(getNow: () => Date): StoreApi<ClockState> {
  return createStore<ClockState>((setState) => ({
    now: getNow(),
    updateNow: () => setState({ now: getNow() }),
  }));
}
