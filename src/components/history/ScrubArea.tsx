import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag scrubs once it passes this distance sideways, unless it first does so vertically. */
const DIRECTION_THRESHOLD = 8;

interface ScrubAreaProps extends ViewProps {
  /** Called with the position of a tap, and throughout a sideways drag. */
  onScrub: (x: number) => void;
  children: ReactNode;
}

/** Leaves vertical drags to the enclosing list. */
export function ScrubArea({ onScrub, ...viewProps }: ScrubAreaProps): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onUpdate((event) => onScrub(event.x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DIRECTION_THRESHOLD)
    .onStart((event) => onScrub(event.x));
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
