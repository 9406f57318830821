import type { ReadingContext } from '@/domain/doses/readingGuards';
import type { DosedTub } from '@/domain/doses/doseAmount';
import type { PlanStep } from '@/domain/types';

/** A step before it is numbered and stored. */
export type StepDraft = Pick<
  PlanStep,
  | 'kind'
  | 'title'
  | 'instruction'
  | 'productId'
  | 'amount'
  | 'unit'
  | 'parameter'
  | 'fromValue'
  | 'toValue'
  | 'waitMinutes'
>;

export interface PlanContext extends ReadingContext {
  tub: DosedTub;
}
