import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

/** Two identical periods, so that moving by half the width loops without a seam. */
const WAVE_PATH = 'M0 12 Q25 0 50 12 T100 12 T150 12 T200 12 V60 H0 Z';

const DRIFT_KEYFRAMES = css.keyframes({
  from: { transform: [{ translateX: '0%' }] },
  to: { transform: [{ translateX: '-50%' }] },
});

interface WaveProps {
  color: string;
  height: number;
  periodMs: number;
  isReversed?: boolean;
}

/** A wave that drifts along the bottom edge of its parent. */
export function Wave({ color, height, periodMs, isReversed = false }: WaveProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: DRIFT_KEYFRAMES,
    animationDuration: periodMs,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
    animationDirection: isReversed ? 'reverse' : 'normal',
  } as const;
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.wave,
        { height, left: isReversed ? '-30%' : 0 },
        !isMotionReduced && animation,
      ]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 200 60" preserveAspectRatio="none">
        <Path d={WAVE_PATH} fill={color} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wave: { position: 'absolute', bottom: 0, width: '260%', pointerEvents: 'none' },
});
