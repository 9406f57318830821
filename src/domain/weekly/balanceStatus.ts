import { type Catalogue } from '@/domain/content/catalogue';
import type { Dose } from '@/domain/doses/doseAmount';
import { formatCount } from '@/domain/format/numbers';
import { findOutdatedReason } from '@/domain/plan/findOutdatedReason';
import { findPlanForTest } from '@/domain/plan/findSupersededPlans';
import { listPlanSteps, listRemainingSteps } from '@/domain/plan/planProgress';
import type { ActionPlan, DoseRecord, PlanStep, Product, Tub, WaterTest } from '@/domain/types';
import { findStepDose } from '../plan/describeStep';
import { getWeekStart } from './weeks';

/** A plan's shock replaces its sanitizer step. */
const SANITIZER_KINDS: readonly Product['kind'][] = ['chlorine', 'bromine', 'shock'];

const OUTCOME_SUMMARIES: Record<ActionPlan['outcome'], string> = {
  balanced: 'Water balanced, nothing to add',
  balancedSoFar: 'Balanced so far',
  needsBalancing: 'Your plan is done',
};

interface BalanceInput {
  tub: Tub;
  content: Catalogue;
  /** The newest test since the last refill. */
  currentTest: WaterTest | undefined;
  plans: readonly ActionPlan[];
  planSteps: readonly PlanStep[];
  doseRecords: readonly DoseRecord[];
  now: Date;
}

export interface BalanceStatus {
  planId: string;
  summary: string;
  /** One of the plan's equal sanitizer doses. Absent once the plan is outdated. */
  dose?: Dose;
  hasPendingSteps: boolean;
}

function findSanitizerDose(step: PlanStep, content: Catalogue): Dose | undefined {
  const dose = findStepDose(step, content);
  return dose && SANITIZER_KINDS.includes(dose.product.kind) ? dose : undefined;
}

/** Describes the stored plan of this week's test. Returns undefined when a test is needed. */
export function getBalanceStatus(input: BalanceInput): BalanceStatus | undefined {
  const { currentTest, now } = input;
  if (!currentTest || getWeekStart(new Date(currentTest.testedAt)) !== getWeekStart(now)) return;
  const plan = findPlanForTest(input.plans, currentTest.id);
  // Deleting the newest test leaves an earlier one whose plan is already superseded.
  if (!plan || plan.status === 'superseded') return;

  const planSteps = listPlanSteps(input.planSteps, plan.id);
  const pendingSteps = plan.status === 'open' ? listRemainingSteps(planSteps) : [];
  const status = { planId: plan.id, hasPendingSteps: pendingSteps.length > 0 };
  if (!status.hasPendingSteps) return { ...status, summary: OUTCOME_SUMMARIES[plan.outcome] };

  if (findOutdatedReason({ ...input, test: currentTest, planSteps })) {
    return { ...status, summary: 'Retest before you add more' };
  }

  const doses = pendingSteps.flatMap((step) => findSanitizerDose(step, input.content) ?? []);
  const [dose] = doses;
  const doseSummary = dose && `${dose.product.name}${doses.length > 1 ? ` × ${doses.length}` : ''}`;
  const progressSummary = `${formatCount(pendingSteps.length, 'step')} left in your plan`;
  return { ...status, dose, summary: [doseSummary, progressSummary].filter(Boolean).join(' · ') };
}
