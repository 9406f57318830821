import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { AssessedReading } from '@/domain/readings/assessReading';
import { applyOpacity } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const MARKER_SIZE = 12;
const TRACK_HEIGHT = 6;
const MARKER_TRANSITION_MS = 400;

/** The gauge spans one ideal-range width on each side of the ideal range, but not below `min`. */
function getPosition(
  value: number,
  { min, idealLow, idealHigh }: AssessedReading['range'],
): number {
  const idealWidth = idealHigh - idealLow;
  const start = Math.max(min, idealLow - idealWidth);
  return Math.min(Math.max((value - start) / (3 * idealWidth), 0), 1) * 100;
}

export function ReadingGauge({ reading }: { reading: AssessedReading }): ReactElement {
  const styles = useStyles();
  const { mark } = useTheme().tones[reading.status];
  const transitionDuration = useReducedMotion() ? 0 : MARKER_TRANSITION_MS;
  const { value, range } = reading;
  const bandStart = getPosition(range.idealLow, range);
  const bandWidth = getPosition(range.idealHigh, range) - bandStart;
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.scale}>
        <View style={[styles.band, { left: `${bandStart}%`, width: `${bandWidth}%` }]} />
        <Animated.View
          style={[
            styles.marker,
            {
              left: `${getPosition(value, range)}%`,
              backgroundColor: mark,
              transitionProperty: 'left',
              transitionDuration,
            },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    height: TRACK_HEIGHT,
    marginVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.track,
  },
  scale: { flex: 1, marginHorizontal: TRACK_HEIGHT / 2 },
  band: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(theme.tones.green.mark, 0.5),
  },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: theme.raised,
  },
}));
