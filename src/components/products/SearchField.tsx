import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconButton } from '@/components/ui';
import { InputFrame } from '@/components/ui/InputFrame';
import { PAGE_MARGIN, RADIUS, SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  return (
    <InputFrame
      label="Search products"
      role="searchbox"
      placeholder="Name or ingredient"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.5}
      style={styles.input}
      frameStyle={[styles.frame, query !== '' && styles.frameWithButton]}
      trailing={
        query === '' ? (
          <Icon name="search" color="secondary" />
        ) : (
          <IconButton
            icon="close-circle"
            label="Clear search"
            surface="none"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS.pill,
    marginHorizontal: PAGE_MARGIN,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  frameWithButton: { paddingRight: SPACING.xs },
  input: { fontFamily: FONTS.regular, fontSize: 17 },
});
