import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row, SectionCaption } from '@/components/ui';
import { tailorText, type TailoringContext } from '@/domain/content/tailoring';

interface SupplyListProps {
  supplies: readonly string[];
  context: TailoringContext;
}

export function SupplyList({ supplies, context }: SupplyListProps): ReactElement {
  return (
    <>
      <SectionCaption>Have ready</SectionCaption>
      <Card>
        {supplies.map((supply) => (
          <Row key={supply} gap="md" align="flex-start">
            <Icon name="checkmark-circle-outline" color="accent" />
            <AppText style={styles.text}>{tailorText(supply, context)}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
