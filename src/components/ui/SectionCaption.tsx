import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';

export function SectionCaption({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="overline" color="secondary" role="heading" style={styles.caption}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
