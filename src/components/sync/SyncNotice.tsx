import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, PressableScale } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { useSyncSummary } from './useSyncSummary';

/** A link to the sync screen. Renders nothing while sync works. */
export function SyncNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const { needsNotice, title, message, icon, tone } = useSyncSummary();
  if (!needsNotice) return null;

  return (
    <PressableScale
      aria-label={`${title}. ${message}`}
      aria-live="polite"
      onPress={() => navigation.navigate('SyncStatus')}
      pressedScale={0.98}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tone} />
      <Column fill>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small">{message}</AppText>
      </Column>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
