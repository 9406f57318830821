import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '@/components/ui';

export function NumberedList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Column gap="sm" role="list">
      {items.map((text, index) => (
        <Row key={index} align="flex-start" role="listitem">
          <AppText variant="bodyStrong" color="accent" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText color="secondary" style={styles.text}>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 18 }, text: { flex: 1 } });
