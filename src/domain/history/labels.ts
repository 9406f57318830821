import { findProduct, type Catalogue } from '@/domain/content/catalogue';
import type { ActionPlan, DoseRecord } from '@/domain/types';

export type PlanDisplayStatus = ActionPlan['status'] | 'balanced' | 'balancedSoFar';

export const PLAN_STATUS_LABELS: Record<PlanDisplayStatus, string> = {
  open: 'Plan open',
  completed: 'Completed',
  superseded: 'Superseded',
  balanced: 'Balanced',
  balancedSoFar: 'Balanced so far',
};

export const DOSE_SOURCE_LABELS: Record<DoseRecord['source'], string> = {
  plan: 'Action plan',
  weekly: 'Weekly plan',
  problem: 'Problem solver',
  guide: 'Guide',
  calculator: 'Dose calculator',
};

/** A plan that had nothing to correct shows its outcome, whatever its status. */
export function getPlanDisplayStatus(plan: ActionPlan): PlanDisplayStatus {
  return plan.outcome === 'needsBalancing' ? plan.status : plan.outcome;
}

export function getDoseProductName(dose: DoseRecord, catalogue: Catalogue): string {
  return findProduct(catalogue, dose.productId)?.name ?? 'Discontinued product';
}
