import { PRODUCT_IDS, type Catalogue } from '@/domain/content/catalogue';
import type { DosedTub } from '@/domain/doses/doseAmount';
import type { LoggedDose } from '@/domain/doses/doseLog';
import { getSanitizerParameter } from '@/domain/readings/parameters';
import type { ActionPlan, PlanStep, Tub } from '@/domain/types';
import { buildAlkalinitySteps, buildCalciumSteps, buildPhSteps } from './balanceSteps';
import { buildSanitizerSteps } from './sanitizerSteps';
import { MIN_WAIT_MINUTES } from './stepDrafts';
import type { PlanContext, StepDraft } from './types';

const RETEST_STEP: StepDraft = {
  kind: 'retest',
  title: 'Retest',
  instruction:
    'Test again to see where the water has settled. Your next plan carries on from there.',
  waitMinutes: MIN_WAIT_MINUTES,
};

interface ActionPlanInput {
  tub: DosedTub & Pick<Tub, 'sanitizer'>;
  test: PlanContext['test'];
  content: Catalogue;
  /** The doses added to the water that was tested. */
  doseRecords?: readonly LoggedDose[];
}

interface BuiltPlan {
  outcome: ActionPlan['outcome'];
  steps: (StepDraft & Pick<PlanStep, 'order' | 'done'>)[];
}

/** A reading is settled only by one dose. Acid for high alkalinity is one round of several. */
function needsRetest(steps: readonly StepDraft[]): boolean {
  return (
    steps.length > 1 ||
    steps.some((step) => step.kind !== 'dose' || step.productId === PRODUCT_IDS.alkalinityDown)
  );
}

export function buildActionPlan({
  tub,
  test,
  content,
  doseRecords = [],
}: ActionPlanInput): BuiltPlan {
  const context: PlanContext = { tub, sanitizer: tub.sanitizer, test, content, doseRecords };
  const stepsByReading = [
    buildAlkalinitySteps(context),
    buildPhSteps(context),
    buildCalciumSteps(context),
    buildSanitizerSteps(context),
  ];
  const drafts = [
    ...stepsByReading.flat(),
    ...(stepsByReading.some(needsRetest) ? [RETEST_STEP] : []),
  ];
  const steps = drafts.map((draft, index) => ({ ...draft, order: index + 1, done: false }));

  if (steps.length > 0) return { outcome: 'needsBalancing', steps };
  const hasSanitizerReading = test[getSanitizerParameter(tub.sanitizer)] !== undefined;
  return { outcome: hasSanitizerReading ? 'balanced' : 'balancedSoFar', steps };
}
