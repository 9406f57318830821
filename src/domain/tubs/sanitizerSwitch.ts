import type { Sanitizer } from '@/domain/types';

export function describeSanitizerSwitch(newSanitizer: Sanitizer): string {
  const oldSanitizer: Sanitizer = newSanitizer === 'chlorine' ? 'bromine' : 'chlorine';
  return `Drain and refill before you add any ${newSanitizer}. Never reuse a feeder or floating dispenser that held ${oldSanitizer}: the two can react violently. Your old tests keep their readings.`;
}
