import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ACCENT } from '@/theme/colors';

/** Fills its parent with the glossy accent. The parent clips it with `overflow: 'hidden'`. */
export function Gloss(): ReactElement {
  return (
    <LinearGradient
      colors={[ACCENT.gloss, ACCENT.fill]}
      locations={[0, 0.75]}
      start={{ x: 0.48, y: 0 }}
      end={{ x: 0.52, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
