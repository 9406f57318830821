import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENT, applyOpacity } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Wave } from './Wave';

interface AccentCardProps {
  children: ReactNode;
  testID?: string;
}

/** The one highlighted card of a screen. Its content uses the `onAccent` colours and variants. */
export function AccentCard({ children, testID }: AccentCardProps): ReactElement {
  return (
    <View testID={testID} style={styles.card}>
      <View style={styles.backdrop}>
        <LinearGradient
          colors={[ACCENT.gloss, ACCENT.fill]}
          locations={[0, 0.5]}
          start={{ x: 1, y: 0 }}
          end={{ x: 0, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <Wave color={applyOpacity(ACCENT.highlight, 0.22)} height={78} periodMs={14_000} />
        <Wave color={ACCENT.wash} height={52} periodMs={20_000} isReversed />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: ACCENT.fill,
    borderRadius: RADIUS.xl,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  backdrop: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.xl, overflow: 'hidden' },
});
