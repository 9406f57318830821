import { startOfDay } from 'date-fns/startOfDay';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { PlatformServices } from '@/services/platform/types';
import type { Runtime } from '@/stores/runtime';
import type { SessionState } from '@/stores/sessionStore';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): PlatformServices {
  return useRuntime().services;
}

export function useSession<Selected>(select: (state: SessionState) => Selected): Selected {
  return useStore(useRuntime().sessionStore, select);
}

/** Updates each minute, on foreground and after each save. */
export function useNow(): Date {
  return useStore(useRuntime().clockStore, (state) => state.now);
}

/** Returns local midnight. Use it for day labels, which need no re-render after each save. */
export function useToday(): Date {
  const midnightMs = useStore(useRuntime().clockStore, (state) => startOfDay(state.now).getTime());
  return new Date(midnightMs);
}
