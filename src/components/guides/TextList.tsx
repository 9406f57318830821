import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '@/components/ui';

interface TextListProps {
  items: readonly string[];
  isNumbered?: boolean;
}

export function TextList({ items, isNumbered = false }: TextListProps): ReactElement {
  return (
    <Column gap="sm" role="list">
      {items.map((text, index) => (
        <Row key={index} align="flex-start" role="listitem">
          <AppText variant="bodyStrong" color="accent" style={styles.marker}>
            {isNumbered ? index + 1 : '•'}
          </AppText>
          <AppText color="secondary" style={styles.text}>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ marker: { minWidth: 18 }, text: { flex: 1 } });
