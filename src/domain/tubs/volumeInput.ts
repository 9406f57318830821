import { formatNumber } from '@/domain/format/numbers';
import { parseNumberInput } from '@/domain/format/parseNumberInput';
import { convertFromLitres, convertToLitres, VOLUME_UNIT_LABELS } from '@/domain/format/units';
import type { Units } from '@/domain/types';
import { roundToTenth } from '../readings/parameters';
import { MAX_VOLUME_LITRES, MIN_VOLUME_LITRES } from './limits';

/** The state of the volume field. `text` is rounded for display, so it is never converted back. */
export interface VolumeInput {
  text: string;
  units: Units;
  /** NaN when `text` is empty or not a number. */
  litres: number;
}

export function isVolumeAccepted(litres: number): boolean {
  return litres >= MIN_VOLUME_LITRES && litres <= MAX_VOLUME_LITRES;
}

export function createVolumeInput(litres: number, units: Units): VolumeInput {
  return { text: formatNumber(Math.round(convertFromLitres(litres, units))), units, litres };
}

export function parseVolumeInput(text: string, units: Units): VolumeInput {
  const litres = convertToLitres(parseNumberInput(text) ?? NaN, units);
  return { text, units, litres: roundToTenth(litres) };
}

/** Converts an accepted volume. Other text is kept, since it was probably typed in `units`. */
export function changeVolumeUnits(volume: VolumeInput, units: Units): VolumeInput {
  if (units === volume.units) return volume;
  return isVolumeAccepted(volume.litres)
    ? createVolumeInput(volume.litres, units)
    : parseVolumeInput(volume.text, units);
}

/** Rounds the limits inwards, so that both figures in the message are accepted. */
export function describeVolumeLimits(units: Units): string {
  const minVolume = Math.ceil(convertFromLitres(MIN_VOLUME_LITRES, units));
  const maxVolume = Math.floor(convertFromLitres(MAX_VOLUME_LITRES, units));
  return `Volume must be ${minVolume}–${maxVolume} ${VOLUME_UNIT_LABELS[units]}`;
}

export function findVolumeError({ text, units, litres }: VolumeInput): string | undefined {
  if (text.trim() === '') return 'Enter how much water the tub holds';
  if (Number.isNaN(litres)) return 'Volume must be a number';
  return isVolumeAccepted(litres) ? undefined : describeVolumeLimits(units);
}
