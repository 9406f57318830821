import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { PressableScale } from './PressableScale';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a tappable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} size={36} />)}
      <Column fill>
        <AppText variant="bodyMedium" color={tone === 'red' ? 'red' : 'primary'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="small" color="secondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {value && (
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale onPress={onPress} pressedScale={0.98} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '50%' },
});
