import type { IconName } from '@/components/ui';
import type { Verdict } from '@/domain/verdict/getVerdict';
import type { Tone } from '@/theme/colors';

export const VERDICT_BADGES: Record<
  Verdict['answer'],
  { label: string; tone: Tone; icon: IconName }
> = {
  stayOut: { label: 'Stay out', tone: 'red', icon: 'hand-left' },
  wait: { label: 'Wait', tone: 'amber', icon: 'hourglass' },
  testFirst: { label: 'Test first', tone: 'accent', icon: 'flask' },
  notYet: { label: 'Not yet', tone: 'amber', icon: 'time' },
  goodToGo: { label: 'Good to go', tone: 'green', icon: 'checkmark-circle' },
};
