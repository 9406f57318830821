import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { ACCENT, applyOpacity } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

const BUBBLES = [
  { left: '8%', size: 14, delayMs: 0 },
  { left: '19%', size: 24, delayMs: 350 },
  { left: '33%', size: 10, delayMs: 700 },
  { left: '62%', size: 12, delayMs: 150 },
  { left: '74%', size: 28, delayMs: 550 },
  { left: '88%', size: 16, delayMs: 250 },
] as const;

const RISE_ANIMATION = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ translateY: 0 }] },
    '20%': { opacity: 1 },
    to: { opacity: 0, transform: [{ translateY: -190 }] },
  }),
  animationDuration: 2000,
  animationIterationCount: 2,
  animationTimingFunction: 'ease-out',
} as const;

/** A short animation of bubbles that rise over the parent view. */
export function Bubbles(): ReactElement | null {
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={styles.layer}>
      {BUBBLES.map(({ left, size, delayMs }) => (
        <Animated.View
          key={left}
          style={[
            styles.bubble,
            RISE_ANIMATION,
            { left, width: size, height: size, animationDelay: delayMs },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  bubble: {
    position: 'absolute',
    bottom: 8,
    opacity: 0,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: ACCENT.highlight,
    backgroundColor: applyOpacity(ACCENT.highlight, 0.3),
  },
});
