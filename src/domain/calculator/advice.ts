import { MIN_PH_FOR_ACID } from '@/domain/plan/highReadings';
import { VERY_HIGH_SANITIZER_PPM } from '@/domain/readings/limits';
import type { MessageResult } from './types';

export function createIncompleteResult(message: string): MessageResult {
  return { type: 'incomplete', title: 'Your dose appears here', message };
}

export function createAdvice(title: string, message: string): MessageResult {
  return { type: 'advice', title, message };
}

export const ON_TARGET_ADVICE = createAdvice(
  'Nothing to add',
  'The reading is already on target. Change the target to see what it would take to move it.',
);

export const LOW_PH_ADVICE = createAdvice(
  'Run the jets and air first',
  `Lowering alkalinity takes acid, which needs a pH of ${MIN_PH_FOR_ACID} or more. Open the cover and run the jets with the air on for 2 hours to lift pH, then retest.`,
);

export const SANITIZER_LIMIT_ADVICE = createAdvice(
  'Add no more',
  `The water is already at ${VERY_HIGH_SANITIZER_PPM} ppm or more, which is as high as a tub should ever go. Leave the cover open and retest tomorrow.`,
);

export const UNREACHABLE_HARDNESS_ADVICE = createAdvice(
  'That target is too low',
  'No product lowers calcium, and tap water usually has 100 ppm or more, so replacing water will not get there. Aim for the ideal range.',
);
