import type { ReactElement } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { Column } from './Layout';

const PULSE_ANIMATION = {
  animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.45 } }),
  animationDuration: 900,
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;

interface SkeletonProps {
  label: string;
  /** The heights of the cards that are loading. */
  heights: readonly number[];
}

export function Skeleton({ label, heights }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={label}>
      {heights.map((height, index) => (
        <Animated.View
          key={index}
          style={[styles.block, { height }, !isMotionReduced && PULSE_ANIMATION]}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((theme) => ({
  block: { borderRadius: RADIUS.lg, backgroundColor: theme.isDark ? theme.card : theme.track },
}));
