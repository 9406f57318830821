import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

interface StepScrollRefs {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Attach to the first view of the scrolled content, which contains the steps. */
  contentRef: RefObject<View | null>;
  /** Attach to the view of the step `stepId`. */
  stepRef: RefObject<View | null>;
}

/** Scrolls the step to the top on mount and whenever `stepId` changes. */
export function useScrollToStep(stepId: string | undefined): StepScrollRefs {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const stepRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // The next frame has the layout in which the previous step is collapsed.
    const frame = requestAnimationFrame(() => {
      if (!contentRef.current) return;
      stepRef.current?.measureLayout(contentRef.current, (_, y) =>
        scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
      );
    });
    return () => cancelAnimationFrame(frame);
  }, [stepId, isMotionReduced]);

  return { scrollRef, contentRef, stepRef };
}
