import { formatVolume } from '@/domain/format/units';
import { SANITIZER_LABELS } from '@/domain/readings/parameters';
import type { Tub, Units } from '@/domain/types';

/** Formats "1,500 L · Chlorine". */
export function describeTub(tub: Pick<Tub, 'volumeLitres' | 'sanitizer'>, units: Units): string {
  return `${formatVolume(tub.volumeLitres, units)} · ${SANITIZER_LABELS[tub.sanitizer]}`;
}
