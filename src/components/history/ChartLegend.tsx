import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Row } from '@/components/ui';
import { formatIdealRange } from '@/domain/format/numbers';
import type { ParameterRange } from '@/domain/types';
import { createThemedStyles } from '@/theme/useTheme';

interface ChartLegendProps {
  range: ParameterRange;
  hasRefills: boolean;
}

export function ChartLegend({ range, hasRefills }: ChartLegendProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap="md" justify="center" aria-hidden>
      <Row gap="xs">
        <View style={styles.swatch} />
        <AppText variant="caption" color="secondary">
          {`Ideal ${formatIdealRange(range)} ${range.unit}`.trim()}
        </AppText>
      </Row>
      {hasRefills && (
        <Row gap="xs">
          <Icon name="water" size={12} color="accent" />
          <AppText variant="caption" color="secondary">
            Refill
          </AppText>
        </Row>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((theme) => ({
  swatch: { width: 16, height: 10, borderRadius: 3, backgroundColor: theme.tones.green.tint },
}));
