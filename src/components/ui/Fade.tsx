import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface FadeProps {
  position: Pick<ViewStyle, 'top' | 'bottom' | 'height'>;
  /** The fraction of the height from which the page colour is opaque. */
  opaqueFrom?: number;
}

/** Fades scrolled content into the page colour, behind a pinned control. */
export function Fade({ position, opaqueFrom = 1 }: FadeProps): ReactElement {
  const { background } = useTheme();
  return (
    <LinearGradient
      colors={[applyOpacity(background, 0), background]}
      locations={[0, opaqueFrom]}
      style={[styles.fade, position]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
