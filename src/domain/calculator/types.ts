import type { SplitDose } from '@/domain/doses/splitDose';
import type { Parameter, Product } from '@/domain/types';

/** Combined chlorine is derived from two readings, so it cannot be given a target. */
export type AdjustableParameter = Exclude<Parameter, 'combinedChlorine'>;

export type CalculatorSubject =
  { mode: 'reading'; parameter: AdjustableParameter } | { mode: 'product'; product: Product };

/** The parsed fields of the form. An empty field is undefined. */
export interface CalculatorInput {
  currentValue?: number;
  targetValue?: number;
  /** Unsigned: the product gives the direction. */
  change?: number;
  /** Only lowering alkalinity uses it. */
  ph?: number;
}

export interface DoseResult {
  type: 'dose';
  dose: SplitDose;
  /** The reading before and after each dose. Empty when the current value is unknown. */
  readingChanges: string[];
  cautions: string[];
}

/** `advice` explains why no product applies. `incomplete` names the missing input. */
export interface MessageResult {
  type: 'advice' | 'incomplete';
  title: string;
  message: string;
}

export type CalculatorResult = DoseResult | MessageResult;
