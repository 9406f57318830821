import { findProduct, isProductForSanitizer } from '@/domain/content/catalogue';
import { tailorText } from '@/domain/content/tailoring';
import { calculateAmount } from '@/domain/doses/doseAmount';
import type { CareStep } from '@/domain/types';
import { findCompletedAt, getWeeklyDoseId } from './completions';
import { listHolds } from './holds';
import type { WeeklyCareStep, WeeklyPlan, WeeklyPlanInput } from './types';
import { listWeeklyTasks } from './weeklyTasks';
import { getWeekStart } from './weeks';

function buildCareStep(careStep: CareStep, input: WeeklyPlanInput): WeeklyCareStep {
  const { tub, content, completions, doseRecords, weekStart, now } = input;
  const step = {
    ...careStep,
    summary: tailorText(careStep.summary, input),
    steps: careStep.steps.map((text) => tailorText(text, input)),
    holds: [],
  };
  const completedAt = findCompletedAt(completions, step.id, weekStart);
  const product = findProduct(content, step.productId);
  if (!product) return { ...step, completedAt };

  const doseId = getWeeklyDoseId({ tubId: tub.id, taskId: step.id, weekStart });
  const loggedDose = doseRecords.find((dose) => dose.id === doseId);
  // A dose that was withdrawn on another screen unticks its step.
  if (completedAt && !loggedDose?.withdrawnAt) {
    return { ...step, completedAt, dose: loggedDose && { product, amount: loggedDose.amount } };
  }
  if (weekStart !== getWeekStart(now)) return step;
  return {
    ...step,
    dose: { product, amount: calculateAmount(product, tub) },
    holds: listHolds(step.holdRules, product, input),
  };
}

function isStepForTub(step: CareStep, { content, tub }: WeeklyPlanInput): boolean {
  const product = findProduct(content, step.productId);
  return !product || isProductForSanitizer(product, tub.sanitizer);
}

export function buildWeeklyPlan(input: WeeklyPlanInput): WeeklyPlan {
  const careSteps = input.content.careSteps
    .filter((step) => isStepForTub(step, input))
    .map((step, index) => buildCareStep({ ...step, title: `${index + 1} · ${step.title}` }, input));
  const tasks = listWeeklyTasks(input);
  const items = [...careSteps, ...tasks];
  const heldCount = careSteps.filter((step) => step.holds.length > 0).length;
  return {
    careSteps,
    tasks,
    heldCount,
    doneCount: items.filter((item) => item.completedAt).length,
    totalCount: items.length - heldCount,
  };
}
