import { PRODUCT_IDS } from '@/domain/content/catalogue';
import { isBleachedZero, isSanitizerVeryHigh } from '@/domain/doses/readingGuards';
import { MAX_PH_DOSE_COUNT } from '@/domain/doses/splitDose';
import { assessReading } from '@/domain/readings/assessReading';
import { buildHighAlkalinitySteps, buildHighCalciumStep } from './highReadings';
import { createCorrectionSteps, createNoteStep } from './stepDrafts';
import type { PlanContext, StepDraft } from './types';

export function buildAlkalinitySteps(context: PlanContext): StepDraft[] {
  const reading = assessReading(context.test, 'totalAlkalinity', context.content);
  if (reading?.level === 'low')
    return createCorrectionSteps(PRODUCT_IDS.alkalinityUp, reading, context);
  if (reading?.level === 'high') return buildHighAlkalinitySteps(reading, context);
  return [];
}

function findPhDeferralReason(context: PlanContext): string | undefined {
  if (isBleachedZero(context)) {
    return `Your ${context.sanitizer} may really be very high, which makes the pH reading unreliable.`;
  }
  if (isSanitizerVeryHigh(context)) {
    return `Very high ${context.sanitizer} makes the pH reading unreliable, so a dose based on it could be wrong.`;
  }
  if (assessReading(context.test, 'totalAlkalinity', context.content)?.level === 'high') {
    return 'Working on alkalinity moves pH too. Your next test will show whether it still needs a dose.';
  }
  if (buildAlkalinitySteps(context).length > 1) {
    return 'This much Alkalinity Up lifts pH too. Your next test will show whether it still needs a dose.';
  }
  return undefined;
}

export function buildPhSteps(context: PlanContext): StepDraft[] {
  const reading = assessReading(context.test, 'ph', context.content);
  if (!reading || reading.level === 'ideal') return [];

  const deferralReason = findPhDeferralReason(context);
  if (deferralReason) return [createNoteStep('ph', 'Leave pH for now', deferralReason)];

  const productId = reading.level === 'low' ? PRODUCT_IDS.phUp : PRODUCT_IDS.phDown;
  return createCorrectionSteps(productId, reading, context, MAX_PH_DOSE_COUNT);
}

export function buildCalciumSteps(context: PlanContext): StepDraft[] {
  const reading = assessReading(context.test, 'calciumHardness', context.content);
  if (reading?.level === 'low')
    return createCorrectionSteps(PRODUCT_IDS.calciumUp, reading, context);
  if (reading?.level === 'high') return [buildHighCalciumStep(reading)];
  return [];
}
