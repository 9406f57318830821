import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, IconButton, ListRow, LiveRegion, Row, type IconName } from '@/components/ui';
import { useServices } from '@/hooks/useRuntime';

interface StepperRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** 0 is shown as not set. */
  value: number;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
}

export function StepperRow({
  value,
  minValue,
  maxValue,
  onChange,
  ...rowProps
}: StepperRowProps): ReactElement {
  const { haptics } = useServices();
  const noun = rowProps.title.toLowerCase();
  const valueLabel = `${rowProps.title}: ${value || 'not set'}`;

  function changeValue(step: number): void {
    haptics.playSelection();
    onChange(value + step);
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Row gap="xs" role="group" aria-label={valueLabel}>
          <IconButton
            icon="remove"
            label={`Fewer ${noun}`}
            surface="raised"
            isDisabled={value <= minValue}
            onPress={() => changeValue(-1)}
          />
          <LiveRegion announcement={valueLabel} style={styles.value}>
            <AppText variant="display22" align="center">
              {value || '–'}
            </AppText>
          </LiveRegion>
          <IconButton
            icon="add"
            label={`More ${noun}`}
            surface="raised"
            isDisabled={value >= maxValue}
            onPress={() => changeValue(1)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 30 } });
