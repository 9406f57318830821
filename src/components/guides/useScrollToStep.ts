import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** Leaves the end of the previous step visible above the current one. */
const TOP_OFFSET = 40;

interface StepScrollRefs {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Attach to a view at the very top of the scrolled content. */
  contentRef: RefObject<View | null>;
  /** Attach to the view of the step `stepId`. */
  stepRef: RefObject<View | null>;
}

/** Scrolls the step into view on mount and whenever `stepId` changes. */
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
        scrollRef.current?.scrollTo({ y: Math.max(y - TOP_OFFSET, 0), animated: !isMotionReduced }),
      );
    });
    return () => cancelAnimationFrame(frame);
  }, [stepId, isMotionReduced]);

  return { scrollRef, contentRef, stepRef };
}
