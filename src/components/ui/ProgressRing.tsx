import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle as ProgressCircle } from 'react-native-progress';
import { ACCENT, applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';

interface RingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size: number;
  thickness: number;
  isOnAccent?: boolean;
  children: ReactNode;
}

export function Ring({
  progress,
  label,
  size,
  thickness,
  isOnAccent = false,
  children,
}: RingProps): ReactElement {
  const theme = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={{ width: size, height: size }}>
      {/* With `animated`, the circle shows 0% at mount. */}
      <ProgressCircle
        animated={false}
        progress={progress}
        size={size}
        thickness={thickness}
        borderWidth={0}
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={isOnAccent ? ACCENT.text : theme.tones.accent.mark}
        unfilledColor={isOnAccent ? applyOpacity(ACCENT.text, 0.14) : theme.track}
      />
      <View style={styles.center}>{children}</View>
    </View>
  );
}

interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
}

export function ProgressRing({ doneCount, totalCount }: ProgressRingProps): ReactElement {
  return (
    <Ring
      progress={totalCount === 0 ? 0 : doneCount / totalCount}
      label={`${doneCount} of ${totalCount} done`}
      size={48}
      thickness={4.5}
    >
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={1}
      >{`${doneCount}/${totalCount}`}</AppText>
    </Ring>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
