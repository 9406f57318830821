import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/theme/metrics';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...layoutProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
