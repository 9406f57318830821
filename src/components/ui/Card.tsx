import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  testID,
  style,
}: CardProps): ReactElement {
  const cardStyle = [useStyles().card, style];
  if (!onPress)
    return (
      <View testID={testID} style={cardStyle}>
        {children}
      </View>
    );
  return (
    <PressableScale
      onPress={onPress}
      aria-label={accessibilityLabel}
      testID={testID}
      pressedScale={0.98}
      style={cardStyle}
    >
      {children}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    backgroundColor: theme.card,
    borderColor: theme.border,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    padding: 14,
    gap: SPACING.md,
  },
}));
