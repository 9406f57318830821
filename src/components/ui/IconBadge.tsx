import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = 'accent', size = 40 }: IconBadgeProps): ReactElement {
  const { tint } = useTheme().tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
