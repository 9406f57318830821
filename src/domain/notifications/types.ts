import type { ActionPlan, DoseRecord, PlanStep, Tub, WaterTest } from '@/domain/types';

/** A tub with its records. Tests, plans and doses are sorted newest first. */
export interface TubHistory {
  tub: Tub;
  tests: readonly WaterTest[];
  plans: readonly ActionPlan[];
  steps: readonly PlanStep[];
  doses: readonly DoseRecord[];
}

export interface NotificationTarget {
  screen: 'Weekly' | 'Home';
  tubId?: string;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** `day` 0 is Sunday and `time` is HH:mm. */
  trigger: { type: 'weekly'; day: number; time: string } | { type: 'date'; date: Date };
}
