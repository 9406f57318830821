import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Use `raised` inside a card or sheet. */
  surface?: 'card' | 'raised' | 'none';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  surface = 'card',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, surface !== 'none' && styles[surface], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isDisabled || surface === 'none' ? 'secondary' : 'primary'} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    // On Android, a `borderWidth` that is removed becomes NaN.
    borderWidth: 0,
  },
  card: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.border },
  raised: { backgroundColor: theme.raised },
  disabled: { backgroundColor: 'transparent', borderWidth: 1, borderColor: theme.border },
}));
