import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SPRING_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 180,
  transitionTimingFunction: cubicBezier(0.3, 1.5, 0.6, 1),
} as const;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Wide cards look best with a value closer to 1. */
  pressedScale?: number;
}

/** The base of every tappable control. It shrinks while pressed, or dims under reduced motion. */
export function PressableScale({
  style,
  pressedScale = 0.96,
  role = 'button',
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const feedback = isMotionReduced
    ? { opacity: isPressed ? 0.6 : 1 }
    : { ...SPRING_TRANSITION, transform: [{ scale: isPressed ? pressedScale : 1 }] };

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, feedback]}
      {...pressableProps}
    />
  );
}
