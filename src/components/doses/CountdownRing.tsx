import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';
import { AppText, Ring } from '@/components/ui';
import { formatDuration } from '@/domain/format/dates';
import type { Wait } from '@/domain/plan/planProgress';
import { useSecondsLeft } from './useSecondsLeft';

const SIZES = {
  small: { size: 76, thickness: 6, variant: 'display17' },
  large: { size: 124, thickness: 9, variant: 'display26' },
} as const;

/** Formats "29:05" below an hour and "23h 05" above. */
function formatCountdown(totalSeconds: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const totalMinutes = Math.floor(totalSeconds / 60);
  if (totalMinutes < 60) return `${totalMinutes}:${padDigits(totalSeconds % 60)}`;
  return `${Math.floor(totalMinutes / 60)}h ${padDigits(totalMinutes % 60)}`;
}

interface CountdownRingProps {
  wait: Wait;
  size: keyof typeof SIZES;
}

/** The time left of a wait, for use on an AccentCard. */
export function CountdownRing({ wait, size }: CountdownRingProps): ReactElement {
  const secondsLeft = useSecondsLeft(wait.end);
  const { variant, ...dimensions } = SIZES[size];
  return (
    <Ring
      {...dimensions}
      isOnAccent
      progress={secondsLeft / differenceInSeconds(wait.end, wait.start)}
      label={`${formatDuration(Math.ceil(secondsLeft / 60))} left`}
    >
      <AppText
        variant={variant}
        color="onAccent"
        maxFontSizeMultiplier={1}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatCountdown(secondsLeft)}
      </AppText>
    </Ring>
  );
}
