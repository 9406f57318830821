import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '@/theme/useTheme';
import { Gloss } from './Gloss';
import { Icon } from './Icon';

const TRANSITION_MS = 160;

/** The box of a checkbox. The row around it carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  return (
    <View style={styles.box}>
      {!isChecked && <View style={styles.outline} />}
      <Animated.View
        style={[
          styles.fill,
          {
            opacity: isChecked ? 1 : 0,
            transform: [{ scale: isChecked ? 1 : 0.5 }],
            transitionProperty: ['opacity', 'transform'],
            transitionDuration,
          },
        ]}
      >
        <Gloss />
        <View>
          <Icon name="checkmark" size={18} color="onAccent" />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  box: { width: 28, height: 28 },
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: theme.secondaryText,
  },
  fill: {
    ...StyleSheet.absoluteFill,
    borderRadius: 10,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
