import { formatCount } from '@/domain/format/numbers';
import { formatVolume } from '@/domain/format/units';
import { isVolumeAccepted, type VolumeInput } from './volumeInput';

const MIN_TYPICAL_LITRES_PER_SEAT = 100;
const MAX_TYPICAL_LITRES_PER_SEAT = 600;

/** Returns advice when the volume is atypical for `seatCount`. It never blocks a save. */
export function findSeatWarning(
  { litres, units }: Pick<VolumeInput, 'litres' | 'units'>,
  seatCount: number,
): string | undefined {
  if (seatCount === 0 || !isVolumeAccepted(litres)) return undefined;

  const volumeText = formatVolume(litres, units);
  const seatsText = formatCount(seatCount, 'seat');
  if (litres / seatCount < MIN_TYPICAL_LITRES_PER_SEAT) {
    return `${volumeText} is very little water for ${seatsText}. Check the figure, and whether it is in litres or gallons.`;
  }
  if (litres / seatCount > MAX_TYPICAL_LITRES_PER_SEAT) {
    return `${volumeText} is a lot of water for ${seatsText}. Measuring the outside of the tub can double the figure, and every dose with it.`;
  }
  return undefined;
}
