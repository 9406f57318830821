import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { ListRow, PressableScale, type IconName } from '@/components/ui';
import { useServices } from '@/hooks/useRuntime';
import { ACCENT } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const THUMB_TRAVEL = 20;
const TRANSITION_MS = 160;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because the platform's control is below the minimum touch size. */
export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  return (
    <PressableScale
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      pressedScale={0.98}
      onPress={() => {
        haptics.playSelection();
        onChange(!isOn);
      }}
    >
      <ListRow
        {...rowProps}
        tone={isDisabled ? 'neutral' : 'accent'}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
            <Animated.View
              style={[
                styles.thumb,
                isOn && styles.thumbOn,
                {
                  transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
                  transitionProperty: 'transform',
                  transitionDuration,
                },
              ]}
            />
          </View>
        }
      />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { width: 52, padding: 4, borderRadius: RADIUS.pill, backgroundColor: theme.track },
  trackOn: { backgroundColor: ACCENT.fill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: theme.secondaryText },
  thumbOn: { backgroundColor: ACCENT.text },
  disabled: { opacity: 0.45 },
}));
