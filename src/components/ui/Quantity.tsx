import type { ReactElement } from 'react';
import type { TextVariant } from '@/theme/typography';
import { AppText, type TextColor } from './AppText';
import { Row } from './Layout';

interface QuantityProps {
  value: string;
  unit?: string;
  size?: Extract<TextVariant, `display${string}`>;
  color?: TextColor;
}

/** A figure in display type with its unit on the same baseline. */
export function Quantity({
  value,
  unit,
  size = 'display22',
  color = 'primary',
}: QuantityProps): ReactElement {
  const isLarge = size === 'display64';
  const smallUnitColor = color === 'onAccent' ? 'onAccentSecondary' : 'secondary';
  return (
    <Row gap="xs" align="baseline">
      <AppText variant={size} color={color}>
        {value}
      </AppText>
      {unit ? (
        <AppText
          variant={isLarge ? 'display26' : 'small'}
          color={isLarge ? color : smallUnitColor}
          maxFontSizeMultiplier={1.3}
        >
          {unit}
        </AppText>
      ) : null}
    </Row>
  );
}
